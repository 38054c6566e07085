from uuid import uuid4

import pytest
from django.utils import timezone

from milepost.maintenance.models import MaintenancePlan
from milepost.maintenance.tests.factories import MaintenancePlanFactory
from milepost.testing.factories import VehicleFactory


@pytest.fixture
def body(vehicle):
    return {"id": str(uuid4()), "vehicleId": str(vehicle.id), "title": "Oil", "everyKm": 10_000}


def test_plan_is_due_one_interval_after_its_last_service(owner_client, body):
    fields = {"everyDays": 180, "lastDoneKm": 2_000, "lastDoneAt": "2026-01-01"}

    plan = owner_client.post("/maintenance", body | fields).json()

    assert (plan["dueKm"], plan["dueDate"]) == (12_000, "2026-06-30")


def test_new_plan_starts_today_at_the_current_odometer(owner_client, fleet, body):
    vehicle = VehicleFactory(fleet=fleet, entered_odometer_km=700)

    plan = owner_client.post("/maintenance", body | {"vehicleId": vehicle.id}).json()

    assert (plan["lastDoneKm"], plan["lastDoneAt"]) == (700, timezone.localdate().isoformat())


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"id": True}, "id"),
        ({"title": " "}, "title"),
        ({"everyKm": None}, "everyKm"),
        ({"everyKm": 0}, "everyKm"),
        ({"everyDays": 0}, "everyDays"),
        ({"everyDays": 10**9}, "everyDays"),
        ({"lastDoneKm": -1}, "lastDoneKm"),
        ({"lastDoneAt": "9999-12-31"}, "lastDoneAt"),
    ],
)
def test_invalid_value_names_its_field(owner_client, body, fields, expected_path):
    response = owner_client.post("/maintenance", body | fields)

    assert list(response.json()["fieldErrors"]) == [expected_path]


def test_edit_cannot_remove_the_only_interval(owner_client, vehicle):
    plan = MaintenancePlanFactory(vehicle=vehicle)

    assert owner_client.patch(f"/maintenance/{plan.id}", {"everyKm": None}).status_code == 422


def test_replayed_create_stores_one_plan(owner_client, body):
    status_codes = [owner_client.post("/maintenance", body).status_code for _ in range(2)]

    assert (status_codes, MaintenancePlan.objects.count()) == ([201, 200], 1)


def test_replay_after_a_delete_restores_nothing(owner_client, body):
    owner_client.post("/maintenance", body)
    owner_client.delete(f"/maintenance/{body['id']}")

    owner_client.post("/maintenance", body)

    assert owner_client.get("/maintenance").json()["results"] == []


def test_member_lists_the_plans_of_a_fleet(member_client, vehicle):
    plan = MaintenancePlanFactory(vehicle=vehicle)
    MaintenancePlanFactory(vehicle=VehicleFactory())

    results = member_client.get("/maintenance", {"fleetId": vehicle.fleet_id}).json()["results"]

    assert [result["id"] for result in results] == [str(plan.id)]


def test_member_cannot_add_a_plan(member_client, body):
    assert member_client.post("/maintenance", body).status_code == 403


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_member_cannot_change_a_plan(member_client, vehicle, method):
    plan = MaintenancePlanFactory(vehicle=vehicle)

    assert getattr(member_client, method)(f"/maintenance/{plan.id}").status_code == 403


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_plan_of_another_fleet_is_404(non_member_client, vehicle, method):
    plan = MaintenancePlanFactory(vehicle=vehicle)

    assert getattr(non_member_client, method)(f"/maintenance/{plan.id}").status_code == 404
