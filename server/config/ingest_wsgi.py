"""The routes that trackers call."""

import os

from django.core.wsgi import get_wsgi_application

from config.warm_up import warm_up_process

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.ingest")
application = get_wsgi_application()
warm_up_process()

from milepost.ingest.writer import writer  # noqa: E402

writer.start()
