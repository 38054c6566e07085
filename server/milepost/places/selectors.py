from statistics import median_low

from milepost.common.geometry import Point
from milepost.fleets.models import Fleet
from milepost.places.gazetteer import get_towns
from milepost.tracking.models import LiveState

MAX_SAMPLED_VEHICLES = 25


def find_fleet_center(fleet: Fleet | None) -> Point:
    """Return the median position of the fleet's vehicles, else its time zone's largest town."""
    live_states = LiveState.objects.filter(
        vehicle__fleet=fleet, vehicle__deleted_at=None, snapshot__isnull=False
    ).order_by("-last_received_at")
    snapshots = list(live_states.values_list("snapshot", flat=True)[:MAX_SAMPLED_VEHICLES])
    if snapshots:
        return Point(
            median_low(snapshot.lat for snapshot in snapshots if snapshot),
            median_low(snapshot.lon for snapshot in snapshots if snapshot),
        )
    time_zone = fleet.time_zone if fleet else None
    towns = (town for town in get_towns() if town.time_zone == time_zone)
    return next((Point(town.lat, town.lon) for town in towns), Point(0, 0))
