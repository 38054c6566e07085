from datetime import datetime, timedelta

import pytest
from msgspec.structs import replace

from milepost.common.geometry import Point
from milepost.geofences.shapes import Circle
from milepost.geofences.tests.factories import GeofenceFactory
from milepost.rules.tests.tracks import Track
from milepost.testing.trackers import get_past_time
from milepost.tracking.tests.uploads import get_history, start_past_track, upload_fixes


def get_seconds(row):
    duration = datetime.fromisoformat(row["endTs"]) - datetime.fromisoformat(row["startTs"])
    return duration.total_seconds()


def test_trip_with_a_four_minute_pause_is_one_trip_and_one_stop(member_client, vehicle):
    upload_fixes(vehicle, start_past_track().drive(300).idle(240).drive(300).park(400).fixes)

    history = get_history(member_client, vehicle)

    assert [get_seconds(trip) for trip in history["trips"]] == [840]
    assert [get_seconds(stop) for stop in history["stops"]] == [240]


def test_totals_separate_driving_from_idling(member_client, vehicle):
    upload_fixes(vehicle, start_past_track().drive(300).idle(240).drive(300, 72).park(400).fixes)

    assert get_history(member_client, vehicle)["totals"] == {
        "distanceKm": pytest.approx(9),
        "tripCount": 1,
        "drivingSeconds": 600,
        "idleSeconds": 240,
        "stopCount": 1,
        "maxSpeedKmh": 72,
    }


def test_stops_say_whether_the_engine_ran(member_client, vehicle):
    track = start_past_track().drive(100).idle(240).drive(100).idle(60).park(600).drive(100)
    upload_fixes(vehicle, track.fixes)

    stops = get_history(member_client, vehicle)["stops"]

    assert [stop["isEngineRunning"] for stop in stops] == [True, False]


def test_trip_in_progress_has_no_end(member_client, vehicle):
    upload_fixes(vehicle, Track(get_past_time(minutes=2)).drive(100).fixes)

    [trip] = get_history(member_client, vehicle)["trips"]

    assert (trip["endTs"], trip["endAddress"]) == (None, None)


def test_trip_keeps_its_id_when_it_ends(member_client, vehicle):
    fixes = Track(get_past_time(minutes=10)).drive(100).park(400).fixes
    upload_fixes(vehicle, fixes[:10])
    [open_trip] = get_history(member_client, vehicle)["trips"]

    upload_fixes(vehicle, fixes[10:])

    assert [trip["id"] for trip in get_history(member_client, vehicle)["trips"]] == [
        open_trip["id"]
    ]


def test_later_fix_reopens_a_trip_that_the_clock_ended(member_client, vehicle):
    fixes = Track(get_past_time(minutes=30)).drive(1800).fixes
    upload_fixes(vehicle, fixes[:30])
    [ended_trip] = get_history(member_client, vehicle)["trips"]

    upload_fixes(vehicle, fixes[30:])

    [reopened_trip] = get_history(member_client, vehicle)["trips"]
    assert (get_seconds(ended_trip), reopened_trip["endTs"]) == (290, None)


@pytest.mark.parametrize("parked_seconds", [0, 400])
def test_trip_starts_at_a_geofence_name(member_client, vehicle, parked_seconds):
    GeofenceFactory(fleet=vehicle.fleet, name="Depot")
    upload_fixes(vehicle, start_past_track().drive(100).park(parked_seconds).fixes)

    [trip] = get_history(member_client, vehicle)["trips"]

    assert trip["startAddress"] == "Depot"


def test_new_geofence_names_an_earlier_stop(member_client, vehicle):
    track = start_past_track().drive(100).park(600).drive(100).park(600)
    upload_fixes(vehicle, track.fixes)
    GeofenceFactory(fleet=vehicle.fleet, name="Bakery", shape=Circle(Point(52.009, 13), 100))

    history = get_history(member_client, vehicle)

    [first_trip, second_trip], [stop] = history["trips"], history["stops"]
    assert {first_trip["endAddress"], stop["address"], second_trip["startAddress"]} == {"Bakery"}


@pytest.mark.parametrize(("ignition", "expected_state"), [(True, "idle"), (False, "parked")])
def test_current_pause_starts_where_the_driving_ended(
    member_client, vehicle, ignition, expected_state
):
    track = start_past_track().drive(100).drive(400, 0, ignition=ignition)
    upload_fixes(vehicle, track.fixes)

    pause = get_history(member_client, vehicle)["currentPause"]

    assert datetime.fromisoformat(pause["startTs"]) == track.fixes[10].ts
    assert pause["state"] == expected_state


def test_gap_is_listed(member_client, vehicle):
    upload_fixes(vehicle, start_past_track().drive(100).skip(3590, km=27).drive(100).fixes)

    assert [get_seconds(gap) for gap in get_history(member_client, vehicle)["gaps"]] == [3600]


def test_range_lists_only_what_overlaps_it(member_client, vehicle):
    track = start_past_track().drive(100).park(600).drive(100).park(600).drive(100)
    upload_fixes(vehicle, track.fixes)
    start = track.fixes[0].ts + timedelta(seconds=750)

    history = get_history(member_client, vehicle, start, start + timedelta(seconds=100))

    assert (len(history["trips"]), len(history["stops"]), history["currentPause"]) == (1, 1, None)


def test_route_runs_from_the_start_to_the_end_with_rising_times(member_client, vehicle):
    track = start_past_track().drive(600).idle(200).drive(600, 72).park(400)
    upload_fixes(vehicle, track.fixes, batch_size=50)

    [trip] = get_history(member_client, vehicle)["trips"]

    times = [point["ts"] for point in trip["route"]]
    assert (times[0], times[-1], times) == (trip["startTs"], trip["endTs"], sorted(set(times)))


def test_long_range_gets_overview_routes(member_client, vehicle, monkeypatch):
    fixes = start_past_track().drive(330).fixes
    fixes[10] = replace(fixes[10], lon=13.0005)
    upload_fixes(vehicle, fixes)
    [detailed_trip] = get_history(member_client, vehicle)["trips"]
    monkeypatch.setattr("milepost.history.selectors.MAX_DETAILED_DURATION", timedelta(minutes=5))

    [overview_trip] = get_history(member_client, vehicle)["trips"]

    assert (len(detailed_trip["route"]), len(overview_trip["route"])) == (5, 2)


def test_rejected_fix_leaves_the_trip_unchanged(member_client, vehicle):
    track = start_past_track().drive(100).drive(10, lat=0, lon=0).drive(100)
    upload_fixes(vehicle, track.fixes)

    [trip] = get_history(member_client, vehicle)["trips"]

    assert trip["distanceKm"] == pytest.approx(2)


def test_vehicle_without_fixes_has_an_empty_history(member_client, vehicle):
    history = get_history(member_client, vehicle)

    assert (history["trips"], history["stops"], history["currentPause"]) == ([], [], None)


def test_range_over_31_days_is_refused(member_client, vehicle):
    history = get_history(member_client, vehicle, start=get_past_time(days=32))

    assert history["fieldErrors"] == {"to": ["Choose a range of at most 31 days."]}


def test_non_member_gets_a_404(non_member_client, vehicle):
    assert get_history(non_member_client, vehicle)["code"] == "not_found"
