from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from milepost.testing.factories import PASSWORD


@pytest.fixture
def tokens(anonymous_client, owner):
    return anonymous_client.post("/auth/login", {"email": owner.email, "password": PASSWORD}).json()


def get_current_user(client, tokens):
    return client.get("/me", HTTP_AUTHORIZATION=f"Bearer {tokens['access']}")


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", {"refresh": tokens["refresh"]})


def test_sign_up_signs_in_with_a_normalized_address(anonymous_client):
    body = {"email": " New@Example.com ", "password": PASSWORD}

    tokens = anonymous_client.post("/auth/signup", body).json()

    assert get_current_user(anonymous_client, tokens).json()["email"] == "new@example.com"


def test_sign_up_refuses_a_registered_address(anonymous_client, owner):
    body = {"email": owner.email.upper(), "password": PASSWORD}

    response = anonymous_client.post("/auth/signup", body)

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_email")


def test_sign_up_refuses_a_common_password(anonymous_client):
    body = {"email": "new@example.com", "password": "password123"}

    response = anonymous_client.post("/auth/signup", body)

    assert response.json()["fieldErrors"] == {"password": ["This password is too common."]}


def test_wrong_password_is_a_401(anonymous_client, owner):
    response = anonymous_client.post("/auth/login", {"email": owner.email, "password": "wrong"})

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_refresh_returns_a_valid_access_token(anonymous_client, tokens):
    new_tokens = refresh_tokens(anonymous_client, tokens).json()

    assert get_current_user(anonymous_client, new_tokens).status_code == 200


def test_two_refreshes_with_one_token_both_yield_valid_tokens(anonymous_client, tokens):
    pairs = [refresh_tokens(anonymous_client, tokens).json() for _ in range(2)]

    assert [refresh_tokens(anonymous_client, pair).status_code for pair in pairs] == [200, 200]


def test_rotated_token_is_valid_during_the_grace_period(anonymous_client, tokens):
    get_current_user(anonymous_client, refresh_tokens(anonymous_client, tokens).json())

    assert refresh_tokens(anonymous_client, tokens).status_code == 200


def test_rotated_token_expires_after_the_grace_period(anonymous_client, tokens):
    get_current_user(anonymous_client, refresh_tokens(anonymous_client, tokens).json())

    with time_machine.travel(timezone.now() + timedelta(minutes=2)):
        assert refresh_tokens(anonymous_client, tokens).status_code == 401


def test_refresh_can_be_repeated_later_if_its_response_was_lost(anonymous_client, tokens):
    refresh_tokens(anonymous_client, tokens)
    get_current_user(anonymous_client, tokens)

    with time_machine.travel(timezone.now() + timedelta(hours=8)):
        assert refresh_tokens(anonymous_client, tokens).status_code == 200


def test_token_that_is_two_rotations_old_is_refused(anonymous_client, tokens):
    refresh_tokens(anonymous_client, refresh_tokens(anonymous_client, tokens).json())

    assert refresh_tokens(anonymous_client, tokens).status_code == 401


def test_sign_out_invalidates_the_access_token(anonymous_client, tokens):
    anonymous_client.post("/auth/logout", {"refresh": tokens["refresh"]})

    assert get_current_user(anonymous_client, tokens).status_code == 401


def test_sign_out_invalidates_the_refresh_token(anonymous_client, tokens):
    anonymous_client.post("/auth/logout", {"refresh": tokens["refresh"]})

    assert refresh_tokens(anonymous_client, tokens).status_code == 401
