from collections.abc import Callable
from http import HTTPStatus

from django.db import InterfaceError, OperationalError, transaction
from django.http import HttpRequest, HttpResponseBase

from milepost.common.error_responses import render_unavailable
from milepost.common.row_security import enforce_row_security

# These routes read no user's rows, and must not hold a connection while they wait.
# The /auth/ routes open their own transactions, so that a failed attempt stays counted.
NON_TRANSACTIONAL_PREFIXES = ("/auth/", "/ingest", "/ping", "/health", "/app/", "/static/")


class RequestTransactionMiddleware:
    """Runs a request in one transaction as the API role, and rolls back on an error status."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        if request.path.startswith(NON_TRANSACTIONAL_PREFIXES):
            return self.get_response(request)
        try:
            with transaction.atomic():
                enforce_row_security()
                response = self.get_response(request)
                if response.status_code >= HTTPStatus.BAD_REQUEST:
                    transaction.set_rollback(True)
        except (InterfaceError, OperationalError):
            return render_unavailable()
        return response
