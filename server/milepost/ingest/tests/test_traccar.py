import pytest

from milepost.ingest.tests.senders import (
    build_traccar_message,
    get_rejection,
    get_stored_fix,
    list_stored_fixes,
    send_traccar_message,
)
from milepost.testing.trackers import get_past_time

GPS_EPOCH = "1980-01-06T00:00:00.000+00:00"


def test_speed_is_in_knots(vehicle):
    send_traccar_message(vehicle, speed=50)

    assert get_stored_fix().speed_kmh == 92.6


def test_attributes_give_ignition_and_the_odometer_in_metres(vehicle):
    send_traccar_message(vehicle, attributes={"ignition": True, "odometer": 52_318_400})

    fix = get_stored_fix()
    assert (fix.ignition, fix.odometer_km, fix.has_relative_odometer) == (True, 52_318.4, False)


def test_nan_speed_keeps_the_position(vehicle):
    send_traccar_message(vehicle, speed="NaN")

    assert get_stored_fix().speed_kmh is None


def test_new_position_with_a_later_device_time_is_stored_at_its_fix_time(vehicle):
    fix_time = get_past_time(minutes=10)

    send_traccar_message(vehicle, fixTime=fix_time.isoformat())

    assert get_stored_fix().ts == fix_time


def test_late_position_with_a_later_device_time_is_stored(vehicle):
    send_traccar_message(vehicle, get_past_time(minutes=1), latitude=53)

    send_traccar_message(vehicle, fixTime=get_past_time(minutes=2).isoformat())

    assert [fix.lat for fix in list_stored_fixes()] == [52, 53]


def test_repeated_fix_time_is_a_heartbeat_at_device_time(vehicle):
    times = [get_past_time(minutes=minutes) for minutes in (20, 10, 0)]

    for device_time in times:
        send_traccar_message(vehicle, device_time, fixTime=times[0].isoformat(), speed=10)

    assert [(fix.ts, fix.speed_kmh) for fix in list_stored_fixes()] == [
        (times[0], 18.52),
        (times[1], 0),
        (times[2], 0),
    ]


@pytest.mark.parametrize(
    "position",
    [{"valid": False}, {"valid": False, "fixTime": GPS_EPOCH, "latitude": 0, "longitude": 0}],
)
def test_message_without_gps_is_accepted_and_not_stored(vehicle, position):
    response = send_traccar_message(vehicle, **position)

    assert (response.json()["acceptedCount"], list_stored_fixes()) == (1, [])


@pytest.mark.parametrize(
    ("position", "expected_code"),
    [
        ({"latitude": 0, "longitude": 0}, "invalid_coordinates"),
        ({"fixTime": "2999-01-01T00:00:00.000+00:00"}, "future_timestamp"),
        ({"fixTime": GPS_EPOCH, "deviceTime": GPS_EPOCH}, "expired_timestamp"),
        ({"fixTime": None}, "invalid_fix"),
    ],
)
def test_permanent_rejection_is_a_200(vehicle, position, expected_code):
    assert get_rejection(send_traccar_message(vehicle, **position)) == (200, expected_code)


def test_malformed_position_is_recorded_on_its_vehicle(owner_client, vehicle):
    send_traccar_message(vehicle, latitude="north")

    response = owner_client.get(f"/vehicles/{vehicle.id}")

    assert response.json()["lastRejectionCode"] == "invalid_fix"


def test_missing_key_is_a_401(anonymous_client, vehicle):
    response = anonymous_client.post("/ingest/traccar", build_traccar_message(vehicle))

    assert response.status_code == 401
