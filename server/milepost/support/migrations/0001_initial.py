import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import milepost.common.fields


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Ticket",
            fields=[
                ("mail_id", models.UUIDField(db_index=True, editable=False, null=True)),
                (
                    "delivery_status",
                    models.CharField(
                        choices=[
                            ("queued", "Queued"),
                            ("retrying", "Retrying"),
                            ("sent", "Sent"),
                            ("failed", "Not delivered"),
                        ],
                        default="queued",
                    ),
                ),
                ("number", models.BigAutoField(primary_key=True, serialize=False)),
                ("subject", milepost.common.fields.EncryptedTextField()),
                ("message", milepost.common.fields.EncryptedTextField()),
                (
                    "status",
                    models.CharField(
                        choices=[("open", "Open"), ("closed", "Closed")], default="open"
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "user",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
