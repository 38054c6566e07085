import asyncio

import aiohttp

from milepost.tracking.models import Position

REQUEST_COUNT = 200


async def post_concurrently(url, tracker):
    """Return each response's status and whether it has Retry-After."""

    async def post_fix(index):
        async with session.post("/ingest", json=tracker.build_fix(index)) as response:
            return response.status, "Retry-After" in response.headers

    async with aiohttp.ClientSession(
        url,
        headers={"Authorization": f"Bearer {tracker.ingest_key}"},
        connector=aiohttp.TCPConnector(limit=REQUEST_COUNT),
    ) as session:
        return await asyncio.gather(*map(post_fix, range(REQUEST_COUNT)))


def test_requests_beyond_the_databases_capacity_get_503_with_retry_after(
    deployment, postgres, tracker
):
    with postgres.block_writes(Position):
        outcomes = asyncio.run(post_concurrently(deployment.ingest_url, tracker))

    assert set(outcomes) == {(503, True)}
