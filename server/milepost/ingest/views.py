"""The routes on which owners read and rotate ingest keys."""

from uuid import UUID

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from milepost.common.serializers import Serializer
from milepost.fleets.permissions import require_owner
from milepost.ingest.keys import get_or_create_key, rotate_key
from milepost.vehicles.selectors import get_vehicle


class IngestKeySerializer(Serializer):
    ingest_key = serializers.CharField()
    public_url = serializers.CharField(help_text="The server's address as trackers reach it.")


def build_key_response(key: str) -> Response:
    return Response({"ingestKey": key, "publicUrl": settings.PUBLIC_URL})


def require_key_scope(
    request: Request, fleet_id: UUID | None = None, vehicle_id: UUID | None = None
) -> tuple[UUID, UUID | None]:
    if fleet_id is None:
        assert vehicle_id is not None
        fleet_id = get_vehicle(vehicle_id).fleet_id
    require_owner(request, fleet_id)
    return fleet_id, vehicle_id


class IngestKeyView(APIView):
    @extend_schema(responses=IngestKeySerializer)
    def get(self, request: Request, **path_ids: UUID) -> Response:
        return build_key_response(get_or_create_key(*require_key_scope(request, **path_ids)))


class IngestKeyRotationView(APIView):
    @extend_schema(request=None, responses=IngestKeySerializer)
    def post(self, request: Request, **path_ids: UUID) -> Response:
        return build_key_response(rotate_key(*require_key_scope(request, **path_ids)))
