import pytest

from milepost.common.row_security import enforce_row_security
from milepost.testing.clients import ApiClient, create_client
from milepost.testing.factories import UserFactory


@pytest.fixture(autouse=True)
def _start_requests_as_the_api_role(monkeypatch):
    """The /auth/ routes skip the request transaction and rely on the connection's default role."""
    send_request = ApiClient.request

    def send_request_as_the_api_role(client, **request):
        enforce_row_security()
        return send_request(client, **request)

    monkeypatch.setattr(ApiClient, "request", send_request_as_the_api_role)


@pytest.fixture
def unverified_user(db):
    return UserFactory(is_email_verified=False)


@pytest.fixture
def unverified_client(unverified_user):
    return create_client(unverified_user)
