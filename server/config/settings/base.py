"""Settings for processes that connect as the database owner: commands, workers and beat."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ

django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parents[2]

SECRET_KEY = env.str("SECRET_KEY")
# Comma-separated "<key ID>:<base64 key>" entries. The first encrypts; all of them decrypt.
ENCRYPTION_KEYS: list[str] = env.list("ENCRYPTION_KEYS")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
REDIS_URL: str = env.str("REDIS_URL")
REDIS_TIMEOUT_SECONDS = 2

ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname, *env.list("EXTRA_ALLOWED_HOSTS", default=[])]

REQUIRE_HTTPS = env.bool("REQUIRE_HTTPS", default=True)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = REQUIRE_HTTPS
SECURE_REDIRECT_EXEMPT = ["^ping$", "^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = SECURE_HSTS_PRELOAD = True
# A Mapbox token can be restricted to this origin. No screen's URL leaves it.
SECURE_REFERRER_POLICY = "strict-origin"
# Further origins that the web client may call, such as Sentry's.
EXTRA_CONNECT_SOURCES: list[str] = env.list("EXTRA_CONNECT_SOURCES", default=[])

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "milepost.common",
    "milepost.mail",
    "milepost.accounts",
    "milepost.fleets",
    "milepost.vehicles",
    "milepost.ingest",
    "milepost.tracking",
    "milepost.realtime",
    "milepost.places",
    "milepost.history",
    "milepost.geofences",
    "milepost.alerts",
    "milepost.notifications",
    "milepost.maintenance",
    "milepost.fuel",
    "milepost.reports",
    "milepost.support",
    "milepost.operations",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "milepost.operations.middleware.BrowserPolicyMiddleware",
    "milepost.operations.middleware.StaticFilesMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "milepost.common.middleware.RequestTransactionMiddleware",
    "milepost.support.middleware.AdminRoleMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
]

ROOT_URLCONF = "config.urls"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

DATABASES: dict[str, dict[str, Any]] = {
    "default": {**env.db_url("DATABASE_URL"), "CONN_MAX_AGE": None, "CONN_HEALTH_CHECKS": True}
}
DATABASE_API_ROLE = "milepost_api"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    }
}

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

# Limits per client IP address. Raise them where many users share one address.
MAX_SIGN_IN_FAILURES_PER_MINUTE: int = env.int("MAX_SIGN_IN_FAILURES_PER_MINUTE", default=30)
MAX_ANONYMOUS_MAILS_PER_HOUR: int = env.int("MAX_ANONYMOUS_MAILS_PER_HOUR", default=30)

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=60),
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["milepost.accounts.authentication.SignInAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["milepost.common.json.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["milepost.common.json.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "milepost.common.negotiation.ContentNegotiation",
    "DEFAULT_PAGINATION_CLASS": "milepost.common.pagination.CursorPagination",
    "DEFAULT_SCHEMA_CLASS": "milepost.common.schema.AutoSchema",
    "EXCEPTION_HANDLER": "milepost.common.error_responses.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1 if REQUIRE_HTTPS else 0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Milepost API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "CAMELIZE_NAMES": True,
    # Without the default hook, choices stay inline and need no globally unique names.
    "POSTPROCESSING_HOOKS": [],
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_connect_timeout": REDIS_TIMEOUT_SECONDS}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_DB_REUSE_MAX = 1000
# Evaluation has its own queue, so that a slow SMTP server cannot delay the live map.
CELERY_TASK_ROUTES = {"milepost.tracking.tasks.evaluate_*": {"queue": "evaluation"}}

EMAIL_CONFIG = env.email_url("EMAIL_URL")
vars().update(EMAIL_CONFIG)
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL: str = env.str("MAIL_FROM")
SUPPORT_EMAIL: str = env.str("SUPPORT_EMAIL")

TIME_ZONE = "UTC"
USE_I18N = False
STATIC_URL = "/static/"
WEB_CLIENT_ROOT = Path(env.str("WEB_CLIENT_ROOT", default=str(BASE_DIR.parent / "dist" / "web")))
# The admin's few files are served from their packages, so there is no collectstatic step.
WHITENOISE_USE_FINDERS = True
WHITENOISE_IMMUTABLE_FILE_TEST = "^/app/assets/"
MEDIA_ROOT = env.path("MEDIA_ROOT", default=BASE_DIR / "media").root

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "line": {
            "class": "milepost.common.log_format.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "line"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django.request": {"level": "ERROR"}},
}
