from importlib import import_module

from django.apps import AppConfig
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from milepost.common.encryption import get_ciphers

MIN_SECRET_KEY_LENGTH = 50


def validate_settings() -> None:
    """Refuse to start with a weak secret. WSGI and Celery processes run no system checks."""
    get_ciphers()
    if len(settings.SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
        raise ImproperlyConfigured(
            f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters."
        )
    if settings.REQUIRE_HTTPS and not settings.PUBLIC_URL.startswith("https://"):
        raise ImproperlyConfigured("PUBLIC_URL must start with https://.")


class CommonConfig(AppConfig):
    name = "milepost.common"

    def ready(self) -> None:
        validate_settings()
        # Binds the shared tasks to the configured broker in every process that sends them.
        import_module("config.celery")
