"""Records when the server accepted fixes, so that its own outage puts no vehicle offline."""

from datetime import datetime, timedelta

from django.utils import timezone

from milepost.tracking.models import UptimePeriod

UPTIME_RECORD_INTERVAL = timedelta(seconds=10)
MAX_UPTIME_GAP = 3 * UPTIME_RECORD_INTERVAL


def record_uptime() -> None:
    now = timezone.now()
    if not UptimePeriod.objects.filter(ended_at__gte=now - MAX_UPTIME_GAP).update(ended_at=now):
        UptimePeriod.objects.create(started_at=now, ended_at=now)


def subtract_uptime(end: datetime, duration: timedelta) -> datetime | None:
    """Return the time from which the server was up for `duration` until `end`, if there is one."""
    for period in UptimePeriod.objects.filter(started_at__lt=end).order_by("-ended_at"):
        # Two processes that start together record overlapping periods.
        end = min(end, period.ended_at)
        if end - period.started_at >= duration:
            return end - duration
        if period.started_at < end:
            duration -= end - period.started_at
            end = period.started_at
    return None
