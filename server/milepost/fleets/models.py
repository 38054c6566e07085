from django.db import models
from django.utils import timezone

from milepost.accounts.models import User
from milepost.common.models import BaseModel
from milepost.common.units import DistanceUnit
from milepost.mail.models import MailedModel


class Role(models.TextChoices):
    OWNER = "owner"
    MEMBER = "member"


class Fleet(BaseModel):
    name = models.CharField(max_length=60)
    time_zone = models.CharField(max_length=64)
    unit = models.CharField(choices=DistanceUnit)


class Membership(BaseModel):
    """An active member of a fleet. The row-level policies read this table."""

    fleet = models.ForeignKey(Fleet, on_delete=models.CASCADE, related_name="memberships")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="memberships")
    role = models.CharField(choices=Role)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["fleet", "user"], name="unique_membership")]


class Invitation(BaseModel, MailedModel):
    """An offer of a membership to whoever controls `email`. Accepting it deletes the row."""

    fleet = models.ForeignKey(Fleet, on_delete=models.CASCADE, related_name="invitations")
    email = models.EmailField(db_index=True)
    role = models.CharField(choices=Role)
    inviter = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["fleet", "email"], name="unique_invitation")]

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= timezone.now()
