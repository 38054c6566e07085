"""PostgreSQL's binary format, for ORM queries that move thousands of rows.

By default Django sends and receives text. Encrypted values then pass through hexadecimal, and
timestamps are parsed in Python.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import psycopg
from django.db import connection
from psycopg.abc import Buffer
from psycopg.adapt import Loader
from psycopg.pq import Format
from psycopg.types.array import ListBinaryDumper


class JsonTextLoader(Loader):
    """Returns a `jsonb` value as text, which `JSONField` expects. Its first byte is a version."""

    format = Format.BINARY

    def load(self, data: Buffer) -> str:
        return bytes(data[1:]).decode()


class BinaryCursor(psycopg.Cursor[Any]):
    def __init__(self, *arguments: Any, **options: Any) -> None:
        super().__init__(*arguments, **options)
        self.format = Format.BINARY
        # `bulk_create` passes each column as a list.
        self.adapters.register_dumper(list, ListBinaryDumper)
        self.adapters.register_loader("jsonb", JsonTextLoader)


@contextmanager
def use_binary_protocol() -> Iterator[None]:
    """Run a block's queries in the binary format.

    This is not the default, because such a query takes at most 65,535 parameters, and Django
    exceeds that in a large cascading delete.
    """
    connection.ensure_connection()
    driver_connection = connection.connection
    previous_factory = driver_connection.cursor_factory
    driver_connection.cursor_factory = BinaryCursor
    try:
        yield
    finally:
        driver_connection.cursor_factory = previous_factory
