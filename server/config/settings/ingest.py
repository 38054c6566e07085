"""Settings for processes that answer trackers only."""

from config.settings.base import *

MIDDLEWARE = ["django.middleware.security.SecurityMiddleware"]
ROOT_URLCONF = "config.ingest_urls"
