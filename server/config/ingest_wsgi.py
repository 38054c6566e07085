"""The routes that trackers call, for Granian's gevent runtime.

Hundreds of requests wait for each commit. With a thread for each, a request takes twice the CPU
time that it takes in a greenlet.
"""

from gevent import monkey

monkey.patch_all()

import os
from contextlib import closing
from wsgiref.types import StartResponse, WSGIEnvironment

from django.core.wsgi import get_wsgi_application

from config.warm_up import warm_up_process

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.ingest")
django_application = get_wsgi_application()
warm_up_process()

from milepost.ingest.writer import writer

writer.start()


def application(environ: WSGIEnvironment, start_response: StartResponse) -> list[bytes]:
    """Granian sends a list in one write, and any other iterable as a chunked stream."""
    with closing(django_application(environ, start_response)) as response:
        return list(response)
