from typing import Literal

import msgspec

from milepost.rules.samples import MOVING_SPEED_KMH, Leg, Sample

SILENCE_SECONDS = 15 * 60
MIN_GAP_DISTANCE_KM = 2
# From this duration on, the first fix's speed no longer represents the segment.
SPARSE_SEGMENT_SECONDS = 3 * 60

SegmentKind = Literal["gap", "pause", "drive"]


class Segment(msgspec.Struct, frozen=True, gc=False):
    """The time between two consecutive fixes, of which neither is an outlier."""

    start: Sample
    end: Sample
    leg: Leg
    kind: SegmentKind

    @property
    def is_idle(self) -> bool:
        """A silence is not idling: many trackers lose power before they report ignition off."""
        return self.kind == "pause" and self.start.ignition and self.leg.seconds < SILENCE_SECONDS


def classify_segment(start: Sample, leg: Leg) -> SegmentKind:
    if leg.seconds >= SILENCE_SECONDS:
        return "gap" if leg.distance_km > MIN_GAP_DISTANCE_KM else "pause"
    speed_kmh = leg.speed_kmh if leg.seconds >= SPARSE_SEGMENT_SECONDS else start.speed_kmh
    return "pause" if speed_kmh <= MOVING_SPEED_KMH or start.motion_state == "parked" else "drive"


def build_segment(start: Sample, end: Sample, leg: Leg) -> Segment:
    return Segment(start, end, leg, classify_segment(start, leg))
