from datetime import datetime, timedelta

import msgspec

from milepost.alerts.drafts import AlertDetails, AlertType
from milepost.rules.records import AlertEvent
from milepost.rules.samples import Sample
from milepost.rules.segments import SILENCE_SECONDS
from milepost.rules.settings import AlertSettings

TRIGGERING_FIX_COUNT = 3
REPEAT_INTERVAL = timedelta(minutes=10)


class OverspeedState(msgspec.Struct, array_like=True):
    # The arrival times of the episode's latest fixes, up to TRIGGERING_FIX_COUNT.
    arrivals: list[datetime] = []
    peak_kmh: float = 0
    # Whether the current episode raised the alert at `alert_ts`.
    is_reported: bool = False
    # None once REPEAT_INTERVAL has passed.
    alert_ts: datetime | None = None


def advance_overspeed(
    state: OverspeedState,
    previous: Sample | None,
    sample: Sample,
    settings: AlertSettings,
    events: list[AlertEvent],
) -> None:
    if state.alert_ts and sample.ts - state.alert_ts >= REPEAT_INTERVAL:
        if state.is_reported:
            state.peak_kmh = 0
        state.alert_ts, state.is_reported = None, False
    is_speeding = (
        sample.speed_kmh > settings.speed_limit_kmh
        and sample.received_at >= settings.speed_limit_since
    )
    if not is_speeding or (
        previous and (sample.ts - previous.ts).total_seconds() >= SILENCE_SECONDS
    ):
        state.arrivals, state.peak_kmh, state.is_reported = [], 0, False
    if not is_speeding:
        return
    state.arrivals = [*state.arrivals, sample.received_at][-TRIGGERING_FIX_COUNT:]
    is_new_peak = state.is_reported and sample.speed_kmh > state.peak_kmh
    is_new_alert = state.alert_ts is None and len(state.arrivals) == TRIGGERING_FIX_COUNT
    state.peak_kmh = max(state.peak_kmh, sample.speed_kmh)
    if is_new_alert:
        state.alert_ts, state.is_reported = sample.ts, True
    if is_new_alert or is_new_peak:
        events.append(
            AlertEvent(
                type=AlertType.OVERSPEED,
                sample=sample,
                triggered_at=max(state.arrivals),
                details=AlertDetails(speed_limit_kmh=settings.speed_limit_kmh),
                value=state.peak_kmh,
                is_new_peak=is_new_peak,
            )
        )
