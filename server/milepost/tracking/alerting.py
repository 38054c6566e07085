"""Turns the rules' events into stored alerts."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid4

from django.db.models import Q
from msgspec.structs import replace

from milepost.alerts.drafts import AlertDraft, AlertType
from milepost.alerts.models import Alert
from milepost.alerts.services import create_alerts, raise_alert_values
from milepost.common.geometry import Point
from milepost.geofences.addresses import find_addresses
from milepost.geofences.index import GeofenceIndex
from milepost.rules.overspeed import REPEAT_INTERVAL
from milepost.rules.records import AlertEvent
from milepost.tracking.vehicle_run import VehicleRun


class StoredAlert(NamedTuple):
    id: UUID
    type: str
    geofence_id: UUID | None
    ts: datetime


def list_checked_events(run: VehicleRun) -> list[AlertEvent]:
    """Return the events that yield to a stored alert, in time order.

    New overspeed events are among them: after a replay, the rule state can hold an alert time
    that differs from the stored one.
    """
    overspeeds = [event for event in run.output.events if event.type == AlertType.OVERSPEED]
    return run.replayed_events + overspeeds


def load_nearby_alerts(runs: Iterable[VehicleRun]) -> dict[UUID, list[StoredAlert]]:
    conditions = []
    for run in runs:
        if timestamps := [event.sample.ts for event in list_checked_events(run)]:
            window = (min(timestamps) - REPEAT_INTERVAL, max(timestamps) + REPEAT_INTERVAL)
            conditions.append(Q(vehicle_id=run.vehicle.id, ts__range=window))
    alerts_by_vehicle: defaultdict[UUID, list[StoredAlert]] = defaultdict(list)
    if conditions:
        alerts = Alert.objects.filter(Q(*conditions, _connector=Q.OR))
        for row in alerts.values_list("vehicle_id", "id", "type", "geofence_id", "ts"):
            alerts_by_vehicle[row[0]].append(StoredAlert(*row[1:]))
    return alerts_by_vehicle


def find_nearby_alert(event: AlertEvent, alerts: list[StoredAlert]) -> StoredAlert | None:
    matches = [
        alert
        for alert in alerts
        if (alert.type, alert.geofence_id) == (event.type, event.geofence_id)
        and abs(alert.ts - event.sample.ts) < REPEAT_INTERVAL
    ]
    return min(matches, key=lambda alert: abs(alert.ts - event.sample.ts), default=None)


def build_draft(run: VehicleRun, event: AlertEvent) -> AlertDraft:
    return AlertDraft(
        id=uuid4(),
        fleet_id=run.fleet.id,
        vehicle_id=run.vehicle.id,
        type=event.type,
        ts=event.sample.ts,
        position=Point(event.sample.lat, event.sample.lon),
        value=event.value,
        geofence_id=event.geofence_id,
        details=event.details,
    )


def select_drafts(
    run: VehicleRun, stored_alerts: list[StoredAlert], value_by_alert_id: dict[UUID, float]
) -> list[AlertDraft]:
    """Return the run's new alerts, and add the new peaks of stored ones to `value_by_alert_id`."""
    drafts = [
        build_draft(run, event) for event in run.output.events if event.type != AlertType.OVERSPEED
    ]
    overspeed: AlertDraft | None = None
    for event in list_checked_events(run):
        if event.is_new_peak and overspeed and event.sample.ts - overspeed.ts < REPEAT_INTERVAL:
            overspeed.value = event.value
        elif stored := find_nearby_alert(event, stored_alerts):
            if event.value:
                value_by_alert_id[stored.id] = max(event.value, value_by_alert_id.get(stored.id, 0))
        elif not event.is_new_peak:
            drafts.append(build_draft(run, event))
            if event.type == AlertType.OVERSPEED:
                overspeed = drafts[-1]
    return drafts


def save_alerts(runs: Collection[VehicleRun], indexes: Mapping[UUID, GeofenceIndex]) -> None:
    runs = [run for run in runs if run.output.events or run.replayed_events]
    stored_alerts = load_nearby_alerts(runs)
    value_by_alert_id: dict[UUID, float] = {}
    located = [
        (draft, (run.fleet, draft.position))
        for run in runs
        for draft in select_drafts(run, stored_alerts[run.vehicle.id], value_by_alert_id)
        if draft.position
    ]
    if located:
        addresses = find_addresses([location for _, location in located], indexes)
        for (draft, _), address in zip(located, addresses, strict=True):
            draft.details = replace(draft.details, address=address)
        create_alerts([draft for draft, _ in located])
    if value_by_alert_id:
        raise_alert_values(value_by_alert_id)
