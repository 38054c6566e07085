"""Totals a timeline over consecutive windows, for History, daily summaries and the live map."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from operator import attrgetter
from typing import Any
from uuid import UUID

from milepost.history.entries import Entry, TripEntry
from milepost.history.routes import build_route, get_ts, load_points, slice_points
from milepost.history.timeline import Timeline
from milepost.rules.records import RoutePoint


@dataclass
class Activity:
    """A trip or a stop counts in the window where it starts. Distance and time are split."""

    distance_km: float = 0
    trip_count: int = 0
    # The time in trips, less the stops within them.
    driving_seconds: float = 0
    idle_seconds: float = 0
    stop_count: int = 0
    max_speed_kmh: float = 0

    def get_totals(self) -> dict[str, Any]:
        """Return the fields with whole seconds, as History and the daily summaries hold them."""
        return vars(self) | {
            "driving_seconds": round(self.driving_seconds),
            "idle_seconds": round(self.idle_seconds),
        }


def split_period(
    period: Entry, boundaries: Sequence[datetime]
) -> Iterator[tuple[int, datetime, datetime]]:
    """Yield the index of each window that `period` overlaps, with the overlap's start and end."""
    first = max(bisect_right(boundaries, period.start_ts) - 1, 0)
    last = min(bisect_left(boundaries, period.end_ts), len(boundaries) - 1)
    for index in range(first, last):
        yield (
            index,
            max(period.start_ts, boundaries[index]),
            min(period.end_ts, boundaries[index + 1]),
        )


def crosses_boundary(trip: TripEntry, boundaries: Sequence[datetime]) -> bool:
    return bisect_right(boundaries, trip.start_ts) != bisect_left(boundaries, trip.end_ts)


def interpolate_route(route: list[RoutePoint], ts: datetime) -> tuple[float, float]:
    """Return the GPS distance and the speed at `ts`, which lies within the route."""
    index = max(bisect_left(route, ts, key=get_ts), 1)
    before, after = route[index - 1], route[index]
    fraction = (ts - before.ts) / (after.ts - before.ts)
    return (
        before.distance_km + fraction * (after.distance_km - before.distance_km),
        before.speed_kmh + fraction * (after.speed_kmh - before.speed_kmh),
    )


def measure_part(
    trip: TripEntry, route: list[RoutePoint], start: datetime, end: datetime
) -> tuple[float, float]:
    """Return the distance and the top speed of the part of `trip` from `start` to `end`."""
    start_km, start_speed = interpolate_route(route, start)
    end_km, end_speed = interpolate_route(route, end)
    if gps_distance_km := trip.end_point.distance_km:
        share = (end_km - start_km) / gps_distance_km
    else:
        share = (end - start) / (trip.end_ts - trip.start_ts)
    inner = slice_points(route, start, end)
    speeds = [start_speed, end_speed, *(point.speed_kmh for point in inner)]
    return share * trip.distance_km, max(speeds)


def is_within_trip(period: Entry, trips: list[TripEntry]) -> bool:
    index = bisect_right(trips, period.start_ts, key=attrgetter("start_ts")) - 1
    return index >= 0 and period.end_ts <= trips[index].end_ts


def measure_timeline(
    timeline: Timeline, points: list[RoutePoint], boundaries: Sequence[datetime]
) -> list[Activity]:
    """`points` must cover the trips that cross a boundary."""
    windows = [Activity() for _ in boundaries[1:]]
    for trip in timeline.trips:
        route = build_route(trip, points) if crosses_boundary(trip, boundaries) else None
        for index, start, end in split_period(trip, boundaries):
            distance_km, max_speed_kmh = trip.distance_km, trip.max_speed_kmh
            if route:
                distance_km, max_speed_kmh = measure_part(trip, route, start, end)
            window = windows[index]
            window.distance_km += distance_km
            window.max_speed_kmh = max(window.max_speed_kmh, max_speed_kmh)
            window.driving_seconds += (end - start).total_seconds()
            window.trip_count += start == trip.start_ts
    for stop in timeline.stops:
        for index, start, end in split_period(stop, boundaries):
            windows[index].stop_count += start == stop.start_ts
            if is_within_trip(stop, timeline.trips):
                windows[index].driving_seconds -= (end - start).total_seconds()
    for idle_period in timeline.idle_periods:
        for index, start, end in split_period(idle_period, boundaries):
            windows[index].idle_seconds += (end - start).total_seconds()
    return windows


def measure_activity(
    timelines: Mapping[UUID, Timeline], boundaries: Sequence[datetime]
) -> dict[UUID, list[Activity]]:
    """Return each vehicle's totals between consecutive `boundaries`."""
    spans = [
        (vehicle_id, trip.start_ts, trip.end_ts)
        for vehicle_id, timeline in timelines.items()
        for trip in timeline.trips
        if crosses_boundary(trip, boundaries)
    ]
    points_by_vehicle = load_points(timelines, spans)
    return {
        vehicle_id: measure_timeline(timeline, points_by_vehicle[vehicle_id], boundaries)
        for vehicle_id, timeline in timelines.items()
    }
