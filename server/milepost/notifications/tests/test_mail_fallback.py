from datetime import UTC, datetime, timedelta

import pytest

from milepost.alerts.drafts import AlertType
from milepost.alerts.models import Alert
from milepost.alerts.services import raise_alert_values
from milepost.alerts.tests.factories import build_draft, commit_alerts
from milepost.mail.tests.outbox import deliver_mail
from milepost.notifications.models import Push
from milepost.notifications.pushes import confirm_pushes
from milepost.notifications.tasks import deliver_pending_pushes
from milepost.notifications.tests.factories import PreferencesFactory
from milepost.vehicles.services import delete_vehicle


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to(datetime(2026, 7, 1, 14, 5, tzinfo=UTC), tick=False)


@pytest.fixture
def deliver_after(time_machine):
    """Advances the clock, runs the beat task, and returns all mail sent so far."""

    def deliver(**duration):
        time_machine.shift(timedelta(**duration))
        deliver_pending_pushes()
        return deliver_mail()

    return deliver


def test_push_is_not_mailed_within_a_minute(vehicle, owner, deliver_after):
    commit_alerts(build_draft(vehicle))

    assert deliver_after(seconds=59) == []


def test_unconfirmed_push_is_mailed_after_a_minute(vehicle, owner, deliver_after):
    commit_alerts(build_draft(vehicle))

    [mail] = deliver_after(seconds=60)

    assert (mail.to, mail.subject) == ([owner.email], f"{vehicle.name} hit 95 km/h")


def test_mail_gives_the_local_time_and_a_link(fleet, vehicle, owner, deliver_after, settings):
    fleet.time_zone = "America/Chicago"
    fleet.save()
    draft = build_draft(vehicle)
    commit_alerts(draft)

    [mail] = deliver_after(seconds=60)

    assert f"{fleet.name} · Jul 1, 09:05 CDT · Limit 80 km/h" in mail.body
    assert f"{settings.PUBLIC_URL}/app/alerts/{draft.id}" in mail.body


def test_mail_gives_the_latest_peak(vehicle, owner, deliver_after):
    draft = build_draft(vehicle)
    commit_alerts(draft)
    raise_alert_values({draft.id: 130})

    [mail] = deliver_after(seconds=60)

    assert mail.subject == f"{vehicle.name} hit 130 km/h"


def test_push_is_mailed_once(vehicle, owner, deliver_after):
    commit_alerts(build_draft(vehicle))
    deliver_after(seconds=60)

    assert len(deliver_after(minutes=10)) == 1


def test_confirmed_push_is_not_mailed(vehicle, owner, deliver_after):
    commit_alerts(build_draft(vehicle))

    confirm_pushes(owner, [Push.objects.get().id])

    assert deliver_after(seconds=60) == []


def test_second_mail_waits_five_minutes(vehicle, owner, deliver_after):
    commit_alerts(build_draft(vehicle))
    deliver_after(seconds=60)
    commit_alerts(build_draft(vehicle))

    mail_counts = [len(deliver_after(seconds=299)), len(deliver_after(seconds=1))]

    assert mail_counts == [1, 2]


def test_unauthorized_use_is_mailed_at_once_despite_a_recent_mail(vehicle, owner, deliver_after):
    commit_alerts(build_draft(vehicle))
    deliver_after(seconds=60)
    commit_alerts(build_draft(vehicle, type=AlertType.UNAUTHORIZED_USE))

    mails = deliver_after(seconds=0)

    assert mails[1].subject == f"{vehicle.name} started outside allowed hours"


def test_unauthorized_use_is_mailed_although_confirmed(vehicle, owner, deliver_after):
    commit_alerts(build_draft(vehicle, type=AlertType.UNAUTHORIZED_USE))

    confirm_pushes(owner, [Push.objects.get().id])

    assert len(deliver_after(seconds=0)) == 1


def test_unauthorized_use_mail_does_not_delay_the_grouped_mail(vehicle, owner, deliver_after):
    commit_alerts(build_draft(vehicle), build_draft(vehicle, type=AlertType.UNAUTHORIZED_USE))
    deliver_after(seconds=0)

    assert len(deliver_after(seconds=60)) == 2


def test_hundreds_of_alerts_make_one_mail_that_lists_twenty(vehicle, owner, deliver_after):
    for _ in range(3):
        commit_alerts(*(build_draft(vehicle) for _ in range(100)))

    [mail] = deliver_after(seconds=60)

    assert mail.subject == f"{vehicle.name} hit 95 km/h (+299 more)"
    assert mail.body.count("hit 95 km/h") == 20


def test_unverified_address_gets_no_mail(vehicle, owner, deliver_after):
    owner.is_email_verified = False
    owner.save()
    commit_alerts(build_draft(vehicle, type=AlertType.UNAUTHORIZED_USE))

    assert deliver_after(seconds=60) == []


def test_user_who_disabled_email_gets_no_mail(vehicle, owner, deliver_after):
    PreferencesFactory(user=owner, is_email_enabled=False)
    commit_alerts(build_draft(vehicle))

    assert deliver_after(seconds=60) == []


def test_removed_member_gets_no_mail(vehicle, owner, member, deliver_after):
    commit_alerts(build_draft(vehicle))

    member.memberships.all().delete()

    assert [mail.to for mail in deliver_after(seconds=60)] == [[owner.email]]


def test_user_who_acknowledged_the_alert_gets_no_mail(vehicle, owner, member, deliver_after):
    commit_alerts(build_draft(vehicle))

    Alert.objects.update(acknowledged_by=member)

    assert [mail.to for mail in deliver_after(seconds=60)] == [[owner.email]]


def test_alert_of_a_deleted_vehicle_is_not_mailed(vehicle, owner, deliver_after):
    commit_alerts(build_draft(vehicle))

    delete_vehicle(vehicle)

    assert deliver_after(seconds=60) == []
