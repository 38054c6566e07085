import asyncio
from datetime import datetime
from uuid import UUID

from benchmarks.support.processes import wait_until
from benchmarks.support.viewers import connect_viewer
from milepost.tracking.models import LiveState
from milepost.tracking.outbox import get_shard
from tests.faults.trackers import Tracker, create_fleet

BACKLOG_REQUEST_COUNT = 12
BACKLOG_REQUEST_SIZE = 1_000


def watch_positions(deployment, access_token, action):
    """Run `action(updates)` while a socket appends (vehicle ID, fix time) pairs to `updates`."""
    updates = []

    def record_event(name, payload):
        if name == "position":
            updates.extend((v["id"], datetime.fromisoformat(v["lastFixAt"])) for v in payload)

    async def run_action():
        async with connect_viewer(deployment.socket_url, access_token, record_event):
            await asyncio.to_thread(action, updates)

    asyncio.run(run_action())
    return updates


def get_last_update(tracker):
    return tracker.vehicle["id"], tracker.get_fix_time(tracker.acknowledged_count - 1)


def create_fleet_in_shard(api, shard):
    fleets = (create_fleet(api) for _ in range(200))
    return next(fleet for fleet in fleets if get_shard(UUID(fleet["id"])) == shard)


def test_an_open_socket_receives_positions_after_redis_restarts(
    deployment, redis, access_token, tracker
):
    def restart_redis(updates):
        redis.kill()
        redis.start()

        # Events are best effort, so those sent before the server resubscribes are lost.
        def has_update():
            tracker.send_fixes(1)
            return updates

        wait_until("a position event", has_update)

    updates = watch_positions(deployment, access_token, restart_redis)

    assert {vehicle_id for vehicle_id, _ in updates} == {tracker.vehicle["id"]}


def test_a_fix_overtakes_another_fleets_backlog(deployment, postgres, access_token, api, tracker):
    shard = get_shard(UUID(tracker.vehicle["fleetId"]))
    backlog_tracker = Tracker(deployment, api, create_fleet_in_shard(api, shard))

    def send_backlog_then_fix(updates):
        with postgres.block_writes(LiveState):
            for _ in range(BACKLOG_REQUEST_COUNT):
                backlog_tracker.send_fixes(BACKLOG_REQUEST_SIZE)
            tracker.send_fixes(1)
        expected = {get_last_update(tracker), get_last_update(backlog_tracker)}
        wait_until("both fleets' events", lambda: expected <= set(updates))

    updates = watch_positions(deployment, access_token, send_backlog_then_fix)

    assert updates.index(get_last_update(tracker)) < updates.index(get_last_update(backlog_tracker))
