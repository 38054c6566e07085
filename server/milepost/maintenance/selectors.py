from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from milepost.fleets.calendar import get_fleet_today
from milepost.maintenance.models import MaintenancePlan, ServiceRecord
from milepost.maintenance.status import PlanProgress, measure_progress
from milepost.tracking.selectors import get_odometer_km


def list_plans() -> QuerySet[MaintenancePlan]:
    return MaintenancePlan.objects.select_related("vehicle__fleet", "vehicle__live_state")


def get_plan(plan_id: UUID) -> MaintenancePlan:
    return get_object_or_404(list_plans(), id=plan_id)


def get_service_record(record_id: UUID) -> ServiceRecord:
    return get_object_or_404(ServiceRecord.objects.select_related("vehicle"), id=record_id)


def get_current_progress(plan: MaintenancePlan) -> PlanProgress:
    vehicle = plan.vehicle
    return measure_progress(plan, get_odometer_km(vehicle), get_fleet_today(vehicle.fleet))
