"""Who is told of an alert: each member's alert types, quiet hours and the age limit."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from milepost.accounts.models import User
from milepost.accounts.units import get_user_units
from milepost.alerts.drafts import AlertType
from milepost.alerts.models import Alert
from milepost.common.units import Units
from milepost.fleets.models import Membership
from milepost.notifications.models import NotificationPreferences

# A tracker's buffered upload would otherwise flood the phone with old news.
MAX_PUSHED_ALERT_AGE = timedelta(hours=1)


@dataclass(frozen=True)
class Recipient:
    user: User
    preferences: NotificationPreferences
    units: Units
    time_zone: ZoneInfo


def get_preferences(user: User) -> NotificationPreferences:
    """Return the user's preferences, or unsaved defaults."""
    try:
        return user.notification_preferences
    except NotificationPreferences.DoesNotExist:
        return NotificationPreferences(user=user)


def list_recipients_by_fleet(fleet_ids: Collection[UUID]) -> dict[UUID, list[Recipient]]:
    recipients_by_fleet: dict[UUID, list[Recipient]] = defaultdict(list)
    memberships = Membership.objects.filter(fleet_id__in=fleet_ids).select_related(
        "fleet", "user__notification_preferences"
    )
    for membership in memberships:
        user, fleet = membership.user, membership.fleet
        units = get_user_units(user, fleet.unit)
        recipient = Recipient(user, get_preferences(user), units, ZoneInfo(fleet.time_zone))
        recipients_by_fleet[fleet.id].append(recipient)
    return recipients_by_fleet


def is_quiet_time(preferences: NotificationPreferences, local_time: time) -> bool:
    start, end = preferences.quiet_start, preferences.quiet_end
    if start is None or end is None:
        return False
    if start < end:
        return start <= local_time < end
    return local_time >= start or local_time < end


def should_push(alert: Alert, recipient: Recipient, now: datetime) -> bool:
    preferences = recipient.preferences
    if alert.type not in preferences.enabled_types:
        return False
    is_quiet = is_quiet_time(preferences, now.astimezone(recipient.time_zone).time())
    if alert.type == AlertType.UNAUTHORIZED_USE:
        return not is_quiet or preferences.allows_unauthorized_use_when_quiet
    return not is_quiet and now - alert.ts <= MAX_PUSHED_ALERT_AGE
