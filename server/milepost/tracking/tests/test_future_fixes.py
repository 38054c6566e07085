from datetime import timedelta

import pytest

from milepost.rules.tests.tracks import Track
from milepost.testing.trackers import get_past_time
from milepost.tracking.tests.uploads import get_history, get_live_vehicle, list_alerts, upload_fixes


def build_future_fixes():
    return Track(get_past_time() + timedelta(hours=23), lat=48).add_fix(30).fixes


def build_current_fixes():
    return Track(get_past_time(minutes=1)).drive(30, 95).fixes


def test_future_dated_fix_is_used_until_a_correct_one_arrives(owner_client, vehicle):
    upload_fixes(vehicle, build_current_fixes() + build_future_fixes())

    assert get_live_vehicle(owner_client, vehicle)["lastSpeedKmh"] == 30


@pytest.mark.parametrize("batch_size", [1, 4])
def test_marker_follows_the_correct_fixes_after_a_future_one(owner_client, vehicle, batch_size):
    fixes = build_current_fixes()

    upload_fixes(vehicle, build_future_fixes() + fixes, batch_size)

    assert get_live_vehicle(owner_client, vehicle)["lastLat"] == fixes[-1].lat


@pytest.mark.parametrize("batch_size", [1, 4])
def test_rules_run_on_the_correct_fixes_after_a_future_one(vehicle, batch_size):
    upload_fixes(vehicle, build_future_fixes() + build_current_fixes(), batch_size)

    assert list_alerts("type") == ["overspeed"]


def test_future_dated_fix_leaves_no_mark_on_the_trip_that_it_interrupts(owner_client, vehicle):
    fixes = Track(get_past_time(minutes=2)).drive(110).fixes

    upload_fixes(vehicle, fixes[:5] + build_future_fixes() + fixes[5:], batch_size=1)

    history = get_history(owner_client, vehicle)
    assert ([trip["distanceKm"] for trip in history["trips"]], history["gaps"]) == (
        [pytest.approx(1)],
        [],
    )


def test_duplicate_of_an_ignored_fix_stays_ignored(owner_client, vehicle):
    future_fixes = build_future_fixes()
    upload_fixes(vehicle, future_fixes + build_current_fixes(), batch_size=1)

    upload_fixes(vehicle, future_fixes)

    assert get_live_vehicle(owner_client, vehicle)["lastSpeedKmh"] == 95
