"""Keeps the daily summaries current."""

from collections import defaultdict
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction

from milepost.common.binary_protocol import use_binary_protocol
from milepost.history.activity import Activity
from milepost.history.days import list_day_boundaries, load_activity
from milepost.history.models import StaleSummaryRange, VehicleDailySummary
from milepost.tracking.locks import try_lock_summaries
from milepost.tracking.models import EvaluationState
from milepost.tracking.selectors import load_rule_states

# A moving vehicle is always stale, so this bounds the share of a worker that summaries take.
MAX_COLLECTED_VEHICLES = 1_000
MAX_RANGES_PER_BATCH = 500
MAX_VEHICLE_DAYS_PER_BATCH = 1_000


class DayRange(NamedTuple):
    time_zone: ZoneInfo
    first_day: date
    day_count: int


@transaction.atomic
@use_binary_protocol()
def collect_stale_ranges() -> None:
    """Queue the ranges that evaluation marked, those that have waited longest first."""
    marked = EvaluationState.objects.filter(stale_marked_at__isnull=False)
    rows = list(
        marked.select_for_update(skip_locked=True)
        .order_by("stale_marked_at")
        .values_list("vehicle_id", "stale_start_ts", "stale_end_ts")[:MAX_COLLECTED_VEHICLES]
    )
    StaleSummaryRange.objects.bulk_create(
        StaleSummaryRange(vehicle_id=vehicle_id, start_ts=start_ts, end_ts=end_ts)
        for vehicle_id, start_ts, end_ts in rows
        if start_ts and end_ts
    )
    marked.filter(vehicle_id__in=[vehicle_id for vehicle_id, _, _ in rows]).update(
        stale_marked_at=None, stale_start_ts=None, stale_end_ts=None
    )


def claim_ranges() -> dict[DayRange, set[UUID]]:
    """Delete the oldest requests. Return their vehicles, grouped by the days to rebuild."""
    rows = StaleSummaryRange.objects.order_by("id").values_list(
        "id", "vehicle_id", "vehicle__fleet__time_zone", "start_ts", "end_ts"
    )
    vehicle_ids_by_range: defaultdict[DayRange, set[UUID]] = defaultdict(set)
    claimed_ids, vehicle_day_count = [], 0
    for range_id, vehicle_id, time_zone_name, start_ts, end_ts in rows[:MAX_RANGES_PER_BATCH]:
        time_zone = ZoneInfo(time_zone_name)
        first_day = start_ts.astimezone(time_zone).date()
        day_count = (end_ts.astimezone(time_zone).date() - first_day).days + 1
        vehicle_ids_by_range[DayRange(time_zone, first_day, day_count)].add(vehicle_id)
        claimed_ids.append(range_id)
        vehicle_day_count += day_count
        if vehicle_day_count >= MAX_VEHICLE_DAYS_PER_BATCH:
            break
    StaleSummaryRange.objects.filter(id__in=claimed_ids).delete()
    return vehicle_ids_by_range


def rebuild_days(vehicle_ids: set[UUID], day_range: DayRange) -> None:
    time_zone, first_day, day_count = day_range
    boundaries = list_day_boundaries(first_day, day_count, time_zone)
    activity_by_vehicle = load_activity(load_rule_states(vehicle_ids), boundaries)
    VehicleDailySummary.objects.filter(
        vehicle_id__in=vehicle_ids,
        date__gte=first_day,
        date__lt=first_day + timedelta(days=day_count),
    ).delete()
    VehicleDailySummary.objects.bulk_create(
        VehicleDailySummary(
            vehicle_id=vehicle_id, date=first_day + timedelta(days=offset), **activity.get_totals()
        )
        for vehicle_id, days in activity_by_vehicle.items()
        for offset, activity in enumerate(days)
        if activity != Activity()
    )


@transaction.atomic
@use_binary_protocol()
def rebuild_summary_batch() -> bool:
    """Serve the oldest requests. Return False if there are none or another worker serves them."""
    if not try_lock_summaries():
        return False
    vehicle_ids_by_range = claim_ranges()
    for day_range, vehicle_ids in vehicle_ids_by_range.items():
        rebuild_days(vehicle_ids, day_range)
    return bool(vehicle_ids_by_range)
