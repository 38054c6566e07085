from typing import Any
from uuid import UUID

from django.db import transaction
from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import InvalidToken
from rest_framework_simplejwt.tokens import Token

from milepost.accounts.models import SignIn, User
from milepost.accounts.sign_ins import (
    GENERATION_CLAIM,
    SIGN_IN_CLAIM,
    SignInExpired,
    start_grace_period,
)
from milepost.common.row_security import set_current_user


class SignInAuthentication(JWTAuthentication):
    """Accepts an access token whose sign-in still exists, and sets the row-level user."""

    def get_validated_token(self, raw_token: bytes) -> Token:
        try:
            return super().get_validated_token(raw_token)
        except InvalidToken as error:
            raise SignInExpired from error

    def get_user(self, validated_token: Token) -> Any:
        # The /auth/ routes have no request transaction for the row-level user to live in.
        with transaction.atomic(savepoint=False):
            set_current_user(validated_token["user_id"])
            sign_ins = SignIn.objects.select_related("user")
            sign_in = sign_ins.filter(id=validated_token[SIGN_IN_CLAIM]).first()
        if sign_in is None:
            raise SignInExpired
        is_newest_token = validated_token[GENERATION_CLAIM] == sign_in.generation
        if is_newest_token and sign_in.previous_token_expires_at is None:
            # After the commit, so that the device's concurrent requests wait for no row lock.
            transaction.on_commit(lambda: start_grace_period(sign_in), robust=True)
        return sign_in.user


class SignInScheme(SimpleJWTScheme):
    target_class = SignInAuthentication  # type: ignore[assignment]


def get_request_user(request: Request) -> User:
    """Return the user of a view that requires authentication."""
    assert isinstance(request.user, User)
    return request.user


def get_request_sign_in_id(request: Request) -> UUID:
    """Return the sign-in of a view that requires authentication."""
    assert isinstance(request.auth, Token)
    return UUID(request.auth[SIGN_IN_CLAIM])
