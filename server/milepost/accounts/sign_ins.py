"""Issues, rotates and revokes the tokens of a sign-in."""

from datetime import timedelta
from typing import TypedDict

from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from milepost.accounts.models import SignIn, User
from milepost.common.row_security import bypass_row_security
from milepost.realtime.events import publish_access_change

SIGN_IN_CLAIM = "sid"
GENERATION_CLAIM = "generation"
# The previous refresh token stays valid this long after the first use of the new access token, so
# that two concurrent refreshes both succeed.
ROTATION_GRACE_PERIOD = timedelta(minutes=1)


class TokenPair(TypedDict):
    access: str
    refresh: str


class SignInExpired(AuthenticationFailed):
    default_code = "sign_in_expired"
    default_detail = "Your sign-in has expired. Sign in again."


def issue_tokens(sign_in: SignIn) -> TokenPair:
    refresh = RefreshToken.for_user(sign_in.user)
    refresh[SIGN_IN_CLAIM] = str(sign_in.id)
    refresh[GENERATION_CLAIM] = sign_in.generation
    return {"access": str(refresh.access_token), "refresh": str(refresh)}


def lock_user(user: User) -> None:
    """Lock the user's row, or raise a 401 if the password has changed since `user` was read.

    A request that checked the old password therefore cannot complete after a reset.
    """
    users = User.objects.select_for_update(no_key=True).filter(id=user.id, password=user.password)
    if not users.exists():
        raise SignInExpired


def start_sign_in(user: User) -> TokenPair:
    with bypass_row_security():
        lock_user(user)
        return issue_tokens(SignIn.objects.create(user=user))


def decode_refresh_token(encoded_token: str) -> RefreshToken:
    try:
        return RefreshToken(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise SignInExpired from error


def start_grace_period(sign_in: SignIn) -> None:
    unconfirmed = SignIn.objects.filter(
        id=sign_in.id, generation=sign_in.generation, previous_token_expires_at=None
    )
    # No policy lets a user update a sign-in.
    with bypass_row_security():
        unconfirmed.update(previous_token_expires_at=timezone.now() + ROTATION_GRACE_PERIOD)


def rotate_tokens(encoded_token: str) -> TokenPair:
    """A device that lost the response can repeat the request, however much later."""
    token = decode_refresh_token(encoded_token)
    with bypass_row_security():
        sign_in = SignIn.objects.select_for_update().filter(id=token[SIGN_IN_CLAIM]).first()
        if sign_in is None:
            raise SignInExpired
        token_age = sign_in.generation - token[GENERATION_CLAIM]
        expires_at = sign_in.previous_token_expires_at
        if token_age == 0:
            sign_in.generation += 1
            sign_in.previous_token_expires_at = None
            sign_in.save()
        elif token_age > 1 or (expires_at is not None and expires_at <= timezone.now()):
            raise SignInExpired
        return issue_tokens(sign_in)


def end_sign_in(encoded_token: str) -> None:
    token = decode_refresh_token(encoded_token)
    with bypass_row_security():
        SignIn.objects.filter(id=token[SIGN_IN_CLAIM]).delete()
    publish_access_change(token["user_id"])
