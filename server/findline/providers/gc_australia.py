"""Geocaching Australia. A password is exchanged for cookies, and only the cookies are kept."""

import re

from pydantic import TypeAdapter

from findline.bounding_box import BoundingBox
from findline.errors import ApiError, ErrorCode
from findline.providers.http_client import HttpClient, UpstreamResponse
from findline.providers.log_matching import select_matching_ids
from findline.providers.okapi import mapping, responses
from findline.providers.okapi.responses import OkapiModel
from findline.providers.okapi.search import build_search_parameters, fetch_search_page
from findline.providers.protocol import CacheResults, Connection, SearchResults, SignInResult
from findline.providers.transport import (
    parse_body,
    parse_optional_body,
    report_upstream_fault,
    send_request,
)
from findline.settings import GcAustraliaSettings
from findline.sources.cache_schemas import CacheType
from findline.sources.log_schemas import LogContent, LogRequest, LogType
from findline.sources.schemas import UpstreamAccount

CACHES_PATH = "/caches/geocaches/"
FAVOURITE_TOKEN = "*Recommended*"
COMMENT_TOKENS = re.compile(r"\*(Recommended|FTF|Overall Experience: ?\d)\*", re.IGNORECASE)
# The service has no error codes, so its message is all that tells these refusals apart.
LOGIN_MESSAGE = re.compile(r"\b(log(ged)? ?in|sign(ed)? ?in|authenticat\w+)\b", re.IGNORECASE)
CONSUMER_KEY_MESSAGE = re.compile(r"consumer.?key", re.IGNORECASE)
FOUND_LOG_TYPE_BY_CACHE_TYPE = {"webcam": "Webcam Photo Taken", "jigsaw": "Solved"}


class GcaError(OkapiModel):
    developer_message: str | None = None


class GcaData(OkapiModel):
    success: bool | None = None
    message: str | None = None
    cachername: str | None = None
    log_uuid: str | None = None


class GcaEnvelope(OkapiModel):
    error: GcaError | None = None
    data: GcaData = GcaData()


ENVELOPE = TypeAdapter(GcaEnvelope)


def get_refusal_message(response: UpstreamResponse) -> str | None:
    """Returns None for a success. A refusal can arrive with HTTP 200."""
    envelope = parse_optional_body(response, ENVELOPE.validate_json) or GcaEnvelope()
    if envelope.error is not None:
        return envelope.error.developer_message or ""
    if envelope.data.success is False:
        return envelope.data.message or ""
    if response.status_code == 401:
        return ""
    if not response.is_success:
        raise report_upstream_fault(response, "refused without a message")
    return None


def build_cookie_header(response: UpstreamResponse) -> str:
    """Keeps each value verbatim; a later cookie replaces an earlier one of the same name."""
    pairs = [header.split(";")[0].strip() for header in response.headers.getall("set-cookie", [])]
    return "; ".join({pair.partition("=")[0]: pair for pair in pairs}.values())


class GcAustraliaProvider:
    max_box_side_km: float | None = None

    def __init__(self, settings: GcAustraliaSettings, http_client: HttpClient) -> None:
        self._settings = settings
        self._http_client = http_client

    async def sign_in(self, username: str, password: str) -> SignInResult:
        response = await send_request(
            self._http_client,
            "POST",
            f"{self._settings.api_url}/login/login/",
            data={"username": username, "password": password},
        )
        if get_refusal_message(response) is not None:
            raise ApiError(ErrorCode.CREDENTIALS_REFUSED)
        cacher_name = parse_body(response, ENVELOPE.validate_json).data.cachername
        cookie = build_cookie_header(response)
        if not cacher_name or not cookie:
            raise report_upstream_fault(response, "cachername or the cookie is missing")
        return SignInResult(
            UpstreamAccount(id=cacher_name, username=cacher_name), {"cookie": cookie}
        )

    async def search_caches(
        self, connection: Connection, box: BoundingBox, offset: int, *, accept_capped: bool
    ) -> SearchResults:
        parameters = build_search_parameters(box)
        response = await self._call_api(connection, "GET", "/search/bbox/", parameters)
        search = parse_body(response, responses.SEARCH.validate_json)
        return await fetch_search_page(
            self, connection, search, offset, accept_capped=accept_capped
        )

    async def fetch_caches(self, connection: Connection, codes: list[str]) -> CacheResults:
        parameters = {"cache_codes": "|".join(codes), "lpc": "10"}
        response = await self._call_api(connection, "GET", CACHES_PATH, parameters)
        items = parse_body(response, responses.CACHES_BY_CODE.validate_json)
        return mapping.map_caches(items, short_description_is_html=True)

    async def submit_log(self, connection: Connection, log: LogRequest) -> str:
        comment = log.text
        if log.awards_favourite and FAVOURITE_TOKEN not in comment:
            comment = f"{comment}\n\n{FAVOURITE_TOKEN}".lstrip("\n")
        form = {
            "cache_code": log.cache_code,
            "logtype": await self._select_log_type(connection, log),
            "when": log.logged_at.strftime("%Y-%m-%d %H:%M:%S"),
            "comment": comment,
        }
        if log.password:
            form["password"] = log.password.get_secret_value()
        response = await self._call_api(
            connection, "POST", "/logs/submit/", form, ErrorCode.LOG_REFUSED
        )
        remote_id = parse_body(response, ENVELOPE.validate_json).data.log_uuid
        if not remote_id:
            raise report_upstream_fault(response, "log_uuid is missing")
        return remote_id

    async def find_log_ids(self, connection: Connection, log: LogContent) -> list[str]:
        parameters = {"cache_codes": log.cache_code, "lpc": "all"}
        response = await self._call_api(connection, "GET", CACHES_PATH, parameters)
        cache = parse_body(response, responses.LOGS_BY_CODE.validate_json).get(log.cache_code)
        own_logs = mapping.map_own_logs(cache, connection.account_id)
        # The service may remove the tokens from a comment, so they are not compared.
        for own_log in own_logs:
            own_log["text"] = COMMENT_TOKENS.sub("", own_log["text"])
        submitted = log.model_copy(update={"text": COMMENT_TOKENS.sub("", log.text)})
        return select_matching_ids(own_logs, submitted, tolerance_days=1)

    async def _select_log_type(self, connection: Connection, log: LogContent) -> str:
        if log.type is LogType.NOTE:
            return "Write note"
        if log.type is LogType.DID_NOT_FIND:
            return "Didn't find it"
        parameters = {"cache_codes": log.cache_code, "lpc": "1"}
        response = await self._call_api(connection, "GET", CACHES_PATH, parameters)
        cache = parse_body(response, responses.TYPES_BY_CODE.validate_json).get(log.cache_code)
        type_name = cache.type.lower() if cache else ""
        if mapping.map_type(type_name)[0] is CacheType.EVENT:
            return "Attended"
        return FOUND_LOG_TYPE_BY_CACHE_TYPE.get(type_name, "Found it")

    async def _call_api(
        self,
        connection: Connection,
        method: str,
        path: str,
        parameters: dict[str, str],
        refusal_code: ErrorCode = ErrorCode.UPSTREAM_REFUSED,
    ) -> UpstreamResponse:
        parameters = parameters | {"consumer_key": self._settings.consumer_key.get_secret_value()}
        response = await send_request(
            self._http_client,
            method,
            self._settings.api_url + path,
            headers={"Cookie": connection.credentials["cookie"]},
            **{"params" if method == "GET" else "data": parameters},
        )
        message = get_refusal_message(response)
        if message is None:
            return response
        if CONSUMER_KEY_MESSAGE.search(message):
            raise report_upstream_fault(response, "GC_AUSTRALIA__CONSUMER_KEY was refused")
        if response.status_code == 401 or LOGIN_MESSAGE.search(message):
            raise ApiError(ErrorCode.SOURCE_REVOKED)
        raise ApiError(refusal_code, message)
