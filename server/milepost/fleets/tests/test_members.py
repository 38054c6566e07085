from milepost.fleets.models import Invitation
from milepost.testing.factories import MembershipFactory


def build_member_path(user):
    return f"/members/{user.memberships.get().id}"


def test_list_shows_each_member_with_their_role(member_client, fleet, member, owner, non_member):
    results = member_client.get("/members", {"fleetId": fleet.id}).json()["results"]

    roles = {row["email"]: row["role"] for row in results}
    assert roles == {owner.email: "owner", member.email: "member"}


def test_unfiltered_list_holds_the_members_of_the_users_fleets(
    member_client, member, owner, non_member
):
    results = member_client.get("/members").json()["results"]

    assert {row["email"] for row in results} == {owner.email, member.email}


def test_promoted_member_can_use_owner_routes(owner_client, member_client, member, fleet):
    owner_client.patch(build_member_path(member), {"role": "owner"})

    assert member_client.patch(f"/fleets/{fleet.id}", {"name": "Mine"}).status_code == 200


def test_member_cannot_promote_themselves(member_client, member):
    assert member_client.patch(build_member_path(member), {"role": "owner"}).status_code == 403


def test_owner_steps_down_if_another_owner_remains(owner_client, owner, fleet):
    MembershipFactory(fleet=fleet)

    owner_client.patch(build_member_path(owner), {"role": "member"})

    assert owner_client.get(f"/fleets/{fleet.id}").json()["role"] == "member"


def test_sole_owner_cannot_step_down(owner_client, owner, member):
    response = owner_client.patch(build_member_path(owner), {"role": "member"})

    assert (response.status_code, response.json()["code"]) == (409, "sole_owner")


def test_sole_owner_cannot_leave(owner_client, owner, member):
    assert owner_client.delete(build_member_path(owner)).status_code == 409


def test_member_leaves(member_client, member, owner):
    member_client.delete(build_member_path(member))

    assert member_client.get("/fleets").json()["results"] == []


def test_removed_member_loses_access_with_the_same_token(
    owner_client, member_client, member, vehicle
):
    owner_client.delete(build_member_path(member))

    assert member_client.get(f"/vehicles/{vehicle.id}").status_code == 404


def test_removing_an_owner_revokes_the_invitations_they_sent(owner_client, owner, fleet):
    MembershipFactory(fleet=fleet)
    owner_client.post("/invites", {"fleetId": fleet.id, "email": "ada@example.com"})

    owner_client.delete(build_member_path(owner))

    assert Invitation.objects.count() == 0
