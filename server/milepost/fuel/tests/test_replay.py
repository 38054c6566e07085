from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from milepost.fuel.models import FuelEntry
from milepost.fuel.tests.factories import FuelEntryFactory
from milepost.testing.clients import create_client
from milepost.testing.factories import VehicleFactory


def test_replayed_create_stores_one_entry(member_client, body):
    status_codes = [member_client.post("/fuel", body).status_code for _ in range(2)]

    assert (status_codes, FuelEntry.objects.count()) == ([201, 200], 1)


def test_replay_after_an_edit_keeps_the_edit(member_client, body):
    member_client.post("/fuel", body)
    member_client.patch(f"/fuel/{body['id']}", {"litres": 12})

    assert member_client.post("/fuel", body).json()["litres"] == 12


def test_replay_after_a_later_entry_succeeds(member_client, vehicle, body):
    member_client.post("/fuel", body)
    FuelEntryFactory(vehicle=vehicle, date=body["date"], odometer_km=11_000)

    assert member_client.post("/fuel", body).status_code == 200


def test_replay_after_a_delete_restores_nothing(owner_client, body):
    owner_client.post("/fuel", body)
    owner_client.delete(f"/fuel/{body['id']}")

    response = owner_client.post("/fuel", body)

    assert (response.status_code, FuelEntry.objects.count()) == (200, 0)


def test_id_from_another_fleet_returns_none_of_its_values(member_client, body):
    FuelEntryFactory(id=body["id"], vehicle=VehicleFactory())

    assert member_client.post("/fuel", body).json() == {
        "code": "id_in_use",
        "message": "This entry cannot be saved. Discard it and add it again.",
    }


@pytest.mark.django_db(transaction=True)
def test_concurrent_replays_store_one_entry(member, body):
    def post_entry(client):
        try:
            return client.post("/fuel", body).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor:
        status_codes = executor.map(post_entry, [create_client(member) for _ in range(4)])

    assert (sorted(status_codes), FuelEntry.objects.count()) == ([200, 200, 200, 201], 1)
