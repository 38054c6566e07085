"""The production ASGI application in a uvicorn process, with synchronous clients for tests."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from urllib.parse import urlsplit

import aiohttp
import socketio
from django.conf import settings
from django.db import connection

TIMEOUT_SECONDS = 30


@contextmanager
def run_asgi_server():
    """Serve the test database on a loopback port, and yield the server's URL."""
    database_path = f"/{connection.settings_dict['NAME']}"
    database_url = urlsplit(os.environ["DATABASE_URL"])._replace(path=database_path).geturl()
    # The socket listens before the server starts, so a client needs no readiness check.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = ["--fd", str(listener.fileno()), "--log-level", "warning"]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "config.asgi:application", *options],
            cwd=settings.BASE_DIR,
            pass_fds=[listener.fileno()],
            env={
                **os.environ,
                "DJANGO_SETTINGS_MODULE": "config.settings.api",
                "DATABASE_URL": database_url,
                "PUBLIC_URL": url,
            },
        )
    try:
        yield url
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)


class Device:
    """One signed-in app. Its socket receives events only while one of its methods runs."""

    def __init__(self, url, runner, tokens):
        self.url, self.runner, self.tokens = url, runner, tokens
        self.events = asyncio.Queue()
        self.socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.socket.on("*", lambda name, payload=None: self.events.put_nowait((name, payload)))
        self.socket.on("connect_error", lambda error: self.events.put_nowait(("refused", error)))
        self.socket.on("disconnect", lambda _: self.events.put_nowait(("disconnect", None)))

    def run(self, coroutine):
        return self.runner.run(asyncio.wait_for(coroutine, TIMEOUT_SECONDS))

    def connect(self, auth):
        options = {"transports": ["websocket"], "wait_timeout": TIMEOUT_SECONDS}
        self.run(self.socket.connect(self.url, auth=auth, **options))

    def close(self):
        self.run(self.socket.disconnect())

    def receive_event(self):
        return self.run(self.events.get())

    def send_request(self, method, path, body=None):
        async def exchange():
            headers = {"Authorization": f"Bearer {self.tokens['access']}"}
            async with aiohttp.request(
                method, self.url + path, json=body, headers=headers, raise_for_status=True
            ) as response:
                return await response.json(content_type=None)

        return self.run(exchange())
