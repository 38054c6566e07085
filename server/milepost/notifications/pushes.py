"""Writes and reads the push outbox."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import datetime, timedelta
from itertools import chain
from typing import cast
from uuid import UUID

from django.utils import timezone

from milepost.accounts.models import User
from milepost.alerts.drafts import AlertType
from milepost.alerts.models import Alert
from milepost.alerts.responses import AlertTypeName
from milepost.notifications.messages import PushMessage, render_push_text
from milepost.notifications.models import Push
from milepost.notifications.recipients import Recipient, should_push
from milepost.realtime.events import publish_user_event

# More simultaneous alerts of one type than this become one summary push.
MAX_SEPARATE_PUSHES = 3
CONFIRMATION_TIMEOUT = timedelta(seconds=60)
# Longer than a push can wait for its mail, so that opening the app still cancels that mail.
REDELIVERY_WINDOW = timedelta(minutes=10)
# With its array column, each push takes its own parameters, of which a query has at most 65,535.
MAX_PUSHES_PER_INSERT = 1_000
MAX_REDELIVERED_PUSHES = 1000
PUSH_RETENTION = timedelta(days=7)


def build_message(push: Push) -> PushMessage:
    return PushMessage(
        id=push.id,
        fleet_id=push.fleet_id,
        type=cast(AlertTypeName, push.type),
        alert_id=push.alert_ids[0] if len(push.alert_ids) == 1 else None,
        alert_count=len(push.alert_ids),
        title=push.text.title,
        body=push.text.body,
    )


def group_alerts(alerts: list[Alert]) -> list[list[Alert]]:
    """Return the alerts of each push."""
    alerts_by_type: dict[str, list[Alert]] = defaultdict(list)
    for alert in alerts:
        alerts_by_type[alert.type].append(alert)
    groups = []
    for type_alerts in alerts_by_type.values():
        if len(type_alerts) > MAX_SEPARATE_PUSHES:
            groups.append(type_alerts)
        else:
            groups.extend([alert] for alert in type_alerts)
    return groups


def build_push(alerts: list[Alert], recipient: Recipient, now: datetime) -> Push:
    first = alerts[0]
    is_urgent = first.type == AlertType.UNAUTHORIZED_USE
    return Push(
        created_at=now,
        user=recipient.user,
        fleet_id=first.fleet_id,
        type=first.type,
        alert_ids=[alert.id for alert in alerts],
        text=render_push_text(alerts, recipient.units),
        mail_due_at=now if is_urgent else now + CONFIRMATION_TIMEOUT,
    )


def send_pushes(user_id: UUID, pushes: list[Push]) -> None:
    """Hand `pushes` to the transport, which delivers them after the commit."""
    publish_user_event(user_id, "push", [build_message(push) for push in pushes])


def queue_pushes(
    alerts_by_fleet: Mapping[UUID, list[Alert]], recipients_by_fleet: Mapping[UUID, list[Recipient]]
) -> None:
    now = timezone.now()
    pushes_by_user: dict[UUID, list[Push]] = defaultdict(list)
    for fleet_id, alerts in alerts_by_fleet.items():
        for recipient in recipients_by_fleet[fleet_id]:
            pushed_alerts = [alert for alert in alerts if should_push(alert, recipient, now)]
            for group in group_alerts(pushed_alerts):
                pushes_by_user[recipient.user.id].append(build_push(group, recipient, now))
    Push.objects.bulk_create(chain(*pushes_by_user.values()), batch_size=MAX_PUSHES_PER_INSERT)
    for user_id, pushes in pushes_by_user.items():
        send_pushes(user_id, pushes)


def list_unconfirmed_messages(user: User) -> list[PushMessage]:
    """Return what an app may have missed while its socket was down, oldest first."""
    pushes = Push.objects.filter(
        user=user, confirmed_at=None, created_at__gte=timezone.now() - REDELIVERY_WINDOW
    )
    return [build_message(push) for push in pushes.order_by("created_at")[:MAX_REDELIVERED_PUSHES]]


def confirm_pushes(user: User, push_ids: Collection[UUID]) -> None:
    """Cancel the mail of each push, except for unauthorized use, which is always mailed."""
    pushes = Push.objects.filter(user=user, id__in=push_ids, confirmed_at=None)
    pushes.exclude(type=AlertType.UNAUTHORIZED_USE).update(mail_due_at=None)
    pushes.update(confirmed_at=timezone.now())


def delete_expired_pushes() -> None:
    Push.objects.filter(created_at__lt=timezone.now() - PUSH_RETENTION).delete()
