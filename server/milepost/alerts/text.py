"""Renders an alert in English, in the reader's units, for the API, pushes and mail."""

from django.template.defaultfilters import pluralize

from milepost.alerts.drafts import AlertDetails, AlertType
from milepost.alerts.models import Alert
from milepost.common.units import Units

HEADLINE_BY_TRIGGER = {
    "ignition": "started outside allowed hours",
    "movement": "moved outside allowed hours",
}


def format_speed(speed_kmh: float, units: Units) -> str:
    return f"{speed_kmh / units.km_per_distance_unit:.0f} {units.speed_label}"


def render_message(alert: Alert, units: Units) -> str:
    """Return the one-line headline. `alert.vehicle` must be loaded."""
    name, details = alert.vehicle.name, alert.details
    match AlertType(alert.type):
        case AlertType.OVERSPEED:
            return f"{name} hit {format_speed(alert.value or 0, units)}"
        case AlertType.UNAUTHORIZED_USE:
            return f"{name} {HEADLINE_BY_TRIGGER[details.trigger]}"
        case AlertType.MAINTENANCE_DUE:
            status = "overdue" if details.due_status == "overdue" else "due soon"
            return f"{name}: {details.plan_title} {status}"
        case AlertType.GEOFENCE_ENTER:
            return f"{name} entered {details.geofence_name}"
        case AlertType.GEOFENCE_EXIT:
            return f"{name} left {details.geofence_name}"
        case AlertType.DEVICE_OFFLINE:
            return f"{name} went offline"


def render_due_text(details: AlertDetails, units: Units) -> str:
    """Name the passed limits of an overdue plan, or every remainder of a plan that is due soon."""
    remainders: list[tuple[float, str]] = []
    if (km := details.remaining_km) is not None:
        remainders.append((km, f"{abs(km) / units.km_per_distance_unit:,.0f} {units.distance}"))
    if (days := details.remaining_days) is not None:
        remainders.append((days, f"{abs(days)} day{pluralize(abs(days))}"))
    if passed := [text for remainder, text in remainders if remainder < 0]:
        return f"Overdue by {' and '.join(passed)}"
    if details.remaining_days == 0:
        return "Due today"
    return f"Due in {' or '.join(text for _, text in remainders)}" if remainders else ""


def render_description(alert: Alert, units: Units) -> str:
    """Return the line under the headline. It is empty when the alert has no further facts."""
    details = alert.details
    if alert.type == AlertType.MAINTENANCE_DUE:
        return render_due_text(details, units)
    parts = [details.address]
    if details.speed_limit_kmh is not None:
        parts.insert(0, f"Limit {format_speed(details.speed_limit_kmh, units)}")
    if alert.type == AlertType.DEVICE_OFFLINE and details.address:
        parts = [f"Last seen: {details.address}"]
    if alert.resolved_at is not None:
        parts.append("Back online")
    return " · ".join(filter(None, parts))
