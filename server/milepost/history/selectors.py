from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from milepost.common.binary_protocol import use_binary_protocol
from milepost.geofences.addresses import AddressResolver
from milepost.history import responses
from milepost.history.activity import measure_activity
from milepost.history.entries import GapEntry, StopEntry, TripEntry
from milepost.history.models import SignalGap
from milepost.history.routes import Resolution, build_route, load_points
from milepost.history.timeline import Timeline, load_entries, load_timelines
from milepost.rules.records import RoutePoint
from milepost.tracking.selectors import load_rule_states
from milepost.vehicles.models import Vehicle

# Trips that last longer than this in total are returned with overview routes.
MAX_DETAILED_DURATION = timedelta(hours=48)


def build_period_id(kind: str, start_ts: datetime) -> str:
    """Return an ID that survives the period's completion, and a replay that keeps its start."""
    return f"{kind}-{start_ts.timestamp():.6f}"


def load_trip_points(timeline: Timeline) -> list[RoutePoint]:
    vehicle_id, trips = timeline.vehicle_id, timeline.trips
    if not trips:
        return []
    duration = sum((trip.end_ts - trip.start_ts for trip in trips), timedelta())
    resolution: Resolution = "points" if duration <= MAX_DETAILED_DURATION else "overview_points"
    span = (vehicle_id, trips[0].start_ts, trips[-1].end_ts)
    return load_points({vehicle_id: timeline}, [span], resolution)[vehicle_id]


def build_trip(
    trip: TripEntry, timeline: Timeline, points: list[RoutePoint], addresses: AddressResolver
) -> responses.Trip:
    is_in_progress = trip.start_ts == timeline.present.trip_start_ts
    return responses.Trip(
        id=build_period_id("trip", trip.start_ts),
        vehicle_id=timeline.vehicle_id,
        start_ts=trip.start_ts,
        end_ts=None if is_in_progress else trip.end_ts,
        distance_km=trip.distance_km,
        max_speed_kmh=trip.max_speed_kmh,
        start_address=addresses.resolve_address(trip.start_point, trip.start_address),
        end_address=None
        if is_in_progress
        else addresses.resolve_address(trip.end_point, trip.end_address),
        route=[
            responses.RoutePoint(
                ts=point.ts, lat=point.lat, lon=point.lon, speed_kmh=point.speed_kmh
            )
            for point in build_route(trip, points)
        ],
    )


def build_stop(stop: StopEntry, vehicle_id: UUID, addresses: AddressResolver) -> responses.Stop:
    return responses.Stop(
        id=build_period_id("stop", stop.start_ts),
        vehicle_id=vehicle_id,
        start_ts=stop.start_ts,
        end_ts=stop.end_ts,
        lat=stop.point.lat,
        lon=stop.point.lon,
        address=addresses.resolve_address(stop.point, stop.address),
        is_engine_running=stop.idle_seconds > (stop.end_ts - stop.start_ts).total_seconds() / 2,
    )


def build_gap(gap: GapEntry) -> responses.SignalGap:
    return responses.SignalGap(
        id=build_period_id("gap", gap.start_ts),
        start_ts=gap.start_ts,
        end_ts=gap.end_ts,
        start_lat=gap.start_point.lat,
        start_lon=gap.start_point.lon,
        end_lat=gap.end_point.lat,
        end_lon=gap.end_point.lon,
    )


def build_current_pause(
    timeline: Timeline, start: datetime, end: datetime, addresses: AddressResolver
) -> responses.CurrentPause | None:
    if timeline.present.pause is None:
        return None
    first, newest = timeline.present.pause
    if first.ts >= end or start > max(newest.ts, timezone.now()):
        return None
    return responses.CurrentPause(
        start_ts=first.ts,
        state="idle" if newest.ignition else "parked",
        lat=first.lat,
        lon=first.lon,
        address=addresses.resolve_address(first),
    )


@use_binary_protocol()
def get_history(vehicle: Vehicle, start: datetime, end: datetime) -> responses.History:
    timelines = load_timelines(load_rule_states([vehicle.id]), start, end)
    timeline = timelines[vehicle.id]
    addresses = AddressResolver(vehicle.fleet)
    gaps = load_entries(SignalGap, GapEntry, {vehicle.id: timeline.present}, start, end)[vehicle.id]
    points = load_trip_points(timeline)
    [activity] = measure_activity(timelines, [start, end])[vehicle.id]
    return responses.History(
        trips=[build_trip(trip, timeline, points, addresses) for trip in timeline.trips],
        stops=[build_stop(stop, vehicle.id, addresses) for stop in timeline.stops],
        gaps=[build_gap(gap) for gap in gaps],
        current_pause=build_current_pause(timeline, start, end, addresses),
        totals=responses.HistoryTotals(**activity.get_totals()),
    )
