import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import milepost.alerts.fields
import milepost.common.fields


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("fleets", "0002_policies"),
        ("vehicles", "0002_policies"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Alert",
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
                ("ts", models.DateTimeField()),
                ("position", milepost.common.fields.EncryptedPointField(null=True)),
                ("value", models.FloatField(null=True)),
                ("geofence_id", models.UUIDField(null=True)),
                ("details", milepost.alerts.fields.EncryptedAlertDetailsField()),
                ("resolved_at", models.DateTimeField(null=True)),
                ("acknowledged_at", models.DateTimeField(null=True)),
                (
                    "acknowledged_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "fleet",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="alerts",
                        to="fleets.fleet",
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="alerts",
                        to="vehicles.vehicle",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["fleet", "-ts", "-id"], name="alert_fleet_feed"),
                    models.Index(fields=["fleet", "type", "-ts", "-id"], name="alert_type_feed"),
                    models.Index(fields=["vehicle", "-ts", "-id"], name="alert_vehicle_feed"),
                    models.Index(
                        condition=models.Q(("acknowledged_at", None)),
                        fields=["fleet", "-ts", "-id"],
                        name="alert_unacknowledged_feed",
                    ),
                    models.Index(
                        condition=models.Q(("resolved_at", None), ("type", "device_offline")),
                        fields=["vehicle"],
                        name="alert_unresolved_offline",
                    ),
                ],
            },
        ),
    ]
