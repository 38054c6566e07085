"""Reads trips' routes from their stored chunks and from the rule state."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Mapping
from datetime import datetime
from operator import attrgetter
from typing import Literal
from uuid import UUID

from django.db.models import Q

from milepost.history.entries import TripEntry
from milepost.history.models import RouteChunk
from milepost.history.timeline import Timeline
from milepost.rules.records import RoutePoint, RouteRecord

# The attribute to read from each chunk.
Resolution = Literal["points", "overview_points"]
# A vehicle's ID, and the start and end of a time range.
Span = tuple[UUID, datetime, datetime]

get_ts = attrgetter("ts")


def slice_points(points: list[RoutePoint], start: datetime, end: datetime) -> list[RoutePoint]:
    """Return the points strictly between `start` and `end`."""
    return points[bisect_right(points, start, key=get_ts) : bisect_left(points, end, key=get_ts)]


def build_route(trip: TripEntry, points: list[RoutePoint]) -> list[RoutePoint]:
    return [trip.start_point, *slice_points(points, trip.start_ts, trip.end_ts), trip.end_point]


def append_chunk(points: list[RoutePoint], chunk: list[RoutePoint]) -> None:
    """Skip any overlap with the previous chunk, which exists only during a concurrent write."""
    first = bisect_right(chunk, points[-1].ts, key=get_ts) if points else 0
    points += chunk[first:]


def load_points(
    timelines: Mapping[UUID, Timeline], spans: Iterable[Span], resolution: Resolution = "points"
) -> dict[UUID, list[RoutePoint]]:
    """Return each vehicle's points in time order, covering at least its `spans`, in one query."""
    points_by_vehicle: dict[UUID, list[RoutePoint]] = {vehicle_id: [] for vehicle_id in timelines}
    conditions = [
        Q(vehicle_id=vehicle_id, end_ts__gt=start, start_ts__lt=end)
        for vehicle_id, start, end in spans
    ]
    if not conditions:
        return points_by_vehicle
    chunks = RouteChunk.objects.filter(Q(*conditions, _connector=Q.OR)).order_by("end_ts")
    for vehicle_id, chunk in chunks.values_list("vehicle_id", resolution):
        append_chunk(points_by_vehicle[vehicle_id], chunk)
    for vehicle_id, timeline in timelines.items():
        for record in timeline.present.records:
            if isinstance(record, RouteRecord):
                append_chunk(points_by_vehicle[vehicle_id], getattr(record, resolution))
    return points_by_vehicle
