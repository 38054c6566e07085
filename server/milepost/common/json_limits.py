"""Bounds the structure of a decoded JSON body before a serializer walks it."""

from collections.abc import Iterable

from rest_framework.exceptions import ParseError

from milepost.common.errors import PayloadTooLarge

# DRF converts a rejected value to text, which recurses once for each level.
MAX_NESTING_DEPTH = 10
# A 422 reports each invalid item, so this also bounds the size of that response.
MAX_VALUE_COUNT = 20_000


def get_children(value: object) -> Iterable[object]:
    if isinstance(value, dict):
        return value.values()
    return value if isinstance(value, list) else ()


def validate_structure(body: object) -> None:
    values, value_count = [body], 0
    for _ in range(MAX_NESTING_DEPTH):
        values = [child for value in values for child in get_children(value)]
        value_count += len(values)
        if value_count > MAX_VALUE_COUNT:
            raise PayloadTooLarge(f"The request body holds over {MAX_VALUE_COUNT:,} values.")
    if any(isinstance(value, dict | list) for value in values):
        raise ParseError(f"The request body is nested over {MAX_NESTING_DEPTH} levels deep.")
