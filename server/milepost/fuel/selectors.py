from collections.abc import Iterable, Iterator
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from milepost.fuel.consumption import Fill, Interval, match_intervals
from milepost.fuel.models import LOG_ORDER, FuelEntry


def get_fuel_entry(entry_id: UUID) -> FuelEntry:
    return get_object_or_404(FuelEntry.objects.select_related("vehicle__fleet"), id=entry_id)


def read_logs(entries: QuerySet[FuelEntry], *columns: str) -> Iterator[tuple[Any, ...]]:
    """Yield each vehicle's ID, then one list per column with the entries' values in log order.

    Arrays decode several times faster than a row per entry.
    """
    arrays = {f"{column}_array": ArrayAgg(column, order_by=LOG_ORDER) for column in columns}
    return iter(entries.values_list("vehicle_id").annotate(**arrays))


def group_fills_by_vehicle(entries: QuerySet[FuelEntry]) -> dict[UUID, list[Fill]]:
    return {
        vehicle_id: list(map(Fill, *arrays))
        for vehicle_id, *arrays in read_logs(entries, *Fill._fields)
    }


def get_intervals_by_entry_id(entries: Iterable[FuelEntry]) -> dict[UUID, Interval | None]:
    """Return the interval that each entry in the logs of the vehicles of `entries` closes."""
    logs = FuelEntry.objects.filter(vehicle_id__in={entry.vehicle_id for entry in entries})
    intervals: dict[UUID, Interval | None] = {}
    for _, entry_ids, *arrays in read_logs(logs, "id", *Fill._fields):
        intervals.update(zip(entry_ids, match_intervals(map(Fill, *arrays)), strict=True))
    return intervals
