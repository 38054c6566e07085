from django.db import models
from django.utils import timezone

from milepost.accounts.models import User
from milepost.common.fields import EncryptedTextField
from milepost.mail.models import MailedModel


class TicketStatus(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"


class Ticket(MailedModel):
    number = models.BigAutoField(primary_key=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    subject = EncryptedTextField()
    message = EncryptedTextField()
    status = models.CharField(choices=TicketStatus, default=TicketStatus.OPEN)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    def __str__(self) -> str:
        return f"Ticket {self.number}"
