from collections.abc import Sequence
from uuid import UUID

from milepost.alerts.drafts import AlertType
from milepost.alerts.models import Alert
from milepost.alerts.responses import AlertTypeName
from milepost.alerts.text import render_description, render_message
from milepost.common.structs import CamelStruct
from milepost.common.units import Units

MAX_NAMED_VEHICLES = 3

PLURAL_BY_TYPE = {
    AlertType.OVERSPEED: "overspeed alerts",
    AlertType.UNAUTHORIZED_USE: "unauthorized use alerts",
    AlertType.MAINTENANCE_DUE: "maintenance reminders",
    AlertType.GEOFENCE_ENTER: "geofence entries",
    AlertType.GEOFENCE_EXIT: "geofence exits",
    AlertType.DEVICE_OFFLINE: "offline alerts",
}


class PushText(CamelStruct):
    title: str
    body: str


class PushMessage(PushText):
    """A `push` event is an array of these. `alertId` is null in a summary of several alerts."""

    id: UUID
    fleet_id: UUID
    type: AlertTypeName
    alert_id: UUID | None
    alert_count: int


class PushMessageList(CamelStruct):
    results: list[PushMessage]
    next: str | None


def render_push_text(alerts: Sequence[Alert], units: Units) -> PushText:
    """Return the text of one alert, or the summary of several alerts of one type."""
    first = alerts[0]
    if len(alerts) == 1:
        return PushText(title=render_message(first, units), body=render_description(first, units))
    names = list(dict.fromkeys(alert.vehicle.name for alert in alerts))
    body = ", ".join(names[:MAX_NAMED_VEHICLES])
    if len(names) > MAX_NAMED_VEHICLES:
        body += f" and {len(names) - MAX_NAMED_VEHICLES:,} more"
    return PushText(title=f"{len(alerts):,} {PLURAL_BY_TYPE[AlertType(first.type)]}", body=body)
