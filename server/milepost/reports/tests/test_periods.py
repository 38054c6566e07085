from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from milepost.reports.periods import MAX_PERIOD_DAYS, Period


def parse_period(text):
    return Period(*map(date.fromisoformat, text.split("/")))


@pytest.mark.parametrize(
    ("period", "expected"),
    [
        ("2026-03-02/2026-03-08", "2026-02-23/2026-03-01"),
        ("2026-03-01/2026-03-31", "2026-02-01/2026-02-28"),
        ("2025-01-01/2025-12-31", "2024-01-01/2024-12-31"),
        ("2026-03-01/2026-03-10", "2026-02-19/2026-02-28"),
    ],
)
def test_previous_period_has_as_many_days_or_whole_months(period, expected):
    assert parse_period(period).get_previous() == parse_period(expected)


@pytest.mark.parametrize(
    ("period", "expected"),
    [
        ("2026-03-01/2026-03-31", "day"),
        ("2026-01-01/2026-03-31", "week"),
        ("2026-01-01/2026-12-31", "month"),
    ],
)
def test_series_interval_suits_the_period(period, expected):
    assert parse_period(period).series_interval == expected


def test_weekly_buckets_start_on_monday():
    buckets = parse_period("2026-01-01/2026-03-31").list_buckets()

    assert buckets[:2] == [
        parse_period("2026-01-01/2026-01-04"),
        parse_period("2026-01-05/2026-01-11"),
    ]


@given(st.dates(date(2000, 1, 1), date(2100, 1, 1)), st.integers(1, MAX_PERIOD_DAYS))
def test_buckets_cover_each_day_once(start, day_count):
    period = Period(start, start + timedelta(days=day_count - 1))

    days = [day for bucket in period.list_buckets() for day in bucket.list_days()]

    assert days == period.list_days()
