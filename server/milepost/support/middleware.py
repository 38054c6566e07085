from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase

from milepost.common.row_security import bypass_row_security

ADMIN_PATH = "admin/"


class AdminRoleMiddleware:
    """Runs the ticket admin as the database owner, because staff belong to no fleet.

    It precedes SessionMiddleware, as the API role has no privilege on the session table.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        if not request.path.startswith(f"/{ADMIN_PATH}"):
            return self.get_response(request)
        with bypass_row_security():
            return self.get_response(request)
