from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request

from milepost.accounts.authentication import get_request_user
from milepost.fleets.models import Membership, Role


def require_member(request: Request, fleet_id: UUID) -> Membership:
    """Return the user's membership with its fleet, or raise a 404."""
    memberships = Membership.objects.select_related("fleet")
    return get_object_or_404(memberships, fleet_id=fleet_id, user=get_request_user(request))


def require_owner(request: Request, fleet_id: UUID) -> Membership:
    """Like `require_member`, and raise a 403 unless the user owns the fleet."""
    membership = require_member(request, fleet_id)
    if membership.role != Role.OWNER:
        raise PermissionDenied("Only an owner of the fleet can do this.")
    return membership
