from types import SimpleNamespace
from uuid import uuid4

import pytest
from hypothesis import settings as hypothesis_settings

from milepost.fleets.models import Role
from milepost.ingest.storage import store_requests
from milepost.ingest.writer import writer
from milepost.realtime import json
from milepost.testing.clients import ApiClient, create_client
from milepost.testing.factories import FleetFactory, MembershipFactory, VehicleFactory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _commit_ingest_inline(monkeypatch):
    """The writer thread's connection cannot see a test's uncommitted rows."""
    monkeypatch.setattr(writer, "submit_request", lambda request: store_requests([request])[0])


@pytest.fixture(autouse=True)
def _isolate_cache(settings):
    settings.CACHES = {"default": {**settings.CACHES["default"], "KEY_PREFIX": uuid4().hex}}


@pytest.fixture
def socket_events(monkeypatch):
    """The Socket.IO events published so far, each with `name`, `payload` and `room`."""
    events = []

    def emit(name, payload, room):
        received_payload = json.loads(json.dumps(payload))
        events.append(SimpleNamespace(name=name, payload=received_payload, room=room))

    publisher = SimpleNamespace(emit=emit)
    monkeypatch.setattr("milepost.realtime.events.get_publisher", lambda: publisher)
    return events


@pytest.fixture
def fleet(db):
    return FleetFactory()


@pytest.fixture
def vehicle(fleet):
    return VehicleFactory(fleet=fleet)


@pytest.fixture
def owner(fleet):
    return MembershipFactory(fleet=fleet, role=Role.OWNER).user


@pytest.fixture
def member(fleet):
    return MembershipFactory(fleet=fleet, role=Role.MEMBER).user


@pytest.fixture
def non_member(db):
    return MembershipFactory().user


@pytest.fixture
def owner_client(owner):
    return create_client(owner)


@pytest.fixture
def member_client(member):
    return create_client(member)


@pytest.fixture
def non_member_client(non_member):
    return create_client(non_member)


@pytest.fixture
def anonymous_client(db):
    return ApiClient()
