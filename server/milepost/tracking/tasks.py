from celery import shared_task

from milepost.common.redis import get_redis
from milepost.tracking.evaluation import evaluate_batch
from milepost.tracking.offline import mark_offline_vehicles
from milepost.tracking.outbox import PendingShards, find_pending_shards, requeue_failed_uploads
from milepost.tracking.partitions import create_partitions
from milepost.tracking.retention import delete_expired_data

QUEUED_FLAG_TIMEOUT_SECONDS = 2


def get_queued_flag_key(shard: int | None) -> str:
    return f"evaluation-queued:{'quiet' if shard is None else shard}"


def request_evaluation(busy_shard: int | None = None) -> None:
    """Queue a task for `busy_shard`, or else for the quiet shards, unless one is queued."""
    if get_redis().set(get_queued_flag_key(busy_shard), 1, nx=True, ex=QUEUED_FLAG_TIMEOUT_SECONDS):
        if busy_shard is None:
            evaluate_quiet_shards.delay()
        else:
            evaluate_busy_shard.delay(busy_shard)


def request_batches(pending: PendingShards) -> None:
    for shard in pending.busy:
        request_evaluation(shard)
    if pending.quiet:
        request_evaluation()


def evaluate_shards(shards: list[int]) -> None:
    """Evaluate one batch only, so that the tasks take turns on the workers."""
    # A task skips a locked shard, so the lock's holder checks it for further entries.
    if shards and (evaluated_shards := evaluate_batch(shards)):
        request_batches(find_pending_shards(evaluated_shards))


@shared_task
def evaluate_quiet_shards() -> None:
    """Ingest queues only this task, so it also queues the busy shards' tasks."""
    get_redis().delete(get_queued_flag_key(None))
    pending = find_pending_shards()
    for shard in pending.busy:
        request_evaluation(shard)
    evaluate_shards(pending.quiet)


@shared_task
def evaluate_busy_shard(shard: int) -> None:
    get_redis().delete(get_queued_flag_key(shard))
    evaluate_shards([shard])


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
