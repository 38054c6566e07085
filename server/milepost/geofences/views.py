from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from milepost.common.serializers import validate_input
from milepost.fleets.permissions import require_owner
from milepost.geofences.responses import Geofence, GeofenceList, build_geofence
from milepost.geofences.selectors import filter_geofences, get_geofence
from milepost.geofences.serializers import (
    GeofenceFilterSerializer,
    GeofenceSettingsSerializer,
    NewGeofenceSerializer,
)
from milepost.geofences.services import create_geofence, delete_geofence, update_geofence


class GeofenceListView(APIView):
    @extend_schema(
        operation_id="geofences_list", parameters=[GeofenceFilterSerializer], responses=GeofenceList
    )
    def get(self, request: Request) -> Response:
        """List the geofences by name, in one page."""
        filters = validate_input(GeofenceFilterSerializer, request.query_params)
        geofences = [build_geofence(row) for row in filter_geofences(**filters)]
        # Names are encrypted, so the database cannot order by them.
        geofences.sort(key=lambda geofence: (geofence.name.casefold(), geofence.created_at))
        return Response(GeofenceList(results=geofences, next=None))

    @extend_schema(request=NewGeofenceSerializer, responses={201: Geofence})
    def post(self, request: Request) -> Response:
        fields = validate_input(NewGeofenceSerializer, request.data)
        require_owner(request, fields["fleet_id"])
        geofence = get_geofence(create_geofence(**fields).id)
        return Response(build_geofence(geofence), status=status.HTTP_201_CREATED)


class GeofenceView(APIView):
    @extend_schema(responses=Geofence)
    def get(self, request: Request, geofence_id: UUID) -> Response:
        return Response(build_geofence(get_geofence(geofence_id)))

    @extend_schema(request=GeofenceSettingsSerializer, responses=Geofence)
    def patch(self, request: Request, geofence_id: UUID) -> Response:
        geofence = get_geofence(geofence_id)
        require_owner(request, geofence.fleet_id)
        fields = validate_input(
            GeofenceSettingsSerializer, request.data, instance=geofence, partial=True
        )
        update_geofence(geofence, fields)
        return Response(build_geofence(get_geofence(geofence_id)))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, geofence_id: UUID) -> Response:
        geofence = get_geofence(geofence_id)
        require_owner(request, geofence.fleet_id)
        delete_geofence(geofence)
        return Response(status=status.HTTP_204_NO_CONTENT)
