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
