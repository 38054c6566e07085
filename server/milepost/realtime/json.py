"""The JSON module of Socket.IO, with the standard library's interface. It also encodes structs."""

from typing import Any

import msgspec

loads = msgspec.json.decode


def dumps(value: object, **format_options: Any) -> str:
    return msgspec.json.encode(value).decode()
