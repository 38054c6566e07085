import logging

import pytest

from milepost.common.log_format import RedactingFormatter


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Error: /ingest/osmand/abc123?lat=1", "Error: /ingest/osmand/[redacted]"),
        ("GET /ingest?ingestKey=abc123", "GET /ingest?ingestKey=[redacted]"),
        ("Bearer eyJhbGc.eyJzdWI.c2ln", "Bearer [redacted]"),
        ("Point(lat=41.9032, lon=-87.6773)", "Point(lat=[redacted], lon=[redacted])"),
        ("Cannot reach 10.0.100.200 after 1.5 s", "Cannot reach 10.0.100.200 after 1.5 s"),
    ],
)
def test_message_is_redacted(message, expected):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected


def test_traceback_is_redacted():
    record = logging.makeLogRecord({"exc_info": (ValueError, ValueError("lat 41.9032"), None)})

    assert RedactingFormatter().format(record).strip() == "ValueError: lat [redacted]"
