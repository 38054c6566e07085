"""The parts of a mail. One text and one HTML template render them, so all values are plain text."""

from urllib.parse import urlencode

import msgspec
from django.conf import settings


class Action(msgspec.Struct):
    label: str
    url: str


class Item(msgspec.Struct):
    title: str
    detail: str = ""
    url: str = ""


class MailContent(msgspec.Struct, kw_only=True):
    subject: str
    heading: str
    paragraphs: list[str] = []
    code: str = ""
    items: list[Item] = []
    action: Action | None = None
    footnote: str = ""


class Message(msgspec.Struct):
    recipient: str
    content: MailContent
    reply_to: str = ""


def build_app_url(route_path: str, **query: str) -> str:
    """Return the link to a screen. `route_path` has no leading slash."""
    url = f"{settings.PUBLIC_URL}/app/{route_path}"
    return f"{url}?{urlencode(query)}" if query else url
