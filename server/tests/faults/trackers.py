"""Trackers that resend until the server acknowledges, and the records that they should cause."""

import threading
import time
from datetime import UTC, datetime, timedelta
from http.client import HTTPException
from urllib.parse import urlencode, urlsplit
from uuid import uuid4

from benchmarks.support.client import Client
from benchmarks.support.processes import wait_until

FIX_INTERVAL = timedelta(seconds=10)
HISTORY_LENGTH = timedelta(days=10)
FIXES_PER_REQUEST = 20
MAX_FIX_COUNT = 40_000
SEND_INTERVAL_SECONDS = 0.1
# Each cycle speeds on its first three fixes, and outlasts the 10 minutes between two alerts.
CYCLE_LENGTH = 70
SPEEDING_FIX_COUNT = 3
LON_PER_FIX = 0.002


def create_fleet(client):
    return client.post_json("/fleets", {"name": "Fleet", "timeZone": "UTC", "unit": "km"})


class Tracker:
    """Creates a vehicle and drives it east, with a speeding episode in every cycle."""

    def __init__(self, deployment, client, fleet):
        self.client = client
        vehicle_fields = {"name": "Van", "plate": "A 1", "speedLimitKmh": 80}
        self.vehicle = client.post_json(
            "/vehicles", {**vehicle_fields, "fleetId": fleet["id"], "deviceId": uuid4().hex}
        )
        self.path = f"/vehicles/{self.vehicle['id']}"
        self.ingest_key = client.get_json(f"{self.path}/ingest-key")["ingestKey"]
        self.ingest_client = Client(deployment.ingest_url, self.ingest_key)
        self.start_time = datetime.now(UTC).replace(microsecond=0) - HISTORY_LENGTH
        self.acknowledged_count = 0

    def get_fix_time(self, index):
        return self.start_time + index * FIX_INTERVAL

    def build_fix(self, index):
        return {
            "deviceId": self.vehicle["deviceId"],
            "ts": self.get_fix_time(index).isoformat(),
            "lat": 45,
            "lon": index * LON_PER_FIX,
            "speedKmh": 95 if index % CYCLE_LENGTH < SPEEDING_FIX_COUNT else 57,
            "ignition": True,
        }

    def send_fixes(self, fix_count=FIXES_PER_REQUEST):
        indexes = range(self.acknowledged_count, self.acknowledged_count + fix_count)
        result = self.ingest_client.post_json("/ingest", list(map(self.build_fix, indexes)))
        self.acknowledged_count += result["acceptedCount"]

    def fetch_all(self, path):
        results = []
        while path:
            page = self.client.get_json(path)
            results += page["results"]
            path = page["next"] and urlsplit(page["next"])._replace(scheme="", netloc="").geturl()
        return results

    def fetch_alerts(self):
        return self.fetch_all(f"/alerts?vehicleId={self.vehicle['id']}")

    def get_expected_records(self):
        times = list(map(self.get_fix_time, range(self.acknowledged_count)))
        alert_times = times[SPEEDING_FIX_COUNT - 1 :: CYCLE_LENGTH]
        return {
            "positions": times,
            "alerts": [("overspeed", ts) for ts in alert_times],
            "last_fix": times[-1],
        }

    def fetch_records(self):
        period = urlencode({"from": self.start_time, "to": self.start_time + HISTORY_LENGTH})
        positions = self.fetch_all(f"{self.path}/positions?{period}")
        return {
            "positions": [datetime.fromisoformat(position["ts"]) for position in positions],
            "alerts": sorted(
                (alert["type"], datetime.fromisoformat(alert["ts"]))
                for alert in self.fetch_alerts()
            ),
            "last_fix": datetime.fromisoformat(self.client.get_json(self.path)["lastFixAt"]),
        }


class TrackerLoad:
    """Sends from every tracker at once, each on its own thread, inside a `with` block."""

    def __init__(self, trackers):
        self.trackers = trackers
        self.failure_count = 0
        self.is_finishing = False
        self.is_cancelled = False
        self.threads = [threading.Thread(target=self.run_tracker, args=[t]) for t in trackers]

    def run_tracker(self, tracker):
        while not self.is_cancelled and tracker.acknowledged_count < MAX_FIX_COUNT:
            try:
                tracker.send_fixes()
            except (OSError, HTTPException):
                self.failure_count += 1
            else:
                # Ending on an acknowledgement leaves no fix whose outcome is unknown.
                if self.is_finishing:
                    return
            time.sleep(SEND_INTERVAL_SECONDS)

    def wait_for_progress(self):
        """Wait until each tracker has a further cycle, and so a further alert, acknowledged."""
        goals = [(t, t.acknowledged_count + CYCLE_LENGTH) for t in self.trackers]
        wait_until(
            "acknowledged fixes", lambda: all(t.acknowledged_count >= goal for t, goal in goals)
        )

    def wait_for_failure(self):
        wait_until("a failed request", lambda: self.failure_count > 0)

    def __enter__(self):
        for thread in self.threads:
            thread.start()
        return self

    def __exit__(self, exception_type, *exception):
        self.is_finishing = True
        try:
            if exception_type is None:
                wait_until(
                    "the last acknowledgements",
                    lambda: not any(thread.is_alive() for thread in self.threads),
                )
        finally:
            self.is_cancelled = True
