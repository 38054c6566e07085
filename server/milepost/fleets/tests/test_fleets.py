import pytest

from milepost.fleets.models import Invitation
from milepost.ingest.keys import get_or_create_key
from milepost.ingest.models import IngestKey
from milepost.testing.factories import MembershipFactory, VehicleFactory
from milepost.vehicles.models import Vehicle

NEW_FLEET = {"name": "Couriers", "timeZone": "America/Chicago", "unit": "mi"}


def test_creator_owns_the_new_fleet(member_client, member):
    fleet = member_client.post("/fleets", NEW_FLEET).json()

    assert (fleet["role"], fleet["ownerId"]) == ("owner", str(member.id))


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "localtime", "Factory"])
def test_unknown_time_zone_is_a_field_error(owner_client, time_zone):
    response = owner_client.post("/fleets", {**NEW_FLEET, "timeZone": time_zone})

    assert list(response.json()["fieldErrors"]) == ["timeZone"]


def test_list_holds_only_the_fleets_of_the_user(member_client, fleet, owner, non_member):
    results = member_client.get("/fleets").json()["results"]

    assert [(row["id"], row["role"]) for row in results] == [(str(fleet.id), "member")]


def test_owner_changes_the_settings(owner_client, fleet):
    owner_client.patch(f"/fleets/{fleet.id}", NEW_FLEET)

    assert NEW_FLEET.items() <= owner_client.get(f"/fleets/{fleet.id}").json().items()


@pytest.mark.parametrize(("time_zone", "expected_count"), [("Asia/Tokyo", 1), ("UTC", 0)])
def test_only_a_new_time_zone_rebuilds_the_summaries(
    owner_client, fleet, monkeypatch, time_zone, expected_count
):
    fleet_ids = []
    monkeypatch.setattr("milepost.fleets.services.request_summary_rebuild", fleet_ids.append)

    owner_client.patch(f"/fleets/{fleet.id}", {"timeZone": time_zone})

    assert fleet_ids == [fleet.id] * expected_count


def test_deletion_ends_the_access_of_members(owner_client, member_client, fleet):
    owner_client.delete(f"/fleets/{fleet.id}")

    assert member_client.get("/fleets").json()["results"] == []


def test_deletion_soft_deletes_the_vehicles(owner_client, fleet, vehicle):
    owner_client.delete(f"/fleets/{fleet.id}")

    assert (Vehicle.objects.count(), Vehicle.including_deleted.count()) == (0, 1)


def test_deletion_removes_invitations_and_ingest_keys(owner_client, fleet, vehicle):
    owner_client.post("/invites", {"fleetId": fleet.id, "email": "ada@example.com"})
    get_or_create_key(fleet.id, vehicle.id)

    owner_client.delete(f"/fleets/{fleet.id}")

    assert (Invitation.objects.count(), IngestKey.objects.count()) == (0, 0)


def test_deletion_keeps_the_other_fleets_of_the_owner(owner_client, owner, fleet):
    other_vehicle = VehicleFactory(fleet=MembershipFactory(user=owner).fleet)

    owner_client.delete(f"/fleets/{fleet.id}")

    assert owner_client.get(f"/vehicles/{other_vehicle.id}").status_code == 200
