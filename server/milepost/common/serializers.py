"""Serializer bases that expose snake_case attributes under camelCase keys."""

import math
from collections.abc import Mapping
from datetime import UTC
from typing import Any, TypeVar
from uuid import UUID

from django.db import models
from inflection import camelize
from rest_framework import serializers

from milepost.common.fields import EncryptedTextField

ModelT = TypeVar("ModelT", bound=models.Model)
AnyField = serializers.Field[Any, Any, Any, Any]


class FloatField(serializers.FloatField):
    """Refuses "nan" and "inf", which pass DRF's range validators."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class UUIDField(serializers.UUIDField):
    """Refuses a number or a boolean, which DRF would take as the UUID's integer value."""

    def to_internal_value(self, data: Any) -> UUID:
        return super().to_internal_value(str(data))


def camelize_fields(fields: Mapping[str, AnyField]) -> dict[str, AnyField]:
    renamed_fields = {}
    for name, field in fields.items():
        key = camelize(name, uppercase_first_letter=False)
        if isinstance(field, serializers.SerializerMethodField):
            field.method_name = field.method_name or f"get_{name}"
        elif key != name and field.source is None:
            field.source = name
        renamed_fields[key] = field
    return renamed_fields


class Serializer(serializers.Serializer[Any]):
    """`validated_data` is snake_case. DRF finds `validate_<field>` hooks by camelCase key."""

    def get_fields(self) -> dict[str, AnyField]:
        return camelize_fields(super().get_fields())


class ModelSerializer(serializers.ModelSerializer[ModelT]):
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.FloatField: FloatField,
        models.UUIDField: UUIDField,
        EncryptedTextField: serializers.CharField,
    }

    def get_fields(self) -> dict[str, AnyField]:
        return camelize_fields(super().get_fields())


def validate_input(
    serializer_class: type[serializers.BaseSerializer[Any]], data: Any, **options: Any
) -> dict[str, Any]:
    """Return the validated request body or query, or raise the 422."""
    serializer = serializer_class(data=data, **options)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class TimeRangeSerializer(Serializer):
    """The `from` (inclusive) and `to` (exclusive) query parameters, as `start` and `end`."""

    MAX_DAYS = 31
    # 31 local days last an hour longer when daylight saving time ends.
    MAX_SECONDS = (MAX_DAYS * 24 + 1) * 60 * 60

    def get_fields(self) -> dict[str, AnyField]:
        # Stored times have the same `tzinfo`, so a comparison needs no offset.
        return {
            **super().get_fields(),
            "from": serializers.DateTimeField(source="start", default_timezone=UTC),
            "to": serializers.DateTimeField(source="end", default_timezone=UTC),
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        seconds = (attrs["end"] - attrs["start"]).total_seconds()
        if seconds < 0:
            raise serializers.ValidationError({"to": "The end must be after the start."})
        if seconds > self.MAX_SECONDS:
            raise serializers.ValidationError(
                {"to": f"Choose a range of at most {self.MAX_DAYS} days."}
            )
        return attrs
