from typing import Any
from uuid import uuid4

from findline.bounding_box import BoundingBox
from findline.errors import ApiError, ErrorCode
from findline.providers.gc_live import responses
from findline.providers.gc_live.client import GcLiveClient, get_error_message
from findline.providers.gc_live.mapping import (
    format_logged_date,
    map_caches,
    map_log,
    select_log_type_id,
)
from findline.providers.gc_live.responses import GcCache, GcUser
from findline.providers.http_client import HttpClient, UpstreamResponse
from findline.providers.log_matching import select_matching_ids
from findline.providers.protocol import (
    BATCH_SIZE,
    AuthorizationStart,
    CacheResults,
    Connection,
    Credentials,
    SearchResults,
    SignInResult,
)
from findline.providers.transport import parse_body, report_upstream_fault
from findline.settings import GcLiveSettings
from findline.sources.cache_schemas import CacheLog
from findline.sources.log_schemas import LogContent, LogRequest
from findline.sources.schemas import UpstreamAccount

HIDDEN_USER_CODE = "PRHIDDEN"
LITE_PARAMETERS = {"lite": "true", "fields": responses.LITE_FIELDS}
FULL_PARAMETERS = {"lite": "false", "fields": responses.FULL_FIELDS, "expand": "geocachelogs:10"}


def raise_for_refusal(
    response: UpstreamResponse, code: ErrorCode = ErrorCode.UPSTREAM_REFUSED
) -> None:
    if not response.is_success:
        raise ApiError(code, get_error_message(response))


class GcLiveProvider:
    # A square of this side has a diagonal below the service's limit of 100 km.
    max_box_side_km: float | None = 70

    def __init__(
        self, settings: GcLiveSettings, http_client: HttpClient, callback_url: str
    ) -> None:
        self._client = GcLiveClient(settings, http_client, callback_url)

    async def start_authorization(self) -> AuthorizationStart:
        return self._client.build_authorization()

    async def finish_authorization(self, secrets: Credentials, grant: str) -> SignInResult:
        tokens = await self._client.exchange_code(grant, secrets["code_verifier"])
        response = await self._client.send_with_token(
            tokens, "GET", "/users/me", params={"fields": responses.USER_FIELDS}
        )
        raise_for_refusal(response)
        user = parse_body(response, responses.USER.decode)

        account_id = user.reference_code
        if not account_id or account_id == HIDDEN_USER_CODE:
            # Everyone who opted out of data sharing has this code, so it identifies nobody.
            account_id = f"{HIDDEN_USER_CODE}:{uuid4()}"
        account = UpstreamAccount(id=account_id, username=user.username or "Hidden account")
        return SignInResult(account, tokens | {"tier": "premium" if user.is_premium else "basic"})

    async def search_caches(
        self, connection: Connection, box: BoundingBox, offset: int, *, accept_capped: bool
    ) -> SearchResults:
        query = f"box:[[{box.north:.6f},{box.west:.6f}],[{box.south:.6f},{box.east:.6f}]]"
        response = await self._request_caches(
            connection, "/geocaches/search", {"q": query, "skip": offset, "take": BATCH_SIZE}
        )
        if response.status_code == 400 and offset > 0:
            # The same query was accepted at a lower offset, so skip has passed its maximum.
            return SearchResults(CacheResults(), offset, is_capped=True)
        raise_for_refusal(response)

        items = parse_body(response, responses.decode_cache_list)
        total_header = response.headers.get("x-total-count", "")
        if not total_header.isdecimal():
            raise report_upstream_fault(response, "x-total-count is missing")
        if not items:
            return SearchResults(CacheResults(), offset, is_capped=offset < int(total_header))
        return SearchResults(map_caches(items), int(total_header))

    async def fetch_caches(self, connection: Connection, codes: list[str]) -> CacheResults:
        response = await self._request_caches(
            connection, "/geocaches", {"referenceCodes": ",".join(codes)}
        )
        if response.status_code == 404:
            return CacheResults()
        raise_for_refusal(response)
        return map_caches(parse_body(response, responses.decode_cache_list))

    async def submit_log(self, connection: Connection, log: LogRequest) -> str:
        if not log.text.strip():
            raise ApiError(ErrorCode.LOG_REFUSED, "Geocaching.com needs some text in every log.")
        cache = await self._fetch_lite_cache(connection, log.cache_code)
        body = {
            "geocacheCode": log.cache_code,
            "geocacheLogType": {"id": select_log_type_id(log.type, cache)},
            "loggedDate": format_logged_date(
                log.logged_at, cache.iana_timezone_id if cache else None
            ),
            "text": log.text,
            "usedFavoritePoint": log.awards_favourite,
        }
        response = await self._client.call_api(
            connection, "POST", "/geocachelogs", params={"fields": "referenceCode"}, json=body
        )
        raise_for_refusal(response, ErrorCode.LOG_REFUSED)
        return parse_body(response, responses.REFERENCE.decode).reference_code

    async def find_log_ids(self, connection: Connection, log: LogContent) -> list[str]:
        own_logs: list[CacheLog] = []
        while True:
            parameters = {
                "geocacheCode": log.cache_code,
                "fields": responses.LOG_FIELDS,
                "skip": len(own_logs),
                "take": BATCH_SIZE,
            }
            response = await self._get_path(connection, "/users/me/geocachelogs", parameters)
            raise_for_refusal(response)
            page = parse_body(response, responses.LOG_LIST.decode)
            own_logs += map(map_log, page)
            if len(page) < BATCH_SIZE:
                return select_matching_ids(own_logs, log, tolerance_days=0)

    async def _request_caches(
        self, connection: Connection, path: str, parameters: dict[str, Any]
    ) -> UpstreamResponse:
        """Asks for full caches for a premium member while that quota lasts, else for lite ones."""
        # A basic member's level is read each time, so that an upgrade needs no reconnection.
        is_premium = connection.credentials["tier"] == "premium"
        if is_premium or (await self._fetch_user(connection)).is_premium:
            response = await self._get_path(connection, path, parameters | FULL_PARAMETERS)
            if response.status_code != 403:
                return response

        response = await self._get_path(connection, path, parameters | LITE_PARAMETERS)
        if response.status_code == 403 and await self._is_lite_quota_exhausted(connection):
            raise ApiError(ErrorCode.QUOTA_EXCEEDED)
        return response

    async def _is_lite_quota_exhausted(self, connection: Connection) -> bool:
        limits = (await self._fetch_user(connection)).geocache_limits
        remaining_count = limits.lite_calls_remaining if limits else None
        return remaining_count is not None and remaining_count < BATCH_SIZE

    async def _fetch_lite_cache(self, connection: Connection, code: str) -> GcCache | None:
        """Returns None when the cache cannot be read, so that a used-up quota blocks no log."""
        parameters = {"referenceCodes": code} | LITE_PARAMETERS
        response = await self._get_path(connection, "/geocaches", parameters)
        items = parse_body(response, responses.decode_cache_list) if response.is_success else []
        return next((item for item in items if isinstance(item, GcCache)), None)

    async def _fetch_user(self, connection: Connection) -> GcUser:
        response = await self._get_path(connection, "/users/me", {"fields": responses.USER_FIELDS})
        raise_for_refusal(response)
        return parse_body(response, responses.USER.decode)

    async def _get_path(
        self, connection: Connection, path: str, parameters: dict[str, Any]
    ) -> UpstreamResponse:
        return await self._client.call_api(connection, "GET", path, params=parameters)
