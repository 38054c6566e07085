"""Sends tracks through ingest and evaluation."""

from datetime import timedelta

from django.utils import timezone

from milepost.alerts.models import Alert
from milepost.rules.engine import get_interval_start
from milepost.rules.tests.tracks import Track
from milepost.testing.trackers import build_fix, send_fixes
from milepost.tracking.models import FailedUpload

MAX_ARRAY_LENGTH = 1_000


def start_past_track(**age):
    """The track starts on a checkpoint interval, so that a test is the same at any time."""
    return Track(get_interval_start(timezone.now() - timedelta(**age or {"days": 2})))


def encode_fixes(vehicle, fixes):
    return [
        build_fix(
            vehicle,
            fix.ts,
            lat=fix.lat,
            lon=fix.lon,
            speedKmh=fix.speed_kmh,
            ignition=fix.ignition,
            odometerKm=fix.odometer_km,
        )
        for fix in fixes
    ]


def upload_fixes(vehicle, fixes, batch_size=MAX_ARRAY_LENGTH):
    body = encode_fixes(vehicle, fixes)
    for index in range(0, len(body), batch_size):
        assert send_fixes(vehicle, body[index : index + batch_size]).status_code == 200
    assert not FailedUpload.objects.exists()


def upload_newest_first(vehicle, fixes):
    upload_fixes(vehicle, fixes[::-1], batch_size=1)


def list_alerts(*fields):
    alerts = Alert.objects.order_by("ts").values_list(*fields, flat=len(fields) == 1)
    return list(alerts)


def get_live_vehicle(client, vehicle):
    return client.get(f"/vehicles/{vehicle.id}").json()


def get_history(client, vehicle, start=None, end=None):
    end = end or timezone.now() + timedelta(days=1)
    time_range = {"from": start or end - timedelta(days=31), "to": end}
    return client.get(f"/vehicles/{vehicle.id}/history", time_range).json()
