from datetime import timedelta

import time_machine
from django.apps import apps
from django.db import models
from django.utils import timezone

from milepost.accounts.models import AttemptCounter, OneTimeCode, SignIn, User
from milepost.accounts.tasks import delete_expired_records
from milepost.testing.factories import PASSWORD, MembershipFactory


def delete_account(client, password=PASSWORD):
    return client.post("/auth/delete-account", {"password": password})


def count_expiring_records():
    return [model.objects.count() for model in (SignIn, OneTimeCode, AttemptCounter)]


def test_user_changes_their_name_and_units(owner_client):
    owner_client.patch("/me", {"displayName": "Ada", "distanceUnit": "mi"})

    user = owner_client.get("/me").json()
    assert (user["displayName"], user["distanceUnit"]) == ("Ada", "mi")


def test_user_cannot_mark_their_address_verified(unverified_client):
    response = unverified_client.patch("/me", {"isEmailVerified": True})

    assert response.json()["isEmailVerified"] is False


def test_member_deletes_their_account(member_client, owner):
    member_client.post("/tickets", {"subject": "Leaving", "message": "Goodbye"})

    delete_account(member_client)

    assert list(User.objects.all()) == [owner]


def test_deletion_needs_the_password(member_client, owner):
    assert list(delete_account(member_client, "wrong").json()["fieldErrors"]) == ["password"]


def test_sole_owner_cannot_delete_their_account(owner_client, member):
    response = delete_account(owner_client)

    assert (response.status_code, response.json()["code"]) == (409, "sole_owner")


def test_refused_deletion_keeps_every_membership(owner_client, owner):
    MembershipFactory(user=owner, fleet=MembershipFactory().fleet)

    delete_account(owner_client)

    assert owner.memberships.count() == 2


def test_owner_deletes_their_account_if_another_owner_remains(owner_client, fleet):
    MembershipFactory(fleet=fleet)

    assert delete_account(owner_client).status_code == 204


def test_owner_deletes_their_account_after_the_fleet(owner_client, fleet):
    owner_client.delete(f"/fleets/{fleet.id}")

    assert delete_account(owner_client).status_code == 204


def test_no_foreign_key_blocks_the_deletion_of_a_user():
    blocking_fields = [
        str(field)
        for model in apps.get_models()
        for field in model._meta.fields
        if field.related_model is User
        and field.remote_field.on_delete not in (models.CASCADE, models.SET_NULL)
    ]

    assert blocking_fields == []


def test_nightly_task_deletes_expired_records(unverified_client):
    unverified_client.post("/auth/resend-verification")

    with time_machine.travel(timezone.now() + timedelta(days=61)):
        delete_expired_records()

    assert count_expiring_records() == [0, 0, 0]


def test_nightly_task_keeps_current_records(unverified_client):
    unverified_client.post("/auth/resend-verification")

    delete_expired_records()

    assert count_expiring_records() == [1, 1, 2]
