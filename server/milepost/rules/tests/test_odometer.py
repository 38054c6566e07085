import pytest

from milepost.rules.odometer import (
    Odometer,
    add_gps_distance,
    advance_odometer,
    correct_odometer,
)
from milepost.rules.tests.tracks import START, Track


def apply_readings(odometer, readings_km, driven_km=0, interval=10, **fields):
    track = Track()
    for reading_km in readings_km:
        track.add_fix(odometer_km=reading_km, **fields).skip(interval)
    for index, fix in enumerate(track.fixes):
        advance_odometer(odometer, fix, driven_km if index else 0)
    return odometer.km


@pytest.mark.parametrize(
    ("entered_km", "first_km", "expected_km"),
    [(0, 50_000, 50_005), (49_000, 50_000, 50_005), (48_999, 50_000, 49_004), (500, 100, 505)],
)
def test_first_reading_sets_the_offset(entered_km, first_km, expected_km):
    assert apply_readings(Odometer(entered_km), [first_km, first_km + 5]) == expected_km


def test_relative_odometer_always_starts_with_an_offset():
    assert apply_readings(Odometer(), [700, 705], has_relative_odometer=True) == 5


@pytest.mark.parametrize("false_reading_km", [0, 9_000])
def test_single_false_reading_is_ignored(false_reading_km):
    assert apply_readings(Odometer(), [100, false_reading_km, 101]) == 101


@pytest.mark.parametrize("reset_km", [0, 9_000])
def test_confirmed_reset_continues_from_the_current_value(reset_km):
    assert apply_readings(Odometer(), [100, reset_km, reset_km + 2]) == 102


def test_elapsed_time_allows_a_larger_rise():
    assert apply_readings(Odometer(), [100, 1_600], interval=2 * 3600) == 1_600


@pytest.mark.parametrize("readings_km", [[None] * 3, [9.7] * 3, [9.7, 0.2, 0.1]])
def test_gps_distance_covers_absent_unchanged_and_ignored_readings(readings_km):
    assert apply_readings(Odometer(9.7), readings_km, driven_km=1) == pytest.approx(11.7)


def test_accepted_reading_does_not_lower_the_gps_value():
    assert apply_readings(Odometer(), [100, None, None, 101], driven_km=1) == 102


def test_readings_count_on_from_a_correction():
    odometer = Odometer()
    apply_readings(odometer, [5_000])

    correct_odometer(odometer, 300, START)

    assert apply_readings(odometer, [5_010]) == 310


def test_withdrawn_distance_is_not_counted_twice():
    odometer = Odometer(100)

    add_gps_distance(odometer, -2)
    add_gps_distance(odometer, 3)

    assert odometer.km == 101
