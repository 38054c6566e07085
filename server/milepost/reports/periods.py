"""A report's local dates, the period it is compared with, and the points of its series."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Literal
from zoneinfo import ZoneInfo

from dateutil.relativedelta import MO, relativedelta

from milepost.history.days import list_day_boundaries

SeriesInterval = Literal["day", "week", "month"]

MAX_PERIOD_DAYS = 366
MAX_DAILY_SERIES_DAYS = 31
MAX_WEEKLY_SERIES_DAYS = 26 * 7
ONE_DAY = timedelta(days=1)

# Added to a date, each offset gives the first day of the following bucket.
NEXT_BUCKET_OFFSETS: dict[SeriesInterval, relativedelta] = {
    "day": relativedelta(days=1),
    "week": relativedelta(days=1, weekday=MO),
    "month": relativedelta(months=1, day=1),
}


@dataclass(frozen=True)
class Period:
    """Both dates are inclusive."""

    start: date
    end: date

    @property
    def day_count(self) -> int:
        return (self.end - self.start).days + 1

    @property
    def dates(self) -> tuple[date, date]:
        return self.start, self.end

    @property
    def series_interval(self) -> SeriesInterval:
        if self.day_count <= MAX_DAILY_SERIES_DAYS:
            return "day"
        return "week" if self.day_count <= MAX_WEEKLY_SERIES_DAYS else "month"

    def __contains__(self, day: date) -> bool:
        return self.start <= day <= self.end

    def list_days(self) -> list[date]:
        return [self.start + timedelta(days=index) for index in range(self.day_count)]

    def get_time_range(self, time_zone: ZoneInfo) -> tuple[datetime, datetime]:
        """Return the inclusive start and the exclusive end."""
        boundaries = list_day_boundaries(self.start, self.day_count, time_zone)
        return boundaries[0], boundaries[-1]

    def get_previous(self) -> "Period":
        """Return the preceding period: as many whole months if this has any, else as many days."""
        following_day = self.end + ONE_DAY
        if self.start.day == 1 and following_day.day == 1:
            start = self.start - relativedelta(following_day, self.start)
        else:
            start = self.start - timedelta(days=self.day_count)
        return Period(start, self.start - ONE_DAY)

    def list_buckets(self) -> list["Period"]:
        """Split at each day, Monday or first of a month. The outer buckets may be partial."""
        buckets, start = [], self.start
        while start <= self.end:
            next_start = start + NEXT_BUCKET_OFFSETS[self.series_interval]
            buckets.append(Period(start, min(next_start - ONE_DAY, self.end)))
            start = next_start
        return buckets
