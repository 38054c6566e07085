"""The writes that rules make. Each runs in the caller's transaction, in a worker or a request."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from django.db.models import Case, FloatField, QuerySet, Value, When
from django.db.models.functions import Greatest
from msgspec.structs import asdict

from milepost.alerts.drafts import AlertDraft, AlertType
from milepost.alerts.models import Alert
from milepost.alerts.responses import build_alert
from milepost.common.row_security import bypass_row_security
from milepost.common.units import Units
from milepost.notifications.pushes import queue_pushes
from milepost.notifications.recipients import Recipient, list_recipients_by_fleet
from milepost.realtime.events import get_user_room, publish_event, publish_resource_change
from milepost.vehicles.models import Vehicle


def publish_alerts(alerts: list[Alert], recipients: list[Recipient]) -> None:
    """Publish one fleet's `alerts` to its members' own rooms, as `message` is in their units."""
    rooms_by_units: dict[Units, list[str]] = defaultdict(list)
    for recipient in recipients:
        rooms_by_units[recipient.units].append(get_user_room(recipient.user.id))
    for units, rooms in rooms_by_units.items():
        for alert in alerts:
            publish_event("alert", build_alert(alert, units), rooms)


def create_alerts(drafts: Sequence[AlertDraft]) -> None:
    """Store `drafts` with a constant number of queries, and queue their events and pushes."""
    if not drafts:
        return
    # No policy lets a member create an alert or read another member's preferences.
    with bypass_row_security():
        alerts = Alert.objects.bulk_create(Alert(**asdict(draft)) for draft in drafts)
        vehicles = Vehicle.objects.only("name").in_bulk({alert.vehicle_id for alert in alerts})
        alerts_by_fleet: dict[UUID, list[Alert]] = defaultdict(list)
        for alert in alerts:
            if alert.vehicle_id in vehicles:
                alert.vehicle = vehicles[alert.vehicle_id]
                alerts_by_fleet[alert.fleet_id].append(alert)
        recipients_by_fleet = list_recipients_by_fleet(alerts_by_fleet)
        for fleet_id, fleet_alerts in alerts_by_fleet.items():
            publish_alerts(fleet_alerts, recipients_by_fleet[fleet_id])
        queue_pushes(alerts_by_fleet, recipients_by_fleet)


def update_alerts(alerts: QuerySet[Alert], **fields: object) -> None:
    fleet_ids = set(alerts.values_list("fleet_id", flat=True))
    if fleet_ids:
        alerts.update(**fields)
    for fleet_id in fleet_ids:
        publish_resource_change(fleet_id, "alerts")


def raise_alert_values(value_by_alert_id: Mapping[UUID, float]) -> None:
    """Record new overspeed peaks, without a second push. A lower value changes nothing."""
    values = [When(id=key, then=Value(value)) for key, value in value_by_alert_id.items()]
    alerts = Alert.objects.filter(id__in=value_by_alert_id)
    update_alerts(alerts, value=Greatest("value", Case(*values, output_field=FloatField())))


def resolve_offline_alerts(resolved_at_by_vehicle_id: Mapping[UUID, datetime]) -> None:
    """Set `resolved_at` on each vehicle's unresolved device_offline alerts, if it has any."""
    times = [When(vehicle_id=key, then=Value(ts)) for key, ts in resolved_at_by_vehicle_id.items()]
    alerts = Alert.objects.filter(
        vehicle_id__in=resolved_at_by_vehicle_id, type=AlertType.DEVICE_OFFLINE, resolved_at=None
    )
    update_alerts(alerts, resolved_at=Case(*times))
