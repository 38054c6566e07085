"""The sample that the live map shows: the newest, since a jump may be a true position."""

from datetime import datetime

import msgspec

from milepost.rules.samples import Sample


class Marker(msgspec.Struct, array_like=True):
    sample: Sample | None = None
    state_since: datetime | None = None


def advance_marker(marker: Marker, sample: Sample) -> None:
    if marker.sample is None or marker.sample.motion_state != sample.motion_state:
        marker.state_since = sample.ts
    marker.sample = sample
