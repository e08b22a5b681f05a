"""What the routes need from a listing service. Every failure is an ApiError."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from typing import Protocol, runtime_checkable

from findline.bounding_box import BoundingBox
from findline.sources.cache_schemas import Cache
from findline.sources.log_schemas import LogContent, LogRequest
from findline.sources.schemas import UpstreamAccount

BATCH_SIZE = 50

Credentials = dict[str, str]
"""Tokens or cookies. Only the provider that made them reads them."""

Exchange = Callable[[Credentials], Awaitable[Credentials | None]]
"""Returns new credentials, or None when the service has revoked the old ones."""


class Connection(Protocol):
    """One user's connection to one service."""

    account_id: str
    credentials: Credentials

    async def refresh_credentials(self, exchange: Exchange) -> None:
        """Replaces credentials, calling exchange only when no other request already has."""


@dataclass(frozen=True)
class SignInResult:
    account: UpstreamAccount
    credentials: Credentials = field(repr=False)


@dataclass(frozen=True)
class AuthorizationStart:
    url: str
    state: str
    """The value by which the callback is recognised."""
    secrets: Credentials = field(repr=False)


@dataclass(frozen=True)
class CacheResults:
    caches: list[Cache] = field(default_factory=list)
    failed_codes: list[str] = field(default_factory=list)


@dataclass(frozen=True)
class SearchResults:
    results: CacheResults
    total_count: int
    """The number of caches that can be reached in this box by raising the offset."""
    is_capped: bool = False
    """True when the box holds more than total_count."""


class Provider(Protocol):
    max_box_side_km: float | None

    async def search_caches(
        self, connection: Connection, box: BoundingBox, offset: int, *, accept_capped: bool
    ) -> SearchResults:
        """Returns up to BATCH_SIZE caches of a box that does not cross the antimeridian.

        Without accept_capped the caller discards a capped result, so its caches can be left out.
        """

    async def fetch_caches(self, connection: Connection, codes: list[str]) -> CacheResults:
        """Takes up to BATCH_SIZE codes, and omits those that the service does not know."""

    async def submit_log(self, connection: Connection, log: LogRequest) -> str:
        """Returns the remote id. After a 5xx ApiError the log may exist; after a 4xx, not."""

    async def find_log_ids(self, connection: Connection, log: LogContent) -> list[str]:
        """Returns the remote ids of the account's logs that have this content."""


@runtime_checkable
class OAuthSignIn(Protocol):
    async def start_authorization(self) -> AuthorizationStart: ...

    async def finish_authorization(self, secrets: Credentials, grant: str) -> SignInResult:
        """grant is the callback's OAuth 2 code or OAuth 1 verifier."""


@runtime_checkable
class PasswordSignIn(Protocol):
    async def sign_in(self, username: str, password: str) -> SignInResult: ...
