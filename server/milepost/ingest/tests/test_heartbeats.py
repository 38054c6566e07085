from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from milepost.ingest.keys import get_or_create_key, hash_key
from milepost.ingest.storage import IngestRequest, store_requests
from milepost.ingest.tests.senders import get_rejection, list_stored_fixes, send_osmand_heartbeat
from milepost.ingest.validation import Heartbeat, Message
from milepost.testing.factories import VehicleFactory
from milepost.testing.trackers import build_fix, get_past_time, post_to_ingest, send_fixes
from milepost.tracking.fixes import Fix
from milepost.tracking.models import LiveState


@pytest.fixture
def fix_time(vehicle):
    """The time of the vehicle's only fix, which has the ignition on."""
    ts = get_past_time(minutes=10)
    send_fixes(vehicle, build_fix(vehicle, ts))
    return ts


def count_commit_queries(fleet, messages):
    request = IngestRequest(hash_key(get_or_create_key(fleet.id)), messages)
    with CaptureQueriesContext(connection) as queries:
        store_requests([request])
    return len(queries)


def test_heartbeat_after_three_minutes_is_a_stationary_fix_at_the_last_position(vehicle, fix_time):
    ts = fix_time + timedelta(minutes=3)

    send_osmand_heartbeat(vehicle, ts)

    fix = list_stored_fixes()[-1]
    assert (fix.ts, fix.lat, fix.lon, fix.speed_kmh) == (ts, 52, 13, 0)


def test_earlier_heartbeat_is_not_stored(vehicle, fix_time):
    send_osmand_heartbeat(vehicle, fix_time + timedelta(seconds=179), ignition="true")

    assert len(list_stored_fixes()) == 1


def test_heartbeat_that_changes_ignition_is_stored(vehicle, fix_time):
    send_osmand_heartbeat(vehicle, fix_time + timedelta(seconds=1), ignition="false")

    assert [fix.ignition for fix in list_stored_fixes()] == [True, False]


def test_ignition_is_compared_with_the_last_reported_value(vehicle, fix_time):
    send_fixes(vehicle, build_fix(vehicle, fix_time + timedelta(seconds=10), ignition=None))

    send_osmand_heartbeat(vehicle, fix_time + timedelta(seconds=20), ignition="true")

    assert len(list_stored_fixes()) == 2


def test_heartbeat_older_than_the_last_fix_is_not_stored(vehicle, fix_time):
    send_osmand_heartbeat(vehicle, fix_time - timedelta(minutes=5), ignition="false")

    assert len(list_stored_fixes()) == 1


def test_heartbeat_uses_a_fix_that_awaits_evaluation(vehicle, fix_time):
    fix = build_fix(vehicle, fix_time + timedelta(minutes=1), lat=52.01)
    post_to_ingest(fix, get_or_create_key(vehicle.fleet_id))

    send_osmand_heartbeat(vehicle, fix_time + timedelta(minutes=5))

    assert [fix.lat for fix in list_stored_fixes()] == [52, 52.01, 52.01]


def test_heartbeat_uses_a_fix_of_the_same_commit(vehicle, fleet):
    ts = get_past_time(minutes=10)
    messages = [
        Message(vehicle.device_id, Fix(ts, ts, 52, 13)),
        Message(vehicle.device_id, heartbeat=Heartbeat(ts + timedelta(minutes=5))),
    ]

    store_requests([IngestRequest(hash_key(get_or_create_key(fleet.id)), messages)])

    assert [fix.lat for fix in list_stored_fixes()] == [52, 52]


def test_heartbeat_ignores_a_future_dated_fix(vehicle, fix_time):
    send_fixes(vehicle, build_fix(vehicle, fix_time + timedelta(hours=23), lat=53))

    send_osmand_heartbeat(vehicle, fix_time + timedelta(minutes=5))

    assert [fix.lat for fix in list_stored_fixes()] == [52, 52, 53]


def test_heartbeat_before_any_fix_is_not_stored(vehicle):
    send_osmand_heartbeat(vehicle, get_past_time(), ignition="true")

    assert list_stored_fixes() == []


def test_heartbeat_that_is_not_stored_puts_the_vehicle_online(owner_client, vehicle, fix_time):
    LiveState.objects.update(is_online=False)

    send_osmand_heartbeat(vehicle, fix_time + timedelta(seconds=1))

    assert owner_client.get(f"/vehicles/{vehicle.id}").json()["state"] == "moving"


def test_heartbeat_with_a_wrong_clock_is_rejected(vehicle):
    response = send_osmand_heartbeat(vehicle, get_past_time(days=-2))

    assert get_rejection(response) == (200, "future_timestamp")


def test_query_count_is_independent_of_the_heartbeat_count(fleet):
    messages = [
        Message(vehicle.device_id, heartbeat=Heartbeat(get_past_time()))
        for vehicle in VehicleFactory.create_batch(5, fleet=fleet)
    ]

    assert count_commit_queries(fleet, messages) == count_commit_queries(fleet, messages[:1])


def test_only_a_commit_with_heartbeats_reads_positions(vehicle, fleet):
    ts = get_past_time()
    fix = Fix(ts, ts, 52, 13)

    with_heartbeat = count_commit_queries(fleet, [Message(vehicle.device_id, fix, Heartbeat(ts))])
    without_heartbeat = count_commit_queries(fleet, [Message(vehicle.device_id, fix)])

    assert with_heartbeat - without_heartbeat == 1
