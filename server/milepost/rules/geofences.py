"""Enter and exit alerts. The cost depends on the geofences at the vehicle, not on their total."""

from datetime import datetime
from typing import TYPE_CHECKING
from uuid import UUID

import msgspec

from milepost.alerts.drafts import AlertDetails, AlertType
from milepost.rules.records import AlertEvent
from milepost.rules.samples import Sample
from milepost.rules.settings import AlertSettings

if TYPE_CHECKING:
    from milepost.geofences.index import IndexedGeofence


class Visit(msgspec.Struct, array_like=True, frozen=True):
    """A vehicle's state for one geofence. Without a visit, the vehicle is outside."""

    applies_since: datetime
    is_inside: bool
    # Set after one fix on the other side: the later arrival of that fix and its predecessor.
    crossed_at: datetime | None = None


class GeofenceState(msgspec.Struct, array_like=True):
    visits: dict[UUID, Visit] = {}


def build_event(
    geofence: "IndexedGeofence", sample: Sample, is_inside: bool, crossed_at: datetime
) -> AlertEvent:
    return AlertEvent(
        type=AlertType.GEOFENCE_ENTER if is_inside else AlertType.GEOFENCE_EXIT,
        sample=sample,
        triggered_at=max(crossed_at, sample.received_at),
        details=AlertDetails(geofence_name=geofence.name),
        geofence_id=geofence.id,
    )


def advance_visit(
    visit: Visit | None,
    geofence: "IndexedGeofence",
    applies_since: datetime,
    previous: Sample | None,
    sample: Sample,
    is_inside: bool,
    events: list[AlertEvent],
) -> Visit:
    settled = Visit(applies_since, is_inside)
    if previous is None or previous.received_at < applies_since:
        return settled
    if visit is None:
        # A fix can be evaluated between the time at which a geofence is saved and its commit.
        visit = Visit(applies_since, geofence.shape.contains_point(previous))
    if visit.applies_since != applies_since or visit.is_inside == is_inside:
        return settled
    if visit.crossed_at is None:
        return Visit(applies_since, visit.is_inside, max(previous.received_at, sample.received_at))
    if geofence.alert_on_enter if is_inside else geofence.alert_on_exit:
        events.append(build_event(geofence, sample, is_inside, visit.crossed_at))
    return settled


def advance_geofences(
    state: GeofenceState,
    previous: Sample | None,
    sample: Sample,
    settings: AlertSettings,
    events: list[AlertEvent],
) -> None:
    containing = settings.geofences.find_containing(sample)
    if not containing and not state.visits:
        return
    inside_ids = {geofence.id for geofence in containing}
    visits = {}
    for geofence_id in inside_ids.union(state.visits):
        geofence = settings.geofences.geofences_by_id.get(geofence_id)
        since = geofence.get_applies_since(settings.vehicle_id) if geofence else None
        if geofence is None or since is None or sample.received_at < since:
            continue
        is_inside = geofence_id in inside_ids
        visit = state.visits.get(geofence_id)
        visit = advance_visit(visit, geofence, since, previous, sample, is_inside, events)
        if visit.is_inside or visit.crossed_at:
            visits[geofence_id] = visit
    state.visits = visits
