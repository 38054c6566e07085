"""Settings for processes that answer trackers only."""

from config.settings.base import *

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "milepost.ingest.middleware.AdmissionMiddleware",
]
# Each request has its own greenlet, so no later request could reuse its connection.
DATABASES["default"]["CONN_MAX_AGE"] = 0
ROOT_URLCONF = "config.ingest_urls"
