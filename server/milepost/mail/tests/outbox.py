from django.core import mail

from milepost.mail.tasks import send_pending_mail


def deliver_mail():
    """Send the outbox as beat would, and return every mail that the test has sent so far."""
    send_pending_mail()
    return mail.outbox
