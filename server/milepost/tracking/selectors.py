from milepost.tracking.models import LiveState
from milepost.vehicles.models import Vehicle


def get_live_state(vehicle: Vehicle) -> LiveState:
    """Return the vehicle's live state, or an unsaved one if nothing was received from it yet."""
    try:
        return vehicle.live_state
    except LiveState.DoesNotExist:
        return LiveState(vehicle=vehicle)


def get_odometer_km(vehicle: Vehicle) -> float:
    return vehicle.entered_odometer_km
