from datetime import timedelta

import pytest

from milepost.ingest.keys import get_or_create_key
from milepost.testing.factories import VehicleFactory
from milepost.testing.trackers import build_fix, get_past_time, post_to_ingest, send_fixes
from milepost.tracking.models import Position


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"deviceId": "UNKNOWN"}, "unknown_device"),
        ({"lat": 90.1}, "invalid_coordinates"),
        ({"lon": -180.1}, "invalid_coordinates"),
        ({"lat": 0, "lon": 0}, "invalid_coordinates"),
        ({"ts": "9999-12-31T23:59:59-23:00"}, "future_timestamp"),
        ({"ts": "0001-01-01T00:00:00+23:00"}, "expired_timestamp"),
        ({"ts": "yesterday"}, "invalid_fix"),
        ({"deviceId": "T\x001"}, "invalid_fix"),
        ({"lat": None}, "invalid_fix"),
        ({"speedKmh": -1}, "invalid_fix"),
    ],
)
def test_single_rejected_fix_is_a_422_with_its_code(vehicle, fields, expected_code):
    response = send_fixes(vehicle, build_fix(vehicle) | fields)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_bad_fix_does_not_fail_its_batch(vehicle):
    response = send_fixes(vehicle, [build_fix(vehicle), "text"])

    assert response.json() == {
        "acceptedCount": 1,
        "rejections": [{"index": 1, "code": "invalid_fix"}],
    }


def test_duplicate_is_accepted_and_changes_nothing(vehicle):
    fix = build_fix(vehicle, lat=52)
    send_fixes(vehicle, fix)

    response = send_fixes(vehicle, fix | {"lat": 53})

    assert response.json()["acceptedCount"] == 1
    assert Position.objects.get().fix.lat == 52


def test_gps_week_rollover_is_corrected(vehicle):
    now = get_past_time()

    send_fixes(vehicle, build_fix(vehicle, now - timedelta(days=7_168)))

    assert Position.objects.get().ts == now


def test_unknown_key_is_a_401(vehicle):
    assert post_to_ingest(build_fix(vehicle), "unknown").status_code == 401


def test_key_is_accepted_in_the_query(anonymous_client, vehicle):
    key = get_or_create_key(vehicle.fleet_id)

    assert anonymous_client.post(f"/ingest?ingestKey={key}", build_fix(vehicle)).status_code == 200


def test_vehicle_key_does_not_cover_another_vehicle(vehicle, fleet):
    response = send_fixes(vehicle, build_fix(VehicleFactory(fleet=fleet)))

    assert response.json()["code"] == "unknown_device"


def test_fleet_key_does_not_cover_another_fleet(fleet):
    response = post_to_ingest(build_fix(VehicleFactory()), get_or_create_key(fleet.id))

    assert response.json()["code"] == "unknown_device"


def test_array_over_the_limit_is_a_413(vehicle):
    assert send_fixes(vehicle, [build_fix(vehicle)] * 1_001).status_code == 413


def test_vehicle_keeps_its_latest_rejection(owner_client, vehicle):
    send_fixes(vehicle, build_fix(vehicle, lat=0, lon=0))

    response = owner_client.get(f"/vehicles/{vehicle.id}")

    assert response.json()["lastRejectionCode"] == "invalid_coordinates"


def test_rotation_invalidates_the_previous_key(owner_client, vehicle):
    previous_key = owner_client.get(f"/vehicles/{vehicle.id}/ingest-key").json()["ingestKey"]

    owner_client.post(f"/vehicles/{vehicle.id}/ingest-key/rotate")

    assert post_to_ingest(build_fix(vehicle), previous_key).status_code == 401
