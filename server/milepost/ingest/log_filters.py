import logging
import re

KEY_REGEX = re.compile(r"(/ingest/osmand/|ingestKey=)[^\s\"]+")


class RedactIngestKeys(logging.Filter):
    """Removes ingest keys, and any query after them, from the paths that Django logs."""

    def filter(self, record: logging.LogRecord) -> bool:
        message, key_count = KEY_REGEX.subn(r"\1[redacted]", record.getMessage())
        if key_count:
            record.msg, record.args = message, None
        return True
