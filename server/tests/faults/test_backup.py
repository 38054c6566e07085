"""The backup and restore commands of docs/deployment.md, into a new cluster."""

import subprocess

import pytest

from benchmarks.support.client import Client
from benchmarks.support.deployment import Deployment
from benchmarks.support.redis_server import RedisServer
from tests.faults.conftest import LAYOUT
from tests.faults.postgres_server import PostgresServer


def run_sql(url, *statements):
    options = [f"--command={statement}" for statement in statements]
    subprocess.run(["psql", "--quiet", "--set=ON_ERROR_STOP=1", url, *options], check=True)


@pytest.fixture
def restored_deployment(tracker, deployment, postgres, variables, tmp_path):
    tracker.send_fixes(200)
    deployment.wait_for_evaluation()
    dump = subprocess.check_output(["pg_dump", "--format=custom", postgres.url])
    with PostgresServer() as new_postgres, RedisServer(tmp_path) as new_redis:
        run_sql(
            new_postgres.url,
            "CREATE ROLE milepost LOGIN CREATEROLE",
            "CREATE DATABASE milepost OWNER milepost",
        )
        url = f"postgres://milepost@127.0.0.1:{new_postgres.port}/milepost"
        run_sql(url, "CREATE ROLE milepost_api", "GRANT milepost_api TO CURRENT_USER")
        restore = ["pg_restore", "--exit-on-error", "--no-owner", f"--dbname={url}"]
        subprocess.run(restore, input=dump, check=True)
        new_variables = {**variables, "DATABASE_URL": url, "REDIS_URL": new_redis.url}
        with Deployment(tmp_path, new_variables, LAYOUT) as running_deployment:
            yield running_deployment


def test_restored_server_holds_every_record_and_continues(
    restored_deployment, tracker, access_token
):
    tracker.client = Client(restored_deployment.api_url, access_token)
    tracker.ingest_client = Client(restored_deployment.ingest_url, tracker.ingest_key)

    tracker.send_fixes(100)
    restored_deployment.wait_for_evaluation()

    assert tracker.fetch_records() == tracker.get_expected_records()
