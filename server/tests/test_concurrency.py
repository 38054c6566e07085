"""Requests that overlap in time, each in its own thread and database connection."""

import time
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
from django.db import connection, transaction
from rest_framework.test import APIClient

from milepost.accounts.codes import send_code
from milepost.accounts.models import CodePurpose, OneTimeCode, SignIn
from milepost.accounts.sign_ins import start_sign_in
from milepost.fleets.models import Fleet, Membership
from milepost.testing.factories import MembershipFactory

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.01


def count_blocked_connections():
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_stat_clear_snapshot()")
        cursor.execute(
            """SELECT count(*) FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'"""
        )
        return cursor.fetchone()[0]


def send_in_thread(send_request):
    try:
        return send_request()
    finally:
        connection.close()


def send_concurrently(requests, contended_model):
    """Lock the rows of `contended_model` until every request waits for them, then release them."""
    with ThreadPoolExecutor(len(requests)) as executor, transaction.atomic():
        list(contended_model.objects.select_for_update())
        futures = [executor.submit(send_in_thread, request) for request in requests]
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while count_blocked_connections() < len(requests):
            assert time.monotonic() < deadline, "The requests did not all wait for the lock."
            time.sleep(POLL_INTERVAL_SECONDS)
    return [future.result() for future in futures]


def refresh_tokens(tokens):
    return APIClient().post("/auth/refresh", {"refresh": tokens["refresh"]})


def test_two_concurrent_refreshes_both_yield_valid_tokens(owner):
    requests = [partial(refresh_tokens, start_sign_in(owner))] * 2

    responses = send_concurrently(requests, SignIn)

    assert [refresh_tokens(response.json()).status_code for response in responses] == [200, 200]


def test_concurrent_guesses_compare_a_code_five_times(owner):
    send_code(owner.email, CodePurpose.PASSWORD_RESET)
    body = {"email": owner.email, "code": "wrong!", "password": "another-long-password"}
    requests = [partial(APIClient().post, "/auth/reset-password", body) for _ in range(7)]

    send_concurrently(requests, OneTimeCode)

    assert OneTimeCode.objects.get().failure_count == 5


def test_one_owner_remains_when_both_leave_concurrently(fleet):
    requests = [
        partial(
            APIClient().delete,
            f"/members/{membership.id}",
            HTTP_AUTHORIZATION=f"Bearer {start_sign_in(membership.user)['access']}",
        )
        for membership in MembershipFactory.create_batch(2, fleet=fleet)
    ]

    send_concurrently(requests, Fleet)

    assert Membership.objects.count() == 1
