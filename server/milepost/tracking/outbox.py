"""The queue between ingest and evaluation. Fleets are split into shards with one lock each."""

from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.contrib.postgres.aggregates import BoolOr
from django.db import transaction
from django.db.models import F, Sum, Window

from milepost.tracking.fixes import VehicleUpload
from milepost.tracking.models import FailedUpload, OutboxEntry

# Stored in each entry, so change it only while the outbox is empty.
SHARD_COUNT = 8
# Caps a fleet's share of a batch, so that its backlog cannot delay the other fleets of the shard.
MAX_FLEET_FIXES_PER_BATCH = 2_000
MAX_ENTRIES_PER_BATCH = 2_000
MAX_QUIET_SHARD_FIXES = 200


def get_shard(fleet_id: UUID) -> int:
    return fleet_id.int % SHARD_COUNT


class PendingShards(NamedTuple):
    # These share one batch, because a batch's fixed cost equals that of about 60 vehicles.
    quiet: list[int]
    # Each of these gets its own batch, so that it delays no other shard.
    busy: list[int]


def find_pending_shards(shards: Iterable[int] = range(SHARD_COUNT)) -> PendingShards:
    """Return those of `shards` that have entries."""
    backlogs = (
        OutboxEntry.objects.filter(shard__in=shards)
        .values_list("shard")
        .annotate(total=Sum("fix_count"), has_replay=BoolOr("continues_replay"))
    )
    pending = PendingShards([], [])
    for shard, fix_count, has_replay in backlogs:
        is_busy = fix_count > MAX_QUIET_SHARD_FIXES or has_replay
        (pending.busy if is_busy else pending.quiet).append(shard)
    return pending


def claim_entries(shards: list[int]) -> list[OutboxEntry]:
    """Delete and return the oldest entries of each fleet. The caller holds the shards' locks."""
    running_total = Window(Sum("fix_count"), partition_by="fleet_id", order_by="id")
    entry_ids = list(
        OutboxEntry.objects.filter(shard__in=shards)
        .annotate(preceding_fix_count=running_total - F("fix_count"))
        .filter(preceding_fix_count__lt=MAX_FLEET_FIXES_PER_BATCH)
        .order_by("id")
        .values_list("id", flat=True)[:MAX_ENTRIES_PER_BATCH]
    )
    claimed = OutboxEntry.objects.filter(id__in=entry_ids)
    entries = list(claimed.order_by("id"))
    claimed.delete()
    return entries


def build_entry(fleet_id: UUID, received_at: datetime, upload: VehicleUpload) -> OutboxEntry:
    return OutboxEntry(
        shard=get_shard(fleet_id),
        fleet_id=fleet_id,
        received_at=received_at,
        fix_count=len(upload.fixes),
        uploads=[upload],
    )


def build_replay_entry(fleet_id: UUID, vehicle_id: UUID, received_at: datetime) -> OutboxEntry:
    """Return an empty upload, which brings a vehicle with an unfinished replay into a batch."""
    entry = build_entry(fleet_id, received_at, VehicleUpload(vehicle_id))
    entry.continues_replay = True
    return entry


@transaction.atomic
def requeue_failed_uploads() -> None:
    """Return failed uploads to the outbox. If newer fixes have passed them, they count as late."""
    failures = list(
        FailedUpload.objects.select_for_update(skip_locked=True).order_by("id")[
            :MAX_ENTRIES_PER_BATCH
        ]
    )
    OutboxEntry.objects.bulk_create(
        build_entry(failure.fleet_id, failure.received_at, failure.upload) for failure in failures
    )
    FailedUpload.objects.filter(id__in=[failure.id for failure in failures]).delete()
