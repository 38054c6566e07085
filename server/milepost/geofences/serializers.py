from typing import Any

from rest_framework import serializers
from shapely import LinearRing

from milepost.common.geometry import Point
from milepost.common.serializers import FloatField, Serializer
from milepost.fleets.serializers import FleetFilterSerializer
from milepost.geofences.shapes import Circle, Polygon, Shape

MIN_RADIUS_M = 50
MAX_RADIUS_M = 50_000
MIN_POINT_COUNT = 3
MAX_POINT_COUNT = 50
MAX_LONGITUDE_SPAN = 180
# About 1 m² at the equator. Anything smaller is a line with rounding errors.
MIN_AREA_SQUARE_DEGREES = 1e-10
MAX_VEHICLE_COUNT = 10_000

RADIUS_MESSAGE = "Choose a radius between 50 m and 50 km."
SHAPE_KEYS = {
    "circle": {"center_lat": "centerLat", "center_lon": "centerLon", "radius_m": "radiusM"},
    "polygon": {"points": "points"},
}


def find_polygon_error(polygon: Polygon) -> str | None:
    if any(abs(lat) > 90 or abs(lon) > 180 for lat, lon in polygon.points):
        return "Give each corner as [latitude, longitude], within ±90 and ±180."
    if len(set(polygon.points)) < MIN_POINT_COUNT:
        return f"A polygon needs at least {MIN_POINT_COUNT} corners. Add another."
    if len(polygon.points) > MAX_POINT_COUNT:
        return f"A polygon can have at most {MAX_POINT_COUNT} corners. Remove some."
    if polygon.bounds.east - polygon.bounds.west >= MAX_LONGITUDE_SPAN:
        return "This polygon spans half the globe. Draw a smaller one."
    ring = LinearRing(polygon.unwrapped_points)
    if ring.convex_hull.area < MIN_AREA_SQUARE_DEGREES:
        return "The corners lie on one line. Move one to enclose an area."
    if not ring.is_simple:
        return "The outline crosses itself. Move or remove a corner so that no sides cross."
    return None


def build_polygon(pairs: list[list[float]]) -> Polygon:
    points = [Point(*pair) for pair in pairs]
    # GeoJSON repeats the first point at the end of a ring.
    if len(points) > 1 and points[0] == points[-1]:
        points.pop()
    polygon = Polygon(tuple(points))
    if message := find_polygon_error(polygon):
        raise serializers.ValidationError({"points": message})
    return polygon


def get_shape_fields(shape: Shape) -> dict[str, Any]:
    if isinstance(shape, Polygon):
        return {"kind": "polygon", "points": [list(point) for point in shape.points]}
    lat, lon = shape.center
    return {"kind": "circle", "center_lat": lat, "center_lon": lon, "radius_m": shape.radius_m}


def build_shape(fields: dict[str, Any]) -> Shape:
    kind = fields["kind"]
    missing_keys = [key for name, key in SHAPE_KEYS[kind].items() if fields.get(name) is None]
    if missing_keys:
        raise serializers.ValidationError(dict.fromkeys(missing_keys, f"A {kind} needs this."))
    if kind == "polygon":
        return build_polygon(fields["points"])
    return Circle(Point(fields["center_lat"], fields["center_lon"]), fields["radius_m"])


class GeofenceFilterSerializer(FleetFilterSerializer):
    vehicle_id = serializers.UUIDField(required=False)


class GeofenceSettingsSerializer(Serializer):
    """A circle uses the center and radius, and a polygon uses the points."""

    name = serializers.CharField(max_length=60)
    kind = serializers.ChoiceField(list(SHAPE_KEYS))
    center_lat = FloatField(min_value=-90, max_value=90, required=False, allow_null=True)
    center_lon = FloatField(min_value=-180, max_value=180, required=False, allow_null=True)
    radius_m = serializers.IntegerField(
        min_value=MIN_RADIUS_M,
        max_value=MAX_RADIUS_M,
        required=False,
        allow_null=True,
        error_messages={"min_value": RADIUS_MESSAGE, "max_value": RADIUS_MESSAGE},
    )
    points = serializers.ListField(
        child=serializers.ListField(child=FloatField(), min_length=2, max_length=2),
        required=False,
        allow_null=True,
        help_text=f"{MIN_POINT_COUNT} to {MAX_POINT_COUNT} pairs of [latitude, longitude]",
    )
    vehicle_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_VEHICLE_COUNT, required=False
    )
    applies_to_all_vehicles = serializers.BooleanField(
        required=False, help_text="If absent: false with `vehicleIds`, else true or unchanged."
    )
    alert_on_enter = serializers.BooleanField(required=False)
    alert_on_exit = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Replace the shape's fields with `shape`. An update completes them from the instance."""
        names = ("kind", *SHAPE_KEYS["circle"], *SHAPE_KEYS["polygon"])
        shape_fields = {name: attrs.pop(name) for name in names if name in attrs}
        if shape_fields:
            stored_fields = get_shape_fields(self.instance.shape) if self.instance else {}
            attrs["shape"] = build_shape(stored_fields | shape_fields)
        if "vehicle_ids" in attrs or self.instance is None:
            attrs.setdefault("applies_to_all_vehicles", "vehicle_ids" not in attrs)
        return attrs


class NewGeofenceSerializer(GeofenceSettingsSerializer):
    fleet_id = serializers.UUIDField()
