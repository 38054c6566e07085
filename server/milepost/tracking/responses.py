from datetime import datetime
from typing import Literal, cast
from uuid import UUID

from django.utils import timezone

from milepost.common.structs import CamelStruct
from milepost.tracking.fixes import Fix, RejectionCode
from milepost.tracking.models import LiveState
from milepost.tracking.selectors import select_odometer_km
from milepost.vehicles.models import Vehicle
from milepost.vehicles.rows import VehicleRow


class LiveVehicle(CamelStruct):
    """The part of a vehicle that its tracker changes. A `position` event is an array of these."""

    id: UUID
    state: Literal["moving", "idle", "parked", "offline"]
    state_since: datetime | None
    last_fix_at: datetime | None
    last_received_at: datetime | None
    last_lat: float | None
    last_lon: float | None
    last_speed_kmh: float | None
    heading: int | None
    ignition: bool
    address: str | None
    odometer_km: float
    today_distance_km: float
    last_rejection_code: RejectionCode | None
    last_rejection_at: datetime | None


class Position(CamelStruct):
    vehicle_id: UUID
    ts: datetime
    lat: float
    lon: float
    speed_kmh: float | None
    heading: int | None
    ignition: bool | None
    odometer_km: float | None


class PositionList(CamelStruct):
    results: list[Position]
    next: str | None


def build_live_vehicle(vehicle: Vehicle | VehicleRow, live_state: LiveState) -> LiveVehicle:
    snapshot = live_state.snapshot
    return LiveVehicle(
        id=vehicle.id,
        state=snapshot.state if snapshot and live_state.is_online else "offline",
        state_since=snapshot.state_since if snapshot else None,
        last_fix_at=snapshot.ts if snapshot else None,
        last_received_at=live_state.last_received_at,
        last_lat=snapshot.lat if snapshot else None,
        last_lon=snapshot.lon if snapshot else None,
        last_speed_kmh=snapshot.speed_kmh if snapshot else None,
        heading=snapshot.heading if snapshot else None,
        ignition=snapshot.ignition if snapshot else False,
        address=snapshot.address if snapshot else None,
        odometer_km=select_odometer_km(vehicle, snapshot),
        today_distance_km=snapshot.get_today_distance_km(timezone.now()) if snapshot else 0,
        last_rejection_code=cast(RejectionCode, live_state.last_rejection_code) or None,
        last_rejection_at=live_state.last_rejection_at,
    )


def build_position(vehicle_id: UUID, fix: Fix) -> Position:
    return Position(
        vehicle_id=vehicle_id,
        ts=fix.ts,
        lat=fix.lat,
        lon=fix.lon,
        speed_kmh=fix.speed_kmh,
        heading=fix.heading,
        ignition=fix.ignition,
        odometer_km=fix.odometer_km,
    )
