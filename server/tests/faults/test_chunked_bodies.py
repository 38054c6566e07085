"""A proxy that does not buffer requests passes a chunked body on, without a Content-Length."""

import json
from urllib.error import HTTPError
from urllib.request import Request, urlopen

import pytest

from milepost.common.json import MAX_BODY_BYTES


def post_chunks(deployment, tracker, chunks):
    url = f"{deployment.ingest_url}/ingest?ingestKey={tracker.ingest_key}"
    with urlopen(Request(url, iter(chunks))) as response:
        return json.load(response)


def test_chunked_array_is_stored_whole(deployment, tracker):
    first, second = (json.dumps(tracker.build_fix(index)).encode() for index in range(2))

    result = post_chunks(deployment, tracker, [b"[", first, b",", second, b"]"])

    assert result == {"acceptedCount": 2, "rejections": []}


def test_chunked_body_over_the_limit_is_a_413(deployment, tracker):
    with pytest.raises(HTTPError, match="413"):
        post_chunks(deployment, tracker, [b" " * (MAX_BODY_BYTES + 1)])
