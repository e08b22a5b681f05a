import asyncio
import json
from contextlib import aclosing

import aiohttp
import pytest
from fastapi import FastAPI, Request, Response
from fastapi.responses import RedirectResponse

from dev.servers import get_listener_url, open_listener, serve_in_thread
from findline.errors import ApiError, ErrorCode
from findline.providers import http_client
from findline.providers.http_client import HttpClient
from findline.providers.transport import send_request

MAX_CONNECTION_COUNT = 20


@pytest.fixture(scope="module")
def echo_url():
    app = FastAPI()

    @app.get("/")
    async def echo_request(request: Request, response: Response, delay_seconds: float = 0):
        await asyncio.sleep(delay_seconds)
        response.set_cookie("session", "secret")
        return {"port": request.client.port, "cookie": request.headers.get("cookie")}

    @app.get("/long-header")
    async def send_long_header():
        return Response(headers={"Content-Security-Policy": "a" * 20_000})

    @app.get("/redirect")
    async def redirect_request():
        return RedirectResponse("/")

    with open_listener() as listener, serve_in_thread(app, listener):
        # aiohttp's default cookie jar ignores an IP address, so only a host name tests ours.
        yield get_listener_url(listener).replace("127.0.0.1", "localhost")


@pytest.fixture
async def closing_server():
    """Yields the URL of a server that closes each connection unanswered, and its requests."""
    request_lines = []

    async def close_connection(reader, writer):
        request_lines.append(await reader.readline())
        writer.close()

    with open_listener() as listener:
        async with await asyncio.start_server(close_connection, sock=listener):
            yield get_listener_url(listener), request_lines


@pytest.fixture
async def limited_client(monkeypatch):
    monkeypatch.setattr(http_client, "MAX_CONNECTION_COUNT", MAX_CONNECTION_COUNT)
    async with aclosing(HttpClient()) as client:
        yield client


async def get_json(client, url, **options):
    return json.loads((await client.request("GET", url, **options)).content)


async def test_sequential_requests_reuse_one_connection(limited_client, echo_url):
    bodies = [await get_json(limited_client, echo_url) for _ in range(3)]

    assert len({body["port"] for body in bodies}) == 1


async def test_cookie_of_one_response_is_not_sent_again(limited_client, echo_url):
    await get_json(limited_client, echo_url)

    assert (await get_json(limited_client, echo_url))["cookie"] is None


async def test_cookie_header_is_sent_verbatim(limited_client, echo_url):
    cookie = 'name=a%20b/c=="; list=1,2'

    body = await get_json(limited_client, echo_url, headers={"Cookie": cookie})

    assert body["cookie"] == cookie


async def test_redirect_is_not_followed(limited_client, echo_url):
    assert (await limited_client.request("GET", f"{echo_url}/redirect")).status_code == 307


async def test_long_response_header_is_accepted(limited_client, echo_url):
    assert (await limited_client.request("GET", f"{echo_url}/long-header")).status_code == 200


async def test_token_that_is_no_header_value_is_an_upstream_fault(limited_client, echo_url):
    with pytest.raises(ApiError) as caught:
        await send_request(limited_client, "GET", echo_url, headers={"Authorization": "a\nb"})

    assert caught.value.code is ErrorCode.UPSTREAM_UNAVAILABLE


@pytest.mark.parametrize(("method", "expected_count"), [("GET", 2), ("POST", 1)])
async def test_only_a_get_is_repeated(limited_client, closing_server, method, expected_count):
    url, request_lines = closing_server

    with pytest.raises(aiohttp.ClientError):
        await limited_client.request(method, url)

    assert len(request_lines) == expected_count


async def test_requests_above_the_limit_wait_for_a_connection(limited_client, echo_url):
    bodies = await asyncio.gather(
        *(get_json(limited_client, echo_url) for _ in range(MAX_CONNECTION_COUNT * 3))
    )

    assert len({body["port"] for body in bodies}) == MAX_CONNECTION_COUNT


async def test_cancelled_requests_release_their_connections(limited_client, echo_url):
    for _ in range(MAX_CONNECTION_COUNT + 1):
        with pytest.raises(TimeoutError):
            async with asyncio.timeout(0.01):
                await limited_client.request("GET", echo_url, params={"delay_seconds": 0.2})

    async with asyncio.timeout(5):
        assert (await limited_client.request("GET", echo_url)).status_code == 200
