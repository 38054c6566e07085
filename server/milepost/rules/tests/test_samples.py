import pytest

from milepost.rules.tests.tracks import Track, get_time, run_rules


def get_marker(track):
    return run_rules(track.fixes).state.marker


def test_missing_speed_is_derived_from_the_previous_fix():
    track = Track().add_fix(None).skip(10, km=0.1).add_fix(None)

    assert get_marker(track).sample.speed_kmh == pytest.approx(36)


def test_missing_speed_is_not_derived_from_an_outlier():
    track = Track().drive(30).add_fix(None, lon=13.3).skip(10, km=0.1).add_fix(None)

    assert get_marker(track).sample.speed_kmh == pytest.approx(36)


def test_missing_heading_is_derived_from_the_previous_fix():
    track = Track().add_fix(36).skip(10, km=-0.1).add_fix(36)

    assert get_marker(track).sample.heading == 180


def test_stationary_vehicle_keeps_its_heading():
    track = Track().add_fix(heading=90).skip(10, km=0.003).add_fix()

    assert get_marker(track).sample.heading == 90


@pytest.mark.parametrize(("first_ignition", "expected"), [(True, True), (None, False)])
def test_missing_ignition_keeps_the_last_value_or_is_off(first_ignition, expected):
    track = Track().add_fix(ignition=first_ignition).skip(10).add_fix(ignition=None)

    assert get_marker(track).sample.ignition is expected


@pytest.mark.parametrize(
    ("reported_kmh", "implied_kmh", "expected_kmh"),
    [(200, 0, 200), (255, 0, 0), (255, 127, 127), (255, 128, 255)],
)
def test_speed_over_200_needs_half_of_it_in_the_segment(reported_kmh, implied_kmh, expected_kmh):
    track = Track().add_fix().skip(10, km=implied_kmh / 360).add_fix(reported_kmh)

    assert get_marker(track).sample.speed_kmh == pytest.approx(expected_kmh)


def test_marker_follows_a_jump_at_once():
    track = Track().drive(30).add_fix(36, lon=13.3)

    assert get_marker(track).sample.lon == 13.3


def test_marker_returns_to_the_route_right_after_an_outlier():
    track = Track().drive(30).drive(10, lon=13.3).add_fix(36)

    assert get_marker(track).sample.ts == get_time(40)


def test_state_dates_from_its_first_fix():
    assert get_marker(Track().drive(30).idle(60)).state_since == get_time(30)
