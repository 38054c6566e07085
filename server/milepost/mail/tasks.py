from uuid import UUID

from celery import shared_task

from milepost.mail.delivery import deliver_next_mail
from milepost.mail.models import DeliveryStatus, OutgoingMail

MAX_BATCH_SIZE = 200


@shared_task
def send_mail(mail_id: UUID) -> None:
    deliver_next_mail(OutgoingMail.objects.filter(id=mail_id))


@shared_task
def send_pending_mail() -> None:
    """Retry failed attempts, and send mail whose broker message was lost."""
    for _ in range(MAX_BATCH_SIZE):
        # During an SMTP outage, each further attempt would block the worker for a full timeout.
        if deliver_next_mail(OutgoingMail.objects.all()) in (None, DeliveryStatus.RETRYING):
            return
