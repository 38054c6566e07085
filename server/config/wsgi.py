"""The HTTP API. Run it with DJANGO_SETTINGS_MODULE=config.settings.api."""

from django.core.wsgi import get_wsgi_application

application = get_wsgi_application()
