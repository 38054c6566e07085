from collections.abc import Collection
from uuid import UUID

from milepost.rules.engine import RuleState
from milepost.tracking.models import EvaluationState, LiveState
from milepost.tracking.snapshot import Snapshot
from milepost.vehicles.models import Vehicle
from milepost.vehicles.rows import VehicleRow


def get_live_state(vehicle: Vehicle) -> LiveState:
    """Return the vehicle's live state, or an unsaved one if nothing was received from it yet."""
    try:
        return vehicle.live_state
    except LiveState.DoesNotExist:
        return LiveState(vehicle=vehicle)


def get_odometer_km(vehicle: Vehicle) -> float:
    return select_odometer_km(vehicle, get_live_state(vehicle).snapshot)


def select_odometer_km(vehicle: Vehicle | VehicleRow, snapshot: Snapshot | None) -> float:
    """Return the owner's latest entry, until evaluation counts on from it."""
    if snapshot and snapshot.odometer_entered_at == vehicle.odometer_entered_at:
        return snapshot.odometer_km
    return vehicle.entered_odometer_km


def load_rule_states(vehicle_ids: Collection[UUID]) -> dict[UUID, RuleState]:
    """Return a state for each of `vehicle_ids`: the initial one if the vehicle has no fix."""
    rows = EvaluationState.objects.filter(vehicle_id__in=vehicle_ids)
    stored = dict(rows.values_list("vehicle_id", "progress"))
    return {
        vehicle_id: stored[vehicle_id].rules if vehicle_id in stored else RuleState()
        for vehicle_id in vehicle_ids
    }
