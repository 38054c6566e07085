from typing import Any
from uuid import UUID

from django.contrib.auth import authenticate
from django.db import IntegrityError
from rest_framework.exceptions import AuthenticationFailed

from milepost.accounts.codes import redeem_code, send_code
from milepost.accounts.models import CodePurpose, OneTimeCode, User
from milepost.accounts.passwords import confirm_password
from milepost.accounts.rate_limits import count_anonymous_mail, limit_password_failures
from milepost.accounts.sign_ins import lock_user
from milepost.common.errors import Conflict
from milepost.common.row_security import bypass_row_security
from milepost.fleets.members import leave_all_fleets
from milepost.realtime.events import publish_access_change, publish_user_change


def create_account(email: str, password: str, client_ip: str) -> User:
    count_anonymous_mail(client_ip)
    try:
        with bypass_row_security():
            user = User.objects.create_user(email, password)
            send_code(user.email, CodePurpose.VERIFICATION)
    except IntegrityError as error:
        raise Conflict("An account with this e-mail already exists.", "duplicate_email") from error
    return user


def authenticate_user(email: str, password: str, client_ip: str) -> User:
    with limit_password_failures(email, client_ip), bypass_row_security():
        user = authenticate(username=email, password=password)
        if user is None:
            raise AuthenticationFailed(
                "The e-mail or password is incorrect.", "invalid_credentials"
            )
    return user


def update_profile(user: User, fields: dict[str, Any]) -> None:
    for name, value in fields.items():
        setattr(user, name, value)
    # Saving every field could restore a password that a concurrent request has replaced.
    user.save(update_fields=list(fields))
    publish_user_change(user.id, "me")


def mark_email_verified(user_id: UUID) -> None:
    with bypass_row_security():
        User.objects.filter(id=user_id).update(is_email_verified=True)
        OneTimeCode.objects.filter(user_id=user_id, purpose=CodePurpose.VERIFICATION).delete()
    publish_user_change(user_id, "me")


def verify_email(user: User, code: str) -> None:
    if not user.is_email_verified:
        redeem_code(user.email, CodePurpose.VERIFICATION, code)
        mark_email_verified(user.id)


def resend_verification_code(user: User) -> None:
    if not user.is_email_verified:
        send_code(user.email, CodePurpose.VERIFICATION)


def delete_account(user: User, password: str, client_ip: str) -> None:
    confirm_password(user, password, client_ip, field_name="password")
    with bypass_row_security():
        lock_user(user)
        leave_all_fleets(user)
        publish_access_change(user.id)
        user.delete()
