from base64 import b64encode
from io import StringIO

import pytest
from django.apps import apps
from django.core.exceptions import ImproperlyConfigured
from django.core.management import call_command

from milepost.common.encryption import get_ciphers
from milepost.operations.key_rotation import list_encrypted_field_names
from milepost.testing.trackers import build_fix, get_past_time, send_fixes
from milepost.tracking.models import Position

NEW_KEY = f"2:{b64encode(bytes(32)).decode()}"


@pytest.fixture
def set_keys(settings):
    def apply_keys(*keys):
        settings.ENCRYPTION_KEYS = list(keys)
        get_ciphers.cache_clear()

    yield apply_keys
    get_ciphers.cache_clear()


@pytest.fixture
def rotatable_data(vehicle, owner, settings, set_keys):
    """Stores a speeding drive under the old key, then makes the new key the active one."""
    start_minutes = range(5, 0, -1)
    send_fixes(
        vehicle,
        [
            build_fix(vehicle, get_past_time(minutes=minutes), lat=52 + minutes / 100, speedKmh=95)
            for minutes in start_minutes
        ],
    )
    set_keys(NEW_KEY, *settings.ENCRYPTION_KEYS)


def read_encrypted_rows():
    return {
        model: list(model._base_manager.order_by("pk").values())
        for model in filter(list_encrypted_field_names, apps.get_models())
    }


def rotate_key():
    output = StringIO()
    call_command("rotate_encryption_key", stdout=output)
    return output.getvalue()


def test_every_row_reads_the_same_without_the_old_key(rotatable_data, set_keys, monkeypatch):
    monkeypatch.setattr("milepost.operations.key_rotation.BATCH_SIZE", 2)
    rows_before = read_encrypted_rows()

    rotate_key()

    set_keys(NEW_KEY)
    assert read_encrypted_rows() == rows_before


def test_second_run_rewrites_nothing(rotatable_data):
    outputs = [rotate_key(), rotate_key()]

    assert "tracking.Position: 5 rows" in outputs[0]
    assert "tracking.Position: 0 rows" in outputs[1]


def test_removing_a_key_that_is_in_use_names_it(rotatable_data, set_keys):
    set_keys(NEW_KEY)

    with pytest.raises(ImproperlyConfigured, match="lacks key ID 1"):
        Position.objects.first()
