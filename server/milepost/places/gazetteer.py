"""Finds towns by position, in memory."""

from functools import cache, lru_cache
from math import acos, cos, radians, sin

import numpy as np
from numpy.typing import NDArray

from milepost.common.geometry import (
    EARTH_RADIUS_KM,
    HasCoordinates,
    Point,
    compute_bearing,
    compute_distance_km,
)
from milepost.common.units import KM_PER_MILE, DistanceUnit
from milepost.places.towns import Town, load_towns

CELLS_PER_DEGREE = 10
# An upper bound on a cell's diagonal, in radians.
CELL_DIAGONAL = radians(1.5 / CELLS_PER_DEGREE)
MAX_CACHED_CELLS = 10_000
COMPASS_POINTS = ("N", "NE", "E", "SE", "S", "SW", "W", "NW")


def compute_unit_vector(point: HasCoordinates) -> tuple[float, float, float]:
    lat, lon = radians(point.lat), radians(point.lon)
    return cos(lat) * cos(lon), cos(lat) * sin(lon), sin(lat)


@cache
def get_towns() -> list[Town]:
    """Return every town, the most populous first."""
    return load_towns()


@cache
def get_town_vectors() -> NDArray[np.float64]:
    towns = get_towns()
    return np.fromiter(map(compute_unit_vector, towns), np.dtype((np.float64, 3)), len(towns))


def compute_cosines(point: HasCoordinates) -> NDArray[np.float64]:
    """Return the cosine of the angle between `point` and each town."""
    # Unlike the @ operator, einsum starts no BLAS threads.
    cosines: NDArray[np.float64] = np.einsum(
        "ij,j->i", get_town_vectors(), compute_unit_vector(point)
    )
    return cosines


@lru_cache(maxsize=MAX_CACHED_CELLS)
def find_candidates(row: int, column: int) -> tuple[NDArray[np.intp], NDArray[np.float64]]:
    """Return the indexes and vectors of the towns that can be nearest to a point of the cell."""
    cosines = compute_cosines(Point(row / CELLS_PER_DEGREE, column / CELLS_PER_DEGREE))
    nearest_angle = acos(min(1.0, cosines.max()))
    indexes = np.flatnonzero(cosines >= cos(nearest_angle + CELL_DIAGONAL))
    return indexes, get_town_vectors()[indexes]


def find_nearest_town(point: HasCoordinates) -> Town:
    indexes, vectors = find_candidates(
        round(point.lat * CELLS_PER_DEGREE), round(point.lon * CELLS_PER_DEGREE)
    )
    return get_towns()[int(indexes[vectors.dot(compute_unit_vector(point)).argmax()])]


def find_largest_town(center: Town, radius_km: float) -> Town:
    """Return the most populous town within `radius_km` of `center`, which may be `center`."""
    is_within_radius = compute_cosines(center) >= cos(radius_km / EARTH_RADIUS_KM)
    return get_towns()[int(is_within_radius.argmax())]


def describe_by_town(point: HasCoordinates, unit: str) -> str:
    """Return "3 km NE of Town", or only the name where the distance rounds to zero."""
    town = find_nearest_town(point)
    km_per_unit = KM_PER_MILE if unit == DistanceUnit.MILE else 1
    distance = round(compute_distance_km(town, point) / km_per_unit)
    if distance == 0:
        return town.name
    direction = COMPASS_POINTS[round(compute_bearing(town, point) / 45) % len(COMPASS_POINTS)]
    return f"{distance:,} {unit} {direction} of {town.name}"
