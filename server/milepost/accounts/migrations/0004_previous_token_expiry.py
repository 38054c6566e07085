import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_codes_and_rate_limits"),
    ]

    operations = [
        migrations.AddField(
            model_name="signin",
            name="previous_token_expires_at",
            field=models.DateTimeField(default=django.utils.timezone.now, null=True),
        ),
    ]
