import time
from collections.abc import Iterable

from celery import shared_task
from django.core.cache import cache

from milepost.tracking.evaluation import evaluate_batch
from milepost.tracking.models import OutboxEntry
from milepost.tracking.offline import mark_offline_vehicles
from milepost.tracking.outbox import SHARD_COUNT, requeue_failed_uploads
from milepost.tracking.partitions import create_partitions
from milepost.tracking.retention import delete_expired_data

QUEUED_FLAG_TIMEOUT_SECONDS = 2
# After this long a task requeues itself, so that busy shards share the workers.
TIME_SLICE_SECONDS = 0.1


def get_queued_flag_key(shard: int) -> str:
    return f"evaluation-queued:{shard}"


def has_pending_entries(shard: int) -> bool:
    return OutboxEntry.objects.filter(shard=shard).exists()


def request_evaluation(shards: Iterable[int]) -> None:
    """Queue a task for each shard that has none queued."""
    for shard in shards:
        if cache.add(get_queued_flag_key(shard), True, QUEUED_FLAG_TIMEOUT_SECONDS):
            evaluate_shard.delay(shard)


@shared_task
def evaluate_shard(shard: int) -> None:
    cache.delete(get_queued_flag_key(shard))
    deadline = time.monotonic() + TIME_SLICE_SECONDS
    while has_pending_entries(shard):
        if time.monotonic() > deadline:
            request_evaluation([shard])
            return
        if not evaluate_batch(shard):
            return


@shared_task
def evaluate_pending_shards() -> None:
    """Recover the entries whose task was lost with Redis or with a worker."""
    request_evaluation(filter(has_pending_entries, range(SHARD_COUNT)))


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
