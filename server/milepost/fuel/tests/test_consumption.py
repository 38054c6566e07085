from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from milepost.fuel.consumption import Fill, calculate_consumption, match_intervals


def build_fill(odometer_km, litres=40.0, is_full_tank=True, has_missed_fill=False):
    return Fill(
        date=date(2026, 3, 2),
        litres=litres,
        cost=Decimal(60),
        currency="EUR",
        odometer_km=odometer_km,
        is_full_tank=is_full_tank,
        has_missed_fill=has_missed_fill,
    )


def list_consumptions(*fills):
    return [
        interval and round(calculate_consumption(interval.litres, interval.distance_km), 1)
        for interval in match_intervals(fills)
    ]


def test_first_fill_has_no_consumption():
    assert list_consumptions(build_fill(10_000), build_fill(10_500, 40)) == [None, 8.0]


def test_partial_fill_counts_toward_the_next_full_tank():
    fills = [build_fill(10_000), build_fill(10_557, 3.8, False), build_fill(10_600, 62.1)]

    assert list_consumptions(*fills) == [None, None, 11.0]


def test_partial_first_fill_starts_no_interval():
    assert list_consumptions(build_fill(0, is_full_tank=False), build_fill(500)) == [None, None]


def test_full_tank_after_a_missed_fill_restarts_the_calculation():
    fills = [build_fill(0), build_fill(900, has_missed_fill=True), build_fill(1400, 40)]

    assert list_consumptions(*fills) == [None, None, 8.0]


def test_partial_fill_after_a_missed_fill_leaves_the_next_full_tank_without_consumption():
    missed = build_fill(900, is_full_tank=False, has_missed_fill=True)

    assert list_consumptions(build_fill(0), missed, build_fill(1400)) == [None, None, None]


def test_fill_without_distance_has_no_consumption():
    assert list_consumptions(build_fill(500), build_fill(500)) == [None, None]


@given(st.lists(st.tuples(st.integers(1, 2000), st.booleans()), max_size=30))
def test_partial_fills_do_not_change_a_steady_consumption(legs):
    fills, odometer_km = [build_fill(0)], 0
    for distance_km, is_full_tank in legs:
        odometer_km += distance_km
        fills.append(build_fill(odometer_km, distance_km * 0.08, is_full_tank))

    for interval in filter(None, match_intervals(fills)):
        assert calculate_consumption(interval.litres, interval.distance_km) == pytest.approx(8)
