"""The routes that trackers call."""

from typing import Any
from urllib.parse import parse_qsl

from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ParseError
from rest_framework.request import Request
from rest_framework.response import Response

from milepost.common.errors import PayloadTooLarge, Unprocessable
from milepost.common.json import decode_json, read_body
from milepost.common.structs import CamelStruct
from milepost.common.views import PublicView
from milepost.ingest import tracker_schema
from milepost.ingest.adapters.osmand import convert_parameters
from milepost.ingest.adapters.osmand_json import PhoneMessage, convert_phone_message
from milepost.ingest.adapters.traccar import TraccarMessage, convert_traccar_message
from milepost.ingest.authentication import IngestKeyAuthentication, InvalidIngestKey
from milepost.ingest.keys import hash_key
from milepost.ingest.storage import IngestRequest
from milepost.ingest.tracker_schema import MAX_FIXES_PER_REQUEST
from milepost.ingest.validation import (
    Clock,
    Message,
    Reading,
    validate_json_item,
    validate_reading,
)
from milepost.ingest.writer import writer
from milepost.tracking.fixes import RejectionCode

REJECTION_MESSAGES: dict[RejectionCode, str] = {
    "unknown_device": "deviceId matches no vehicle that this ingest key covers.",
    "invalid_coordinates": "lat and lon must be within range, and not both 0.",
    "future_timestamp": "ts is more than 24 hours in the future.",
    "expired_timestamp": "ts is more than 13 months old.",
    "invalid_fix": "A fix needs deviceId, an ISO 8601 ts, lat and lon, with values in range.",
}
ADAPTER_DESCRIPTION = (
    "A rejected message also gets 200, because the sender retries any other status and blocks "
    "its queue."
)


class Rejection(CamelStruct):
    index: int
    code: RejectionCode


class IngestResult(CamelStruct):
    accepted_count: int
    rejections: list[Rejection]


def ingest_messages(key: str, messages: list[Message]) -> IngestResult:
    codes = writer.submit_request(IngestRequest(hash_key(key), messages))
    if codes is None:
        raise InvalidIngestKey
    rejections = [Rejection(index=index, code=code) for index, code in enumerate(codes) if code]
    return IngestResult(accepted_count=len(codes) - len(rejections), rejections=rejections)


def ingest_reading(key: str, reading: Reading) -> IngestResult:
    return ingest_messages(key, [validate_reading(reading, Clock(timezone.now()))])


def read_raw_body(request: Request) -> bytes:
    # Trackers often send JSON under another content type, so no DRF parser is involved.
    return read_body(request._request)  # type: ignore[arg-type]


def decode_json_or_none(body: bytes) -> Any:
    try:
        return decode_json(body)
    except ParseError:
        return None


class IngestView(PublicView):
    authentication_classes = [IngestKeyAuthentication]

    @extend_schema(
        description="Takes one fix, or an array of up to 1,000, and answers after the commit. "
        "A single rejected fix is a 422. In an array it is listed in `rejections`.",
        request={"application/json": tracker_schema.INGEST_BODY_SCHEMA},
        responses=IngestResult,
    )
    def post(self, request: Request) -> Response:
        body = decode_json(read_raw_body(request))
        items = body if isinstance(body, list) else [body]
        if len(items) > MAX_FIXES_PER_REQUEST:
            raise PayloadTooLarge(f"A request holds at most {MAX_FIXES_PER_REQUEST:,} fixes.")
        clock = Clock(timezone.now())
        messages = [validate_json_item(item, clock) for item in items]
        result = ingest_messages(str(request.auth), messages)
        if result.rejections and not isinstance(body, list):
            code = result.rejections[0].code
            raise Unprocessable(REJECTION_MESSAGES[code], code)
        return Response(result)


@extend_schema(
    description=f"The OsmAnd protocol. {ADAPTER_DESCRIPTION}",
    parameters=tracker_schema.OSMAND_PARAMETERS,
    responses=IngestResult,
)
class OsmAndView(PublicView):
    def get(self, request: Request, ingest_key: str) -> Response:
        return self.post(request, ingest_key)

    @extend_schema(
        request={
            "application/x-www-form-urlencoded": tracker_schema.OSMAND_FORM_SCHEMA,
            "application/json": PhoneMessage,
        }
    )
    def post(self, request: Request, ingest_key: str) -> Response:
        body = read_raw_body(request)
        if body.lstrip().startswith(b"{"):
            reading = convert_phone_message(decode_json_or_none(body))
        else:
            form = f"{request.META.get('QUERY_STRING', '')}&{body.decode(errors='replace')}"
            reading = convert_parameters(dict(parse_qsl(form)), timezone.now())
        return Response(ingest_reading(ingest_key, reading))


class TraccarView(PublicView):
    authentication_classes = [IngestKeyAuthentication]

    @extend_schema(
        description=f"Traccar's JSON position forwarding. {ADAPTER_DESCRIPTION}",
        request=TraccarMessage,
        responses=IngestResult,
    )
    def post(self, request: Request) -> Response:
        reading = convert_traccar_message(decode_json_or_none(read_raw_body(request)))
        return Response(ingest_reading(str(request.auth), reading))
