from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.urls import reverse

from milepost.accounts.models import User
from milepost.accounts.rate_limits import HOUR, RateLimit, count_attempt
from milepost.common.row_security import bypass_row_security
from milepost.mail.content import Action, MailContent
from milepost.mail.models import DeliveryStatus
from milepost.mail.services import queue_mail
from milepost.realtime.events import publish_user_change
from milepost.support.models import Ticket, TicketStatus

TICKET_LIMIT = RateLimit("tickets", 10, HOUR)


def build_ticket_mail(ticket: Ticket) -> MailContent:
    user = ticket.user
    admin_path = reverse("support_admin:support_ticket_change", args=[ticket.number])
    address_state = "verified" if user.is_email_verified else "not verified"
    return MailContent(
        subject=f"[Ticket {ticket.number}] {ticket.subject}",
        heading=ticket.subject,
        paragraphs=[ticket.message],
        action=Action(f"Open ticket {ticket.number}", f"{settings.PUBLIC_URL}{admin_path}"),
        footnote=f"Reply to this mail to answer {user.email} (address {address_state}).",
    )


def create_ticket(user: User, *, subject: str, message: str) -> Ticket:
    count_attempt(TICKET_LIMIT, user.id)
    ticket = Ticket.objects.create(user=user, subject=subject, message=message)
    content = build_ticket_mail(ticket)
    ticket.mail_id = queue_mail(settings.SUPPORT_EMAIL, content, reply_to=user.email)
    # No policy lets a user update a ticket.
    with bypass_row_security():
        ticket.save(update_fields=["mail_id"])
    return ticket


def set_ticket_status(tickets: QuerySet[Ticket], status: TicketStatus) -> None:
    for user_id in set(tickets.values_list("user_id", flat=True)):
        publish_user_change(user_id, "tickets")
    tickets.update(status=status)


def record_delivery(mail_id: UUID, status: DeliveryStatus, **_: object) -> None:
    Ticket.objects.filter(mail_id=mail_id).update(delivery_status=status)
