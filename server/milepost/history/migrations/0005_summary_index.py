from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("history", "0004_periods"),
        ("vehicles", "0002_policies"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="vehicledailysummary",
            index=models.Index(fields=["date"], name="summary_by_date"),
        ),
    ]
