from uuid import uuid4

import pytest

from milepost.maintenance.models import ServiceRecord
from milepost.maintenance.tests.factories import MaintenancePlanFactory


@pytest.fixture
def plan(vehicle):
    return MaintenancePlanFactory(vehicle=vehicle, last_done_km=1_000)


def build_body(day="2026-03-02", odometer_km=9_700):
    return {"id": str(uuid4()), "date": day, "odometerKm": odometer_km}


def mark_done(client, plan, body):
    return client.post(f"/maintenance/{plan.id}/done", body)


def get_last_service(plan):
    plan.refresh_from_db()
    return plan.last_done_at.isoformat(), plan.last_done_km


def test_member_resets_a_plan_by_marking_it_done(member_client, plan):
    mark_done(member_client, plan, build_body())

    assert get_last_service(plan) == ("2026-03-02", 9_700)


def test_history_is_newest_first(member_client, plan):
    mark_done(member_client, plan, build_body("2026-03-02"))
    mark_done(member_client, plan, build_body("2026-02-02"))

    records = member_client.get("/maintenance/records").json()["results"]

    assert [record["date"] for record in records] == ["2026-03-02", "2026-02-02"]


def test_older_service_does_not_reset_the_plan(member_client, plan):
    mark_done(member_client, plan, build_body("2025-06-01", 500))

    assert get_last_service(plan) == ("2026-01-01", 1_000)


def test_replayed_request_stores_one_record(member_client, plan):
    body = build_body()

    status_codes = [mark_done(member_client, plan, body).status_code for _ in range(2)]

    assert (status_codes, ServiceRecord.objects.count()) == ([201, 200], 1)


def test_replay_after_an_edit_of_the_plan_keeps_the_edit(owner_client, plan):
    body = build_body()
    mark_done(owner_client, plan, body)
    owner_client.patch(f"/maintenance/{plan.id}", {"lastDoneKm": 9_000})

    mark_done(owner_client, plan, body)

    assert get_last_service(plan) == ("2026-03-02", 9_000)


def test_replay_succeeds_after_the_plan_was_deleted(owner_client, plan):
    body = build_body()
    mark_done(owner_client, plan, body)
    owner_client.delete(f"/maintenance/{plan.id}")

    assert mark_done(owner_client, plan, body).status_code == 200


def test_deleted_plan_cannot_be_marked_done(owner_client, plan):
    owner_client.delete(f"/maintenance/{plan.id}")

    assert mark_done(owner_client, plan, build_body()).status_code == 404


def test_history_outlives_its_plan(owner_client, plan):
    mark_done(owner_client, plan, build_body())
    owner_client.delete(f"/maintenance/{plan.id}")

    records = owner_client.get("/maintenance/records").json()["results"]

    assert [record["title"] for record in records] == ["Oil change"]


def test_deleting_the_latest_record_restores_the_plan(owner_client, plan):
    body = build_body()
    mark_done(owner_client, plan, body)

    owner_client.delete(f"/maintenance/records/{body['id']}")

    assert get_last_service(plan) == ("2026-01-01", 1_000)


def test_deleted_record_is_not_restored_by_deleting_its_successor(owner_client, plan):
    bodies = [build_body("2026-02-02", 5_000), build_body("2026-03-02", 9_700)]
    for body in bodies:
        mark_done(owner_client, plan, body)

    for body in bodies:
        owner_client.delete(f"/maintenance/records/{body['id']}")

    assert get_last_service(plan) == ("2026-01-01", 1_000)


def test_member_cannot_delete_a_record(member_client, plan):
    body = build_body()
    mark_done(member_client, plan, body)

    assert member_client.delete(f"/maintenance/records/{body['id']}").status_code == 403


def test_non_member_cannot_mark_done(non_member_client, plan):
    assert mark_done(non_member_client, plan, build_body()).status_code == 404


def test_service_cannot_be_in_the_future(member_client, plan):
    response = mark_done(member_client, plan, build_body("2999-01-01"))

    assert response.json()["fieldErrors"] == {"date": ["The date cannot be in the future."]}
