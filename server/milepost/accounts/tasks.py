from datetime import timedelta

from celery import shared_task
from django.core.management import call_command
from django.utils import timezone
from rest_framework_simplejwt.settings import api_settings

from milepost.accounts.models import AttemptCounter, OneTimeCode, SignIn
from milepost.fleets.models import Invitation

# An owner can still see and resend an expired invitation for this long.
EXPIRED_INVITATION_RETENTION = timedelta(days=30)


@shared_task
def delete_expired_records() -> None:
    now = timezone.now()
    SignIn.objects.filter(rotated_at__lt=now - api_settings.REFRESH_TOKEN_LIFETIME).delete()
    OneTimeCode.objects.filter(expires_at__lt=now).delete()
    AttemptCounter.objects.filter(expires_at__lt=now).delete()
    Invitation.objects.filter(expires_at__lt=now - EXPIRED_INVITATION_RETENTION).delete()
    call_command("clearsessions")
