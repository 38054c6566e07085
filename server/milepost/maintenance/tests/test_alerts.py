from datetime import UTC, date, datetime

import pytest
import time_machine

from milepost.alerts.models import Alert
from milepost.maintenance.services import check_plans
from milepost.maintenance.tasks import check_all_plans
from milepost.maintenance.tests.factories import MaintenancePlanFactory
from milepost.testing.trackers import build_fix, get_past_time, send_fixes


@pytest.fixture
def plan(vehicle):
    return MaintenancePlanFactory(vehicle=vehicle, every_km=10_000, last_done_km=0)


def list_alerted_statuses():
    alerts = Alert.objects.filter(type="maintenance_due").order_by("created_at")
    return [alert.details.due_status for alert in alerts]


def correct_odometer(client, vehicle, odometer_km):
    client.patch(f"/vehicles/{vehicle.id}", {"odometerKm": odometer_km})


def test_tracker_odometer_of_9600_km_makes_the_plan_due_soon(member_client, vehicle, plan):
    send_fixes(vehicle, build_fix(vehicle, get_past_time(minutes=1), odometerKm=9_600))

    status = member_client.get(f"/maintenance/{plan.id}").json()["status"]

    assert (status, list_alerted_statuses()) == ("due_soon", ["due_soon"])


def test_each_status_raises_one_alert(vehicle, plan):
    for odometer_km in [9_400, 9_600, 9_700, 10_100, 10_200]:
        check_plans({vehicle.id: odometer_km})

    assert list_alerted_statuses() == ["due_soon", "overdue"]


def test_alert_carries_the_title_and_the_remainder(vehicle, plan):
    check_plans({vehicle.id: 9_600})

    details = Alert.objects.get().details
    assert (details.plan_title, details.remaining_km) == ("Oil change", 400)


def test_check_without_a_change_is_one_query(vehicle, plan, django_assert_num_queries):
    with django_assert_num_queries(1):
        check_plans({vehicle.id: 100})


def test_check_with_an_older_odometer_causes_no_second_alert(vehicle, plan):
    check_plans({vehicle.id: 9_600})
    check_all_plans()
    check_plans({vehicle.id: 9_610})

    assert list_alerted_statuses() == ["due_soon"]


def test_deleted_plan_raises_no_alert(owner_client, vehicle, plan):
    owner_client.delete(f"/maintenance/{plan.id}")

    check_plans({vehicle.id: 9_600})

    assert list_alerted_statuses() == []


@pytest.mark.parametrize(("utc_hour", "expected"), [(5, []), (6, ["due_soon"])])
def test_date_is_checked_in_the_time_zone_of_the_fleet(fleet, vehicle, utc_hour, expected):
    fleet.time_zone = "America/Chicago"
    fleet.save()
    MaintenancePlanFactory(vehicle=vehicle, every_days=30, last_done_at=date(2026, 1, 1))

    with time_machine.travel(datetime(2026, 1, 24, utc_hour, 30, tzinfo=UTC)):
        check_all_plans()

    assert list_alerted_statuses() == expected


def test_odometer_correction_raises_the_alert(owner_client, vehicle, plan):
    correct_odometer(owner_client, vehicle, 9_600)

    assert list_alerted_statuses() == ["due_soon"]


def test_lowering_the_odometer_allows_a_new_alert(owner_client, vehicle, plan):
    for odometer_km in [96_000, 960, 9_600]:
        correct_odometer(owner_client, vehicle, odometer_km)

    assert list_alerted_statuses() == ["overdue", "due_soon"]


def test_shortening_the_interval_raises_the_alert(owner_client, plan):
    owner_client.patch(f"/maintenance/{plan.id}", {"everyKm": 400})

    assert list_alerted_statuses() == ["due_soon"]


def test_renaming_a_due_plan_raises_no_second_alert(owner_client, vehicle, plan):
    correct_odometer(owner_client, vehicle, 9_600)

    owner_client.patch(f"/maintenance/{plan.id}", {"title": "Oil and filter"})

    assert list_alerted_statuses() == ["due_soon"]


def test_new_plan_that_is_already_overdue_raises_the_alert(owner_client, vehicle):
    body = {"vehicleId": vehicle.id, "title": "Tyres", "everyDays": 30, "lastDoneAt": "2020-01-01"}

    owner_client.post("/maintenance", body)

    assert list_alerted_statuses() == ["overdue"]


def test_marking_done_raises_no_alert_even_if_the_plan_is_due_soon_again(member_client, vehicle):
    plan = MaintenancePlanFactory(vehicle=vehicle, every_days=7)

    member_client.post(f"/maintenance/{plan.id}/done", {})
    check_all_plans()

    assert list_alerted_statuses() == []


def test_plan_alerts_again_in_its_next_cycle(member_client, vehicle, plan):
    check_plans({vehicle.id: 9_600})
    member_client.post(f"/maintenance/{plan.id}/done", {"odometerKm": 9_600})

    check_plans({vehicle.id: 19_200})

    assert list_alerted_statuses() == ["due_soon", "due_soon"]
