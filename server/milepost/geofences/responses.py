from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from milepost.common.structs import CamelStruct
from milepost.geofences.serializers import get_shape_fields

ABSENT_SHAPE_FIELDS: dict[str, Any] = dict.fromkeys(
    ("center_lat", "center_lon", "radius_m", "points")
)


class Geofence(CamelStruct):
    id: UUID
    fleet_id: UUID
    name: str
    kind: Literal["circle", "polygon"]
    center_lat: float | None
    center_lon: float | None
    radius_m: int | None
    points: list[tuple[float, float]] | None
    # Empty if `applies_to_all_vehicles`.
    vehicle_ids: list[UUID]
    applies_to_all_vehicles: bool
    alert_on_enter: bool
    alert_on_exit: bool
    created_at: datetime


class GeofenceList(CamelStruct):
    results: list[Geofence]
    next: str | None


def build_geofence(row: Any) -> Geofence:
    """`row` comes from `selectors.list_geofences`."""
    return Geofence(
        id=row.id,
        fleet_id=row.fleet_id,
        name=row.name,
        vehicle_ids=[] if row.applies_to_all_vehicles else row.vehicle_ids,
        applies_to_all_vehicles=row.applies_to_all_vehicles,
        alert_on_enter=row.alert_on_enter,
        alert_on_exit=row.alert_on_exit,
        created_at=row.created_at,
        **(ABSENT_SHAPE_FIELDS | get_shape_fields(row.shape)),
    )
