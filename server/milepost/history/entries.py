"""Periods as readers use them. A tuple loads several times faster than a model instance.

Each field is named after the model field that it is read from. An unfinished period has no
address yet.
"""

from datetime import datetime
from typing import NamedTuple

from milepost.common.geometry import Point
from milepost.rules.records import RoutePoint


class TripEntry(NamedTuple):
    start_point: RoutePoint
    end_point: RoutePoint
    distance_km: float
    max_speed_kmh: float
    start_address: str | None
    end_address: str | None

    # The points hold the same values as the timestamp columns, which are therefore not loaded.
    @property
    def start_ts(self) -> datetime:
        return self.start_point.ts

    @property
    def end_ts(self) -> datetime:
        return self.end_point.ts


class StopEntry(NamedTuple):
    start_ts: datetime
    end_ts: datetime
    point: Point
    address: str | None
    idle_seconds: float


class IdleEntry(NamedTuple):
    start_ts: datetime
    end_ts: datetime


class GapEntry(NamedTuple):
    start_ts: datetime
    end_ts: datetime
    start_point: Point
    end_point: Point


Entry = TripEntry | StopEntry | IdleEntry | GapEntry
