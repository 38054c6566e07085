"""A recipient's side of an invitation. They belong to no fleet yet, so no policy applies."""

from typing import TypedDict
from uuid import UUID

from django.core.signing import BadSignature
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound

from milepost.accounts.models import User
from milepost.accounts.services import mark_email_verified
from milepost.common.errors import Unprocessable
from milepost.common.row_security import bypass_row_security
from milepost.fleets.invitations import delete_invitations, get_link_signer
from milepost.fleets.members import publish_membership_change
from milepost.fleets.models import Invitation, Membership
from milepost.fleets.selectors import list_received_invitations, lock_fleet


class ReceivedInvitations(TypedDict):
    results: list[Invitation]
    next: None
    is_verification_required: bool


class InvalidInvitationLink(Unprocessable):
    default_code = "invalid_invite_link"
    default_detail = "This invite has expired, or was withdrawn or already answered."


def get_received_invitations(user: User) -> ReceivedInvitations:
    """An unverified user learns only whether the address has an invitation."""
    with bypass_row_security():
        invitations = list(list_received_invitations(user))
    return {
        "results": invitations if user.is_email_verified else [],
        "next": None,
        "is_verification_required": bool(invitations) and not user.is_email_verified,
    }


def verify_email_by_link(user: User, token: str) -> None:
    try:
        invitation_id = get_link_signer().unsign(token)
    except BadSignature as error:
        raise InvalidInvitationLink from error
    with bypass_row_security():
        invitation = Invitation.objects.filter(id=invitation_id).first()
    if invitation is None or invitation.is_expired:
        raise InvalidInvitationLink
    if invitation.email != user.email:
        raise Unprocessable(
            f"This invite is for {invitation.email}. Sign in with that address to accept it.",
            "invite_for_other_address",
        )
    mark_email_verified(user.id)


def take_invitation(user: User, invitation_id: UUID) -> Invitation:
    """Delete and return the user's invitation, or raise a 404."""
    if not user.is_email_verified:
        raise NotFound
    invitation = get_object_or_404(list_received_invitations(user), id=invitation_id)
    lock_fleet(invitation.fleet_id)
    # It may have been revoked, or its fleet deleted, while this request waited for the lock.
    invitation = get_object_or_404(Invitation, id=invitation_id)
    delete_invitations([invitation])
    return invitation


def accept_invitation(user: User, invitation_id: UUID) -> Membership:
    with bypass_row_security():
        invitation = take_invitation(user, invitation_id)
        membership = Membership.objects.create(
            fleet_id=invitation.fleet_id, user=user, role=invitation.role
        )
    publish_membership_change(membership)
    return membership


def decline_invitation(user: User, invitation_id: UUID) -> None:
    with bypass_row_security():
        take_invitation(user, invitation_id)
