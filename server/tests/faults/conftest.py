"""Real server processes on a private PostgreSQL and Redis, shared by the tests of this package."""

import os
import subprocess
import sys
from uuid import uuid4

import pytest

from benchmarks.support.client import Client
from benchmarks.support.deployment import Deployment, Layout
from benchmarks.support.processes import SERVER_DIRECTORY
from benchmarks.support.redis_server import RedisServer
from milepost.testing.factories import PASSWORD
from tests.faults.postgres_server import PostgresServer
from tests.faults.trackers import Tracker, create_fleet

LAYOUT = Layout(ingest_process_count=1, api_process_count=1, evaluation_process_count=2)


@pytest.fixture(scope="package")
def log_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("fault-logs")


@pytest.fixture(scope="package")
def postgres():
    with PostgresServer() as server:
        yield server


@pytest.fixture(scope="package")
def redis(log_directory):
    with RedisServer(log_directory) as server:
        yield server


@pytest.fixture(scope="package")
def variables(postgres, redis):
    return {
        "DATABASE_URL": postgres.url,
        "REDIS_URL": redis.url,
        "EMAIL_URL": "dummymail://",
        "PUBLIC_URL": "http://127.0.0.1",
        "DJANGO_SETTINGS_MODULE": "config.settings.base",
    }


@pytest.fixture(scope="package")
def run_command(variables):
    def run_management_command(*arguments):
        command = [sys.executable, "manage.py", *arguments]
        subprocess.run(command, cwd=SERVER_DIRECTORY, env={**os.environ, **variables}, check=True)

    return run_management_command


@pytest.fixture(scope="package")
def deployment(log_directory, variables, run_command):
    run_command("migrate", "--verbosity=0")
    with Deployment(log_directory, variables, LAYOUT) as running_deployment:
        yield running_deployment


@pytest.fixture
def access_token(deployment):
    credentials = {"email": f"{uuid4().hex}@example.com", "password": PASSWORD}
    return Client(deployment.api_url).post_json("/auth/signup", credentials)["access"]


@pytest.fixture
def api(deployment, access_token):
    return Client(deployment.api_url, access_token)


@pytest.fixture
def tracker(deployment, api):
    return Tracker(deployment, api, create_fleet(api))


@pytest.fixture
def trackers(deployment, api):
    """Two vehicles in each of two fleets."""
    fleets = [create_fleet(api), create_fleet(api)]
    return [Tracker(deployment, api, fleet) for fleet in fleets * 2]
