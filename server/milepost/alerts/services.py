"""The writes that rules make. Each runs in the caller's transaction, in a worker or a request."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from django.db.models import Case, Value, When
from django.db.models.functions import Greatest
from msgspec.structs import asdict

from milepost.alerts.drafts import AlertDraft, AlertType
from milepost.alerts.models import Alert
from milepost.common.row_security import bypass_row_security


def create_alerts(drafts: Sequence[AlertDraft]) -> None:
    """Store `drafts` with a constant number of queries, and queue their events and pushes."""
    if not drafts:
        return
    with bypass_row_security():
        Alert.objects.bulk_create(Alert(**asdict(draft)) for draft in drafts)


def raise_alert_values(value_by_alert_id: Mapping[UUID, float]) -> None:
    """Record new overspeed peaks, without a second push. A lower value changes nothing."""
    if not value_by_alert_id:
        return
    values = Case(*(When(id=key, then=Value(value)) for key, value in value_by_alert_id.items()))
    Alert.objects.filter(id__in=value_by_alert_id).update(value=Greatest("value", values))


def resolve_offline_alerts(resolved_at_by_vehicle_id: Mapping[UUID, datetime]) -> None:
    """Set `resolved_at` on each vehicle's unresolved device_offline alerts, if it has any."""
    if not resolved_at_by_vehicle_id:
        return
    alerts = Alert.objects.filter(
        vehicle_id__in=resolved_at_by_vehicle_id, type=AlertType.DEVICE_OFFLINE, resolved_at=None
    )
    alerts.update(
        resolved_at=Case(
            *(When(vehicle_id=key, then=Value(ts)) for key, ts in resolved_at_by_vehicle_id.items())
        )
    )
