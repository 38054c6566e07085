"""How close a plan is to its limits. These functions do no I/O."""

from dataclasses import dataclass
from datetime import date, timedelta

from milepost.maintenance.models import MaintenancePlan, PlanStatus

DUE_SOON_KM = 500
DUE_SOON_DAYS = 7
# Distances are compared in whole metres, because values converted from miles are inexact.
KM_DECIMAL_PLACES = 3
URGENCY_BY_STATUS = {status: index for index, status in enumerate(PlanStatus.values)}


@dataclass(frozen=True)
class PlanProgress:
    """A limit that the plan lacks is None. A remainder is negative once its limit is passed."""

    status: PlanStatus
    due_km: float | None
    due_date: date | None
    remaining_km: float | None
    remaining_days: int | None


def get_urgency(status: str) -> int:
    return URGENCY_BY_STATUS[status]


def get_limit_status(remainder: float | None, due_soon_remainder: float) -> PlanStatus:
    if remainder is None or remainder > due_soon_remainder:
        return PlanStatus.OK
    return PlanStatus.OVERDUE if remainder < 0 else PlanStatus.DUE_SOON


def get_remaining_km(due_km: float, odometer_km: float) -> float:
    return round(due_km - odometer_km, KM_DECIMAL_PLACES)


def measure_progress(plan: MaintenancePlan, odometer_km: float, today: date) -> PlanProgress:
    due_km = remaining_km = due_date = remaining_days = None
    if plan.every_km is not None:
        due_km = plan.last_done_km + plan.every_km
        remaining_km = get_remaining_km(due_km, odometer_km)
    if plan.every_days is not None:
        due_date = plan.last_done_at + timedelta(days=plan.every_days)
        remaining_days = (due_date - today).days
    status = max(
        get_limit_status(remaining_km, DUE_SOON_KM),
        get_limit_status(remaining_days, DUE_SOON_DAYS),
        key=get_urgency,
    )
    return PlanProgress(status, due_km, due_date, remaining_km, remaining_days)


def get_used_fraction(plan: MaintenancePlan, progress: PlanProgress) -> float:
    """Return the larger used share of the plan's intervals. It exceeds 1 when overdue."""
    limits = [(progress.remaining_km, plan.every_km), (progress.remaining_days, plan.every_days)]
    return max(
        1 - remainder / interval
        for remainder, interval in limits
        if remainder is not None and interval
    )
