"""The maintenance report: what is due today, and what was done in the period."""

from collections import Counter, defaultdict
from dataclasses import asdict
from datetime import date
from uuid import UUID

from milepost.fleets.calendar import get_fleet_today
from milepost.maintenance.models import MaintenancePlan, PlanStatus, ServiceRecord
from milepost.maintenance.status import get_urgency, get_used_fraction, measure_progress
from milepost.reports.responses import (
    MaintenancePoint,
    MaintenanceReport,
    MaintenanceRow,
    MaintenanceTotals,
    NextPlan,
    ServiceTotals,
)
from milepost.reports.scope import ReportScope
from milepost.tracking.selectors import get_odometer_km
from milepost.vehicles.models import Vehicle


def build_row(
    vehicle: Vehicle, plans: list[MaintenancePlan], done_count: int, today: date
) -> MaintenanceRow:
    odometer_km = get_odometer_km(vehicle)
    progresses = {plan: measure_progress(plan, odometer_km, today) for plan in plans}
    status_counts = Counter(progress.status for progress in progresses.values())

    def get_priority(plan: MaintenancePlan) -> tuple[int, float]:
        return get_urgency(progresses[plan].status), get_used_fraction(plan, progresses[plan])

    next_plan = max(plans, key=get_priority, default=None)
    return MaintenanceRow(
        vehicle_id=vehicle.id,
        vehicle_name=vehicle.name,
        plate=vehicle.plate,
        plan_count=len(plans),
        due_soon_count=status_counts[PlanStatus.DUE_SOON],
        overdue_count=status_counts[PlanStatus.OVERDUE],
        done_count=done_count,
        next_plan=(
            NextPlan(title=next_plan.title, **asdict(progresses[next_plan])) if next_plan else None
        ),
    )


def build_maintenance_report(scope: ReportScope) -> MaintenanceReport:
    period, today = scope.period, get_fleet_today(scope.fleet)
    plans_by_vehicle_id: defaultdict[UUID, list[MaintenancePlan]] = defaultdict(list)
    for plan in MaintenancePlan.objects.filter(vehicle__in=scope.vehicles).order_by("created_at"):
        plans_by_vehicle_id[plan.vehicle_id].append(plan)
    records = ServiceRecord.objects.filter(vehicle__in=scope.vehicles)
    services = records.filter(date__range=period.dates).values_list("vehicle_id", "date")
    counts_by_vehicle_id = Counter(vehicle_id for vehicle_id, _ in services)
    counts_by_date = Counter(day for _, day in services)
    rows = [
        build_row(vehicle, plans_by_vehicle_id[vehicle.id], counts_by_vehicle_id[vehicle.id], today)
        for vehicle in scope.vehicles.select_related("live_state")
    ]
    return MaintenanceReport(
        rows=rows,
        totals=MaintenanceTotals(
            plan_count=sum(row.plan_count for row in rows),
            due_soon_count=sum(row.due_soon_count for row in rows),
            overdue_count=sum(row.overdue_count for row in rows),
            done_count=len(services),
        ),
        previous_totals=ServiceTotals(
            done_count=records.filter(date__range=period.get_previous().dates).count()
        ),
        series_interval=period.series_interval,
        series=[
            MaintenancePoint(
                done_count=sum(counts_by_date[day] for day in bucket.list_days()),
                start_date=bucket.start,
                end_date=bucket.end,
            )
            for bucket in period.list_buckets()
        ],
    )
