import pytest

from milepost.common.json import MAX_BODY_BYTES
from milepost.common.json_limits import MAX_NESTING_DEPTH, MAX_VALUE_COUNT


def post_raw(client, body):
    return client.post("/fleets", body, content_type="application/json")


def test_unknown_route_has_the_error_body(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_malformed_json_is_a_400(owner_client):
    response = post_raw(owner_client, "{")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_deeply_nested_json_is_a_400(owner_client):
    assert post_raw(owner_client, "[" * 100_000).status_code == 400


def test_oversized_body_is_a_413(owner_client):
    assert post_raw(owner_client, " " * (MAX_BODY_BYTES + 1)).status_code == 413


@pytest.mark.parametrize(
    ("depth", "expected_status"), [(MAX_NESTING_DEPTH, 422), (MAX_NESTING_DEPTH + 1, 400)]
)
def test_body_over_the_nesting_limit_is_not_validated(owner_client, depth, expected_status):
    assert post_raw(owner_client, "[" * depth + "]" * depth).status_code == expected_status


def test_body_with_too_many_values_is_a_413(owner_client):
    assert owner_client.post("/fleets", {"name": [0] * MAX_VALUE_COUNT}).status_code == 413


def test_accept_header_causes_no_error(owner_client, fleet):
    path = f"/fleets/{fleet.id}/vehicle-imports/template"

    assert owner_client.get(path, HTTP_ACCEPT="text/csv").status_code == 200
