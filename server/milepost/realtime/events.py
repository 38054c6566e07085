"""Publishes Socket.IO events through Redis, from any process, once the transaction commits.

Delivery is best effort: a client refetches after it reconnects.
"""

from functools import cache
from typing import Any
from uuid import UUID

import socketio
from django.conf import settings
from django.db import transaction

from milepost.common.redis import REDIS_OPTIONS, get_redis
from milepost.realtime import json

# Redis shares channels between its databases, so each name includes the database's name.
SOCKET_CHANNEL = f"{settings.DATABASES['default']['NAME']}:socketio"
ACCESS_CHANNEL = f"{settings.DATABASES['default']['NAME']}:access"


def get_fleet_room(fleet_id: UUID) -> str:
    return f"fleet:{fleet_id}"


def get_user_room(user_id: UUID | str) -> str:
    return f"user:{user_id}"


@cache
def get_publisher() -> Any:
    return socketio.RedisManager(
        settings.REDIS_URL,
        channel=SOCKET_CHANNEL,
        write_only=True,
        redis_options=REDIS_OPTIONS,
        json=json,
    )


def publish_event(event: str, payload: object, room: str | list[str]) -> None:
    transaction.on_commit(lambda: get_publisher().emit(event, payload, room=room), robust=True)


def publish_fleet_event(fleet_id: UUID, event: str, payload: object) -> None:
    publish_event(event, payload, get_fleet_room(fleet_id))


def publish_user_event(user_id: UUID, event: str, payload: object) -> None:
    publish_event(event, payload, get_user_room(user_id))


def publish_resource_change(fleet_id: UUID, resource: str) -> None:
    """Tell the fleet's open apps to refetch `resource`, the first segment of its route."""
    publish_fleet_event(fleet_id, "change", {"fleetId": fleet_id, "resource": resource})


def publish_user_change(user_id: UUID, resource: str) -> None:
    """Like `publish_resource_change`, for the open apps of one user."""
    publish_user_event(user_id, "change", {"fleetId": None, "resource": resource})


def publish_access_change(user_id: UUID | str) -> None:
    """Make the socket servers recheck the sign-ins and memberships of `user_id`."""
    transaction.on_commit(lambda: get_redis().publish(ACCESS_CHANNEL, str(user_id)), robust=True)
