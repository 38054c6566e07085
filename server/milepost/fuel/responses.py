from datetime import date
from uuid import UUID

from milepost.common.structs import CamelStruct
from milepost.fuel import models
from milepost.fuel.consumption import Interval, calculate_consumption
from milepost.fuel.selectors import get_intervals_by_entry_id


class FuelEntry(CamelStruct):
    """For an electric vehicle, `litres` holds kWh. `distanceKm` is since the last full tank."""

    id: UUID
    vehicle_id: UUID
    date: date
    litres: float
    cost: float
    currency: str
    odometer_km: float
    is_full_tank: bool
    has_missed_fill: bool
    distance_km: float | None
    litres_per_100_km: float | None


class FuelEntryList(CamelStruct):
    results: list[FuelEntry]
    next: str | None


def build_entry(entry: models.FuelEntry, interval: Interval | None) -> FuelEntry:
    return FuelEntry(
        id=entry.id,
        vehicle_id=entry.vehicle_id,
        date=entry.date,
        litres=entry.litres,
        cost=float(entry.cost),
        currency=entry.currency,
        odometer_km=entry.odometer_km,
        is_full_tank=entry.is_full_tank,
        has_missed_fill=entry.has_missed_fill,
        distance_km=interval.distance_km if interval else None,
        litres_per_100_km=(
            calculate_consumption(interval.litres, interval.distance_km) if interval else None
        ),
    )


def build_entries(entries: list[models.FuelEntry]) -> list[FuelEntry]:
    intervals = get_intervals_by_entry_id(entries)
    return [build_entry(entry, intervals.get(entry.id)) for entry in entries]
