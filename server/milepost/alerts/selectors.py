from uuid import UUID

from django.db.models import QuerySet, Subquery
from django.shortcuts import get_object_or_404

from milepost.accounts.models import User
from milepost.alerts.models import Alert

# Counting stops here, so that the badge costs the same in a fleet that never acknowledges.
MAX_UNACKNOWLEDGED_COUNT = 1000


def list_alerts() -> QuerySet[Alert]:
    """Return the alerts of vehicles that are not deleted, newest first."""
    return (
        Alert.objects.filter(vehicle__deleted_at=None)
        .select_related("vehicle__fleet", "acknowledged_by")
        .order_by("-ts", "-id")
    )


def get_alert(alert_id: UUID) -> Alert:
    return get_object_or_404(list_alerts(), id=alert_id)


def filter_alerts(
    user: User,
    *,
    fleet_id: UUID | None = None,
    vehicle_id: UUID | None = None,
    type: str | None = None,
    is_acknowledged: bool | None = None,
) -> QuerySet[Alert]:
    alerts = list_alerts()
    if vehicle_id:
        alerts = alerts.filter(vehicle_id=vehicle_id)
    if fleet_id:
        alerts = alerts.filter(fleet_id=fleet_id)
    elif not vehicle_id:
        # The row-level policy alone would scan the alerts of every fleet.
        alerts = alerts.filter(fleet_id__in=list(user.memberships.values_list("fleet", flat=True)))
    if type:
        alerts = alerts.filter(type=type)
    if is_acknowledged is not None:
        alerts = alerts.filter(acknowledged_at__isnull=not is_acknowledged)
    return alerts


def filter_after_cursor(alerts: QuerySet[Alert], cursor_id: UUID) -> QuerySet[Alert]:
    """Keep the alerts that follow the alert `cursor_id` in the feed's order.

    DRF's cursor pages ties by a bounded offset, and one outage gives thousands of equal `ts`.
    """
    cursor_ts = Subquery(Alert.objects.filter(id=cursor_id).values("ts"))
    return alerts.filter(ts__lte=cursor_ts).exclude(ts=cursor_ts, id__gte=cursor_id)


def count_unacknowledged(alerts: QuerySet[Alert]) -> int:
    return alerts.filter(acknowledged_at=None).order_by()[:MAX_UNACKNOWLEDGED_COUNT].count()
