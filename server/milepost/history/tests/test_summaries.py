from datetime import timedelta

import pytest
from django.utils import timezone

from milepost.history.models import VehicleDailySummary
from milepost.history.tasks import rebuild_stale_summaries
from milepost.rules.tests.tracks import Track
from milepost.tracking.tests.uploads import get_history, upload_fixes

DAY = timedelta(days=1)
MIDNIGHT = timezone.now().replace(hour=0, minute=0, second=0, microsecond=0) - 2 * DAY
FIRST_DAY, SECOND_DAY = (MIDNIGHT - DAY).date(), MIDNIGHT.date()


def start_track(minutes_before_midnight):
    return Track(MIDNIGHT - timedelta(minutes=minutes_before_midnight))


def get_summaries(field):
    rebuild_stale_summaries()
    return dict(VehicleDailySummary.objects.values_list("date", field))


@pytest.mark.parametrize("parked_seconds", [10, 400])
def test_trip_across_midnight_is_split_between_its_days(vehicle, parked_seconds):
    upload_fixes(vehicle, start_track(30).drive(3600, 60).park(parked_seconds).fixes)

    assert get_summaries("distance_km") == pytest.approx({FIRST_DAY: 30, SECOND_DAY: 30})


def test_trip_across_midnight_is_in_the_history_of_both_days(member_client, vehicle):
    upload_fixes(vehicle, start_track(30).drive(3600, 60).park(400).fixes)

    days = [get_history(member_client, vehicle, ts, ts + DAY) for ts in (MIDNIGHT - DAY, MIDNIGHT)]

    assert [[trip["distanceKm"] for trip in day["trips"]] for day in days] == [
        [pytest.approx(60)]
    ] * 2


def test_split_follows_the_distance_and_not_the_time(vehicle):
    upload_fixes(vehicle, start_track(30).drive(1800, 20).drive(1800, 70).park(400).fixes)

    assert get_summaries("distance_km") == pytest.approx({FIRST_DAY: 10, SECOND_DAY: 35})


def test_trip_counts_on_the_day_of_its_start(vehicle):
    upload_fixes(vehicle, start_track(30).drive(3600).fixes)

    assert get_summaries("trip_count") == {FIRST_DAY: 1, SECOND_DAY: 0}


def test_idling_is_split_at_midnight(vehicle):
    upload_fixes(vehicle, start_track(2).idle(600).park(10).fixes)

    assert get_summaries("idle_seconds") == {FIRST_DAY: 120, SECOND_DAY: 480}


def test_parked_day_has_no_row(vehicle):
    upload_fixes(vehicle, start_track(600).park(3600, interval=300).fixes)

    assert get_summaries("distance_km") == {}


def test_late_fixes_rebuild_their_day(vehicle):
    fixes = start_track(600).drive(100).skip(86_400).drive(100).fixes
    upload_fixes(vehicle, fixes[10:])
    rebuild_stale_summaries()

    upload_fixes(vehicle, fixes[:10])

    assert get_summaries("trip_count") == {FIRST_DAY: 1, SECOND_DAY: 1}


def test_change_of_time_zone_moves_a_trip_to_its_new_day(owner_client, vehicle):
    upload_fixes(vehicle, start_track(60).drive(600).fixes)
    rebuild_stale_summaries()

    owner_client.patch(f"/fleets/{vehicle.fleet_id}", {"timeZone": "Asia/Tokyo"})

    assert get_summaries("trip_count") == {SECOND_DAY: 1}
