from typing import Any
from uuid import UUID

from milepost.accounts.models import User
from milepost.notifications.models import NotificationPreferences, PushToken


def update_preferences(user: User, fields: dict[str, Any]) -> NotificationPreferences:
    preferences, _ = NotificationPreferences.objects.update_or_create(user=user, defaults=fields)
    return preferences


def register_push_token(sign_in_id: UUID, token: str) -> None:
    PushToken.objects.update_or_create(sign_in_id=sign_in_id, defaults={"token": token})
