import django.db.models.deletion
from django.db import migrations, models

import milepost.common.fields
import milepost.history.fields
from milepost.common.policies import VEHICLE_MEMBER, protect_table


class Migration(migrations.Migration):
    dependencies = [
        ("history", "0003_drop_periods"),
        ("vehicles", "0002_policies"),
    ]

    operations = [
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
        protect_table("history_trip", read=VEHICLE_MEMBER),
        protect_table("history_routechunk", read=VEHICLE_MEMBER),
        protect_table("history_stop", read=VEHICLE_MEMBER),
        protect_table("history_idleperiod", read=VEHICLE_MEMBER),
        protect_table("history_signalgap", read=VEHICLE_MEMBER),
    ]
