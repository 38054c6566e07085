from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from milepost.tracking.models import LiveState


def test_local_time_is_read_back_as_the_same_instant_in_utc(vehicle):
    received_at = datetime(2026, 7, 1, 12, 0, 0, 123_456, ZoneInfo("Europe/Berlin"))
    LiveState.objects.create(vehicle=vehicle, last_received_at=received_at)

    assert LiveState.objects.get().last_received_at == datetime(2026, 7, 1, 10, 0, 0, 123_456, UTC)


def test_null_is_read_back_as_none(vehicle):
    LiveState.objects.create(vehicle=vehicle)

    assert LiveState.objects.get().last_received_at is None
