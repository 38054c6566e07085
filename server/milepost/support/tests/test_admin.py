import pytest

from milepost.support.models import Ticket
from milepost.testing.clients import ApiClient
from milepost.testing.factories import PASSWORD, UserFactory

TICKETS_PATH = "/admin/support/ticket/"


@pytest.fixture
def staff_user(db):
    return UserFactory(is_staff=True, is_superuser=True)


@pytest.fixture
def staff_client(staff_user):
    client = ApiClient()
    sign_in(client, staff_user)
    return client


@pytest.fixture
def ticket(member):
    return Ticket.objects.create(user=member, subject="<b>Help</b>", message="Van 3 is silent.")


def sign_in(client, user, password=PASSWORD):
    body = {"username": user.email, "password": password}
    return client.post("/admin/login/", body, format="multipart")


def test_admin_exposes_tickets_only(staff_client):
    apps = staff_client.get("/admin/").context["app_list"]

    assert [model["object_name"] for app in apps for model in app["models"]] == ["Ticket"]


def test_list_shows_the_subject_escaped(staff_client, ticket):
    assert "&lt;b&gt;Help&lt;/b&gt;" in staff_client.get(TICKETS_PATH).text


def test_search_finds_a_ticket_by_address(staff_client, ticket, member):
    response = staff_client.get(TICKETS_PATH, {"q": member.email})

    assert list(response.context["cl"].result_list) == [ticket]


def test_ticket_page_shows_the_message(staff_client, ticket):
    assert "Van 3 is silent." in staff_client.get(f"{TICKETS_PATH}{ticket.number}/change/").text


def test_user_sees_that_staff_closed_the_ticket(staff_client, member_client, ticket):
    path = f"{TICKETS_PATH}{ticket.number}/change/"

    staff_client.post(path, {"status": "closed"}, format="multipart")

    assert member_client.get("/tickets").json()["results"][0]["status"] == "closed"


def test_action_closes_the_selected_tickets(staff_client, ticket):
    body = {"action": "close_tickets", "_selected_action": ticket.number}

    staff_client.post(TICKETS_PATH, body, format="multipart")

    assert Ticket.objects.get().status == "closed"


def test_fleet_owner_cannot_open_the_admin(anonymous_client, owner):
    sign_in(anonymous_client, owner)

    assert anonymous_client.get(TICKETS_PATH).status_code == 302


def test_ten_failures_throttle_the_admin_sign_in(anonymous_client, staff_user):
    for _ in range(10):
        sign_in(anonymous_client, staff_user, "wrong")

    assert "Too many attempts." in sign_in(anonymous_client, staff_user).text


def test_admin_cannot_change_a_password(staff_client, staff_user):
    new_password = "another-long-password"
    body = {"old_password": PASSWORD, "new_password1": new_password, "new_password2": new_password}

    staff_client.post("/admin/password_change/", body, format="multipart")

    staff_user.refresh_from_db()
    assert staff_user.check_password(PASSWORD)
