"""Converts OKAPI's values to the API's own."""

import html

from findline.providers.fields import (
    UNKNOWN_POSITION,
    Position,
    normalise_position,
    normalise_rating,
)
from findline.providers.log_matching import HTML_TAG
from findline.providers.okapi.responses import (
    CacheOrRaw,
    OkapiCache,
    OkapiCacheLogs,
    OkapiLog,
    OkapiWaypoint,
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

# Keys are lower-case, because Geocaching Australia's spellings are unconfirmed.
TYPE_AND_GPX_NAME_BY_NAME = {
    "traditional": (CacheType.TRADITIONAL, "Traditional Cache"),
    "multi": (CacheType.MULTI, "Multi-cache"),
    "multi-cache": (CacheType.MULTI, "Multi-cache"),
    "quiz": (CacheType.MYSTERY, "Unknown Cache"),
    "mystery": (CacheType.MYSTERY, "Unknown Cache"),
    "unknown": (CacheType.MYSTERY, "Unknown Cache"),
    "unknown or mystery": (CacheType.MYSTERY, "Unknown Cache"),
    "virtual": (CacheType.VIRTUAL, "Virtual Cache"),
    "event": (CacheType.EVENT, "Event Cache"),
    "mega-event": (CacheType.EVENT, "Mega-Event Cache"),
    "cache in trash out": (CacheType.EVENT, "Cache In Trash Out Event"),
    "earthcache": (CacheType.EARTH, "Earthcache"),
    "letterbox": (CacheType.LETTERBOX, "Letterbox Hybrid"),
    "wherigo": (CacheType.WHERIGO, "Wherigo Cache"),
    "webcam": (CacheType.OTHER, "Webcam Cache"),
    "locationless": (CacheType.OTHER, "Locationless (Reverse) Cache"),
}
SIZE_BY_NAME = {size.value: size for size in CacheSize} | {
    "xlarge": CacheSize.LARGE,
    "none": CacheSize.VIRTUAL,
}
STATUS_BY_NAME = {
    "available": CacheStatus.ACTIVE,
    "temporarily unavailable": CacheStatus.DISABLED,
    "unpublished": CacheStatus.DISABLED,
    "archived": CacheStatus.ARCHIVED,
}
CHILD_TYPE_BY_NAME = {
    "parking": "Parking Area",
    "trailhead": "Trailhead",
    "stage": "Physical Stage",
    "physical-stage": "Physical Stage",
    "virtual-stage": "Virtual Stage",
    "final": "Final Location",
}
LOG_TYPE_BY_NAME = {
    "found it": LogType.FOUND,
    "attended": LogType.FOUND,
    "webcam photo taken": LogType.FOUND,
    "solved": LogType.FOUND,
    "didn't find it": LogType.DID_NOT_FIND,
}
USER_COORDINATES_TYPE = "user-coords"


def map_position(location: tuple[float, float] | None) -> Position:
    return normalise_position(*location) if location else UNKNOWN_POSITION


def map_type(name: str) -> tuple[CacheType, str]:
    return TYPE_AND_GPX_NAME_BY_NAME.get(name.lower(), (CacheType.OTHER, name))


def map_corrected_position(cache: OkapiCache) -> Position:
    for waypoint in cache.alt_wpts or []:
        if waypoint.type == USER_COORDINATES_TYPE:
            return map_position(waypoint.location)
    is_corrected = cache.corrected_location != cache.location
    return map_position(cache.corrected_location) if is_corrected else UNKNOWN_POSITION


def map_attributes(codes: list[str], names: list[str]) -> list[CacheAttribute]:
    """OKAPI builds attrnames from attr_acodes in order, so lists of equal length correspond."""
    has_names = len(names) == len(codes)
    return [
        CacheAttribute(id=code, name=names[index] if has_names else None, isOn=True)
        for index, code in enumerate(codes)
    ]


def map_child(waypoint: OkapiWaypoint) -> CacheChild:
    lat, lon = map_position(waypoint.location)
    raw_type = CHILD_TYPE_BY_NAME.get(waypoint.type.lower(), "Reference Point")
    return {
        "code": waypoint.name,
        "name": waypoint.type_name or raw_type,
        "rawType": raw_type,
        "lat": lat,
        "lon": lon,
        "description": waypoint.description,
    }


def map_log(log: OkapiLog) -> CacheLog:
    return {
        "id": log.uuid,
        "type": LOG_TYPE_BY_NAME.get(log.type.lower(), LogType.NOTE),
        "rawType": log.type,
        "date": log.date.date(),
        "author": log.username,
        "text": log.comment or "",
        "textIsHtml": True,
    }


def map_own_logs(cache: OkapiCacheLogs | None, account_id: str) -> list[CacheLog]:
    logs = cache.latest_logs if cache else []
    return [map_log(log) for log in logs if log.user_uuid == account_id]


def map_cache(cache: OkapiCache, *, short_description_is_html: bool) -> Cache:
    lat, lon = map_position(cache.location)
    corrected_lat, corrected_lon = map_corrected_position(cache)
    cache_type, raw_type = map_type(cache.type)

    attribution = attributes = children = logs = None
    if cache.attribution_note:
        attribution = html.unescape(HTML_TAG.sub("", cache.attribution_note))
    if cache.attr_acodes is not None:
        attributes = map_attributes(cache.attr_acodes, cache.attrnames or [])
    if cache.alt_wpts is not None:
        children = [
            map_child(item) for item in cache.alt_wpts if item.type != USER_COORDINATES_TYPE
        ]
    if cache.latest_logs is not None:
        logs = [map_log(log) for log in cache.latest_logs]

    return {
        "code": cache.code,
        "name": cache.name,
        "lat": lat,
        "lon": lon,
        "correctedLat": corrected_lat,
        "correctedLon": corrected_lon,
        "type": cache_type,
        "rawType": raw_type,
        "size": SIZE_BY_NAME.get(cache.size2.lower(), CacheSize.UNKNOWN) if cache.size2 else None,
        "status": STATUS_BY_NAME.get((cache.status or "").lower()),
        "difficulty": normalise_rating(cache.difficulty),
        "terrain": normalise_rating(cache.terrain),
        "owner": cache.owner.username if cache.owner else None,
        "hiddenDate": cache.date_hidden.date() if cache.date_hidden else None,
        "timeZone": None,
        "url": cache.url,
        "attribution": attribution,
        "favouritePoints": cache.recommendations,
        "found": cache.is_found,
        "didNotFind": cache.is_not_found,
        "note": cache.my_notes,
        "requiresPassword": cache.req_passwd,
        "shortDescription": cache.short_description,
        "shortDescriptionIsHtml": short_description_is_html,
        "description": cache.description,
        "descriptionIsHtml": True,
        "hint": cache.hint2,
        "attributes": attributes,
        "children": children,
        "logs": logs,
    }


def map_caches(items: dict[str, CacheOrRaw], *, short_description_is_html: bool) -> CacheResults:
    return CacheResults(
        caches=[
            map_cache(item, short_description_is_html=short_description_is_html)
            for item in items.values()
            if isinstance(item, OkapiCache)
        ],
        failed_codes=[code for code, item in items.items() if isinstance(item, dict)],
    )
