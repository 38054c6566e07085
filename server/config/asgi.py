"""Socket.IO, and in development every HTTP route as well."""

import os

import socketio
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.api")
django_application = get_asgi_application()

from milepost.ingest.writer import writer  # noqa: E402
from milepost.realtime.server import socket_server, start_access_listener  # noqa: E402

writer.start()
application = socketio.ASGIApp(socket_server, django_application, on_startup=start_access_listener)
