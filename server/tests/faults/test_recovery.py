"""After each fault, the stored positions and alerts are exactly those of the acknowledged fixes."""

import pytest
from redis import Redis

from benchmarks.support.processes import wait_until
from milepost.alerts.models import Alert
from milepost.tracking.models import OutboxEntry
from tests.faults.trackers import TrackerLoad


@pytest.fixture
def load(trackers):
    return TrackerLoad(trackers)


def assert_records_match(deployment, trackers):
    deployment.wait_until_healthy()
    deployment.wait_for_evaluation(timeout=60)
    for tracker in trackers:
        assert tracker.fetch_records() == tracker.get_expected_records()


def test_killing_the_ingest_server_during_a_commit_loses_nothing(
    deployment, postgres, load, trackers
):
    with load:
        load.wait_for_progress()
        with postgres.block_writes(OutboxEntry):
            wait_until("a commit to start", lambda: postgres.has_blocked_write(OutboxEntry))
            deployment.ingest.kill()
        load.wait_for_failure()
        deployment.ingest.start()
        load.wait_for_progress()

    assert_records_match(deployment, trackers)


def test_killing_a_worker_during_a_batch_loses_nothing(deployment, postgres, load, trackers):
    with load:
        load.wait_for_progress()
        with postgres.block_writes(Alert):
            wait_until("a batch to save its alerts", lambda: postgres.has_blocked_write(Alert))
            # Celery replaces its pool processes by itself.
            _, *pool_processes = deployment.evaluation.list_processes()
            for process in pool_processes:
                process.kill()
        load.wait_for_progress()

    assert_records_match(deployment, trackers)


def test_a_postgresql_crash_loses_nothing(deployment, postgres, load, trackers):
    with load:
        load.wait_for_progress()
        postgres.crash()
        load.wait_for_failure()
        postgres.start()
        load.wait_for_progress()

    assert_records_match(deployment, trackers)


def test_fixes_acknowledged_while_redis_is_down_are_evaluated_later(
    deployment, redis, load, trackers
):
    with load:
        load.wait_for_progress()
        redis.kill()
        load.wait_for_progress()
    redis.start()

    assert_records_match(deployment, trackers)


def test_flushing_redis_with_tasks_queued_loses_nothing(deployment, redis, load, trackers):
    with deployment.evaluation.suspend(), Redis.from_url(redis.url) as redis_client:
        with load:
            load.wait_for_progress()
        wait_until("a queued task", lambda: redis_client.llen("evaluation") > 0)
        redis_client.flushdb()

    assert_records_match(deployment, trackers)
