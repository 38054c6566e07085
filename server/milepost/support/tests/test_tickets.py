from django.db import connection

from milepost.mail.tests.outbox import deliver_mail
from milepost.support.models import Ticket

TICKET = {"subject": "Tracker is silent", "message": "Van 3 has sent nothing since noon."}


def list_tickets(client):
    return [(row["number"], row["status"]) for row in client.get("/tickets").json()["results"]]


def test_new_ticket_is_listed_as_open_under_its_number(member_client):
    number = member_client.post("/tickets", TICKET).json()["number"]

    assert list_tickets(member_client) == [(number, "open")]


def test_ticket_is_hidden_from_other_users(member_client, owner_client):
    member_client.post("/tickets", TICKET)

    assert list_tickets(owner_client) == []


def test_ticket_is_mailed_to_support_with_the_user_as_reply_to(member_client, member, settings):
    number = member_client.post("/tickets", TICKET).json()["number"]

    assert [(mail.to, mail.reply_to, mail.subject) for mail in deliver_mail()] == [
        ([settings.SUPPORT_EMAIL], [member.email], f"[Ticket {number}] Tracker is silent")
    ]


def test_ticket_records_the_delivery_of_its_mail(member_client):
    member_client.post("/tickets", TICKET)

    deliver_mail()

    assert Ticket.objects.get().delivery_status == "sent"


def test_ticket_text_is_encrypted(member_client):
    member_client.post("/tickets", TICKET)

    with connection.cursor() as cursor:
        cursor.execute("SELECT subject || message FROM support_ticket")
        assert b"silent" not in cursor.fetchone()[0]


def test_blank_message_is_a_field_error(member_client):
    response = member_client.post("/tickets", {**TICKET, "message": " "})

    assert list(response.json()["fieldErrors"]) == ["message"]


def test_eleventh_ticket_in_an_hour_is_throttled(member_client):
    statuses = [member_client.post("/tickets", TICKET).status_code for _ in range(11)]

    assert statuses == [201] * 10 + [429]
