from uuid import uuid4

import pytest

from milepost.testing.factories import VehicleFactory

REPORT_TYPES = ["activity", "fuel", "maintenance"]


def list_names(response):
    return [row["vehicleName"] for row in response.json()["rows"]]


@pytest.mark.parametrize("report_type", REPORT_TYPES)
def test_non_member_gets_404(non_member_client, fleet, report_type):
    query = {"fleetId": fleet.id, "from": "2026-03-02", "to": "2026-03-08"}

    assert non_member_client.get(f"/reports/{report_type}", query).status_code == 404


@pytest.mark.parametrize("report_type", REPORT_TYPES)
def test_rows_are_limited_to_the_chosen_vehicles(get_report, fleet, report_type):
    first, second, _ = (VehicleFactory(fleet=fleet, name=name) for name in "ABC")

    response = get_report(report_type, vehicleIds=f"{first.id},{second.id}")

    assert list_names(response) == ["A", "B"]


def test_vehicle_of_another_fleet_has_no_row(get_report):
    assert list_names(get_report("activity", vehicleIds=VehicleFactory().id)) == []


def test_deleted_vehicle_has_no_row(get_report, fleet):
    VehicleFactory(fleet=fleet, deleted_at=fleet.created_at)

    assert list_names(get_report("activity")) == []


@pytest.mark.parametrize(
    ("query", "expected_path"),
    [
        ({"end": "2026-03-01"}, "to"),
        ({"end": "2027-03-03"}, "to"),
        ({"start": "0001-01-01", "end": "0001-01-02"}, "from"),
        ({"start": "2999-12-31", "end": "9999-12-31"}, "to"),
        ({"vehicleIds": "van"}, "vehicleIds.0"),
        ({"vehicleIds": ",".join(str(uuid4()) for _ in range(101))}, "vehicleIds"),
        ({"format": "pdf"}, "format"),
    ],
)
def test_invalid_query_names_its_parameter(get_report, query, expected_path):
    assert expected_path in get_report("activity", **query).json()["fieldErrors"]
