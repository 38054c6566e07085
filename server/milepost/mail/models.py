from django.db import models
from django.utils import timezone

from milepost.common.fields import EncryptedField
from milepost.common.models import BaseModel
from milepost.mail.content import Message


class DeliveryStatus(models.TextChoices):
    QUEUED = "queued"
    RETRYING = "retrying"
    SENT = "sent"
    FAILED = "failed", "Not delivered"


class EncryptedMessageField(EncryptedField[Message, Message]):
    value_type = Message


class OutgoingMail(BaseModel):
    """The outbox. A row is deleted once its mail is sent or has finally failed."""

    message = EncryptedMessageField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)


class MailedModel(models.Model):
    """A record with the delivery status of its mail. Its app handles `delivery_attempted`."""

    mail_id = models.UUIDField(null=True, editable=False, db_index=True)
    delivery_status = models.CharField(choices=DeliveryStatus, default=DeliveryStatus.QUEUED)

    class Meta:
        abstract = True
