import uuid

from django.db import models

from milepost.common.fields import EncryptedTextField
from milepost.common.models import BaseModel
from milepost.fleets.models import Fleet
from milepost.geofences.fields import EncryptedShapeField
from milepost.vehicles.models import Vehicle


class Geofence(BaseModel):
    """Write through `geofences.services`, which maintains the times and the fleet's revision.

    The present shape applies to a vehicle since its `Assignment.applies_since`, or else since
    `all_vehicles_since`. Editing the shape moves all of these times to the time of the edit.
    """

    fleet = models.ForeignKey(Fleet, on_delete=models.CASCADE, related_name="geofences")
    name = EncryptedTextField()
    shape = EncryptedShapeField()
    # Null unless the geofence applies to all vehicles, including those added later.
    all_vehicles_since = models.DateTimeField(null=True)
    alert_on_enter = models.BooleanField(default=True)
    alert_on_exit = models.BooleanField(default=True)

    @property
    def applies_to_all_vehicles(self) -> bool:
        return self.all_vehicles_since is not None


class Assignment(models.Model):
    """A chosen vehicle. It outlives a switch to all vehicles, so that its state is not reset."""

    pk = models.CompositePrimaryKey("geofence_id", "vehicle_id")
    geofence = models.ForeignKey(
        Geofence, on_delete=models.CASCADE, db_index=False, related_name="assignments"
    )
    vehicle = models.ForeignKey(Vehicle, on_delete=models.CASCADE, related_name="+")
    applies_since = models.DateTimeField()


class Revision(models.Model):
    """Changes with each write to a fleet's geofences, which invalidates its cached index."""

    fleet = models.OneToOneField(
        Fleet, on_delete=models.CASCADE, primary_key=True, related_name="+"
    )
    token = models.UUIDField(default=uuid.uuid4)
