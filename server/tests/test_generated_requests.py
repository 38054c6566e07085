"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI file."""

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core import signals
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction

from milepost.accounts.sign_ins import start_sign_in
from milepost.ingest.keys import get_or_create_key

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()


@pytest.fixture(autouse=True)
def _keep_connection_open(record_ids):
    """A real WSGI request would close the connection that holds the test's transaction.

    This follows `record_ids`, whose test client reconnects the signals after its request.
    """
    for signal in (signals.request_started, signals.request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (signals.request_started, signals.request_finished):
        signal.connect(close_old_connections)


def insert_real_ids(case, ids):
    """Random IDs would end nearly every request with a 404, before its other input is read."""
    for parameters in (case.path_parameters, case.query, case.body):
        if isinstance(parameters, dict):
            parameters.update({name: str(ids[name]) for name in ids.keys() & parameters.keys()})


@schema.parametrize()
@hypothesis.settings(max_examples=15, suppress_health_check=list(hypothesis.HealthCheck))
def test_request_gets_a_result_or_a_clear_error(case, record_ids, fleet, owner, settings):
    settings.ALLOWED_HOSTS = ["localhost"]
    # Each example starts from the same rows, as the API role's setting rolls back with them.
    with transaction.atomic():
        key = get_or_create_key(fleet.id)
        insert_real_ids(case, {**record_ids, "ingestKey": key})
        token = key if case.path.startswith("/ingest") else start_sign_in(owner)["access"]
        response = case.call(headers={"Authorization": f"Bearer {token}"})
        transaction.set_rollback(True)

    assert response.status_code < 500, response.text
    if response.status_code >= 400 and response.content:
        assert response.json().keys() >= {"code", "message"}
