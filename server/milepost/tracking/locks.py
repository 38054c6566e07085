"""Advisory locks. Each is held until the transaction ends."""

from django.db import connection

SHARD_NAMESPACE = 1
SUMMARY_NAMESPACE = 2


def try_locks(namespace: int, keys: list[int]) -> list[int]:
    """Take the locks that no other transaction holds, and return their keys."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT key FROM unnest(%s::integer[]) AS key WHERE pg_try_advisory_xact_lock(%s, key)",
            [keys, namespace],
        )
        return [key for (key,) in cursor.fetchall()]


def try_lock_shards(shards: list[int]) -> list[int]:
    return try_locks(SHARD_NAMESPACE, shards)


def lock_shard(shard: int) -> None:
    """Wait for the shard's lock."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s, %s)", [SHARD_NAMESPACE, shard])


def try_lock_summaries() -> bool:
    return bool(try_locks(SUMMARY_NAMESPACE, [0]))
