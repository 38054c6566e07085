from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from milepost.vehicles.models import Vehicle


def list_vehicles() -> QuerySet[Vehicle]:
    """Return the vehicles that row-level security shows, with their live state."""
    return Vehicle.objects.select_related("live_state")


def get_vehicle(vehicle_id: UUID) -> Vehicle:
    """Return the vehicle with its fleet and live state, or raise a 404."""
    return get_object_or_404(list_vehicles().select_related("fleet"), id=vehicle_id)
