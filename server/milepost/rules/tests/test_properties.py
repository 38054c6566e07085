from bisect import bisect_left

import msgspec
import pytest
from hypothesis import given, settings

from milepost.rules.engine import RuleState, copy_state
from milepost.rules.records import build_route_point
from milepost.rules.route import METRES_PER_DEGREE, METRES_PER_KMH, TOLERANCE_M, simplify_route
from milepost.rules.tests.reference import clean_fixes, find_trips_and_stops
from milepost.rules.tests.strategies import generate_fixes
from milepost.rules.tests.tracks import START, Track, run_rules


@settings(max_examples=500)
@given(generate_fixes(START))
def test_trips_equal_the_reference(fixes):
    expected_trips, _ = find_trips_and_stops(fixes)

    trips = run_rules(fixes).trips

    assert [
        (trip.start.ts, trip.end.ts, trip.distance_km, trip.max_speed_kmh) for trip in trips
    ] == [
        (start, end, pytest.approx(distance_km), pytest.approx(max_speed_kmh))
        for start, end, distance_km, max_speed_kmh in expected_trips
    ]


@settings(max_examples=500)
@given(generate_fixes(START))
def test_stops_equal_the_reference(fixes):
    _, expected_stops = find_trips_and_stops(fixes)

    assert run_rules(fixes).stop_times == expected_stops


@given(generate_fixes(START))
def test_storing_the_state_between_fixes_changes_nothing(fixes):
    state = RuleState()

    for fix in fixes:
        state = copy_state(run_rules([fix], state=state).state)

    assert state == run_rules(fixes).state


@given(generate_fixes(START))
def test_simplified_route_reproduces_position_and_speed(fixes):
    samples = clean_fixes(fixes)
    for sample in samples:
        sample.speed_kmh = sample.speed

    route = simplify_route([build_route_point(sample, 0) for sample in samples], TOLERANCE_M)

    for sample in samples[1:]:
        index = bisect_left(route, sample.ts, key=lambda point: point.ts)
        before, after = route[index - 1], route[index]
        fraction = (sample.ts - before.ts) / (after.ts - before.ts)
        lat = before.lat + fraction * (after.lat - before.lat)
        speed_kmh = before.speed_kmh + fraction * (after.speed_kmh - before.speed_kmh)
        assert lat == pytest.approx(sample.lat, abs=TOLERANCE_M / METRES_PER_DEGREE)
        assert speed_kmh == pytest.approx(sample.speed, abs=TOLERANCE_M / METRES_PER_KMH + 1e-6)


def test_state_stays_small_during_a_long_trip():
    state = run_rules(Track().drive(10 * 3600).fixes).state

    assert len(msgspec.msgpack.encode(state)) < 2_000
