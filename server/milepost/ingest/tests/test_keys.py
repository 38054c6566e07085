import io
import logging
from unittest.mock import Mock

import pytest

from milepost.common.errors import ServiceUnavailable
from milepost.ingest.writer import writer


@pytest.fixture
def console_log():
    """What the console handler of the LOGGING setting writes."""
    handler = next(handler for handler in logging.root.handlers if handler.name == "console")
    stream = io.StringIO()
    previous_stream = handler.setStream(stream)
    yield stream
    handler.setStream(previous_stream)


def test_key_in_the_path_is_redacted_from_the_log(anonymous_client, console_log, monkeypatch):
    monkeypatch.setattr(writer, "submit_request", Mock(side_effect=ServiceUnavailable))

    anonymous_client.get("/ingest/osmand/0123abcd?id=T1&lat=52&lon=13")

    assert console_log.getvalue().endswith("Service Unavailable: /ingest/osmand/[redacted]\n")


def test_key_comes_with_the_public_url(owner_client, vehicle, settings):
    settings.PUBLIC_URL = "https://fleet.example.com"

    response = owner_client.get(f"/vehicles/{vehicle.id}/ingest-key")

    assert response.json()["publicUrl"] == "https://fleet.example.com"


@pytest.mark.parametrize(("method", "suffix"), [("get", ""), ("post", "/rotate")])
def test_member_has_no_access_to_keys(member_client, vehicle, method, suffix):
    paths = [f"/vehicles/{vehicle.id}/ingest-key", f"/fleets/{vehicle.fleet_id}/ingest-key"]

    responses = [getattr(member_client, method)(path + suffix) for path in paths]

    assert [response.status_code for response in responses] == [403, 403]


def test_non_member_cannot_find_a_key(non_member_client, vehicle):
    assert non_member_client.get(f"/vehicles/{vehicle.id}/ingest-key").status_code == 404
