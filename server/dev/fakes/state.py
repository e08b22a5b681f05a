"""What the fake services remember, and the switches that change how they answer."""

import asyncio
import secrets
from collections import Counter, defaultdict
from dataclasses import dataclass, field
from typing import Annotated, Literal

from fastapi import Depends, Request, Response
from fastapi.responses import PlainTextResponse
from pydantic import ConfigDict, Field

from findline.api_model import ApiModel

REFUSAL_MESSAGE = "The fake service is set to refuse."
RATE_LIMIT_SECONDS = 7


class Behaviour(ApiModel):
    model_config = ConfigDict(extra="forbid")

    source_id: str | None = None
    """The one service that misbehaves, such as openCaching:de. None means all of them."""
    delay_seconds: float = Field(default=0, ge=0, le=120)
    log_response_delay_seconds: float = Field(default=0, ge=0, le=120)
    failure: Literal["refuse", "unavailable", "rateLimit", "loseLogResponse"] | None = None

    access_token_lifetime_seconds: int = 3599
    gc_live_log_status: Literal[200, 201] = 201
    gc_live_max_skip: int = 10_000
    australia_refusal_status: Literal[200, 400] = 400
    australia_sends_more: bool = True
    australia_escapes_comments: bool = True


class ReceivedLog(ApiModel):
    id: str
    source_id: str
    username: str
    cache_code: str
    type: str
    """The service's own name for the log type."""
    date: str
    """As the service received it."""
    text: str
    favourite: bool


@dataclass
class Grant:
    """A code, token or cookie that a fake has issued."""

    source_id: str
    purpose: str
    username: str = ""
    expires_at: float = float("inf")
    secret: str = ""
    details: dict[str, str] = field(default_factory=dict)


class EarlyResponse(Exception):  # noqa: N818
    """Ends a request with a response in the service's own error format."""

    def __init__(self, response: Response) -> None:
        self.response = response


class FakeState:
    def __init__(self) -> None:
        self.reset_all()

    def reset_all(self) -> None:
        self.behaviour = Behaviour()
        self.logs: list[ReceivedLog] = []
        self.grants: dict[str, Grant] = {}
        self.call_counts: Counter[str] = Counter()
        self.call_times: defaultdict[tuple[str, str], list[float]] = defaultdict(list)
        self.counted_codes: defaultdict[tuple[str, str], set[str]] = defaultdict(set)
        self.used_nonces: set[str] = set()

    def get_behaviour(self, source_id: str) -> Behaviour:
        return self.behaviour if self.behaviour.source_id in (None, source_id) else Behaviour()

    def issue_grant(self, grant: Grant) -> str:
        value = secrets.token_hex(16)
        self.grants[value] = grant
        return value

    def find_grant(self, value: str | None, source_id: str, purpose: str) -> Grant | None:
        grant = self.grants.get(value or "")
        return grant if grant and (grant.source_id, grant.purpose) == (source_id, purpose) else None

    def select_logs(self, source_id: str, cache_code: str) -> list[ReceivedLog]:
        """Returns the newest first."""
        key = (source_id, cache_code)
        return [log for log in reversed(self.logs) if (log.source_id, log.cache_code) == key]

    async def apply_behaviour(self, source_id: str, refusal: EarlyResponse) -> None:
        behaviour = self.get_behaviour(source_id)
        self.call_counts["api"] += 1
        await asyncio.sleep(behaviour.delay_seconds)
        if behaviour.failure == "refuse":
            raise refusal
        if behaviour.failure == "unavailable":
            raise EarlyResponse(PlainTextResponse("Service Unavailable", 503))
        if behaviour.failure == "rateLimit":
            header = "x-rate-limit-reset" if source_id == "gcLive" else "retry-after"
            raise EarlyResponse(
                Response(status_code=429, headers={header: str(RATE_LIMIT_SECONDS)})
            )

    async def store_log(self, log: ReceivedLog) -> None:
        self.logs.append(log)
        behaviour = self.get_behaviour(log.source_id)
        await asyncio.sleep(behaviour.log_response_delay_seconds)
        if behaviour.failure == "loseLogResponse":
            raise EarlyResponse(PlainTextResponse("Bad Gateway", 502))


async def get_state(request: Request) -> FakeState:
    state: FakeState = request.app.state.fake_state
    return state


State = Annotated[FakeState, Depends(get_state)]
