"""Divides segments into trips, stops and signal gaps."""

import msgspec

from milepost.rules.open_trip import OpenTrip, build_trip_record, observe_sample, start_trip
from milepost.rules.pauses import Pause, build_stops, extend_pause, is_trip_ending, measure_line_km
from milepost.rules.records import GapRecord, Record, StopRecord, build_route_point
from milepost.rules.route import extend_route, flush_route
from milepost.rules.samples import Sample
from milepost.rules.segments import Segment

# Bounds the state of a tracker that reports only pauses and gaps: older ones count as stops.
MAX_PENDING_STOPS = 20


class TripState(msgspec.Struct, array_like=True):
    trip: OpenTrip | None = None
    # The pause outside any trip. It continues during an unconfirmed trip, which may be drift.
    outer_pause: Pause | None = None
    has_driven: bool = False
    # Pauses that ended at a gap. They become stops when a trip follows.
    pending_stops: list[StopRecord] = []

    @property
    def confirmed_trip(self) -> OpenTrip | None:
        return self.trip if self.trip and self.trip.is_confirmed else None


class TripChange(msgspec.Struct):
    """What one segment did to confirmed trips."""

    # The start of a trip and the ends of its stops.
    departures: list[Sample] = []
    driven_km: float = 0
    has_ended: bool = False


def close_inner_pause(trip: OpenTrip, end: Sample) -> tuple[float, list[StopRecord]]:
    """Return the distance across the trip's pause, and the pause as a stop if it is one."""
    pause, trip.pause = trip.pause, None
    return (measure_line_km(pause, end), build_stops(pause, end)) if pause else (0, [])


def move_trip_end(
    state: TripState, trip: OpenTrip, end: Sample, distance_km: float, records: list[Record]
) -> TripChange:
    """Include everything up to `end` in the trip, and confirm it if that shows real motion."""
    trip.end, trip.max_speed_kmh = end, trip.peak_speed_kmh
    trip.gps_distance_km += distance_km
    if not trip.has_real_motion:
        return TripChange()
    change = TripChange(driven_km=distance_km)
    if not trip.is_confirmed:
        change = TripChange(departures=[trip.start], driven_km=trip.gps_distance_km)
        records += state.pending_stops
        state.pending_stops, state.outer_pause = [], None
        trip.is_confirmed = state.has_driven = True
    if stops := trip.unconfirmed_stops:
        records += stops
        change.departures += [stop.departure for stop in stops if stop.departure != trip.start]
        trip.unconfirmed_stops = []
    return change


def end_trip(state: TripState, trip: OpenTrip, records: list[Record]) -> None:
    """Emit the trip, or drop it as drift."""
    state.trip = None
    if trip.is_confirmed:
        flush_route(trip.route_tail, records)
        records.append(build_trip_record(trip))
        state.outer_pause = trip.pause


def apply_drive(state: TripState, segment: Segment, records: list[Record]) -> TripChange:
    trip = state.trip
    if trip is None:
        trip = state.trip = start_trip(segment.start)
        if state.has_driven:
            trip.unconfirmed_stops = build_stops(state.outer_pause, segment.start)
    if not trip.is_confirmed:
        state.outer_pause = extend_pause(state.outer_pause, segment)
    distance_km, stops = close_inner_pause(trip, segment.start)
    trip.unconfirmed_stops += stops
    if not segment.leg.is_jump:
        distance_km += segment.leg.distance_km
    observe_sample(trip, segment.end)
    change = move_trip_end(state, trip, segment.end, distance_km, records)
    extend_route(trip.route_tail, build_route_point(segment.end, trip.gps_distance_km), records)
    return change


def apply_pause(state: TripState, segment: Segment, records: list[Record]) -> TripChange:
    trip = state.trip
    if trip is None or not trip.is_confirmed:
        state.outer_pause = extend_pause(state.outer_pause, segment)
    if trip is None:
        return TripChange()
    trip.pause = extend_pause(trip.pause, segment)
    if is_trip_ending(trip.pause, segment):
        end_trip(state, trip, records)
        return TripChange(has_ended=trip.is_confirmed)
    observe_sample(trip, segment.end)
    extend_route(trip.route_tail, build_route_point(segment.end, trip.gps_distance_km), records)
    return TripChange()


def apply_gap(state: TripState, segment: Segment, records: list[Record]) -> TripChange:
    change = TripChange()
    if trip := state.trip:
        distance_km, stops = close_inner_pause(trip, segment.start)
        change = move_trip_end(state, trip, segment.start, distance_km, records)
        end_trip(state, trip, records)
        if trip.is_confirmed:
            change.has_ended = True
            state.pending_stops += stops
    if state.has_driven:
        state.pending_stops += build_stops(state.outer_pause, segment.start)
    state.outer_pause = None
    if len(state.pending_stops) > MAX_PENDING_STOPS:
        records.append(state.pending_stops.pop(0))
    records.append(GapRecord(segment.start, segment.end))
    return change


HANDLERS_BY_KIND = {"drive": apply_drive, "pause": apply_pause, "gap": apply_gap}


def advance_trips(state: TripState, segment: Segment, records: list[Record]) -> TripChange:
    return HANDLERS_BY_KIND[segment.kind](state, segment, records)
