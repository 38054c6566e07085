from math import cos, radians, sin
from uuid import uuid4

import pytest
import shapely
from hypothesis import assume, given
from hypothesis import strategies as st

from milepost.common.geometry import Point
from milepost.geofences.index import GeofenceIndex, IndexedGeofence
from milepost.geofences.serializers import find_polygon_error
from milepost.geofences.shapes import Circle, Polygon

METRES_PER_DEGREE = 111_195.08

longitudes = st.floats(-180, 180) | st.sampled_from([-180, -179.999, 179.999, 180])
fractions = st.floats(-1.2, 1.2)
# Distinct angles around the origin, with no gap of 180 degrees, give a simple polygon.
outlines = st.dictionaries(st.integers(0, 359), st.floats(0.2, 1), max_size=47).map(
    lambda radii: [
        (radius * sin(radians(angle)), radius * cos(radians(angle)))
        for angle, radius in sorted({0: 1, 120: 1, 240: 1, **radii}.items())
    ]
)
sizes = st.sampled_from([0.001, 0.02, 0.5, 9])
centers = st.builds(Point, st.floats(-75, 75), longitudes)
circles = st.builds(
    Circle, st.builds(Point, st.floats(-90, 90), longitudes), st.integers(50, 50_000)
)


def wrap_longitude(lon):
    return (lon + 180) % 360 - 180


def offset_point(center, size, offset):
    return Point(center.lat + offset[0] * size, wrap_longitude(center.lon + offset[1] * size))


def build_polygon(center, size, outline):
    return Polygon(tuple(offset_point(center, size, offset) for offset in outline))


def build_index(shapes):
    return GeofenceIndex(
        IndexedGeofence(uuid4(), "Yard", shape, True, True, None, {}) for shape in shapes
    )


@pytest.mark.parametrize(("distance_m", "expected"), [(199.9, True), (200.1, False)])
def test_circle_contains_points_up_to_its_radius(distance_m, expected):
    point = Point(52 + distance_m / METRES_PER_DEGREE, 13)

    assert Circle(Point(52, 13), 200).contains_point(point) is expected


@pytest.mark.parametrize(("lon", "expected"), [(180, True), (-179.5, True), (0, False)])
def test_polygon_takes_the_short_way_across_the_antimeridian(lon, expected):
    polygon = Polygon((Point(-1, 179), Point(-1, -179), Point(1, -179), Point(1, 179)))

    assert polygon.contains_point(Point(0, lon)) is expected


@given(centers, sizes, outlines, st.tuples(fractions, fractions))
def test_ray_casting_agrees_with_shapely_anywhere_on_earth(center, size, outline, offset):
    reference, reference_point = shapely.Polygon(outline), shapely.Point(offset)
    assume(reference.boundary.distance(reference_point) > 1e-6)

    polygon = build_polygon(center, size, outline)

    assert polygon.contains_point(offset_point(center, size, offset)) == reference.contains(
        reference_point
    )


@given(centers, sizes, outlines)
def test_simple_polygon_is_valid_anywhere_on_earth(center, size, outline):
    assert find_polygon_error(build_polygon(center, size, outline)) is None


@given(centers, sizes)
def test_bow_tie_is_refused_anywhere_on_earth(center, size):
    polygon = build_polygon(center, size, [(-1, -1), (1, 1), (-1, 1), (1, -1)])

    assert "crosses itself" in find_polygon_error(polygon)


@given(
    st.lists(circles | st.builds(build_polygon, centers, sizes, outlines), min_size=1, max_size=8),
    st.lists(st.tuples(st.floats(0, 1), st.floats(0, 1)), min_size=5, max_size=10),
)
def test_index_agrees_with_testing_every_shape(shapes, positions):
    index = build_index(shapes)
    points = [
        Point(
            max(-90, min(90, south + (north - south) * (1.2 * up - 0.1))),
            wrap_longitude(west + (east - west) * (1.2 * right - 0.1)),
        )
        for south, west, north, east in (shape.bounds for shape in shapes)
        for up, right in positions
    ]

    for point in points:
        expected = [shape for shape in shapes if shape.contains_point(point)]
        actual = [geofence.shape for geofence in index.find_containing(point)]
        assert sorted(actual, key=repr) == sorted(expected, key=repr)
