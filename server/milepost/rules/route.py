from datetime import datetime

import msgspec


class RoutePoint(msgspec.Struct, array_like=True, frozen=True, gc=False):
    ts: datetime
    lat: float
    lon: float
    speed_kmh: float
    distance_km: float
    """The trip's GPS distance up to this point."""
