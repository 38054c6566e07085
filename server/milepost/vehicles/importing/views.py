from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from milepost.accounts.authentication import get_request_user
from milepost.accounts.units import get_user_units
from milepost.common.csv_files import build_csv_response
from milepost.common.errors import PayloadTooLarge
from milepost.common.serializers import Serializer, validate_input
from milepost.common.units import Units
from milepost.fleets.permissions import require_owner
from milepost.vehicles.importing.columns import build_template_headings
from milepost.vehicles.importing.responses import VehicleImportPreview, VehicleImportResult
from milepost.vehicles.importing.services import confirm_import, discard_import, preview_import

MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 10_000


class FileTooLarge(PayloadTooLarge):
    default_detail = "This file is larger than 2 MB. Split it into smaller files."


class VehicleImportUploadSerializer(Serializer):
    file = serializers.FileField(
        error_messages={"empty": "This file is empty. Start from the template."}
    )


def require_owner_units(request: Request, fleet_id: UUID) -> Units:
    return get_user_units(get_request_user(request), require_owner(request, fleet_id).fleet.unit)


class VehicleImportListView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        description="Previews a CSV file of at most 5,000 vehicles and 2 MB. Creates no vehicle.",
        request=VehicleImportUploadSerializer,
        responses=VehicleImportPreview,
    )
    def post(self, request: Request, fleet_id: UUID) -> Response:
        units = require_owner_units(request, fleet_id)
        content_length = int(request.META.get("CONTENT_LENGTH") or 0)
        if content_length > MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES:
            raise FileTooLarge
        upload = validate_input(VehicleImportUploadSerializer, request.data)["file"]
        if upload.size > MAX_FILE_BYTES:
            raise FileTooLarge
        return Response(preview_import(fleet_id, upload.read(), units))


class VehicleImportView(APIView):
    @extend_schema(description="Discards a previewed file.", responses={204: None})
    def delete(self, request: Request, fleet_id: UUID, import_id: UUID) -> Response:
        require_owner(request, fleet_id)
        discard_import(fleet_id, import_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class VehicleImportConfirmationView(APIView):
    @extend_schema(
        description="Creates every vehicle of a previewed file, or none.",
        request=None,
        responses={201: VehicleImportResult},
    )
    def post(self, request: Request, fleet_id: UUID, import_id: UUID) -> Response:
        count = confirm_import(fleet_id, import_id, require_owner_units(request, fleet_id))
        return Response(VehicleImportResult(imported_count=count), status=status.HTTP_201_CREATED)


class VehicleImportTemplateView(APIView):
    @extend_schema(responses={(200, "text/csv"): OpenApiTypes.STR})
    def get(self, request: Request, fleet_id: UUID) -> HttpResponse:
        headings = build_template_headings(require_owner_units(request, fleet_id))
        return build_csv_response([list(headings)], "vehicles.csv")
