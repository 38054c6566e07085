"""Evaluates one batch of a shard, in the transaction that removes it from the outbox."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from django.db import transaction

from milepost.realtime.events import publish_fleet_event
from milepost.tracking.models import LiveState
from milepost.tracking.outbox import claim_entries, try_lock_shard
from milepost.tracking.responses import LiveVehicle, build_live_vehicle
from milepost.tracking.selectors import get_live_state
from milepost.tracking.snapshot import advance_snapshot
from milepost.vehicles.selectors import list_vehicles

LIVE_STATE_FIELDS = [field.name for field in LiveState._meta.fields if not field.primary_key]


def save_live_states(live_states: Collection[LiveState]) -> None:
    # An upsert is 25 times faster than bulk_update.
    LiveState.objects.bulk_create(
        live_states,
        update_conflicts=True,
        unique_fields=["vehicle"],
        update_fields=LIVE_STATE_FIELDS,
    )
    payloads_by_fleet: defaultdict[UUID, list[LiveVehicle]] = defaultdict(list)
    for live_state in live_states:
        vehicle = live_state.vehicle
        payloads_by_fleet[vehicle.fleet_id].append(build_live_vehicle(vehicle, live_state))
    for fleet_id, payloads in payloads_by_fleet.items():
        publish_fleet_event(fleet_id, "position", payloads)


@transaction.atomic
def evaluate_batch(shard: int) -> bool:
    """Evaluate the shard's next batch. Return False if another worker holds the shard."""
    if not try_lock_shard(shard):
        return False
    entries = claim_entries(shard)
    vehicle_ids = {upload.vehicle_id for entry in entries for upload in entry.uploads}
    live_states = {
        vehicle.id: get_live_state(vehicle)
        for vehicle in list_vehicles().filter(id__in=vehicle_ids)
    }
    for entry in entries:
        for upload in entry.uploads:
            live_state = live_states.get(upload.vehicle_id)
            if live_state is None:
                continue
            if upload.rejection_code:
                live_state.last_rejection_code = upload.rejection_code
                live_state.last_rejection_at = entry.received_at
            for fix in upload.fixes:
                live_state.snapshot = advance_snapshot(live_state.snapshot, fix)
            if upload.fixes or not upload.rejection_code:
                live_state.is_online = True
                live_state.last_received_at = entry.received_at
    save_live_states(live_states.values())
    return True
