from milepost.testing.trackers import build_fix, get_past_time, send_fixes


def get_positions(client, vehicle, days):
    time_range = {"from": get_past_time(days=days), "to": get_past_time()}
    return client.get(f"/vehicles/{vehicle.id}/positions", time_range)


def test_pages_hold_every_position_in_order(member_client, vehicle, monkeypatch):
    monkeypatch.setattr("milepost.tracking.views.POSITION_PAGE_SIZE", 2)
    send_fixes(vehicle, [build_fix(vehicle, get_past_time(hours=n), heading=n) for n in (1, 2, 3)])

    first_page = get_positions(member_client, vehicle, days=1).json()
    last_page = member_client.get(first_page["next"]).json()

    assert [row["heading"] for row in first_page["results"] + last_page["results"]] == [3, 2, 1]
    assert last_page["next"] is None


def test_range_over_31_days_is_a_422(member_client, vehicle):
    response = get_positions(member_client, vehicle, days=32)

    assert response.json()["fieldErrors"] == {"to": ["Choose a range of at most 31 days."]}
