"""Runs the real writer thread, so these tests commit their rows."""

import queue
import time
from concurrent.futures import Future
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import connection
from redis import RedisError

from milepost.ingest.keys import get_or_create_key, hash_key
from milepost.ingest.storage import IngestRequest, store_requests
from milepost.ingest.validation import Message
from milepost.ingest.writer import COMMIT_TIMEOUT_SECONDS, Writer
from milepost.testing.trackers import build_fix, get_past_time
from milepost.tracking.fixes import Fix
from milepost.tracking.models import OutboxEntry, Position

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def writer(monkeypatch):
    """The writer behind the routes. A test starts it."""
    instance = Writer()
    monkeypatch.setattr("milepost.ingest.tracker_views.writer", instance)
    yield instance
    if instance.is_running:
        instance.stop()


@pytest.fixture
def post_fix(client, vehicle):
    path = f"/ingest?ingestKey={get_or_create_key(vehicle.fleet_id)}"
    return lambda: client.post(path, build_fix(vehicle), content_type="application/json")


def enqueue_fix(writer, key, device_id, ts):
    future = Future()
    request = IngestRequest(hash_key(key), [Message(device_id, Fix(ts, ts, 52, 13))])
    writer.queue.put((request, future))
    return future


def terminate_connection(requests):
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_terminate_backend(pg_backend_pid())")


def test_response_follows_the_commit(writer, post_fix):
    writer.start()

    response = post_fix()

    assert (response.status_code, Position.objects.count()) == (200, 1)


def test_queued_requests_share_one_commit(writer, vehicle):
    key, ts = get_or_create_key(vehicle.fleet_id), get_past_time()
    futures = [
        enqueue_fix(writer, key, vehicle.device_id, ts - timedelta(seconds=index))
        for index in range(3)
    ]

    writer.start()
    futures[-1].result(COMMIT_TIMEOUT_SECONDS)

    assert OutboxEntry.objects.get().fix_count == 3


def test_each_request_of_a_commit_gets_its_own_outcome(writer, vehicle):
    key, ts = get_or_create_key(vehicle.fleet_id), get_past_time()
    futures = [
        enqueue_fix(writer, key, vehicle.device_id, ts),
        enqueue_fix(writer, "unknown", vehicle.device_id, ts),
        enqueue_fix(writer, key, "OTHER", ts),
    ]

    writer.start()

    outcomes = [future.result(COMMIT_TIMEOUT_SECONDS) for future in futures]
    assert outcomes == [[None], None, ["unknown_device"]]


def test_full_queue_is_a_503_with_retry_after(writer, post_fix):
    writer.queue = queue.Queue(maxsize=1)
    enqueue_fix(writer, "key", "T1", get_past_time())

    response = post_fix()

    assert (response.status_code, response["Retry-After"]) == (503, "5")


def test_commit_timeout_is_a_503(writer, post_fix, monkeypatch):
    monkeypatch.setattr("milepost.ingest.writer.COMMIT_TIMEOUT_SECONDS", 0)

    assert post_fix().status_code == 503


def test_request_behind_an_overdue_commit_is_refused_without_queueing(writer, post_fix):
    writer.commit_deadline = time.monotonic() - 1

    assert (post_fix().status_code, writer.queue.qsize()) == (503, 0)


def test_redis_failure_after_the_commit_fails_no_request(writer, post_fix, monkeypatch):
    monkeypatch.setattr("milepost.ingest.writer.request_evaluation", Mock(side_effect=RedisError))
    writer.start()

    assert [post_fix().status_code, post_fix().status_code] == [200, 200]


def test_lost_database_connection_is_a_503(writer, post_fix, monkeypatch):
    monkeypatch.setattr("milepost.ingest.writer.store_requests", terminate_connection)
    writer.start()

    assert post_fix().status_code == 503


def test_commit_after_a_lost_connection_succeeds(writer, post_fix, monkeypatch):
    monkeypatch.setattr("milepost.ingest.writer.store_requests", terminate_connection)
    writer.start()
    post_fix()
    monkeypatch.setattr("milepost.ingest.writer.store_requests", store_requests)

    assert post_fix().status_code == 200
