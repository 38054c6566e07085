from collections.abc import Sequence
from zoneinfo import ZoneInfo

from milepost.accounts.models import User
from milepost.accounts.units import get_user_units
from milepost.alerts.models import Alert
from milepost.alerts.text import render_description, render_message
from milepost.mail.content import Action, Item, MailContent, build_app_url

MAX_LISTED_ALERTS = 20
FOOTNOTE = "Choose which alerts reach you, or turn these e-mails off, in Settings > Notifications."


def build_item(alert: Alert, user: User) -> Item:
    fleet = alert.vehicle.fleet
    units = get_user_units(user, fleet.unit)
    local_time = alert.ts.astimezone(ZoneInfo(fleet.time_zone))
    parts = [
        fleet.name,
        f"{local_time:%b} {local_time.day}, {local_time:%H:%M %Z}",
        render_description(alert, units),
    ]
    return Item(
        title=render_message(alert, units),
        detail=" · ".join(filter(None, parts)),
        url=build_app_url(f"alerts/{alert.id}"),
    )


def build_alert_mail(newest_alerts: Sequence[Alert], alert_count: int, user: User) -> MailContent:
    """`newest_alerts` are the first `MAX_LISTED_ALERTS` of `alert_count` alerts."""
    items = [build_item(alert, user) for alert in newest_alerts]
    other_count = alert_count - 1
    is_truncated = alert_count > len(items)
    return MailContent(
        subject=f"{items[0].title} (+{other_count:,} more)" if other_count else items[0].title,
        heading=f"{alert_count:,} new alerts" if other_count else "New alert",
        paragraphs=[f"These are the {len(items)} newest."] if is_truncated else [],
        items=items,
        action=Action("Open alerts", build_app_url("alerts")),
        footnote=FOOTNOTE,
    )
