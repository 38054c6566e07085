from uuid import UUID

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework.exceptions import ValidationError

from milepost.accounts.codes import redeem_code, send_code
from milepost.accounts.mails import build_password_changed_mail
from milepost.accounts.models import CodePurpose, OneTimeCode, User
from milepost.accounts.rate_limits import (
    HOUR,
    RateLimit,
    count_anonymous_mail,
    count_attempt,
    limit_password_failures,
)
from milepost.accounts.sign_ins import lock_user
from milepost.common.row_security import bypass_row_security
from milepost.ingest.models import IngestKey
from milepost.mail.services import queue_mail
from milepost.realtime.events import publish_access_change

# Each change sends a mail.
PASSWORD_CHANGE_LIMIT = RateLimit("password_changes", 5, HOUR)


def validate_new_password(password: str, email: str, field_name: str) -> None:
    try:
        validate_password(password, User(email=email))
    except DjangoValidationError as error:
        raise ValidationError({field_name: error.messages}) from error


def confirm_password(user: User, password: str, client_ip: str, *, field_name: str) -> None:
    """Raise a field error unless `password` is the user's. A failure counts as a failed sign-in."""
    with limit_password_failures(user.email, client_ip), bypass_row_security():
        if not user.check_password(password):
            raise ValidationError({field_name: "This password is incorrect."})


def replace_password(user: User, password: str, kept_sign_in_ids: list[UUID]) -> None:
    user.set_password(password)
    user.save(update_fields=["password"])
    user.sign_ins.exclude(id__in=kept_sign_in_ids).delete()
    OneTimeCode.objects.filter(user=user, purpose=CodePurpose.PASSWORD_RESET).delete()
    publish_access_change(user.id)


def change_password(
    user: User, current_password: str, new_password: str, *, sign_in_id: UUID, client_ip: str
) -> None:
    validate_new_password(new_password, user.email, "newPassword")
    confirm_password(user, current_password, client_ip, field_name="currentPassword")
    with bypass_row_security():
        lock_user(user)
        count_attempt(PASSWORD_CHANGE_LIMIT, user.id)
        replace_password(user, new_password, kept_sign_in_ids=[sign_in_id])
        queue_mail(user.email, build_password_changed_mail(has_revoked_keys=False))


def request_password_reset(email: str, client_ip: str) -> None:
    count_anonymous_mail(client_ip)
    send_code(email, CodePurpose.PASSWORD_RESET)


def revoke_gateway_keys(user: User) -> bool:
    """Delete the fleet-wide ingest keys of the user's fleets, and return whether one existed."""
    deleted_count, _ = IngestKey.objects.filter(
        fleet__memberships__user=user, vehicle=None
    ).delete()
    return deleted_count > 0


def reset_password(email: str, code: str, password: str) -> User:
    user = redeem_code(email, CodePurpose.PASSWORD_RESET, code)
    with bypass_row_security():
        replace_password(user, password, kept_sign_in_ids=[])
        # Someone else may have registered an unverified address. They could not invite anyone, so
        # a gateway key is the only access to vehicles added later that would outlast the reset.
        has_revoked_keys = not user.is_email_verified and revoke_gateway_keys(user)
        user.is_email_verified = True
        user.save(update_fields=["is_email_verified"])
        queue_mail(user.email, build_password_changed_mail(has_revoked_keys))
    return user
