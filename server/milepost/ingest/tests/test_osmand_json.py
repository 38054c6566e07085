import pytest

from milepost.ingest.tests.senders import (
    get_osmand_path,
    get_rejection,
    get_stored_fix,
    list_stored_fixes,
)
from milepost.testing.trackers import get_past_time

COORDINATES = {"latitude": 52, "longitude": 13, "accuracy": 4, "speed": 10, "heading": 90.4}


@pytest.fixture
def send_location(anonymous_client, vehicle):
    def post_location(**fields):
        location = {"timestamp": get_past_time().isoformat(), "coords": COORDINATES, **fields}
        body = {"device_id": vehicle.device_id, "location": location}
        return anonymous_client.post(get_osmand_path(vehicle), body)

    return post_location


def test_speed_is_in_metres_per_second(send_location):
    send_location()

    assert get_stored_fix().speed_kmh == 36


def test_odometer_is_a_relative_counter_in_metres(send_location):
    send_location(odometer=1_500)

    fix = get_stored_fix()
    assert (fix.odometer_km, fix.has_relative_odometer) == (1.5, True)


def test_timestamp_is_iso_8601_with_milliseconds(send_location):
    ts = get_past_time(minutes=1)

    send_location(timestamp=f"{ts:%Y-%m-%dT%H:%M:%S}.250Z")

    assert get_stored_fix().ts == ts.replace(microsecond=250_000)


def test_minus_one_is_unknown(send_location):
    send_location(coords=COORDINATES | {"speed": -1, "heading": -1})

    fix = get_stored_fix()
    assert (fix.speed_kmh, fix.heading) == (None, None)


def test_location_without_coordinates_is_a_heartbeat(send_location):
    response = send_location(coords=None)

    assert (response.json()["acceptedCount"], list_stored_fixes()) == (1, [])


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"coords": {"latitude": 0, "longitude": 0}}, "invalid_coordinates"),
        ({"timestamp": "2001-01-01T00:00:00Z"}, "expired_timestamp"),
        ({"timestamp": None}, "invalid_fix"),
    ],
)
def test_permanent_rejection_is_a_200(send_location, fields, expected_code):
    assert get_rejection(send_location(**fields)) == (200, expected_code)


def test_truncated_json_is_a_200(anonymous_client, vehicle):
    response = anonymous_client.post(
        get_osmand_path(vehicle), '{"device_id":', content_type="application/json"
    )

    assert get_rejection(response) == (200, "invalid_fix")
