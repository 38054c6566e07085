from celery import shared_task

from milepost.common.redis import get_redis
from milepost.tracking.evaluation import evaluate_batch
from milepost.tracking.offline import mark_offline_vehicles
from milepost.tracking.outbox import find_pending_shards, requeue_failed_uploads
from milepost.tracking.partitions import create_partitions
from milepost.tracking.retention import delete_expired_data

QUEUED_FLAG_TIMEOUT_SECONDS = 2
SHARED_BATCH = "shared"


def get_queued_flag_key(batch_name: str | int) -> str:
    return f"evaluation-queued:{batch_name}"


def set_queued_flag(batch_name: str | int) -> bool:
    """Return False if the task of `batch_name`, a shard or SHARED_BATCH, is already queued."""
    key = get_queued_flag_key(batch_name)
    return bool(get_redis().set(key, 1, nx=True, ex=QUEUED_FLAG_TIMEOUT_SECONDS))


def request_evaluation() -> None:
    if set_queued_flag(SHARED_BATCH):
        evaluate_pending_shards.delay()


def request_separate_batches(shards: list[int]) -> None:
    for shard in shards:
        if set_queued_flag(shard):
            evaluate_shard.delay(shard)


def run_batch(shards: list[int]) -> None:
    """Evaluate one batch only, so that the tasks take turns on the workers."""
    # A task skips a locked shard, so the lock's holder checks it for further entries.
    if shards and (evaluated_shards := evaluate_batch(shards)):
        pending = find_pending_shards(evaluated_shards)
        request_separate_batches(pending.busy)
        if pending.quiet:
            request_evaluation()


@shared_task
def evaluate_pending_shards() -> None:
    """Queue a task for each busy shard, and evaluate the quiet ones together."""
    get_redis().delete(get_queued_flag_key(SHARED_BATCH))
    pending = find_pending_shards()
    request_separate_batches(pending.busy)
    try:
        run_batch(pending.quiet)
    except Exception:
        # An entry that cannot be read then blocks only its own shard.
        request_separate_batches(pending.quiet)
        raise


@shared_task
def evaluate_shard(shard: int) -> None:
    get_redis().delete(get_queued_flag_key(shard))
    run_batch([shard])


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
