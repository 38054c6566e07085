from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.utils import timezone

from milepost.common.fields import EncryptedTextField
from milepost.common.models import BaseModel
from milepost.common.units import ConsumptionUnit, DistanceUnit, VolumeUnit


def normalize_email(email: str) -> str:
    return email.strip().lower()


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalize_email(username or ""))

    def create_user(self, email: str, password: str, **fields: object) -> "User":
        user = self.model(email=normalize_email(email), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)


class User(BaseModel, AbstractBaseUser, PermissionsMixin):
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=60, blank=True)
    is_email_verified = models.BooleanField(default=False)
    is_staff = models.BooleanField(default=False)
    # A blank unit means the default that follows from the fleet's distance unit.
    distance_unit = models.CharField(choices=DistanceUnit, blank=True)
    volume_unit = models.CharField(choices=VolumeUnit, blank=True)
    consumption_unit = models.CharField(choices=ConsumptionUnit, blank=True)

    objects = UserManager()

    USERNAME_FIELD = "email"


class SignIn(BaseModel):
    """One signed-in device. Deleting the row invalidates its access and refresh tokens at once."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sign_ins")
    # Counts refresh token rotations. A refresh token carries the generation that issued it.
    generation = models.PositiveIntegerField(default=0)
    rotated_at = models.DateTimeField(auto_now=True)
    # Null from a rotation until a request proves that the device received the new tokens.
    previous_token_expires_at = models.DateTimeField(null=True, default=timezone.now)


class CodePurpose(models.TextChoices):
    VERIFICATION = "verification"
    PASSWORD_RESET = "password_reset"


class OneTimeCode(BaseModel):
    """A mailed code that proves control of the user's address."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    purpose = models.CharField(choices=CodePurpose)
    code = EncryptedTextField()
    failure_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "purpose"], name="unique_code")]


class AttemptCounter(models.Model):
    """The attempts of one subject in the current window of one rate limit."""

    key = models.CharField(primary_key=True, max_length=64)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()
