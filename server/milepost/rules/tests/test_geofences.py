from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from milepost.common.geometry import Point
from milepost.geofences.index import GeofenceIndex, IndexedGeofence
from milepost.geofences.shapes import Circle
from milepost.rules.route import METRES_PER_DEGREE
from milepost.rules.tests.tracks import RECEIVED_AT, START, Track, get_time, run_rules
from milepost.tracking.progress import EPOCH

DEPOT = IndexedGeofence(uuid4(), "Depot", Circle(Point(52, 13), 200), True, True, EPOCH, {})
LATER = RECEIVED_AT + timedelta(hours=1)


def build_fixes(distances_m, start=START, **fields):
    track = Track(start)
    for distance_m in distances_m:
        track.add_fix(lat=52 + distance_m / METRES_PER_DEGREE, **fields).skip(10)
    return track.fixes


def list_alerts(fixes, geofence=DEPOT, state=None):
    alerts = run_rules(fixes, state=state, geofences=GeofenceIndex([geofence])).alerts
    return [(event.type, event.sample.ts) for event in alerts]


def test_second_fix_inside_raises_an_enter_alert():
    assert list_alerts(build_fixes([300, 100, 100, 100])) == [("geofence_enter", get_time(20))]


def test_flapping_at_the_edge_raises_one_exit_alert():
    fixes = build_fixes([190, 190, 210, 190, 210, 210])

    assert list_alerts(fixes) == [("geofence_exit", get_time(50))]


def test_first_fix_only_sets_the_state():
    assert list_alerts(build_fixes([0, 0, 0])) == []


def test_outlier_does_not_leave_the_geofence():
    assert list_alerts(build_fixes([0, 0, 22_000, 0, 0])) == []


def test_switched_off_direction_raises_nothing():
    alerts = list_alerts(build_fixes([300, 0, 0, 300, 300]), replace(DEPOT, alert_on_enter=False))

    assert alerts == [("geofence_exit", get_time(40))]


def test_geofence_of_other_vehicles_raises_nothing():
    geofence = replace(DEPOT, all_vehicles_since=None, assigned_since={uuid4(): EPOCH})

    assert list_alerts(build_fixes([300, 0, 0]), geofence) == []


def test_first_fix_after_an_edit_only_sets_the_state():
    state = run_rules(build_fixes([0, 0]), geofences=GeofenceIndex([DEPOT])).state
    moved = replace(DEPOT, shape=Circle(Point(53, 13), 200), all_vehicles_since=LATER)

    assert list_alerts(build_fixes([0, 0], get_time(20), received_at=LATER), moved, state) == []


def test_fix_evaluated_before_the_geofence_was_visible_causes_no_enter_alert():
    state = run_rules(build_fixes([0])).state

    assert list_alerts(build_fixes([0, 0], get_time(10)), state=state) == []
