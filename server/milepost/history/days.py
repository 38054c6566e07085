"""Activity on a fleet's local days."""

from collections.abc import Mapping, Sequence
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from milepost.history.activity import Activity, crosses_boundary, measure_activity
from milepost.history.timeline import load_routes, load_timelines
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
    """Return each vehicle's activity between consecutive `boundaries`, in four queries."""
    timelines = load_timelines(states, boundaries[0], boundaries[-1])
    load_routes(timelines, lambda trip: crosses_boundary(trip, boundaries))
    return {
        vehicle_id: measure_activity(timeline, boundaries)
        for vehicle_id, timeline in timelines.items()
    }
