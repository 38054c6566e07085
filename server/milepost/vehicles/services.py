from typing import Any

from django.db import IntegrityError, transaction
from django.utils import timezone

from milepost.common.errors import Conflict
from milepost.maintenance.services import recheck_vehicle_plans
from milepost.realtime.events import publish_resource_change
from milepost.vehicles.models import Vehicle


class DuplicateDeviceId(Conflict):
    default_code = "duplicate_device_id"
    default_detail = "This tracker is already registered"


def save_vehicle(vehicle: Vehicle, update_fields: list[str] | None = None) -> None:
    # Row-level security hides other fleets' device IDs, so only the constraint sees a duplicate.
    try:
        with transaction.atomic():
            vehicle.save(update_fields=update_fields)
    except IntegrityError as error:
        raise DuplicateDeviceId from error
    publish_resource_change(vehicle.fleet_id, "vehicles")


def create_vehicle(fields: dict[str, Any]) -> Vehicle:
    vehicle = Vehicle(**fields)
    save_vehicle(vehicle)
    return vehicle


def update_vehicle(vehicle: Vehicle, fields: dict[str, Any]) -> None:
    if "entered_odometer_km" in fields:
        fields = {**fields, "odometer_entered_at": timezone.now()}
    for name, value in fields.items():
        setattr(vehicle, name, value)
    save_vehicle(vehicle, update_fields=list(fields))
    if "entered_odometer_km" in fields:
        recheck_vehicle_plans(vehicle)


def delete_vehicle(vehicle: Vehicle) -> None:
    """Hide the vehicle and free its device ID. A nightly task purges its data after 30 days."""
    update_vehicle(vehicle, {"deleted_at": timezone.now()})
