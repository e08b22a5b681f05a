"""Bodies of the routes that list and connect sources."""

from enum import StrEnum
from typing import Literal

from pydantic import Field

from findline.api_model import ApiModel, Password


class SourceKind(StrEnum):
    GC_LIVE = "gcLive"
    GC_AUSTRALIA = "gcAustralia"
    OPEN_CACHING = "openCaching"


class OpenCachingSite(StrEnum):
    DE = "de"
    PL = "pl"
    NL = "nl"
    RO = "ro"
    UK = "uk"
    US = "us"


class SourceStatus(StrEnum):
    NOT_CONNECTED = "notConnected"
    CONNECTED = "connected"
    ERROR = "error"


class ConnectMethod(StrEnum):
    OAUTH = "oauth"
    PASSWORD = "password"


class Capabilities(ApiModel):
    live_import: bool
    live_logging: bool


class UpstreamAccount(ApiModel):
    id: str
    """Stable across reconnections. A log request carries it as accountId."""
    username: str


class Source(ApiModel):
    id: str
    """gcLive, gcAustralia, or openCaching and the site, as in openCaching:de."""
    kind: SourceKind
    site: OpenCachingSite | None
    name: str
    available: bool
    """False when this server has no keys for the service. All capabilities are then false."""
    capabilities: Capabilities
    connect_method: ConnectMethod
    status: SourceStatus
    account: UpstreamAccount | None
    """Null when status is notConnected."""
    token_ref: str | None
    """An opaque handle to the stored upstream token. Null when status is notConnected."""


class OAuthConnectRequest(ApiModel):
    method: Literal["oauth"]
    return_url: str = Field(max_length=500)
    """One of the server's RETURN_URLS, such as findline://connect."""


class PasswordConnectRequest(ApiModel):
    method: Literal["password"]
    username: str = Field(min_length=1, max_length=200)
    password: Password


class AuthorizationRequired(ApiModel):
    result: Literal["authorizationRequired"] = "authorizationRequired"
    authorization_url: str
    """Open it in a browser, which ends at returnUrl with `?code=…` for completeConnection,
    or with `?error=denied` or `?error=expired`."""


class SourceConnected(ApiModel):
    result: Literal["connected"] = "connected"
    source: Source


class CompleteConnectionRequest(ApiModel):
    code: str = Field(min_length=1, max_length=200)
