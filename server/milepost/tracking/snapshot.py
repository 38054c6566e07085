from datetime import datetime

import msgspec

from milepost.rules.samples import MotionState


class Snapshot(msgspec.Struct, array_like=True, gc=False):
    """What the live map shows of a vehicle."""

    ts: datetime
    lat: float
    lon: float
    speed_kmh: float
    heading: int | None
    ignition: bool
    state: MotionState
    state_since: datetime
    address: str | None = None
    odometer_km: float = 0
    # The owner's entry from which `odometer_km` counts. A newer entry replaces it.
    odometer_entered_at: datetime | None = None
    # The distance on the fleet's local day that ends at `day_end`.
    day_distance_km: float = 0
    day_end: datetime | None = None

    def get_today_distance_km(self, now: datetime) -> float:
        return self.day_distance_km if self.day_end and now < self.day_end else 0
