"""Compares plans with their vehicles, and raises one alert on entry to each urgent status."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from milepost.alerts.drafts import AlertDetails, AlertDraft, AlertType
from milepost.alerts.services import create_alerts
from milepost.common.geometry import Point
from milepost.fleets.calendar import get_fleet_today
from milepost.maintenance.models import MaintenancePlan, PlanStatus
from milepost.maintenance.selectors import list_plans
from milepost.maintenance.status import PlanProgress, get_urgency, measure_progress
from milepost.realtime.events import publish_resource_change
from milepost.tracking.responses import build_live_vehicle
from milepost.tracking.selectors import get_live_state, get_odometer_km


def build_alert_draft(plan: MaintenancePlan, progress: PlanProgress) -> AlertDraft:
    live_vehicle = build_live_vehicle(plan.vehicle, get_live_state(plan.vehicle))
    lat, lon = live_vehicle.last_lat, live_vehicle.last_lon
    return AlertDraft(
        id=uuid4(),
        fleet_id=plan.vehicle.fleet_id,
        vehicle_id=plan.vehicle_id,
        type=AlertType.MAINTENANCE_DUE,
        ts=timezone.now(),
        position=None if lat is None or lon is None else Point(lat, lon),
        details=AlertDetails(
            plan_title=plan.title,
            due_status="overdue" if progress.status == PlanStatus.OVERDUE else "due_soon",
            remaining_km=progress.remaining_km,
            remaining_days=progress.remaining_days,
        ),
    )


def lock_plans(plan_ids: list[UUID]) -> QuerySet[MaintenancePlan]:
    """Lock in the order of the IDs, so that concurrent checks cannot deadlock."""
    plans = list_plans().filter(id__in=plan_ids).order_by("id")
    return plans.select_for_update(of=["self"], no_key=True)


@transaction.atomic
def escalate_plans(
    plan_ids: list[UUID], odometer_km_by_vehicle_id: Mapping[UUID, float] | None = None
) -> None:
    """Store each status that became more urgent, and raise its alert.

    This never lowers a status: a check that read an older odometer would otherwise undo a
    concurrent one, and the alert would be raised again.
    """
    odometers = odometer_km_by_vehicle_id or {}
    plans, drafts = [], []
    for plan in lock_plans(plan_ids):
        odometer_km = odometers.get(plan.vehicle_id, get_odometer_km(plan.vehicle))
        progress = measure_progress(plan, odometer_km, get_fleet_today(plan.vehicle.fleet))
        if get_urgency(progress.status) > get_urgency(plan.checked_status):
            plan.checked_status = progress.status
            plans.append(plan)
            drafts.append(build_alert_draft(plan, progress))
    MaintenancePlan.including_deleted.bulk_update(plans, ["checked_status"])
    create_alerts(drafts)
    for fleet_id in {draft.fleet_id for draft in drafts}:
        publish_resource_change(fleet_id, "maintenance")
