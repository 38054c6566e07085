"""The routes that trackers call."""

import os

from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.ingest")
application = get_wsgi_application()

from milepost.ingest.writer import writer  # noqa: E402

writer.start()
