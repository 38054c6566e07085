from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from milepost.common.serializers import validate_input
from milepost.fleets.permissions import require_owner
from milepost.fleets.serializers import FleetFilterSerializer
from milepost.vehicles.responses import Vehicle, VehicleList
from milepost.vehicles.selectors import get_vehicle, get_vehicle_response, list_vehicle_responses
from milepost.vehicles.serializers import NewVehicleSerializer, VehicleSettingsSerializer
from milepost.vehicles.services import create_vehicle, delete_vehicle, update_vehicle


class VehicleListView(APIView):
    @extend_schema(
        operation_id="vehicles_list", parameters=[FleetFilterSerializer], responses=VehicleList
    )
    def get(self, request: Request) -> Response:
        filters = validate_input(FleetFilterSerializer, request.query_params)
        return Response(VehicleList(results=list_vehicle_responses(**filters), next=None))

    @extend_schema(request=NewVehicleSerializer, responses={201: Vehicle})
    def post(self, request: Request) -> Response:
        fields = validate_input(NewVehicleSerializer, request.data)
        require_owner(request, fields["fleet_id"])
        vehicle = create_vehicle(fields)
        return Response(get_vehicle_response(vehicle.id), status=status.HTTP_201_CREATED)


class VehicleView(APIView):
    @extend_schema(responses=Vehicle)
    def get(self, request: Request, vehicle_id: UUID) -> Response:
        return Response(get_vehicle_response(vehicle_id))

    @extend_schema(request=VehicleSettingsSerializer, responses=Vehicle)
    def patch(self, request: Request, vehicle_id: UUID) -> Response:
        vehicle = get_vehicle(vehicle_id)
        require_owner(request, vehicle.fleet_id)
        fields = validate_input(VehicleSettingsSerializer, request.data, partial=True)
        update_vehicle(vehicle, fields)
        return Response(get_vehicle_response(vehicle_id))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, vehicle_id: UUID) -> Response:
        vehicle = get_vehicle(vehicle_id)
        require_owner(request, vehicle.fleet_id)
        delete_vehicle(vehicle)
        return Response(status=status.HTTP_204_NO_CONTENT)
