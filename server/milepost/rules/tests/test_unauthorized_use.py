from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from milepost.rules.tests.tracks import Track, run_rules
from milepost.rules.unauthorized_use import is_within_schedule
from milepost.vehicles.schedule import Schedule

OFFICE_HOURS = Schedule(days=[1, 2, 3, 4, 5], start="08:00", end="18:00", ends_next_day=False)
FRIDAY_NIGHT = Schedule(days=[5], start="22:00", end="06:00", ends_next_day=True)
FRIDAY, SATURDAY = "2026-06-05", "2026-06-06"


def start_track(day, time_of_day):
    return Track(datetime.fromisoformat(f"{day}T{time_of_day}Z"))


def list_alerts(track, **settings):
    alerts = run_rules(track.fixes, **{"schedule": OFFICE_HOURS} | settings).alerts
    return [(f"{event.sample.ts:%H:%M}", event.details.trigger) for event in alerts]


@pytest.mark.parametrize(
    ("schedule", "local_time", "expected"),
    [
        (OFFICE_HOURS, f"{FRIDAY}T07:59:59", False),
        (OFFICE_HOURS, f"{FRIDAY}T08:00", True),
        (OFFICE_HOURS, f"{FRIDAY}T17:59:59", True),
        (OFFICE_HOURS, f"{FRIDAY}T18:00", False),
        (OFFICE_HOURS, f"{SATURDAY}T10:00", False),
        (FRIDAY_NIGHT, f"{FRIDAY}T05:00", False),
        (FRIDAY_NIGHT, f"{FRIDAY}T22:00", True),
        (FRIDAY_NIGHT, f"{SATURDAY}T05:59", True),
        (FRIDAY_NIGHT, f"{SATURDAY}T06:00", False),
        (FRIDAY_NIGHT, f"{SATURDAY}T23:00", False),
    ],
)
def test_schedule_boundaries(schedule, local_time, expected):
    assert is_within_schedule(schedule, datetime.fromisoformat(local_time)) is expected


@pytest.mark.parametrize(("day", "expected_count"), [("2026-03-06", 1), ("2026-03-09", 0)])
def test_schedule_follows_daylight_saving_time(day, expected_count):
    track = start_track(day, "12:30").add_fix()

    assert len(list_alerts(track, time_zone=ZoneInfo("America/New_York"))) == expected_count


def test_no_schedule_raises_nothing():
    assert list_alerts(start_track(SATURDAY, "10:00").drive(100), schedule=None) == []


def test_one_trip_raises_once():
    track = start_track(SATURDAY, "10:00").park(60).idle(60).drive(100).park(240).drive(100)

    assert list_alerts(track) == [("10:01", "ignition")]


def test_next_trip_raises_again():
    track = start_track(SATURDAY, "10:00").drive(120).park(600).drive(120)

    assert list_alerts(track) == [("10:00", "ignition"), ("10:12", "ignition")]


def test_ignition_after_five_parked_minutes_raises_again_without_a_trip():
    track = start_track(SATURDAY, "10:00").idle(60).park(300).idle(60)

    assert list_alerts(track) == [("10:00", "ignition"), ("10:06", "ignition")]


def test_trip_that_runs_past_the_end_of_the_schedule_raises_nothing():
    assert list_alerts(start_track(FRIDAY, "17:50").drive(1800)) == []


def test_leaving_after_idling_past_the_schedule_raises_once():
    track = start_track(FRIDAY, "17:50").idle(130 * 60).drive(600)

    assert list_alerts(track) == [("20:00", "movement")]


def test_departure_from_a_stop_within_a_trip_raises():
    track = start_track(FRIDAY, "17:40").drive(600).idle(130 * 60).drive(600)

    assert list_alerts(track) == [("20:00", "movement")]


def test_towing_raises_at_the_start_of_the_trip():
    track = start_track(SATURDAY, "10:00").park(60).drive(100, ignition=False)

    assert list_alerts(track) == [("10:01", "movement")]


def test_drift_raises_nothing():
    track = start_track(SATURDAY, "01:00").park(600).drive(50, 8, ignition=False).park(600)

    assert list_alerts(track) == []
