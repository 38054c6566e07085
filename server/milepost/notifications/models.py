from django.contrib.postgres.fields import ArrayField
from django.db import models

from milepost.accounts.models import SignIn, User
from milepost.alerts.drafts import AlertType
from milepost.common.fields import EncryptedTextField
from milepost.common.models import BaseModel
from milepost.fleets.models import Fleet
from milepost.notifications.fields import EncryptedPushTextField


def list_alert_types() -> list[str]:
    return list(AlertType.values)


class NotificationPreferences(models.Model):
    """A user without a row has these defaults. They apply in all of the user's fleets."""

    user = models.OneToOneField(
        User, on_delete=models.CASCADE, primary_key=True, related_name="notification_preferences"
    )
    enabled_types = ArrayField(models.CharField(choices=AlertType), default=list_alert_types)
    # In the time zone of the alert's fleet: start inclusive, end exclusive, both null when off.
    quiet_start = models.TimeField(null=True)
    quiet_end = models.TimeField(null=True)
    allows_unauthorized_use_when_quiet = models.BooleanField(default=False)
    is_email_enabled = models.BooleanField(default=True)


class PushToken(models.Model):
    """The push address of one signed-in device. Signing out deletes it."""

    sign_in = models.OneToOneField(
        SignIn, on_delete=models.CASCADE, primary_key=True, related_name="push_token"
    )
    token = EncryptedTextField()


class Push(BaseModel):
    """The outbox: one notification for one user, about one alert or several of one type."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    fleet = models.ForeignKey(Fleet, on_delete=models.CASCADE, related_name="+")
    type = models.CharField(choices=AlertType)
    alert_ids = ArrayField(models.UUIDField())
    text = EncryptedPushTextField()
    confirmed_at = models.DateTimeField(null=True)
    # Null once the push needs no mail.
    mail_due_at = models.DateTimeField(null=True)
    mailed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["user", "created_at"], name="push_by_user"),
            models.Index(fields=["user", "mailed_at"], name="push_by_mail_time"),
            models.Index(
                fields=["mail_due_at"],
                condition=models.Q(mail_due_at__isnull=False),
                name="push_awaiting_mail",
            ),
        ]
