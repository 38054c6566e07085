"""No input causes a server error. Each example starts from a valid message and replaces fields."""

import json
from urllib.parse import urlencode

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from milepost.ingest.keys import get_or_create_key
from milepost.ingest.tests.senders import FORM_CONTENT_TYPE, build_traccar_message
from milepost.ingest.tracker_schema import OSMAND_PROPERTIES
from milepost.testing.trackers import build_fix, get_past_time

shares_fixtures = settings(suppress_health_check=list(HealthCheck), max_examples=100)

offsets = st.sampled_from(["", "Z", "+23:59", "-23:59"])
timestamps = st.builds(lambda ts, offset: ts.isoformat() + offset, st.datetimes(), offsets)
scalars = st.one_of(
    st.none(), st.booleans(), st.integers(), st.just(10**400), st.floats(), st.text(), timestamps
)
values = scalars | st.lists(scalars, max_size=2) | st.dictionaries(st.text(), scalars, max_size=2)


def generate_overrides(*names):
    return st.dictionaries(st.sampled_from(names), values, max_size=2)


@pytest.fixture
def post_body(anonymous_client, vehicle):
    key = get_or_create_key(vehicle.fleet_id)

    def send_request(path, body, content_type="application/json"):
        headers = {"Authorization": f"Bearer {key}"}
        return anonymous_client.post(
            path.format(key=key), body, content_type=content_type, headers=headers
        )

    return send_request


@shares_fixtures
@given(
    generate_overrides(
        "deviceId", "ts", "lat", "lon", "speedKmh", "heading", "ignition", "odometerKm"
    )
)
def test_json_route_accepts_or_rejects_any_fix(post_body, vehicle, overrides):
    response = post_body("/ingest", json.dumps(build_fix(vehicle) | overrides))

    assert response.status_code in (200, 400, 422)


@shares_fixtures
@given(generate_overrides(*OSMAND_PROPERTIES))
def test_osmand_form_is_always_a_200(post_body, vehicle, overrides):
    form = urlencode({"id": vehicle.device_id, "lat": 52, "lon": 13} | overrides)

    assert post_body("/ingest/osmand/{key}", form, FORM_CONTENT_TYPE).status_code == 200


@shares_fixtures
@given(
    generate_overrides("timestamp", "coords", "odometer"),
    generate_overrides("latitude", "longitude", "speed", "heading"),
)
def test_osmand_json_is_always_a_200(post_body, vehicle, location_overrides, coordinate_overrides):
    coordinates = {"latitude": 52, "longitude": 13} | coordinate_overrides
    location = {"timestamp": get_past_time().isoformat(), "coords": coordinates}
    body = {"device_id": vehicle.device_id, "location": location | location_overrides}

    assert post_body("/ingest/osmand/{key}", json.dumps(body)).status_code == 200


@shares_fixtures
@given(
    generate_overrides("fixTime", "deviceTime", "valid", "latitude", "speed", "attributes"),
    generate_overrides("ignition", "odometer"),
)
def test_traccar_message_is_always_a_200(post_body, vehicle, overrides, attributes):
    body = build_traccar_message(vehicle, **{"attributes": attributes} | overrides)

    assert post_body("/ingest/traccar", json.dumps(body)).status_code == 200


@shares_fixtures
@given(st.sampled_from(["/ingest/osmand/{key}", "/ingest/traccar"]), st.binary())
def test_any_bytes_are_a_200_on_an_adapter(post_body, path, body):
    assert post_body(path, body).status_code == 200
