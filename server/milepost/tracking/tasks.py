from collections.abc import Collection
from itertools import compress

from celery import shared_task

from milepost.common.redis import get_redis
from milepost.tracking.evaluation import evaluate_batch
from milepost.tracking.offline import mark_offline_vehicles
from milepost.tracking.outbox import SHARD_COUNT, has_pending_entries, requeue_failed_uploads
from milepost.tracking.partitions import create_partitions
from milepost.tracking.retention import delete_expired_data

QUEUED_FLAG_TIMEOUT_SECONDS = 2


def get_queued_flag_key(shard: int) -> str:
    return f"evaluation-queued:{shard}"


def request_evaluation(shards: Collection[int]) -> None:
    """Queue a task for each shard that has none queued."""
    pipeline = get_redis().pipeline(transaction=False)
    for shard in shards:
        pipeline.set(get_queued_flag_key(shard), 1, nx=True, ex=QUEUED_FLAG_TIMEOUT_SECONDS)
    for shard in compress(shards, pipeline.execute()):
        evaluate_shard.delay(shard)


@shared_task
def evaluate_shard(shard: int) -> None:
    """Evaluate one batch only, so that busy shards take turns on the workers."""
    get_redis().delete(get_queued_flag_key(shard))
    # A task that finds the shard locked ends, so the lock's holder checks for further entries.
    if evaluate_batch(shard) and has_pending_entries(shard):
        request_evaluation([shard])


@shared_task
def evaluate_pending_shards() -> None:
    """Recover the entries whose task was lost with Redis or with a worker."""
    request_evaluation([shard for shard in range(SHARD_COUNT) if has_pending_entries(shard)])


@shared_task
def evaluate_offline_vehicles() -> None:
    mark_offline_vehicles()


@shared_task
def retry_failed_uploads() -> None:
    requeue_failed_uploads()


@shared_task
def apply_retention() -> None:
    delete_expired_data()


@shared_task
def maintain_partitions() -> None:
    create_partitions()
