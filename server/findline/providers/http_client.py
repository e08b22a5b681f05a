"""The HTTP client that all the providers share."""

import asyncio
import ssl
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import Any

import httpx2

# Longer than limit_upstream_time allows, because a token refresh outlives its request.
SOCKET_TIMEOUT_SECONDS = 30
SHARD_COUNT = 50
CONNECTIONS_PER_SHARD = 10


def create_shard(ssl_context: ssl.SSLContext) -> httpx2.AsyncClient:
    return httpx2.AsyncClient(
        # All users share this client, so it must never store a cookie.
        cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
        headers={"User-Agent": "Findline"},
        timeout=SOCKET_TIMEOUT_SECONDS,
        limits=httpx2.Limits(max_connections=CONNECTIONS_PER_SHARD),
        verify=ssl_context,
    )


class HttpClient:
    """Distributes requests over SHARD_COUNT small connection pools.

    httpcore scans its whole pool and polls every idle socket twice a request, so with one large
    pool the cost of a request grows with the number of connections.
    """

    def __init__(self) -> None:
        ssl_context = httpx2.create_ssl_context()
        self._shards = [create_shard(ssl_context) for _ in range(SHARD_COUNT)]
        # One entry for each free connection. A stack, because the most recently used shard is the
        # likeliest to have an open connection.
        self._free_slots = [shard for shard in self._shards for _ in range(CONNECTIONS_PER_SHARD)]
        self._semaphore = asyncio.Semaphore(len(self._free_slots))

    async def request(self, method: str, url: str, **options: Any) -> httpx2.Response:
        async with self._semaphore:
            shard = self._free_slots.pop()
            try:
                return await shard.request(method, url, **options)
            finally:
                self._free_slots.append(shard)

    async def aclose(self) -> None:
        for shard in self._shards:
            await shard.aclose()
