"""Decides which heartbeats are stored as stationary fixes."""

from collections.abc import Collection
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db.models import OuterRef, Subquery

from milepost.ingest.validation import Heartbeat
from milepost.tracking.fixes import Fix
from milepost.tracking.models import Position
from milepost.vehicles.models import Vehicle

STATIONARY_FIX_INTERVAL = timedelta(minutes=3)


class LastKnown(NamedTuple):
    """A vehicle's newest fix, and its ignition, which that fix may have omitted."""

    fix: Fix | None
    ignition: bool

    def apply_fix(self, fix: Fix) -> "LastKnown":
        if self.fix and fix.ts <= self.fix.ts:
            return self
        return LastKnown(fix, self.ignition if fix.ignition is None else fix.ignition)

    def is_repeated_by(self, fix: Fix) -> bool:
        # The newest fix is later than `fix` when it is itself a stored heartbeat.
        return (
            self.fix is not None
            and fix.ts <= self.fix.ts
            and (fix.lat, fix.lon) == (self.fix.lat, self.fix.lon)
        )


def load_last_known(vehicle_ids: Collection[UUID], latest_ts: datetime) -> dict[UUID, LastKnown]:
    """Read each vehicle's newest fix up to `latest_ts`, in one query.

    The fix comes from the positions, because the live state lags by whatever is in the outbox.
    """
    positions = Position.objects.filter(vehicle=OuterRef("id"), ts__lte=latest_ts).order_by("-ts")
    rows = (
        Vehicle.objects.filter(id__in=vehicle_ids)
        .annotate(fix=Subquery(positions.values("fix")[:1]))
        .values_list("id", "fix", "live_state__snapshot")
    )
    last_known_by_vehicle = {}
    for vehicle_id, fix, snapshot in rows:
        last_known = LastKnown(None, bool(snapshot and snapshot.ignition))
        last_known_by_vehicle[vehicle_id] = last_known.apply_fix(fix) if fix else last_known
    return last_known_by_vehicle


def build_stationary_fix(heartbeat: Heartbeat, last_known: LastKnown, now: datetime) -> Fix | None:
    """Return the fix that `heartbeat` is stored as, or None if it only keeps the vehicle online."""
    last_fix = last_known.fix
    if last_fix is None or heartbeat.ts <= last_fix.ts:
        return None
    changes_ignition = heartbeat.ignition not in (None, last_known.ignition)
    if not changes_ignition and heartbeat.ts - last_fix.ts < STATIONARY_FIX_INTERVAL:
        return None
    return Fix(
        ts=heartbeat.ts,
        received_at=now,
        lat=last_fix.lat,
        lon=last_fix.lon,
        speed_kmh=0,
        heading=last_fix.heading,
        ignition=heartbeat.ignition,
    )
