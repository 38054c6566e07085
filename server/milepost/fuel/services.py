from typing import Any

from rest_framework.exceptions import ValidationError

from milepost.common.units import Units
from milepost.fuel.models import FuelEntry
from milepost.fuel.selectors import get_fuel_entry
from milepost.realtime.events import publish_resource_change
from milepost.vehicles.models import Vehicle
from milepost.vehicles.records import (
    find_stored_record,
    insert_record,
    lock_vehicle_records,
    mark_deleted,
    validate_past_date,
)


def build_odometer_error(comparison: str, neighbour: FuelEntry, units: Units) -> ValidationError:
    reading = f"{neighbour.odometer_km / units.km_per_distance_unit:,.1f}".removesuffix(".0")
    day = f"{neighbour.date:%b} {neighbour.date.day}, {neighbour.date.year}"
    message = f"The odometer cannot be {comparison} {reading} {units.distance}, logged on {day}."
    return ValidationError({"odometerKm": message})


def validate_entry(entry: FuelEntry, units: Units, *, is_new: bool) -> None:
    """Require a past date, and an odometer between those of the neighbouring entries."""
    validate_past_date(entry.date, entry.vehicle.fleet, "date")
    others = FuelEntry.objects.filter(vehicle=entry.vehicle).exclude(id=entry.id)
    following = others.filter(date__gt=entry.date).order_by("odometer_km").first()
    # The newest entry also follows those of its own day. Any other is sorted in by its odometer.
    earlier = others if is_new and following is None else others.filter(date__lt=entry.date)
    previous = earlier.order_by("odometer_km").last()
    if previous and entry.odometer_km < previous.odometer_km:
        raise build_odometer_error("below", previous, units)
    if following and entry.odometer_km > following.odometer_km:
        raise build_odometer_error("above", following, units)


def create_fuel_entry(
    vehicle: Vehicle, fields: dict[str, Any], units: Units
) -> tuple[FuelEntry, bool]:
    """Return the entry, and False if an earlier request with the same ID created it."""
    entry = FuelEntry(vehicle=vehicle, **fields)
    if stored_entry := find_stored_record(entry):
        return stored_entry, False
    validate_entry(entry, units, is_new=True)
    insert_record(entry)
    publish_resource_change(vehicle.fleet_id, "fuel")
    return entry, True


def update_fuel_entry(unlocked_entry: FuelEntry, fields: dict[str, Any], units: Units) -> FuelEntry:
    lock_vehicle_records(unlocked_entry.vehicle)
    entry = get_fuel_entry(unlocked_entry.id)
    for name, value in fields.items():
        setattr(entry, name, value)
    validate_entry(entry, units, is_new=False)
    entry.save(update_fields=list(fields))
    publish_resource_change(entry.vehicle.fleet_id, "fuel")
    return entry


def delete_fuel_entry(entry: FuelEntry) -> None:
    lock_vehicle_records(entry.vehicle)
    mark_deleted(entry)
    publish_resource_change(entry.vehicle.fleet_id, "fuel")
