"""Joins vehicles' stored periods with the unfinished ones of their rule states."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from operator import attrgetter
from typing import TypeVar
from uuid import UUID

from django.utils import timezone

from milepost.history.entries import GapEntry, IdleEntry, StopEntry, TripEntry
from milepost.history.models import IdlePeriod, Period, Stop, Trip
from milepost.history.rows import build_row
from milepost.rules.engine import RuleState
from milepost.rules.present import Present, get_present

EntryT = TypeVar("EntryT", TripEntry, StopEntry, IdleEntry, GapEntry)


@dataclass
class Timeline:
    """One vehicle's periods that overlap a range. Each list is in time order."""

    vehicle_id: UUID
    present: Present
    trips: list[TripEntry]
    stops: list[StopEntry]
    idle_periods: list[IdleEntry]


def load_entries(
    model: type[Period],
    entry_type: type[EntryT],
    presents: Mapping[UUID, Present],
    start: datetime,
    end: datetime,
) -> dict[UUID, list[EntryT]]:
    """Return each vehicle's periods of one kind that overlap the range, in time order."""
    stored = model._default_manager.filter(
        vehicle_id__in=presents, end_ts__gt=start, start_ts__lt=end
    )
    # A period can be present twice while evaluation completes it or a replay rewrites it.
    entries_by_start: defaultdict[UUID, dict[datetime, EntryT]] = defaultdict(dict)
    for vehicle_id, *values in stored.values_list("vehicle_id", *entry_type._fields):
        entry = entry_type._make(values)
        entries_by_start[vehicle_id][entry.start_ts] = entry
    for vehicle_id, present in presents.items():
        for record in present.records:
            row = build_row(vehicle_id, end, record)
            if isinstance(row, model) and row.end_ts > start and row.start_ts < end:
                entry = entry_type._make(getattr(row, name) for name in entry_type._fields)
                entries_by_start[vehicle_id].setdefault(entry.start_ts, entry)
    return {
        vehicle_id: sorted(entries_by_start[vehicle_id].values(), key=attrgetter("start_ts"))
        for vehicle_id in presents
    }


def load_timelines(
    states: Mapping[UUID, RuleState], start: datetime, end: datetime
) -> dict[UUID, Timeline]:
    now = timezone.now()
    presents = {vehicle_id: get_present(state, now) for vehicle_id, state in states.items()}
    trips = load_entries(Trip, TripEntry, presents, start, end)
    stops = load_entries(Stop, StopEntry, presents, start, end)
    idle_periods = load_entries(IdlePeriod, IdleEntry, presents, start, end)
    return {
        vehicle_id: Timeline(
            vehicle_id, present, trips[vehicle_id], stops[vehicle_id], idle_periods[vehicle_id]
        )
        for vehicle_id, present in presents.items()
    }
