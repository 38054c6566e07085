from celery import shared_task

from milepost.maintenance.checks import escalate_plans
from milepost.maintenance.models import PlanStatus
from milepost.maintenance.selectors import get_current_progress, list_plans
from milepost.maintenance.status import get_urgency


@shared_task
def check_all_plans() -> None:
    """Runs hourly, because each fleet's day starts in its own time zone."""
    for plan in list_plans().exclude(checked_status=PlanStatus.OVERDUE).iterator():
        if get_urgency(get_current_progress(plan).status) > get_urgency(plan.checked_status):
            escalate_plans([plan.id])
