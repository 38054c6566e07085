"""The body that a Traccar server posts with `forward.type=json`."""

from datetime import datetime
from typing import Annotated, Any

import msgspec

from milepost.common.structs import CamelStruct
from milepost.ingest.adapters.values import (
    KMH_PER_KNOT,
    read_boolean,
    read_heading,
    read_odometer_km,
    read_speed_kmh,
)
from milepost.ingest.validation import Heartbeat, Reading, TrackerFix

AwareDatetime = Annotated[datetime, msgspec.Meta(tz=True)]


class TraccarDevice(CamelStruct):
    unique_id: str


class TraccarPosition(CamelStruct):
    """`speed` is in knots. `attributes` can hold `ignition`, and `odometer` in metres."""

    fix_time: AwareDatetime
    latitude: float
    longitude: float
    device_time: AwareDatetime | None = None
    valid: bool = True
    speed: Any = None
    course: Any = None
    attributes: dict[str, Any] = {}


class TraccarMessage(CamelStruct):
    device: TraccarDevice
    position: TraccarPosition


def convert_traccar_message(body: object) -> Reading:
    try:
        message = msgspec.convert(body, TraccarMessage)
    except msgspec.ValidationError:
        device = body.get("device") if isinstance(body, dict) else None
        return Reading(device.get("uniqueId") if isinstance(device, dict) else None)
    device_id, position = message.device.unique_id, message.position
    ignition = read_boolean(position.attributes.get("ignition"))
    heartbeat = Heartbeat(position.device_time or position.fix_time, ignition)
    if not position.valid:
        return Reading(device_id, heartbeat=heartbeat)
    fix = TrackerFix(
        device_id=device_id,
        ts=position.fix_time,
        lat=position.latitude,
        lon=position.longitude,
        speed_kmh=read_speed_kmh(position.speed, KMH_PER_KNOT),
        heading=read_heading(position.course),
        ignition=ignition,
        odometer_km=read_odometer_km(position.attributes.get("odometer")),
    )
    # A newer deviceTime alone proves no heartbeat: some protocols put the time of sending there.
    return Reading(device_id, fix, heartbeat if heartbeat.ts > fix.ts else None)
