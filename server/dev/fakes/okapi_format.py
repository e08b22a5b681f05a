"""The search and cache format that the Opencaching and Geocaching Australia fakes share."""

import html
import re
from itertools import islice
from typing import Any

from dev.fakes import world
from dev.fakes.state import ReceivedLog
from dev.fakes.world import InventedCache

Json = dict[str, Any]

MAX_CODE_COUNT = 500
FIXED_POINT_BOX = re.compile(r"-?\d+(\.\d+)?(\|-?\d+(\.\d+)?){3}")
FIND_TYPES = ("Found it", "Attended", "Webcam Photo Taken")
DID_NOT_FIND_TYPE = "Didn't find it"


def search_codes(prefix: str, parameters: dict[str, str]) -> Json:
    """Raises ValueError for a parameter that the service refuses."""
    if not FIXED_POINT_BOX.fullmatch(parameters.get("bbox", "")):
        raise ValueError("bbox must be four fixed-point numbers.")
    south, west, north, east = map(float, parameters["bbox"].split("|"))
    if not (-90 <= south < north <= 90 and -180 <= west < east <= 180):
        raise ValueError("The edges of bbox are out of order or out of range.")
    offset, limit = int(parameters.get("offset", 0)), int(parameters.get("limit", 100))
    if offset + limit > MAX_CODE_COUNT:
        raise ValueError(f"offset + limit must not exceed {MAX_CODE_COUNT}.")

    statuses = parameters.get("status", "Available").split("|")
    caches = world.iterate_caches(prefix, south, west, north, east)
    matches = (cache.code for cache in caches if get_status(cache) in statuses)
    codes = list(islice(matches, offset, offset + limit + 1))
    return {"results": codes[:limit], "more": len(codes) > limit}


def split_codes(parameters: dict[str, str]) -> list[str]:
    codes = parameters.get("cache_codes", "").split("|")
    if len(codes) > MAX_CODE_COUNT:
        raise ValueError(f"cache_codes takes at most {MAX_CODE_COUNT} codes.")
    return codes


def get_status(cache: InventedCache) -> str:
    return "Temporarily unavailable" if cache.kind == "disabled" else "Available"


def format_location(position: tuple[float, float]) -> str:
    return f"{position[0]}|{position[1]}"


def format_invented_logs(cache: InventedCache) -> list[Json]:
    return [
        {
            "uuid": log.id,
            "date": f"{log.day}T00:00:00+02:00",
            "type": "Found it" if log.is_find else DID_NOT_FIND_TYPE,
            "comment": html.escape(log.text),
            "user": {"uuid": log.author, "username": log.author},
        }
        for log in cache.build_logs()
    ]


def limit_logs(logs: list[Json], parameters: dict[str, str]) -> list[Json]:
    log_count = parameters.get("lpc", "10")
    return logs if log_count == "all" else logs[: int(log_count)]


def format_common_fields(cache: InventedCache, own_logs: list[ReceivedLog]) -> Json:
    parking = {
        "name": f"{cache.code}-1",
        "location": format_location(cache.offset_position(-0.001)),
        "type": "parking",
        "type_name": "Parking area",
        "description": "Free at weekends",
    }
    final = {"name": f"{cache.code}-2", "location": "0|0", "type": "final", "description": ""}
    return {
        "code": cache.code,
        "name": cache.name,
        "location": format_location((cache.lat, cache.lon)),
        "status": get_status(cache),
        "url": f"https://listing.example/{cache.code}",
        "owner": {"uuid": cache.owner, "username": cache.owner},
        "size2": cache.size,
        "difficulty": cache.difficulty,
        "terrain": cache.terrain,
        "date_hidden": f"{cache.hidden_date}T00:00:00+02:00",
        "recommendations": cache.favourite_points,
        "short_description": "A short walk by the water.",
        "description": cache.description,
        "hint2": cache.hint,
        "is_found": any(log.type in FIND_TYPES for log in own_logs),
        "is_not_found": any(log.type == DID_NOT_FIND_TYPE for log in own_logs),
        "req_passwd": cache.kind == "password",
        "my_notes": cache.note,
        "attr_acodes": ["A1"],
        "attrnames": ["Listed at Opencaching only"],
        "alt_wpts": [parking, final] if cache.kind == "multi" else [parking],
    }
