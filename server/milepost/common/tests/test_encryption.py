import struct

import pytest
from cryptography.exceptions import InvalidTag
from django.db import connection

from milepost.common.encryption import decrypt_bytes, encrypt_bytes
from milepost.ingest.keys import get_or_create_key
from milepost.testing.trackers import build_fix, post_to_ingest, send_fixes

LAT, LON = 41.903217, -87.677345


def dump_database():
    """Return every row of every table as text, in which binary values appear as hexadecimal."""
    with connection.cursor() as cursor:
        rows = []
        for table in connection.introspection.table_names():
            cursor.execute(f"SELECT row_value::text FROM {table} AS row_value")
            rows += [row[0] for row in cursor.fetchall()]
    return "\n".join(rows)


def test_value_round_trips():
    assert decrypt_bytes(encrypt_bytes(b"depot")) == b"depot"


def test_equal_values_have_different_ciphertexts():
    assert encrypt_bytes(b"depot") != encrypt_bytes(b"depot")


def test_modified_ciphertext_is_refused():
    stored = bytearray(encrypt_bytes(b"depot"))
    stored[-1] ^= 1

    with pytest.raises(InvalidTag):
        decrypt_bytes(bytes(stored))


@pytest.mark.parametrize("coordinate", [LAT, LON])
def test_raw_tables_hold_no_readable_coordinate(vehicle, coordinate):
    fix = build_fix(vehicle, lat=LAT, lon=LON)
    send_fixes(vehicle, fix)
    post_to_ingest(fix, get_or_create_key(vehicle.fleet_id))
    text = str(coordinate)[:7]
    encodings = [text, text.encode().hex(), struct.pack(">d", coordinate).hex()]

    dump = dump_database()

    assert [encoding for encoding in encodings if encoding in dump] == []


def test_raw_tables_hold_no_readable_ingest_key(fleet):
    key = get_or_create_key(fleet.id)

    dump = dump_database()

    assert key not in dump
    assert key.encode().hex() not in dump
