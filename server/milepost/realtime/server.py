"""The Socket.IO server. It keeps each socket in exactly the rooms that its sign-in may read."""

import asyncio
import logging
import time
from collections.abc import Collection
from typing import Any, NamedTuple
from uuid import UUID

import socketio
from asgiref.sync import sync_to_async
from django.conf import settings
from django.db import Error as DatabaseError
from django.db import close_old_connections
from redis import RedisError
from redis.asyncio import Redis
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from milepost.accounts.sign_ins import SIGN_IN_CLAIM
from milepost.realtime import json
from milepost.realtime.events import ACCESS_CHANNEL, SOCKET_CHANNEL
from milepost.realtime.selectors import get_rooms_by_sign_in

logger = logging.getLogger(__name__)

# Covers an access change whose Redis message was lost.
FULL_SYNC_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1


class Client(NamedTuple):
    user_id: str
    sign_in_id: UUID


clients_by_socket_id: dict[str, Client] = {}
# Serializes room updates, so that an older query result cannot overwrite a newer one.
room_lock = asyncio.Lock()
# The event loop holds only weak references to its tasks.
background_tasks: set[asyncio.Task[None]] = set()

socket_server = socketio.AsyncServer(
    async_mode="asgi",
    client_manager=socketio.AsyncRedisManager(settings.REDIS_URL, channel=SOCKET_CHANNEL),
    json=json,
    transports=["websocket"],
    # A token authenticates the socket, never a cookie, so the origin grants nothing.
    cors_allowed_origins=[],
    max_http_buffer_size=10_000,
)


@sync_to_async
def load_rooms(sign_in_ids: Collection[UUID]) -> dict[UUID, set[str]]:
    try:
        return get_rooms_by_sign_in(sign_in_ids)
    finally:
        close_old_connections()


async def set_rooms(socket_id: str, rooms: set[str]) -> None:
    if socket_id not in clients_by_socket_id:
        return
    current_rooms = set(socket_server.rooms(socket_id)) - {socket_id}
    for room in current_rooms - rooms:
        await socket_server.leave_room(socket_id, room)
    for room in rooms - current_rooms:
        await socket_server.enter_room(socket_id, room)


async def handle_connect(socket_id: str, environ: dict[str, Any], auth: Any = None) -> None:
    try:
        # AccessToken(None) would create a token, so the value is always passed as a string.
        token = AccessToken(str(auth["token"]))  # type: ignore[arg-type]
    except (TokenError, KeyError, TypeError) as error:
        raise socketio.exceptions.ConnectionRefusedError("sign_in_expired") from error
    client = Client(token["user_id"], UUID(token[SIGN_IN_CLAIM]))
    async with room_lock:
        try:
            rooms = (await load_rooms([client.sign_in_id])).get(client.sign_in_id)
        except DatabaseError as error:
            raise socketio.exceptions.ConnectionRefusedError("unavailable") from error
        if rooms is None:
            raise socketio.exceptions.ConnectionRefusedError("sign_in_expired")
        if socket_server.rooms(socket_id):
            clients_by_socket_id[socket_id] = client
            await set_rooms(socket_id, rooms)


async def handle_disconnect(socket_id: str, reason: str) -> None:
    clients_by_socket_id.pop(socket_id, None)


async def sync_rooms(clients: dict[str, Client]) -> None:
    if not clients:
        return
    async with room_lock:
        rooms_by_sign_in = await load_rooms({client.sign_in_id for client in clients.values()})
        for socket_id, client in clients.items():
            if client.sign_in_id in rooms_by_sign_in:
                await set_rooms(socket_id, rooms_by_sign_in[client.sign_in_id])
            else:
                await socket_server.disconnect(socket_id, ignore_queue=True)


async def handle_access_change(user_id: str) -> None:
    clients = {
        socket_id: client
        for socket_id, client in clients_by_socket_id.items()
        if client.user_id == user_id
    }
    # Leaving first means that no event reaches a revoked socket while the query runs.
    for socket_id in clients:
        await set_rooms(socket_id, set())
    await sync_rooms(clients)
    for socket_id in clients:
        await socket_server.emit("access", to=socket_id, ignore_queue=True)


async def listen_for_access_changes() -> None:
    async with Redis.from_url(settings.REDIS_URL) as redis, redis.pubsub() as subscription:
        await subscription.subscribe(ACCESS_CHANNEL)
        while True:
            await sync_rooms(dict(clients_by_socket_id))
            deadline = time.monotonic() + FULL_SYNC_INTERVAL_SECONDS
            while (timeout := deadline - time.monotonic()) > 0:
                message = await subscription.get_message(True, timeout)
                if message is not None:
                    await handle_access_change(message["data"].decode())


async def run_access_listener() -> None:
    while True:
        try:
            await listen_for_access_changes()
        except (RedisError, DatabaseError) as error:
            logger.warning("The access listener failed with %s", type(error).__name__)
        except Exception:
            # If this task ended, a removed member's socket would keep its rooms.
            logger.exception("The access listener failed.")
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


def start_access_listener() -> None:
    background_tasks.add(asyncio.create_task(run_access_listener()))


socket_server.on("connect", handle_connect)
socket_server.on("disconnect", handle_disconnect)
