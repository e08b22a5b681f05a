"""One Opencaching site, through OKAPI and OAuth 1.0a."""

from datetime import UTC, datetime, time
from urllib.parse import parse_qsl, urlencode
from zoneinfo import ZoneInfo

from authlib.oauth1 import ClientAuth
from pydantic import BaseModel, TypeAdapter
from yarl import URL

from findline.bounding_box import BoundingBox
from findline.errors import ApiError, ErrorCode
from findline.providers.http_client import HttpClient, UpstreamResponse
from findline.providers.log_matching import select_matching_ids
from findline.providers.okapi import mapping, responses
from findline.providers.okapi.search import build_search_parameters, fetch_search_page
from findline.providers.protocol import (
    AuthorizationStart,
    CacheResults,
    Connection,
    Credentials,
    SearchResults,
    SignInResult,
)
from findline.providers.transport import (
    parse_body,
    parse_optional_body,
    report_upstream_fault,
    send_request,
)
from findline.settings import OpenCachingSettings
from findline.sources.cache_schemas import CacheType
from findline.sources.log_schemas import LogContent, LogRequest, LogType
from findline.sources.schemas import OpenCachingSite, UpstreamAccount

API_URL_BY_SITE = {
    OpenCachingSite.DE: "https://www.opencaching.de/okapi",
    OpenCachingSite.PL: "https://opencaching.pl/okapi",
    OpenCachingSite.NL: "https://www.opencaching.nl/okapi",
    OpenCachingSite.RO: "https://www.opencaching.ro/okapi",
    OpenCachingSite.UK: "https://opencache.uk/okapi",
    OpenCachingSite.US: "https://www.opencaching.us/okapi",
}
TIME_ZONE_BY_SITE = {
    OpenCachingSite.DE: ZoneInfo("Europe/Berlin"),
    OpenCachingSite.PL: ZoneInfo("Europe/Warsaw"),
    OpenCachingSite.NL: ZoneInfo("Europe/Amsterdam"),
    OpenCachingSite.RO: ZoneInfo("Europe/Bucharest"),
    OpenCachingSite.UK: ZoneInfo("Europe/London"),
    OpenCachingSite.US: ZoneInfo("America/Chicago"),
}
# attribution_note is left out because OKAPI appends it, with its links, to the description.
CACHE_FIELDS = (
    "code|name|location|type|status|url|owner|size2|difficulty|terrain|date_hidden|"
    "recommendations|short_description|description|hint2|is_found|is_not_found|req_passwd|"
    "my_notes|attr_acodes|attrnames|alt_wpts|latest_logs"
)
CACHES_METHOD = "caches/geocaches"
FORM_CONTENT_TYPE = "application/x-www-form-urlencoded"
SIGN_AGAIN_REASONS = {"invalid_timestamp", "nonce_already_used"}


class OkapiError(BaseModel):
    developer_message: str | None = None
    reason_stack: list[str] = []
    parameter: str | None = None


class OkapiErrorBody(BaseModel):
    error: OkapiError


class OkapiAccount(BaseModel):
    uuid: str
    username: str


class OkapiSubmission(BaseModel):
    success: bool
    message: str | None = None
    log_uuid: str | None = None


ERROR_BODY = TypeAdapter(OkapiErrorBody)
ACCOUNT = TypeAdapter(OkapiAccount)
SUBMISSION = TypeAdapter(OkapiSubmission)


def parse_error(response: UpstreamResponse) -> OkapiError:
    body = parse_optional_body(response, ERROR_BODY.validate_json)
    return body.error if body else OkapiError()


def classify_refusal(response: UpstreamResponse, refusal_code: ErrorCode) -> ApiError:
    error = parse_error(response)
    if "invalid_token" in error.reason_stack:
        return ApiError(ErrorCode.SOURCE_REVOKED)
    is_about_content = not {"invalid_parameter", "missing_parameter"}.isdisjoint(error.reason_stack)
    if is_about_content and error.parameter != "consumer_key":
        return ApiError(refusal_code, error.developer_message)
    return report_upstream_fault(response, f"refused with reason_stack {error.reason_stack}")


def parse_token(response: UpstreamResponse) -> Credentials:
    values = dict(parse_qsl(response.content.decode(errors="replace")))
    if "oauth_token" not in values or "oauth_token_secret" not in values:
        raise report_upstream_fault(response, "no token in the body")
    return {"token": values["oauth_token"], "token_secret": values["oauth_token_secret"]}


def format_log_time(logged_at: datetime, site_zone: ZoneInfo, now: datetime) -> str:
    """Returns the instant nearest to logged_at that the site shows on the day the user chose.

    The site refuses a time in the future, so logged_at stays as it is until that day begins there.
    """
    day_start = datetime.combine(logged_at.date(), time.min, site_zone)
    day_end = datetime.combine(logged_at.date(), time.max, site_zone)
    log_time = logged_at if day_start > now else min(max(logged_at, day_start), day_end)
    return log_time.isoformat(timespec="seconds")


class OpenCachingProvider:
    max_box_side_km: float | None = None

    def __init__(
        self,
        site: OpenCachingSite,
        settings: OpenCachingSettings,
        http_client: HttpClient,
        callback_url: str,
    ) -> None:
        self._services_url = f"{settings.api_url or API_URL_BY_SITE[site]}/services"
        self._time_zone = TIME_ZONE_BY_SITE[site]
        self._settings = settings
        self._http_client = http_client
        self._callback_url = callback_url

    async def start_authorization(self) -> AuthorizationStart:
        response = await self._call_method(
            "POST", "oauth/request_token", {"redirect_uri": self._callback_url}, {}
        )
        request_token = parse_token(response)
        url = URL(f"{self._services_url}/oauth/authorize").with_query(
            oauth_token=request_token["token"], interactivity="confirm_user"
        )
        return AuthorizationStart(str(url), request_token["token"], request_token)

    async def finish_authorization(self, secrets: Credentials, grant: str) -> SignInResult:
        response = await self._send_signed(
            "POST", "oauth/access_token", secrets | {"verifier": grant}, {}
        )
        if not response.is_success:
            raise ApiError(ErrorCode.AUTHORIZATION_EXPIRED)
        credentials = parse_token(response)
        response = await self._call_method(
            "GET", "users/user", credentials, {"fields": "uuid|username"}
        )
        user = parse_body(response, ACCOUNT.validate_json)
        return SignInResult(UpstreamAccount(id=user.uuid, username=user.username), credentials)

    async def search_caches(
        self, connection: Connection, box: BoundingBox, offset: int, *, accept_capped: bool
    ) -> SearchResults:
        response = await self._call_method(
            "GET", "caches/search/bbox", connection.credentials, build_search_parameters(box)
        )
        search = parse_body(response, responses.SEARCH.validate_json)
        return await fetch_search_page(
            self, connection, search, offset, accept_capped=accept_capped
        )

    async def fetch_caches(self, connection: Connection, codes: list[str]) -> CacheResults:
        parameters = {"cache_codes": "|".join(codes), "fields": CACHE_FIELDS, "lpc": "10"}
        response = await self._call_method("GET", CACHES_METHOD, connection.credentials, parameters)
        items = parse_body(response, responses.CACHES_BY_CODE.validate_json)
        return mapping.map_caches(items, short_description_is_html=False)

    async def submit_log(self, connection: Connection, log: LogRequest) -> str:
        form = {
            "cache_code": log.cache_code,
            "logtype": await self._select_log_type(connection, log),
            "comment": log.text,
            "comment_format": "plaintext",
            "when": format_log_time(log.logged_at, self._time_zone, datetime.now(UTC)),
            "recommend": "true" if log.awards_favourite else "false",
        }
        if log.password:
            form["password"] = log.password.get_secret_value()
        response = await self._call_method(
            "POST", "logs/submit", connection.credentials, form, ErrorCode.LOG_REFUSED
        )
        submission = parse_body(response, SUBMISSION.validate_json)
        if not submission.success:
            raise ApiError(ErrorCode.LOG_REFUSED, submission.message)
        if not submission.log_uuid:
            raise report_upstream_fault(response, "log_uuid is missing")
        return submission.log_uuid

    async def find_log_ids(self, connection: Connection, log: LogContent) -> list[str]:
        parameters = {
            "cache_codes": log.cache_code,
            "fields": "latest_logs",
            "user_logs_only": "true",
            "lpc": "all",
        }
        response = await self._call_method("GET", CACHES_METHOD, connection.credentials, parameters)
        cache = parse_body(response, responses.LOGS_BY_CODE.validate_json).get(log.cache_code)
        own_logs = mapping.map_own_logs(cache, connection.account_id)
        # The site reports the day in its own time zone.
        return select_matching_ids(own_logs, log, tolerance_days=1)

    async def _select_log_type(self, connection: Connection, log: LogContent) -> str:
        if log.type is LogType.NOTE:
            return "Comment"
        if log.type is LogType.DID_NOT_FIND:
            return "Didn't find it"
        parameters = {"cache_codes": log.cache_code, "fields": "type"}
        response = await self._call_method("GET", CACHES_METHOD, connection.credentials, parameters)
        cache = parse_body(response, responses.TYPES_BY_CODE.validate_json).get(log.cache_code)
        is_event = cache is not None and mapping.map_type(cache.type)[0] is CacheType.EVENT
        return "Attended" if is_event else "Found it"

    async def _call_method(
        self,
        http_method: str,
        name: str,
        oauth_values: Credentials,
        parameters: dict[str, str],
        refusal_code: ErrorCode = ErrorCode.UPSTREAM_REFUSED,
    ) -> UpstreamResponse:
        response = await self._send_signed(http_method, name, oauth_values, parameters)
        if not response.is_success and SIGN_AGAIN_REASONS & set(parse_error(response).reason_stack):
            response = await self._send_signed(http_method, name, oauth_values, parameters)
        if not response.is_success:
            raise classify_refusal(response, refusal_code)
        return response

    async def _send_signed(
        self, http_method: str, name: str, oauth_values: Credentials, parameters: dict[str, str]
    ) -> UpstreamResponse:
        """oauth_values holds ClientAuth's token, token_secret, verifier or redirect_uri."""
        consumer_secret = self._settings.consumer_secret.get_secret_value()
        auth = ClientAuth(self._settings.consumer_key, consumer_secret, **oauth_values)
        url, form = f"{self._services_url}/{name}", urlencode(parameters)
        if http_method == "GET":
            url, headers, body = auth.prepare("GET", f"{url}?{form}", {}, None)
        else:
            url, headers, body = auth.prepare(
                "POST", url, {"Content-Type": FORM_CONTENT_TYPE}, form
            )
        signed_url = URL(url, encoded=True)
        return await send_request(
            self._http_client, http_method, signed_url, headers=headers, data=body or None
        )
