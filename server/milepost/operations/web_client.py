from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from milepost.common.error_responses import render_error


@require_safe
def render_web_client(request: HttpRequest) -> HttpResponse:
    """Answer every screen's URL with the one page, which routes in the browser."""
    try:
        return HttpResponse((settings.WEB_CLIENT_ROOT / "index.html").read_bytes())
    except FileNotFoundError:
        return render_error(404, "not_found", "The web client is not built: run npm run build:web.")
