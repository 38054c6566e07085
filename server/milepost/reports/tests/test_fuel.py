from datetime import date

import pytest

from milepost.fuel.tests.factories import FuelEntryFactory, create_log
from milepost.testing.factories import VehicleFactory


def test_40_litres_over_500_km_is_8_litres_per_100_km(get_report, vehicle):
    create_log(vehicle, {"odometer_km": 10_000}, {"odometer_km": 10_500, "litres": 40})

    report = get_report("fuel").json()

    assert (report["rows"][0]["litresPer100Km"], report["totals"]["litresPer100Km"]) == (8, 8)


def test_total_consumption_is_not_a_mean_of_ratios(get_report, vehicle):
    create_log(
        vehicle,
        {"odometer_km": 0},
        {"odometer_km": 500, "litres": 40},
        {"odometer_km": 550, "litres": 10},
    )

    assert round(get_report("fuel").json()["totals"]["litresPer100Km"], 1) == 9.1


def test_interval_may_start_long_before_the_period(get_report, vehicle):
    create_log(
        vehicle,
        {"odometer_km": 0},
        {"odometer_km": 100},
        {"odometer_km": 300, "litres": 10, "is_full_tank": False},
        start=date(2025, 1, 1),
    )
    FuelEntryFactory(vehicle=vehicle, odometer_km=600, litres=30)

    totals = get_report("fuel").json()["totals"]

    assert (totals["litres"], totals["litresPer100Km"]) == (30, 8)


def test_costs_are_totalled_per_currency(get_report, vehicle):
    create_log(
        vehicle,
        {"odometer_km": 0, "cost": 30, "currency": "CHF"},
        {"odometer_km": 500, "cost": 50},
        {"odometer_km": 1000, "cost": 70},
    )

    assert get_report("fuel").json()["totals"]["costs"] == [
        {"currency": "EUR", "cost": 120, "costPerKm": pytest.approx(0.12)},
        {"currency": "CHF", "cost": 30, "costPerKm": None},
    ]


def test_kwh_stay_out_of_the_litre_totals(get_report, vehicle):
    electric_vehicle = VehicleFactory(fleet=vehicle.fleet, fuel_type="electric")
    create_log(vehicle, {"odometer_km": 0}, {"odometer_km": 500, "litres": 40})
    create_log(electric_vehicle, {"odometer_km": 0}, {"odometer_km": 200, "litres": 36})

    totals = get_report("fuel").json()["totals"]

    assert (totals["litresPer100Km"], totals["kwhPer100Km"]) == (8, 18)


def test_fill_before_the_period_counts_toward_the_previous_totals(get_report, vehicle):
    FuelEntryFactory(vehicle=vehicle, date=date(2026, 3, 1), litres=25)

    report = get_report("fuel").json()

    assert (report["previousTotals"]["litres"], report["totals"]["litres"]) == (25, 0)


def test_series_puts_each_fill_on_its_day(get_report, vehicle):
    create_log(vehicle, {"litres": 10}, {"litres": 20})

    series = get_report("fuel").json()["series"]

    assert [point["litres"] for point in series] == [10, 20, 0, 0, 0, 0, 0]


def test_deleted_entry_is_left_out(get_report, vehicle):
    FuelEntryFactory(vehicle=vehicle, deleted_at=vehicle.created_at)

    assert get_report("fuel").json()["totals"]["fillCount"] == 0
