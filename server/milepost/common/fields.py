from functools import cache
from typing import Any, ClassVar, TypeVar

import msgspec
from django.db import models

from milepost.common.encryption import decrypt_bytes, encrypt_bytes
from milepost.common.geometry import Point

SetT = TypeVar("SetT")
GetT = TypeVar("GetT")


@cache
def get_decoder(value_type: Any) -> msgspec.msgpack.Decoder[Any]:
    return msgspec.msgpack.Decoder(value_type)


class EncryptedField(models.Field[SetT, GetT]):
    """Stores a value as encrypted MessagePack. Only `isnull` can filter on it.

    A subclass names the Python type in `value_type`. Stored values outlive releases, so a struct
    may only gain fields with defaults, at its end.
    """

    value_type: ClassVar[Any]
    empty_strings_allowed = False

    def get_internal_type(self) -> str:
        return "BinaryField"

    def get_prep_value(self, value: Any) -> bytes | None:
        return None if value is None else encrypt_bytes(msgspec.msgpack.encode(value))

    def from_db_value(self, value: bytes | None, expression: Any, connection: Any) -> Any:
        if value is None:
            return None
        return get_decoder(self.value_type).decode(decrypt_bytes(value))


class EncryptedTextField(EncryptedField[SetT, GetT]):
    value_type = str
    # django-stubs reads the attribute's type from these annotations and adds None if null=True.
    _pyi_private_set_type: str
    _pyi_private_get_type: str


class EncryptedPointField(EncryptedField[SetT, GetT]):
    value_type = Point
    _pyi_private_set_type: Point
    _pyi_private_get_type: Point
