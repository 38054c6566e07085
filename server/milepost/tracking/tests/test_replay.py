from datetime import timedelta
from itertools import pairwise

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from milepost.history.models import VehicleDailySummary
from milepost.history.tasks import rebuild_stale_summaries
from milepost.ingest.keys import get_or_create_key
from milepost.rules.engine import apply_fix
from milepost.rules.tests.strategies import generate_fixes
from milepost.rules.tests.tracks import Track
from milepost.testing.factories import VehicleFactory
from milepost.testing.trackers import evaluate_outbox, post_to_ingest
from milepost.tracking.evaluation import evaluate_batch
from milepost.tracking.models import FailedUpload, LiveState, OutboxEntry
from milepost.tracking.outbox import get_shard, requeue_failed_uploads
from milepost.tracking.tests.uploads import (
    encode_fixes,
    get_history,
    start_past_track,
    upload_fixes,
)

TRACK_START = timezone.now().replace(hour=23, minute=0, second=0, microsecond=0) - timedelta(
    days=25
)


def post_fixes(vehicle, fixes):
    post_to_ingest(encode_fixes(vehicle, fixes), get_or_create_key(vehicle.fleet_id, None))


def get_outcome(client, vehicle):
    """Return the history and the daily summaries, without what identifies the vehicle."""
    history = get_history(client, vehicle)
    for row in history["trips"] + history["stops"] + history["gaps"]:
        row.update(id=None, vehicleId=None)
    rebuild_stale_summaries()
    summaries = VehicleDailySummary.objects.filter(vehicle=vehicle).order_by("date").values()
    return history, [summary | {"vehicle_id": None} for summary in summaries]


@pytest.fixture
def replayed_fixes(monkeypatch):
    fixes = []

    def record_fix(state, fix, *arguments):
        fixes.append(fix)
        return apply_fix(state, fix, *arguments)

    monkeypatch.setattr("milepost.tracking.replay.apply_fix", record_fix)
    return fixes


@settings(
    max_examples=40,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(fixes=generate_fixes(TRACK_START, 12), random=st.randoms(use_true_random=True))
def test_order_batch_size_and_duplicates_change_nothing(
    owner_client, fleet, monkeypatch, fixes, random
):
    # Small budgets leave replays unfinished while further fixes arrive.
    monkeypatch.setattr("milepost.tracking.replay.WINDOW_FIX_COUNT", random.choice([2, 20, 500]))
    monkeypatch.setattr("milepost.tracking.replay.MAX_WINDOWS_PER_VEHICLE", random.choice([1, 4]))
    ordered, disordered = VehicleFactory.create_batch(2, fleet=fleet)
    upload_fixes(ordered, fixes)
    arrivals = fixes + random.sample(fixes, len(fixes) // 4)
    spread = random.choice([3, 30, 10_000])
    arrivals.sort(key=lambda fix: fixes.index(fix) + random.uniform(0, spread))
    cuts = sorted({0, len(arrivals), *random.choices(range(len(arrivals)), k=8)})

    for start, end in pairwise(cuts):
        post_fixes(disordered, arrivals[start:end])
        for _ in range(random.randrange(3)):
            evaluate_batch([get_shard(fleet.id)])
            rebuild_stale_summaries()
    evaluate_outbox()

    assert not FailedUpload.objects.exists()
    assert get_outcome(owner_client, disordered) == get_outcome(owner_client, ordered)


@settings(
    max_examples=15,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(fixes=generate_fixes(TRACK_START, 8), random=st.randoms(use_true_random=True))
def test_ignored_future_fixes_change_nothing(owner_client, fleet, monkeypatch, fixes, random):
    monkeypatch.setattr("milepost.tracking.replay.WINDOW_FIX_COUNT", random.choice([2, 500]))
    clean, disturbed = VehicleFactory.create_batch(2, fleet=fleet)
    upload_fixes(clean, fixes)
    arrivals = random.sample(fixes, len(fixes))
    future_track = Track(timezone.now() + timedelta(hours=1)).drive(3000, interval=500)
    for fix in future_track.fixes:
        arrivals.insert(random.randrange(len(arrivals)), fix)

    upload_fixes(disturbed, arrivals, batch_size=len(arrivals) // 8 + 1)

    assert get_outcome(owner_client, disturbed) == get_outcome(owner_client, clean)


def test_late_fix_replays_one_window_of_a_long_history(vehicle, replayed_fixes):
    track = start_past_track()
    for _ in range(12):
        track.drive(1800).park(1800, interval=300)
    upload_fixes(vehicle, track.fixes[:5] + track.fixes[6:])

    upload_fixes(vehicle, [track.fixes[5]])

    assert (len(track.fixes), len(replayed_fixes)) == (2_232, 372)


def test_duplicate_replays_nothing(vehicle, replayed_fixes):
    fixes = start_past_track().drive(600).fixes
    upload_fixes(vehicle, fixes)

    upload_fixes(vehicle, fixes)

    assert replayed_fixes == []


def test_long_replay_continues_in_later_batches(vehicle, replayed_fixes):
    fixes = start_past_track().drive(8 * 3600).fixes
    upload_fixes(vehicle, fixes[1:])
    post_fixes(vehicle, fixes[:1])

    evaluate_batch([get_shard(vehicle.fleet_id)])

    assert (len(replayed_fixes), OutboxEntry.objects.count()) == (1_440, 1)


def count_batch_queries(vehicles):
    for vehicle in vehicles:
        post_fixes(vehicle, start_past_track().drive(100, 95).park(400).drive(100).fixes)
    with CaptureQueriesContext(connection) as queries:
        evaluate_outbox()
    return len(queries)


def test_query_count_does_not_depend_on_the_number_of_vehicles(fleet):
    first, second, *others = VehicleFactory.create_batch(12, fleet=fleet)
    count_batch_queries([first])

    assert count_batch_queries(others) == count_batch_queries([second])


def fail_vehicle(monkeypatch, vehicle):
    def apply_or_fail(state, fix, alert_settings, output):
        if alert_settings.vehicle_id == vehicle.id:
            raise ValueError("Injected failure")
        return apply_fix(state, fix, alert_settings, output)

    monkeypatch.setattr("milepost.tracking.vehicle_run.apply_fix", apply_or_fail)


def test_failing_vehicle_does_not_block_the_others(fleet, monkeypatch):
    failing, *others = VehicleFactory.create_batch(4, fleet=fleet)
    fail_vehicle(monkeypatch, failing)
    for vehicle in [failing, *others]:
        post_fixes(vehicle, start_past_track().add_fix().fixes)

    evaluate_outbox()

    assert {live_state.vehicle for live_state in LiveState.objects.all()} == set(others)


def test_failed_upload_is_evaluated_by_its_retry(owner_client, vehicle, monkeypatch):
    fixes = start_past_track().drive(210).fixes
    with monkeypatch.context() as patch:
        fail_vehicle(patch, vehicle)
        post_fixes(vehicle, fixes[:10])
        evaluate_outbox()
    post_fixes(vehicle, fixes[10:])
    evaluate_outbox()

    requeue_failed_uploads()
    evaluate_outbox()

    assert get_history(owner_client, vehicle)["totals"]["distanceKm"] == pytest.approx(2)
