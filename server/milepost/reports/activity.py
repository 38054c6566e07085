"""The activity report, from daily summaries and alert counts. It reads no position or trip."""

from collections import Counter
from collections.abc import Collection
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import Count, Max, QuerySet, Sum
from django.db.models.functions import TruncDate
from msgspec.structs import asdict

from milepost.alerts.models import Alert
from milepost.history.models import VehicleDailySummary
from milepost.reports.periods import Period
from milepost.reports.responses import ActivityPoint, ActivityReport, ActivityRow, ActivityTotals
from milepost.reports.scope import ReportScope


def add_totals(parts: Collection[ActivityTotals]) -> ActivityTotals:
    return ActivityTotals(
        distance_km=sum(part.distance_km for part in parts),
        trip_count=sum(part.trip_count for part in parts),
        driving_seconds=sum(part.driving_seconds for part in parts),
        idle_seconds=sum(part.idle_seconds for part in parts),
        stop_count=sum(part.stop_count for part in parts),
        max_speed_kmh=max((part.max_speed_kmh for part in parts), default=0),
        alert_count=sum(part.alert_count for part in parts),
    )


def list_alerts(scope: ReportScope, period: Period) -> QuerySet[Alert]:
    time_zone = ZoneInfo(scope.fleet.time_zone)
    start_ts, end_ts = period.get_time_range(time_zone)
    return Alert.objects.filter(
        fleet=scope.fleet, vehicle__in=scope.vehicles, ts__gte=start_ts, ts__lt=end_ts
    ).annotate(date=TruncDate("ts", tzinfo=time_zone))


def group_totals(scope: ReportScope, period: Period, column: str) -> dict[Any, ActivityTotals]:
    """Return the totals for each value of `column` ("vehicle_id" or "date") with any activity."""
    alert_counts = Counter(
        dict(list_alerts(scope, period).values_list(column).annotate(count=Count("*")))
    )
    # With a subquery, PostgreSQL underestimates a large fleet's rows and sorts them on disk.
    summaries = VehicleDailySummary.objects.filter(
        vehicle__in=scope.resolved_vehicle_ids, date__range=period.dates
    )
    groups = summaries.values(column).annotate(
        distance_km=Sum("distance_km"),
        trip_count=Sum("trip_count"),
        driving_seconds=Sum("driving_seconds"),
        idle_seconds=Sum("idle_seconds"),
        stop_count=Sum("stop_count"),
        max_speed_kmh=Max("max_speed_kmh"),
    )
    sums_by_key = {group.pop(column): group for group in map(dict, groups)}
    zeros = asdict(add_totals([]))
    return {
        key: ActivityTotals(**zeros | sums_by_key.get(key, {}) | {"alert_count": alert_counts[key]})
        for key in [*sums_by_key, *alert_counts]
    }


def build_activity_report(scope: ReportScope) -> ActivityReport:
    period, zeros = scope.period, add_totals([])
    totals_by_vehicle_id = group_totals(scope, period, "vehicle_id")
    totals_by_date = group_totals(scope, period, "date")
    rows = [
        ActivityRow(
            **asdict(totals_by_vehicle_id.get(vehicle_id, zeros)),
            vehicle_id=vehicle_id,
            vehicle_name=name,
            plate=plate,
        )
        for vehicle_id, name, plate in scope.vehicles.values_list("id", "name", "plate")
    ]
    series = [
        ActivityPoint(
            **asdict(add_totals([totals_by_date.get(day, zeros) for day in bucket.list_days()])),
            start_date=bucket.start,
            end_date=bucket.end,
        )
        for bucket in period.list_buckets()
    ]
    return ActivityReport(
        rows=rows,
        totals=add_totals(rows),
        previous_totals=add_totals(group_totals(scope, period.get_previous(), "date").values()),
        series_interval=period.series_interval,
        series=series,
    )
