from uuid import UUID

from django.http import Http404
from django.shortcuts import get_object_or_404

from milepost.common.binary_protocol import use_binary_protocol
from milepost.vehicles import responses
from milepost.vehicles.models import Vehicle
from milepost.vehicles.rows import load_vehicle_rows


def get_vehicle(vehicle_id: UUID) -> Vehicle:
    """Return the vehicle with its fleet and live state, or raise a 404."""
    return get_object_or_404(Vehicle.objects.select_related("live_state", "fleet"), id=vehicle_id)


@use_binary_protocol()
def list_vehicle_responses(**filters: object) -> list[responses.Vehicle]:
    """Return the matching vehicles that row-level security shows, by name."""
    rows = load_vehicle_rows(Vehicle.objects.filter(**filters).order_by("name"))
    return [responses.build_vehicle(vehicle, live_state) for vehicle, live_state in rows]


def get_vehicle_response(vehicle_id: UUID) -> responses.Vehicle:
    matches = list_vehicle_responses(id=vehicle_id)
    if not matches:
        raise Http404
    return matches[0]
