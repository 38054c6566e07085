from django.db import models

from milepost.common.fields import EncryptedTextField
from milepost.common.models import BaseModel
from milepost.fleets.models import Fleet
from milepost.vehicles.models import Vehicle


class IngestKey(BaseModel):
    """Authorizes fixes for one vehicle or, without a vehicle, for every vehicle of the fleet."""

    fleet = models.ForeignKey(Fleet, on_delete=models.CASCADE, related_name="+")
    vehicle = models.ForeignKey(Vehicle, on_delete=models.CASCADE, null=True, related_name="+")
    key = EncryptedTextField()
    key_hash = models.CharField(max_length=64, unique=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["fleet", "vehicle"], nulls_distinct=False, name="unique_ingest_key"
            )
        ]
