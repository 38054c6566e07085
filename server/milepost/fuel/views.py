from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from milepost.accounts.authentication import get_request_user
from milepost.accounts.units import get_user_units
from milepost.common.serializers import validate_input
from milepost.fleets.permissions import require_owner
from milepost.fuel import models
from milepost.fuel.responses import FuelEntry, FuelEntryList, build_entries
from milepost.fuel.selectors import get_fuel_entry
from milepost.fuel.serializers import FuelEntryValuesSerializer, NewFuelEntrySerializer
from milepost.fuel.services import create_fuel_entry, delete_fuel_entry, update_fuel_entry
from milepost.vehicles.record_views import (
    RECORD_LIST_PARAMETERS,
    get_create_status,
    get_record_page,
)
from milepost.vehicles.selectors import get_vehicle

NEWEST_FIRST = tuple(f"-{name}" for name in models.LOG_ORDER)


class FuelEntryListView(APIView):
    @extend_schema(
        operation_id="fuel_list", parameters=RECORD_LIST_PARAMETERS, responses=FuelEntryList
    )
    def get(self, request: Request) -> Response:
        entries, next_url = get_record_page(request, models.FuelEntry.objects.all(), NEWEST_FIRST)
        return Response(FuelEntryList(results=build_entries(entries), next=next_url))

    @extend_schema(request=NewFuelEntrySerializer, responses={200: FuelEntry, 201: FuelEntry})
    def post(self, request: Request) -> Response:
        fields = validate_input(NewFuelEntrySerializer, request.data)
        vehicle = get_vehicle(fields.pop("vehicle_id"))
        units = get_user_units(get_request_user(request), vehicle.fleet.unit)
        entry, is_created = create_fuel_entry(vehicle, fields, units)
        return Response(build_entries([entry])[0], status=get_create_status(is_created))


class FuelEntryView(APIView):
    @extend_schema(responses=FuelEntry)
    def get(self, request: Request, entry_id: UUID) -> Response:
        return Response(build_entries([get_fuel_entry(entry_id)])[0])

    @extend_schema(request=FuelEntryValuesSerializer, responses=FuelEntry)
    def patch(self, request: Request, entry_id: UUID) -> Response:
        entry = get_fuel_entry(entry_id)
        fields = validate_input(FuelEntryValuesSerializer, request.data, partial=True)
        units = get_user_units(get_request_user(request), entry.vehicle.fleet.unit)
        return Response(build_entries([update_fuel_entry(entry, fields, units)])[0])

    @extend_schema(responses={204: None})
    def delete(self, request: Request, entry_id: UUID) -> Response:
        entry = get_fuel_entry(entry_id)
        require_owner(request, entry.vehicle.fleet_id)
        delete_fuel_entry(entry)
        return Response(status=status.HTTP_204_NO_CONTENT)
