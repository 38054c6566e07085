import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import milepost.common.fields
import milepost.notifications.fields
import milepost.notifications.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_policies"),
        ("fleets", "0002_policies"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="NotificationPreferences",
            fields=[
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="notification_preferences",
                        serialize=False,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "enabled_types",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("overspeed", "Overspeed"),
                                ("unauthorized_use", "Unauthorized Use"),
                                ("maintenance_due", "Maintenance Due"),
                                ("geofence_enter", "Geofence Enter"),
                                ("geofence_exit", "Geofence Exit"),
                                ("device_offline", "Device Offline"),
                            ]
                        ),
                        default=milepost.notifications.models.list_alert_types,
                        size=None,
                    ),
                ),
                ("quiet_start", models.TimeField(null=True)),
                ("quiet_end", models.TimeField(null=True)),
                ("allows_unauthorized_use_when_quiet", models.BooleanField(default=False)),
                ("is_email_enabled", models.BooleanField(default=True)),
            ],
        ),
        migrations.CreateModel(
            name="PushToken",
            fields=[
                (
                    "sign_in",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="push_token",
                        serialize=False,
                        to="accounts.signin",
                    ),
                ),
                ("token", milepost.common.fields.EncryptedTextField()),
            ],
        ),
        migrations.CreateModel(
            name="Push",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("overspeed", "Overspeed"),
                            ("unauthorized_use", "Unauthorized Use"),
                            ("maintenance_due", "Maintenance Due"),
                            ("geofence_enter", "Geofence Enter"),
                            ("geofence_exit", "Geofence Exit"),
                            ("device_offline", "Device Offline"),
                        ]
                    ),
                ),
                (
                    "alert_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), size=None
                    ),
                ),
                ("text", milepost.notifications.fields.EncryptedPushTextField()),
                ("confirmed_at", models.DateTimeField(null=True)),
                ("mail_due_at", models.DateTimeField(null=True)),
                ("mailed_at", models.DateTimeField(null=True)),
                (
                    "fleet",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="fleets.fleet",
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["user", "created_at"], name="push_by_user"),
                    models.Index(fields=["user", "mailed_at"], name="push_by_mail_time"),
                    models.Index(
                        condition=models.Q(("mail_due_at__isnull", False)),
                        fields=["mail_due_at"],
                        name="push_awaiting_mail",
                    ),
                ],
            },
        ),
    ]
