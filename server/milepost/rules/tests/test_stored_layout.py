"""Stored structs are arrays, so a later release reads them only if their fields keep their order.

`stored_layout.json` lists each struct's released fields. Add a new struct to it; never edit one.
"""

import json
from pathlib import Path
from typing import get_args

import msgspec
import pytest
from django.apps import apps

from milepost.common.fields import EncryptedField

LAYOUT_PATH = Path(__file__).with_name("stored_layout.json")
RELEASED_FIELDS = json.loads(LAYOUT_PATH.read_text())


def find_stored_structs():
    """Return the structs that encrypted fields hold at any depth, by name."""
    fields = [field for model in apps.get_models() for field in model._meta.fields]
    types = [field.value_type for field in fields if isinstance(field, EncryptedField)]
    structs = {}
    while types:
        current = types.pop()
        types += get_args(current)
        if isinstance(current, type) and issubclass(current, msgspec.Struct):
            structs[current.__name__] = current
            types += [field.type for field in msgspec.structs.fields(current)]
    return structs


def test_layout_lists_every_stored_struct():
    assert find_stored_structs().keys() == RELEASED_FIELDS.keys()


@pytest.mark.parametrize(("name", "released"), RELEASED_FIELDS.items())
def test_released_fields_keep_their_indexes(name, released):
    assert list(find_stored_structs()[name].__struct_fields__[: len(released)]) == released


@pytest.mark.parametrize(("name", "released"), RELEASED_FIELDS.items())
def test_added_fields_have_defaults(name, released):
    added = msgspec.structs.fields(find_stored_structs()[name])[len(released) :]

    assert [field.name for field in added if field.required] == []
