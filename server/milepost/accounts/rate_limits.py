"""Fixed-window rate limits, counted in PostgreSQL so that a Redis outage or flush resets none.

A count rolls back with its transaction. The /auth/ routes therefore run outside the request
transaction, and their failed attempts stay counted.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from django.conf import settings
from django.db.models import F
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from django.utils.timesince import timeuntil
from rest_framework.exceptions import Throttled
from rest_framework.throttling import BaseThrottle

from milepost.accounts.models import AttemptCounter, normalize_email
from milepost.common.row_security import bypass_row_security

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


ACCOUNT_SIGN_IN_LIMIT = RateLimit("account_sign_in", 10, MINUTE)


class RateLimitExceeded(Throttled):
    def __init__(self, remaining_time: timedelta) -> None:
        now = timezone.now()
        # timeuntil rounds down to whole minutes.
        delay_text = timeuntil(now + ceil(remaining_time / MINUTE) * MINUTE, now, depth=1)
        super().__init__(detail=f"Too many attempts. Try again in {delay_text}.")
        self.wait = ceil(remaining_time.total_seconds())


def get_client_ip(request: HttpRequest) -> str:
    return BaseThrottle().get_ident(request) or ""  # type: ignore[arg-type]


def build_counter_key(limit: RateLimit, subject: object) -> str:
    return salted_hmac(limit.name, str(subject), algorithm="sha256").hexdigest()


def count_attempt(limit: RateLimit, subject: object) -> None:
    """Count one attempt of `subject`, or raise a 429 if its window is full."""
    now = timezone.now()
    with bypass_row_security():
        counter, _ = AttemptCounter.objects.select_for_update().get_or_create(
            key=build_counter_key(limit, subject), defaults={"expires_at": now}
        )
        if counter.expires_at <= now or counter.attempt_count == 0:
            counter.attempt_count, counter.expires_at = 0, now + limit.window
        if counter.attempt_count >= limit.max_attempts:
            raise RateLimitExceeded(counter.expires_at - now)
        counter.attempt_count += 1
        counter.save()


def refund_attempt(limit: RateLimit, subject: object) -> None:
    counters = AttemptCounter.objects.filter(key=build_counter_key(limit, subject))
    with bypass_row_security():
        counters.filter(attempt_count__gt=0).update(attempt_count=F("attempt_count") - 1)


@contextmanager
def limit_failures(limit: RateLimit, subject: object) -> Iterator[None]:
    """Count the block as an attempt if it raises.

    The count precedes the block, so that concurrent requests cannot exceed the limit.
    """
    count_attempt(limit, subject)
    yield
    refund_attempt(limit, subject)


@contextmanager
def limit_password_failures(email: str, client_ip: str) -> Iterator[None]:
    client_limit = RateLimit("client_sign_in", settings.MAX_SIGN_IN_FAILURES_PER_MINUTE, MINUTE)
    with (
        limit_failures(client_limit, client_ip),
        limit_failures(ACCOUNT_SIGN_IN_LIMIT, normalize_email(email)),
    ):
        yield


def count_anonymous_mail(client_ip: str) -> None:
    count_attempt(RateLimit("client_mail", settings.MAX_ANONYMOUS_MAILS_PER_HOUR, HOUR), client_ip)
