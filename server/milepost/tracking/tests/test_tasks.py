from itertools import count
from uuid import UUID, uuid4

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.db import connection
from django.db.models import BinaryField, Value

from milepost.ingest.keys import get_or_create_key
from milepost.testing.factories import FleetFactory, VehicleFactory
from milepost.testing.trackers import build_fix, get_past_time, post_to_ingest
from milepost.tracking import tasks
from milepost.tracking.locks import SHARD_NAMESPACE
from milepost.tracking.models import OutboxEntry
from milepost.tracking.outbox import MAX_QUIET_SHARD_FIXES, SHARD_COUNT, build_replay_entry

pytestmark = pytest.mark.django_db

fleet_indexes = count(1)


@pytest.fixture
def queued_tasks(monkeypatch):
    """Lists "shared" or the shard for each queued task. The test has its own queued flags."""
    prefix, queued = uuid4().hex, []
    monkeypatch.setattr(tasks, "get_queued_flag_key", lambda shard: f"{prefix}:{shard}")
    monkeypatch.setattr(tasks, "QUEUED_FLAG_TIMEOUT_SECONDS", 60)
    monkeypatch.setattr(tasks.evaluate_pending_shards, "delay", lambda: queued.append("shared"))
    monkeypatch.setattr(tasks.evaluate_shard, "delay", queued.append)
    return queued


@pytest.fixture
def hold_shard_lock():
    """Takes a shard's lock on a second connection, until the test ends."""
    with connection.copy().temporary_connection() as cursor:
        yield lambda shard: cursor.execute(
            "SELECT pg_advisory_lock(%s, %s)", [SHARD_NAMESPACE, shard]
        )


def create_vehicle(shard):
    fleet = FleetFactory(id=UUID(int=next(fleet_indexes) * SHARD_COUNT + shard))
    return VehicleFactory(fleet=fleet)


def post_fixes(shard, fix_count=1):
    vehicle = create_vehicle(shard)
    fixes = [build_fix(vehicle, get_past_time(seconds=age)) for age in range(fix_count)]
    post_to_ingest(fixes, get_or_create_key(vehicle.fleet_id))


def list_pending_shards():
    return list(OutboxEntry.objects.order_by("id").values_list("shard", flat=True))


def test_queued_task_is_not_queued_again(queued_tasks):
    tasks.request_evaluation()

    tasks.request_evaluation()

    assert queued_tasks == ["shared"]


def test_shard_with_a_queued_task_gets_no_second_one(queued_tasks):
    tasks.request_separate_batches([1])

    tasks.request_separate_batches([1, 2])

    assert queued_tasks == [1, 2]


def test_started_task_can_be_queued_again(queued_tasks):
    tasks.request_evaluation()
    tasks.evaluate_pending_shards()

    tasks.request_evaluation()

    assert queued_tasks == ["shared", "shared"]


def test_one_task_evaluates_every_quiet_shard(queued_tasks):
    post_fixes(shard=1)
    post_fixes(shard=2, fix_count=MAX_QUIET_SHARD_FIXES)

    tasks.evaluate_pending_shards()

    assert (list_pending_shards(), queued_tasks) == ([], [])


def test_busy_shard_is_left_to_its_own_task(queued_tasks):
    post_fixes(shard=1)
    post_fixes(shard=2, fix_count=MAX_QUIET_SHARD_FIXES + 1)

    tasks.evaluate_pending_shards()

    assert (list_pending_shards(), queued_tasks) == ([2], [2])


def test_unfinished_replay_makes_its_shard_busy(queued_tasks):
    vehicle = create_vehicle(shard=3)
    build_replay_entry(vehicle.fleet_id, vehicle.id, get_past_time()).save()

    tasks.evaluate_pending_shards()

    assert queued_tasks == [3]


def test_failed_shared_batch_queues_each_shard_separately(queued_tasks):
    post_fixes(shard=1)
    post_fixes(shard=2)
    unknown_key_value = Value(b"\xff" * 40, BinaryField())
    OutboxEntry.objects.filter(shard=1).update(uploads=unknown_key_value)

    with pytest.raises(ImproperlyConfigured):
        tasks.evaluate_pending_shards()

    assert sorted(queued_tasks) == [1, 2]


def test_shards_task_evaluates_no_other_shard(queued_tasks):
    post_fixes(shard=1)
    post_fixes(shard=2)

    tasks.evaluate_shard(2)

    assert list_pending_shards() == [1]


@pytest.mark.parametrize(
    ("remaining_fix_count", "expected_task"), [(1, "shared"), (MAX_QUIET_SHARD_FIXES + 1, 2)]
)
def test_task_leaves_the_second_batch_to_a_successor(
    queued_tasks, monkeypatch, remaining_fix_count, expected_task
):
    monkeypatch.setattr("milepost.tracking.outbox.MAX_ENTRIES_PER_BATCH", 1)
    post_fixes(shard=2)
    post_fixes(shard=2, fix_count=remaining_fix_count)

    tasks.evaluate_shard(2)

    assert (list_pending_shards(), queued_tasks) == ([2], [expected_task])


def test_shard_that_another_worker_holds_is_skipped(queued_tasks, hold_shard_lock):
    post_fixes(shard=1)
    post_fixes(shard=2)
    hold_shard_lock(1)

    tasks.evaluate_pending_shards()

    assert (list_pending_shards(), queued_tasks) == ([1], [])
