"""Gives every error the body `{code, message, fieldErrors?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from redis import RedisError
from rest_framework import exceptions, status
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

from milepost.common.errors import RETRY_AFTER_SECONDS, ServiceUnavailable

logger = logging.getLogger(__name__)


def flatten_errors(detail: Any, path: str = "") -> Iterator[tuple[str, str]]:
    """Yield (dotted field path, message) for each message in a nested DRF error detail."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            child_path = path if key == "non_field_errors" else f"{path}.{key}".lstrip(".")
            yield from flatten_errors(child, child_path)
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            yield from flatten_errors(child if isinstance(child, str) else {index: child}, path)
    else:
        yield path, str(detail)


def build_validation_response(detail: Any) -> Response:
    errors = list(flatten_errors(detail))
    field_errors: dict[str, list[str]] = {}
    for path, message in errors:
        if path:
            field_errors.setdefault(path, []).append(message)
    body = {"code": "invalid", "message": errors[0][1], "fieldErrors": field_errors}
    return Response(body, status=status.HTTP_422_UNPROCESSABLE_ENTITY)


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, exceptions.ValidationError | DjangoValidationError):
        return build_validation_response(as_serializer_error(error))
    if isinstance(error, Http404):
        error = exceptions.NotFound()
    if isinstance(error, InterfaceError | OperationalError | RedisError):
        logger.error("A backing service failed with %s", type(error).__name__)
        error = ServiceUnavailable()
    response = exception_handler(error, context)
    if response is not None:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "message": str(detail)}
    return response


def render_error(status_code: int, code: str, message: str) -> HttpResponse:
    return JsonResponse({"code": code, "message": message}, status=status_code)


def render_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(400, "bad_request", "The request is malformed.")


def render_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(404, "not_found", "Not found.")


def render_server_error(request: HttpRequest) -> HttpResponse:
    return render_error(500, "server_error", "Something went wrong on our side.")


def render_unavailable() -> HttpResponse:
    response = render_error(503, "unavailable", ServiceUnavailable.default_detail)
    response["Retry-After"] = RETRY_AFTER_SECONDS
    return response
