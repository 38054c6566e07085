from functools import cache
from typing import Any

from django.conf import settings
from redis import Redis

REDIS_OPTIONS: dict[str, Any] = {
    "socket_timeout": settings.REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": settings.REDIS_TIMEOUT_SECONDS,
}


@cache
def get_redis() -> Redis:
    return Redis.from_url(settings.REDIS_URL, **REDIS_OPTIONS)
