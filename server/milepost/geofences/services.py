from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from milepost.common.errors import Unprocessable
from milepost.geofences.models import Assignment, Geofence, Revision
from milepost.realtime.events import publish_resource_change
from milepost.vehicles.models import Vehicle

MAX_GEOFENCES_PER_FLEET = 1000
PLAIN_FIELD_NAMES = ("name", "shape", "alert_on_enter", "alert_on_exit")


class TooManyGeofences(Unprocessable):
    default_code = "too_many_geofences"
    default_detail = f"A fleet can have {MAX_GEOFENCES_PER_FLEET:,} geofences. Delete one first."


def start_revision(fleet_id: UUID) -> None:
    """Invalidate the fleet's index, and block its other geofence writes until the commit."""
    Revision.objects.bulk_create(
        [Revision(fleet_id=fleet_id)],
        update_conflicts=True,
        unique_fields=["fleet"],
        update_fields=["token"],
    )
    publish_resource_change(fleet_id, "geofences")


def check_vehicles(vehicle_ids: Collection[UUID], fleet_id: UUID) -> None:
    vehicles = Vehicle.objects.filter(fleet_id=fleet_id, id__in=vehicle_ids)
    if vehicles.count() != len(set(vehicle_ids)):
        raise ValidationError(
            {"vehicleIds": "One of these vehicles is not in the fleet. Choose them again."}
        )


def replace_assignments(geofence: Geofence, applies_since: dict[UUID, datetime]) -> None:
    geofence.assignments.all().delete()
    Assignment.objects.bulk_create(
        Assignment(geofence=geofence, vehicle_id=vehicle_id, applies_since=since)
        for vehicle_id, since in applies_since.items()
    )


@transaction.atomic
def create_geofence(
    *, vehicle_ids: Collection[UUID] = (), applies_to_all_vehicles: bool = False, **fields: Any
) -> Geofence:
    geofence = Geofence(**fields)
    check_vehicles(vehicle_ids, geofence.fleet_id)
    start_revision(geofence.fleet_id)
    if Geofence.objects.filter(fleet_id=geofence.fleet_id).count() >= MAX_GEOFENCES_PER_FLEET:
        raise TooManyGeofences
    now = geofence.created_at
    geofence.all_vehicles_since = now if applies_to_all_vehicles else None
    geofence.save()
    if not applies_to_all_vehicles:
        replace_assignments(geofence, dict.fromkeys(vehicle_ids, now))
    return geofence


@transaction.atomic
def update_geofence(geofence: Geofence, fields: dict[str, Any]) -> None:
    """Apply `fields`. A vehicle keeps its applies-since time unless the shape changes."""
    check_vehicles(fields.get("vehicle_ids", []), geofence.fleet_id)
    start_revision(geofence.fleet_id)
    # Another owner's write may have committed while this one waited for the revision's lock.
    geofence = get_object_or_404(Geofence, id=geofence.id)
    now = timezone.now()
    assigned_since = dict(geofence.assignments.values_list("vehicle_id", "applies_since"))
    vehicle_ids = fields.get(
        "vehicle_ids", [] if geofence.applies_to_all_vehicles else list(assigned_since)
    )
    applies_to_all = fields.get("applies_to_all_vehicles", geofence.applies_to_all_vehicles)
    default_since = geofence.all_vehicles_since or now
    if fields.get("shape", geofence.shape) != geofence.shape:
        assigned_since, default_since = {}, now
    if not applies_to_all:
        assigned_since = {
            vehicle_id: assigned_since.get(vehicle_id, default_since) for vehicle_id in vehicle_ids
        }
    for name in PLAIN_FIELD_NAMES:
        setattr(geofence, name, fields.get(name, getattr(geofence, name)))
    geofence.all_vehicles_since = default_since if applies_to_all else None
    geofence.save()
    replace_assignments(geofence, assigned_since)


@transaction.atomic
def delete_geofence(geofence: Geofence) -> None:
    start_revision(geofence.fleet_id)
    geofence.delete()
