import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

LOOPBACK_HOST = "127.0.0.1"


class SmtpServer:
    """An SMTP server on loopback that a test can start late, to simulate an outage."""

    def __init__(self, settings):
        self.messages = []
        self.recipient_reply = "250 OK"
        # A bound socket that does not listen reserves the port and refuses connections.
        self.reserved_socket = socket.socket()
        self.reserved_socket.bind((LOOPBACK_HOST, 0))
        port = self.reserved_socket.getsockname()[1]
        self.controller = Controller(self, hostname=LOOPBACK_HOST, port=port)
        self.is_running = False
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST, settings.EMAIL_PORT = LOOPBACK_HOST, port

    def start(self):
        self.reserved_socket.close()
        self.controller.start()
        self.is_running = True

    def close(self):
        self.reserved_socket.close()
        if self.is_running:
            self.controller.stop()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
