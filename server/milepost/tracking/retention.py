"""The nightly deletion of expired data. Trips, stops and their routes outlive positions."""

from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from milepost.fleets.models import Fleet
from milepost.rules.engine import get_interval_start
from milepost.tracking.models import Checkpoint, Position, UptimePeriod
from milepost.tracking.partitions import drop_partitions, get_retention_cutoff
from milepost.vehicles.models import Vehicle

DELETED_VEHICLE_RETENTION = timedelta(days=30)
UPTIME_RETENTION = timedelta(days=90)


def delete_old_positions(now: datetime) -> None:
    # A replay reads whole checkpoint intervals.
    cutoff = get_interval_start(get_retention_cutoff(now))
    drop_partitions(cutoff)
    # Each statement then reads one range of the primary key.
    for vehicle_id in Vehicle.including_deleted.values_list("id", flat=True):
        Position.objects.filter(vehicle_id=vehicle_id, ts__lt=cutoff).delete()
        Checkpoint.objects.filter(vehicle_id=vehicle_id, ts__lt=cutoff).delete()


def purge_deleted_vehicles(now: datetime) -> None:
    for vehicle in Vehicle.including_deleted.filter(
        deleted_at__lte=now - DELETED_VEHICLE_RETENTION
    ):
        with transaction.atomic():
            Position.objects.filter(vehicle=vehicle).delete()
            vehicle.delete()
    # A fleet loses its last member only when it is deleted.
    Fleet.objects.filter(memberships=None, vehicles=None).delete()


def delete_expired_data() -> None:
    now = timezone.now()
    purge_deleted_vehicles(now)
    delete_old_positions(now)
    UptimePeriod.objects.filter(ended_at__lt=now - UPTIME_RETENTION).delete()
