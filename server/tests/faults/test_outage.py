"""An hour cannot pass in a test, so these scripts move the recorded times an hour back."""

from tests.faults.trackers import Tracker, create_fleet

PREAMBLE = """
from datetime import timedelta
from django.db.models import F
from milepost.tracking.models import LiveState, UptimePeriod
HOUR = timedelta(hours=1)
LiveState.objects.update(last_received_at=F("last_received_at") - HOUR)
"""
PASS_HOUR_OF_DOWNTIME = f"""{PREAMBLE}
UptimePeriod.objects.update(started_at=F("started_at") - HOUR, ended_at=F("ended_at") - HOUR)
"""
PASS_HOUR_OF_UPTIME = f"""{PREAMBLE}
UptimePeriod.objects.update(started_at=F("started_at") - HOUR)
"""
CHECK_OFFLINE_VEHICLES = """
from milepost.tracking.tasks import evaluate_offline_vehicles
evaluate_offline_vehicles()
"""


def list_alert_types(tracker):
    return [alert["type"] for alert in tracker.fetch_alerts()]


def test_an_outage_of_the_server_raises_no_offline_alert(deployment, run_command, api, tracker):
    other_tracker = Tracker(deployment, api, create_fleet(api))
    tracker.send_fixes(1)
    deployment.wait_for_evaluation()

    deployment.kill()
    run_command("shell", "--command", PASS_HOUR_OF_DOWNTIME)
    deployment.start()
    other_tracker.send_fixes(1)
    run_command("shell", "--command", CHECK_OFFLINE_VEHICLES)

    assert list_alert_types(tracker) == []


def test_the_same_silence_while_the_server_runs_raises_one(deployment, run_command, tracker):
    tracker.send_fixes(1)
    deployment.wait_for_evaluation()

    run_command("shell", "--command", PASS_HOUR_OF_UPTIME + CHECK_OFFLINE_VEHICLES)

    assert list_alert_types(tracker) == ["device_offline"]
