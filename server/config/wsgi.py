"""The HTTP API, the admin and the web client."""

import os

from django.core.wsgi import get_wsgi_application

from config.warm_up import warm_up_process

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.api")
application = get_wsgi_application()
warm_up_process()
