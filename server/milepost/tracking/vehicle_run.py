"""One vehicle's part of a batch. Nothing here does I/O."""

from collections.abc import Iterable
from datetime import datetime
from zoneinfo import ZoneInfo

from django.utils import timezone

from milepost.fleets.models import Fleet
from milepost.geofences.index import GeofenceIndex
from milepost.rules.engine import (
    CHECKPOINT_INTERVAL,
    RuleOutput,
    RuleState,
    apply_fix,
    get_interval_start,
)
from milepost.rules.future_fixes import is_ignored, register_arrival
from milepost.rules.odometer import advance_odometer, correct_odometer
from milepost.rules.open_trip import get_distance_km
from milepost.rules.present import get_unfinished_since
from milepost.rules.records import AlertEvent, TripRecord
from milepost.rules.settings import AlertSettings
from milepost.tracking.fixes import Fix, VehicleUpload
from milepost.tracking.models import EvaluationState, LiveState
from milepost.tracking.progress import KnownSettings, Progress, Replay
from milepost.vehicles.rows import VehicleRow


def build_initial_state(vehicle: VehicleRow) -> EvaluationState:
    settings = KnownSettings(vehicle.device_id, vehicle.speed_limit_kmh, vehicle.schedule)
    return EvaluationState(vehicle_id=vehicle.id, progress=Progress(settings))


def get_open_distance_km(state: RuleState) -> float:
    trip = state.trips.confirmed_trip
    return get_distance_km(trip) if trip else 0


def is_active(state: RuleState) -> bool:
    return bool(state.trips.confirmed_trip or state.idling.since or state.outliers.suspect)


class VehicleRun:
    def __init__(
        self,
        vehicle: VehicleRow,
        live_state: LiveState,
        evaluation_state: EvaluationState | None,
        fleet: Fleet,
        geofences: GeofenceIndex,
    ) -> None:
        self.vehicle, self.fleet, self.geofences = vehicle, fleet, geofences
        self.live_state = live_state
        self.evaluation_state = evaluation_state or build_initial_state(vehicle)
        self.progress: Progress = self.evaluation_state.progress
        self.previous_newest_ts = self.progress.rules.newest_ts
        # In arrival order, until `sort_fixes` leaves only the new ones, in time order.
        self.fixes: dict[datetime, Fix] = {}
        self.output = RuleOutput()
        self.replayed_events: list[AlertEvent] = []
        self.has_replayed = False
        # The distance that new fixes added to trips.
        self.added_distance_km = 0.0
        self.reconnected_at: datetime | None = None

    def add_upload(self, upload: VehicleUpload, received_at: datetime) -> None:
        live_state = self.live_state
        for fix in upload.fixes:
            self.fixes.setdefault(fix.ts, fix)
        if upload.rejection_code and received_at >= (live_state.last_rejection_at or received_at):
            live_state.last_rejection_code = upload.rejection_code
            live_state.last_rejection_at = received_at
        last_received_at = live_state.last_received_at
        # A retried upload and the continuation of a replay are no sign of the tracker.
        is_newest = last_received_at is None or received_at > last_received_at
        if is_newest and (upload.fixes or not upload.rejection_code):
            if last_received_at and not live_state.is_online:
                self.reconnected_at = received_at
            live_state.is_online, live_state.last_received_at = True, received_at

    def apply_settings(self) -> None:
        """Take over the owner's edits. They cover the fixes from this batch on."""
        vehicle, known, odometer = self.vehicle, self.progress.settings, self.progress.odometer
        if vehicle.device_id != known.device_id:
            known.device_id, odometer.accepted = vehicle.device_id, None
        if vehicle.odometer_entered_at != odometer.entered_at:
            correct_odometer(odometer, vehicle.entered_odometer_km, vehicle.odometer_entered_at)
        if not self.fixes:
            return
        since = min(fix.received_at for fix in self.fixes.values())
        if vehicle.speed_limit_kmh != known.speed_limit_kmh:
            known.speed_limit_kmh, known.speed_limit_since = vehicle.speed_limit_kmh, since
        if (schedule := vehicle.schedule) != known.schedule:
            known.schedule, known.schedule_since = schedule, since

    def get_alert_settings(self) -> AlertSettings:
        known = self.progress.settings
        return AlertSettings(
            self.vehicle.id,
            ZoneInfo(self.fleet.time_zone),
            known.speed_limit_kmh,
            known.speed_limit_since,
            known.schedule,
            known.schedule_since,
            self.geofences,
        )

    def request_replay(self, interval_starts: Iterable[datetime], late_since: datetime) -> None:
        replay = self.progress.replay = self.progress.replay or Replay([], late_since)
        replay.interval_starts = sorted({*replay.interval_starts, *interval_starts})
        replay.late_since = min(replay.late_since, late_since)

    def sort_fixes(self) -> None:
        """Request a replay for late fixes, and for future-dated ones that are now ignored."""
        progress, newest_ts = self.progress, self.previous_newest_ts
        for fix in self.fixes.values():
            progress.max_ts = max(progress.max_ts, fix.ts)
            ignored = register_arrival(progress.future_fixes, fix)
            if ignored and newest_ts and ignored.first_ts <= newest_ts:
                start = get_interval_start(ignored.first_ts)
                count = (min(ignored.last_ts, newest_ts) - start) // CHECKPOINT_INTERVAL + 1
                starts = (start + index * CHECKPOINT_INTERVAL for index in range(count))
                self.request_replay(starts, fix.received_at)
        used = [fix for fix in self.fixes.values() if not is_ignored(progress.future_fixes, fix)]
        if late := [fix for fix in used if newest_ts and fix.ts <= newest_ts]:
            starts_of_late = {get_interval_start(fix.ts) for fix in late}
            self.request_replay(starts_of_late, min(fix.received_at for fix in late))
        new = {fix.ts: fix for fix in used if not newest_ts or fix.ts > newest_ts}
        self.fixes = {ts: new[ts] for ts in sorted(new)}

    def mark_summaries_stale(self, start: datetime, end: datetime) -> None:
        state = self.evaluation_state
        state.stale_start_ts = min(start, state.stale_start_ts or start)
        state.stale_end_ts = max(end, state.stale_end_ts or end)
        state.stale_marked_at = state.stale_marked_at or timezone.now()

    def apply_new_fixes(self) -> None:
        if not self.fixes:
            return
        state, odometer, output = self.progress.rules, self.progress.odometer, self.output
        settings = self.get_alert_settings()
        changed_since = get_unfinished_since(state) or min(self.fixes)
        replayed_record_count, open_distance_km = len(output.records), get_open_distance_km(state)
        for fix in self.fixes.values():
            advance_odometer(odometer, fix, apply_fix(state, fix, settings, output))
        records = [record for _, record in output.records[replayed_record_count:]]
        ended_km = sum(record.distance_km for record in records if isinstance(record, TripRecord))
        self.added_distance_km = ended_km + get_open_distance_km(state) - open_distance_km
        if records or is_active(state):
            self.mark_summaries_stale(changed_since, max(self.fixes))
