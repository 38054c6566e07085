from datetime import timedelta

from django.db import transaction
from django.db.models import Min
from django.utils import timezone

from milepost.tracking.evaluation import save_live_states
from milepost.tracking.models import LiveState, OutboxEntry
from milepost.tracking.outbox import get_shard, lock_shard
from milepost.tracking.uptime import subtract_uptime

OFFLINE_AFTER = timedelta(minutes=15)


def mark_offline_vehicles() -> None:
    # A fix that still awaits evaluation was received, so time counts only up to the oldest one.
    oldest_pending = OutboxEntry.objects.aggregate(oldest=Min("received_at"))["oldest"]
    cutoff = subtract_uptime(oldest_pending or timezone.now(), OFFLINE_AFTER)
    if cutoff is None:
        return
    silent = LiveState.objects.filter(
        is_online=True, last_received_at__lte=cutoff, vehicle__deleted_at=None
    )
    fleet_ids = set(silent.values_list("vehicle__fleet_id", flat=True))
    for shard in {get_shard(fleet_id) for fleet_id in fleet_ids}:
        shard_fleet_ids = [fleet_id for fleet_id in fleet_ids if get_shard(fleet_id) == shard]
        with transaction.atomic():
            lock_shard(shard)
            live_states = list(
                silent.filter(vehicle__fleet_id__in=shard_fleet_ids).select_related("vehicle")
            )
            for live_state in live_states:
                live_state.is_online = False
            save_live_states(live_states)
