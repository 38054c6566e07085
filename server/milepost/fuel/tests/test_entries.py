from datetime import date

import pytest

from milepost.common.units import KM_PER_MILE
from milepost.fuel.models import FuelEntry
from milepost.fuel.tests.factories import FuelEntryFactory, create_log


def list_entries(client, vehicle):
    return client.get("/fuel", {"vehicleId": vehicle.id}).json()["results"]


def test_member_adds_an_entry_and_gets_its_consumption(member_client, vehicle, body):
    FuelEntryFactory(vehicle=vehicle, odometer_km=10_000)

    response = member_client.post("/fuel", body)

    assert (response.status_code, response.json()["litresPer100Km"]) == (201, 8)


def test_values_read_back_unchanged(member_client, vehicle, body):
    values = {"odometerKm": 52_318 * KM_PER_MILE, "litres": 10.65 * 3.785411784, "cost": 34.92}
    member_client.post("/fuel", body | values)

    (entry,) = list_entries(member_client, vehicle)

    assert {name: entry[name] for name in values} == values


def test_log_is_newest_first(member_client, vehicle):
    create_log(vehicle, {"odometer_km": 0}, {"odometer_km": 500})

    assert [entry["odometerKm"] for entry in list_entries(member_client, vehicle)] == [500, 0]


def test_pages_end_after_more_than_1000_entries_of_one_day(member_client, vehicle):
    entries = FuelEntry.objects.bulk_create(FuelEntryFactory.build_batch(1_101, vehicle=vehicle))
    entry_ids, url = [], f"/fuel?fleetId={vehicle.fleet_id}"

    while url and len(entry_ids) <= len(entries):
        page = member_client.get(url).json()
        entry_ids += [row["id"] for row in page["results"]]
        url = page["next"]

    assert entry_ids == [str(entry.id) for entry in reversed(entries)]


def test_last_entry_of_a_page_has_its_consumption(member_client, vehicle):
    create_log(vehicle, *({"odometer_km": index * 500} for index in range(101)))

    assert list_entries(member_client, vehicle)[99]["litresPer100Km"] == 8


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"id": True}, "id"),
        ({"litres": 0}, "litres"),
        ({"litres": "inf"}, "litres"),
        ({"cost": -1}, "cost"),
        ({"cost": 1e12}, "cost"),
        ({"currency": "euro"}, "currency"),
        ({"date": "2999-01-01"}, "date"),
        ({"date": "0001-01-01"}, "date"),
        ({"odometerKm": -1}, "odometerKm"),
    ],
)
def test_invalid_value_names_its_field(member_client, body, fields, expected_path):
    assert list(member_client.post("/fuel", body | fields).json()["fieldErrors"]) == [expected_path]


@pytest.mark.parametrize(
    ("day", "odometer_km", "expected_status"),
    [
        ("2026-03-10", 9_999, 422),
        ("2026-03-10", 10_000, 201),
        ("2026-03-10", 11_000, 201),
        ("2026-03-10", 11_001, 422),
        ("2026-03-01", 9_900, 201),
        ("2026-03-20", 10_999, 422),
    ],
)
def test_odometer_must_lie_between_its_neighbours(
    member_client, vehicle, body, day, odometer_km, expected_status
):
    FuelEntryFactory(vehicle=vehicle, date=date(2026, 3, 1), odometer_km=10_000)
    FuelEntryFactory(vehicle=vehicle, date=date(2026, 3, 20), odometer_km=11_000)

    response = member_client.post("/fuel", body | {"date": day, "odometerKm": odometer_km})

    assert response.status_code == expected_status


def test_odometer_error_is_in_the_units_of_the_user(member_client, member, vehicle, body):
    member.distance_unit = "mi"
    member.save()
    FuelEntryFactory(vehicle=vehicle, odometer_km=12_000 * KM_PER_MILE)

    message = member_client.post("/fuel", body).json()["message"]

    assert message == "The odometer cannot be below 12,000 mi, logged on Mar 2, 2026."


def test_member_edits_the_earlier_entry_of_a_day(member_client, vehicle):
    entry = FuelEntryFactory(vehicle=vehicle, odometer_km=100)
    FuelEntryFactory(vehicle=vehicle, odometer_km=600)

    assert member_client.patch(f"/fuel/{entry.id}", {"litres": 12}).json()["litres"] == 12


def test_edit_cannot_pass_the_following_odometer(member_client, vehicle):
    first, _ = create_log(vehicle, {"odometer_km": 0}, {"odometer_km": 500})

    assert member_client.patch(f"/fuel/{first.id}", {"odometerKm": 501}).status_code == 422


def test_deleting_an_entry_changes_the_following_consumption(owner_client, vehicle):
    log = create_log(vehicle, {"odometer_km": 0}, {"odometer_km": 500}, {"odometer_km": 1000})

    owner_client.delete(f"/fuel/{log[1].id}")

    assert [entry["litresPer100Km"] for entry in list_entries(owner_client, vehicle)] == [4, None]


def test_member_cannot_delete_an_entry(member_client, vehicle):
    entry = FuelEntryFactory(vehicle=vehicle)

    assert member_client.delete(f"/fuel/{entry.id}").status_code == 403


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_entry_of_another_fleet_is_404(non_member_client, vehicle, method):
    entry = FuelEntryFactory(vehicle=vehicle)

    assert getattr(non_member_client, method)(f"/fuel/{entry.id}").status_code == 404


def test_non_member_cannot_add_an_entry(non_member_client, body):
    assert non_member_client.post("/fuel", body).status_code == 404


def test_non_member_lists_no_entry(non_member_client, vehicle):
    FuelEntryFactory(vehicle=vehicle)

    assert list_entries(non_member_client, vehicle) == []


def test_entries_of_a_deleted_vehicle_are_hidden(owner_client, vehicle):
    FuelEntryFactory(vehicle=vehicle)

    owner_client.delete(f"/vehicles/{vehicle.id}")

    assert list_entries(owner_client, vehicle) == []
