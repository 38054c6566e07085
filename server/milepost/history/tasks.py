import time

from celery import shared_task

from milepost.history.summaries import collect_stale_ranges, rebuild_summary_batch

# Less than the beat interval, so that a long rebuild leaves the worker time for other tasks.
TIME_SLICE_SECONDS = 2


@shared_task
def rebuild_stale_summaries() -> None:
    deadline = time.monotonic() + TIME_SLICE_SECONDS
    collect_stale_ranges()
    while rebuild_summary_batch() and time.monotonic() < deadline:
        pass
