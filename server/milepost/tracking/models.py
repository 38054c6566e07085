from django.db import models

from milepost.tracking.fields import (
    EncryptedFixField,
    EncryptedProgressField,
    EncryptedRuleStateField,
    EncryptedSnapshotField,
    EncryptedUploadField,
    EncryptedUploadsField,
)
from milepost.vehicles.models import Vehicle


class Position(models.Model):
    """A stored fix. The table is partitioned by the month of `ts`."""

    pk = models.CompositePrimaryKey("vehicle_id", "ts")
    # No constraint: it would lock the vehicle's row on each insert. The purge deletes these rows.
    vehicle = models.ForeignKey(
        Vehicle, on_delete=models.DO_NOTHING, db_constraint=False, db_index=False, related_name="+"
    )
    ts = models.DateTimeField()
    fix = EncryptedFixField()


class OutboxEntry(models.Model):
    """One fleet's uploads that await evaluation, committed together with their positions."""

    shard = models.PositiveSmallIntegerField()
    fleet_id = models.UUIDField()
    received_at = models.DateTimeField()
    fix_count = models.PositiveIntegerField()
    uploads = EncryptedUploadsField()
    # Such an entry has no fixes, yet its batch evaluates thousands of stored ones.
    continues_replay = models.BooleanField(default=False, db_default=False)

    class Meta:
        indexes = [models.Index(fields=["shard", "id"], name="outbox_by_shard")]


class FailedUpload(models.Model):
    """An upload whose evaluation raised an error. It waits here for its next attempt."""

    fleet_id = models.UUIDField()
    received_at = models.DateTimeField()
    upload = EncryptedUploadField()


class LiveState(models.Model):
    """What the API shows of a vehicle. Only the holder of the fleet's shard lock writes it."""

    vehicle = models.OneToOneField(
        Vehicle, on_delete=models.CASCADE, primary_key=True, related_name="live_state"
    )
    snapshot = EncryptedSnapshotField(null=True)
    is_online = models.BooleanField(default=False)
    last_received_at = models.DateTimeField(null=True)
    last_rejection_code = models.CharField(blank=True)
    last_rejection_at = models.DateTimeField(null=True)


class EvaluationState(models.Model):
    """Where a vehicle's evaluation stands. Separate, so that listing vehicles does not read it."""

    vehicle = models.OneToOneField(
        Vehicle, on_delete=models.CASCADE, primary_key=True, related_name="evaluation_state"
    )
    progress = EncryptedProgressField()
    # The range whose daily summaries are outdated, and since when. Null once it is queued.
    stale_start_ts = models.DateTimeField(null=True)
    stale_end_ts = models.DateTimeField(null=True)
    stale_marked_at = models.DateTimeField(null=True)


class Checkpoint(models.Model):
    """The rule state after all fixes before `ts`. Each interval that has a fix starts with one."""

    pk = models.CompositePrimaryKey("vehicle_id", "ts")
    vehicle = models.ForeignKey(Vehicle, on_delete=models.CASCADE, db_index=False, related_name="+")
    ts = models.DateTimeField()
    state = EncryptedRuleStateField()


class UptimePeriod(models.Model):
    """A period in which some process accepted fixes. Silence outside these is the server's."""

    started_at = models.DateTimeField()
    ended_at = models.DateTimeField(db_index=True)
