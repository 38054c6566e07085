"""A future-dated fix is used until a correctly dated one arrives, and ignored from then on."""

from datetime import datetime, timedelta

import msgspec

from milepost.tracking.fixes import Fix

MAX_CLOCK_LEAD = timedelta(minutes=5)

# `received_at` and `ts`. The fixes of one request share the former.
ArrivalKey = tuple[datetime, datetime]


class FutureRun(msgspec.Struct, array_like=True):
    """The future-dated fixes that are in use."""

    first_ts: datetime
    last_ts: datetime
    last_key: ArrivalKey


class FutureFixState(msgspec.Struct, array_like=True):
    run: FutureRun | None = None
    ignored_through: ArrivalKey | None = None


def is_future_dated(fix: Fix) -> bool:
    return fix.ts - fix.received_at > MAX_CLOCK_LEAD


def is_ignored(state: FutureFixState, fix: Fix) -> bool:
    limit = state.ignored_through
    return limit is not None and is_future_dated(fix) and (fix.received_at, fix.ts) <= limit


def register_arrival(state: FutureFixState, fix: Fix) -> FutureRun | None:
    """Call this in arrival order. Return the run that is ignored from now on, if there is one."""
    run = state.run
    if is_future_dated(fix):
        key = (fix.received_at, fix.ts)
        run = run or FutureRun(fix.ts, fix.ts, key)
        state.run = FutureRun(
            min(run.first_ts, fix.ts), max(run.last_ts, fix.ts), max(run.last_key, key)
        )
        return None
    if run:
        state.run = None
        state.ignored_through = max(run.last_key, state.ignored_through or run.last_key)
    return run
