from datetime import date
from zoneinfo import ZoneInfo

from django.utils import timezone

from milepost.fleets.models import Fleet


def get_fleet_today(fleet: Fleet) -> date:
    return timezone.localdate(timezone=ZoneInfo(fleet.time_zone))
