"""Records a trip's route in simplified chunks, so that the state does not grow with the trip."""

from math import cos, hypot, radians

from milepost.common.geometry import EARTH_RADIUS_KM
from milepost.rules.records import Record, RoutePoint, RouteRecord

CHUNK_POINT_COUNT = 32
TOLERANCE_M = 12
OVERVIEW_TOLERANCE_M = 150
# Weighs a speed error against a position error: TOLERANCE_M equals 6 km/h.
METRES_PER_KMH = 2
METRES_PER_DEGREE = radians(EARTH_RADIUS_KM * 1000)

# Seconds, metres east, metres north and weighted speed.
Vector = tuple[float, float, float, float]


def project_points(points: list[RoutePoint]) -> list[Vector]:
    origin = points[0]
    east_scale = METRES_PER_DEGREE * cos(radians(origin.lat))
    return [
        (
            (point.ts - origin.ts).total_seconds(),
            ((point.lon - origin.lon + 180) % 360 - 180) * east_scale,
            (point.lat - origin.lat) * METRES_PER_DEGREE,
            point.speed_kmh * METRES_PER_KMH,
        )
        for point in points
    ]


def find_largest_error(vectors: list[Vector], first: int, last: int) -> tuple[float, int]:
    """Return the error and index of the vector that interpolation in time misses by the most."""
    start_time, start_east, start_north, start_speed = vectors[first]
    end_time, end_east, end_north, end_speed = vectors[last]
    largest_error, largest_index = 0.0, first
    for index in range(first + 1, last):
        time, east, north, speed = vectors[index]
        fraction = (time - start_time) / (end_time - start_time)
        error = hypot(
            east - start_east - fraction * (end_east - start_east),
            north - start_north - fraction * (end_north - start_north),
            speed - start_speed - fraction * (end_speed - start_speed),
        )
        if error > largest_error:
            largest_error, largest_index = error, index
    return largest_error, largest_index


def simplify_route(points: list[RoutePoint], tolerance_m: float) -> list[RoutePoint]:
    """Apply Douglas-Peucker to position and speed over time. The fastest point is always kept."""
    vectors = project_points(points)
    last = len(points) - 1
    fastest = max(range(len(points)), key=lambda index: points[index].speed_kmh)
    kept_indexes, spans = {0, fastest, last}, [(0, fastest), (fastest, last)]
    while spans:
        start, end = spans.pop()
        error, index = find_largest_error(vectors, start, end)
        if error > tolerance_m:
            kept_indexes.add(index)
            spans += [(start, index), (index, end)]
    return [points[index] for index in sorted(kept_indexes)]


def flush_route(tail: list[RoutePoint], records: list[Record]) -> None:
    """Emit the points after the first, which the previous chunk or the trip itself holds."""
    if len(tail) > 1:
        points = simplify_route(tail, TOLERANCE_M)
        records.append(RouteRecord(points[1:], simplify_route(points, OVERVIEW_TOLERANCE_M)[1:]))
        del tail[:-1]


def extend_route(tail: list[RoutePoint], point: RoutePoint, records: list[Record]) -> None:
    tail.append(point)
    if len(tail) > CHUNK_POINT_COUNT:
        flush_route(tail, records)
