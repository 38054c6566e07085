"""Validates tracker input fully before it is queued: one bad value would fail a shared commit."""

import re
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any

import msgspec

from milepost.common.structs import CamelStruct
from milepost.tracking.fixes import Fix, RejectionCode
from milepost.tracking.partitions import get_retention_cutoff
from milepost.vehicles.models import DEVICE_ID_PATTERN, MAX_ODOMETER_KM

MAX_CLOCK_LEAD = timedelta(hours=24)
GPS_WEEK_ROLLOVER = timedelta(days=7_168)
MAX_REPORTED_SPEED_KMH = 10_000

device_id_regex = re.compile(DEVICE_ID_PATTERN)


class TrackerFix(CamelStruct):
    """A fix in Milepost's JSON format. A `ts` without an offset is UTC."""

    device_id: Annotated[str, msgspec.Meta(pattern=DEVICE_ID_PATTERN)]
    ts: datetime
    lat: float
    lon: float
    speed_kmh: Annotated[float, msgspec.Meta(ge=0, le=MAX_REPORTED_SPEED_KMH)] | None = None
    heading: Annotated[float, msgspec.Meta(ge=0, le=360)] | None = None
    ignition: bool | None = None
    odometer_km: Annotated[float, msgspec.Meta(ge=0, le=MAX_ODOMETER_KM)] | None = None


class Message(msgspec.Struct):
    """One validated item of a request: a fix, or the reason for its rejection."""

    device_id: str | None
    fix: Fix | None = None
    rejection_code: RejectionCode | None = None


class Clock:
    """The arrival time of one request, and the range of timestamps that it accepts."""

    def __init__(self, now: datetime) -> None:
        self.now = now
        self.earliest = get_retention_cutoff(now)
        self.latest = now + MAX_CLOCK_LEAD

    def correct_rollover(self, ts: datetime) -> datetime:
        is_rolled_over = abs(self.now - ts - GPS_WEEK_ROLLOVER) <= MAX_CLOCK_LEAD
        return ts + GPS_WEEK_ROLLOVER if is_rolled_over else ts


def read_device_id(item: Any) -> str | None:
    device_id = item.get("deviceId") if isinstance(item, dict) else None
    is_valid = isinstance(device_id, str) and device_id_regex.fullmatch(device_id)
    return device_id if is_valid else None


def validate_fix(item: Any, clock: Clock) -> Message:
    """Validate one decoded item of the JSON format."""
    device_id = read_device_id(item)
    try:
        fix = msgspec.convert(item, TrackerFix)
    except msgspec.ValidationError:
        return Message(device_id, rejection_code="invalid_fix")
    if device_id is None:
        return Message(None, rejection_code="invalid_fix")
    if not (-90 <= fix.lat <= 90 and -180 <= fix.lon <= 180) or fix.lat == fix.lon == 0:
        return Message(device_id, rejection_code="invalid_coordinates")
    ts = clock.correct_rollover(fix.ts if fix.ts.tzinfo else fix.ts.replace(tzinfo=UTC))
    if ts > clock.latest:
        return Message(device_id, rejection_code="future_timestamp")
    if ts < clock.earliest:
        return Message(device_id, rejection_code="expired_timestamp")
    return Message(
        device_id,
        Fix(
            ts=ts.astimezone(UTC),
            received_at=clock.now,
            lat=fix.lat,
            lon=fix.lon,
            speed_kmh=fix.speed_kmh,
            heading=None if fix.heading is None else round(fix.heading) % 360,
            ignition=fix.ignition,
            odometer_km=fix.odometer_km,
        ),
    )
