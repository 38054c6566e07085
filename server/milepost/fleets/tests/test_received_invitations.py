import re
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from milepost.mail.tests.outbox import deliver_mail
from milepost.testing.clients import create_client
from milepost.testing.factories import UserFactory

EMAIL = "ada@example.com"


@pytest.fixture
def invite_id(owner_client, fleet):
    body = {"fleetId": fleet.id, "email": EMAIL, "role": "owner"}
    return owner_client.post("/invites", body).json()["id"]


@pytest.fixture
def link_token(invite_id):
    return re.search(r"/app/invites\?token=([^&]+)", deliver_mail()[-1].body)[1]


@pytest.fixture
def invitee_client(db):
    return create_client(UserFactory(email=EMAIL))


@pytest.fixture
def unverified_client(db):
    return create_client(UserFactory(email=EMAIL, is_email_verified=False))


def accept_invite(client, invite_id):
    return client.post(f"/me/invites/{invite_id}/accept")


def verify_link(client, token):
    return client.post("/me/invites/verify-link", {"token": token})


def test_invitee_sees_the_fleet_name_and_role(invitee_client, invite_id, fleet):
    results = invitee_client.get("/me/invites").json()["results"]

    assert [(row["fleetName"], row["role"]) for row in results] == [(fleet.name, "owner")]


def test_pending_invite_grants_no_access(invitee_client, invite_id, vehicle):
    assert invitee_client.get(f"/vehicles/{vehicle.id}").status_code == 404


def test_accepting_joins_the_fleet_with_the_offered_role(invitee_client, invite_id, fleet):
    joined_fleet = accept_invite(invitee_client, invite_id).json()

    assert (joined_fleet["id"], joined_fleet["role"]) == (str(fleet.id), "owner")


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_answered_invite_is_gone(invitee_client, invite_id, answer):
    invitee_client.post(f"/me/invites/{invite_id}/{answer}")

    assert invitee_client.get("/me/invites").json()["results"] == []


def test_declining_joins_no_fleet(invitee_client, invite_id):
    invitee_client.post(f"/me/invites/{invite_id}/decline")

    assert invitee_client.get("/fleets").json()["results"] == []


def test_revoked_invite_cannot_be_accepted(owner_client, invitee_client, invite_id):
    owner_client.delete(f"/invites/{invite_id}")

    assert accept_invite(invitee_client, invite_id).status_code == 404


def test_expired_invite_cannot_be_accepted(invite_id):
    with time_machine.travel(timezone.now() + timedelta(days=14)):
        assert accept_invite(create_client(UserFactory(email=EMAIL)), invite_id).status_code == 404


def test_unverified_invitee_sees_no_fleet(unverified_client, invite_id):
    assert unverified_client.get("/me/invites").json() == {
        "results": [],
        "next": None,
        "isVerificationRequired": True,
    }


def test_unverified_user_without_an_invite_is_asked_for_no_code(unverified_client):
    assert unverified_client.get("/me/invites").json()["isVerificationRequired"] is False


def test_unverified_invitee_cannot_accept(unverified_client, invite_id):
    assert accept_invite(unverified_client, invite_id).status_code == 404


def test_mailed_link_verifies_the_address(unverified_client, link_token):
    verify_link(unverified_client, link_token)

    assert unverified_client.get("/me").json()["isEmailVerified"] is True


def test_link_does_not_verify_another_address(link_token):
    client = create_client(UserFactory(is_email_verified=False))

    assert verify_link(client, link_token).json()["code"] == "invite_for_other_address"


def test_invite_id_is_not_a_link_token(unverified_client, invite_id):
    assert verify_link(unverified_client, invite_id).json()["code"] == "invalid_invite_link"


def test_link_of_a_revoked_invite_is_invalid(
    owner_client, unverified_client, invite_id, link_token
):
    owner_client.delete(f"/invites/{invite_id}")

    assert verify_link(unverified_client, link_token).json()["code"] == "invalid_invite_link"
