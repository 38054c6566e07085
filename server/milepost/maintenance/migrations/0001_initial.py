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
            name="MaintenancePlan",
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
                ("title", models.CharField(max_length=60)),
                ("every_km", models.FloatField(null=True)),
                ("every_days", models.PositiveIntegerField(null=True)),
                ("last_done_km", models.FloatField()),
                ("last_done_at", models.DateField()),
                (
                    "checked_status",
                    models.CharField(
                        choices=[("ok", "Ok"), ("due_soon", "Due Soon"), ("overdue", "Overdue")],
                        default="ok",
                    ),
                ),
                (
                    "vehicle",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="vehicles.vehicle",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ServiceRecord",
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
                ("title", models.CharField(max_length=60)),
                ("date", models.DateField()),
                ("odometer_km", models.FloatField()),
                ("previous_done_km", models.FloatField()),
                ("previous_done_at", models.DateField()),
                (
                    "plan",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="maintenance.maintenanceplan",
                    ),
                ),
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
                "abstract": False,
            },
        ),
        migrations.AddConstraint(
            model_name="maintenanceplan",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("every_km__isnull", False), ("every_days__isnull", False), _connector="OR"
                ),
                name="plan_has_interval",
            ),
        ),
    ]
