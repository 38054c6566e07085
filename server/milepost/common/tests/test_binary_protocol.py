from datetime import UTC, datetime

import pytest
from django.db import connection

from milepost.common.binary_protocol import BinaryCursor, use_binary_protocol
from milepost.testing.factories import VehicleFactory
from milepost.tracking.models import LiveState
from milepost.vehicles.models import Vehicle

pytestmark = pytest.mark.django_db


def test_rows_equal_those_of_the_text_format():
    VehicleFactory(name='Büs "1"', allowed_schedule={"days": [1], "note": "Büs"})

    with use_binary_protocol():
        rows = list(Vehicle.objects.values())

    assert rows == list(Vehicle.objects.values())


def test_timestamps_are_in_utc(vehicle):
    with use_binary_protocol():
        created_at = Vehicle.objects.get().created_at

    assert created_at.tzinfo == UTC


@pytest.mark.parametrize("timestamps", [[None, None], [None, datetime(2027, 1, 1, tzinfo=UTC)]])
def test_bulk_insert_stores_nulls(timestamps):
    with use_binary_protocol():
        LiveState.objects.bulk_create(
            LiveState(vehicle=VehicleFactory(), last_received_at=ts) for ts in timestamps
        )

    assert set(LiveState.objects.values_list("last_received_at", flat=True)) == set(timestamps)


def test_error_restores_the_text_format():
    with pytest.raises(ValueError, match="Injected"), use_binary_protocol():
        raise ValueError("Injected failure")

    assert connection.connection.cursor_factory is not BinaryCursor
