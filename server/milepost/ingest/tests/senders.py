"""Sends messages as phones and Traccar servers do."""

from urllib.parse import urlencode

from milepost.ingest.keys import get_or_create_key
from milepost.testing.clients import ApiClient
from milepost.testing.trackers import evaluate_outbox, get_past_time
from milepost.tracking.models import Position

FORM_CONTENT_TYPE = "application/x-www-form-urlencoded"


def get_osmand_path(vehicle):
    return f"/ingest/osmand/{get_or_create_key(vehicle.fleet_id, vehicle.id)}"


def send_osmand_query(vehicle, **parameters):
    """Send a fix at 52, 13. A parameter that is None is omitted."""
    parameters = {"id": vehicle.device_id, "lat": 52, "lon": 13} | parameters
    query = urlencode({name: value for name, value in parameters.items() if value is not None})
    response = ApiClient().get(f"{get_osmand_path(vehicle)}?{query}")
    evaluate_outbox()
    return response


def send_osmand_heartbeat(vehicle, ts, **parameters):
    return send_osmand_query(vehicle, lat=None, lon=None, timestamp=ts.isoformat(), **parameters)


def build_traccar_message(vehicle, ts=None, **position):
    time_text = (ts or get_past_time()).isoformat(timespec="milliseconds")
    return {
        "device": {"id": 7, "name": "Van", "uniqueId": vehicle.device_id},
        "position": {
            "protocol": "teltonika",
            "deviceTime": time_text,
            "fixTime": time_text,
            "valid": True,
            "latitude": 52.0,
            "longitude": 13.0,
            "speed": 0.0,
            "course": 0.0,
            "network": None,
            "attributes": {},
            **position,
        },
    }


def send_traccar_message(vehicle, ts=None, **position):
    response = ApiClient().post(
        "/ingest/traccar",
        build_traccar_message(vehicle, ts, **position),
        HTTP_AUTHORIZATION=f"Bearer {get_or_create_key(vehicle.fleet_id)}",
    )
    evaluate_outbox()
    return response


def list_stored_fixes():
    return [position.fix for position in Position.objects.order_by("ts")]


def get_stored_fix():
    return Position.objects.get().fix


def get_rejection(response):
    return response.status_code, response.json()["rejections"][0]["code"]
