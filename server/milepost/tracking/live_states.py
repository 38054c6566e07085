"""Builds, stores and publishes what the live map shows."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from milepost.geofences.addresses import find_addresses
from milepost.geofences.index import GeofenceIndex
from milepost.history.days import list_day_boundaries, load_activity
from milepost.realtime.events import publish_fleet_event
from milepost.tracking.models import LiveState
from milepost.tracking.responses import LiveVehicle, build_live_vehicle
from milepost.tracking.snapshot import Snapshot
from milepost.tracking.vehicle_run import VehicleRun
from milepost.vehicles.rows import VehicleRow

LIVE_STATE_FIELDS = [field.name for field in LiveState._meta.fields if not field.primary_key]


def measure_day_distances(
    runs: Collection[VehicleRun], day_start: datetime, day_end: datetime
) -> dict[UUID, float]:
    """Add each run's new distance to its total for the day, or else read the day's trips."""
    distances_km, states_to_measure = {}, {}
    for run in runs:
        snapshot, newest_ts = run.live_state.snapshot, run.progress.rules.newest_ts
        if newest_ts is None or newest_ts < day_start:
            distances_km[run.vehicle.id] = 0.0
        elif (
            snapshot
            and snapshot.day_end == day_end
            and not run.has_replayed
            and run.previous_newest_ts
            and day_start <= run.previous_newest_ts <= newest_ts < day_end
        ):
            distances_km[run.vehicle.id] = max(snapshot.day_distance_km + run.added_distance_km, 0)
        else:
            states_to_measure[run.vehicle.id] = run.progress.rules
    for vehicle_id, [activity] in load_activity(states_to_measure, [day_start, day_end]).items():
        distances_km[vehicle_id] = activity.distance_km
    return distances_km


def build_snapshot(run: VehicleRun, day_distance_km: float, day_end: datetime) -> Snapshot | None:
    marker, odometer = run.progress.rules.marker, run.progress.odometer
    sample = marker.sample
    if sample is None:
        return None
    return Snapshot(
        ts=sample.ts,
        lat=sample.lat,
        lon=sample.lon,
        speed_kmh=sample.speed_kmh,
        heading=sample.heading,
        ignition=sample.ignition,
        state=sample.motion_state,
        state_since=marker.state_since or sample.ts,
        odometer_km=odometer.km,
        odometer_entered_at=odometer.entered_at,
        day_distance_km=day_distance_km,
        day_end=day_end,
    )


def update_snapshots(runs: Collection[VehicleRun], indexes: Mapping[UUID, GeofenceIndex]) -> None:
    """Call this once the runs' records are stored."""
    runs_by_time_zone: defaultdict[str, list[VehicleRun]] = defaultdict(list)
    for run in runs:
        runs_by_time_zone[run.fleet.time_zone].append(run)
    for time_zone_name, local_runs in runs_by_time_zone.items():
        time_zone = ZoneInfo(time_zone_name)
        day_start, day_end = list_day_boundaries(timezone.localdate(None, time_zone), 1, time_zone)
        distances_km = measure_day_distances(local_runs, day_start, day_end)
        for run in local_runs:
            run.live_state.snapshot = build_snapshot(run, distances_km[run.vehicle.id], day_end)
    locations = [(run.fleet, snapshot) for run in runs if (snapshot := run.live_state.snapshot)]
    for (_, snapshot), address in zip(locations, find_addresses(locations, indexes), strict=True):
        snapshot.address = address


def save_live_states(rows: Collection[tuple[VehicleRow, LiveState]]) -> None:
    # An upsert is 25 times faster than bulk_update.
    LiveState.objects.bulk_create(
        [live_state for _, live_state in rows],
        update_conflicts=True,
        unique_fields=["vehicle"],
        update_fields=LIVE_STATE_FIELDS,
    )
    payloads_by_fleet: defaultdict[UUID, list[LiveVehicle]] = defaultdict(list)
    for vehicle, live_state in rows:
        payloads_by_fleet[vehicle.fleet_id].append(build_live_vehicle(vehicle, live_state))
    for fleet_id, payloads in payloads_by_fleet.items():
        publish_fleet_event(fleet_id, "position", payloads)
