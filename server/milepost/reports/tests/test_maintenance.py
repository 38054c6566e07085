from datetime import date

import pytest

from milepost.maintenance.tests.factories import MaintenancePlanFactory, ServiceRecordFactory
from milepost.testing.factories import VehicleFactory


@pytest.fixture
def plans(fleet):
    vehicle = VehicleFactory(fleet=fleet, entered_odometer_km=9_600)
    intervals_km = {"Oil change": 10_000, "Brakes": 9_000, "Tyres": 40_000}
    return [
        MaintenancePlanFactory(vehicle=vehicle, title=title, every_km=every_km)
        for title, every_km in intervals_km.items()
    ]


def test_totals_count_due_overdue_and_done(get_report, plans):
    ServiceRecordFactory(plan=plans[0])

    assert get_report("maintenance").json()["totals"] == {
        "planCount": 3,
        "dueSoonCount": 1,
        "overdueCount": 1,
        "doneCount": 1,
    }


def test_next_plan_is_the_most_urgent(get_report, plans):
    next_plan = get_report("maintenance").json()["rows"][0]["nextPlan"]

    assert (next_plan["title"], next_plan["remainingKm"]) == ("Brakes", -600)


def test_service_before_the_period_counts_toward_the_previous_totals(get_report, plans):
    ServiceRecordFactory(plan=plans[0], date=date(2026, 3, 1))

    report = get_report("maintenance").json()

    assert (report["previousTotals"]["doneCount"], report["totals"]["doneCount"]) == (1, 0)


def test_series_puts_each_service_on_its_day(get_report, plans):
    ServiceRecordFactory(plan=plans[0], date=date(2026, 3, 4))

    series = get_report("maintenance").json()["series"]

    assert [point["doneCount"] for point in series] == [0, 0, 1, 0, 0, 0, 0]
