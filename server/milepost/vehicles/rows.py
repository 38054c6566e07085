"""Loads vehicles by the thousand, for the vehicle list and for evaluation.

`select_related` is twice as slow, and its reference cycles leave every row to the garbage
collector.
"""

from datetime import datetime
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

import msgspec
from django.db.models import QuerySet, TextField
from django.db.models.functions import Cast

from milepost.tracking.models import LiveState
from milepost.vehicles.models import Vehicle
from milepost.vehicles.schedule import Schedule

MAX_CACHED_SCHEDULES = 1_000
LIVE_STATE_COLUMNS = [f"live_state__{field.attname}" for field in LiveState._meta.fields]


@lru_cache(MAX_CACHED_SCHEDULES)
def decode_schedule(text: str) -> Schedule:
    return msgspec.json.decode(text, type=Schedule)


class VehicleRow(NamedTuple):
    id: UUID
    fleet_id: UUID
    name: str
    plate: str
    device_id: str
    speed_limit_kmh: float
    schedule_json: str | None
    fuel_type: str
    entered_odometer_km: float
    odometer_entered_at: datetime

    @property
    def schedule(self) -> Schedule | None:
        return decode_schedule(self.schedule_json) if self.schedule_json else None


def load_vehicle_rows(vehicles: QuerySet[Vehicle]) -> list[tuple[VehicleRow, LiveState]]:
    """Return each vehicle with its live state, which is unsaved if nothing was received yet."""
    vehicles = vehicles.annotate(schedule_json=Cast("allowed_schedule", TextField()))
    field_count = len(VehicleRow._fields)
    rows = []
    for values in vehicles.values_list(*VehicleRow._fields, *LIVE_STATE_COLUMNS):
        vehicle, live_values = VehicleRow._make(values[:field_count]), values[field_count:]
        has_live_state = live_values[0] is not None
        live_state = LiveState(*live_values) if has_live_state else LiveState(vehicle_id=vehicle.id)
        rows.append((vehicle, live_state))
    return rows
