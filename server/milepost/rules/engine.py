"""Runs every rule on a vehicle's fixes. Live evaluation and replay both call `apply_fix`."""

from datetime import datetime, timedelta

import msgspec
from msgspec import field

from milepost.rules.geofences import GeofenceState, advance_geofences
from milepost.rules.idling import IdleState, advance_idling
from milepost.rules.marker import Marker, advance_marker
from milepost.rules.outliers import OutlierFilter, filter_fix
from milepost.rules.overspeed import OverspeedState, advance_overspeed
from milepost.rules.records import AlertEvent, Record
from milepost.rules.settings import AlertSettings
from milepost.rules.trips import TripState, advance_trips
from milepost.rules.unauthorized_use import (
    UseState,
    advance_use_by_ignition,
    advance_use_by_movement,
)
from milepost.tracking.fixes import Fix

# Stored checkpoints are aligned to this interval, which must divide an hour.
CHECKPOINT_MINUTES = 30
CHECKPOINT_INTERVAL = timedelta(minutes=CHECKPOINT_MINUTES)


class RuleState(msgspec.Struct, array_like=True):
    outliers: OutlierFilter = field(default_factory=OutlierFilter)
    marker: Marker = field(default_factory=Marker)
    trips: TripState = field(default_factory=TripState)
    idling: IdleState = field(default_factory=IdleState)
    overspeed: OverspeedState = field(default_factory=OverspeedState)
    use: UseState = field(default_factory=UseState)
    geofences: GeofenceState = field(default_factory=GeofenceState)

    @property
    def newest_ts(self) -> datetime | None:
        newest = self.outliers.newest
        return newest.ts if newest else None


class RuleOutput(msgspec.Struct):
    # Each record with the `ts` of the fix that emitted it.
    records: list[tuple[datetime, Record]] = []
    events: list[AlertEvent] = []
    # The start of each interval that has a fix, with the state before the first of them.
    checkpoints: list[tuple[datetime, RuleState]] = []


def get_interval_start(ts: datetime) -> datetime:
    return ts.replace(minute=ts.minute - ts.minute % CHECKPOINT_MINUTES, second=0, microsecond=0)


def copy_state(state: RuleState) -> RuleState:
    return msgspec.msgpack.decode(msgspec.msgpack.encode(state), type=RuleState)


def apply_fix(state: RuleState, fix: Fix, settings: AlertSettings, output: RuleOutput) -> float:
    """Advance `state` by a fix newer than all before it. Return the GPS km added to trips."""
    previous = state.outliers.newest
    interval_start = get_interval_start(fix.ts)
    if previous is None or previous.ts < interval_start:
        output.checkpoints.append((interval_start, copy_state(state)))
    records: list[Record] = []
    events, driven_km = output.events, 0.0

    sample, segments = filter_fix(state.outliers, fix)
    for segment in segments:
        change = advance_trips(state.trips, segment, records)
        advance_idling(state.idling, segment, records)
        advance_use_by_movement(state.use, segment, change, settings, events)
        driven_km += change.driven_km
    # These rules do not wait for the outlier test. One fix alone cannot cross a geofence.
    advance_marker(state.marker, sample)
    advance_use_by_ignition(state.use, previous, sample, settings, events)
    advance_overspeed(state.overspeed, previous, sample, settings, events)
    advance_geofences(state.geofences, previous, sample, settings, events)

    if records:
        output.records += [(fix.ts, record) for record in records]
    return driven_km
