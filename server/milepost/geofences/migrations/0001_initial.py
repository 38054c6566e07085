import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import milepost.common.fields
import milepost.geofences.fields


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("fleets", "0002_policies"),
        ("vehicles", "0002_policies"),
    ]

    operations = [
        migrations.CreateModel(
            name="Revision",
            fields=[
                (
                    "fleet",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="fleets.fleet",
                    ),
                ),
                ("token", models.UUIDField(default=uuid.uuid4)),
            ],
        ),
        migrations.CreateModel(
            name="Geofence",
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
                ("name", milepost.common.fields.EncryptedTextField()),
                ("shape", milepost.geofences.fields.EncryptedShapeField()),
                ("all_vehicles_since", models.DateTimeField(null=True)),
                ("alert_on_enter", models.BooleanField(default=True)),
                ("alert_on_exit", models.BooleanField(default=True)),
                (
                    "fleet",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="geofences",
                        to="fleets.fleet",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Assignment",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "geofence_id",
                        "vehicle_id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("applies_since", models.DateTimeField()),
                (
                    "vehicle",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="vehicles.vehicle",
                    ),
                ),
                (
                    "geofence",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="assignments",
                        to="geofences.geofence",
                    ),
                ),
            ],
        ),
    ]
