"""Chooses the sample that the live map shows."""

from datetime import datetime

import msgspec

from milepost.common.geometry import compute_distance_km
from milepost.rules.samples import Sample

MIN_HELD_JUMP_KM = 2


class Marker(msgspec.Struct, array_like=True):
    sample: Sample | None = None
    state_since: datetime | None = None
    # True when `sample` continues a plausible segment.
    is_trusted: bool = False


def advance_marker(marker: Marker, sample: Sample, is_suspect: bool) -> None:
    """Follow every sample, but skip one that jumps far from a trusted position."""
    shown, was_trusted = marker.sample, marker.is_trusted
    marker.is_trusted = shown is not None and not is_suspect
    is_doubtful = was_trusted and is_suspect
    if shown and is_doubtful and compute_distance_km(shown, sample) > MIN_HELD_JUMP_KM:
        return
    if shown is None or shown.motion_state != sample.motion_state:
        marker.state_since = sample.ts
    marker.sample = sample
