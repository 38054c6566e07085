from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from milepost.common.serializers import validate_input
from milepost.fleets.permissions import require_owner
from milepost.maintenance import models, services
from milepost.maintenance.responses import (
    MaintenancePlan,
    MaintenancePlanList,
    ServiceRecord,
    ServiceRecordList,
    build_plan,
    build_service_record,
)
from milepost.maintenance.selectors import get_plan, get_service_record, list_plans
from milepost.maintenance.serializers import (
    NewPlanSerializer,
    NewServiceRecordSerializer,
    PlanSettingsSerializer,
)
from milepost.vehicles.record_views import (
    RECORD_LIST_PARAMETERS,
    get_create_status,
    get_record_page,
)
from milepost.vehicles.selectors import get_vehicle


class PlanListView(APIView):
    @extend_schema(
        operation_id="maintenance_list",
        parameters=RECORD_LIST_PARAMETERS,
        responses=MaintenancePlanList,
    )
    def get(self, request: Request) -> Response:
        plans, next_url = get_record_page(request, list_plans(), ("created_at",))
        results = [build_plan(plan) for plan in plans]
        return Response(MaintenancePlanList(results=results, next=next_url))

    @extend_schema(
        request=NewPlanSerializer, responses={200: MaintenancePlan, 201: MaintenancePlan}
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(NewPlanSerializer, request.data)
        vehicle = get_vehicle(fields.pop("vehicle_id"))
        require_owner(request, vehicle.fleet_id)
        plan, is_created = services.create_plan(vehicle, fields)
        return Response(build_plan(plan), status=get_create_status(is_created))


class PlanView(APIView):
    @extend_schema(responses=MaintenancePlan)
    def get(self, request: Request, plan_id: UUID) -> Response:
        return Response(build_plan(get_plan(plan_id)))

    @extend_schema(request=PlanSettingsSerializer, responses=MaintenancePlan)
    def patch(self, request: Request, plan_id: UUID) -> Response:
        require_owner(request, get_plan(plan_id).vehicle.fleet_id)
        fields = validate_input(PlanSettingsSerializer, request.data, partial=True)
        return Response(build_plan(services.update_plan(plan_id, fields)))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, plan_id: UUID) -> Response:
        plan = get_plan(plan_id)
        require_owner(request, plan.vehicle.fleet_id)
        services.delete_plan(plan)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PlanDoneView(APIView):
    @extend_schema(
        request=NewServiceRecordSerializer, responses={200: ServiceRecord, 201: ServiceRecord}
    )
    def post(self, request: Request, plan_id: UUID) -> Response:
        # A repeated request succeeds even if the plan was deleted after the first one.
        plans = models.MaintenancePlan.including_deleted.filter(vehicle__deleted_at=None)
        plan = get_object_or_404(plans.select_related("vehicle__fleet"), id=plan_id)
        fields = validate_input(NewServiceRecordSerializer, request.data)
        record, is_created = services.create_service_record(plan, fields)
        return Response(build_service_record(record), status=get_create_status(is_created))


class ServiceRecordListView(APIView):
    @extend_schema(parameters=RECORD_LIST_PARAMETERS, responses=ServiceRecordList)
    def get(self, request: Request) -> Response:
        ordering = ("-date", "-created_at")
        records, next_url = get_record_page(request, models.ServiceRecord.objects.all(), ordering)
        results = [build_service_record(record) for record in records]
        return Response(ServiceRecordList(results=results, next=next_url))


class ServiceRecordView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, record_id: UUID) -> Response:
        record = get_service_record(record_id)
        require_owner(request, record.vehicle.fleet_id)
        services.delete_service_record(record)
        return Response(status=status.HTTP_204_NO_CONTENT)
