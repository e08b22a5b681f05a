from typing import Annotated

import msgspec
from fastapi import APIRouter, Body, Depends, Query, Response
from fastapi.responses import RedirectResponse

from findline.auth.sessions import CurrentUserId, SessionId
from findline.bounding_box import parse_bounding_box
from findline.context import Context
from findline.errors import ApiError, ErrorCode
from findline.providers.protocol import BATCH_SIZE
from findline.sources import connect, store
from findline.sources.cache_schemas import CacheBatch, CachePage
from findline.sources.catalog import SourceDefinition, get_definition
from findline.sources.connections import open_connection
from findline.sources.log_delivery import deliver_log
from findline.sources.log_schemas import CACHE_CODE_PATTERN, LogReceipt, LogRequest
from findline.sources.paging import fetch_page
from findline.sources.schemas import (
    AuthorizationRequired,
    CompleteConnectionRequest,
    OAuthConnectRequest,
    PasswordConnectRequest,
    Source,
    SourceConnected,
    SourceKind,
)

router = APIRouter(prefix="/sources", tags=["sources"])

Definition = Annotated[SourceDefinition, Depends(get_definition)]
CallbackParameter = Annotated[str | None, Query(max_length=4000)]
BoxParameter = Annotated[
    str,
    Query(
        max_length=120,
        description="west,south,east,north in degrees, longitudes within -180..180. "
        "West is greater than east across the antimeridian.",
    ),
]
CodesParameter = Annotated[
    str,
    Query(
        pattern=f"^{CACHE_CODE_PATTERN}(,{CACHE_CODE_PATTERN}){{0,{BATCH_SIZE - 1}}}$",
        description=f"Up to {BATCH_SIZE} upper-case codes, separated by commas.",
    ),
]


def build_cache_response(body: CachePage | CacheBatch) -> Response:
    """Skips FastAPI's validation and encoding, which cost more than relaying a page does."""
    return Response(msgspec.json.encode(body), media_type="application/json")


@router.get("")
async def list_sources(context: Context, user_id: CurrentUserId) -> list[Source]:
    """Returns all eight sources, connected or not, always in the same order."""
    return await store.load_sources(context, user_id)


@router.post("/{kind}/connect")
async def connect_source(
    context: Context,
    user_id: CurrentUserId,
    definition: Definition,
    body: Annotated[OAuthConnectRequest | PasswordConnectRequest, Body(discriminator="method")],
) -> AuthorizationRequired | SourceConnected:
    """Starts OAuth, or connects at once with a password, as the source's connectMethod says.

    Errors: sourceUnavailable, credentialsRefused, rateLimited.
    """
    if isinstance(body, PasswordConnectRequest):
        source = await connect.connect_with_password(context, user_id, definition, body)
        return SourceConnected(source=source)
    url = await connect.start_oauth(context, user_id, definition, body.return_url)
    return AuthorizationRequired(authorization_url=url)


@router.get("/{kind}/callback", status_code=303, response_class=RedirectResponse)
async def handle_callback(
    context: Context,
    kind: SourceKind,
    state: CallbackParameter = None,
    code: CallbackParameter = None,
    oauth_token: CallbackParameter = None,
    oauth_verifier: CallbackParameter = None,
) -> str:
    """The listing service sends the browser here. The app does not call it."""
    return await connect.record_callback(
        context, kind, state or oauth_token or "", code or oauth_verifier
    )


@router.post("/{kind}/connect/complete")
async def complete_connection(
    context: Context,
    user_id: CurrentUserId,
    definition: Definition,
    body: CompleteConnectionRequest,
) -> Source:
    """Finishes OAuth with the one-time code from returnUrl. Errors: authorizationExpired."""
    return await connect.finish_oauth(context, user_id, definition, body.code)


@router.delete("/{kind}", status_code=204)
async def disconnect_source(
    context: Context, user_id: CurrentUserId, definition: Definition
) -> None:
    """Deletes the stored upstream token. Succeeds when there is none."""
    await store.delete_source(context, user_id, definition.id)


@router.get("/{kind}/caches", response_model=CachePage)
async def search_caches(
    context: Context,
    session_id: SessionId,
    definition: Definition,
    bbox: BoxParameter,
    cursor: Annotated[str | None, Query(max_length=500)] = None,
) -> Response:
    """Returns one page, of up to 50 caches, of those in an area.

    Errors: sourceNotConnected, sourceRevoked, quotaExceeded, rateLimited, upstreamRefused,
    upstreamUnavailable, upstreamTimeout.
    """
    try:
        area = parse_bounding_box(bbox)
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, str(error)) from error
    async with open_connection(context, session_id, definition.id) as connection:
        page = await fetch_page(connection.provider, connection, area, cursor)
    return build_cache_response(page)


@router.get("/{kind}/caches/by-code", response_model=CacheBatch)
async def get_caches_by_code(
    context: Context, session_id: SessionId, definition: Definition, codes: CodesParameter
) -> Response:
    """Returns the current listings of known caches. Errors: as searchCaches."""
    unique_codes = list(dict.fromkeys(codes.split(",")))
    async with open_connection(context, session_id, definition.id) as connection:
        results = await connection.provider.fetch_caches(connection, unique_codes)
    returned_codes = {cache["code"] for cache in results.caches}.union(results.failed_codes)
    batch: CacheBatch = {
        "caches": results.caches,
        "failedCodes": results.failed_codes,
        "missingCodes": [code for code in unique_codes if code not in returned_codes],
    }
    return build_cache_response(batch)


@router.post("/{kind}/logs")
async def submit_log(
    context: Context,
    session_id: SessionId,
    user_id: CurrentUserId,
    definition: Definition,
    body: LogRequest,
) -> LogReceipt:
    """Posts a log once. Repeating a request with the same id returns the same receipt.

    Errors: logRefused, accountMismatch, logInProgress (a 429: repeat after Retry-After), and
    those of searchCaches.
    """
    return await deliver_log(context, session_id, user_id, definition.id, body)
