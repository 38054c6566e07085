from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone
from msgspec.structs import replace

from milepost.rules.tests.tracks import Track
from milepost.testing.clients import create_client
from milepost.tracking.tests.uploads import (
    get_live_vehicle,
    start_past_track,
    upload_fixes,
    upload_newest_first,
)

MIDNIGHT = timezone.now().replace(hour=0, minute=0, second=0, microsecond=0)


def get_live_value_at(now, user, vehicle, key):
    with time_machine.travel(now):
        return get_live_vehicle(create_client(user), vehicle)[key]


def test_odometer_rises_although_its_reading_falls(owner_client, vehicle):
    track = start_past_track().drive(10, odometer_km=0.2).drive(3500, odometer_km=0.02)

    upload_fixes(vehicle, track.fixes)

    assert get_live_vehicle(owner_client, vehicle)["odometerKm"] == pytest.approx(35.2)


def test_late_fixes_add_their_gps_distance_to_the_odometer(owner_client, vehicle):
    upload_newest_first(vehicle, start_past_track().drive(110).fixes)

    assert get_live_vehicle(owner_client, vehicle)["odometerKm"] == pytest.approx(1)


def test_late_fixes_add_nothing_to_an_odometer_that_has_readings(owner_client, vehicle):
    fixes = start_past_track().drive(110).fixes
    fixes = [replace(fix, odometer_km=500 + index / 10) for index, fix in enumerate(fixes)]

    upload_newest_first(vehicle, fixes)

    assert get_live_vehicle(owner_client, vehicle)["odometerKm"] == 501


def test_correction_shows_at_once(owner_client, vehicle):
    upload_fixes(vehicle, start_past_track().add_fix(odometer_km=5_000).fixes)

    owner_client.patch(f"/vehicles/{vehicle.id}", {"odometerKm": 300})

    assert get_live_vehicle(owner_client, vehicle)["odometerKm"] == 300


def test_readings_count_on_from_a_correction(owner_client, vehicle):
    track = start_past_track().add_fix(odometer_km=5_000).skip(600).add_fix(odometer_km=5_010)
    upload_fixes(vehicle, track.fixes[:1])
    owner_client.patch(f"/vehicles/{vehicle.id}", {"odometerKm": 300})

    upload_fixes(vehicle, track.fixes[1:])

    assert get_live_vehicle(owner_client, vehicle)["odometerKm"] == 310


def test_new_tracker_does_not_move_the_odometer(owner_client, vehicle):
    track = start_past_track().add_fix(odometer_km=5_000).skip(600).add_fix(odometer_km=20)
    upload_fixes(vehicle, track.fixes[:1])
    owner_client.patch(f"/vehicles/{vehicle.id}", {"deviceId": "REPLACEMENT"})
    vehicle.refresh_from_db()

    upload_fixes(vehicle, track.skip(600).add_fix(odometer_km=25).fixes[1:])

    assert get_live_vehicle(owner_client, vehicle)["odometerKm"] == 5_005


@pytest.mark.parametrize(("batch_size", "step"), [(1_000, 1), (7, 1), (7, -1)])
def test_today_distance_counts_from_local_midnight(owner, vehicle, batch_size, step):
    vehicle.fleet.time_zone = "Etc/GMT+6"
    vehicle.fleet.save()
    local_midnight = MIDNIGHT + timedelta(hours=6)
    track = Track(local_midnight - timedelta(seconds=200)).drive(400).park(300).drive(110)

    with time_machine.travel(track.ts):
        upload_fixes(vehicle, track.fixes[::step], batch_size)

    assert get_live_value_at(track.ts, owner, vehicle, "todayDistanceKm") == pytest.approx(3)


def test_today_distance_is_zero_after_midnight_without_a_fix(owner, vehicle):
    track = Track(MIDNIGHT - timedelta(hours=1)).drive(600)

    with time_machine.travel(track.ts):
        upload_fixes(vehicle, track.fixes)

    assert get_live_value_at(MIDNIGHT, owner, vehicle, "todayDistanceKm") == 0
