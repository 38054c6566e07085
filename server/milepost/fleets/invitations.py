"""An owner's side of an invitation: sending, resending and revoking it."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from django.core.signing import Signer
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied, ValidationError

from milepost.accounts.models import User
from milepost.accounts.rate_limits import DAY, HOUR, RateLimit, count_attempt
from milepost.common.row_security import bypass_row_security
from milepost.fleets.models import Invitation, Role
from milepost.fleets.selectors import lock_fleet
from milepost.mail.content import Action, MailContent, build_app_url
from milepost.mail.models import DeliveryStatus
from milepost.mail.services import cancel_mail, queue_mail
from milepost.realtime.events import publish_resource_change, publish_user_change

INVITATION_LIFETIME = timedelta(days=14)
SENDER_LIMIT = RateLimit("invitations_sent", 50, HOUR)
RECIPIENT_LIMIT = RateLimit("invitations_to_recipient", 5, DAY)
ROLE_DESCRIPTIONS = {
    Role.OWNER: "As an owner, you can also manage its vehicles, geofences and members.",
    Role.MEMBER: "As a member, you can also acknowledge alerts and log fuel and maintenance.",
}


def get_link_signer() -> Signer:
    """Return the signer of the invitation ID in a mailed link, which only its recipient sees."""
    return Signer(salt="milepost.invitation_link", sep=".")


def build_invitation_mail(invitation: Invitation) -> MailContent:
    inviter, fleet_name = invitation.inviter, invitation.fleet.name
    sender = f"{inviter.display_name} ({inviter.email})" if inviter.display_name else inviter.email
    token = get_link_signer().sign(str(invitation.id))
    return MailContent(
        subject=f"Join {fleet_name} on Milepost",
        heading=f"Join {fleet_name}",
        paragraphs=[
            f"{sender} invited you to see this fleet’s live map, trips and reports.",
            ROLE_DESCRIPTIONS[Role(invitation.role)],
        ],
        action=Action("View invite", build_app_url("invites", token=token, email=invitation.email)),
        footnote=(
            f"Sign in or create an account as {invitation.email} within "
            f"{INVITATION_LIFETIME.days} days. If you did not expect this invite, ignore it."
        ),
    )


def publish_invitation_change(invitation: Invitation) -> None:
    publish_resource_change(invitation.fleet_id, "invites")
    with bypass_row_security():
        recipient = User.objects.filter(email=invitation.email).first()
    if recipient is not None:
        publish_user_change(recipient.id, "invites")


def send_invitation(invitation: Invitation, inviter: User) -> None:
    """Mail the invitation, restart its lifetime and save it."""
    # Otherwise someone who registers another person's address could add their own second account
    # to a fleet, and keep that access after the person takes the account over.
    if not inviter.is_email_verified:
        raise PermissionDenied("Verify your e-mail address to invite people.", "email_unverified")
    count_attempt(SENDER_LIMIT, inviter.id)
    count_attempt(RECIPIENT_LIMIT, f"{inviter.id}:{invitation.email}")
    if invitation.mail_id is not None:
        cancel_mail(invitation.mail_id)
    invitation.inviter = inviter
    invitation.expires_at = timezone.now() + INVITATION_LIFETIME
    invitation.delivery_status = DeliveryStatus.QUEUED
    content = build_invitation_mail(invitation)
    invitation.mail_id = queue_mail(invitation.email, content, reply_to=inviter.email)
    invitation.save()
    publish_invitation_change(invitation)


def create_invitation(inviter: User, *, fleet_id: UUID, email: str, role: str) -> Invitation:
    fleet = lock_fleet(fleet_id)
    if fleet.memberships.filter(user__email=email).exists():
        raise ValidationError({"email": "This person is already in the fleet."})
    if fleet.invitations.filter(email=email).exists():
        raise ValidationError({"email": "This person is already invited. Resend it from Members."})
    invitation = Invitation(fleet=fleet, email=email, role=role)
    send_invitation(invitation, inviter)
    return invitation


def delete_invitations(invitations: Iterable[Invitation]) -> None:
    for invitation in invitations:
        if invitation.mail_id is not None:
            cancel_mail(invitation.mail_id)
        publish_invitation_change(invitation)
        invitation.delete()


def record_delivery(mail_id: UUID, status: DeliveryStatus, **_: object) -> None:
    invitations = Invitation.objects.filter(mail_id=mail_id)
    invitations.update(delivery_status=status)
    for invitation in invitations:
        publish_resource_change(invitation.fleet_id, "invites")
