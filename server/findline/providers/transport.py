"""HTTP to the listing services, and the failures that mean the same at all of them."""

import asyncio
import json
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress
from typing import Any, TypeVar

import httpx2
import structlog

from findline.errors import ApiError, ErrorCode
from findline.providers.http_client import HttpClient

logger = structlog.get_logger()

Body = TypeVar("Body")

DEFAULT_RETRY_AFTER_SECONDS = 60


@asynccontextmanager
async def limit_upstream_time(timeout_seconds: float) -> AsyncIterator[None]:
    """Sets one deadline for all the upstream calls of a request."""
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
    except TimeoutError as error:
        raise ApiError(ErrorCode.UPSTREAM_TIMEOUT) from error


async def get_with_retry(client: HttpClient, url: str, **options: Any) -> httpx2.Response:
    """Tries twice, because the service can close a pooled connection just as it is reused."""
    with suppress(httpx2.NetworkError, httpx2.RemoteProtocolError):
        return await client.request("GET", url, **options)
    return await client.request("GET", url, **options)


async def send_request(
    client: HttpClient, method: str, url: str, **options: Any
) -> httpx2.Response:
    """Returns a 2xx or 4xx response other than 429. Only a GET is repeated."""
    try:
        if method == "GET":
            response = await get_with_retry(client, url, **options)
        else:
            response = await client.request(method, url, **options)
    except httpx2.TimeoutException as error:
        raise ApiError(ErrorCode.UPSTREAM_TIMEOUT) from error
    except httpx2.HTTPError as error:
        logger.warning("upstream_unreachable", url=url, error_type=type(error).__name__)
        raise ApiError(ErrorCode.UPSTREAM_UNAVAILABLE) from error

    if response.status_code == 429:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            "The service is getting too many requests. Try again shortly.",
            parse_retry_after(response),
        )
    if not (response.is_success or response.is_client_error) or response.status_code == 408:
        raise report_upstream_fault(response, "unexpected status")
    return response


def parse_retry_after(response: httpx2.Response) -> int:
    value = response.headers.get("x-rate-limit-reset") or response.headers.get("retry-after") or ""
    return max(1, int(value)) if value.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS


def report_upstream_fault(response: httpx2.Response, reason: str) -> ApiError:
    """Logs a failure that the user cannot correct, and returns the error to raise."""
    url = str(response.request.url.copy_with(query=None))
    logger.warning("upstream_fault", url=url, status=response.status_code, reason=reason)
    return ApiError(ErrorCode.UPSTREAM_UNAVAILABLE)


def replace_lone_surrogates(content: bytes) -> bytes:
    """A service that truncates text in UTF-16 can leave half an emoji, which decoders refuse."""
    return json.dumps(json.loads(content), ensure_ascii=False).encode(errors="replace")


def parse_body(response: httpx2.Response, decode: Callable[[bytes], Body]) -> Body:
    with suppress(ValueError):
        return decode(response.content)
    try:
        return decode(replace_lone_surrogates(response.content))
    except ValueError:
        # Not chained: a validation error quotes the body, which can hold a token.
        raise report_upstream_fault(response, "unreadable body") from None


def parse_optional_body(response: httpx2.Response, decode: Callable[[bytes], Body]) -> Body | None:
    try:
        return decode(response.content)
    except ValueError:
        return None
