from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet
from django.shortcuts import get_object_or_404

from milepost.geofences.models import Assignment, Geofence


def list_geofences() -> QuerySet[Geofence]:
    """Return the geofences that row-level security shows, annotated with `vehicle_ids`."""
    assignments = Assignment.objects.filter(geofence=OuterRef("pk"), vehicle__deleted_at=None)
    return Geofence.objects.annotate(
        vehicle_ids=ArraySubquery(assignments.order_by("vehicle_id").values("vehicle_id"))
    )


def get_geofence(geofence_id: UUID) -> Geofence:
    return get_object_or_404(list_geofences(), id=geofence_id)
