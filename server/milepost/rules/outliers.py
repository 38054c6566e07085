"""Removes outliers: fixes with a jump on both sides. A fix after a jump waits for the next one."""

import msgspec

from milepost.rules.samples import Sample, build_sample, measure_leg
from milepost.rules.segments import Segment, build_segment
from milepost.tracking.fixes import Fix


class OutlierFilter(msgspec.Struct, array_like=True):
    last_kept: Sample | None = None
    # The newest sample, if a jump led to it.
    suspect: Sample | None = None

    @property
    def newest(self) -> Sample | None:
        return self.suspect or self.last_kept


def keep_suspect(state: OutlierFilter) -> list[Segment]:
    """Accept the suspect sample, if there is one, and return the segment that leads to it."""
    start, end = state.last_kept, state.suspect
    if start is None or end is None:
        return []
    state.last_kept, state.suspect = end, None
    return [build_segment(start, end, measure_leg(start, end))]


def filter_fix(state: OutlierFilter, fix: Fix) -> tuple[Sample, list[Segment]]:
    """Return the fix's sample, and the segments (up to two) that it makes certain."""
    newest = state.newest
    if newest is None:
        state.last_kept = build_sample(fix, None, None, last_ignition=False)
        return state.last_kept, []
    leg = measure_leg(newest, fix)
    if leg.is_jump:
        start = state.last_kept or newest
        state.suspect = build_sample(fix, start, measure_leg(start, fix), newest.ignition)
        return state.suspect, []
    segments = keep_suspect(state)
    state.last_kept = build_sample(fix, newest, leg, newest.ignition)
    segments.append(build_segment(newest, state.last_kept, leg))
    return state.last_kept, segments
