"""Settings for tests and static checks, with the local defaults of dev/defaults.env."""

from pathlib import Path

import environ

environ.Env.read_env(Path(__file__).resolve().parents[3] / "dev" / "defaults.env")

from config.settings.base import *  # noqa: E402

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_BROKER_URL = "memory://"
