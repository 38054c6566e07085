"""Evaluates stored positions again after late fixes, from a checkpoint, with the same rules.

A window replaces the records that its fixes emitted. If the state at its end equals the stored
checkpoint, all that follows is still right. Otherwise the next window continues from there.
"""

from collections.abc import Iterable
from datetime import datetime, timedelta

from milepost.history.rows import delete_emitted_rows
from milepost.rules.engine import (
    CHECKPOINT_INTERVAL,
    RuleOutput,
    RuleState,
    apply_fix,
    get_interval_start,
)
from milepost.rules.future_fixes import is_ignored
from milepost.rules.odometer import adjust_for_replay
from milepost.rules.present import get_unfinished_since
from milepost.rules.records import TripRecord
from milepost.tracking.fixes import Fix
from milepost.tracking.models import Checkpoint, Position
from milepost.tracking.progress import EPOCH, Replay
from milepost.tracking.vehicle_run import VehicleRun

WINDOW_FIX_COUNT = 500
# These bound a batch's duration, and with it the delay of the shard's other fleets.
MAX_WINDOWS_PER_VEHICLE = 4
MAX_WINDOWS_PER_BATCH = 12
TS_RESOLUTION = timedelta(microseconds=1)


def load_window(run: VehicleRun, start: datetime, limit: datetime) -> tuple[list[Fix], datetime]:
    """Return about WINDOW_FIX_COUNT fixes and their end: an interval's start, or else `limit`."""
    positions = Position.objects.filter(vehicle_id=run.vehicle.id, ts__gte=start, ts__lt=limit)
    positions = positions.order_by("ts")
    end = limit
    for excess_ts in positions.values_list("ts", flat=True)[
        WINDOW_FIX_COUNT : WINDOW_FIX_COUNT + 1
    ]:
        end = min(max(get_interval_start(excess_ts), start + CHECKPOINT_INTERVAL), limit)
    fixes = positions.filter(ts__lt=end).values_list("fix", flat=True)
    return [fix for fix in fixes if not is_ignored(run.progress.future_fixes, fix)], end


def load_state_before(run: VehicleRun, ts: datetime) -> RuleState:
    """No evaluated fix lies between `ts` and the first checkpoint from `ts` on."""
    checkpoints = Checkpoint.objects.filter(vehicle_id=run.vehicle.id, ts__gte=ts).order_by("ts")
    return checkpoints.values_list("state", flat=True)[0]


def get_open_gps_distance_km(state: RuleState) -> float:
    trip = state.trips.confirmed_trip
    return trip.gps_distance_km if trip else 0


def apply_window(run: VehicleRun, replay: Replay, state: RuleState, fixes: list[Fix]) -> float:
    """Advance `state` by `fixes`. Return the GPS distance of the trips that they end."""
    output, settings = RuleOutput(), run.get_alert_settings()
    for fix in fixes:
        apply_fix(state, fix, settings, output)
    run.output.records += output.records
    run.output.checkpoints += output.checkpoints
    run.replayed_events += [
        event for event in output.events if event.triggered_at >= replay.late_since
    ]
    return sum(
        record.end.distance_km for _, record in output.records if isinstance(record, TripRecord)
    )


def replay_window(run: VehicleRun, replay: Replay, newest_ts: datetime) -> None:
    start, limit = replay.interval_starts[0], newest_ts + TS_RESOLUTION
    fixes, end = load_window(run, start, limit)
    state = load_state_before(run, start)
    changed_since = get_unfinished_since(state) or start
    replay.changed_since = min(changed_since, replay.changed_since or changed_since)
    run.mark_summaries_stale(replay.changed_since, end)

    gps_change_km = apply_window(run, replay, state, fixes)
    gps_change_km -= delete_emitted_rows(run.vehicle.id, start, end)
    replay.interval_starts = [ts for ts in replay.interval_starts if ts >= end]
    checkpoints = Checkpoint.objects.filter(vehicle_id=run.vehicle.id)
    if end == limit:
        gps_change_km += get_open_gps_distance_km(state)
        gps_change_km -= get_open_gps_distance_km(run.progress.rules)
        run.progress.rules = state
        # Ignoring future-dated fixes can move the newest fix to before `start`.
        checkpoints.filter(ts__gte=min(start, (state.newest_ts or EPOCH) + TS_RESOLUTION)).delete()
    elif state == load_state_before(run, end):
        checkpoints.filter(ts__gte=start, ts__lt=end).delete()
    else:
        checkpoints.filter(ts__gte=start, ts__lte=end).delete()
        Checkpoint.objects.create(vehicle_id=run.vehicle.id, ts=end, state=state)
        run.request_replay([end], replay.late_since)
    adjust_for_replay(run.progress.odometer, fixes, gps_change_km)


def run_replays(runs: Iterable[VehicleRun]) -> None:
    """Advance the requested replays within the batch's budget, the most recent request first."""
    requests = [(run, replay) for run in runs if (replay := run.progress.replay)]
    requests.sort(key=lambda request: request[1].late_since, reverse=True)
    budget = MAX_WINDOWS_PER_BATCH
    for run, replay in requests:
        for _ in range(min(budget, MAX_WINDOWS_PER_VEHICLE)):
            budget -= 1
            run.has_replayed = True
            replay_window(run, replay, run.progress.rules.newest_ts or EPOCH)
            if not replay.interval_starts:
                run.progress.replay = None
                break
