"""Joins vehicles' stored periods with the unfinished ones of their rule states."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from operator import attrgetter
from typing import TypeVar
from uuid import UUID

from django.utils import timezone

from milepost.history.models import IdlePeriod, Period, Stop, Trip
from milepost.history.rows import build_row
from milepost.rules.engine import RuleState
from milepost.rules.present import Present, get_present

PeriodT = TypeVar("PeriodT", bound=Period)


@dataclass
class Timeline:
    """One vehicle's periods that overlap a range. Each list is in time order."""

    present: Present
    trips: list[Trip]
    stops: list[Stop]
    idle_periods: list[IdlePeriod]


def load_periods(
    model: type[PeriodT], presents: Mapping[UUID, Present], start: datetime, end: datetime
) -> dict[UUID, list[PeriodT]]:
    """Return each vehicle's periods of one kind that overlap the range, in time order."""
    stored = model._default_manager.filter(
        vehicle_id__in=presents, end_ts__gt=start, start_ts__lt=end
    )
    # A period can be present twice while evaluation completes it or a replay rewrites it.
    rows_by_start: defaultdict[UUID, dict[datetime, PeriodT]] = defaultdict(dict)
    for row in stored:
        rows_by_start[row.vehicle_id][row.start_ts] = row
    for vehicle_id, present in presents.items():
        for record in present.records:
            unsaved = build_row(vehicle_id, end, record)
            if isinstance(unsaved, model) and unsaved.end_ts > start and unsaved.start_ts < end:
                rows_by_start[vehicle_id].setdefault(unsaved.start_ts, unsaved)
    return {
        vehicle_id: sorted(rows_by_start[vehicle_id].values(), key=attrgetter("start_ts"))
        for vehicle_id in presents
    }


def load_timelines(
    states: Mapping[UUID, RuleState], start: datetime, end: datetime
) -> dict[UUID, Timeline]:
    now = timezone.now()
    presents = {vehicle_id: get_present(state, now) for vehicle_id, state in states.items()}
    trips = load_periods(Trip, presents, start, end)
    stops = load_periods(Stop, presents, start, end)
    idle_periods = load_periods(IdlePeriod, presents, start, end)
    return {
        vehicle_id: Timeline(
            present, trips[vehicle_id], stops[vehicle_id], idle_periods[vehicle_id]
        )
        for vehicle_id, present in presents.items()
    }
