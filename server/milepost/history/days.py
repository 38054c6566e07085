"""Activity on a fleet's local days."""

from collections.abc import Mapping, Sequence
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from milepost.history.activity import Activity, measure_activity
from milepost.history.timeline import load_timelines
from milepost.rules.engine import RuleState


def list_day_boundaries(first_day: date, day_count: int, time_zone: ZoneInfo) -> list[datetime]:
    """Return the start of each of the days, and the end of the last one."""
    return [
        datetime.combine(first_day + timedelta(days=offset), time.min, time_zone).astimezone(UTC)
        for offset in range(day_count + 1)
    ]


def load_activity(
    states: Mapping[UUID, RuleState], boundaries: Sequence[datetime]
) -> dict[UUID, list[Activity]]:
    """Return each vehicle's activity between consecutive `boundaries`, in at most four queries."""
    return measure_activity(load_timelines(states, boundaries[0], boundaries[-1]), boundaries)
