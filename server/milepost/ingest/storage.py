"""Stores many ingest requests in one transaction: their positions and their outbox entries."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from milepost.common.binary_protocol import use_binary_protocol
from milepost.common.row_security import bypass_row_security
from milepost.ingest.heartbeats import LastKnown, build_stationary_fix, load_last_known
from milepost.ingest.models import IngestKey
from milepost.ingest.validation import Message
from milepost.tracking.fixes import Fix, RejectionCode, VehicleUpload
from milepost.tracking.models import OutboxEntry, Position
from milepost.tracking.outbox import get_shard
from milepost.vehicles.models import Vehicle


class IngestRequest(NamedTuple):
    key_hash: str
    messages: list[Message]


class Scope(NamedTuple):
    """A vehicle, or a whole fleet when `vehicle_id` is None."""

    fleet_id: UUID
    vehicle_id: UUID | None

    def contains(self, vehicle: "VehicleIds") -> bool:
        return self.fleet_id == vehicle.fleet_id and self.vehicle_id in (None, vehicle.vehicle_id)


class VehicleIds(NamedTuple):
    fleet_id: UUID
    vehicle_id: UUID


# The rejection code of each message (None if accepted), or None if the key is unknown.
IngestOutcome = list[RejectionCode | None] | None


class Batch:
    """Collects the rows of one commit."""

    def __init__(self, requests: Sequence[IngestRequest]) -> None:
        keys = IngestKey.objects.filter(
            Q(vehicle__deleted_at=None), key_hash__in={request.key_hash for request in requests}
        )
        self.scopes_by_key_hash = {
            key_hash: Scope(fleet_id, vehicle_id)
            for key_hash, fleet_id, vehicle_id in keys.values_list(
                "key_hash", "fleet_id", "vehicle_id"
            )
        }
        vehicles = Vehicle.objects.filter(
            device_id__in={message.device_id for _, messages in requests for message in messages}
        )
        self.vehicles_by_device_id: dict[str | None, VehicleIds] = {
            device_id: VehicleIds(fleet_id, vehicle_id)
            for device_id, fleet_id, vehicle_id in vehicles.values_list(
                "device_id", "fleet_id", "id"
            )
        }
        self.fixes_by_key: dict[tuple[UUID, datetime], Fix] = {}
        self.uploads_by_fleet: defaultdict[UUID, dict[UUID, VehicleUpload]] = defaultdict(dict)
        self.now = timezone.now()
        self.last_known_by_vehicle = self.load_heartbeat_senders(requests)

    def load_heartbeat_senders(self, requests: Sequence[IngestRequest]) -> dict[UUID, LastKnown]:
        vehicle_ids = set()
        latest_ts = self.now
        for _, messages in requests:
            for message in messages:
                if message.heartbeat and message.device_id in self.vehicles_by_device_id:
                    vehicle_ids.add(self.vehicles_by_device_id[message.device_id].vehicle_id)
                    latest_ts = max(latest_ts, message.heartbeat.ts)
        # The bound keeps one future-dated fix from outdating every heartbeat after it.
        return load_last_known(vehicle_ids, latest_ts) if vehicle_ids else {}

    def add_request(self, request: IngestRequest) -> IngestOutcome:
        key_scope = self.scopes_by_key_hash.get(request.key_hash)
        if key_scope is None:
            return None
        return [self.add_message(message, key_scope) for message in request.messages]

    def add_message(self, message: Message, key_scope: Scope) -> RejectionCode | None:
        vehicle = self.vehicles_by_device_id.get(message.device_id)
        rejection_code = message.rejection_code
        if vehicle is None or not key_scope.contains(vehicle):
            rejection_code = rejection_code or "unknown_device"
            if key_scope.vehicle_id is None:
                return rejection_code
            # A vehicle's key still identifies the vehicle whose tracker is misconfigured.
            vehicle = VehicleIds(key_scope.fleet_id, key_scope.vehicle_id)
        uploads = self.uploads_by_fleet[vehicle.fleet_id]
        upload = uploads.setdefault(vehicle.vehicle_id, VehicleUpload(vehicle.vehicle_id))
        if rejection_code:
            upload.rejection_code = rejection_code
            return rejection_code
        fix = self.resolve_fix(message, vehicle.vehicle_id)
        if fix and (vehicle.vehicle_id, fix.ts) not in self.fixes_by_key:
            self.fixes_by_key[vehicle.vehicle_id, fix.ts] = fix
            upload.fixes.append(fix)
        return None

    def resolve_fix(self, message: Message, vehicle_id: UUID) -> Fix | None:
        """Return the fix to store for `message`: its own, a stationary one, or none."""
        fix = message.fix
        last_known = self.last_known_by_vehicle.get(vehicle_id)
        if last_known is None:
            return fix
        if message.heartbeat and (fix is None or last_known.is_repeated_by(fix)):
            fix = build_stationary_fix(message.heartbeat, last_known, self.now)
        if fix:
            self.last_known_by_vehicle[vehicle_id] = last_known.apply_fix(fix)
        return fix

    def save(self) -> None:
        # Key order prevents a deadlock between two processes that insert the same duplicates.
        Position.objects.bulk_create(
            (
                Position(vehicle_id=vehicle_id, ts=ts, fix=self.fixes_by_key[vehicle_id, ts])
                for vehicle_id, ts in sorted(self.fixes_by_key)
            ),
            ignore_conflicts=True,
        )
        OutboxEntry.objects.bulk_create(
            OutboxEntry(
                shard=get_shard(fleet_id),
                fleet_id=fleet_id,
                received_at=self.now,
                fix_count=sum(len(upload.fixes) for upload in uploads.values()),
                uploads=list(uploads.values()),
            )
            for fleet_id, uploads in self.uploads_by_fleet.items()
        )


def store_requests(requests: Sequence[IngestRequest]) -> list[IngestOutcome]:
    """Commit `requests`, and return their outcomes."""
    with bypass_row_security(), use_binary_protocol():
        batch = Batch(requests)
        outcomes = [batch.add_request(request) for request in requests]
        batch.save()
    return outcomes
