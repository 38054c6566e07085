"""The one rule that runs on the clock: a vehicle is offline when nothing arrives from it."""

from datetime import datetime, timedelta
from uuid import uuid4

from django.db import transaction
from django.db.models import Min, QuerySet
from django.utils import timezone

from milepost.alerts.drafts import AlertDetails, AlertDraft, AlertType
from milepost.alerts.services import create_alerts
from milepost.common.geometry import Point
from milepost.tracking.live_states import save_live_states
from milepost.tracking.locks import lock_shard
from milepost.tracking.models import OutboxEntry
from milepost.tracking.outbox import get_shard
from milepost.tracking.snapshot import Snapshot
from milepost.tracking.uptime import subtract_uptime
from milepost.vehicles.models import Vehicle
from milepost.vehicles.rows import VehicleRow, load_vehicle_rows

OFFLINE_AFTER = timedelta(minutes=15)


def build_offline_draft(vehicle: VehicleRow, snapshot: Snapshot, now: datetime) -> AlertDraft:
    return AlertDraft(
        id=uuid4(),
        fleet_id=vehicle.fleet_id,
        vehicle_id=vehicle.id,
        type=AlertType.DEVICE_OFFLINE,
        ts=now,
        position=Point(snapshot.lat, snapshot.lon),
        details=AlertDetails(address=snapshot.address or ""),
    )


@transaction.atomic
def mark_shard_offline(shard: int, silent: QuerySet[Vehicle]) -> None:
    lock_shard(shard)
    rows, now = load_vehicle_rows(silent), timezone.now()
    for _, live_state in rows:
        live_state.is_online = False
    save_live_states(rows)
    create_alerts(
        [
            build_offline_draft(vehicle, live_state.snapshot, now)
            for vehicle, live_state in rows
            if live_state.snapshot
        ]
    )


def mark_offline_vehicles() -> None:
    # A fix that still awaits evaluation was received, so time counts only up to the oldest one.
    oldest_pending = OutboxEntry.objects.aggregate(oldest=Min("received_at"))["oldest"]
    cutoff = subtract_uptime(oldest_pending or timezone.now(), OFFLINE_AFTER)
    if cutoff is None:
        return
    silent = Vehicle.objects.filter(
        live_state__is_online=True, live_state__last_received_at__lte=cutoff
    )
    fleet_ids = set(silent.values_list("fleet_id", flat=True))
    for shard in {get_shard(fleet_id) for fleet_id in fleet_ids}:
        shard_fleet_ids = [fleet_id for fleet_id in fleet_ids if get_shard(fleet_id) == shard]
        mark_shard_offline(shard, silent.filter(fleet_id__in=shard_fleet_ids))
