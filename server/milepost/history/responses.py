from datetime import datetime
from typing import Literal
from uuid import UUID

from milepost.common.structs import CamelStruct


class RoutePoint(CamelStruct, gc=False):
    ts: datetime
    lat: float
    lon: float
    speed_kmh: float


class Trip(CamelStruct):
    """`endTs` and `endAddress` are null while the trip is in progress.

    Linear interpolation in time between route points gives the position and the speed.
    """

    id: str
    vehicle_id: UUID
    start_ts: datetime
    end_ts: datetime | None
    distance_km: float
    max_speed_kmh: float
    start_address: str
    end_address: str | None
    route: list[RoutePoint]


class Stop(CamelStruct):
    """`isEngineRunning` is true if the ignition was on for most of the stop."""

    id: str
    vehicle_id: UUID
    start_ts: datetime
    end_ts: datetime
    lat: float
    lon: float
    address: str
    is_engine_running: bool


class SignalGap(CamelStruct):
    """A silence during which the vehicle moved."""

    id: str
    start_ts: datetime
    end_ts: datetime
    start_lat: float
    start_lon: float
    end_lat: float
    end_lon: float


class CurrentPause(CamelStruct):
    """The pause that the vehicle has not left yet. It becomes a stop on departure."""

    start_ts: datetime
    state: Literal["idle", "parked"]
    lat: float
    lon: float
    address: str


class HistoryTotals(CamelStruct):
    """The activity inside the range, counted as in reports: a trip is cut at the range's ends."""

    distance_km: float
    trip_count: int
    driving_seconds: int
    idle_seconds: int
    stop_count: int
    max_speed_kmh: float


class History(CamelStruct):
    """Everything that overlaps the range, oldest first."""

    trips: list[Trip]
    stops: list[Stop]
    gaps: list[SignalGap]
    current_pause: CurrentPause | None
    totals: HistoryTotals
