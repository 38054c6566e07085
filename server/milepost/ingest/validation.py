"""Validates tracker input fully before it is queued: one bad value would fail a shared commit."""

import re
from datetime import UTC, datetime, timedelta
from functools import cached_property
from typing import Annotated, Any

import msgspec

from milepost.common.structs import CamelStruct
from milepost.tracking.fixes import Fix, RejectionCode
from milepost.tracking.partitions import get_retention_cutoff
from milepost.vehicles.models import DEVICE_ID_PATTERN, MAX_ODOMETER_KM

MAX_CLOCK_LEAD = timedelta(hours=24)
GPS_WEEK_ROLLOVER = timedelta(days=7_168)
MAX_REPORTED_SPEED_KMH = 10_000
MAX_HEADING = 360

device_id_regex = re.compile(DEVICE_ID_PATTERN)


class TrackerFix(CamelStruct):
    """A fix in Milepost's JSON format. A `ts` without an offset is UTC."""

    device_id: Annotated[str, msgspec.Meta(pattern=DEVICE_ID_PATTERN)]
    ts: datetime
    lat: float
    lon: float
    speed_kmh: Annotated[float, msgspec.Meta(ge=0, le=MAX_REPORTED_SPEED_KMH)] | None = None
    heading: Annotated[float, msgspec.Meta(ge=0, le=MAX_HEADING)] | None = None
    ignition: bool | None = None
    odometer_km: Annotated[float, msgspec.Meta(ge=0, le=MAX_ODOMETER_KM)] | None = None


class Heartbeat(msgspec.Struct):
    """A message that carries no new position."""

    ts: datetime
    ignition: bool | None = None


class Reading(msgspec.Struct):
    """An adapter's output. With neither `fix` nor `heartbeat`, the input was malformed.

    With both, `heartbeat` applies if `fix` repeats the vehicle's last position.
    """

    device_id: object = None
    fix: TrackerFix | None = None
    heartbeat: Heartbeat | None = None
    has_relative_odometer: bool = False


class Message(msgspec.Struct):
    """One validated item of a request: a fix, a heartbeat or both, or its rejection code."""

    device_id: str | None
    fix: Fix | None = None
    heartbeat: Heartbeat | None = None
    rejection_code: RejectionCode | None = None


class Clock:
    """The arrival time of one request, and the range of timestamps that it accepts."""

    def __init__(self, now: datetime) -> None:
        self.now = now

    @cached_property
    def earliest(self) -> datetime:
        return get_retention_cutoff(self.now)

    def validate_timestamp(self, ts: datetime) -> datetime | RejectionCode:
        """Return `ts` in UTC, corrected for GPS week rollover, or its rejection code."""
        if ts.tzinfo is None:
            ts = ts.replace(tzinfo=UTC)
        age = self.now - ts
        if age < -MAX_CLOCK_LEAD:
            return "future_timestamp"
        if abs(age - GPS_WEEK_ROLLOVER) <= MAX_CLOCK_LEAD:
            ts += GPS_WEEK_ROLLOVER
        # The calendar arithmetic of `earliest` costs more than the rest of the validation.
        elif age > MAX_CLOCK_LEAD and ts < self.earliest:
            return "expired_timestamp"
        return ts.astimezone(UTC)


def validate_device_id(value: object) -> str | None:
    return value if isinstance(value, str) and device_id_regex.fullmatch(value) else None


def validate_fix(fix: TrackerFix, clock: Clock, has_relative_odometer: bool = False) -> Message:
    device_id = validate_device_id(fix.device_id)
    if device_id is None:
        return Message(None, rejection_code="invalid_fix")
    if not (-90 <= fix.lat <= 90 and -180 <= fix.lon <= 180) or fix.lat == fix.lon == 0:
        return Message(device_id, rejection_code="invalid_coordinates")
    ts = clock.validate_timestamp(fix.ts)
    if isinstance(ts, str):
        return Message(device_id, rejection_code=ts)
    return Message(
        device_id,
        Fix(
            ts=ts,
            received_at=clock.now,
            lat=fix.lat,
            lon=fix.lon,
            speed_kmh=fix.speed_kmh,
            heading=None if fix.heading is None else round(fix.heading) % MAX_HEADING,
            ignition=fix.ignition,
            odometer_km=fix.odometer_km,
            has_relative_odometer=has_relative_odometer,
        ),
    )


def validate_json_item(item: Any, clock: Clock) -> Message:
    """Validate one decoded item of Milepost's JSON format."""
    try:
        fix = msgspec.convert(item, TrackerFix)
    except msgspec.ValidationError:
        device_id = item.get("deviceId") if isinstance(item, dict) else None
        return Message(validate_device_id(device_id), rejection_code="invalid_fix")
    return validate_fix(fix, clock)


def validate_reading(reading: Reading, clock: Clock) -> Message:
    """Validate an adapter's output. It is rejected only if no part of it is usable."""
    message = Message(validate_device_id(reading.device_id), rejection_code="invalid_fix")
    if reading.fix:
        message = validate_fix(reading.fix, clock, reading.has_relative_odometer)
    if reading.heartbeat is None or message.device_id is None:
        return message
    ts = clock.validate_timestamp(reading.heartbeat.ts)
    if isinstance(ts, str):
        return message if reading.fix else Message(message.device_id, rejection_code=ts)
    return Message(message.device_id, message.fix, Heartbeat(ts, reading.heartbeat.ignition))
