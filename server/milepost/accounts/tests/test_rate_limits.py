from datetime import timedelta

import time_machine
from django.utils import timezone

from milepost.testing.factories import PASSWORD


def sign_in(client, email, password=PASSWORD, **headers):
    return client.post("/auth/login", {"email": email, "password": password}, **headers)


def fail_sign_ins(client, email, count):
    return [sign_in(client, email, "wrong").status_code for _ in range(count)]


def request_reset(client, email):
    return client.post("/auth/forgot-password", {"email": email}).status_code


def test_ten_failures_throttle_the_account(anonymous_client, owner):
    assert fail_sign_ins(anonymous_client, owner.email, 11) == [401] * 10 + [429]


def test_throttled_account_refuses_the_correct_password_from_any_client(anonymous_client, owner):
    fail_sign_ins(anonymous_client, owner.email.upper(), 10)

    response = sign_in(anonymous_client, owner.email, REMOTE_ADDR="127.0.0.2")

    assert response.json() == {
        "code": "throttled",
        "message": "Too many attempts. Try again in 1\N{NO-BREAK SPACE}minute.",
    }


def test_throttle_ends_after_a_minute(anonymous_client, owner):
    fail_sign_ins(anonymous_client, owner.email, 10)

    with time_machine.travel(timezone.now() + timedelta(minutes=1)):
        assert sign_in(anonymous_client, owner.email).status_code == 200


def test_successful_sign_ins_are_not_counted(anonymous_client, owner):
    assert {sign_in(anonymous_client, owner.email).status_code for _ in range(12)} == {200}


def test_failures_across_accounts_throttle_only_their_client(anonymous_client, owner, settings):
    settings.MAX_SIGN_IN_FAILURES_PER_MINUTE = 2
    for index in range(2):
        sign_in(anonymous_client, f"nobody{index}@example.com")

    statuses = [
        sign_in(anonymous_client, owner.email, REMOTE_ADDR=client_ip).status_code
        for client_ip in ("127.0.0.1", "127.0.0.2")
    ]

    assert statuses == [429, 200]


def test_wrong_current_passwords_count_as_failed_sign_ins(owner_client, anonymous_client, owner):
    for _ in range(10):
        owner_client.post("/auth/delete-account", {"password": "wrong"})

    assert sign_in(anonymous_client, owner.email).status_code == 429


def test_sixth_reset_mail_in_an_hour_is_throttled(anonymous_client, owner):
    assert [request_reset(anonymous_client, owner.email) for _ in range(6)] == [204] * 5 + [429]


def test_sixth_verification_mail_in_an_hour_is_throttled(unverified_client):
    statuses = [unverified_client.post("/auth/resend-verification").status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_sign_ups_and_resets_share_the_mail_limit_of_a_client(anonymous_client, settings):
    settings.MAX_ANONYMOUS_MAILS_PER_HOUR = 1
    anonymous_client.post("/auth/signup", {"email": "new@example.com", "password": PASSWORD})

    assert request_reset(anonymous_client, "other@example.com") == 429
