from milepost.common.json import MAX_BODY_BYTES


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
