import pytest
import time_machine
from redis import RedisError

from milepost.ingest.keys import get_or_create_key
from milepost.testing.trackers import build_fix, get_past_time, post_to_ingest


def test_ping_touches_no_database(client):
    assert client.get("/ping").status_code == 204


def test_health_reports_the_age_of_the_oldest_unevaluated_fix(anonymous_client, vehicle):
    with time_machine.travel(get_past_time(minutes=10)):
        post_to_ingest(build_fix(vehicle), get_or_create_key(vehicle.fleet_id))

    health = anonymous_client.get("/health").json()

    assert health["evaluationLagSeconds"] == pytest.approx(600, abs=30)


def test_health_is_a_503_without_redis(anonymous_client, monkeypatch):
    def raise_redis_error():
        raise RedisError

    monkeypatch.setattr("milepost.operations.views.get_redis", raise_redis_error)

    assert anonymous_client.get("/health").status_code == 503
