from datetime import datetime

from milepost.history.responses import History, HistoryTotals
from milepost.vehicles.models import Vehicle


def get_history(vehicle: Vehicle, start: datetime, end: datetime) -> History:
    totals = HistoryTotals(
        distance_km=0,
        trip_count=0,
        driving_seconds=0,
        idle_seconds=0,
        stop_count=0,
        max_speed_kmh=0,
    )
    return History(trips=[], stops=[], gaps=[], current_pause=None, totals=totals)
