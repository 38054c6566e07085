from datetime import UTC, date, datetime

from milepost.alerts.tests.factories import AlertFactory
from milepost.history.models import VehicleDailySummary
from milepost.testing.factories import VehicleFactory

MONDAY, TUESDAY = date(2026, 3, 2), date(2026, 3, 3)
DAY_VALUES = {"trip_count": 2, "driving_seconds": 600, "idle_seconds": 60, "stop_count": 1}


def create_summary(vehicle, day, **fields):
    VehicleDailySummary.objects.create(vehicle=vehicle, date=day, **fields)


def test_totals_add_all_vehicles_and_keep_the_top_speed(get_report, vehicle):
    other_vehicle = VehicleFactory(fleet=vehicle.fleet)
    create_summary(vehicle, MONDAY, distance_km=10, max_speed_kmh=90, **DAY_VALUES)
    create_summary(other_vehicle, TUESDAY, distance_km=5, max_speed_kmh=70, **DAY_VALUES)

    assert get_report("activity").json()["totals"] == {
        "distanceKm": 15,
        "tripCount": 4,
        "drivingSeconds": 1200,
        "idleSeconds": 120,
        "stopCount": 2,
        "maxSpeedKmh": 90,
        "alertCount": 0,
    }


def test_row_adds_the_days_of_its_vehicle(get_report, vehicle):
    create_summary(vehicle, MONDAY, distance_km=10)
    create_summary(vehicle, TUESDAY, distance_km=5)

    assert [row["distanceKm"] for row in get_report("activity").json()["rows"]] == [15]


def test_series_has_a_point_for_days_without_activity(get_report, vehicle):
    create_summary(vehicle, TUESDAY, distance_km=5)

    series = get_report("activity").json()["series"]

    assert [point["distanceKm"] for point in series] == [0, 5, 0, 0, 0, 0, 0]


def test_series_of_a_year_adds_each_month(get_report, vehicle):
    create_summary(vehicle, MONDAY, distance_km=10)
    create_summary(vehicle, TUESDAY, distance_km=5)

    series = get_report("activity", "2026-01-01", "2026-12-31").json()["series"]

    assert [point["distanceKm"] for point in series] == [0, 0, 15, *[0] * 9]


def test_day_before_the_period_counts_toward_the_previous_totals(get_report, vehicle):
    create_summary(vehicle, date(2026, 3, 1), distance_km=10)

    report = get_report("activity").json()

    assert (report["previousTotals"]["distanceKm"], report["totals"]["distanceKm"]) == (10, 0)


def test_alert_counts_on_the_local_day_of_the_fleet(get_report, fleet, vehicle):
    fleet.time_zone = "America/Chicago"
    fleet.save()
    AlertFactory(vehicle=vehicle, ts=datetime(2026, 3, 9, 2, tzinfo=UTC))

    series = get_report("activity").json()["series"]

    assert [point["alertCount"] for point in series] == [0, 0, 0, 0, 0, 0, 1]
