from dataclasses import dataclass
from datetime import datetime
from typing import TYPE_CHECKING
from uuid import UUID
from zoneinfo import ZoneInfo

from milepost.vehicles.schedule import Schedule

if TYPE_CHECKING:
    from milepost.geofences.index import GeofenceIndex


@dataclass(frozen=True, slots=True)
class AlertSettings:
    """What an owner configured. A `since` value is the earliest arrival that the setting covers."""

    vehicle_id: UUID
    time_zone: ZoneInfo
    speed_limit_kmh: float
    speed_limit_since: datetime
    schedule: Schedule | None
    schedule_since: datetime
    geofences: "GeofenceIndex"
