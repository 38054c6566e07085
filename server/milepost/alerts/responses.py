from datetime import datetime
from typing import Literal, cast
from uuid import UUID

from milepost.alerts import models
from milepost.alerts.drafts import AlertType
from milepost.alerts.text import render_message
from milepost.common.structs import CamelStruct
from milepost.common.units import Units
from milepost.vehicles.schedule import Schedule

AlertTypeName = Literal[
    "overspeed",
    "unauthorized_use",
    "maintenance_due",
    "geofence_enter",
    "geofence_exit",
    "device_offline",
]


class AlertMaintenance(CamelStruct):
    """The plan at the time of the alert. A remainder is negative once it has passed."""

    title: str
    status: Literal["due_soon", "overdue"]
    remaining_km: float | None
    remaining_days: int | None


class Alert(CamelStruct):
    """`message` is in the reader's units. `value` is an overspeed's peak in km/h."""

    id: UUID
    fleet_id: UUID
    vehicle_id: UUID
    vehicle_name: str
    type: AlertTypeName
    ts: datetime
    lat: float | None
    lon: float | None
    address: str | None
    value: float | None
    message: str
    speed_limit_kmh: float | None
    allowed_schedule: Schedule | None
    trigger: Literal["ignition", "movement"] | None
    geofence_id: UUID | None
    geofence_name: str | None
    maintenance: AlertMaintenance | None
    resolved_at: datetime | None
    acknowledged_at: datetime | None
    acknowledged_by: UUID | None
    acknowledged_by_name: str | None


class AlertList(CamelStruct):
    results: list[Alert]
    next: str | None


class UnacknowledgedAlerts(CamelStruct):
    """`count` stops at 1,000. `countedAt` is the `createdBefore` that acknowledges these alerts."""

    count: int
    counted_at: datetime


class AcknowledgedAlerts(CamelStruct):
    count: int


def build_maintenance(alert: models.Alert) -> AlertMaintenance | None:
    if alert.type != AlertType.MAINTENANCE_DUE:
        return None
    return AlertMaintenance(
        title=alert.details.plan_title,
        status=alert.details.due_status,
        remaining_km=alert.details.remaining_km,
        remaining_days=alert.details.remaining_days,
    )


def build_alert(alert: models.Alert, units: Units) -> Alert:
    details, position = alert.details, alert.position
    # Row-level security hides a user who has left the fleet.
    user = alert.acknowledged_by
    return Alert(
        id=alert.id,
        fleet_id=alert.fleet_id,
        vehicle_id=alert.vehicle_id,
        vehicle_name=alert.vehicle.name,
        type=cast(AlertTypeName, alert.type),
        ts=alert.ts,
        lat=position.lat if position else None,
        lon=position.lon if position else None,
        address=details.address or None,
        value=alert.value,
        message=render_message(alert, units),
        speed_limit_kmh=details.speed_limit_kmh,
        allowed_schedule=details.schedule,
        trigger=details.trigger if alert.type == AlertType.UNAUTHORIZED_USE else None,
        geofence_id=alert.geofence_id,
        geofence_name=details.geofence_name or None,
        maintenance=build_maintenance(alert),
        resolved_at=alert.resolved_at,
        acknowledged_at=alert.acknowledged_at,
        acknowledged_by=alert.acknowledged_by_id,
        acknowledged_by_name=(user.display_name or user.email) if user else None,
    )
