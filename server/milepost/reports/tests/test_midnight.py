from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from milepost.history.tasks import rebuild_stale_summaries
from milepost.rules.tests.tracks import Track
from milepost.tracking.tests.uploads import upload_fixes


def test_60_km_across_local_midnight_is_30_km_on_the_report_of_each_day(get_report, fleet, vehicle):
    fleet.time_zone = "Asia/Tokyo"
    fleet.save()
    days = [timezone.localdate() - timedelta(days=age) for age in (3, 2)]
    start_ts = datetime.combine(days[0], time(23, 30), ZoneInfo(fleet.time_zone))
    upload_fixes(vehicle, Track(start_ts).drive(3600, 60).park(400).fixes)
    rebuild_stale_summaries()

    totals = [get_report("activity", day, day).json()["totals"] for day in days]

    assert [total["distanceKm"] for total in totals] == pytest.approx([30, 30])
