from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db.models import F
from rest_framework.exceptions import NotFound, ValidationError

from milepost.common.row_security import bypass_row_security
from milepost.fleets.calendar import get_fleet_today
from milepost.maintenance.checks import escalate_plans, lock_plans
from milepost.maintenance.models import MaintenancePlan, PlanStatus, ServiceRecord
from milepost.maintenance.selectors import get_current_progress
from milepost.maintenance.status import (
    DUE_SOON_KM,
    get_limit_status,
    get_remaining_km,
    get_urgency,
)
from milepost.realtime.events import publish_resource_change
from milepost.tracking.selectors import get_odometer_km
from milepost.vehicles.models import Vehicle
from milepost.vehicles.records import (
    find_stored_record,
    insert_record,
    mark_deleted,
    validate_past_date,
)


def check_plans(odometer_km_by_vehicle_id: Mapping[UUID, float]) -> None:
    """Raise the alerts that the new odometers call for. With none to raise, this is one query."""
    if not odometer_km_by_vehicle_id:
        return
    rows = (
        MaintenancePlan.including_deleted.filter(
            vehicle_id__in=odometer_km_by_vehicle_id, deleted_at=None, every_km__isnull=False
        )
        .exclude(checked_status=PlanStatus.OVERDUE)
        .values_list("id", "vehicle_id", F("last_done_km") + F("every_km"), "checked_status")
    )
    plan_ids = []
    for plan_id, vehicle_id, due_km, checked_status in rows:
        remaining_km = get_remaining_km(due_km, odometer_km_by_vehicle_id[vehicle_id])
        if get_urgency(get_limit_status(remaining_km, DUE_SOON_KM)) > get_urgency(checked_status):
            plan_ids.append(plan_id)
    if plan_ids:
        escalate_plans(plan_ids, odometer_km_by_vehicle_id)


def recheck_plans(plan_ids: list[UUID]) -> None:
    """Check plans after an edit. Unlike driving and time, an edit can also lower a status."""
    for plan in lock_plans(plan_ids):
        status = get_current_progress(plan).status
        plan.checked_status = min(plan.checked_status, status, key=get_urgency)
        plan.save(update_fields=["checked_status"])
    escalate_plans(plan_ids)


def recheck_vehicle_plans(vehicle: Vehicle) -> None:
    """Call this after saving an owner's correction of the odometer."""
    plan_ids = MaintenancePlan.objects.filter(vehicle=vehicle).values_list("id", flat=True)
    recheck_plans(list(plan_ids))
    publish_resource_change(vehicle.fleet_id, "maintenance")


def lock_plan(plan_id: UUID) -> MaintenancePlan:
    plan = lock_plans([plan_id]).first()
    if plan is None:
        raise NotFound("This maintenance plan was deleted.")
    return plan


def validate_plan(plan: MaintenancePlan) -> None:
    if plan.every_km is None and plan.every_days is None:
        raise ValidationError({"everyKm": "Enter a distance, a number of days or both."})
    validate_past_date(plan.last_done_at, plan.vehicle.fleet, "lastDoneAt")


def create_plan(vehicle: Vehicle, fields: dict[str, Any]) -> tuple[MaintenancePlan, bool]:
    """Return the plan, and False if an earlier request with the same ID created it."""
    defaults = {
        "last_done_km": get_odometer_km(vehicle),
        "last_done_at": get_fleet_today(vehicle.fleet),
    }
    plan = MaintenancePlan(vehicle=vehicle, **(defaults | fields))
    if stored_plan := find_stored_record(plan):
        return stored_plan, False
    validate_plan(plan)
    insert_record(plan)
    escalate_plans([plan.id])
    publish_resource_change(vehicle.fleet_id, "maintenance")
    return plan, True


def update_plan(plan_id: UUID, fields: dict[str, Any]) -> MaintenancePlan:
    plan = lock_plan(plan_id)
    for name, value in fields.items():
        setattr(plan, name, value)
    validate_plan(plan)
    plan.save(update_fields=list(fields))
    recheck_plans([plan.id])
    publish_resource_change(plan.vehicle.fleet_id, "maintenance")
    return plan


def delete_plan(plan: MaintenancePlan) -> None:
    mark_deleted(plan)
    publish_resource_change(plan.vehicle.fleet_id, "maintenance")


def create_service_record(
    unlocked_plan: MaintenancePlan, fields: dict[str, Any]
) -> tuple[ServiceRecord, bool]:
    """Mark the plan done, without an alert. The flag is False for a repeated ID."""
    vehicle = unlocked_plan.vehicle
    defaults = {"odometer_km": get_odometer_km(vehicle), "date": get_fleet_today(vehicle.fleet)}
    record = ServiceRecord(vehicle=vehicle, **(defaults | fields))
    if stored_record := find_stored_record(record):
        return stored_record, False
    validate_past_date(record.date, vehicle.fleet, "date")
    # Members may reset a plan in this way only, which a row-level policy cannot express.
    with bypass_row_security():
        plan = lock_plan(unlocked_plan.id)
        record.plan, record.title = plan, plan.title
        record.previous_done_km, record.previous_done_at = plan.last_done_km, plan.last_done_at
        # An older service only joins the history.
        if record.date >= plan.last_done_at or record.odometer_km > plan.last_done_km:
            plan.last_done_km, plan.last_done_at = record.odometer_km, record.date
            plan.checked_status = get_current_progress(plan).status
            plan.save(update_fields=["last_done_km", "last_done_at", "checked_status"])
    insert_record(record)
    publish_resource_change(vehicle.fleet_id, "maintenance")
    return record, True


def delete_service_record(record: ServiceRecord) -> None:
    """Delete the record. If it is the plan's latest service, the plan returns to the one before."""
    MaintenancePlan.objects.filter(
        id=record.plan_id, last_done_km=record.odometer_km, last_done_at=record.date
    ).update(last_done_km=record.previous_done_km, last_done_at=record.previous_done_at)
    # The following record must not restore this one when it is deleted in turn.
    ServiceRecord.objects.filter(
        plan_id=record.plan_id, previous_done_km=record.odometer_km, previous_done_at=record.date
    ).update(previous_done_km=record.previous_done_km, previous_done_at=record.previous_done_at)
    mark_deleted(record)
    recheck_plans([record.plan_id])
    publish_resource_change(record.vehicle.fleet_id, "maintenance")
