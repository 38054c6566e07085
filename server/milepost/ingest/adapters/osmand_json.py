"""The OsmAnd protocol's JSON body, which Traccar Client 9 sends."""

from datetime import datetime
from typing import Any

import msgspec

from milepost.ingest.adapters.values import (
    KMH_PER_METRE_PER_SECOND,
    read_heading,
    read_odometer_km,
    read_speed_kmh,
)
from milepost.ingest.validation import Heartbeat, Reading, TrackerFix


class PhoneCoordinates(msgspec.Struct):
    """`speed` is in m/s. A `speed` or `heading` of -1 is unknown."""

    latitude: float
    longitude: float
    speed: Any = None
    heading: Any = None


class PhoneLocation(msgspec.Struct):
    """`odometer` is the phone's own counter, in metres."""

    timestamp: datetime
    coords: PhoneCoordinates | None = None
    odometer: Any = None


class PhoneMessage(msgspec.Struct):
    device_id: str
    location: PhoneLocation


def convert_phone_message(body: object) -> Reading:
    try:
        message = msgspec.convert(body, PhoneMessage)
    except msgspec.ValidationError:
        return Reading(body.get("device_id") if isinstance(body, dict) else None)
    location = message.location
    if location.coords is None:
        return Reading(message.device_id, heartbeat=Heartbeat(location.timestamp))
    fix = TrackerFix(
        device_id=message.device_id,
        ts=location.timestamp,
        lat=location.coords.latitude,
        lon=location.coords.longitude,
        speed_kmh=read_speed_kmh(location.coords.speed, KMH_PER_METRE_PER_SECOND),
        heading=read_heading(location.coords.heading),
        odometer_km=read_odometer_km(location.odometer),
    )
    return Reading(message.device_id, fix, has_relative_odometer=True)
