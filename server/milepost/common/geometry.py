from math import asin, atan2, cos, degrees, radians, sin, sqrt
from typing import NamedTuple, Protocol

EARTH_RADIUS_KM = 6371.0088


class Point(NamedTuple):
    lat: float
    lon: float


class HasCoordinates(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lon(self) -> float: ...


def compute_distance_km(start: HasCoordinates, end: HasCoordinates) -> float:
    """Return the haversine distance."""
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lon - start.lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1.0, sqrt(haversine)))


def compute_bearing(start: HasCoordinates, end: HasCoordinates) -> float:
    """Return the initial bearing from `start` to `end`, in degrees clockwise from north."""
    start_lat, end_lat = radians(start.lat), radians(end.lat)
    lon_delta = radians(end.lon - start.lon)
    east = sin(lon_delta) * cos(end_lat)
    north = cos(start_lat) * sin(end_lat) - sin(start_lat) * cos(end_lat) * cos(lon_delta)
    return degrees(atan2(east, north)) % 360
