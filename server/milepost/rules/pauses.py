"""A pause is a run of consecutive pause segments."""

import msgspec

from milepost.common.geometry import compute_distance_km
from milepost.rules.records import StopRecord
from milepost.rules.samples import Sample
from milepost.rules.segments import SILENCE_SECONDS, Segment

MIN_STOP_SECONDS = 3 * 60
TRIP_END_PARKED_SECONDS = 5 * 60


class Pause(msgspec.Struct, array_like=True):
    start: Sample
    idle_seconds: float = 0
    # The duration of the latest run of parked segments.
    parked_seconds: float = 0
    # A jump interrupts the straight line across the pause: the length before it, and its restart.
    line_km: float = 0
    line_start: Sample | None = None


def measure_line_without_jumps_km(pause: Pause, end: Sample) -> float:
    return pause.line_km + compute_distance_km(pause.line_start or pause.start, end)


def measure_line_km(pause: Pause, end: Sample) -> float:
    """The direct line is the shorter one when a jump only corrects a false position."""
    return min(compute_distance_km(pause.start, end), measure_line_without_jumps_km(pause, end))


def extend_pause(pause: Pause | None, segment: Segment) -> Pause:
    pause = pause or Pause(segment.start)
    if segment.is_idle:
        pause.idle_seconds += segment.leg.seconds
    if segment.start.motion_state == "parked":
        # Rounding to the resolution of `ts` keeps a sum of fractional seconds exact.
        pause.parked_seconds = round(pause.parked_seconds + segment.leg.seconds, 6)
    else:
        pause.parked_seconds = 0
    if segment.leg.is_jump:
        pause.line_km = measure_line_without_jumps_km(pause, segment.start)
        pause.line_start = segment.end
    return pause


def is_trip_ending(pause: Pause, last_segment: Segment) -> bool:
    return (
        pause.parked_seconds >= TRIP_END_PARKED_SECONDS
        or last_segment.leg.seconds >= SILENCE_SECONDS
    )


def build_stops(pause: Pause | None, end: Sample) -> list[StopRecord]:
    """Return the pause as a stop if it is long enough, or else nothing."""
    if pause is None or (end.ts - pause.start.ts).total_seconds() < MIN_STOP_SECONDS:
        return []
    return [StopRecord(pause.start, end, pause.idle_seconds)]
