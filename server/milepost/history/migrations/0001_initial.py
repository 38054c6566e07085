import django.db.models.deletion
from django.db import migrations, models

import milepost.common.fields
import milepost.history.fields


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("vehicles", "0002_policies"),
    ]

    operations = [
        migrations.CreateModel(
            name="StaleSummaryRange",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("start_ts", models.DateTimeField()),
                ("end_ts", models.DateTimeField()),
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
            name="IdlePeriod",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "vehicle_id",
                        "emitted_ts",
                        "start_ts",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("emitted_ts", models.DateTimeField()),
                ("start_ts", models.DateTimeField()),
                ("end_ts", models.DateTimeField()),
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
            options={
                "abstract": False,
                "indexes": [
                    models.Index(
                        fields=["vehicle", "end_ts", "start_ts"], name="idleperiod_by_time"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="RouteChunk",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "vehicle_id",
                        "emitted_ts",
                        "start_ts",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("emitted_ts", models.DateTimeField()),
                ("start_ts", models.DateTimeField()),
                ("end_ts", models.DateTimeField()),
                ("points", milepost.history.fields.EncryptedRouteField()),
                ("overview_points", milepost.history.fields.EncryptedRouteField()),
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
            options={
                "abstract": False,
                "indexes": [
                    models.Index(
                        fields=["vehicle", "end_ts", "start_ts"], name="routechunk_by_time"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="SignalGap",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "vehicle_id",
                        "emitted_ts",
                        "start_ts",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("emitted_ts", models.DateTimeField()),
                ("start_ts", models.DateTimeField()),
                ("end_ts", models.DateTimeField()),
                ("start_point", milepost.common.fields.EncryptedPointField()),
                ("end_point", milepost.common.fields.EncryptedPointField()),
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
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["vehicle", "end_ts", "start_ts"], name="signalgap_by_time")
                ],
            },
        ),
        migrations.CreateModel(
            name="Stop",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "vehicle_id",
                        "emitted_ts",
                        "start_ts",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("emitted_ts", models.DateTimeField()),
                ("start_ts", models.DateTimeField()),
                ("end_ts", models.DateTimeField()),
                ("point", milepost.common.fields.EncryptedPointField()),
                ("address", milepost.common.fields.EncryptedTextField()),
                ("idle_seconds", models.FloatField()),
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
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["vehicle", "end_ts", "start_ts"], name="stop_by_time")
                ],
            },
        ),
        migrations.CreateModel(
            name="Trip",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "vehicle_id",
                        "emitted_ts",
                        "start_ts",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("emitted_ts", models.DateTimeField()),
                ("start_ts", models.DateTimeField()),
                ("end_ts", models.DateTimeField()),
                ("distance_km", models.FloatField()),
                ("gps_distance_km", models.FloatField()),
                ("max_speed_kmh", models.FloatField()),
                ("start_point", milepost.history.fields.EncryptedRoutePointField()),
                ("end_point", milepost.history.fields.EncryptedRoutePointField()),
                ("start_address", milepost.common.fields.EncryptedTextField()),
                ("end_address", milepost.common.fields.EncryptedTextField()),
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
            options={
                "abstract": False,
                "indexes": [
                    models.Index(fields=["vehicle", "end_ts", "start_ts"], name="trip_by_time")
                ],
            },
        ),
        migrations.CreateModel(
            name="VehicleDailySummary",
            fields=[
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "vehicle_id",
                        "date",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("date", models.DateField()),
                ("distance_km", models.FloatField(default=0)),
                ("trip_count", models.IntegerField(default=0)),
                ("driving_seconds", models.IntegerField(default=0)),
                ("idle_seconds", models.IntegerField(default=0)),
                ("stop_count", models.IntegerField(default=0)),
                ("max_speed_kmh", models.FloatField(default=0)),
                (
                    "vehicle",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="daily_summaries",
                        to="vehicles.vehicle",
                    ),
                ),
            ],
            options={
                "indexes": [models.Index(fields=["date"], name="summary_by_date")],
            },
        ),
    ]
