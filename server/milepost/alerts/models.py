from django.db import models

from milepost.accounts.models import User
from milepost.alerts.drafts import AlertType
from milepost.alerts.fields import EncryptedAlertDetailsField
from milepost.common.fields import EncryptedPointField
from milepost.common.models import BaseModel
from milepost.fleets.models import Fleet
from milepost.vehicles.models import Vehicle


class Alert(BaseModel):
    """`ts` is when the event happened. `created_at` is when the server learned of it."""

    # The indexes in Meta start with these columns.
    fleet = models.ForeignKey(
        Fleet, on_delete=models.CASCADE, related_name="alerts", db_index=False
    )
    vehicle = models.ForeignKey(
        Vehicle, on_delete=models.CASCADE, related_name="alerts", db_index=False
    )
    type = models.CharField(choices=AlertType)
    ts = models.DateTimeField()
    position = EncryptedPointField(null=True)
    value = models.FloatField(null=True)
    # Not a foreign key, so that an alert outlives its geofence.
    geofence_id = models.UUIDField(null=True)
    details = EncryptedAlertDetailsField()
    # When the tracker of a device_offline alert reported again.
    resolved_at = models.DateTimeField(null=True)
    # Stays set when the user in `acknowledged_by` is deleted.
    acknowledged_at = models.DateTimeField(null=True)
    acknowledged_by = models.ForeignKey(
        User, on_delete=models.SET_NULL, null=True, related_name="+"
    )

    class Meta:
        indexes = [
            models.Index(fields=["fleet", "-ts", "-id"], name="alert_fleet_feed"),
            models.Index(fields=["fleet", "type", "-ts", "-id"], name="alert_type_feed"),
            models.Index(fields=["vehicle", "-ts", "-id"], name="alert_vehicle_feed"),
            models.Index(
                fields=["fleet", "-ts", "-id"],
                condition=models.Q(acknowledged_at=None),
                name="alert_unacknowledged_feed",
            ),
            models.Index(
                fields=["vehicle"],
                condition=models.Q(type=AlertType.DEVICE_OFFLINE, resolved_at=None),
                name="alert_unresolved_offline",
            ),
        ]
