from datetime import UTC, datetime, time, timedelta

import pytest
import time_machine
from django.db import connection
from django.utils import timezone

from milepost.alerts.drafts import AlertDetails, AlertType
from milepost.alerts.models import Alert
from milepost.alerts.services import raise_alert_values
from milepost.alerts.tests.factories import build_draft, commit_alerts
from milepost.notifications.models import Push
from milepost.notifications.tasks import delete_old_pushes
from milepost.notifications.tests.factories import PreferencesFactory
from milepost.testing.factories import VehicleFactory


def list_messages(socket_events, user):
    return [
        message
        for event in socket_events
        if (event.name, event.room) == ("push", f"user:{user.id}")
        for message in event.payload
    ]


def test_push_carries_the_alert_text(vehicle, owner, socket_events):
    draft = build_draft(vehicle, details=AlertDetails(speed_limit_kmh=80, address="Main St"))

    commit_alerts(draft)

    assert list_messages(socket_events, owner) == [
        {
            "id": str(Push.objects.get().id),
            "fleetId": str(vehicle.fleet_id),
            "type": "overspeed",
            "alertId": str(draft.id),
            "alertCount": 1,
            "title": f"{vehicle.name} hit 95 km/h",
            "body": "Limit 80 km/h · Main St",
        }
    ]


def test_push_goes_to_every_member_and_nobody_else(vehicle, owner, member, non_member):
    commit_alerts(build_draft(vehicle))

    assert {push.user for push in Push.objects.all()} == {owner, member}


def test_push_is_in_the_recipients_units(vehicle, member):
    member.distance_unit = "mi"
    member.save()

    commit_alerts(build_draft(vehicle))

    assert Push.objects.get().text.title == f"{vehicle.name} hit 59 mph"


def test_disabled_type_is_not_pushed_to_that_member(vehicle, owner, member):
    PreferencesFactory(user=member, enabled_types=["device_offline"])

    commit_alerts(build_draft(vehicle))

    assert Push.objects.get().user == owner


def test_new_peak_sends_no_second_push(vehicle, owner):
    draft = build_draft(vehicle)
    commit_alerts(draft)

    raise_alert_values({draft.id: 130})

    assert Push.objects.count() == 1


@pytest.mark.parametrize(
    ("start", "end", "local_time", "expected_push_count"),
    [
        (time(22), time(7), "21:59", 1),
        (time(22), time(7), "22:00", 0),
        (time(22), time(7), "03:00", 0),
        (time(22), time(7), "07:00", 1),
        (time(12), time(13), "12:30", 0),
        (time(12), time(13), "13:00", 1),
        (time(12), time(13), "03:00", 1),
    ],
)
def test_quiet_hours_use_the_fleet_time_zone(
    fleet, vehicle, owner, start, end, local_time, expected_push_count
):
    fleet.time_zone = "America/Chicago"
    fleet.save()
    PreferencesFactory(user=owner, quiet_start=start, quiet_end=end)

    with time_machine.travel(datetime.fromisoformat(f"2026-07-01T{local_time}-05:00")):
        commit_alerts(build_draft(vehicle))

    assert (Alert.objects.count(), Push.objects.count()) == (1, expected_push_count)


@pytest.mark.parametrize(
    ("is_allowed", "expected_types"), [(False, []), (True, ["unauthorized_use"])]
)
@time_machine.travel(datetime(2026, 7, 1, 23, tzinfo=UTC))
def test_only_unauthorized_use_can_pass_quiet_hours(vehicle, owner, is_allowed, expected_types):
    PreferencesFactory(
        user=owner,
        quiet_start=time(22),
        quiet_end=time(7),
        allows_unauthorized_use_when_quiet=is_allowed,
    )

    commit_alerts(build_draft(vehicle), build_draft(vehicle, type=AlertType.UNAUTHORIZED_USE))

    assert [push.type for push in Push.objects.all()] == expected_types


@pytest.mark.parametrize(
    ("alert_type", "age_minutes", "expected_push_count"),
    [
        (AlertType.OVERSPEED, 59, 1),
        (AlertType.OVERSPEED, 61, 0),
        (AlertType.UNAUTHORIZED_USE, 61, 1),
    ],
)
def test_alert_over_an_hour_old_is_pushed_only_for_unauthorized_use(
    vehicle, owner, alert_type, age_minutes, expected_push_count
):
    ts = timezone.now() - timedelta(minutes=age_minutes)

    commit_alerts(build_draft(vehicle, type=alert_type, ts=ts))

    assert Push.objects.count() == expected_push_count


def test_three_simultaneous_alerts_are_pushed_separately(vehicle, owner, socket_events):
    commit_alerts(*(build_draft(vehicle) for _ in range(3)))

    assert [message["alertCount"] for message in list_messages(socket_events, owner)] == [1, 1, 1]


def test_hundreds_of_simultaneous_alerts_become_one_summary(fleet, owner, socket_events):
    vehicles = [VehicleFactory(fleet=fleet, name=f"Van {index}") for index in range(200)]

    commit_alerts(*(build_draft(vehicle, type=AlertType.DEVICE_OFFLINE) for vehicle in vehicles))

    [message] = list_messages(socket_events, owner)
    assert (message["alertId"], message["title"], message["body"]) == (
        None,
        "200 offline alerts",
        "Van 0, Van 1, Van 2 and 197 more",
    )


def test_push_text_is_encrypted_at_rest(vehicle, owner):
    commit_alerts(build_draft(vehicle, details=AlertDetails(address="Main St")))

    with connection.cursor() as cursor:
        cursor.execute("SELECT text FROM notifications_push")
        assert b"Main St" not in cursor.fetchone()[0]


def test_list_returns_the_own_unconfirmed_push(vehicle, owner, member, member_client):
    commit_alerts(build_draft(vehicle))

    results = member_client.get("/pushes").json()["results"]

    assert [message["id"] for message in results] == [str(Push.objects.get(user=member).id)]


def test_list_omits_a_confirmed_push(vehicle, owner_client):
    commit_alerts(build_draft(vehicle))

    owner_client.post("/pushes/confirm", {"pushIds": [Push.objects.get().id]})

    assert owner_client.get("/pushes").json()["results"] == []


def test_list_omits_a_push_over_ten_minutes_old(vehicle, owner_client):
    with time_machine.travel(timezone.now() - timedelta(minutes=11)):
        commit_alerts(build_draft(vehicle))

    assert owner_client.get("/pushes").json()["results"] == []


def test_removed_member_cannot_list_an_earlier_push(vehicle, member, member_client):
    commit_alerts(build_draft(vehicle))

    member.memberships.all().delete()

    assert member_client.get("/pushes").json()["results"] == []


def test_user_cannot_confirm_the_push_of_another_user(vehicle, owner, member_client):
    commit_alerts(build_draft(vehicle))

    member_client.post("/pushes/confirm", {"pushIds": [Push.objects.get(user=owner).id]})

    assert Push.objects.get(user=owner).confirmed_at is None


@pytest.mark.parametrize(("age_days", "expected_push_count"), [(6, 1), (8, 0)])
def test_pushes_are_kept_for_a_week(vehicle, owner, age_days, expected_push_count):
    with time_machine.travel(timezone.now() - timedelta(days=age_days)):
        commit_alerts(build_draft(vehicle))

    delete_old_pushes()

    assert Push.objects.count() == expected_push_count
