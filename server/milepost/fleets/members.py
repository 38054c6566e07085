"""Changes to memberships. Each one keeps at least one owner in the fleet."""

from milepost.accounts.models import User
from milepost.common.errors import Conflict
from milepost.fleets.invitations import delete_invitations
from milepost.fleets.models import Membership, Role
from milepost.fleets.selectors import lock_fleet
from milepost.realtime.events import publish_access_change, publish_resource_change


def release_ownership(membership: Membership) -> None:
    """Raise a 409 unless another owner remains, and revoke the invitations that the user sent."""
    fleet = lock_fleet(membership.fleet_id)
    if not fleet.memberships.filter(role=Role.OWNER).exclude(id=membership.id).exists():
        raise Conflict(
            f"{fleet.name} needs an owner. Make someone else an owner or delete the fleet first.",
            "sole_owner",
        )
    delete_invitations(fleet.invitations.filter(inviter_id=membership.user_id))


def publish_membership_change(membership: Membership) -> None:
    publish_access_change(membership.user_id)
    publish_resource_change(membership.fleet_id, "members")


def change_role(membership: Membership, role: str) -> None:
    if role != Role.OWNER:
        release_ownership(membership)
    Membership.objects.filter(id=membership.id).update(role=role)
    membership.role = role
    publish_membership_change(membership)


def remove_member(membership: Membership) -> None:
    release_ownership(membership)
    Membership.objects.filter(id=membership.id).delete()
    publish_membership_change(membership)


def leave_all_fleets(user: User) -> None:
    # A fixed lock order prevents a deadlock between two users who share several fleets.
    for membership in user.memberships.order_by("fleet_id"):
        remove_member(membership)
