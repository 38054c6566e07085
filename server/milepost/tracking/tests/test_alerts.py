from datetime import timedelta

import pytest
from django.utils import timezone

from milepost.geofences.tests.factories import GeofenceFactory
from milepost.maintenance.tests.factories import MaintenancePlanFactory
from milepost.notifications.models import Push
from milepost.rules.tests.tracks import Track
from milepost.testing.trackers import get_past_time
from milepost.tracking.tests.uploads import (
    list_alerts,
    start_past_track,
    upload_fixes,
    upload_newest_first,
)

OFFICE_HOURS = {"days": [1, 2, 3, 4, 5], "start": "08:00", "end": "18:00"}


def start_saturday_track():
    today = timezone.now().replace(hour=10, minute=0, second=0, microsecond=0)
    return Track(today - timedelta(days=today.isoweekday() + 1))


def build_depot_visit(track):
    """Two fixes outside the factory's geofence, two inside it and two outside."""
    for lat in (51.996, 51.997, 51.999, 52.001, 52.003, 52.004):
        track.add_fix(36, lat=lat).skip(10)
    return track.fixes


@pytest.mark.parametrize("batch_size", [1, 4])
def test_rising_speed_gives_one_alert_with_the_peak_and_one_push(vehicle, owner, batch_size):
    track = Track(get_past_time(minutes=1)).drive(30, 95).drive(10, 130)

    upload_fixes(vehicle, track.fixes, batch_size)

    assert list_alerts("type", "value") == [("overspeed", 130)]
    assert Push.objects.count() == 1


def test_speeding_sent_newest_first_gives_one_alert(vehicle):
    upload_newest_first(vehicle, start_past_track().drive(60, 95).fixes)

    assert list_alerts("type", "value") == [("overspeed", 95)]


def test_peak_after_a_replay_raises_the_stored_alert(vehicle):
    fixes = start_past_track().drive(60, 95).drive(10, 130).fixes
    upload_newest_first(vehicle, fixes[:-1])

    upload_fixes(vehicle, fixes[-1:])

    assert list_alerts("value") == [130]


def test_late_backlog_adds_the_alert_that_it_holds(vehicle):
    fixes = start_past_track().drive(30, 95).drive(3600).fixes
    upload_fixes(vehicle, fixes[3:])

    upload_fixes(vehicle, fixes[:3])

    assert list_alerts("type", "ts") == [("overspeed", fixes[2].ts)]


def test_replay_does_not_apply_a_lower_limit_to_earlier_arrivals(owner_client, vehicle):
    fixes = start_past_track().drive(100, 70).fixes
    upload_fixes(vehicle, fixes[:4] + fixes[5:])
    owner_client.patch(f"/vehicles/{vehicle.id}", {"speedLimitKmh": 50})

    upload_fixes(vehicle, [fixes[4]])

    assert list_alerts("type") == []


def test_new_limit_covers_old_fixes_that_arrive_after_it(owner_client, vehicle):
    fixes = start_past_track().drive(100, 70).fixes
    upload_fixes(vehicle, fixes[5:])
    owner_client.patch(f"/vehicles/{vehicle.id}", {"speedLimitKmh": 50})

    upload_fixes(vehicle, fixes[:5])

    assert list_alerts("type") == ["overspeed"]


def test_ignition_on_saturday_is_unauthorized_use(owner_client, vehicle):
    owner_client.patch(f"/vehicles/{vehicle.id}", {"allowedSchedule": OFFICE_HOURS})

    upload_fixes(vehicle, start_saturday_track().add_fix().fixes)

    assert list_alerts("type") == ["unauthorized_use"]


def test_late_fix_in_an_unauthorized_trip_adds_no_alert(owner_client, vehicle):
    owner_client.patch(f"/vehicles/{vehicle.id}", {"allowedSchedule": OFFICE_HOURS})
    fixes = start_saturday_track().drive(3600).fixes
    upload_fixes(vehicle, fixes[:300] + fixes[301:])

    upload_fixes(vehicle, [fixes[300]])

    assert list_alerts("ts") == [fixes[0].ts]


@pytest.mark.parametrize("upload", [upload_fixes, upload_newest_first])
def test_visit_gives_one_enter_and_one_exit_alert(vehicle, upload):
    geofence = GeofenceFactory(fleet=vehicle.fleet)

    upload(vehicle, build_depot_visit(start_past_track()))

    assert list_alerts("type", "geofence_id") == [
        ("geofence_enter", geofence.id),
        ("geofence_exit", geofence.id),
    ]


def test_geofence_drawn_around_a_parked_vehicle_raises_nothing(vehicle):
    fixes = start_past_track().park(30).fixes
    upload_fixes(vehicle, fixes[:1])
    GeofenceFactory(fleet=vehicle.fleet)

    upload_fixes(vehicle, fixes[1:])

    assert list_alerts("type") == []


def test_replay_does_not_apply_a_new_geofence_to_earlier_arrivals(vehicle):
    fixes = build_depot_visit(start_past_track().add_fix(lat=51.995).skip(10))
    upload_fixes(vehicle, fixes[1:])
    GeofenceFactory(fleet=vehicle.fleet)

    upload_fixes(vehicle, fixes[:1])

    assert list_alerts("type") == []


def test_duplicates_raise_nothing(vehicle):
    GeofenceFactory(fleet=vehicle.fleet)
    fixes = build_depot_visit(start_past_track())
    upload_fixes(vehicle, fixes)

    upload_fixes(vehicle, fixes, batch_size=1)

    assert list_alerts("type") == ["geofence_enter", "geofence_exit"]


def test_alert_carries_its_address(vehicle):
    GeofenceFactory(fleet=vehicle.fleet, name="Depot")

    upload_fixes(vehicle, build_depot_visit(start_past_track())[:4])

    assert [details.address for details in list_alerts("details")] == ["Depot"]


def test_odometer_near_a_plan_raises_a_maintenance_alert(vehicle):
    MaintenancePlanFactory(vehicle=vehicle, every_km=10_000, last_done_km=0)

    upload_fixes(vehicle, start_past_track().add_fix(odometer_km=9_600).fixes)

    assert list_alerts("type") == ["maintenance_due"]
