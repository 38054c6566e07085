"""Mails the pushes that no foreground app confirmed, because a closed app cannot be woken."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from milepost.accounts.models import User
from milepost.alerts.drafts import AlertType
from milepost.alerts.selectors import list_alerts
from milepost.mail.services import queue_mail
from milepost.notifications.mail_content import MAX_LISTED_ALERTS, build_alert_mail
from milepost.notifications.models import Push
from milepost.notifications.recipients import get_preferences

MIN_GROUPED_MAIL_INTERVAL = timedelta(minutes=5)


def mail_alerts(user: User, alert_ids: list[UUID]) -> bool:
    """Queue one mail with the alerts that `user` may still read. False if none was queued."""
    if not user.is_email_verified or not get_preferences(user).is_email_enabled:
        return False
    alerts = (
        list_alerts()
        .filter(id__in=alert_ids, fleet__memberships__user=user)
        .exclude(acknowledged_by=user)
    )
    newest_alerts = list(alerts[:MAX_LISTED_ALERTS])
    if newest_alerts:
        queue_mail(user.email, build_alert_mail(newest_alerts, alerts.count(), user))
    return bool(newest_alerts)


@transaction.atomic
def mail_user_pushes(user_id: UUID, due_pushes: QuerySet[Push]) -> None:
    # The row lock keeps two overlapping tasks from mailing the same user.
    users = User.objects.select_for_update(no_key=True, skip_locked=True)
    user = users.filter(id=user_id).first()
    if user is None:
        return
    alert_ids_by_push = dict(due_pushes.filter(user=user).values_list("id", "alert_ids"))
    alert_ids = [alert_id for ids in alert_ids_by_push.values() for alert_id in ids]
    mailed_at = timezone.now() if mail_alerts(user, alert_ids) else None
    Push.objects.filter(id__in=alert_ids_by_push).update(mail_due_at=None, mailed_at=mailed_at)


def mail_due_pushes() -> None:
    """Unauthorized use has its own mail, which neither obeys nor starts the 5 minute interval."""
    now = timezone.now()
    urgent_pushes = Push.objects.filter(type=AlertType.UNAUTHORIZED_USE)
    other_pushes = Push.objects.exclude(type=AlertType.UNAUTHORIZED_USE)
    recent_mail = other_pushes.filter(
        user=OuterRef("user"), mailed_at__gt=now - MIN_GROUPED_MAIL_INTERVAL
    )
    for pushes in (urgent_pushes, other_pushes.exclude(Exists(recent_mail))):
        due_pushes = pushes.filter(mail_due_at__lte=now)
        for user_id in set(due_pushes.values_list("user_id", flat=True)):
            mail_user_pushes(user_id, due_pushes)
