from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from milepost.accounts.models import User
from milepost.alerts.models import Alert
from milepost.realtime.events import publish_resource_change


def acknowledge_alerts(alerts: QuerySet[Alert], fleet_id: UUID, user: User) -> int:
    """Acknowledge those of `alerts` that nobody has, and return their count."""
    # PostgreSQL rechecks only the outer condition after it waits for a concurrent update.
    unacknowledged = Alert.objects.filter(
        id__in=alerts.filter(acknowledged_at=None).values("id"), acknowledged_at=None
    )
    count = unacknowledged.update(acknowledged_at=timezone.now(), acknowledged_by=user)
    if count:
        publish_resource_change(fleet_id, "alerts")
    return count
