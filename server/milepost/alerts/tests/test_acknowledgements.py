from django.utils import timezone

from milepost.alerts.drafts import AlertType
from milepost.alerts.models import Alert
from milepost.alerts.tests.factories import AlertFactory


def post_acknowledge_all(client, fleet, **fields):
    body = {"fleetId": fleet.id, "createdBefore": timezone.now(), **fields}
    return client.post("/alerts/acknowledge-all", body)


def list_unacknowledged():
    return list(Alert.objects.filter(acknowledged_at=None))


def test_acknowledgement_names_the_member(vehicle, member, member_client):
    member.display_name = "Dana"
    member.save()
    alert = AlertFactory(vehicle=vehicle)

    body = member_client.post(f"/alerts/{alert.id}/acknowledge").json()

    assert (body["acknowledgedBy"], body["acknowledgedByName"]) == (str(member.id), "Dana")


def test_first_acknowledgement_wins(vehicle, member, member_client, owner_client):
    alert = AlertFactory(vehicle=vehicle)
    member_client.post(f"/alerts/{alert.id}/acknowledge")

    response = owner_client.post(f"/alerts/{alert.id}/acknowledge")

    assert response.json()["acknowledgedByName"] == member.email


def test_acknowledgement_notifies_open_apps(vehicle, member_client, socket_events):
    alert = AlertFactory(vehicle=vehicle)

    member_client.post(f"/alerts/{alert.id}/acknowledge")

    assert [event.payload["resource"] for event in socket_events] == ["alerts"]


def test_acknowledgement_survives_the_deletion_of_its_user(vehicle, member, owner_client):
    alert = AlertFactory(vehicle=vehicle, acknowledged_at=timezone.now(), acknowledged_by=member)

    member.delete()

    body = owner_client.get(f"/alerts/{alert.id}").json()
    assert (body["acknowledgedAt"] is not None, body["acknowledgedByName"]) == (True, None)


def test_former_member_is_not_named(vehicle, member, owner_client):
    alert = AlertFactory(vehicle=vehicle, acknowledged_at=timezone.now(), acknowledged_by=member)

    member.memberships.all().delete()

    assert owner_client.get(f"/alerts/{alert.id}").json()["acknowledgedByName"] is None


def test_non_member_cannot_acknowledge(vehicle, non_member_client):
    alert = AlertFactory(vehicle=vehicle)

    assert non_member_client.post(f"/alerts/{alert.id}/acknowledge").status_code == 404


def test_acknowledge_all_counts_only_unacknowledged_alerts(fleet, vehicle, member_client):
    AlertFactory.create_batch(2, vehicle=vehicle)
    AlertFactory(vehicle=vehicle, acknowledged_at=timezone.now())

    assert post_acknowledge_all(member_client, fleet).json() == {"count": 2}


def test_acknowledge_all_skips_an_alert_stored_after_the_count(fleet, vehicle, member_client):
    counted_alert = AlertFactory(vehicle=vehicle)
    counted_at = member_client.get("/alerts/unacknowledged").json()["countedAt"]
    late_alert = AlertFactory(vehicle=vehicle, ts=counted_alert.ts)

    post_acknowledge_all(member_client, fleet, createdBefore=counted_at)

    assert list_unacknowledged() == [late_alert]


def test_acknowledge_all_skips_alerts_outside_the_filter(fleet, vehicle, member_client):
    AlertFactory(vehicle=vehicle, type=AlertType.DEVICE_OFFLINE)
    overspeed_alert = AlertFactory(vehicle=vehicle)

    post_acknowledge_all(member_client, fleet, type="device_offline")

    assert list_unacknowledged() == [overspeed_alert]


def test_non_member_cannot_acknowledge_all(fleet, non_member_client):
    assert post_acknowledge_all(non_member_client, fleet).status_code == 404


def test_count_excludes_acknowledged_alerts_and_other_fleets(vehicle, member_client):
    AlertFactory(vehicle=vehicle)
    AlertFactory(vehicle=vehicle, acknowledged_at=timezone.now())
    AlertFactory()

    assert member_client.get("/alerts/unacknowledged").json()["count"] == 1


def test_count_stops_at_one_thousand(vehicle, member_client):
    Alert.objects.bulk_create(AlertFactory.build_batch(1001, vehicle=vehicle))

    assert member_client.get("/alerts/unacknowledged").json()["count"] == 1000
