"""What the rules produce."""

from datetime import datetime
from uuid import UUID

import msgspec

from milepost.alerts.drafts import AlertDetails, AlertType
from milepost.rules.samples import Sample


class RoutePoint(msgspec.Struct, array_like=True, frozen=True, gc=False):
    ts: datetime
    lat: float
    lon: float
    speed_kmh: float
    # The trip's GPS distance up to this point.
    distance_km: float


class TripRecord(msgspec.Struct, frozen=True):
    start: RoutePoint
    end: RoutePoint
    distance_km: float
    max_speed_kmh: float


class StopRecord(msgspec.Struct, array_like=True, frozen=True):
    arrival: Sample
    departure: Sample
    idle_seconds: float


class GapRecord(msgspec.Struct, frozen=True):
    start: Sample
    end: Sample


class IdleRecord(msgspec.Struct, frozen=True):
    start_ts: datetime
    end_ts: datetime


class RouteRecord(msgspec.Struct, frozen=True):
    points: list[RoutePoint]
    # A coarser subset, for long ranges.
    overview_points: list[RoutePoint]


Record = TripRecord | StopRecord | GapRecord | IdleRecord | RouteRecord


class AlertEvent(msgspec.Struct, frozen=True, kw_only=True):
    type: AlertType
    sample: Sample
    # The latest arrival among the triggering fixes. It tells a replay whether one of them is late.
    triggered_at: datetime
    details: AlertDetails
    value: float | None = None
    geofence_id: UUID | None = None
    # True when the event only raises the value of the current overspeed alert.
    is_new_peak: bool = False


def build_route_point(sample: Sample, distance_km: float) -> RoutePoint:
    return RoutePoint(sample.ts, sample.lat, sample.lon, sample.speed_kmh, distance_km)
