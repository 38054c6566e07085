from collections.abc import Callable
from threading import BoundedSemaphore

from django.http import HttpRequest, HttpResponseBase

from milepost.common.error_responses import render_unavailable
from milepost.common.json import MAX_BODY_BYTES

# About 60 fixes.
MAX_SMALL_BODY_BYTES = 10_000
MAX_CONCURRENT_LARGE_REQUESTS = 16
ADMISSION_TIMEOUT_SECONDS = 10


class AdmissionMiddleware:
    """Makes a large request wait before its body is read.

    This bounds the memory of decoded arrays, and the time that decoding takes from the writer.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response
        self.semaphore = BoundedSemaphore(MAX_CONCURRENT_LARGE_REQUESTS)

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        if int(request.META.get("CONTENT_LENGTH") or 0) <= MAX_SMALL_BODY_BYTES:
            return self.get_response(request)
        if not self.semaphore.acquire(timeout=ADMISSION_TIMEOUT_SECONDS):
            # An unread body would reset the connection, and the sender could miss the response.
            request.read(MAX_BODY_BYTES)
            return render_unavailable()
        try:
            return self.get_response(request)
        finally:
            self.semaphore.release()
