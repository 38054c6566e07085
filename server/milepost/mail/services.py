from uuid import UUID

from milepost.common.background import enqueue_on_commit
from milepost.common.row_security import bypass_row_security
from milepost.mail.content import MailContent, Message
from milepost.mail.models import OutgoingMail
from milepost.mail.tasks import send_mail


def queue_mail(recipient: str, content: MailContent, *, reply_to: str = "") -> UUID:
    """Store a mail in the caller's transaction and send it after the commit.

    Returns the `mail_id` that the `delivery_attempted` signal reports.
    """
    with bypass_row_security():
        mail = OutgoingMail.objects.create(message=Message(recipient, content, reply_to))
    enqueue_on_commit(send_mail, mail.id)
    return mail.id


def cancel_mail(mail_id: UUID) -> None:
    """Drop a mail that is still in the outbox, unless a worker is sending it now."""
    with bypass_row_security():
        mail = OutgoingMail.objects.select_for_update(skip_locked=True).filter(id=mail_id).first()
        if mail is not None:
            mail.delete()
