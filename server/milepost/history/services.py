from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from django.db.models import Max, Min

from milepost.common.row_security import bypass_row_security
from milepost.history.models import StaleSummaryRange, VehicleDailySummary

# Any two time zones are less than this apart.
TIME_ZONE_MARGIN = timedelta(days=2)


def request_summary_rebuild(fleet_id: UUID) -> None:
    """Queue a rebuild of all the fleet's daily summaries, as a change of time zone requires."""
    with bypass_row_security():
        ranges = (
            VehicleDailySummary.objects.filter(vehicle__fleet_id=fleet_id)
            .values_list("vehicle_id")
            .annotate(Min("date"), Max("date"))
        )
        StaleSummaryRange.objects.bulk_create(
            StaleSummaryRange(
                vehicle_id=vehicle_id,
                start_ts=datetime.combine(first_day, time.min, UTC) - TIME_ZONE_MARGIN,
                end_ts=datetime.combine(last_day, time.max, UTC) + TIME_ZONE_MARGIN,
            )
            for vehicle_id, first_day, last_day in ranges
        )
