from collections.abc import Mapping
from uuid import UUID

from django.db.models import Q

from milepost.tracking.models import Position
from milepost.tracking.vehicle_run import VehicleRun


def drop_duplicates(runs: Mapping[UUID, VehicleRun]) -> None:
    """Remove each fix whose stored position came from another upload, with at most one query."""
    timestamps_by_vehicle = {
        vehicle_id: timestamps
        for vehicle_id, run in runs.items()
        if (timestamps := [ts for ts in run.fixes if ts <= run.progress.max_ts])
    }
    if not timestamps_by_vehicle:
        return
    conditions = [Q(vehicle_id=key, ts__in=values) for key, values in timestamps_by_vehicle.items()]
    positions = Position.objects.filter(Q(*conditions, _connector=Q.OR))
    for vehicle_id, stored in positions.values_list("vehicle_id", "fix"):
        fixes = runs[vehicle_id].fixes
        if fixes[stored.ts] != stored:
            del fixes[stored.ts]
