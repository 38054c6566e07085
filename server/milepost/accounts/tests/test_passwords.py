from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from milepost.accounts.models import User
from milepost.accounts.services import update_profile
from milepost.accounts.sign_ins import SignInExpired, start_sign_in
from milepost.ingest.keys import get_or_create_key
from milepost.mail.tests.outbox import deliver_mail, read_mailed_code
from milepost.testing.clients import ApiClient, create_client
from milepost.testing.factories import PASSWORD, MembershipFactory
from milepost.testing.trackers import build_fix, post_to_ingest

NEW_PASSWORD = "another-long-password"


def request_code(user):
    ApiClient().post("/auth/forgot-password", {"email": user.email})
    return read_mailed_code()


def reset_password(user, code, password=NEW_PASSWORD):
    body = {"email": user.email, "code": code, "password": password}
    return ApiClient().post("/auth/reset-password", body)


def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/change-password", body)


def sign_in(user, password):
    return ApiClient().post("/auth/login", {"email": user.email, "password": password})


def test_reset_replaces_the_password(owner):
    reset_password(owner, request_code(owner))

    statuses = [sign_in(owner, password).status_code for password in (PASSWORD, NEW_PASSWORD)]
    assert statuses == [401, 200]


def test_reset_signs_in_with_a_verified_address(anonymous_client, unverified_user):
    tokens = reset_password(unverified_user, request_code(unverified_user)).json()

    response = anonymous_client.get("/me", HTTP_AUTHORIZATION=f"Bearer {tokens['access']}")
    assert response.json()["isEmailVerified"] is True


def test_reset_ends_earlier_sign_ins(unverified_user, unverified_client):
    reset_password(unverified_user, request_code(unverified_user))

    assert unverified_client.get("/me").status_code == 401


@pytest.mark.parametrize(("is_verified", "expected_status"), [(False, 401), (True, 200)])
def test_reset_revokes_the_gateway_key_only_if_unverified(vehicle, is_verified, expected_status):
    user = MembershipFactory(fleet=vehicle.fleet, user__is_email_verified=is_verified).user
    key = get_or_create_key(vehicle.fleet_id)

    reset_password(user, request_code(user))

    assert post_to_ingest(build_fix(vehicle), key).status_code == expected_status


def test_sign_in_that_checked_the_old_password_fails_after_a_reset(owner):
    reset_password(owner, request_code(owner))

    with pytest.raises(SignInExpired):
        start_sign_in(owner)


def test_profile_update_that_overlaps_a_reset_keeps_the_new_password(owner):
    reset_password(owner, request_code(owner))

    update_profile(owner, {"display_name": "Ada"})

    assert User.objects.get(id=owner.id).check_password(NEW_PASSWORD)


def test_reset_code_works_once(owner):
    code = request_code(owner)
    reset_password(owner, code)

    assert reset_password(owner, code).status_code == 422


def test_correct_reset_code_fails_after_five_wrong_ones(owner):
    code = request_code(owner)
    for _ in range(5):
        reset_password(owner, "wrong!")

    assert reset_password(owner, code).status_code == 422


def test_reset_code_expires_after_an_hour(owner):
    code = request_code(owner)

    with time_machine.travel(timezone.now() + timedelta(hours=1)):
        assert reset_password(owner, code).status_code == 422


def test_refused_password_does_not_use_up_the_code(owner):
    code = request_code(owner)
    reset_password(owner, code, "password123")

    assert reset_password(owner, code).status_code == 200


def test_reset_request_for_an_unknown_address_succeeds_without_mail(anonymous_client):
    response = anonymous_client.post("/auth/forgot-password", {"email": "nobody@example.com"})

    assert (response.status_code, deliver_mail()) == (204, [])


def test_change_replaces_the_password(owner, owner_client):
    change_password(owner_client)

    assert sign_in(owner, NEW_PASSWORD).status_code == 200


def test_change_ends_only_the_other_sign_ins(owner, owner_client):
    other_client = create_client(owner)

    change_password(owner_client)

    assert [client.get("/me").status_code for client in (owner_client, other_client)] == [200, 401]


def test_change_mails_a_notice(owner_client):
    change_password(owner_client)

    assert [mail.subject for mail in deliver_mail()] == ["Your Milepost password was changed"]


def test_change_needs_the_current_password(owner_client):
    response = change_password(owner_client, current_password="wrong")

    assert response.json()["fieldErrors"] == {"currentPassword": ["This password is incorrect."]}


def test_change_refuses_a_common_password(owner_client):
    response = change_password(owner_client, new_password="password123")

    assert response.json()["fieldErrors"] == {"newPassword": ["This password is too common."]}
