"""Calls every operation of openapi.yaml as an owner, a member, a non-member and anonymously."""

import pytest
import yaml
from django.conf import settings

from milepost.accounts.codes import send_code
from milepost.accounts.models import CodePurpose, OneTimeCode
from milepost.accounts.sign_ins import start_sign_in
from tests.route_table import ROUTES, SUCCESS, USERS, Access, send_request


def list_operations():
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())["paths"]
    return [f"{method.upper()} {path}" for path, methods in paths.items() for method in methods]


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
