"""Joins vehicles' stored periods with the unfinished ones of their rule states."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from operator import attrgetter
from typing import TypeVar
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from milepost.history.models import IdlePeriod, Period, RouteChunk, Stop, Trip
from milepost.history.rows import build_row
from milepost.rules.engine import RuleState
from milepost.rules.present import Present, get_present
from milepost.rules.records import RoutePoint, RouteRecord

PeriodT = TypeVar("PeriodT", bound=Period)
get_ts = attrgetter("ts")


@dataclass
class Timeline:
    """One vehicle's periods that overlap a range. Each list is in time order."""

    present: Present
    trips: list[Trip]
    stops: list[Stop]
    idle_periods: list[IdlePeriod]
    # Covers only the trips for which `load_routes` was called.
    points: list[RoutePoint] = field(default_factory=list)

    def get_route(self, trip: Trip) -> list[RoutePoint]:
        first = bisect_right(self.points, trip.start_ts, key=get_ts)
        last = bisect_left(self.points, trip.end_ts, key=get_ts)
        return [trip.start_point, *self.points[first:last], trip.end_point]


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


def load_routes(timelines: Mapping[UUID, Timeline], is_needed: Callable[[Trip], bool]) -> None:
    """Fill `points` from each vehicle's first needed trip to its last, in one query."""
    conditions = []
    for vehicle_id, timeline in timelines.items():
        if trips := [trip for trip in timeline.trips if is_needed(trip)]:
            start, end = trips[0].start_ts, trips[-1].end_ts
            conditions.append(Q(vehicle_id=vehicle_id, end_ts__gt=start, start_ts__lt=end))
    if not conditions:
        return
    chunks = RouteChunk.objects.filter(Q(*conditions, _connector=Q.OR)).order_by("end_ts")
    for vehicle_id, points in chunks.values_list("vehicle_id", "points"):
        append_points(timelines[vehicle_id], points)
    for timeline in timelines.values():
        for record in timeline.present.records:
            if isinstance(record, RouteRecord):
                append_points(timeline, record.points)


def append_points(timeline: Timeline, points: list[RoutePoint]) -> None:
    """Skip any overlap with the previous chunk, which exists only during a concurrent write."""
    first = bisect_right(points, timeline.points[-1].ts, key=get_ts) if timeline.points else 0
    timeline.points += points[first:]
