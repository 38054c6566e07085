import pytest
import time_machine

from milepost.testing.trackers import build_fix, get_past_time, send_fixes
from milepost.tracking.models import LiveState, UptimePeriod
from milepost.tracking.offline import mark_offline_vehicles
from milepost.tracking.tests.uploads import list_alerts


def receive_fix(vehicle, minutes_ago):
    with time_machine.travel(get_past_time(minutes=minutes_ago)):
        send_fixes(vehicle, build_fix(vehicle))


def create_uptime(start_minutes_ago, end_minutes_ago):
    UptimePeriod.objects.create(
        started_at=get_past_time(minutes=start_minutes_ago),
        ended_at=get_past_time(minutes=end_minutes_ago),
    )


@pytest.mark.parametrize(("silent_minutes", "expected_online"), [(14, True), (16, False)])
def test_vehicle_is_offline_after_15_minutes(vehicle, silent_minutes, expected_online):
    create_uptime(60, 0)
    receive_fix(vehicle, silent_minutes)

    mark_offline_vehicles()

    assert LiveState.objects.get().is_online is expected_online


@pytest.mark.parametrize(("silent_minutes", "expected_online"), [(44, True), (46, False)])
def test_server_outage_is_not_counted(vehicle, silent_minutes, expected_online):
    create_uptime(60, 35)
    create_uptime(5, 0)
    receive_fix(vehicle, silent_minutes)

    mark_offline_vehicles()

    assert LiveState.objects.get().is_online is expected_online


def test_next_fix_ends_the_offline_state(vehicle):
    create_uptime(60, 0)
    receive_fix(vehicle, 16)
    mark_offline_vehicles()

    receive_fix(vehicle, 0)

    assert LiveState.objects.get().is_online is True


def test_offline_vehicle_raises_one_alert(vehicle):
    create_uptime(60, 0)
    receive_fix(vehicle, 16)

    mark_offline_vehicles()
    mark_offline_vehicles()

    assert list_alerts("type", "resolved_at") == [("device_offline", None)]


def test_next_fix_resolves_the_alert(vehicle):
    create_uptime(60, 0)
    receive_fix(vehicle, 16)
    mark_offline_vehicles()

    receive_fix(vehicle, 0)

    assert list_alerts("resolved_at") == [LiveState.objects.get().last_received_at]


def test_tracker_with_a_slow_clock_stays_online(vehicle):
    create_uptime(60, 0)
    send_fixes(vehicle, build_fix(vehicle, get_past_time(minutes=20)))

    mark_offline_vehicles()

    assert (LiveState.objects.get().is_online, list_alerts("type")) == (True, [])


def test_vehicle_without_a_fix_raises_no_alert(vehicle):
    create_uptime(60, 0)
    LiveState.objects.create(
        vehicle=vehicle, is_online=True, last_received_at=get_past_time(minutes=16)
    )

    mark_offline_vehicles()

    assert list_alerts("type") == []
