import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

PRODUCTION_VARIABLES = {
    "DJANGO_SETTINGS_MODULE": "config.settings.api",
    "PUBLIC_URL": "https://fleet.example.com",
    "SECRET_KEY": secrets.token_urlsafe(50),
    "REQUIRE_HTTPS": None,
}


def run_python(*arguments, **overrides):
    variables = os.environ | PRODUCTION_VARIABLES | overrides
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env={name: value for name, value in variables.items() if value is not None},
        capture_output=True,
        text=True,
    )


def test_deployment_check_passes():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", None),
        ("SECRET_KEY", "short"),
        ("ENCRYPTION_KEYS", None),
        ("ENCRYPTION_KEYS", "1:c2hvcnQ="),
        ("PUBLIC_URL", "http://fleet.example.com"),
    ],
)
def test_server_refuses_to_start_and_names_the_variable(name, value):
    result = run_python("-c", "import config.wsgi", **{name: value})

    assert result.returncode == 1
    assert name in result.stderr.splitlines()[-1]


def test_plain_http_is_redirected(client, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert client.get("/vehicles")["Location"] == "https://testserver/vehicles"


def test_https_through_the_proxy_gets_hsts(client):
    response = client.get("/ping", HTTP_X_FORWARDED_PROTO="https")

    assert response["Strict-Transport-Security"].startswith("max-age=31536000")
