"""The queue between ingest and evaluation. Fleets are split into shards with one lock each."""

from uuid import UUID

from django.db import connection
from django.db.models import F, Sum, Window

from milepost.tracking.models import OutboxEntry

# Stored in each entry, so change it only while the outbox is empty.
SHARD_COUNT = 8
SHARD_LOCK_NAMESPACE = 1
# Caps a fleet's share of a batch, so that its backlog cannot delay the other fleets of the shard.
MAX_FLEET_FIXES_PER_BATCH = 2_000
MAX_ENTRIES_PER_BATCH = 2_000


def get_shard(fleet_id: UUID) -> int:
    return fleet_id.int % SHARD_COUNT


def try_lock_shard(shard: int) -> bool:
    """Take the shard's lock until the transaction ends, unless another worker holds it."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_xact_lock(%s, %s)", [SHARD_LOCK_NAMESPACE, shard])
        return bool(cursor.fetchone()[0])


def lock_shard(shard: int) -> None:
    """Wait for the shard's lock, and hold it until the transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s, %s)", [SHARD_LOCK_NAMESPACE, shard])


def claim_entries(shard: int) -> list[OutboxEntry]:
    """Delete and return the oldest entries of each fleet. The caller holds the shard's lock."""
    running_total = Window(Sum("fix_count"), partition_by="fleet_id", order_by="id")
    entry_ids = list(
        OutboxEntry.objects.filter(shard=shard)
        .annotate(preceding_fix_count=running_total - F("fix_count"))
        .filter(preceding_fix_count__lt=MAX_FLEET_FIXES_PER_BATCH)
        .order_by("id")
        .values_list("id", flat=True)[:MAX_ENTRIES_PER_BATCH]
    )
    claimed = OutboxEntry.objects.filter(id__in=entry_ids)
    entries = list(claimed.order_by("id"))
    claimed.delete()
    return entries
