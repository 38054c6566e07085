from typing import ClassVar

from django.db import models
from django.utils import timezone

from milepost.common.models import BaseModel
from milepost.fleets.models import Fleet

DEVICE_ID_PATTERN = r"^[A-Za-z0-9._:-]{1,64}$"
MAX_ODOMETER_KM = 10_000_000


class FuelType(models.TextChoices):
    PETROL = "petrol"
    DIESEL = "diesel"
    ELECTRIC = "electric"
    OTHER = "other"


class ActiveVehicleManager(models.Manager["Vehicle"]):
    def get_queryset(self) -> models.QuerySet["Vehicle"]:
        return super().get_queryset().filter(deleted_at=None)


class Vehicle(BaseModel):
    """What an owner configures. What the tracker reports is in `tracking.LiveState`."""

    fleet = models.ForeignKey(Fleet, on_delete=models.CASCADE, related_name="vehicles")
    name = models.CharField(max_length=60)
    plate = models.CharField(max_length=15)
    device_id = models.CharField(max_length=64)
    # Fractional, so that a limit entered in mph is exact.
    speed_limit_kmh = models.FloatField()
    allowed_schedule = models.JSONField(null=True)
    fuel_type = models.CharField(choices=FuelType, default=FuelType.PETROL)
    # The owner's latest odometer entry. The current value is `get_odometer_km`.
    entered_odometer_km = models.FloatField(default=0)
    odometer_entered_at = models.DateTimeField(default=timezone.now)
    deleted_at = models.DateTimeField(null=True)

    objects: ClassVar[ActiveVehicleManager] = ActiveVehicleManager()
    including_deleted = models.Manager["Vehicle"]()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["device_id"], condition=models.Q(deleted_at=None), name="unique_device_id"
            )
        ]
