"""Switches the current transaction between the API role and the database owner."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.conf import settings
from django.db import connection, transaction

OWNER_ROLE = "none"
USER_ID_SETTING = "milepost.user_id"


def set_transaction_setting(name: str, value: str) -> None:
    with connection.cursor() as cursor:
        cursor.execute("SELECT set_config(%s, %s, true)", [name, value])


def enforce_row_security() -> None:
    set_transaction_setting("role", settings.DATABASE_API_ROLE)


def set_current_user(user_id: UUID) -> None:
    """Make `user_id` the subject of the row-level policies until the transaction ends."""
    set_transaction_setting(USER_ID_SETTING, str(user_id))


@contextmanager
def bypass_row_security() -> Iterator[None]:
    """Run a block atomically as the database owner, for work that no policy can authorize.

    Evaluate querysets inside the block. An exception rolls back the role along with the writes.
    """
    with transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute(
                "SELECT current_setting('role'), set_config('role', %s, true)", [OWNER_ROLE]
            )
            previous_role = cursor.fetchone()[0]
        yield
        if previous_role != OWNER_ROLE:
            set_transaction_setting("role", previous_role)
