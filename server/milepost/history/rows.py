"""Converts the rules' records to rows, and stores them."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from django.db.models import Model, Q, Sum

from milepost.common.geometry import HasCoordinates, Point
from milepost.fleets.models import Fleet
from milepost.geofences.addresses import find_addresses
from milepost.geofences.index import GeofenceIndex
from milepost.history.models import IdlePeriod, Period, RouteChunk, SignalGap, Stop, Trip
from milepost.rules.records import (
    GapRecord,
    IdleRecord,
    Record,
    RouteRecord,
    StopRecord,
    TripRecord,
)

PERIOD_MODELS: tuple[type[Model], ...] = (Trip, RouteChunk, Stop, IdlePeriod, SignalGap)


def build_row(vehicle_id: UUID, emitted_ts: datetime, record: Record) -> Period:
    """Return an unsaved row without addresses."""
    key = {"vehicle_id": vehicle_id, "emitted_ts": emitted_ts}
    match record:
        case TripRecord(start, end, distance_km, max_speed_kmh):
            return Trip(
                **key,
                start_ts=start.ts,
                end_ts=end.ts,
                distance_km=distance_km,
                gps_distance_km=end.distance_km,
                max_speed_kmh=max_speed_kmh,
                start_point=start,
                end_point=end,
            )
        case RouteRecord(points, overview_points):
            return RouteChunk(
                **key,
                start_ts=points[0].ts,
                end_ts=points[-1].ts,
                points=points,
                overview_points=overview_points,
            )
        case StopRecord(arrival, departure, idle_seconds):
            return Stop(
                **key,
                start_ts=arrival.ts,
                end_ts=departure.ts,
                point=Point(arrival.lat, arrival.lon),
                idle_seconds=idle_seconds,
            )
        case IdleRecord(start_ts, end_ts):
            return IdlePeriod(**key, start_ts=start_ts, end_ts=end_ts)
        case GapRecord(first, last):
            return SignalGap(
                **key,
                start_ts=first.ts,
                end_ts=last.ts,
                start_point=Point(first.lat, first.lon),
                end_point=Point(last.lat, last.lon),
            )


def fill_addresses(
    rows: Sequence[tuple[Fleet, Period]], indexes: Mapping[UUID, GeofenceIndex]
) -> None:
    locations: list[tuple[Fleet, HasCoordinates]] = []
    for fleet, row in rows:
        if isinstance(row, Trip):
            locations += [(fleet, row.start_point), (fleet, row.end_point)]
        elif isinstance(row, Stop):
            locations.append((fleet, row.point))
    addresses = iter(find_addresses(locations, indexes) if locations else ())
    for _, row in rows:
        if isinstance(row, Trip):
            row.start_address, row.end_address = next(addresses), next(addresses)
        elif isinstance(row, Stop):
            row.address = next(addresses)


def save_rows(rows: Sequence[tuple[Fleet, Period]], indexes: Mapping[UUID, GeofenceIndex]) -> None:
    fill_addresses(rows, indexes)
    for model in PERIOD_MODELS:
        model._default_manager.bulk_create(row for _, row in rows if isinstance(row, model))


def delete_emitted_rows(vehicle_id: UUID, start: datetime, end: datetime) -> float:
    """Delete what the fixes from `start` until `end` emitted. Return those trips' GPS distance."""
    window = Q(vehicle_id=vehicle_id, emitted_ts__gte=start, emitted_ts__lt=end)
    distance_km = Trip.objects.filter(window).aggregate(km=Sum("gps_distance_km"))["km"]
    for model in PERIOD_MODELS:
        model._default_manager.filter(window).delete()
    return float(distance_km or 0)
