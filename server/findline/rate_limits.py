"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, func, update
from sqlalchemy.dialects.postgresql import insert

from findline.context import AppContext
from findline.errors import ApiError, ErrorCode
from findline.tables import RateLimitRow


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_count: int
    window: timedelta


def compute_key_hash(context: AppContext, limit: RateLimit) -> str:
    return context.keyring.compute_hash("rate-limit", limit.name, limit.subject)


async def consume_rate_limits(context: AppContext, *limits: RateLimit) -> None:
    """Counts one request against all limits, or against none when one of them is exceeded."""
    has_expired = RateLimitRow.expires_at <= func.now()
    wait_times: list[timedelta] = []
    async with context.pool.begin() as database:
        for limit in limits:
            window_end = func.now() + limit.window
            result = await database.execute(
                insert(RateLimitRow)
                .values(
                    key_hash=compute_key_hash(context, limit),
                    request_count=1,
                    expires_at=window_end,
                )
                .on_conflict_do_update(
                    index_elements=[RateLimitRow.key_hash],
                    set_={
                        "request_count": case(
                            (has_expired, 1), else_=RateLimitRow.request_count + 1
                        ),
                        "expires_at": case(
                            (has_expired, window_end), else_=RateLimitRow.expires_at
                        ),
                    },
                )
                .returning(RateLimitRow.request_count, RateLimitRow.expires_at, func.now())
            )
            request_count, expires_at, now = result.one()
            if request_count > limit.max_count:
                wait_times.append(expires_at - now)
        if wait_times:
            retry_after_seconds = math.ceil(max(wait_times).total_seconds())
            raise ApiError(ErrorCode.RATE_LIMITED, retry_after_seconds=retry_after_seconds)


async def refund_rate_limits(context: AppContext, *limits: RateLimit) -> None:
    async with context.pool.begin() as database:
        for limit in limits:
            await database.execute(
                update(RateLimitRow)
                .where(RateLimitRow.key_hash == compute_key_hash(context, limit))
                .values(request_count=func.greatest(RateLimitRow.request_count - 1, 0))
            )
