"""Calls every operation of openapi.yaml as an owner, a member, a non-member and anonymously."""

import pytest
import yaml
from django.conf import settings
from django.core.files.uploadedfile import SimpleUploadedFile

from milepost.accounts.codes import send_code
from milepost.accounts.models import CodePurpose, OneTimeCode
from milepost.accounts.sign_ins import start_sign_in
from milepost.alerts.tests.factories import AlertFactory
from milepost.fleets.invitations import create_invitation
from milepost.fuel.tests.factories import FuelEntryFactory
from milepost.geofences.tests.factories import GeofenceFactory
from milepost.maintenance.tests.factories import MaintenancePlanFactory, ServiceRecordFactory
from milepost.testing.factories import MembershipFactory
from tests.route_table import ROUTES, SUCCESS, USERS, Access

UPLOAD_OPERATION = "POST /fleets/{fleetId}/vehicle-imports"
IMPORT_FILE = b"name,plate,deviceId,speedLimitKmh\nVan 1,IL 1,IMPORTED,80\n"


def list_operations():
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())["paths"]
    return [f"{method.upper()} {path}" for path, methods in paths.items() for method in methods]


def send_request(client, operation, values):
    def fill_in(fields):
        return {
            name: value.format_map(values) if isinstance(value, str) else value
            for name, value in (fields or {}).items()
        }

    route = ROUTES[operation]
    method, path = operation.format_map(values).split()
    if operation == UPLOAD_OPERATION:
        body = {"file": SimpleUploadedFile("vehicles.csv", IMPORT_FILE)}
        return client.post(path, body, format="multipart")
    if method == "GET":
        return client.get(path, fill_in(route.query))
    return getattr(client, method.lower())(path, fill_in(route.body))


@pytest.fixture
def record_ids(fleet, vehicle, owner, owner_client, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    plan = MaintenancePlanFactory(vehicle=vehicle)
    invitation = create_invitation(owner, fleet_id=fleet.id, email="ada@example.com", role="member")
    upload = send_request(owner_client, UPLOAD_OPERATION, {"fleetId": fleet.id})
    return {
        "fleetId": fleet.id,
        "vehicleId": vehicle.id,
        "memberId": MembershipFactory(fleet=fleet, role="member").id,
        "inviteId": invitation.id,
        "importId": upload.json()["id"],
        "geofenceId": GeofenceFactory(fleet=fleet).id,
        "alertId": AlertFactory(vehicle=vehicle).id,
        "entryId": FuelEntryFactory(vehicle=vehicle, odometer_km=1000).id,
        "planId": plan.id,
        "recordId": ServiceRecordFactory(plan=plan).id,
    }


@pytest.fixture
def values(record_ids, owner):
    send_code(owner.email, CodePurpose.PASSWORD_RESET)
    return {
        **record_ids,
        "email": owner.email,
        "resetCode": OneTimeCode.objects.get().code,
        "refreshToken": start_sign_in(owner)["refresh"],
        "ingestKey": "unknown",
    }


def test_table_lists_exactly_the_operations_of_the_openapi_file():
    assert set(ROUTES) == set(list_operations())


@pytest.mark.parametrize("caller", Access._fields)
@pytest.mark.parametrize("operation", ROUTES)
def test_operation_answers_each_caller_as_its_access_rule_says(request, values, operation, caller):
    client = request.getfixturevalue(f"{caller}_client")

    response = send_request(client, operation, values)

    status = SUCCESS if response.status_code in range(200, 300) else response.status_code
    assert status == getattr(ROUTES[operation].access, caller), response.text


@pytest.mark.parametrize("operation", [name for name in ROUTES if ROUTES[name].access == USERS])
def test_response_to_a_non_member_holds_no_record_of_the_fleet(
    non_member_client, record_ids, operation
):
    response = send_request(non_member_client, operation, record_ids)

    assert [name for name, value in record_ids.items() if str(value) in response.text] == []
