"""HTTP to the listing services, and the failures that mean the same at all of them."""

import asyncio
import json
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress
from typing import Any, TypeVar

import aiohttp
import structlog
from yarl import URL

from findline.errors import ApiError, ErrorCode
from findline.providers.http_client import HttpClient, UpstreamResponse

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


def remove_query(url: str | URL) -> str:
    """A query can hold a consumer key or a position, which the log must not."""
    return str(URL(url).with_query(None))


async def send_request(
    client: HttpClient, method: str, url: str | URL, **options: Any
) -> UpstreamResponse:
    """Returns a 2xx or 4xx response other than 408 and 429."""
    try:
        response = await client.request(method, url, **options)
    except TimeoutError as error:
        raise ApiError(ErrorCode.UPSTREAM_TIMEOUT) from error
    # ValueError: a token or cookie that the service issued is not a valid header value.
    except (aiohttp.ClientError, ValueError) as error:
        logger.warning(
            "upstream_unreachable", url=remove_query(url), error_type=type(error).__name__
        )
        raise ApiError(ErrorCode.UPSTREAM_UNAVAILABLE) from error

    if response.status_code == 429:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            "The service is getting too many requests. Try again shortly.",
            parse_retry_after(response),
        )
    is_refusal = 400 <= response.status_code < 500 and response.status_code != 408
    if not (response.is_success or is_refusal):
        raise report_upstream_fault(response, "unexpected status")
    return response


def parse_retry_after(response: UpstreamResponse) -> int:
    value = response.headers.get("x-rate-limit-reset") or response.headers.get("retry-after") or ""
    return max(1, int(value)) if value.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS


def report_upstream_fault(response: UpstreamResponse, reason: str) -> ApiError:
    """Logs a failure that the user cannot correct, and returns the error to raise."""
    url = remove_query(response.url)
    logger.warning("upstream_fault", url=url, status=response.status_code, reason=reason)
    return ApiError(ErrorCode.UPSTREAM_UNAVAILABLE)


def replace_lone_surrogates(content: bytes) -> bytes:
    """A service that truncates text in UTF-16 can leave half an emoji, which decoders refuse."""
    return json.dumps(json.loads(content), ensure_ascii=False).encode(errors="replace")


def parse_body(response: UpstreamResponse, decode: Callable[[bytes], Body]) -> Body:
    with suppress(ValueError):
        return decode(response.content)
    try:
        return decode(replace_lone_surrogates(response.content))
    except ValueError:
        # Not chained: a validation error quotes the body, which can hold a token.
        raise report_upstream_fault(response, "unreadable body") from None


def parse_optional_body(response: UpstreamResponse, decode: Callable[[bytes], Body]) -> Body | None:
    try:
        return decode(response.content)
    except ValueError:
        return None
