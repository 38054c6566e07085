from django.db import models

from milepost.vehicles.records import VehicleRecord

# The order of a vehicle's fill-ups, oldest first.
LOG_ORDER = ("date", "odometer_km", "created_at")


class FuelEntry(VehicleRecord):
    date = models.DateField()
    # kWh for an electric vehicle.
    litres = models.FloatField()
    # Three decimal places, as in the Kuwaiti dinar.
    cost = models.DecimalField(max_digits=13, decimal_places=3)
    currency = models.CharField(max_length=3)
    odometer_km = models.FloatField()
    is_full_tank = models.BooleanField(default=True)
    has_missed_fill = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["vehicle", "date"], name="fuel_by_vehicle_and_date")]
