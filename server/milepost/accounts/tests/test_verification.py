from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from milepost.mail.tests.outbox import deliver_mail, read_mailed_code
from milepost.testing.clients import create_client
from milepost.testing.factories import PASSWORD


@pytest.fixture
def code(unverified_client):
    unverified_client.post("/auth/resend-verification")
    return read_mailed_code()


def submit_code(client, code):
    return client.post("/auth/verify-email", {"code": code})


def submit_wrong_codes(client, count):
    for _ in range(count):
        submit_code(client, "wrong!")


def test_sign_up_mails_a_code_that_verifies_the_address(anonymous_client):
    body = {"email": "new@example.com", "password": PASSWORD}
    access_token = anonymous_client.post("/auth/signup", body).json()["access"]
    anonymous_client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")

    submit_code(anonymous_client, read_mailed_code())

    assert anonymous_client.get("/me").json()["isEmailVerified"] is True


def test_wrong_code_is_a_field_error(unverified_client, code):
    assert list(submit_code(unverified_client, "wrong!").json()["fieldErrors"]) == ["code"]


def test_correct_code_works_after_four_wrong_ones(unverified_client, code):
    submit_wrong_codes(unverified_client, 4)

    assert submit_code(unverified_client, code).status_code == 204


def test_correct_code_fails_after_five_wrong_ones(unverified_client, code):
    submit_wrong_codes(unverified_client, 5)

    assert submit_code(unverified_client, code).status_code == 422


def test_new_code_works_after_five_wrong_ones(unverified_client, code):
    submit_wrong_codes(unverified_client, 5)

    unverified_client.post("/auth/resend-verification")

    assert submit_code(unverified_client, read_mailed_code()).status_code == 204


def test_code_expires_after_a_day(unverified_user, code):
    with time_machine.travel(timezone.now() + timedelta(days=1)):
        assert submit_code(create_client(unverified_user), code).status_code == 422


def test_verification_code_does_not_reset_the_password(anonymous_client, unverified_user, code):
    body = {"email": unverified_user.email, "code": code, "password": "another-long-password"}

    assert anonymous_client.post("/auth/reset-password", body).status_code == 422


def test_verified_user_is_mailed_no_code(owner_client):
    owner_client.post("/auth/resend-verification")

    assert deliver_mail() == []
