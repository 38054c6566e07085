from datetime import timedelta

from django.test import TestCase
from django.utils import timezone

from milepost.ingest.keys import get_or_create_key
from milepost.testing.clients import ApiClient
from milepost.tracking.evaluation import evaluate_batch
from milepost.tracking.models import OutboxEntry


def get_past_time(**duration):
    return timezone.now().replace(microsecond=0) - timedelta(**duration)


def build_fix(vehicle, ts=None, **fields):
    """Return a fix in the JSON format. `fields` are camelCase."""
    return {
        "deviceId": vehicle.device_id,
        "ts": (ts or get_past_time()).isoformat(),
        "lat": 52.0,
        "lon": 13.0,
        "speedKmh": 10,
        "ignition": True,
        **fields,
    }


def post_to_ingest(body, key):
    return ApiClient().post("/ingest", body, HTTP_AUTHORIZATION=f"Bearer {key}")


def evaluate_outbox():
    while entry := OutboxEntry.objects.first():
        with TestCase.captureOnCommitCallbacks(execute=True):
            evaluate_batch([entry.shard])


def send_fixes(vehicle, body):
    """Post one fix or an array with the vehicle's key, evaluate it, and return the response."""
    response = post_to_ingest(body, get_or_create_key(vehicle.fleet_id, vehicle.id))
    evaluate_outbox()
    return response
