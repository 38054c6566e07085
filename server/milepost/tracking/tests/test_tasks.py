from unittest.mock import Mock, call
from uuid import uuid4

import pytest

from milepost.ingest.keys import get_or_create_key
from milepost.testing.trackers import build_fix, get_past_time, post_to_ingest
from milepost.tracking import tasks
from milepost.tracking.models import OutboxEntry
from milepost.tracking.outbox import get_shard


@pytest.fixture
def queue_task(monkeypatch):
    """Replaces `evaluate_shard.delay`, and gives the test its own queued flags."""
    prefix, delay = uuid4().hex, Mock()
    monkeypatch.setattr(tasks, "get_queued_flag_key", lambda shard: f"{prefix}:{shard}")
    monkeypatch.setattr(tasks, "QUEUED_FLAG_TIMEOUT_SECONDS", 60)
    monkeypatch.setattr(tasks.evaluate_shard, "delay", delay)
    return delay


def post_fix(vehicle, age_seconds=0):
    fix = build_fix(vehicle, get_past_time(seconds=age_seconds))
    post_to_ingest(fix, get_or_create_key(vehicle.fleet_id))


def test_shard_with_a_queued_task_gets_no_second_one(queue_task):
    tasks.request_evaluation([1])

    tasks.request_evaluation([1, 2])

    assert queue_task.call_args_list == [call(1), call(2)]


def test_task_that_empties_its_shard_queues_no_successor(queue_task, vehicle):
    post_fix(vehicle)

    tasks.evaluate_shard(get_shard(vehicle.fleet_id))

    assert (OutboxEntry.objects.count(), queue_task.call_args_list) == (0, [])


def test_task_leaves_the_second_batch_to_a_successor(queue_task, vehicle, monkeypatch):
    monkeypatch.setattr("milepost.tracking.outbox.MAX_ENTRIES_PER_BATCH", 1)
    shard = get_shard(vehicle.fleet_id)
    post_fix(vehicle, age_seconds=10)
    post_fix(vehicle)

    tasks.evaluate_shard(shard)

    assert (OutboxEntry.objects.count(), queue_task.call_args_list) == (1, [call(shard)])


def test_beat_queues_a_task_for_an_entry_that_has_none(queue_task, vehicle):
    post_fix(vehicle)

    tasks.evaluate_pending_shards()

    assert queue_task.call_args_list == [call(get_shard(vehicle.fleet_id))]
