from django.contrib.auth import authenticate
from django.db import IntegrityError
from rest_framework.exceptions import AuthenticationFailed

from milepost.accounts.models import User
from milepost.common.errors import Conflict
from milepost.common.row_security import bypass_row_security


def create_account(email: str, password: str) -> User:
    try:
        with bypass_row_security():
            return User.objects.create_user(email, password)
    except IntegrityError as error:
        raise Conflict("An account with this e-mail already exists.", "duplicate_email") from error


def authenticate_user(email: str, password: str) -> User:
    with bypass_row_security():
        user = authenticate(username=email, password=password)
    if user is None:
        raise AuthenticationFailed("The e-mail or password is incorrect.", "invalid_credentials")
    return user
