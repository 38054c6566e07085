from datetime import date, timedelta

import pytest

from milepost.common.units import KM_PER_MILE
from milepost.maintenance.models import MaintenancePlan
from milepost.maintenance.status import measure_progress

LAST_DONE_AT = date(2026, 1, 1)


def get_status(odometer_km=0, elapsed_days=0, **fields):
    plan = MaintenancePlan(**{"last_done_km": 0, "last_done_at": LAST_DONE_AT, **fields})
    return measure_progress(plan, odometer_km, LAST_DONE_AT + timedelta(days=elapsed_days)).status


@pytest.mark.parametrize(
    ("odometer_km", "expected"),
    [(9_499, "ok"), (9_500, "due_soon"), (10_000, "due_soon"), (10_001, "overdue")],
)
def test_status_follows_the_distance(odometer_km, expected):
    assert get_status(odometer_km, every_km=10_000) == expected


@pytest.mark.parametrize(
    ("elapsed_days", "expected"), [(22, "ok"), (23, "due_soon"), (30, "due_soon"), (31, "overdue")]
)
def test_status_follows_the_date(elapsed_days, expected):
    assert get_status(elapsed_days=elapsed_days, every_days=30) == expected


def test_more_urgent_limit_decides():
    assert get_status(9_600, elapsed_days=31, every_km=10_000, every_days=30) == "overdue"


def test_reaching_a_limit_in_miles_exactly_is_never_overdue():
    statuses = {
        get_status(
            (miles + 5_000) * KM_PER_MILE,
            last_done_km=miles * KM_PER_MILE,
            every_km=5_000 * KM_PER_MILE,
        )
        for miles in range(100)
    }

    assert statuses == {"due_soon"}
