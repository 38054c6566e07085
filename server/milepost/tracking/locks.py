"""Advisory locks. Each is held until the transaction ends."""

from django.db import connection

SHARD_NAMESPACE = 1
SUMMARY_NAMESPACE = 2


def try_lock(namespace: int, key: int) -> bool:
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_xact_lock(%s, %s)", [namespace, key])
        return bool(cursor.fetchone()[0])


def try_lock_shard(shard: int) -> bool:
    """Take the shard's lock, unless another worker holds it."""
    return try_lock(SHARD_NAMESPACE, shard)


def lock_shard(shard: int) -> None:
    """Wait for the shard's lock."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s, %s)", [SHARD_NAMESPACE, shard])


def try_lock_summaries() -> bool:
    return try_lock(SUMMARY_NAMESPACE, 0)
