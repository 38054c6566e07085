"""The parts that the routes of `VehicleRecord` models share."""

from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers, status
from rest_framework.request import Request

from milepost.common.pagination import CursorPagination
from milepost.common.serializers import Serializer, validate_input
from milepost.vehicles.records import RecordT


class RecordFilterSerializer(Serializer):
    fleet_id = serializers.UUIDField(source="vehicle__fleet_id", required=False)
    vehicle_id = serializers.UUIDField(required=False)


RECORD_LIST_PARAMETERS: list[Any] = [RecordFilterSerializer, OpenApiParameter("cursor", str)]


def get_record_page(
    request: Request, records: QuerySet[RecordT], ordering: tuple[str, ...]
) -> tuple[list[RecordT], str | None]:
    """Return the page that the query parameters select, and the URL of the next one."""
    filters = validate_input(RecordFilterSerializer, request.query_params)
    paginator = CursorPagination()
    paginator.ordering = ordering
    page = paginator.paginate_queryset(records.filter(**filters), request)
    return page or [], paginator.get_next_link()


def get_create_status(is_created: bool) -> int:
    return status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
