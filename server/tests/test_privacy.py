"""Checks the whole schema, after a scenario that gives every table of fleet data a row."""

import struct
from datetime import timedelta

import pytest
import time_machine
from django.apps import apps
from django.db import connection
from django.utils import timezone

from milepost.accounts.codes import send_code
from milepost.accounts.models import CodePurpose, OneTimeCode, User
from milepost.accounts.tasks import delete_expired_records
from milepost.common.geometry import Point
from milepost.common.row_security import enforce_row_security, set_current_user
from milepost.geofences.shapes import Circle
from milepost.geofences.tests.factories import GeofenceFactory
from milepost.history.services import request_summary_rebuild
from milepost.history.tasks import rebuild_stale_summaries
from milepost.ingest.keys import get_or_create_key
from milepost.mail.tests.outbox import deliver_mail
from milepost.notifications.tasks import deliver_pending_pushes
from milepost.rules.tests.tracks import Track
from milepost.testing.factories import PASSWORD, UserFactory
from milepost.testing.trackers import evaluate_outbox, get_past_time, post_to_ingest
from milepost.tracking.models import FailedUpload, OutboxEntry
from milepost.tracking.tasks import apply_retention, retry_failed_uploads
from milepost.tracking.tests.uploads import encode_fixes, upload_fixes

# Over 60 degrees, so that the seconds of a timestamp cannot match a coordinate.
START = Point(64.837812, -147.716439)
NEAREST_TOWN = "Fairbanks"
GEOFENCE_NAME = "Private depot"
TICKET = {"subject": "Private subject", "message": "Private message"}
PUSH_TOKEN = "private-push-token"
RESET_CODE = "private-code"

FLEET_DATA_MODELS = [
    model
    for model in apps.get_models()
    if model.__module__.startswith("milepost.")
    and model._meta.app_label != "places"
    and model._meta.label != "tracking.UptimePeriod"
]


def build_track():
    track = Track(get_past_time(minutes=59), *START).park(30).drive(60, speed_kmh=95).idle(240)
    track.drive(100).park(400).drive(100).skip(20 * 60, km=5)
    return track.drive(100).park(400).drive(100)


@pytest.fixture
def track(record_ids, fleet, vehicle, owner, owner_client):
    """Runs the scenario, and returns the track that the vehicle drove."""
    shape = Circle(START, radius_m=200)
    GeofenceFactory(fleet=fleet, name=GEOFENCE_NAME, shape=shape, vehicle_ids=[vehicle.id])
    owner_client.post("/tickets", TICKET)
    owner_client.put("/push-token", {"token": PUSH_TOKEN})
    owner_client.patch("/notification-preferences", {"isEmailEnabled": True})
    send_code(owner.email, CodePurpose.PASSWORD_RESET)
    OneTimeCode.objects.update(code=RESET_CODE)

    track = build_track()
    upload_fixes(vehicle, track.fixes)
    with time_machine.travel(timezone.now() + timedelta(minutes=5)):
        deliver_pending_pushes()
        rebuild_stale_summaries()
    request_summary_rebuild(fleet.id)

    post_to_ingest(encode_fixes(vehicle, track.add_fix().fixes[-1:]), get_or_create_key(fleet.id))
    entry = OutboxEntry.objects.get()
    FailedUpload.objects.create(
        fleet_id=fleet.id, received_at=entry.received_at, upload=entry.uploads[0]
    )
    return track


def dump_tables():
    """Return the rows of each table as text, in which binary values appear as hexadecimal."""
    text_by_table = {}
    with connection.cursor() as cursor:
        for model in FLEET_DATA_MODELS:
            table = model._meta.db_table
            cursor.execute(f"SELECT row_value::text FROM {table} AS row_value")
            text_by_table[table] = "\n".join(row[0] for row in cursor.fetchall())
    return text_by_table


def list_encodings(value):
    if isinstance(value, str):
        return [value, value.encode().hex()]
    doubles = [struct.pack(byte_order, value).hex() for byte_order in (">d", "<d")]
    return [*list_encodings(str(value)[:7]), *doubles]


def list_tables_holding(values):
    encodings = {encoding for value in values for encoding in list_encodings(value)}
    return [
        table
        for table, text in dump_tables().items()
        if any(encoding in text for encoding in encodings)
    ]


def list_populated_models():
    return [model for model in FLEET_DATA_MODELS if model._base_manager.exists()]


def test_scenario_populates_every_model(track):
    assert list_populated_models() == FLEET_DATA_MODELS


def test_dump_shows_an_unencrypted_value(vehicle):
    assert list_tables_holding([vehicle.plate]) == ["vehicles_vehicle"]


def test_no_table_holds_a_readable_coordinate(track):
    coordinates = [value for fix in track.fixes for value in (fix.lat, fix.lon)]

    assert list_tables_holding(coordinates) == []


def test_no_table_holds_a_readable_address(track):
    assert list_tables_holding([NEAREST_TOWN, GEOFENCE_NAME]) == []


def test_no_table_holds_a_readable_secret(track, fleet):
    secrets = [get_or_create_key(fleet.id), PUSH_TOKEN, RESET_CODE, PASSWORD, *TICKET.values()]

    assert list_tables_holding(secrets) == []


def test_user_without_a_fleet_reads_only_their_own_account(track):
    user = UserFactory()

    enforce_row_security()
    set_current_user(user.id)

    assert (list_populated_models(), list(User.objects.all())) == ([User], [user])


def test_no_row_outlasts_a_deleted_fleet_and_account_by_30_days(track, fleet, owner, owner_client):
    User.objects.exclude(id=owner.id).delete()
    owner_client.delete(f"/fleets/{fleet.id}")
    owner_client.post("/auth/delete-account", {"password": PASSWORD})

    with time_machine.travel(timezone.now() + timedelta(days=31)):
        retry_failed_uploads()
        evaluate_outbox()
        deliver_mail()
        apply_retention()
        delete_expired_records()

    assert list_populated_models() == []
