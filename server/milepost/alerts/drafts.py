"""What a rule produces. This module imports no model, so pure rules can use it."""

from datetime import datetime
from typing import Literal
from uuid import UUID

import msgspec
from django.db import models

from milepost.common.geometry import Point
from milepost.vehicles.schedule import Schedule


class AlertType(models.TextChoices):
    OVERSPEED = "overspeed"
    UNAUTHORIZED_USE = "unauthorized_use"
    MAINTENANCE_DUE = "maintenance_due"
    GEOFENCE_ENTER = "geofence_enter"
    GEOFENCE_EXIT = "geofence_exit"
    DEVICE_OFFLINE = "device_offline"


class AlertDetails(msgspec.Struct, frozen=True, kw_only=True, omit_defaults=True):
    """The facts at the time of the alert, from which its text is rendered in the reader's units."""

    # Any type with a position.
    address: str = ""
    # overspeed
    speed_limit_kmh: float | None = None
    # unauthorized_use
    schedule: Schedule | None = None
    trigger: Literal["ignition", "movement"] = "ignition"
    # geofence_enter and geofence_exit
    geofence_name: str = ""
    # maintenance_due. A remainder is negative once passed, and None without that interval.
    plan_title: str = ""
    due_status: Literal["due_soon", "overdue"] = "due_soon"
    remaining_km: float | None = None
    remaining_days: int | None = None


class AlertDraft(msgspec.Struct, kw_only=True):
    """An alert to store. The caller chooses `id`, so that a rule can refer to it before the save.

    `ts` is the time of the triggering fix. `value` is the peak speed in km/h for an overspeed.
    """

    id: UUID
    fleet_id: UUID
    vehicle_id: UUID
    type: AlertType
    ts: datetime
    position: Point | None = None
    value: float | None = None
    geofence_id: UUID | None = None
    details: AlertDetails = AlertDetails()
