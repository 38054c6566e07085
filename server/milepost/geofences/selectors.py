from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404

from milepost.geofences.models import Assignment, Geofence
from milepost.vehicles.models import Vehicle


def list_geofences() -> QuerySet[Geofence]:
    """Return the geofences that row-level security shows, annotated with `vehicle_ids`."""
    assignments = Assignment.objects.filter(geofence=OuterRef("pk"), vehicle__deleted_at=None)
    return Geofence.objects.annotate(
        vehicle_ids=ArraySubquery(assignments.order_by("vehicle_id").values("vehicle_id"))
    )


def filter_geofences(
    fleet_id: UUID | None = None, vehicle_id: UUID | None = None
) -> QuerySet[Geofence]:
    """`vehicle_id` keeps the geofences that apply to that vehicle."""
    geofences = list_geofences()
    if fleet_id:
        geofences = geofences.filter(fleet_id=fleet_id)
    if vehicle_id:
        assigned_ids = Assignment.objects.filter(vehicle_id=vehicle_id).values("geofence_id")
        geofences = geofences.filter(
            Q(all_vehicles_since__isnull=False) | Q(id__in=assigned_ids),
            fleet__in=Vehicle.objects.filter(id=vehicle_id).values("fleet_id"),
        )
    return geofences


def get_geofence(geofence_id: UUID) -> Geofence:
    return get_object_or_404(list_geofences(), id=geofence_id)
