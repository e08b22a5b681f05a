"""The Groundspeak API, with its limits on box size, batch size, call rate and daily caches."""

import math
import re
import secrets
import time
from datetime import UTC, datetime
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Query, Request, Response
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field, NaiveDatetime

from dev.fakes import gc_live_format, world
from dev.fakes.gc_live_format import FIND_TYPE_NAMES, LOG_TYPE_ID_BY_NAME, Json, select_fields
from dev.fakes.gc_live_oauth import SOURCE_ID
from dev.fakes.state import REFUSAL_MESSAGE, EarlyResponse, FakeState, ReceivedLog, State
from dev.fakes.world import InventedCache
from dev.logins import LOGINS, Login
from findline.api_model import ApiModel

CALLS_PER_MINUTE = 60
LITE_QUOTA = 10_000
MAX_DIAGONAL_KM = 100
BOX_QUERY = re.compile(r"box:\[\[(-?[\d.]+),(-?[\d.]+)\],\[(-?[\d.]+),(-?[\d.]+)\]\]")
FIND_TYPE_BY_KIND = {"event": "Attended", "webcam": "Webcam Photo Taken"}

router = APIRouter(prefix="/gc-live/v1")


class LogTypeReference(BaseModel):
    id: int


class NewLog(ApiModel):
    geocache_code: str = Field(pattern="^GC")
    geocache_log_type: LogTypeReference
    logged_date: NaiveDatetime
    text: str = Field(min_length=1, max_length=4000)
    used_favorite_point: bool = False


def build_error(status: int, message: str, headers: dict[str, str] | None = None) -> EarlyResponse:
    body = {
        "statusCode": status,
        "statusMessage": HTTPStatus(status).phrase,
        "errorMessage": message,
    }
    return EarlyResponse(JSONResponse(body, status, headers))


async def authenticate_user(
    request: Request, state: State, authorization: Annotated[str, Header()] = ""
) -> Login:
    scheme, _, token = authorization.partition(" ")
    grant = state.find_grant(token, SOURCE_ID, "access")
    now = time.time()
    if scheme.lower() != "bearer" or grant is None or grant.expires_at <= now:
        raise EarlyResponse(Response(status_code=401, headers={"WWW-Authenticate": "Bearer"}))

    call_times = state.call_times[grant.username, request.url.path]
    call_times[:] = [call_time for call_time in call_times if call_time > now - 60]
    if len(call_times) >= CALLS_PER_MINUTE:
        reset_seconds = math.ceil(call_times[0] + 60 - now)
        raise build_error(429, "Too many requests.", {"x-rate-limit-reset": str(reset_seconds)})
    call_times.append(now)

    await state.apply_behaviour(SOURCE_ID, build_error(422, REFUSAL_MESSAGE))
    return LOGINS[grant.username]


User = Annotated[Login, Depends(authenticate_user)]


def get_quota(user: Login, tier: str) -> int:
    if tier == "lite":
        return LITE_QUOTA
    return 16_000 if user.membership_level_id == 3 else 3


def get_counted_codes(state: FakeState, user: Login, tier: str) -> set[str]:
    return state.counted_codes[user.username, f"{tier} {datetime.now(UTC).date()}"]


def select_own_logs(state: FakeState, user: Login, code: str) -> list[ReceivedLog]:
    return [log for log in state.select_logs(SOURCE_ID, code) if log.username == user.username]


def format_caches(
    state: FakeState, user: Login, caches: list[InventedCache], lite: bool, fields: str, expand: str
) -> list[Json]:
    expansion = re.fullmatch(r"geocachelogs:(\d+)", expand)
    if expand and (lite or expansion is None or int(expansion[1]) > 30):
        raise build_error(400, "expand needs lite=false and at most 30 items.")

    tier = "lite" if lite else "full"
    counted_codes = get_counted_codes(state, user, tier)
    new_codes = {cache.code for cache in caches} - counted_codes
    if len(counted_codes) + len(new_codes) > get_quota(user, tier):
        raise build_error(403, f"The daily limit of {tier} geocaches is exceeded.")
    counted_codes |= new_codes

    items = []
    for cache in caches:
        item = gc_live_format.format_lite_cache(cache, select_own_logs(state, user, cache.code))
        if not lite:
            received = state.select_logs(SOURCE_ID, cache.code)
            log_count = int(expansion[1]) if expansion else 0
            item |= gc_live_format.format_full_fields(cache, received, log_count)
        items.append(select_fields(item, fields))
    return items


def compute_distance_km(lat_a: float, lon_a: float, lat_b: float, lon_b: float) -> float:
    lat_a, lon_a, lat_b, lon_b = map(math.radians, (lat_a, lon_a, lat_b, lon_b))
    haversine = (
        math.sin((lat_b - lat_a) / 2) ** 2
        + math.cos(lat_a) * math.cos(lat_b) * math.sin((lon_b - lon_a) / 2) ** 2
    )
    return 2 * 6371 * math.asin(math.sqrt(haversine))


@router.get("/users/me")
async def get_user(state: State, user: User, fields: str = "referenceCode") -> Json:
    limits = {
        f"{tier}CallsRemaining": get_quota(user, tier) - len(get_counted_codes(state, user, tier))
        for tier in ("lite", "full")
    }
    body = {
        "referenceCode": user.user_code,
        "username": user.username,
        "membershipLevelId": user.membership_level_id,
        "geocacheLimits": limits,
    }
    return select_fields(body, fields)


@router.get("/geocaches/search")
async def search_caches(
    state: State,
    user: User,
    q: str,
    lite: bool = True,
    skip: Annotated[int, Query(ge=0)] = 0,
    take: Annotated[int, Query(ge=0, le=100)] = 50,
    fields: str = "referenceCode",
    expand: str = "",
) -> Response:
    box = BOX_QUERY.fullmatch(q)
    if box is None:
        raise build_error(400, "q must be box:[[north,west],[south,east]].")
    north, west, south, east = map(float, box.groups())
    if not (-90 <= south < north <= 90 and -180 <= west < east <= 180):
        raise build_error(400, "The corners are out of order or out of range.")
    if compute_distance_km(north, west, south, east) > MAX_DIAGONAL_KM:
        raise build_error(400, f"The corners are more than {MAX_DIAGONAL_KM} km apart.")
    if skip > state.get_behaviour(SOURCE_ID).gc_live_max_skip:
        raise build_error(400, "skip is too large.")

    caches = list(world.iterate_caches("GC", south, west, north, east))
    if user.membership_level_id != 3:
        caches = [cache for cache in caches if cache.kind in ("traditional", "event")]
    centre = ((north + south) / 2, (west + east) / 2)
    caches.sort(key=lambda cache: compute_distance_km(*centre, cache.lat, cache.lon))
    items = format_caches(state, user, caches[skip : skip + take], lite, fields, expand)
    return JSONResponse(items, headers={"x-total-count": str(len(caches))})


@router.get("/geocaches")
async def get_caches(
    state: State,
    user: User,
    reference_codes: Annotated[str, Query(alias="referenceCodes")],
    lite: bool = False,
    fields: str = "referenceCode",
    expand: str = "",
) -> list[Json]:
    codes = reference_codes.split(",")
    if len(codes) > 50:
        raise build_error(400, "referenceCodes takes at most 50 codes.")
    caches = [cache for code in codes if (cache := world.find_cache("GC", code))]
    return format_caches(state, user, caches, lite, fields, expand)


@router.post("/geocachelogs")
async def create_log(state: State, user: User, body: NewLog) -> Response:
    # A code outside the grid counts as a traditional, so that a cache from a file can be logged.
    cache = world.find_cache("GC", body.geocache_code)
    find_type = FIND_TYPE_BY_KIND.get(cache.kind if cache else "", "Found It")
    allowed_types = {
        LOG_TYPE_ID_BY_NAME[name]: name for name in (find_type, "Didn't find it", "Write note")
    }
    type_name = allowed_types.get(body.geocache_log_type.id)
    if type_name is None:
        raise build_error(422, "This log type is not valid for this geocache.")
    if body.used_favorite_point and type_name != find_type:
        raise build_error(422, "Only a find can use a favourite point.")
    own_logs = select_own_logs(state, user, body.geocache_code)
    if type_name == find_type and any(log.type in FIND_TYPE_NAMES for log in own_logs):
        raise build_error(409, "You have already logged this geocache as found.")

    log = ReceivedLog(
        id=f"GL{secrets.token_hex(4).upper()}",
        source_id=SOURCE_ID,
        username=user.username,
        cache_code=body.geocache_code,
        type=type_name,
        date=body.logged_date.isoformat(),
        text=body.text,
        favourite=body.used_favorite_point,
    )
    await state.store_log(log)
    return JSONResponse(
        {"referenceCode": log.id}, state.get_behaviour(SOURCE_ID).gc_live_log_status
    )


@router.get("/users/me/geocachelogs")
async def get_own_logs(
    state: State,
    user: User,
    geocache_code: Annotated[str, Query(alias="geocacheCode")],
    skip: Annotated[int, Query(ge=0)] = 0,
    take: Annotated[int, Query(ge=0, le=50)] = 10,
    fields: str = "referenceCode",
) -> list[Json]:
    logs = select_own_logs(state, user, geocache_code)[skip : skip + take]
    return [select_fields(gc_live_format.format_received_log(log), fields) for log in logs]
