"""The HTTP API, the admin and the web client."""

import os

from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.api")
application = get_wsgi_application()
