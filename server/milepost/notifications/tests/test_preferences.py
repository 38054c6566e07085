from datetime import time

import pytest

from milepost.accounts.sign_ins import start_sign_in
from milepost.notifications.models import PushToken
from milepost.notifications.services import register_push_token
from milepost.notifications.tests.factories import PreferencesFactory

PATH = "/notification-preferences"


def test_defaults_enable_every_type_and_email(member_client):
    assert member_client.get(PATH).json() == {
        "enabledTypes": [
            "overspeed",
            "unauthorized_use",
            "maintenance_due",
            "geofence_enter",
            "geofence_exit",
            "device_offline",
        ],
        "quietStart": None,
        "quietEnd": None,
        "allowsUnauthorizedUseWhenQuiet": False,
        "isEmailEnabled": True,
    }


def test_update_keeps_the_other_fields(member_client):
    member_client.patch(PATH, {"quietStart": "22:00", "quietEnd": "07:00"})

    member_client.patch(PATH, {"enabledTypes": ["overspeed"]})

    body = member_client.get(PATH).json()
    assert (body["quietStart"], body["enabledTypes"]) == ("22:00", ["overspeed"])


def test_update_does_not_change_another_member(owner_client, member_client):
    member_client.patch(PATH, {"isEmailEnabled": False})

    assert owner_client.get(PATH).json()["isEmailEnabled"] is True


def test_one_end_of_existing_quiet_hours_can_change(member, member_client):
    PreferencesFactory(user=member, quiet_start=time(22), quiet_end=time(7))

    assert member_client.patch(PATH, {"quietEnd": "06:30"}).json()["quietEnd"] == "06:30"


@pytest.mark.parametrize(
    ("body", "expected_errors"),
    [
        ({"quietStart": "22:00"}, {"quietEnd": ["Set both a start and an end."]}),
        ({"quietEnd": "07:00"}, {"quietStart": ["Set both a start and an end."]}),
        (
            {"quietStart": "07:00", "quietEnd": "07:00"},
            {"quietEnd": ["The end must differ from the start."]},
        ),
    ],
)
def test_invalid_quiet_hours_get_a_field_error(member_client, body, expected_errors):
    assert member_client.patch(PATH, body).json()["fieldErrors"] == expected_errors


@pytest.mark.parametrize(
    "body", [{"enabledTypes": ["speeding"]}, {"quietStart": "25:00", "quietEnd": "07:00"}, []]
)
def test_malformed_preferences_are_refused(member_client, body):
    assert member_client.patch(PATH, body).status_code == 422


def test_anonymous_request_is_refused(anonymous_client):
    assert anonymous_client.get(PATH).status_code == 401


def test_new_token_replaces_the_token_of_the_same_sign_in(member_client):
    member_client.put("/push-token", {"token": "first"})

    member_client.put("/push-token", {"token": "second"})

    assert PushToken.objects.get().token == "second"


def test_sign_out_deletes_the_token(member, anonymous_client):
    tokens = start_sign_in(member)
    register_push_token(member.sign_ins.get().id, "first")

    anonymous_client.post("/auth/logout", {"refresh": tokens["refresh"]})

    assert PushToken.objects.count() == 0
