"""The HTTP client that all the providers share."""

from dataclasses import dataclass, field
from typing import Any

import aiohttp
from multidict import CIMultiDictProxy
from yarl import URL

# Longer than limit_upstream_time allows, because a token refresh outlives its request.
REQUEST_TIMEOUT_SECONDS = 30
MAX_CONNECTION_COUNT = 500
# A Content-Security-Policy can exceed aiohttp's default of 8 KB.
MAX_HEADER_BYTES = 64 * 1024
MAX_HEADER_COUNT = 256


@dataclass(frozen=True)
class UpstreamResponse:
    """A response whose body has been read. All but its status can hold a secret."""

    status_code: int
    url: URL = field(repr=False)
    headers: CIMultiDictProxy[str] = field(repr=False)
    content: bytes = field(repr=False)

    @property
    def is_success(self) -> bool:
        return 200 <= self.status_code < 300


class HttpClient:
    """Uses aiohttp, which needs a fraction of httpx's CPU time for a request.

    aiohttp repeats a GET once when the connection closes before the response, and never a POST.
    """

    def __init__(self) -> None:
        self._session = aiohttp.ClientSession(
            connector=aiohttp.TCPConnector(limit=MAX_CONNECTION_COUNT),
            # All users share this client, so it must never store a cookie.
            cookie_jar=aiohttp.DummyCookieJar(),
            headers={"User-Agent": "Findline"},
            timeout=aiohttp.ClientTimeout(total=REQUEST_TIMEOUT_SECONDS),
            max_line_size=MAX_HEADER_BYTES,
            max_field_size=MAX_HEADER_BYTES,
            max_headers=MAX_HEADER_COUNT,
        )

    async def request(self, method: str, url: str | URL, **options: Any) -> UpstreamResponse:
        """Follows no redirect, so that only configured hosts receive a user's credentials."""
        async with self._session.request(method, url, allow_redirects=False, **options) as response:
            content = await response.read()
        return UpstreamResponse(response.status, response.url, response.headers, content)

    async def aclose(self) -> None:
        await self._session.close()
