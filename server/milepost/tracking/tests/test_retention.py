from datetime import timedelta

import pytest
import time_machine
from dateutil.relativedelta import relativedelta
from django.db import connection
from django.utils import timezone

from milepost.fleets.models import Fleet
from milepost.history.models import Stop, Trip
from milepost.testing.trackers import get_past_time
from milepost.tracking.models import Checkpoint, Position, UptimePeriod
from milepost.tracking.tasks import apply_retention
from milepost.tracking.tests.uploads import start_past_track, upload_fixes
from milepost.vehicles.models import Vehicle


def upload_two_trips(vehicle, **age):
    track = start_past_track(**age).drive(100).park(400).drive(100).park(400)
    upload_fixes(vehicle, track.fixes)
    return track


def apply_retention_at(now):
    with time_machine.travel(now):
        apply_retention()


@pytest.mark.parametrize(("margin_hours", "expected_counts"), [(-96, (100, 1)), (96, (0, 0))])
def test_positions_expire_after_13_months(vehicle, margin_hours, expected_counts):
    track = upload_two_trips(vehicle)

    apply_retention_at(track.ts + relativedelta(months=13, hours=margin_hours))

    assert (Position.objects.count(), Checkpoint.objects.count()) == expected_counts


def test_trips_and_stops_outlive_their_positions(vehicle):
    track = upload_two_trips(vehicle)

    apply_retention_at(track.ts + relativedelta(months=15))

    assert (Trip.objects.count(), Stop.objects.count()) == (2, 1)


def test_expired_partition_is_dropped(db):
    now = timezone.now()

    apply_retention_at(now + relativedelta(months=14))

    tables = {table.name for table in connection.introspection.get_table_list(connection.cursor())}
    months = [now, now + relativedelta(months=1)]
    assert [f"tracking_position_{month:%Y_%m}" in tables for month in months] == [False, True]


@pytest.mark.parametrize(("deleted_days", "expected_counts"), [(29, (1, 100, 2)), (30, (0, 0, 0))])
def test_deleted_vehicle_is_purged_after_30_days(vehicle, deleted_days, expected_counts):
    upload_two_trips(vehicle)
    Vehicle.objects.update(deleted_at=get_past_time(days=deleted_days))

    apply_retention()

    counts = (Vehicle.including_deleted.count(), Position.objects.count(), Trip.objects.count())
    assert counts == expected_counts


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(29, 1), (31, 0)])
def test_deleted_fleet_is_purged_with_its_last_vehicle(
    owner_client, vehicle, elapsed_days, expected_count
):
    owner_client.delete(f"/fleets/{vehicle.fleet_id}")

    apply_retention_at(timezone.now() + timedelta(days=elapsed_days))

    assert Fleet.objects.count() == expected_count


def test_fleet_with_a_member_and_no_vehicles_stays(owner):
    apply_retention()

    assert Fleet.objects.count() == 1


def test_old_uptime_periods_are_deleted(db):
    for days in (91, 89):
        ended_at = get_past_time(days=days)
        UptimePeriod.objects.create(started_at=ended_at - timedelta(hours=1), ended_at=ended_at)

    apply_retention()

    assert UptimePeriod.objects.count() == 1
