from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListCreateAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from milepost.accounts.authentication import get_request_user
from milepost.common.serializers import validate_input
from milepost.fleets.models import Fleet
from milepost.fleets.permissions import require_owner
from milepost.fleets.selectors import list_fleets
from milepost.fleets.serializers import FleetSerializer
from milepost.fleets.services import create_fleet, delete_fleet, update_fleet


class FleetListView(ListCreateAPIView[Fleet]):
    serializer_class = FleetSerializer

    def get_queryset(self) -> QuerySet[Fleet]:
        return list_fleets(get_request_user(self.request))

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        fleet = create_fleet(get_request_user(self.request), **serializer.validated_data)
        serializer.instance = self.get_queryset().get(id=fleet.id)


class FleetView(APIView):
    @extend_schema(responses=FleetSerializer)
    def get(self, request: Request, fleet_id: UUID) -> Response:
        fleet = get_object_or_404(list_fleets(get_request_user(request)), id=fleet_id)
        return Response(FleetSerializer(fleet).data)

    @extend_schema(request=FleetSerializer, responses=FleetSerializer)
    def patch(self, request: Request, fleet_id: UUID) -> Response:
        fleet = require_owner(request, fleet_id).fleet
        update_fleet(fleet, validate_input(FleetSerializer, request.data, partial=True))
        return self.get(request, fleet_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, fleet_id: UUID) -> Response:
        require_owner(request, fleet_id)
        delete_fleet(fleet_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
