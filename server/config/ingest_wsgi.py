"""The tracker routes. Run it with DJANGO_SETTINGS_MODULE=config.settings.ingest."""

from django.core.wsgi import get_wsgi_application

application = get_wsgi_application()

from milepost.ingest.writer import writer  # noqa: E402

writer.start()
