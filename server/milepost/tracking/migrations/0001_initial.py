import django.db.models.deletion
from django.db import migrations, models

import milepost.common.fields
import milepost.tracking.fields


class Migration(migrations.Migration):
    initial = True

    dependencies = [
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
            name="LiveState",
            fields=[
                (
                    "vehicle",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="live_state",
                        serialize=False,
                        to="vehicles.vehicle",
                    ),
                ),
                ("snapshot", milepost.tracking.fields.EncryptedSnapshotField(null=True)),
                ("is_online", models.BooleanField(default=False)),
                ("last_received_at", models.DateTimeField(null=True)),
                ("last_rejection_code", models.CharField(blank=True)),
                ("last_rejection_at", models.DateTimeField(null=True)),
            ],
        ),
        migrations.CreateModel(
            name="UptimePeriod",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("started_at", models.DateTimeField()),
                ("ended_at", models.DateTimeField(db_index=True)),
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
        migrations.CreateModel(
            name="OutboxEntry",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("shard", models.PositiveSmallIntegerField()),
                ("fleet_id", models.UUIDField()),
                ("received_at", models.DateTimeField()),
                ("fix_count", models.PositiveIntegerField()),
                ("uploads", milepost.tracking.fields.EncryptedUploadsField()),
            ],
            options={
                "indexes": [models.Index(fields=["shard", "id"], name="outbox_by_shard")],
            },
        ),
        migrations.CreateModel(
            name="Position",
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
                ("fix", milepost.tracking.fields.EncryptedFixField()),
                (
                    "vehicle",
                    models.ForeignKey(
                        db_constraint=False,
                        db_index=False,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        related_name="+",
                        to="vehicles.vehicle",
                    ),
                ),
            ],
        ),
    ]
