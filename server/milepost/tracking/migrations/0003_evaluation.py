import django.db.models.deletion
from django.db import migrations, models

import milepost.tracking.fields
from milepost.common.policies import NOBODY, VEHICLE_MEMBER, protect_table


class Migration(migrations.Migration):
    dependencies = [
        ("tracking", "0002_partitions_and_policies"),
        ("vehicles", "0002_policies"),
    ]

    operations = [
        migrations.CreateModel(
            name="EvaluationState",
            fields=[
                (
                    "vehicle",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="evaluation_state",
                        serialize=False,
                        to="vehicles.vehicle",
                    ),
                ),
                ("progress", milepost.tracking.fields.EncryptedProgressField()),
                ("stale_start_ts", models.DateTimeField(null=True)),
                ("stale_end_ts", models.DateTimeField(null=True)),
                ("stale_marked_at", models.DateTimeField(null=True)),
            ],
        ),
        migrations.CreateModel(
            name="FailedUpload",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("fleet_id", models.UUIDField()),
                ("received_at", models.DateTimeField()),
                ("upload", milepost.tracking.fields.EncryptedUploadField()),
            ],
        ),
        migrations.CreateModel(
            name="Checkpoint",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "vehicle_id",
                        "ts",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("ts", models.DateTimeField()),
                ("state", milepost.tracking.fields.EncryptedRuleStateField()),
                (
                    "vehicle",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="vehicles.vehicle",
                    ),
                ),
            ],
        ),
        protect_table("tracking_evaluationstate", read=VEHICLE_MEMBER),
        protect_table("tracking_checkpoint", read=NOBODY),
        protect_table("tracking_failedupload", read=NOBODY),
    ]
