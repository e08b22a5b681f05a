"""Converts between the Groundspeak API's values and the API's own."""

from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from findline.providers.fields import (
    UNKNOWN_POSITION,
    Position,
    normalise_position,
    normalise_rating,
)
from findline.providers.gc_live.responses import (
    GcCache,
    GcCoordinates,
    GcLog,
    GcReference,
    GcWaypoint,
)
from findline.providers.protocol import CacheResults
from findline.sources.cache_schemas import (
    Cache,
    CacheAttribute,
    CacheChild,
    CacheLog,
    CacheSize,
    CacheStatus,
    CacheType,
)
from findline.sources.log_schemas import LogType

WEBCAM_TYPE_ID = 11
TYPE_AND_GPX_NAME_BY_ID = {
    2: (CacheType.TRADITIONAL, "Traditional Cache"),
    3: (CacheType.MULTI, "Multi-cache"),
    4: (CacheType.VIRTUAL, "Virtual Cache"),
    5: (CacheType.LETTERBOX, "Letterbox Hybrid"),
    6: (CacheType.EVENT, "Event Cache"),
    8: (CacheType.MYSTERY, "Unknown Cache"),
    WEBCAM_TYPE_ID: (CacheType.OTHER, "Webcam Cache"),
    12: (CacheType.OTHER, "Locationless (Reverse) Cache"),
    13: (CacheType.EVENT, "Cache In Trash Out Event"),
    137: (CacheType.EARTH, "Earthcache"),
    453: (CacheType.EVENT, "Mega-Event Cache"),
    1304: (CacheType.EVENT, "GPS Adventures Exhibit"),
    1858: (CacheType.WHERIGO, "Wherigo Cache"),
    3653: (CacheType.EVENT, "Community Celebration Event"),
    3774: (CacheType.EVENT, "Geocaching HQ Celebration"),
    4738: (CacheType.EVENT, "Geocaching HQ Block Party"),
    7005: (CacheType.EVENT, "Giga-Event Cache"),
}
SIZE_BY_ID = {
    2: CacheSize.MICRO,
    3: CacheSize.REGULAR,
    4: CacheSize.LARGE,
    5: CacheSize.VIRTUAL,
    6: CacheSize.OTHER,
    8: CacheSize.SMALL,
}
STATUS_BY_NAME = {
    "active": CacheStatus.ACTIVE,
    "disabled": CacheStatus.DISABLED,
    "unpublished": CacheStatus.DISABLED,
    "archived": CacheStatus.ARCHIVED,
    "locked": CacheStatus.ARCHIVED,
}
CHILD_TYPE_BY_ID = {
    217: "Parking Area",
    218: "Virtual Stage",
    219: "Physical Stage",
    220: "Final Location",
    221: "Trailhead",
}

FOUND_IT_ID, DID_NOT_FIND_ID, NOTE_ID, ATTENDED_ID, WEBCAM_PHOTO_ID = 2, 3, 4, 10, 11
LOG_TYPE_BY_ID = {
    FOUND_IT_ID: LogType.FOUND,
    ATTENDED_ID: LogType.FOUND,
    WEBCAM_PHOTO_ID: LogType.FOUND,
    DID_NOT_FIND_ID: LogType.DID_NOT_FIND,
}
# In Python 3.11 each access to an enum member calls a descriptor, and a page has 500 logs.
DEFAULT_LOG_TYPE = LogType.NOTE


def map_position(coordinates: GcCoordinates | None) -> Position:
    if coordinates is None:
        return UNKNOWN_POSITION
    return normalise_position(coordinates.latitude, coordinates.longitude)


def map_type(cache: GcCache) -> tuple[CacheType, str]:
    fallback = (CacheType.OTHER, cache.geocache_type.name or "Other")
    return TYPE_AND_GPX_NAME_BY_ID.get(cache.geocache_type.id, fallback)


def map_child(waypoint: GcWaypoint, index: int, cache_code: str) -> CacheChild:
    lat, lon = map_position(waypoint.coordinates)
    raw_type = CHILD_TYPE_BY_ID.get(waypoint.type_id or 0, "Reference Point")
    return {
        "code": (waypoint.prefix or f"{index:02d}") + cache_code.removeprefix("GC"),
        "name": waypoint.name or raw_type,
        "rawType": raw_type,
        "lat": lat,
        "lon": lon,
        "description": waypoint.description,
    }


def map_log(log: GcLog) -> CacheLog:
    return {
        "id": log.reference_code,
        "type": LOG_TYPE_BY_ID.get(log.geocache_log_type.id, DEFAULT_LOG_TYPE),
        "rawType": log.geocache_log_type.name or "Other",
        "date": log.logged_date.date(),
        "author": log.owner.username if log.owner else None,
        "text": log.text or "",
        "textIsHtml": False,
    }


def map_cache(cache: GcCache) -> Cache:
    code, user_data, size = cache.reference_code, cache.user_data, cache.geocache_size
    lat, lon = map_position(cache.posted_coordinates)
    corrected_lat, corrected_lon = map_position(
        user_data.corrected_coordinates if user_data else None
    )
    cache_type, raw_type = map_type(cache)

    attributes: list[CacheAttribute] | None = None
    children = logs = None
    if cache.attributes is not None:
        attributes = [
            {"id": str(attribute.id), "name": attribute.name, "isOn": attribute.is_on}
            for attribute in cache.attributes
        ]
    if cache.additional_waypoints is not None:
        children = [
            map_child(waypoint, index, code)
            for index, waypoint in enumerate(cache.additional_waypoints)
        ]
    if cache.geocache_logs is not None:
        logs = [map_log(log) for log in cache.geocache_logs]

    return {
        "code": code,
        "name": cache.name,
        "lat": lat,
        "lon": lon,
        "correctedLat": corrected_lat,
        "correctedLon": corrected_lon,
        "type": cache_type,
        "rawType": raw_type,
        "size": SIZE_BY_ID.get(size.id, CacheSize.UNKNOWN) if size else None,
        "status": STATUS_BY_NAME.get((cache.status or "").lower()),
        "difficulty": normalise_rating(cache.difficulty),
        "terrain": normalise_rating(cache.terrain),
        "owner": cache.owner_alias,
        "hiddenDate": cache.placed_date.date() if cache.placed_date else None,
        "timeZone": cache.iana_timezone_id,
        "url": cache.url,
        "attribution": None,
        "favouritePoints": cache.favorite_points,
        "found": bool(user_data.found_date) if user_data else None,
        "didNotFind": bool(user_data.dnf_date) if user_data else None,
        "note": user_data.note if user_data else None,
        "requiresPassword": False,
        "shortDescription": cache.short_description,
        "shortDescriptionIsHtml": bool(cache.contains_html),
        "description": cache.long_description,
        "descriptionIsHtml": bool(cache.contains_html),
        "hint": cache.hints,
        "attributes": attributes,
        "children": children,
        "logs": logs,
    }


def map_caches(items: Sequence[GcCache | GcReference]) -> CacheResults:
    return CacheResults(
        caches=[map_cache(item) for item in items if isinstance(item, GcCache)],
        failed_codes=[item.reference_code for item in items if not isinstance(item, GcCache)],
    )


def select_log_type_id(log_type: LogType, cache: GcCache | None) -> int:
    if log_type is LogType.NOTE:
        return NOTE_ID
    if log_type is LogType.DID_NOT_FIND:
        return DID_NOT_FIND_ID
    if cache and map_type(cache)[0] is CacheType.EVENT:
        return ATTENDED_ID
    if cache and cache.geocache_type.id == WEBCAM_TYPE_ID:
        return WEBCAM_PHOTO_ID
    return FOUND_IT_ID


def format_logged_date(logged_at: datetime, time_zone: str | None) -> str:
    """Returns wall-clock time in the cache's zone, but never on another day than the user chose."""
    try:
        local_time = logged_at.astimezone(ZoneInfo(time_zone)) if time_zone else logged_at
    except (ZoneInfoNotFoundError, ValueError, OSError):
        local_time = logged_at
    if local_time.date() != logged_at.date():
        local_time = logged_at
    return local_time.strftime("%Y-%m-%dT%H:%M:%S")
