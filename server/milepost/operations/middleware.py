from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase
from whitenoise.middleware import WhiteNoiseMiddleware

WEB_CLIENT_PREFIX = "/app/"

# react-native-web fills an empty <style> element through the CSSOM. This is that element's hash.
EMPTY_STYLE_HASH = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='"


class StaticFilesMiddleware(WhiteNoiseMiddleware):  # type: ignore[misc]
    """Serves the built web client as well as the admin's static files."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        super().__init__(get_response)
        if settings.WEB_CLIENT_ROOT.is_dir():
            self.add_files(settings.WEB_CLIENT_ROOT, prefix=WEB_CLIENT_PREFIX)


class BrowserPolicyMiddleware:
    """Sets the content security policy, and keeps fleet data out of HTTP caches."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response
        connect_sources = ["'self'", "https://api.mapbox.com", *settings.EXTRA_CONNECT_SOURCES]
        self.policy = "; ".join(
            [
                "default-src 'self'",
                f"connect-src {' '.join(connect_sources)}",
                "img-src 'self' data: blob:",
                f"style-src 'self' {EMPTY_STYLE_HASH}",
                "object-src 'none'",
                "base-uri 'none'",
                "form-action 'self'",
                "frame-ancestors 'none'",
            ]
        )

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        response = self.get_response(request)
        response.setdefault("Content-Security-Policy", self.policy)
        response.setdefault("Cache-Control", "no-store")
        return response
