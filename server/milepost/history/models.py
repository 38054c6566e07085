from django.db import models

from milepost.common.fields import EncryptedPointField, EncryptedTextField
from milepost.history.fields import EncryptedRouteField, EncryptedRoutePointField
from milepost.vehicles.models import Vehicle


class Period(models.Model):
    """A finished part of a vehicle's timeline. Unfinished parts are in the vehicle's rule state.

    Only the worker that holds the fleet's shard lock writes these.
    """

    pk = models.CompositePrimaryKey("vehicle_id", "emitted_ts", "start_ts")
    vehicle = models.ForeignKey(Vehicle, on_delete=models.CASCADE, db_index=False, related_name="+")
    # The time of the fix that completed the period. A replay replaces the rows of its window.
    emitted_ts = models.DateTimeField()
    start_ts = models.DateTimeField()
    end_ts = models.DateTimeField()

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["vehicle", "end_ts", "start_ts"], name="%(class)s_by_time")]


class Trip(Period):
    distance_km = models.FloatField()
    gps_distance_km = models.FloatField()
    max_speed_kmh = models.FloatField()
    start_point = EncryptedRoutePointField()
    end_point = EncryptedRoutePointField()
    start_address = EncryptedTextField()
    end_address = EncryptedTextField()


class RouteChunk(Period):
    """Simplified points. A trip's route is those that lie between its start and its end."""

    points = EncryptedRouteField()
    overview_points = EncryptedRouteField()


class Stop(Period):
    point = EncryptedPointField()
    address = EncryptedTextField()
    idle_seconds = models.FloatField()


class IdlePeriod(Period):
    pass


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

    class Meta:
        # A report reads a few days of a whole fleet.
        indexes = [models.Index(fields=["date"], name="summary_by_date")]


class StaleSummaryRange(models.Model):
    """A request to rebuild the daily summaries that overlap a time range."""

    vehicle = models.ForeignKey(Vehicle, on_delete=models.CASCADE, related_name="+")
    start_ts = models.DateTimeField()
    end_ts = models.DateTimeField()
