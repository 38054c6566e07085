from typing import Any

from rest_framework import pagination
from rest_framework.response import Response


class CursorPagination(pagination.CursorPagination):
    """Pages as `{results, next}`. A view subclasses it to change the order or the size."""

    page_size = 100
    # The cursor skips rows with an equal first column by offset. DRF's cutoff of 1,000 would
    # repeat one page forever where a large fleet has more records on one date.
    offset_cutoff = 1_000_000
    ordering: str | tuple[str, ...] = "-created_at"

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.get_next_link()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": ["string", "null"]}},
        }
