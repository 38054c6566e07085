"""Geofence shapes and their geometry. Every shape may cross the antimeridian."""

from functools import cached_property
from itertools import combinations
from math import asin, cos, degrees, radians, sin
from typing import NamedTuple

import msgspec

from milepost.common.geometry import EARTH_RADIUS_KM, HasCoordinates, Point, compute_distance_km

# Absorbs rounding, so that a point exactly on a circle lies within its bounds.
BOUNDS_PADDING_DEGREES = 1e-6


class Bounds(NamedTuple):
    """`west` <= `east` always holds, so either may lie beyond ±180."""

    south: float
    west: float
    north: float
    east: float


def unwrap_longitude(lon: float, reference_lon: float) -> float:
    """Return `lon`, shifted by whole turns to within 180 degrees of `reference_lon`."""
    return lon + 360 * round((reference_lon - lon) / 360)


class Circle(msgspec.Struct, array_like=True, frozen=True, dict=True, tag="circle"):
    center: Point
    radius_m: int

    @property
    def diameter_km(self) -> float:
        return 2 * self.radius_m / 1000

    @property
    def bounds(self) -> Bounds:
        lat, lon = self.center
        angle = self.radius_m / 1000 / EARTH_RADIUS_KM
        lat_delta = degrees(angle) + BOUNDS_PADDING_DEGREES
        contains_pole = abs(lat) + lat_delta >= 90
        lon_delta = 180 if contains_pole else degrees(asin(sin(angle) / cos(radians(lat))))
        lon_delta += BOUNDS_PADDING_DEGREES
        return Bounds(lat - lat_delta, lon - lon_delta, lat + lat_delta, lon + lon_delta)

    def contains_point(self, point: HasCoordinates) -> bool:
        return compute_distance_km(self.center, point) * 1000 <= self.radius_m


class Polygon(msgspec.Struct, array_like=True, frozen=True, dict=True, tag="polygon"):
    """An open ring whose edges are straight in latitude and longitude."""

    points: tuple[Point, ...]

    @cached_property
    def unwrapped_points(self) -> list[Point]:
        """The points with longitudes that are continuous across the antimeridian."""
        return [Point(lat, unwrap_longitude(lon, self.points[0].lon)) for lat, lon in self.points]

    @cached_property
    def diameter_km(self) -> float:
        return max(compute_distance_km(*pair) for pair in combinations(self.points, 2))

    @cached_property
    def bounds(self) -> Bounds:
        lats, lons = zip(*self.unwrapped_points, strict=True)
        return Bounds(min(lats), min(lons), max(lats), max(lons))

    def contains_point(self, point: HasCoordinates) -> bool:
        """Cast a ray east from `point` and count the edges that it crosses."""
        lat, lon = point.lat, unwrap_longitude(point.lon, self.points[0].lon)
        is_inside = False
        start_lat, start_lon = self.unwrapped_points[-1]
        for end_lat, end_lon in self.unwrapped_points:
            if (start_lat > lat) != (end_lat > lat):
                fraction = (lat - start_lat) / (end_lat - start_lat)
                if lon < start_lon + fraction * (end_lon - start_lon):
                    is_inside = not is_inside
            start_lat, start_lon = end_lat, end_lon
        return is_inside


Shape = Circle | Polygon
