from django.test import TestCase
from rest_framework.test import APIClient

from milepost.accounts.sign_ins import start_sign_in
from milepost.common.row_security import OWNER_ROLE, USER_ID_SETTING, set_transaction_setting


class ApiClient(APIClient):
    """Ends each request as a commit would, although the test's transaction stays open."""

    def request(self, **request):
        with TestCase.captureOnCommitCallbacks(execute=True):
            response = super().request(**request)
        set_transaction_setting("role", OWNER_ROLE)
        set_transaction_setting(USER_ID_SETTING, "")
        return response


def create_client(user):
    client = ApiClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_sign_in(user)['access']}")
    return client
