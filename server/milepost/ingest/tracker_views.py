"""The routes that trackers call."""

from django.utils import timezone
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework.response import Response

from milepost.common.errors import PayloadTooLarge, Unprocessable
from milepost.common.json import decode_json, read_body
from milepost.common.structs import CamelStruct
from milepost.common.views import PublicView
from milepost.ingest.keys import hash_key
from milepost.ingest.storage import IngestRequest
from milepost.ingest.validation import Clock, Message, TrackerFix, validate_fix
from milepost.ingest.writer import writer
from milepost.tracking.fixes import RejectionCode

MAX_FIXES_PER_REQUEST = 1_000

REJECTION_MESSAGES: dict[RejectionCode, str] = {
    "unknown_device": "deviceId matches no vehicle that this ingest key covers.",
    "invalid_coordinates": "lat and lon must be within range, and not both 0.",
    "future_timestamp": "ts is more than 24 hours in the future.",
    "expired_timestamp": "ts is more than 13 months old.",
    "invalid_fix": "A fix needs deviceId, an ISO 8601 ts, lat and lon, with values in range.",
}


class Rejection(CamelStruct):
    index: int
    code: RejectionCode


class IngestResult(CamelStruct):
    accepted_count: int
    rejections: list[Rejection]


class InvalidIngestKey(AuthenticationFailed):
    default_code = "invalid_ingest_key"
    default_detail = "The ingest key is missing or unknown."


def read_ingest_key(request: Request) -> str:
    scheme, _, bearer_key = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
    key = bearer_key if scheme.lower() == "bearer" else request.query_params.get("ingestKey")
    if not key:
        raise InvalidIngestKey
    return str(key)


def ingest_messages(key: str, messages: list[Message]) -> IngestResult:
    codes = writer.submit_request(IngestRequest(hash_key(key), messages))
    if codes is None:
        raise InvalidIngestKey
    rejections = [Rejection(index=index, code=code) for index, code in enumerate(codes) if code]
    return IngestResult(accepted_count=len(codes) - len(rejections), rejections=rejections)


class IngestView(PublicView):
    @extend_schema(
        description="Takes one fix, or an array of up to 1,000, and answers after the commit.",
        parameters=[OpenApiParameter("ingestKey", description="Or send it as a Bearer token.")],
        request=TrackerFix,
        responses=IngestResult,
    )
    def post(self, request: Request) -> Response:
        key = read_ingest_key(request)
        # Trackers often send JSON under another content type, so the header is not consulted.
        body = decode_json(read_body(request._request))  # type: ignore[arg-type]
        items = body if isinstance(body, list) else [body]
        if len(items) > MAX_FIXES_PER_REQUEST:
            raise PayloadTooLarge(f"A request holds at most {MAX_FIXES_PER_REQUEST:,} fixes.")
        clock = Clock(timezone.now())
        result = ingest_messages(key, [validate_fix(item, clock) for item in items])
        if result.rejections and not isinstance(body, list):
            code = result.rejections[0].code
            raise Unprocessable(REJECTION_MESSAGES[code], code)
        return Response(result)
