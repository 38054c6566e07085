from contextlib import closing
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from milepost.mail.delivery import RETRY_DELAYS
from milepost.mail.tasks import send_pending_mail
from milepost.mail.tests.outbox import deliver_mail
from milepost.mail.tests.smtp import SmtpServer
from milepost.testing.clients import create_client
from milepost.testing.factories import MembershipFactory

EMAIL = "ada@example.com"


@pytest.fixture
def smtp_server(settings):
    with closing(SmtpServer(settings)) as server:
        yield server


@pytest.fixture
def invite_path(owner_client, fleet):
    return f"/invites/{invite(owner_client, fleet).json()['id']}"


def invite(client, fleet, email=EMAIL):
    return client.post("/invites", {"fleetId": fleet.id, "email": email})


def list_statuses(client, fleet):
    results = client.get("/invites", {"fleetId": fleet.id}).json()["results"]
    return [row["deliveryStatus"] for row in results]


def exhaust_retries():
    for day in range(len(RETRY_DELAYS) + 1):
        with time_machine.travel(timezone.now() + timedelta(days=day)):
            send_pending_mail()


def test_mail_goes_to_the_normalized_address(owner_client, fleet):
    invite(owner_client, fleet, " Ada@Example.com ")

    assert [(mail.to, mail.subject) for mail in deliver_mail()] == [
        ([EMAIL], f"Join {fleet.name} on Milepost")
    ]


def test_delivered_invite_shows_as_sent(owner_client, fleet, invite_path):
    deliver_mail()

    assert list_statuses(owner_client, fleet) == ["sent"]


def test_smtp_outage_loses_no_invite(smtp_server, invite_path):
    send_pending_mail()
    smtp_server.start()

    with time_machine.travel(timezone.now() + RETRY_DELAYS[0]):
        send_pending_mail()

    assert [message["To"] for message in smtp_server.messages] == [EMAIL]


def test_invite_shows_as_retrying_during_an_outage(smtp_server, owner_client, fleet, invite_path):
    send_pending_mail()

    assert list_statuses(owner_client, fleet) == ["retrying"]


def test_invite_shows_as_failed_after_the_last_retry(smtp_server, owner_client, fleet, invite_path):
    exhaust_retries()

    assert list_statuses(owner_client, fleet) == ["failed"]


def test_resend_delivers_a_failed_invite(smtp_server, owner_client, fleet, invite_path):
    exhaust_retries()
    smtp_server.start()

    owner_client.post(f"{invite_path}/resend")
    send_pending_mail()

    assert list_statuses(owner_client, fleet) == ["sent"]


def test_resend_replaces_an_unsent_mail(owner_client, invite_path):
    owner_client.post(f"{invite_path}/resend")

    assert len(deliver_mail()) == 1


def test_resend_renews_an_expired_invite(owner, invite_path):
    with time_machine.travel(timezone.now() + timedelta(days=15)):
        response = create_client(owner).post(f"{invite_path}/resend")

    assert response.json()["isExpired"] is False


def test_sixth_mail_to_one_address_in_a_day_is_throttled(owner_client, invite_path):
    statuses = [owner_client.post(f"{invite_path}/resend").status_code for _ in range(5)]

    assert statuses == [200] * 4 + [429]


def test_revoked_invite_is_not_mailed(owner_client, invite_path):
    owner_client.delete(invite_path)

    assert deliver_mail() == []


def test_inviting_a_member_is_a_field_error(owner_client, fleet, member):
    assert list(invite(owner_client, fleet, member.email).json()["fieldErrors"]) == ["email"]


def test_inviting_twice_is_a_field_error(owner_client, fleet, invite_path):
    assert list(invite(owner_client, fleet).json()["fieldErrors"]) == ["email"]


def test_unverified_owner_cannot_invite(fleet):
    client = create_client(MembershipFactory(fleet=fleet, user__is_email_verified=False).user)

    response = invite(client, fleet)

    assert (response.status_code, response.json()["code"]) == (403, "email_unverified")


def test_unfiltered_list_holds_the_invites_of_owned_fleets_only(owner_client, member, fleet):
    client, owned_fleet = create_client(member), MembershipFactory(user=member).fleet
    invite(owner_client, fleet)
    invite(client, owned_fleet)

    results = client.get("/invites").json()["results"]

    assert [row["fleetId"] for row in results] == [str(owned_fleet.id)]
