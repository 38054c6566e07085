"""OpenAPI generation: msgspec structs as components, and the error body on every operation."""

from typing import Any

import msgspec
from drf_spectacular import openapi
from drf_spectacular.extensions import OpenApiSerializerExtension
from drf_spectacular.plumbing import ComponentIdentity, ResolvedComponent
from drf_spectacular.utils import Direction

from milepost.common.structs import CamelStruct


class ApiError(CamelStruct):
    code: str
    message: str
    field_errors: dict[str, list[str]] | msgspec.UnsetType = msgspec.UNSET


class StructExtension(OpenApiSerializerExtension):
    """Lets `extend_schema` take a `msgspec.Struct` class in place of a serializer."""

    target_class = "msgspec.Struct"
    match_subclasses = True

    def get_name(self, auto_schema: openapi.AutoSchema, direction: Direction) -> str:
        return str(self.target.__name__)

    def get_identity(self, auto_schema: openapi.AutoSchema, direction: Direction) -> Any:
        return ComponentIdentity(self.target.__name__)

    def map_serializer(
        self, auto_schema: openapi.AutoSchema, direction: Direction
    ) -> dict[str, Any]:
        _, components = msgspec.json.schema_components(
            [self.target], ref_template="#/components/schemas/{name}"
        )
        schema: dict[str, Any] = components.pop(self.target.__name__)
        for name, child in components.items():
            auto_schema.registry.register_on_missing(
                ResolvedComponent(
                    name, ResolvedComponent.SCHEMA, schema=child, object=ComponentIdentity(name)
                )
            )
        return schema


class AutoSchema(openapi.AutoSchema):
    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            component = self.resolve_serializer(ApiError, "response")  # type: ignore[arg-type]
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation
