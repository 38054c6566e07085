import pytest
from msgspec.structs import replace

from milepost.rules.tests.tracks import START, Track, get_time, run_rules


def get_times(*second_pairs):
    return [(get_time(start), get_time(end)) for start, end in second_pairs]


def test_trip_runs_from_the_first_drive_segment_to_the_parking():
    result = run_rules(Track().park(60).drive(100).park(400).fixes)

    assert result.trip_times == get_times((60, 160))
    assert result.trips[0].distance_km == pytest.approx(1)


@pytest.mark.parametrize(("parked_seconds", "expected_count"), [(290, 1), (300, 2)])
def test_five_parked_minutes_end_a_trip(parked_seconds, expected_count):
    track = Track().drive(100).park(parked_seconds).drive(100)

    assert len(run_rules(track.fixes).trips) == expected_count


def test_parked_minutes_must_be_continuous():
    track = Track().drive(100).park(200).idle(10).park(200).drive(100)

    assert len(run_rules(track.fixes).trips) == 1


def test_an_hour_of_idling_does_not_end_a_trip():
    assert len(run_rules(Track().drive(100).idle(3600).drive(100).fixes).trips) == 1


def test_nine_hours_of_silence_separate_two_trips():
    result = run_rules(Track().drive(100).skip(9 * 3600).drive(100).fixes)

    assert result.trip_times == get_times((0, 90), (32_500, 32_590))


@pytest.mark.parametrize(("idle_seconds", "expected"), [(170, []), (180, get_times((100, 280)))])
def test_stop_lasts_three_minutes_or_more(idle_seconds, expected):
    assert run_rules(Track().drive(100).idle(idle_seconds).drive(100).fixes).stop_times == expected


def test_stop_includes_exactly_5_kmh():
    track = Track().drive(100).drive(180, speed_kmh=5).drive(100)

    assert run_rules(track.fixes).stop_times == get_times((100, 280))


def test_pauses_before_the_first_trip_and_after_the_last_are_not_stops():
    assert run_rules(Track().park(600).drive(100).park(600).fixes).stop_times == []


def test_silence_with_movement_is_a_gap_and_adds_no_distance():
    result = run_rules(Track().drive(100).add_fix(36).skip(900, km=2.1).drive(110).fixes)

    assert result.gap_times == get_times((100, 1000))
    assert [trip.distance_km for trip in result.trips] == pytest.approx([1, 1])


def test_pause_before_a_gap_is_a_stop_once_a_trip_follows():
    track = Track().drive(100).park(600).add_fix(0, False).skip(900, km=5).drive(100)

    assert run_rules(track.fixes).stop_times == get_times((100, 700))


def test_pause_before_a_gap_is_no_stop_without_a_later_trip():
    track = Track().drive(100).park(600).skip(900, km=5).park(600)

    assert run_rules(track.fixes).stop_times == []


def test_jitter_during_a_parked_night_is_no_trip():
    track = Track()
    for index in range(96):
        track.add_fix(8 if index == 50 else 0, False, lat=52 + index % 2 * 0.0003).skip(300)

    result = run_rules(track.fixes)

    assert (result.trips, result.driven_km) == ([], 0)


def test_drift_joins_the_pauses_on_both_sides():
    track = Track().drive(100).park(600).drive(50, 8, ignition=False).park(600).drive(100)

    assert run_rules(track.fixes).stop_times == get_times((100, 1350))


@pytest.mark.parametrize(("ignition", "expected_count"), [(True, 1), (False, 0)])
def test_three_moving_fixes_with_ignition_make_a_short_trip(ignition, expected_count):
    track = Track().drive(30, 8, ignition=ignition).park(400)

    assert len(run_rules(track.fixes).trips) == expected_count


def test_towing_beyond_200_metres_is_a_trip():
    assert len(run_rules(Track().drive(30, ignition=False).park(400).fixes).trips) == 1


def test_outlier_is_in_neither_the_route_nor_the_distance():
    result = run_rules(Track().drive(100).drive(10, lon=13.32).drive(100).fixes)

    assert {point.lon for point in result.points} == {13}
    assert result.trips[0].distance_km == pytest.approx(2)


def test_lasting_jump_adds_no_distance():
    [trip] = run_rules(Track().drive(110).drive(110, lon=13.32).fixes).trips

    assert trip.distance_km == pytest.approx(2)


def test_jitter_in_a_pause_counts_as_the_straight_line():
    track = Track().drive(100).idle(10).drive(10, 0, lon=13.001).idle(10).drive(110)

    assert run_rules(track.fixes).trips[0].distance_km == pytest.approx(2)


def test_false_position_after_a_quiet_pause_adds_no_distance():
    track = Track().drive(100).park(280, interval=280).drive(10, 0, lon=13.32).idle(10).drive(110)

    assert run_rules(track.fixes).trips[0].distance_km == pytest.approx(2)


def test_lasting_jump_in_a_pause_adds_no_distance():
    track = Track().drive(100).idle(20).drive(20, 0, lon=13.32).drive(110, lon=13.32)

    assert run_rules(track.fixes).trips[0].distance_km == pytest.approx(2)


def test_distance_takes_the_short_way_across_the_antimeridian():
    track = Track(lat=0).add_fix(80, lon=179.999).skip(10).add_fix(80, lon=-179.999)

    assert run_rules(track.fixes).trips[0].distance_km == pytest.approx(0.222, abs=0.001)


@pytest.mark.parametrize(
    ("start_km", "end_km", "expected_km"),
    [(100, 112.9, 12.9), (100, 113.1, 10), (100, 107.1, 7.1), (9.7, 9.7, 10), (0.2, 0.02, 10)],
)
def test_only_a_plausible_odometer_delta_replaces_gps_distance(start_km, end_km, expected_km):
    fixes = Track().drive(1000, odometer_km=start_km).add_fix(36).fixes
    fixes[-1] = replace(fixes[-1], odometer_km=end_km)

    assert run_rules(fixes).trips[0].distance_km == pytest.approx(expected_km)


@pytest.mark.parametrize(
    ("ignition", "age_seconds", "expected_start"),
    [(True, 899, START), (True, 900, None), (False, 299, START), (False, 300, None)],
)
def test_silent_trip_ends_by_the_clock(ignition, age_seconds, expected_start):
    track = Track().drive(100).add_fix(0, ignition)

    result = run_rules(track.fixes, now=get_time(100 + age_seconds))

    assert result.present.trip_start_ts == expected_start


def test_silent_trip_ends_where_its_trailing_pause_began():
    assert run_rules(Track().drive(100).idle(120).fixes).trip_times == get_times((0, 100))


def test_current_pause_outlasts_drift():
    track = Track().drive(100).park(600).drive(10, 8, ignition=False).park(20)

    first, _ = run_rules(track.fixes).present.pause

    assert first.ts == get_time(100)


def test_idling_excludes_red_lights_and_silence():
    track = Track().drive(100).idle(60).drive(100).idle(200).add_fix().skip(900).drive(100)

    assert run_rules(track.fixes).idle_times == get_times((260, 460))
