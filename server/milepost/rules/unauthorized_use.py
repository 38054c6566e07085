from datetime import datetime, timedelta
from typing import Literal

import msgspec

from milepost.alerts.drafts import AlertDetails, AlertType
from milepost.rules.pauses import TRIP_END_PARKED_SECONDS
from milepost.rules.records import AlertEvent
from milepost.rules.samples import Sample
from milepost.rules.segments import Segment
from milepost.rules.settings import AlertSettings
from milepost.rules.trips import TripChange
from milepost.vehicles.schedule import Schedule


class UseState(msgspec.Struct, array_like=True):
    """One use lasts until its trip ends or, without a trip, for as long as a trip would."""

    is_reported: bool = False
    parked_since: datetime | None = None


def is_within_schedule(schedule: Schedule, local_time: datetime) -> bool:
    time_of_day = f"{local_time:%H:%M}"
    has_started = local_time.isoweekday() in schedule.days and time_of_day >= schedule.start
    if not schedule.ends_next_day:
        return has_started and time_of_day < schedule.end
    previous_weekday = (local_time.date() - timedelta(days=1)).isoweekday()
    return has_started or (previous_weekday in schedule.days and time_of_day < schedule.end)


def check_use(
    state: UseState,
    sample: Sample,
    trigger: Literal["ignition", "movement"],
    triggered_at: datetime,
    settings: AlertSettings,
    events: list[AlertEvent],
) -> None:
    schedule = settings.schedule
    if schedule is None or state.is_reported or sample.received_at < settings.schedule_since:
        return
    if not is_within_schedule(schedule, sample.ts.astimezone(settings.time_zone)):
        state.is_reported = True
        events.append(
            AlertEvent(
                type=AlertType.UNAUTHORIZED_USE,
                sample=sample,
                triggered_at=max(triggered_at, sample.received_at),
                details=AlertDetails(schedule=schedule, trigger=trigger),
            )
        )


def advance_use_by_movement(
    state: UseState,
    segment: Segment,
    change: TripChange,
    settings: AlertSettings,
    events: list[AlertEvent],
) -> None:
    for departure in change.departures:
        triggered_at = max(segment.start.received_at, segment.end.received_at)
        check_use(state, departure, "movement", triggered_at, settings, events)
    if change.has_ended:
        state.is_reported = False


def advance_use_by_ignition(
    state: UseState,
    previous: Sample | None,
    sample: Sample,
    settings: AlertSettings,
    events: list[AlertEvent],
) -> None:
    parked_since = state.parked_since
    if parked_since and (sample.ts - parked_since).total_seconds() >= TRIP_END_PARKED_SECONDS:
        state.is_reported = False
    is_parked = sample.motion_state == "parked"
    state.parked_since = (parked_since or sample.ts) if is_parked else None
    if sample.ignition and not (previous and previous.ignition):
        check_use(state, sample, "ignition", (previous or sample).received_at, settings, events)
