import pytest
from django.http import HttpResponse

from milepost.ingest.middleware import (
    MAX_CONCURRENT_LARGE_REQUESTS,
    MAX_SMALL_BODY_BYTES,
    AdmissionMiddleware,
)


@pytest.fixture
def middleware(monkeypatch):
    monkeypatch.setattr("milepost.ingest.middleware.ADMISSION_TIMEOUT_SECONDS", 0)
    return AdmissionMiddleware(lambda request: HttpResponse())


@pytest.fixture
def post_bytes(middleware, rf):
    return lambda count: middleware(rf.post("/ingest", b" " * count, "application/json"))


def admit_requests(middleware, count):
    for _ in range(count):
        middleware.semaphore.acquire()


def test_large_request_beyond_the_limit_is_a_503_with_retry_after(middleware, post_bytes):
    admit_requests(middleware, MAX_CONCURRENT_LARGE_REQUESTS)

    response = post_bytes(MAX_SMALL_BODY_BYTES + 1)

    assert (response.status_code, response["Retry-After"]) == (503, "5")


def test_small_request_does_not_wait_for_large_ones(middleware, post_bytes):
    admit_requests(middleware, MAX_CONCURRENT_LARGE_REQUESTS)

    assert post_bytes(MAX_SMALL_BODY_BYTES).status_code == 200


def test_answered_request_admits_the_next(middleware, post_bytes):
    admit_requests(middleware, MAX_CONCURRENT_LARGE_REQUESTS - 1)

    responses = [post_bytes(MAX_SMALL_BODY_BYTES + 1) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
