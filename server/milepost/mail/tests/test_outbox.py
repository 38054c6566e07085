from contextlib import closing
from datetime import timedelta
from ssl import SSLCertVerificationError
from unittest.mock import Mock

import pytest
import time_machine
from django.core.mail import EmailMessage
from django.db import connection
from django.utils import timezone

from milepost.mail.content import Action, MailContent
from milepost.mail.delivery import RETRY_DELAYS
from milepost.mail.services import cancel_mail, queue_mail
from milepost.mail.signals import delivery_attempted
from milepost.mail.tasks import send_mail, send_pending_mail
from milepost.mail.tests.outbox import deliver_mail
from milepost.mail.tests.smtp import SmtpServer

pytestmark = pytest.mark.django_db

RECIPIENT = "ada@example.com"
CONTENT = MailContent(
    subject="Hello", heading="Tom & <Jerry>", action=Action("Open", "https://x/y")
)


@pytest.fixture
def smtp_server(settings):
    with closing(SmtpServer(settings)) as server:
        yield server


@pytest.fixture
def statuses():
    reported_statuses = []

    def record_status(status, **_):
        reported_statuses.append(status)

    delivery_attempted.connect(record_status)
    yield reported_statuses
    delivery_attempted.disconnect(record_status)


def test_text_part_holds_the_content_unescaped():
    queue_mail(RECIPIENT, CONTENT)

    assert deliver_mail()[0].body.startswith("Tom & <Jerry>\n\nOpen: https://x/y\n")


def test_html_part_escapes_the_content():
    queue_mail(RECIPIENT, CONTENT)

    assert "Tom &amp; &lt;Jerry&gt;" in deliver_mail()[0].alternatives[0].content


def test_line_break_in_the_subject_becomes_a_space():
    queue_mail(RECIPIENT, MailContent(subject="Hello\r\nBcc: eve@example.com", heading="Hello"))

    assert deliver_mail()[0].subject == "Hello Bcc: eve@example.com"


def test_outbox_row_is_encrypted():
    queue_mail(RECIPIENT, CONTENT)

    with connection.cursor() as cursor:
        cursor.execute("SELECT message FROM mail_outgoingmail")
        assert RECIPIENT.encode() not in cursor.fetchone()[0]


def test_repeated_task_sends_one_mail():
    mail_id = queue_mail(RECIPIENT, CONTENT)

    send_mail(mail_id)
    send_mail(mail_id)

    assert len(deliver_mail()) == 1


def test_cancelled_mail_is_not_sent():
    cancel_mail(queue_mail(RECIPIENT, CONTENT))

    assert deliver_mail() == []


def test_mail_is_sent_after_an_smtp_outage(smtp_server):
    send_mail(queue_mail(RECIPIENT, CONTENT))
    smtp_server.start()

    with time_machine.travel(timezone.now() + RETRY_DELAYS[0]):
        send_pending_mail()

    assert [message["To"] for message in smtp_server.messages] == [RECIPIENT]


def test_retry_waits_for_its_delay(smtp_server, statuses):
    send_mail(queue_mail(RECIPIENT, CONTENT))

    send_pending_mail()

    assert statuses == ["retrying"]


def test_mail_fails_after_the_last_retry(smtp_server, statuses):
    queue_mail(RECIPIENT, CONTENT)

    for day in range(len(RETRY_DELAYS) + 2):
        with time_machine.travel(timezone.now() + timedelta(days=day)):
            send_pending_mail()

    assert statuses == ["retrying"] * len(RETRY_DELAYS) + ["failed"]


@pytest.mark.parametrize(
    ("reply", "expected_status"), [("550 No such user", "failed"), ("451 Try later", "retrying")]
)
def test_refused_recipient_is_retried_only_if_temporary(
    smtp_server, statuses, reply, expected_status
):
    smtp_server.recipient_reply = reply
    smtp_server.start()

    send_mail(queue_mail(RECIPIENT, CONTENT))

    assert statuses == [expected_status]


def test_mail_is_retried_while_the_smtp_certificate_is_invalid(statuses, monkeypatch):
    monkeypatch.setattr(EmailMessage, "send", Mock(side_effect=SSLCertVerificationError))

    send_mail(queue_mail(RECIPIENT, CONTENT))

    assert statuses == ["retrying"]
