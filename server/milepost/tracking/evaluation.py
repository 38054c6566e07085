"""Evaluates one batch of uploads, in the transaction that removes it from the outbox."""

import logging
from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db import transaction

from milepost.alerts.services import resolve_offline_alerts
from milepost.common.binary_protocol import use_binary_protocol
from milepost.fleets.models import Fleet
from milepost.geofences.index import GeofenceIndex, get_geofence_indexes
from milepost.history.rows import build_row, save_rows
from milepost.maintenance.services import check_plans
from milepost.tracking.alerting import save_alerts
from milepost.tracking.duplicates import drop_duplicates
from milepost.tracking.fixes import VehicleUpload
from milepost.tracking.live_states import save_live_states, update_snapshots
from milepost.tracking.locks import try_lock_shards
from milepost.tracking.models import Checkpoint, EvaluationState, FailedUpload, OutboxEntry
from milepost.tracking.outbox import build_replay_entry, claim_entries
from milepost.tracking.replay import run_replays
from milepost.tracking.selectors import select_odometer_km
from milepost.tracking.vehicle_run import VehicleRun
from milepost.vehicles.models import Vehicle
from milepost.vehicles.rows import load_vehicle_rows

logger = logging.getLogger(__name__)

STATE_FIELDS = [field.name for field in EvaluationState._meta.fields if not field.primary_key]


class Arrival(NamedTuple):
    fleet_id: UUID
    received_at: datetime
    upload: VehicleUpload


ArrivalsByVehicle = Mapping[UUID, list[Arrival]]


def save_timelines(runs: Collection[VehicleRun], indexes: Mapping[UUID, GeofenceIndex]) -> None:
    rows = [
        (run.fleet, build_row(run.vehicle.id, emitted_ts, record))
        for run in runs
        for emitted_ts, record in run.output.records
    ]
    save_rows(rows, indexes)
    Checkpoint.objects.bulk_create(
        Checkpoint(vehicle_id=run.vehicle.id, ts=ts, state=state)
        for run in runs
        for ts, state in run.output.checkpoints
    )
    EvaluationState.objects.bulk_create(
        [run.evaluation_state for run in runs],
        update_conflicts=True,
        unique_fields=["vehicle"],
        update_fields=STATE_FIELDS,
    )
    OutboxEntry.objects.bulk_create(
        build_replay_entry(run.fleet.id, run.vehicle.id, run.live_state.last_received_at)
        for run in runs
        if run.progress.replay and run.live_state.last_received_at
    )


def save_runs(runs: Collection[VehicleRun], indexes: Mapping[UUID, GeofenceIndex]) -> None:
    changed_odometers = {
        run.vehicle.id: run.progress.odometer.km
        for run in runs
        if run.progress.odometer.km != select_odometer_km(run.vehicle, run.live_state.snapshot)
    }
    save_timelines(runs, indexes)
    update_snapshots(runs, indexes)
    save_live_states([(run.vehicle, run.live_state) for run in runs])
    save_alerts(runs, indexes)
    if reconnections := {run.vehicle.id: run.reconnected_at for run in runs if run.reconnected_at}:
        resolve_offline_alerts(reconnections)
    check_plans(changed_odometers)


def evaluate_vehicles(arrivals_by_vehicle: ArrivalsByVehicle) -> None:
    """Apart from replays, the number of queries does not depend on the number of vehicles."""
    rows = load_vehicle_rows(Vehicle.objects.filter(id__in=arrivals_by_vehicle))
    states = EvaluationState.objects.in_bulk(arrivals_by_vehicle)
    fleet_ids = {arrivals[0].fleet_id for arrivals in arrivals_by_vehicle.values()}
    fleets, indexes = Fleet.objects.in_bulk(fleet_ids), get_geofence_indexes(fleet_ids)
    runs: dict[UUID, VehicleRun] = {}
    for vehicle, live_state in rows:
        fleet, state = fleets[vehicle.fleet_id], states.get(vehicle.id)
        runs[vehicle.id] = VehicleRun(vehicle, live_state, state, fleet, indexes[fleet.id])
    for vehicle_id, run in runs.items():
        for arrival in arrivals_by_vehicle[vehicle_id]:
            run.add_upload(arrival.upload, arrival.received_at)
    drop_duplicates(runs)
    for run in runs.values():
        run.apply_settings()
        run.sort_fixes()
    run_replays(runs.values())
    for run in runs.values():
        run.apply_new_fixes()
    save_runs(runs.values(), indexes)


def evaluate_or_set_aside(arrivals_by_vehicle: ArrivalsByVehicle) -> None:
    """After an error, bisect the vehicles, and keep the uploads of a failing one for a retry."""
    try:
        with transaction.atomic():
            evaluate_vehicles(arrivals_by_vehicle)
    except Exception:
        items = list(arrivals_by_vehicle.items())
        if len(items) > 1:
            evaluate_or_set_aside(dict(items[::2]))
            evaluate_or_set_aside(dict(items[1::2]))
            return
        [(vehicle_id, arrivals)] = items
        logger.exception("Evaluation of vehicle %s failed and will be retried.", vehicle_id)
        FailedUpload.objects.bulk_create(FailedUpload(**arrival._asdict()) for arrival in arrivals)


@transaction.atomic
@use_binary_protocol()
def evaluate_batch(shards: list[int]) -> list[int]:
    """Evaluate the next entries of the `shards` that no other worker holds. Return those shards."""
    locked_shards = try_lock_shards(shards)
    arrivals_by_vehicle: defaultdict[UUID, list[Arrival]] = defaultdict(list)
    for entry in claim_entries(locked_shards):
        for upload in entry.uploads:
            arrival = Arrival(entry.fleet_id, entry.received_at, upload)
            arrivals_by_vehicle[upload.vehicle_id].append(arrival)
    if arrivals_by_vehicle:
        evaluate_or_set_aside(arrivals_by_vehicle)
    return locked_shards
