from typing import Any
from uuid import UUID

from django.utils import timezone

from milepost.accounts.models import User
from milepost.common.row_security import bypass_row_security
from milepost.fleets.invitations import delete_invitations
from milepost.fleets.models import Fleet, Membership, Role
from milepost.fleets.selectors import lock_fleet
from milepost.history.services import request_summary_rebuild
from milepost.ingest.models import IngestKey
from milepost.realtime.events import publish_access_change, publish_resource_change
from milepost.vehicles.models import Vehicle


def create_fleet(owner: User, *, name: str, time_zone: str, unit: str) -> Fleet:
    # No policy can authorize the first membership of a fleet.
    with bypass_row_security():
        fleet = Fleet.objects.create(name=name, time_zone=time_zone, unit=unit)
        Membership.objects.create(fleet=fleet, user=owner, role=Role.OWNER)
    publish_access_change(owner.id)
    return fleet


def update_fleet(fleet: Fleet, fields: dict[str, Any]) -> None:
    previous_time_zone = fleet.time_zone
    for name, value in fields.items():
        setattr(fleet, name, value)
    fleet.save(update_fields=list(fields))
    if fleet.time_zone != previous_time_zone:
        request_summary_rebuild(fleet.id)
    publish_resource_change(fleet.id, "fleets")


def delete_fleet(fleet_id: UUID) -> None:
    """End all access to the fleet. The retention task purges its rows with its vehicles."""
    fleet = lock_fleet(fleet_id)
    Vehicle.objects.filter(fleet=fleet).update(deleted_at=timezone.now())
    IngestKey.objects.filter(fleet=fleet).delete()
    delete_invitations(fleet.invitations.all())
    for user_id in fleet.memberships.values_list("user_id", flat=True):
        publish_access_change(user_id)
    # Last, because the policies of the statements above read the owner's membership.
    fleet.memberships.all().delete()
