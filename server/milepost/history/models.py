from django.db import models

from milepost.common.fields import EncryptedPointField, EncryptedTextField
from milepost.history.fields import EncryptedRouteField
from milepost.vehicles.models import Vehicle


class Period(models.Model):
    """A part of a vehicle's timeline. Only the holder of the fleet's shard lock writes these."""

    pk = models.CompositePrimaryKey("vehicle_id", "start_ts")
    vehicle = models.ForeignKey(Vehicle, on_delete=models.CASCADE, db_index=False, related_name="+")
    start_ts = models.DateTimeField()
    end_ts = models.DateTimeField()

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["vehicle", "end_ts"], name="%(class)s_by_end")]


class Trip(Period):
    distance_km = models.FloatField()
    max_speed_kmh = models.FloatField()
    start_address = EncryptedTextField()
    end_address = EncryptedTextField()
    route = EncryptedRouteField()


class Stop(Period):
    point = EncryptedPointField()
    address = EncryptedTextField()
    idle_seconds = models.FloatField()


class SignalGap(Period):
    start_point = EncryptedPointField()
    end_point = EncryptedPointField()


class VehicleDailySummary(models.Model):
    """One vehicle's activity on one of its fleet's local days. A day without any has no row."""

    pk = models.CompositePrimaryKey("vehicle_id", "date")
    vehicle = models.ForeignKey(
        Vehicle, on_delete=models.CASCADE, db_index=False, related_name="daily_summaries"
    )
    date = models.DateField()
    distance_km = models.FloatField(default=0)
    trip_count = models.IntegerField(default=0)
    driving_seconds = models.IntegerField(default=0)
    idle_seconds = models.IntegerField(default=0)
    stop_count = models.IntegerField(default=0)
    max_speed_kmh = models.FloatField(default=0)


class StaleSummaryRange(models.Model):
    """A request to rebuild the daily summaries that overlap a time range."""

    vehicle = models.ForeignKey(Vehicle, on_delete=models.CASCADE, related_name="+")
    start_ts = models.DateTimeField()
    end_ts = models.DateTimeField()
