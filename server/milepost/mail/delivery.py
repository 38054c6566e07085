"""Sends the outbox by SMTP. Delivery is at least once: a worker that dies mid-send repeats it."""

import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from milepost.mail.models import DeliveryStatus, OutgoingMail
from milepost.mail.rendering import render_message
from milepost.mail.signals import delivery_attempted

logger = logging.getLogger(__name__)

# About 24 hours in total.
RETRY_DELAYS = [
    timedelta(minutes=minutes) for minutes in (0.5, 1, 2, 5, 10, 15, 30, 60, 120, 240, 480, 480)
]
MIN_PERMANENT_SMTP_CODE = 500


def is_permanent_error(error: Exception) -> bool:
    if isinstance(error, SMTPRecipientsRefused):
        return all(code >= MIN_PERMANENT_SMTP_CODE for code, _ in error.recipients.values())
    # Django raises ValueError for an address that it cannot encode. An invalid TLS certificate
    # raises an error that is a ValueError as well as an OSError.
    return not isinstance(error, OSError)


def attempt_delivery(mail: OutgoingMail) -> DeliveryStatus:
    try:
        render_message(mail.message).send()
    except (OSError, ValueError) as error:
        # The error's text can hold the recipient, so only its type is logged.
        error_name = type(error).__name__
        if is_permanent_error(error) or mail.attempt_count >= len(RETRY_DELAYS):
            logger.error("Mail %s was not delivered: %s", mail.id, error_name)
            return DeliveryStatus.FAILED
        logger.warning("Mail %s will be retried: %s", mail.id, error_name)
        return DeliveryStatus.RETRYING
    return DeliveryStatus.SENT


@transaction.atomic
def deliver_next_mail(mails: QuerySet[OutgoingMail]) -> DeliveryStatus | None:
    """Attempt the earliest due mail of `mails` that no other worker holds. None if none is due."""
    due_mails = mails.filter(next_attempt_at__lte=timezone.now()).order_by("next_attempt_at")
    mail = due_mails.select_for_update(skip_locked=True).first()
    if mail is None:
        return None
    status = attempt_delivery(mail)
    delivery_attempted.send(OutgoingMail, mail_id=mail.id, status=status)
    if status == DeliveryStatus.RETRYING:
        mail.next_attempt_at = timezone.now() + RETRY_DELAYS[mail.attempt_count]
        mail.attempt_count += 1
        mail.save(update_fields=["next_attempt_at", "attempt_count"])
    else:
        mail.delete()
    return status
