import re

from django.core import mail

from milepost.mail.tasks import send_pending_mail


def deliver_mail():
    """Send the outbox as beat would, and return every mail that the test has sent so far."""
    send_pending_mail()
    return mail.outbox


def read_mailed_code():
    """Return the six-digit code of the newest mail."""
    return re.search(r"^\d{6}$", deliver_mail()[-1].body, re.MULTILINE)[0]
