from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from milepost.alerts.drafts import AlertDetails, AlertType
from milepost.alerts.models import Alert
from milepost.alerts.services import create_alerts, raise_alert_values, resolve_offline_alerts
from milepost.alerts.tests.factories import AlertFactory, build_draft, commit_alerts
from milepost.common.row_security import enforce_row_security, set_current_user
from milepost.testing.factories import MembershipFactory, VehicleFactory


def count_create_queries(fleet_count):
    memberships = MembershipFactory.create_batch(fleet_count)
    drafts = [build_draft(VehicleFactory(fleet=membership.fleet)) for membership in memberships]
    with CaptureQueriesContext(connection) as queries:
        create_alerts(drafts)
    return len(queries)


def test_query_count_does_not_grow_with_the_drafts(db):
    assert count_create_queries(fleet_count=10) == count_create_queries(fleet_count=1)


def test_alert_event_reaches_each_member_in_their_units(vehicle, owner, member, socket_events):
    member.distance_unit = "mi"
    member.save()

    commit_alerts(build_draft(vehicle))

    events = [event for event in socket_events if event.name == "alert"]
    assert {event.payload["message"]: event.room for event in events} == {
        f"{vehicle.name} hit 95 km/h": [f"user:{owner.id}"],
        f"{vehicle.name} hit 59 mph": [f"user:{member.id}"],
    }


def test_alert_can_be_created_inside_a_members_request(vehicle, member):
    enforce_row_security()
    set_current_user(member.id)

    create_alerts([build_draft(vehicle)])

    assert Alert.objects.count() == 1


def test_row_security_hides_the_alerts_of_another_fleet(vehicle, non_member):
    AlertFactory(vehicle=vehicle)

    enforce_row_security()
    set_current_user(non_member.id)

    assert Alert.objects.count() == 0


def test_details_are_encrypted_at_rest(vehicle):
    create_alerts([build_draft(vehicle, details=AlertDetails(address="Main St"))])

    with connection.cursor() as cursor:
        cursor.execute("SELECT details FROM alerts_alert")
        assert b"Main St" not in cursor.fetchone()[0]


@pytest.mark.parametrize(("new_value", "expected_value"), [(130, 130), (90.5, 95)])
def test_value_only_rises(vehicle, new_value, expected_value):
    alert = AlertFactory(vehicle=vehicle, value=95)

    raise_alert_values({alert.id: new_value})

    assert Alert.objects.get().value == expected_value


def test_resolution_changes_only_the_unresolved_offline_alert(vehicle):
    now = timezone.now()
    yesterday = now - timedelta(days=1)
    AlertFactory(vehicle=vehicle, type=AlertType.DEVICE_OFFLINE, resolved_at=yesterday)
    AlertFactory(vehicle=vehicle, type=AlertType.OVERSPEED)
    AlertFactory(vehicle=vehicle, type=AlertType.DEVICE_OFFLINE)

    resolve_offline_alerts({vehicle.id: now})

    assert [alert.resolved_at for alert in Alert.objects.order_by("ts")] == [yesterday, None, now]


def test_empty_input_runs_no_query(db, django_assert_num_queries):
    with django_assert_num_queries(0):
        create_alerts([])
        raise_alert_values({})
        resolve_offline_alerts({})
