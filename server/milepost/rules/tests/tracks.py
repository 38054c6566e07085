"""Builds fix sequences, and runs the rules on them without a database."""

from datetime import UTC, datetime, timedelta
from types import SimpleNamespace
from uuid import uuid4
from zoneinfo import ZoneInfo

from milepost.geofences.index import EMPTY_INDEX
from milepost.rules.engine import RuleOutput, RuleState, apply_fix
from milepost.rules.present import get_present
from milepost.rules.records import GapRecord, IdleRecord, RouteRecord, StopRecord, TripRecord
from milepost.rules.route import METRES_PER_DEGREE
from milepost.rules.settings import AlertSettings
from milepost.tracking.fixes import Fix
from milepost.tracking.progress import EPOCH

KM_PER_DEGREE = METRES_PER_DEGREE / 1000
# A Wednesday.
START = datetime(2026, 6, 3, 12, tzinfo=UTC)
RECEIVED_AT = datetime(2026, 12, 31, tzinfo=UTC)


def get_time(seconds):
    return START + timedelta(seconds=seconds)


class Track:
    """A vehicle that heads north. A step adds fixes at the cursor and then moves the cursor."""

    def __init__(self, start=START, lat=52.0, lon=13.0):
        self.ts, self.lat, self.lon = start, lat, lon
        self.fixes = []

    def add_fix(self, speed_kmh=0, ignition=True, **fields):
        position = {"lat": self.lat, "lon": self.lon, "received_at": RECEIVED_AT}
        self.fixes.append(Fix(self.ts, speed_kmh=speed_kmh, ignition=ignition, **position | fields))
        return self

    def skip(self, seconds, km=0):
        self.ts += timedelta(seconds=seconds)
        self.lat += km / KM_PER_DEGREE
        return self

    def drive(self, seconds, speed_kmh=36, interval=10, **fields):
        """At the default speed, 10 s are 100 m."""
        for _ in range(seconds // interval):
            self.add_fix(speed_kmh, **fields).skip(interval, speed_kmh * interval / 3600)
        return self

    def idle(self, seconds, interval=10):
        return self.drive(seconds, 0, interval)

    def park(self, seconds, interval=10):
        return self.drive(seconds, 0, interval, ignition=False)


def build_settings(**overrides):
    defaults = {
        "vehicle_id": uuid4(),
        "time_zone": ZoneInfo("UTC"),
        "speed_limit_kmh": 80,
        "speed_limit_since": EPOCH,
        "schedule": None,
        "schedule_since": EPOCH,
        "geofences": EMPTY_INDEX,
    }
    return AlertSettings(**defaults | overrides)


def run_rules(fixes, now=RECEIVED_AT, state=None, **settings):
    state, output = state or RuleState(), RuleOutput()
    alert_settings = build_settings(**settings)
    driven_km = sum(apply_fix(state, fix, alert_settings, output) for fix in fixes)
    present = get_present(state, now)
    records = [record for _, record in output.records] + present.records

    def select_records(record_type):
        return [record for record in records if isinstance(record, record_type)]

    return SimpleNamespace(
        state=state,
        present=present,
        driven_km=driven_km,
        events=output.events,
        alerts=[event for event in output.events if not event.is_new_peak],
        trips=select_records(TripRecord),
        trip_times=[(trip.start.ts, trip.end.ts) for trip in select_records(TripRecord)],
        stop_times=[(stop.arrival.ts, stop.departure.ts) for stop in select_records(StopRecord)],
        gap_times=[(gap.start.ts, gap.end.ts) for gap in select_records(GapRecord)],
        idle_times=[(idle.start_ts, idle.end_ts) for idle in select_records(IdleRecord)],
        points=[point for chunk in select_records(RouteRecord) for point in chunk.points],
    )
