"""The vehicle's odometer. It is a lifetime total, so a replay adjusts it and never rewinds it."""

from collections.abc import Iterable
from datetime import datetime

import msgspec

from milepost.tracking.fixes import Fix

MAX_JUMP_KM = 1000
MAX_SPEED_KMH = 250


class Reading(msgspec.Struct, array_like=True, frozen=True):
    ts: datetime
    km: float
    # The vehicle's odometer minus the tracker's.
    offset_km: float


class Odometer(msgspec.Struct, array_like=True):
    km: float = 0
    # When the owner entered the value from which `km` counts.
    entered_at: datetime | None = None
    accepted: Reading | None = None
    ignored: Reading | None = None
    # GPS distance that a replay withdrew. Later GPS distance cancels it before `km` rises.
    excess_km: float = 0


def correct_odometer(odometer: Odometer, km: float, entered_at: datetime) -> None:
    odometer.km, odometer.entered_at, odometer.excess_km = km, entered_at, 0
    if accepted := odometer.accepted:
        odometer.accepted = Reading(accepted.ts, accepted.km, km - accepted.km)
    odometer.ignored = None


def add_gps_distance(odometer: Odometer, distance_km: float) -> None:
    net_km = distance_km - odometer.excess_km
    odometer.km += max(net_km, 0)
    odometer.excess_km = max(-net_km, 0)


def is_plausible(base: Reading, ts: datetime, km: float) -> bool:
    elapsed_hours = max((ts - base.ts).total_seconds(), 0) / 3600
    return 0 <= km - base.km <= MAX_JUMP_KM + MAX_SPEED_KMH * elapsed_hours


def accept_first_reading(odometer: Odometer, fix: Fix, km: float, driven_km: float) -> None:
    is_absolute = odometer.km == 0 or 0 <= km - odometer.km <= MAX_JUMP_KM
    if is_absolute and not fix.has_relative_odometer:
        odometer.km = km
    else:
        add_gps_distance(odometer, driven_km)
    odometer.accepted, odometer.ignored = Reading(fix.ts, km, odometer.km - km), None


def advance_odometer(odometer: Odometer, fix: Fix, driven_km: float) -> None:
    """`driven_km` is the GPS distance that `fix` added to confirmed trips."""
    km = fix.odometer_km
    if km is None:
        add_gps_distance(odometer, driven_km)
        return
    if odometer.accepted is None:
        accept_first_reading(odometer, fix, km, driven_km)
        return
    for base in (odometer.accepted, odometer.ignored):
        if base and is_plausible(base, fix.ts, km):
            if km == base.km:
                add_gps_distance(odometer, driven_km)
            odometer.km = max(odometer.km, km + base.offset_km)
            odometer.accepted, odometer.ignored = Reading(fix.ts, km, base.offset_km), None
            return
    add_gps_distance(odometer, driven_km)
    odometer.ignored = Reading(fix.ts, km, odometer.km - km)


def adjust_for_replay(odometer: Odometer, fixes: Iterable[Fix], gps_change_km: float) -> None:
    """Apply the change in trips' GPS distance, unless readings already cover the `fixes`."""
    accepted = odometer.accepted
    if accepted is None or all(fix.odometer_km in (None, accepted.km) for fix in fixes):
        add_gps_distance(odometer, gps_change_km)
