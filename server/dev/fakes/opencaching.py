"""OKAPI's methods, for all six sites."""

import html
from datetime import UTC, datetime, timedelta, timezone
from typing import Annotated
from uuid import NAMESPACE_URL, uuid4, uuid5

from fastapi import APIRouter, Depends, Request
from fastapi.responses import JSONResponse

from dev.fakes import okapi_format, world
from dev.fakes.okapi_format import DID_NOT_FIND_TYPE, FIND_TYPES, Json
from dev.fakes.opencaching_oauth import SignedCall, build_error, get_source_id, verify_signature
from dev.fakes.state import REFUSAL_MESSAGE, EarlyResponse, FakeState, ReceivedLog, State
from dev.fakes.world import InventedCache
from dev.logins import LOG_PASSWORD
from findline.sources.schemas import OpenCachingSite

PREFIX_BY_SITE = {"de": "OC", "pl": "OP", "nl": "OB", "ro": "OR", "uk": "OK", "us": "OU"}
TYPE_BY_KIND = {
    "mystery": "Quiz",
    "solved": "Quiz",
    "multi": "Multi",
    "event": "Event",
    "webcam": "Webcam",
}
SITE_TIME_ZONE = timezone(timedelta(hours=2))

router = APIRouter(prefix="/opencaching/{site}/okapi/services")


def build_parameter_error(parameter: str, message: str) -> EarlyResponse:
    return build_error(400, message, "bad_request", "invalid_parameter", parameter=parameter)


def build_log_refusal(message: str) -> EarlyResponse:
    body = {"success": False, "message": message, "log_uuid": None, "log_uuids": []}
    return EarlyResponse(JSONResponse(body))


async def authenticate_call(request: Request, state: State, site: OpenCachingSite) -> SignedCall:
    call = await verify_signature(request, state, site, "access")
    if request.url.path.endswith("/logs/submit"):
        refusal = build_log_refusal(REFUSAL_MESSAGE)
    else:
        refusal = build_parameter_error("cache_codes", REFUSAL_MESSAGE)
    await state.apply_behaviour(get_source_id(site), refusal)
    return call


Call = Annotated[SignedCall, Depends(authenticate_call)]


def format_user(source_id: str, username: str) -> Json:
    return {"uuid": str(uuid5(NAMESPACE_URL, f"{source_id}/{username}")), "username": username}


def format_received_log(log: ReceivedLog) -> Json:
    return {
        "uuid": log.id,
        "date": datetime.fromisoformat(log.date).astimezone(SITE_TIME_ZONE).isoformat(),
        "type": log.type,
        "comment": html.escape(log.text).replace("\n", "<br />"),
        "user": format_user(log.source_id, log.username),
    }


def select_own_logs(state: FakeState, call: SignedCall, code: str) -> list[ReceivedLog]:
    logs = state.select_logs(call.grant.source_id, code)
    return [log for log in logs if log.username == call.grant.username]


def format_cache(state: FakeState, call: SignedCall, cache: InventedCache) -> Json:
    own_logs = select_own_logs(state, call, cache.code)
    if call.parameters.get("user_logs_only") == "true":
        logs = [format_received_log(log) for log in own_logs]
    else:
        received = state.select_logs(call.grant.source_id, cache.code)
        logs = [format_received_log(log) for log in received]
        logs += okapi_format.format_invented_logs(cache)

    item = okapi_format.format_common_fields(cache, own_logs)
    item["type"] = TYPE_BY_KIND.get(cache.kind, "Traditional")
    item["description"] += f"<p>&copy; {cache.owner}, the fake Opencaching</p>"
    item["latest_logs"] = okapi_format.limit_logs(logs, call.parameters)
    if cache.corrected_position:
        location = okapi_format.format_location(cache.corrected_position)
        name = f"{cache.code}-USER-COORDS"
        item["alt_wpts"].append({"name": name, "location": location, "type": "user-coords"})

    fields = call.parameters.get("fields", "code|name|location|type|status").split("|")
    if unknown_fields := set(fields) - set(item):
        raise build_parameter_error("fields", f"Unknown fields: {sorted(unknown_fields)}.")
    return {name: item[name] for name in fields}


def validate_log(call: SignedCall, cache: InventedCache, own_logs: list[ReceivedLog]) -> None:
    parameters = call.parameters
    log_type = parameters.get("logtype", "")
    is_find = log_type in FIND_TYPES
    if parameters.get("comment_format") != "plaintext":
        raise build_parameter_error("comment_format", "This fake reads plaintext only.")
    recommend = parameters.get("recommend", "false")
    if recommend not in ("true", "false") or (recommend == "true" and not is_find):
        raise build_parameter_error("recommend", "Only a find can recommend a cache.")

    visit_types = ("Attended",) if cache.kind == "event" else ("Found it", DID_NOT_FIND_TYPE)
    if log_type not in (*visit_types, "Comment"):
        raise build_log_refusal("This cache does not take this log type.")
    if log_type == "Comment" and not parameters.get("comment", "").strip():
        raise build_log_refusal("Your comment is empty.")
    if datetime.fromisoformat(parameters["when"]) > datetime.now(UTC) + timedelta(minutes=5):
        raise build_log_refusal("You are trying to publish a log with a date in the future.")
    password = parameters.get("password", "").lower()
    if is_find and cache.kind == "password" and password != LOG_PASSWORD:
        raise build_log_refusal("Wrong password.")
    # Only the sites other than .de refuse a visit after a find.
    has_found = any(log.type in FIND_TYPES for log in own_logs)
    if has_found and log_type != "Comment" and call.site is not OpenCachingSite.DE:
        raise build_log_refusal("You have already found this cache.")


@router.get("/users/user")
async def get_user(call: Call) -> Json:
    return format_user(call.grant.source_id, call.grant.username)


@router.get("/caches/search/bbox")
async def search_caches(call: Call) -> Json:
    try:
        return okapi_format.search_codes(PREFIX_BY_SITE[call.site], call.parameters)
    except ValueError as error:
        raise build_parameter_error("bbox", str(error)) from error


@router.get("/caches/geocaches")
async def get_caches(state: State, call: Call) -> Json:
    try:
        codes = okapi_format.split_codes(call.parameters)
    except ValueError as error:
        raise build_parameter_error("cache_codes", str(error)) from error
    caches = {code: world.find_cache(PREFIX_BY_SITE[call.site], code) for code in codes}
    return {
        code: format_cache(state, call, cache) if cache else None for code, cache in caches.items()
    }


@router.post("/logs/submit")
async def create_log(state: State, call: Call) -> Json:
    parameters = call.parameters
    cache = world.find_cache(PREFIX_BY_SITE[call.site], parameters.get("cache_code", ""))
    if cache is None:
        raise build_parameter_error("cache_code", "This cache does not exist.")

    own_logs = select_own_logs(state, call, cache.code)
    content = (parameters["logtype"], parameters["when"], parameters.get("comment", ""))
    log = next((log for log in own_logs if (log.type, log.date, log.text) == content), None)
    if log is None:
        validate_log(call, cache, own_logs)
        log = ReceivedLog(
            id=str(uuid4()),
            source_id=call.grant.source_id,
            username=call.grant.username,
            cache_code=cache.code,
            type=parameters["logtype"],
            date=parameters["when"],
            text=parameters.get("comment", ""),
            favourite=parameters.get("recommend") == "true",
        )
        await state.store_log(log)
    return {"success": True, "message": "Posted.", "log_uuid": log.id, "log_uuids": [log.id]}
