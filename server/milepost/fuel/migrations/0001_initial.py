import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("vehicles", "0002_policies"),
    ]

    operations = [
        migrations.CreateModel(
            name="FuelEntry",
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
                ("deleted_at", models.DateTimeField(null=True)),
                ("date", models.DateField()),
                ("litres", models.FloatField()),
                ("cost", models.DecimalField(decimal_places=3, max_digits=13)),
                ("currency", models.CharField(max_length=3)),
                ("odometer_km", models.FloatField()),
                ("is_full_tank", models.BooleanField(default=True)),
                ("has_missed_fill", models.BooleanField(default=False)),
                (
                    "vehicle",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="vehicles.vehicle",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["vehicle", "date"], name="fuel_by_vehicle_and_date")
                ],
            },
        ),
    ]
