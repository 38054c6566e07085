import pytest
from django.utils import timezone

from milepost.alerts.drafts import AlertDetails
from milepost.alerts.tests.factories import AlertFactory
from milepost.alerts.text import render_description, render_message
from milepost.common.units import DEFAULT_UNITS, DistanceUnit

MILES = DEFAULT_UNITS[DistanceUnit.MILE]


def build_alert(alert_type, **details):
    return AlertFactory.build(
        vehicle__name="Van 12", type=alert_type, value=109.4, details=AlertDetails(**details)
    )


@pytest.mark.parametrize(
    ("alert_type", "details", "expected_message"),
    [
        ("overspeed", {}, "Van 12 hit 68 mph"),
        ("unauthorized_use", {}, "Van 12 started outside allowed hours"),
        ("unauthorized_use", {"trigger": "movement"}, "Van 12 moved outside allowed hours"),
        ("geofence_enter", {"geofence_name": "Depot"}, "Van 12 entered Depot"),
        ("geofence_exit", {"geofence_name": "Depot"}, "Van 12 left Depot"),
        ("device_offline", {}, "Van 12 went offline"),
        ("maintenance_due", {"plan_title": "Tires"}, "Van 12: Tires due soon"),
        (
            "maintenance_due",
            {"plan_title": "Tires", "due_status": "overdue"},
            "Van 12: Tires overdue",
        ),
    ],
)
def test_message_names_the_vehicle_and_the_event(alert_type, details, expected_message):
    assert render_message(build_alert(alert_type, **details), MILES) == expected_message


@pytest.mark.parametrize(
    ("remaining_km", "remaining_days", "expected_description"),
    [
        (400, None, "Due in 249 mi"),
        (None, 1, "Due in 1 day"),
        (400, 30, "Due in 249 mi or 30 days"),
        (400, 0, "Due today"),
        (400, -3, "Overdue by 3 days"),
        (-2000, -3, "Overdue by 1,243 mi and 3 days"),
    ],
)
def test_maintenance_description_gives_the_remainders(
    remaining_km, remaining_days, expected_description
):
    alert = build_alert("maintenance_due", remaining_km=remaining_km, remaining_days=remaining_days)

    assert render_description(alert, MILES) == expected_description


def test_resolved_offline_description_says_that_the_tracker_is_back():
    alert = build_alert("device_offline", address="Main St")
    alert.resolved_at = timezone.now()

    assert render_description(alert, MILES) == "Last seen: Main St · Back online"
