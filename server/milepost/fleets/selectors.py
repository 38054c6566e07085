from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery
from django.utils import timezone

from milepost.accounts.models import User
from milepost.common.row_security import bypass_row_security
from milepost.fleets.models import Fleet, Invitation, Membership, Role


def list_fleets(user: User) -> QuerySet[Fleet]:
    """Return the user's fleets, annotated with their `role` and the earliest `owner_id`."""
    owners = Membership.objects.filter(fleet=OuterRef("pk"), role=Role.OWNER).order_by("created_at")
    return Fleet.objects.filter(memberships__user=user).annotate(
        role=F("memberships__role"), owner_id=Subquery(owners.values("user_id")[:1])
    )


def list_memberships(user: User) -> QuerySet[Membership]:
    """Return every membership of the user's fleets."""
    return Membership.objects.filter(fleet__memberships__user=user).select_related("user")


def lock_fleet(fleet_id: UUID) -> Fleet:
    """Return the fleet, and serialize changes to its members until the transaction ends."""
    # A row lock needs the update policy, which a member who joins or leaves does not pass.
    with bypass_row_security():
        return Fleet.objects.select_for_update(no_key=True).get(id=fleet_id)


def list_received_invitations(user: User) -> QuerySet[Invitation]:
    """Return the unexpired invitations to the user's address. No policy shows them."""
    return (
        Invitation.objects.filter(email=user.email, expires_at__gt=timezone.now())
        .select_related("fleet", "inviter")
        .order_by("created_at")
    )
