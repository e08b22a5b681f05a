import asyncio
from contextlib import aclosing

import pytest
from fastapi import FastAPI, Request, Response

from dev.servers import get_listener_url, open_listener, serve_in_thread
from findline.providers import http_client
from findline.providers.http_client import CONNECTIONS_PER_SHARD, HttpClient

SHARD_COUNT = 2
SLOT_COUNT = SHARD_COUNT * CONNECTIONS_PER_SHARD


@pytest.fixture(scope="module")
def echo_url():
    app = FastAPI()

    @app.get("/")
    async def echo_request(request: Request, response: Response, delay_seconds: float = 0):
        await asyncio.sleep(delay_seconds)
        response.set_cookie("session", "secret")
        return {"port": request.client.port, "cookies": request.cookies}

    with open_listener() as listener, serve_in_thread(app, listener):
        yield get_listener_url(listener)


@pytest.fixture
async def sharded_client(monkeypatch):
    monkeypatch.setattr(http_client, "SHARD_COUNT", SHARD_COUNT)
    async with aclosing(HttpClient()) as client:
        yield client


async def test_sequential_requests_reuse_one_connection_without_cookies(sharded_client, echo_url):
    bodies = [(await sharded_client.request("GET", echo_url)).json() for _ in range(SLOT_COUNT + 1)]

    assert len({body["port"] for body in bodies}) == 1
    assert not any(body["cookies"] for body in bodies)


async def test_requests_above_the_limit_wait_for_a_connection(sharded_client, echo_url):
    responses = await asyncio.gather(
        *(sharded_client.request("GET", echo_url) for _ in range(SLOT_COUNT * 3))
    )

    assert len({response.json()["port"] for response in responses}) == SLOT_COUNT


async def test_cancelled_requests_release_their_slots(sharded_client, echo_url):
    for _ in range(SLOT_COUNT + 1):
        with pytest.raises(TimeoutError):
            async with asyncio.timeout(0.01):
                await sharded_client.request("GET", echo_url, params={"delay_seconds": 0.2})

    async with asyncio.timeout(5):
        assert (await sharded_client.request("GET", echo_url)).status_code == 200
