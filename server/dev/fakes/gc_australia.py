"""Geocaching Australia: a cookie sign-in, loosely typed values and refusals without codes."""

import html
import secrets
from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response
from fastapi.responses import JSONResponse

from dev.fakes import okapi_format, world
from dev.fakes.okapi_format import DID_NOT_FIND_TYPE, Json
from dev.fakes.state import REFUSAL_MESSAGE, EarlyResponse, FakeState, Grant, ReceivedLog, State
from dev.fakes.world import InventedCache
from dev.logins import GC_AUSTRALIA_CONSUMER_KEY, LOG_PASSWORD, is_valid_login

SOURCE_ID = "gcAustralia"
COOKIE_NAME = "phpbb3mysql_data"
FAVOURITE_TOKEN = "*Recommended*"
TYPE_BY_KIND = {
    "mystery": "Unknown or Mystery",
    "solved": "Unknown or Mystery",
    "multi": "Multi-cache",
    "event": "Event",
    "webcam": "Webcam",
}
FIND_TYPE_BY_KIND = {"event": "Attended", "webcam": "Webcam Photo Taken"}

router = APIRouter(prefix="/gc-australia")


def build_error(state: FakeState, message: str) -> EarlyResponse:
    status = state.get_behaviour(SOURCE_ID).australia_refusal_status
    return EarlyResponse(JSONResponse({"error": {"developer_message": message}}, status))


def get_cacher_name(username: str) -> str:
    """Differs from the username, as a real one can."""
    return username.title()


async def authenticate_call(request: Request, state: State) -> tuple[str, dict[str, str]]:
    """Returns the username and the call's parameters."""
    values = await request.form() if request.method == "POST" else request.query_params
    parameters = {name: str(value) for name, value in values.items()}
    if parameters.get("consumer_key") != GC_AUSTRALIA_CONSUMER_KEY:
        raise build_error(state, "Invalid consumer_key.")
    grant = state.find_grant(request.cookies.get(COOKIE_NAME), SOURCE_ID, "cookie")
    if grant is None:
        raise build_error(state, "You must be logged in.")
    await state.apply_behaviour(SOURCE_ID, build_error(state, REFUSAL_MESSAGE))
    return grant.username, parameters


Call = Annotated[tuple[str, dict[str, str]], Depends(authenticate_call)]


def format_received_log(state: FakeState, log: ReceivedLog) -> Json:
    is_escaped = state.get_behaviour(SOURCE_ID).australia_escapes_comments
    cacher_name = get_cacher_name(log.username)
    return {
        "uuid": int(log.id),
        "date": log.date.replace(" ", "T") + "+1000",
        "type": log.type,
        "comment": html.escape(log.text).replace("\n", "<br />") if is_escaped else log.text,
        "user": {"uuid": cacher_name, "username": cacher_name},
    }


def format_cache(
    state: FakeState, cache: InventedCache, username: str, parameters: dict[str, str]
) -> Json:
    received = state.select_logs(SOURCE_ID, cache.code)
    logs = [format_received_log(state, log) for log in received]
    item = okapi_format.format_common_fields(
        cache, [log for log in received if log.username == username]
    )
    corrected_position = cache.corrected_position or (cache.lat, cache.lon)
    return item | {
        "type": TYPE_BY_KIND.get(cache.kind, "Traditional"),
        "corrected_location": okapi_format.format_location(corrected_position),
        "size2": cache.size.title(),
        "difficulty": str(cache.difficulty),
        "is_found": int(item["is_found"]),
        "attr_acodes": [],
        "attrnames": [],
        "attribution_note": "Invented data &copy; the fake Geocaching Australia",
        "latest_logs": okapi_format.limit_logs(
            logs + okapi_format.format_invented_logs(cache), parameters
        ),
    }


@router.post("/login/login/")
async def log_in(
    request: Request,
    state: State,
    username: Annotated[str, Form()] = "",
    password: Annotated[str, Form()] = "",
) -> Response:
    await state.apply_behaviour(SOURCE_ID, build_error(state, REFUSAL_MESSAGE))
    if request.cookies:
        raise build_error(state, "Another user's cookie was sent with this login.")
    if not is_valid_login(username, password):
        raise build_error(state, "Wrong username or password.")
    response = JSONResponse(
        {"data": {"success": True, "message": "Welcome.", "cachername": get_cacher_name(username)}}
    )
    response.set_cookie("phpbb3mysql_sid", secrets.token_hex(8))
    response.set_cookie(COOKIE_NAME, state.issue_grant(Grant(SOURCE_ID, "cookie", username)))
    return response


@router.get("/search/bbox/")
async def search_caches(state: State, call: Call) -> Json:
    try:
        body = okapi_format.search_codes("GA", call[1])
    except ValueError as error:
        raise build_error(state, str(error)) from error
    if not state.get_behaviour(SOURCE_ID).australia_sends_more:
        del body["more"]
    return body


@router.get("/caches/geocaches/")
async def get_caches(state: State, call: Call) -> Json:
    username, parameters = call
    try:
        caches = {
            code: world.find_cache("GA", code) for code in okapi_format.split_codes(parameters)
        }
    except ValueError as error:
        raise build_error(state, str(error)) from error
    return {
        code: format_cache(state, cache, username, parameters) if cache else None
        for code, cache in caches.items()
    }


@router.post("/logs/submit/")
async def create_log(state: State, call: Call) -> Json:
    username, parameters = call
    cache = world.find_cache("GA", parameters.get("cache_code", ""))
    if cache is None:
        raise build_error(state, "Unknown cache_code.")
    log_type = parameters.get("logtype", "")
    find_type = FIND_TYPE_BY_KIND.get(cache.kind, "Found it")
    if log_type not in (find_type, DID_NOT_FIND_TYPE, "Write note"):
        raise build_error(state, "Invalid logtype.")
    needs_password = log_type == find_type and cache.kind == "password"
    if needs_password and parameters.get("password") != LOG_PASSWORD:
        raise build_error(state, "Wrong codeword.")
    try:
        datetime.strptime(parameters.get("when", "") + "+1000", "%Y-%m-%d %H:%M:%S%z")
    except ValueError as error:
        raise build_error(state, "when must be YYYY-MM-DD HH:MM:SS.") from error

    comment = parameters.get("comment", "")
    log = ReceivedLog(
        id=str(secrets.randbelow(10**12)),
        source_id=SOURCE_ID,
        username=username,
        cache_code=cache.code,
        type=log_type,
        date=parameters["when"],
        text=comment.replace(FAVOURITE_TOKEN, "").rstrip(),
        favourite=FAVOURITE_TOKEN in comment,
    )
    await state.store_log(log)
    return {"data": {"log_uuid": int(log.id)}}
