"""JSON bodies through msgspec, which also renders `msgspec.Struct` responses."""

from collections.abc import Mapping
from typing import IO, Any

import msgspec
from rest_framework import parsers, renderers
from rest_framework.exceptions import ParseError

from milepost.common.errors import PayloadTooLarge
from milepost.common.json_limits import validate_structure

MAX_BODY_BYTES = 1_000_000

encoder = msgspec.json.Encoder(decimal_format="number")


def read_body(stream: IO[bytes]) -> bytes:
    body = stream.read(MAX_BODY_BYTES + 1)
    if len(body) > MAX_BODY_BYTES:
        raise PayloadTooLarge(f"The request body exceeds {MAX_BODY_BYTES:,} bytes.")
    return body


def decode_json(body: bytes) -> Any:
    try:
        return msgspec.json.decode(body)
    except (msgspec.DecodeError, UnicodeDecodeError) as error:
        raise ParseError(f"The request body is not valid JSON: {error}") from error
    except RecursionError as error:
        raise ParseError("The request body is nested too deeply.") from error


class JSONParser(parsers.BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[bytes],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = decode_json(read_body(stream))
        validate_structure(body)
        return body


class JSONRenderer(renderers.BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else encoder.encode(data)
