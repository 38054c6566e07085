"""The one fix type that every tracker format converts to."""

from datetime import datetime
from typing import Literal
from uuid import UUID

import msgspec

RejectionCode = Literal[
    "unknown_device", "invalid_coordinates", "future_timestamp", "expired_timestamp", "invalid_fix"
]


class Fix(msgspec.Struct, array_like=True, frozen=True, gc=False):
    """A position as the tracker reported it. None means that the tracker omitted the value."""

    ts: datetime
    received_at: datetime
    lat: float
    lon: float
    speed_kmh: float | None = None
    heading: int | None = None
    ignition: bool | None = None
    odometer_km: float | None = None
    # True for a phone, whose odometer is its own counter and never the vehicle's.
    has_relative_odometer: bool = False


class VehicleUpload(msgspec.Struct, array_like=True):
    """What one ingest commit received for one vehicle, in arrival order.

    An upload with no fixes and no rejection code is a heartbeat.
    """

    vehicle_id: UUID
    fixes: list[Fix] = []
    rejection_code: RejectionCode | None = None
