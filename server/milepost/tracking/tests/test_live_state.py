from datetime import timedelta

import pytest

from milepost.geofences.tests.factories import GeofenceFactory
from milepost.testing.trackers import build_fix, get_past_time, send_fixes
from milepost.tracking.models import Position


@pytest.mark.parametrize(
    ("speed_kmh", "ignition", "expected_state"),
    [(5.1, False, "moving"), (5, True, "idle"), (5, False, "parked")],
)
def test_fix_sets_the_state(owner_client, vehicle, speed_kmh, ignition, expected_state):
    send_fixes(vehicle, build_fix(vehicle, speedKmh=speed_kmh, ignition=ignition))

    assert owner_client.get(f"/vehicles/{vehicle.id}").json()["state"] == expected_state


def test_late_and_duplicate_fixes_leave_the_marker_at_the_newest(owner_client, vehicle):
    start = get_past_time(minutes=1)

    for seconds, lat in [(20, 52.002), (0, 52.0), (10, 52.001), (10, 52.001)]:
        send_fixes(vehicle, build_fix(vehicle, start + timedelta(seconds=seconds), lat=lat))

    assert Position.objects.count() == 3
    assert owner_client.get(f"/vehicles/{vehicle.id}").json()["lastLat"] == 52.002


def test_fix_is_published_to_the_fleet_room(vehicle, socket_events):
    send_fixes(vehicle, build_fix(vehicle, lat=52.5))

    [event] = [event for event in socket_events if event.name == "position"]
    assert (event.room, event.payload[0]["lastLat"]) == (f"fleet:{vehicle.fleet_id}", 52.5)


def test_vehicle_shows_its_address(owner_client, vehicle):
    GeofenceFactory(fleet=vehicle.fleet, name="Depot")

    send_fixes(vehicle, build_fix(vehicle))

    assert owner_client.get(f"/vehicles/{vehicle.id}").json()["address"] == "Depot"
