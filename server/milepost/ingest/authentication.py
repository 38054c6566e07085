from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request


class InvalidIngestKey(AuthenticationFailed):
    default_code = "invalid_ingest_key"
    default_detail = "The ingest key is missing or unknown."


class IngestKeyAuthentication(BaseAuthentication):
    """Puts the key in `request.auth`. The writer looks up all keys of a commit in one query."""

    def authenticate(self, request: Request) -> tuple[None, str]:
        scheme, _, bearer_key = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        key = bearer_key if scheme.lower() == "bearer" else request.query_params.get("ingestKey")
        if not key:
            raise InvalidIngestKey
        return None, key.strip()


class IngestKeyScheme(OpenApiAuthenticationExtension):
    target_class = IngestKeyAuthentication
    name = ["ingestKeyBearer", "ingestKeyQuery"]

    def get_security_requirement(self, auto_schema: AutoSchema) -> list[dict[str, list[Any]]]:
        return [{name: []} for name in self.name]

    def get_security_definition(self, auto_schema: AutoSchema) -> list[dict[str, Any]]:
        return [
            {"type": "http", "scheme": "bearer", "description": "A vehicle's or a fleet's key."},
            {"type": "apiKey", "in": "query", "name": "ingestKey"},
        ]
