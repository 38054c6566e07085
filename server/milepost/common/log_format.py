import logging
import re

REDACTED = "[redacted]"
SENSITIVE_REGEX = re.compile(
    r"""
    (?<=/ingest/osmand/)[^\s"]+     # an ingest key in a path, with any query after it
    | (?<=ingestKey=)[^\s"]+
    | (?<=token=)[^\s"]+
    | eyJ[\w-]+\.[\w-]+\.[\w-]+     # a JSON Web Token
    | (?<![\w.])-?\d{1,3}\.\d{3,}(?![\w.])  # a number as precise as a coordinate
    """,
    re.VERBOSE,
)


class RedactingFormatter(logging.Formatter):
    """Removes keys, tokens and coordinates from the whole record, its traceback included."""

    def format(self, record: logging.LogRecord) -> str:
        return SENSITIVE_REGEX.sub(REDACTED, super().format(record))
