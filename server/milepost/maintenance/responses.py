from datetime import date
from typing import Literal, cast
from uuid import UUID

from milepost.common.structs import CamelStruct
from milepost.maintenance import models
from milepost.maintenance.selectors import get_current_progress

PlanStatusName = Literal["ok", "due_soon", "overdue"]


class MaintenancePlan(CamelStruct):
    id: UUID
    vehicle_id: UUID
    title: str
    every_km: float | None
    every_days: int | None
    last_done_km: float
    last_done_at: date
    due_km: float | None
    due_date: date | None
    status: PlanStatusName


class MaintenancePlanList(CamelStruct):
    results: list[MaintenancePlan]
    next: str | None


class ServiceRecord(CamelStruct):
    id: UUID
    vehicle_id: UUID
    plan_id: UUID
    title: str
    date: date
    odometer_km: float


class ServiceRecordList(CamelStruct):
    results: list[ServiceRecord]
    next: str | None


def build_plan(plan: models.MaintenancePlan) -> MaintenancePlan:
    progress = get_current_progress(plan)
    return MaintenancePlan(
        id=plan.id,
        vehicle_id=plan.vehicle_id,
        title=plan.title,
        every_km=plan.every_km,
        every_days=plan.every_days,
        last_done_km=plan.last_done_km,
        last_done_at=plan.last_done_at,
        due_km=progress.due_km,
        due_date=progress.due_date,
        status=cast(PlanStatusName, progress.status.value),
    )


def build_service_record(record: models.ServiceRecord) -> ServiceRecord:
    return ServiceRecord(
        id=record.id,
        vehicle_id=record.vehicle_id,
        plan_id=record.plan_id,
        title=record.title,
        date=record.date,
        odometer_km=record.odometer_km,
    )
