"""Six-digit codes that are mailed to verify an address or to reset a password."""

from datetime import timedelta

from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string
from rest_framework.exceptions import ValidationError

from milepost.accounts.mails import build_password_reset_mail, build_verification_mail
from milepost.accounts.models import CodePurpose, OneTimeCode, User
from milepost.accounts.rate_limits import DAY, HOUR, RateLimit, count_attempt
from milepost.common.row_security import bypass_row_security
from milepost.mail.services import queue_mail

CODE_LENGTH = 6
MAX_FAILURE_COUNT = 5
# The mails state these durations.
CODE_LIFETIMES = {
    CodePurpose.VERIFICATION: timedelta(days=1),
    CodePurpose.PASSWORD_RESET: timedelta(hours=1),
}
# Each new code allows five more guesses, so the daily limit bounds the guesses too.
CODE_MAIL_LIMITS = [RateLimit("hourly_codes", 5, HOUR), RateLimit("daily_codes", 10, DAY)]


def send_code(email: str, purpose: CodePurpose) -> None:
    """Mail a code that replaces the previous one. An unknown `email` is only counted."""
    with bypass_row_security():
        for limit in CODE_MAIL_LIMITS:
            count_attempt(limit, f"{purpose}:{email}")
        user = User.objects.filter(email=email).first()
        if user is None:
            return
        code = get_random_string(CODE_LENGTH, "0123456789")
        expires_at = timezone.now() + CODE_LIFETIMES[purpose]
        OneTimeCode.objects.update_or_create(
            user=user,
            purpose=purpose,
            defaults={"code": code, "failure_count": 0, "expires_at": expires_at},
        )
        if purpose == CodePurpose.VERIFICATION:
            queue_mail(email, build_verification_mail(code))
        else:
            queue_mail(email, build_password_reset_mail(email, code))


def redeem_code(email: str, purpose: CodePurpose, code: str) -> User:
    """Use up the code and return its user. Call it outside a transaction, as it counts failures."""
    usable_codes = OneTimeCode.objects.filter(
        user__email=email,
        purpose=purpose,
        expires_at__gt=timezone.now(),
        failure_count__lt=MAX_FAILURE_COUNT,
    )
    with bypass_row_security():
        stored_code = usable_codes.select_for_update(of=["self"]).first()
        if stored_code is not None:
            if constant_time_compare(stored_code.code, code):
                stored_code.delete()
                return stored_code.user
            stored_code.failure_count += 1
            stored_code.save(update_fields=["failure_count"])
    raise ValidationError({"code": "This code is wrong or has expired. Check it or get a new one."})
