import codecs
import csv
from datetime import date
from io import StringIO

import pytest

from milepost.common.units import KM_PER_MILE, LITRES_PER_VOLUME_UNIT, VolumeUnit
from milepost.fuel.tests.factories import create_log
from milepost.history.models import VehicleDailySummary
from milepost.maintenance.tests.factories import MaintenancePlanFactory
from milepost.testing.factories import VehicleFactory


@pytest.fixture
def read_rows(get_report):
    def read_report_rows(report_type):
        text = get_report(report_type, format="csv").content.decode("utf-8-sig")
        return list(csv.DictReader(StringIO(text)))

    return read_report_rows


@pytest.fixture
def _read_miles(member):
    member.distance_unit = "mi"
    member.save()


def test_file_starts_with_a_byte_order_mark(get_report):
    assert get_report("activity", format="csv").content.startswith(codecs.BOM_UTF8 + b"Vehicle,")


def test_file_name_has_the_type_and_the_period(get_report):
    header = get_report("fuel", format="csv")["Content-Disposition"]

    assert header == 'attachment; filename="fuel-2026-03-02-to-2026-03-08.csv"'


def test_request_may_accept_csv_only(member_client, fleet):
    query = {"fleetId": fleet.id, "from": "2026-03-02", "to": "2026-03-08", "format": "csv"}

    assert member_client.get("/reports/fuel", query, HTTP_ACCEPT="text/csv").status_code == 200


@pytest.mark.parametrize("report_type", ["activity", "fuel", "maintenance"])
@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Citroën, 2", "Citroën, 2"),
        ('Van "A"\nNorth', 'Van "A"\nNorth'),
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("\t@SUM(A1)", "'\t@SUM(A1)"),
    ],
)
def test_vehicle_name_stays_text(read_rows, fleet, report_type, name, expected):
    VehicleFactory(fleet=fleet, name=name)

    assert read_rows(report_type)[0]["Vehicle"] == expected


def test_plan_title_stays_text(read_rows, vehicle):
    MaintenancePlanFactory(vehicle=vehicle, title="=1+1")

    assert read_rows("maintenance")[0]["Next service"] == "'=1+1"


@pytest.mark.usefixtures("_read_miles")
def test_activity_is_in_the_units_of_the_reader(read_rows, vehicle):
    VehicleDailySummary.objects.create(
        vehicle=vehicle, date=date(2026, 3, 2), distance_km=100, max_speed_kmh=100
    )

    total = read_rows("activity")[-1]

    assert (total["Distance (mi)"], total["Top speed (mph)"]) == ("62.1", "62")


@pytest.mark.usefixtures("_read_miles")
def test_240_miles_on_10_65_us_gallons_is_22_5_mpg(read_rows, vehicle):
    litres = 10.65 * LITRES_PER_VOLUME_UNIT[VolumeUnit.US_GALLON]
    create_log(vehicle, {"odometer_km": 0}, {"odometer_km": 240 * KM_PER_MILE, "litres": litres})

    assert read_rows("fuel")[0]["Consumption (mpg)"] == "22.5"


def test_electric_vehicle_adds_kwh_columns(read_rows, fleet):
    vehicle = VehicleFactory(fleet=fleet, fuel_type="electric")
    create_log(vehicle, {"odometer_km": 0}, {"odometer_km": 200, "litres": 36})

    assert read_rows("fuel")[0]["Consumption (kWh/100 km)"] == "18.0"
