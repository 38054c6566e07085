from django.urls import re_path
from django.views.generic import RedirectView

from milepost.operations.middleware import WEB_CLIENT_PREFIX
from milepost.operations.web_client import render_web_client

urlpatterns = [
    re_path(r"^(?:app)?$", RedirectView.as_view(url=WEB_CLIENT_PREFIX)),
    # A missing asset must be a 404: the page in its place would fail as a script.
    re_path(r"^app/(?!assets/)", render_web_client),
]
