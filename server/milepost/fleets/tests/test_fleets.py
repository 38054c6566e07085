NEW_FLEET = {"name": "Couriers", "timeZone": "America/Chicago", "unit": "mi"}


def test_creator_owns_the_new_fleet(member_client, member):
    fleet = member_client.post("/fleets", NEW_FLEET).json()

    assert (fleet["role"], fleet["ownerId"]) == ("owner", str(member.id))


def test_unknown_time_zone_is_a_field_error(owner_client):
    response = owner_client.post("/fleets", {**NEW_FLEET, "timeZone": "Mars/Olympus"})

    assert list(response.json()["fieldErrors"]) == ["timeZone"]


def test_list_holds_only_the_fleets_of_the_user(member_client, fleet, owner, non_member):
    results = member_client.get("/fleets").json()["results"]

    assert [(row["id"], row["role"]) for row in results] == [(str(fleet.id), "member")]
