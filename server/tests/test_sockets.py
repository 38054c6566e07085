import asyncio
from contextlib import ExitStack, closing, suppress
from datetime import timedelta

import pytest
import time_machine
from django.db import connection
from django.utils import timezone
from socketio.exceptions import ConnectionError as SocketConnectionError

from milepost.accounts.sign_ins import end_sign_in, start_sign_in
from milepost.realtime import events
from milepost.testing.factories import PASSWORD
from milepost.testing.trackers import build_fix, send_fixes
from tests.asgi_server import Device, run_asgi_server

pytestmark = pytest.mark.django_db(transaction=True)

PROFILE_EVENT = ("change", {"fleetId": None, "resource": "me"})
REFUSAL = ("refused", {"message": "sign_in_expired"})


@pytest.fixture(scope="module")
def server_url(django_db_setup):
    with run_asgi_server() as url:
        yield url


@pytest.fixture(autouse=True)
def _use_production_password_hasher(settings):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]


@pytest.fixture
def create_device(server_url):
    with asyncio.Runner() as runner, ExitStack() as stack:
        yield lambda user: stack.enter_context(
            closing(Device(server_url, runner, start_sign_in(user)))
        )


@pytest.fixture
def connect_device(create_device):
    def connect(user):
        device = create_device(user)
        device.connect({"token": device.tokens["access"]})
        return device

    return connect


@pytest.fixture
def _publish_to_the_server(monkeypatch):
    """The channel is named at import, before the test database replaces the configured one."""
    monkeypatch.setattr(events, "SOCKET_CHANNEL", f"{connection.settings_dict['NAME']}:socketio")
    events.get_publisher.cache_clear()
    yield
    events.get_publisher.cache_clear()


def attempt_connection(device, auth):
    with suppress(SocketConnectionError):
        device.connect(auth)
    return device.receive_event()


def rename_vehicle(device, vehicle):
    device.send_request("PATCH", f"/vehicles/{vehicle.id}", {"name": "Renamed"})


def build_vehicle_event(vehicle):
    return ("change", {"fleetId": str(vehicle.fleet_id), "resource": "vehicles"})


def receive_pending_events(device):
    """Events arrive in order, so the user's own profile event marks the end of earlier ones."""
    device.send_request("PATCH", "/me", {"displayName": "Marker"})
    return list(iter(device.receive_event, PROFILE_EVENT))


def receive_events_until(device, name):
    while device.receive_event()[0] != name:
        pass


@pytest.mark.parametrize("auth", [None, {}, {"token": None}, {"token": "invalid"}, "text", [1]])
def test_connection_without_a_valid_token_is_refused(create_device, owner, auth):
    assert attempt_connection(create_device(owner), auth) == REFUSAL


def test_refresh_token_is_refused(create_device, owner):
    device = create_device(owner)

    assert attempt_connection(device, {"token": device.tokens["refresh"]}) == REFUSAL


def test_expired_token_is_refused(create_device, owner):
    with time_machine.travel(timezone.now() - timedelta(hours=1)):
        device = create_device(owner)

    assert attempt_connection(device, {"token": device.tokens["access"]}) == REFUSAL


def test_token_of_an_ended_sign_in_is_refused(create_device, owner):
    device = create_device(owner)
    end_sign_in(device.tokens["refresh"])

    assert attempt_connection(device, {"token": device.tokens["access"]}) == REFUSAL


@pytest.mark.usefixtures("_publish_to_the_server")
def test_member_receives_the_position_that_a_worker_publishes(connect_device, member, vehicle):
    device = connect_device(member)

    send_fixes(vehicle, build_fix(vehicle))

    name, vehicles = device.receive_event()
    assert (name, [row["id"] for row in vehicles]) == ("position", [str(vehicle.id)])


def test_only_members_receive_the_events_of_a_fleet(
    create_device, connect_device, owner, member, non_member, vehicle
):
    devices = [connect_device(member), connect_device(non_member)]

    rename_vehicle(create_device(owner), vehicle)

    received_events = [receive_pending_events(device) for device in devices]
    assert received_events == [[build_vehicle_event(vehicle)], []]


def test_open_socket_joins_a_fleet_on_accepting_its_invite(
    create_device, connect_device, owner, non_member, vehicle
):
    owner_device, device = create_device(owner), connect_device(non_member)
    body = {"fleetId": str(vehicle.fleet_id), "email": non_member.email}
    invite = owner_device.send_request("POST", "/invites", body)
    device.send_request("POST", f"/me/invites/{invite['id']}/accept")
    receive_events_until(device, "access")

    rename_vehicle(owner_device, vehicle)

    assert build_vehicle_event(vehicle) in receive_pending_events(device)


def test_removed_member_receives_nothing_further(
    create_device, connect_device, owner, member, vehicle
):
    owner_device, device = create_device(owner), connect_device(member)
    owner_device.send_request("DELETE", f"/members/{member.memberships.get().id}")
    receive_events_until(device, "access")

    rename_vehicle(owner_device, vehicle)

    assert build_vehicle_event(vehicle) not in receive_pending_events(device)


def test_sign_out_disconnects_the_socket(connect_device, member):
    device = connect_device(member)

    device.send_request("POST", "/auth/logout", {"refresh": device.tokens["refresh"]})

    assert device.receive_event() == ("disconnect", None)


def test_password_change_disconnects_only_the_other_devices(connect_device, member):
    device, other_device = connect_device(member), connect_device(member)
    body = {"currentPassword": PASSWORD, "newPassword": "another-long-password"}

    device.send_request("POST", "/auth/change-password", body)

    assert [device.receive_event()[0], other_device.receive_event()[0]] == ["access", "disconnect"]


def test_account_deletion_disconnects_the_socket(connect_device, member, owner):
    device = connect_device(member)

    device.send_request("POST", "/auth/delete-account", {"password": PASSWORD})

    receive_events_until(device, "disconnect")
    assert not device.socket.connected
