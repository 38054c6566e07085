from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from milepost.fuel.consumption import Fill, Interval, find_intervals
from milepost.fuel.models import LOG_ORDER, FuelEntry


def get_fuel_entry(entry_id: UUID) -> FuelEntry:
    return get_object_or_404(FuelEntry.objects.select_related("vehicle__fleet"), id=entry_id)


def group_fills_by_vehicle(entries: QuerySet[FuelEntry]) -> dict[UUID, list[Fill]]:
    fills_by_vehicle_id: defaultdict[UUID, list[Fill]] = defaultdict(list)
    for fill in map(Fill._make, entries.order_by(*LOG_ORDER).values_list(*Fill._fields)):
        fills_by_vehicle_id[fill.vehicle_id].append(fill)
    return dict(fills_by_vehicle_id)


def get_intervals_by_entry_id(entries: Iterable[FuelEntry]) -> dict[UUID, Interval]:
    """Return the intervals of the vehicles of `entries`, by the ID of the closing entry."""
    logs = FuelEntry.objects.filter(vehicle_id__in={entry.vehicle_id for entry in entries})
    return {
        interval.closing_fill.id: interval
        for fills in group_fills_by_vehicle(logs).values()
        for interval in find_intervals(fills)
    }
