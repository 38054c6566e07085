"""The routes that trackers call."""

import os
import sys

from django.core.wsgi import get_wsgi_application

from config.warm_up import warm_up_process

# Each thread that waits for the GIL wakes once per interval, and hundreds wait at a time.
GIL_SWITCH_INTERVAL_SECONDS = 0.1

sys.setswitchinterval(GIL_SWITCH_INTERVAL_SECONDS)
os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.ingest")
application = get_wsgi_application()
warm_up_process()

from milepost.ingest.writer import writer  # noqa: E402

writer.start()
