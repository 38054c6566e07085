"""Finds the periods in which a stationary vehicle's engine runs for longer than a red light."""

from datetime import datetime

import msgspec

from milepost.rules.records import IdleRecord, Record
from milepost.rules.segments import Segment

MIN_IDLE_SECONDS = 3 * 60


class IdleState(msgspec.Struct, array_like=True):
    since: datetime | None = None


def build_idle_records(state: IdleState, end_ts: datetime) -> list[IdleRecord]:
    if state.since is None or (end_ts - state.since).total_seconds() < MIN_IDLE_SECONDS:
        return []
    return [IdleRecord(state.since, end_ts)]


def advance_idling(state: IdleState, segment: Segment, records: list[Record]) -> None:
    if segment.is_idle:
        state.since = state.since or segment.start.ts
    elif state.since:
        records += build_idle_records(state, segment.start.ts)
        state.since = None
