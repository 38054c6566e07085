"""The routes that trackers call, for Granian's gevent runtime.

Hundreds of requests wait for each commit. With a thread for each, a request takes twice the CPU
time that it takes in a greenlet.
"""

from gevent import monkey

monkey.patch_all()

import os
from contextlib import closing
from wsgiref.types import StartResponse, WSGIEnvironment

from django.core.exceptions import ImproperlyConfigured
from django.core.wsgi import get_wsgi_application
from gevent import Greenlet, getcurrent

from config.warm_up import warm_up_process

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.ingest")
django_application = get_wsgi_application()
warm_up_process()

from milepost.common.json import MAX_BODY_BYTES
from milepost.ingest.writer import writer

writer.start()


def application(environ: WSGIEnvironment, start_response: StartResponse) -> list[bytes]:
    if not isinstance(getcurrent(), Greenlet):
        raise ImproperlyConfigured("config.ingest_wsgi requires Granian's --py-runtime gevent.")
    # Django reads no more than CONTENT_LENGTH, which a chunked body lacks.
    if "HTTP_TRANSFER_ENCODING" in environ:
        environ["CONTENT_LENGTH"] = str(MAX_BODY_BYTES + 1)
    # Granian sends a list in one write, and any other iterable as a chunked stream.
    with closing(django_application(environ, start_response)) as response:
        return list(response)
