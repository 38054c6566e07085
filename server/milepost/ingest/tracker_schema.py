"""The OpenAPI description of the tracker routes' input."""

from typing import Any

import msgspec
from drf_spectacular.utils import OpenApiParameter

from milepost.ingest.adapters.osmand import KMH_PER_SPEED_UNIT
from milepost.ingest.validation import TrackerFix

MAX_FIXES_PER_REQUEST = 1_000

FIX_SCHEMA = msgspec.json.schema(TrackerFix)["$defs"]["TrackerFix"]
INGEST_BODY_SCHEMA = {
    "oneOf": [FIX_SCHEMA, {"type": "array", "items": FIX_SCHEMA, "maxItems": MAX_FIXES_PER_REQUEST}]
}

OSMAND_PROPERTIES: dict[str, dict[str, Any]] = {
    "id": {"type": "string", "description": "The vehicle's device ID."},
    "deviceid": {"type": "string", "description": "An alias of `id`."},
    "lat": {"type": "number"},
    "lon": {"type": "number"},
    "location": {"type": "string", "description": "`lat,lon`, in place of both."},
    "timestamp": {
        "type": "string",
        "description": "Epoch seconds or milliseconds, or ISO 8601. The default is now.",
    },
    "speed": {"type": "number"},
    "speedUnit": {"type": "string", "enum": list(KMH_PER_SPEED_UNIT), "default": "kn"},
    "bearing": {"type": "number"},
    "heading": {"type": "number", "description": "An alias of `bearing`."},
    "ignition": {"type": "boolean"},
    "odometer": {"type": "number", "description": "In metres."},
    "valid": {"type": "boolean", "description": "False makes the message a heartbeat."},
}
OSMAND_FORM_SCHEMA = {"type": "object", "properties": OSMAND_PROPERTIES}
OSMAND_PARAMETERS = [OpenApiParameter(name, schema) for name, schema in OSMAND_PROPERTIES.items()]
