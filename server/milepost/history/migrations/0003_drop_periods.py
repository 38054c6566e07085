from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("history", "0002_policies")]

    operations = [migrations.DeleteModel(name) for name in ("Trip", "Stop", "SignalGap")]
