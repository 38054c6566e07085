from uuid import UUID

from django.db.models import Max, Min

from milepost.common.row_security import bypass_row_security
from milepost.history.models import StaleSummaryRange, Trip


def request_summary_rebuild(fleet_id: UUID) -> None:
    """Queue a rebuild of all the fleet's daily summaries, as a change of time zone requires."""
    with bypass_row_security():
        ranges = (
            Trip.objects.filter(vehicle__fleet_id=fleet_id)
            .values_list("vehicle_id")
            .annotate(Min("start_ts"), Max("end_ts"))
        )
        StaleSummaryRange.objects.bulk_create(
            StaleSummaryRange(vehicle_id=vehicle_id, start_ts=start_ts, end_ts=end_ts)
            for vehicle_id, start_ts, end_ts in ranges
        )
