from datetime import UTC, datetime

import pytest

from milepost.ingest.tests.senders import (
    FORM_CONTENT_TYPE,
    get_osmand_path,
    get_rejection,
    get_stored_fix,
    list_stored_fixes,
    send_osmand_query,
)
from milepost.testing.trackers import get_past_time


@pytest.mark.parametrize(
    ("speed_unit", "expected_kmh"),
    [(None, 18.52), ("kn", 18.52), ("mps", 36), ("kmh", 10), ("mph", 16.093)],
)
def test_speed_is_converted_to_kmh(vehicle, speed_unit, expected_kmh):
    send_osmand_query(vehicle, speed=10, speedUnit=speed_unit)

    assert get_stored_fix().speed_kmh == expected_kmh


def test_odometer_is_in_metres(vehicle):
    send_osmand_query(vehicle, odometer=52_318_400)

    assert get_stored_fix().odometer_km == 52_318.4


@pytest.mark.parametrize(
    "format_timestamp",
    [
        pytest.param(lambda ts: int(ts.timestamp()), id="seconds"),
        pytest.param(lambda ts: ts.timestamp(), id="decimal seconds"),
        pytest.param(lambda ts: int(ts.timestamp()) * 1000, id="milliseconds"),
        pytest.param(lambda ts: f"{ts:%Y-%m-%dT%H:%M:%S}.000Z", id="ISO 8601"),
        pytest.param(lambda ts: f"{ts:%Y-%m-%d}T{ts.hour + 2}:00:00+0200", id="offset"),
        pytest.param(lambda ts: f"{ts:%Y-%m-%d %H:%M:%S}", id="date and time"),
    ],
)
def test_timestamp_form_is_read(vehicle, format_timestamp):
    ts = get_past_time(days=1).replace(hour=10, minute=0, second=0)

    send_osmand_query(vehicle, timestamp=format_timestamp(ts))

    assert get_stored_fix().ts == ts


def test_absent_timestamp_is_the_arrival_time(vehicle, time_machine):
    now = datetime.now(UTC).replace(microsecond=0)
    time_machine.move_to(now, tick=False)

    send_osmand_query(vehicle)

    assert get_stored_fix().ts == now


def test_parameter_aliases_are_read(vehicle):
    send_osmand_query(
        vehicle, id=None, lat=None, lon=None, deviceid=vehicle.device_id, location="1,2", heading=90
    )

    fix = get_stored_fix()
    assert (fix.lat, fix.lon, fix.heading) == (1, 2, 90)


@pytest.mark.parametrize(
    ("text", "expected"), [("true", True), ("False", False), ("1", True), ("0", False), ("?", None)]
)
def test_ignition_is_read(vehicle, text, expected):
    send_osmand_query(vehicle, ignition=text)

    assert get_stored_fix().ignition is expected


@pytest.mark.parametrize("text", ["-1", "NaN", "Infinity", "", "{5}", "1e99"])
def test_unusable_optional_values_keep_the_position(vehicle, text):
    send_osmand_query(vehicle, speed=text, bearing=text, odometer=text)

    fix = get_stored_fix()
    assert (fix.lat, fix.speed_kmh, fix.heading, fix.odometer_km) == (52, None, None, None)


def test_form_body_is_combined_with_the_query(anonymous_client, vehicle):
    anonymous_client.post(
        f"{get_osmand_path(vehicle)}?speedUnit=mps",
        f"id={vehicle.device_id}&lat=52&lon=13&speed=10",
        content_type=FORM_CONTENT_TYPE,
    )

    assert get_stored_fix().speed_kmh == 36


def test_accept_header_is_ignored(anonymous_client, vehicle):
    path = f"{get_osmand_path(vehicle)}?id={vehicle.device_id}"

    assert anonymous_client.get(path, HTTP_ACCEPT="text/plain").status_code == 200


def test_position_marked_invalid_is_not_stored(vehicle):
    send_osmand_query(vehicle, valid="false")

    assert list_stored_fixes() == []


@pytest.mark.parametrize(
    ("parameters", "expected_code"),
    [
        ({"id": "OTHER"}, "unknown_device"),
        ({"lat": 0, "lon": 0}, "invalid_coordinates"),
        ({"lat": "NaN"}, "invalid_coordinates"),
        ({"timestamp": "2999-01-01 00:00:00"}, "future_timestamp"),
        ({"timestamp": 0}, "expired_timestamp"),
        ({"timestamp": "1e300"}, "invalid_fix"),
        ({"timestamp": "noon"}, "invalid_fix"),
        ({"id": None}, "invalid_fix"),
        ({"lon": None}, "invalid_fix"),
        ({"speedUnit": "furlongs"}, "invalid_fix"),
    ],
)
def test_permanent_rejection_is_a_200(vehicle, parameters, expected_code):
    assert get_rejection(send_osmand_query(vehicle, **parameters)) == (200, expected_code)


def test_rejection_is_recorded_on_the_vehicle(owner_client, vehicle):
    send_osmand_query(vehicle, id="OTHER")

    response = owner_client.get(f"/vehicles/{vehicle.id}")

    assert response.json()["lastRejectionCode"] == "unknown_device"


def test_unknown_key_is_a_401(anonymous_client):
    assert anonymous_client.get("/ingest/osmand/unknown?id=T1&lat=1&lon=1").status_code == 401
