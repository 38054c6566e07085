from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("tracking", "0002_partitions_and_policies")]

    operations = [
        migrations.AddField(
            model_name="outboxentry",
            name="continues_replay",
            field=models.BooleanField(default=False, db_default=False),
        ),
    ]
