"""Group commit: one thread per process stores whatever queued during its previous commit."""

import logging
import math
import queue
import threading
import time
from concurrent.futures import Future
from contextlib import suppress

from django.db import connection

from milepost.common.errors import ServiceUnavailable
from milepost.common.row_security import bypass_row_security
from milepost.ingest.storage import IngestOutcome, IngestRequest, store_requests
from milepost.tracking.tasks import request_evaluation
from milepost.tracking.uptime import UPTIME_RECORD_INTERVAL, record_uptime

logger = logging.getLogger(__name__)

MAX_QUEUED_REQUESTS = 1_000
MAX_MESSAGES_PER_COMMIT = 2_000
COMMIT_TIMEOUT_SECONDS = 10
# A commit's fixed cost equals that of about 40 fixes, so a busy process commits less often.
COMMIT_INTERVAL_SECONDS_PER_REQUEST = 0.005
MAX_COMMIT_INTERVAL_SECONDS = 0.05

QueuedRequest = tuple[IngestRequest, Future[IngestOutcome]]


def get_commit_interval(request_count: int) -> float:
    """Return the seconds from the start of a commit of `request_count` requests to the next."""
    return min(request_count * COMMIT_INTERVAL_SECONDS_PER_REQUEST, MAX_COMMIT_INTERVAL_SECONDS)


class Writer:
    def __init__(self) -> None:
        self.queue: queue.Queue[QueuedRequest] = queue.Queue(MAX_QUEUED_REQUESTS)
        self.uptime_deadline = 0.0
        self.commit_deadline = math.inf
        self.is_running = False
        self.thread = threading.Thread(target=self.run, name="ingest-writer", daemon=True)

    def start(self) -> None:
        self.is_running = True
        self.thread.start()

    def stop(self) -> None:
        """End the thread after its current commit, and close its database connection."""
        self.is_running = False
        # An empty request wakes the thread if it is waiting.
        self.queue.put((IngestRequest("", []), Future()))
        self.thread.join()

    def submit_request(self, request: IngestRequest) -> IngestOutcome:
        """Return after the commit. A 503 tells the tracker to resend, which is idempotent."""
        # Behind a stuck commit, each request would wait for the whole timeout.
        if time.monotonic() > self.commit_deadline:
            raise ServiceUnavailable
        future: Future[IngestOutcome] = Future()
        try:
            self.queue.put_nowait((request, future))
            return future.result(COMMIT_TIMEOUT_SECONDS)
        except (queue.Full, TimeoutError) as error:
            raise ServiceUnavailable from error

    def run(self) -> None:
        while self.is_running:
            queued = self.dequeue_requests()
            start_time = time.monotonic()
            self.commit_deadline = start_time + COMMIT_TIMEOUT_SECONDS
            self.commit_requests(queued)
            self.commit_deadline = math.inf
            time.sleep(max(0, start_time + get_commit_interval(len(queued)) - time.monotonic()))
        connection.close()

    def dequeue_requests(self) -> list[QueuedRequest]:
        queued: list[QueuedRequest] = []
        with suppress(queue.Empty):
            queued.append(self.queue.get(timeout=UPTIME_RECORD_INTERVAL.total_seconds()))
            message_count = len(queued[0][0].messages)
            while message_count < MAX_MESSAGES_PER_COMMIT:
                queued.append(self.queue.get_nowait())
                message_count += len(queued[-1][0].messages)
        return queued

    def commit_requests(self, queued: list[QueuedRequest]) -> None:
        try:
            self.record_uptime_if_due()
            outcomes = store_requests([request for request, _ in queued])
        except Exception as error:
            # Only the type is logged: a database error's text can quote the row.
            logger.error("An ingest commit failed with %s", type(error).__name__)
            connection.close()
            for _, future in queued:
                future.set_exception(ServiceUnavailable())
            return
        for (_, future), outcome in zip(queued, outcomes, strict=True):
            future.set_result(outcome)
        try:
            if queued:
                request_evaluation()
        except Exception as error:
            logger.warning("Evaluation is left to beat after %s", type(error).__name__)

    def record_uptime_if_due(self) -> None:
        if time.monotonic() >= self.uptime_deadline:
            with bypass_row_security():
                record_uptime()
            self.uptime_deadline = time.monotonic() + UPTIME_RECORD_INTERVAL.total_seconds()


writer = Writer()
