"""Reads the unfinished part of a timeline from the rule state. The clock ends a silent trip."""

from datetime import datetime

import msgspec

from milepost.rules.engine import RuleState, copy_state
from milepost.rules.idling import advance_idling, build_idle_records
from milepost.rules.open_trip import build_trip_record
from milepost.rules.outliers import keep_suspect
from milepost.rules.pauses import TRIP_END_PARKED_SECONDS
from milepost.rules.records import Record
from milepost.rules.route import flush_route
from milepost.rules.samples import Sample
from milepost.rules.segments import SILENCE_SECONDS
from milepost.rules.trips import advance_trips


class Present(msgspec.Struct):
    # The records that no fix has emitted yet, as they stand.
    records: list[Record] = []
    # The start of the trip in progress.
    trip_start_ts: datetime | None = None
    # The first and the newest sample of the current pause.
    pause: tuple[Sample, Sample] | None = None


def has_timed_out(newest: Sample, now: datetime) -> bool:
    timeout = TRIP_END_PARKED_SECONDS if newest.motion_state == "parked" else SILENCE_SECONDS
    return (now - newest.ts).total_seconds() >= timeout


def get_present(state: RuleState, now: datetime) -> Present:
    present = Present()
    if state.outliers.suspect and has_timed_out(state.outliers.suspect, now):
        # With no fix after it, the suspect is not an outlier.
        state = copy_state(state)
        for segment in keep_suspect(state.outliers):
            advance_trips(state.trips, segment, present.records)
            advance_idling(state.idling, segment, present.records)
    newest = state.outliers.last_kept
    if newest is None:
        return present
    present.records += build_idle_records(state.idling, newest.ts)
    trip = state.trips.confirmed_trip
    if trip:
        present.records.append(build_trip_record(trip))
        flush_route(list(trip.route_tail), present.records)
        if not has_timed_out(state.outliers.suspect or newest, now):
            present.trip_start_ts = trip.start.ts
    if newest.motion_state != "moving":
        pause = trip.pause if trip else state.trips.outer_pause
        present.pause = (pause.start if pause else newest, newest)
    return present


def get_unfinished_since(state: RuleState) -> datetime | None:
    """Return the earliest time at which a record that later fixes emit can start."""
    trips, last_kept = state.trips, state.outliers.last_kept
    starts = [
        trips.pending_stops[0].arrival.ts if trips.pending_stops else None,
        trips.outer_pause.start.ts if trips.outer_pause else None,
        trips.trip.start.ts if trips.trip else None,
        state.idling.since,
        last_kept.ts if last_kept else None,
    ]
    return min(filter(None, starts), default=None)
