"""Writes invented caches as the Groundspeak API does."""

import re
from typing import Any

from dev.fakes.state import ReceivedLog
from dev.fakes.world import InventedCache

Json = dict[str, Any]

TYPE_BY_KIND = {
    "mystery": {"id": 8, "name": "Mystery"},
    "solved": {"id": 8, "name": "Mystery"},
    "multi": {"id": 3, "name": "Multi-Cache"},
    "event": {"id": 6, "name": "Event"},
    "webcam": {"id": 11, "name": "Webcam"},
}
SIZE_ID_BY_NAME = {"micro": 2, "small": 8, "regular": 3}
LOG_TYPE_ID_BY_NAME = {
    "Found It": 2,
    "Didn't find it": 3,
    "Write note": 4,
    "Attended": 10,
    "Webcam Photo Taken": 11,
}
FIND_TYPE_NAMES = ("Found It", "Attended", "Webcam Photo Taken")


def format_position(position: tuple[float, float]) -> Json:
    return {"latitude": position[0], "longitude": position[1]}


def format_log(reference_code: str, type_name: str, date: str, author: str, text: str) -> Json:
    return {
        "referenceCode": reference_code,
        "loggedDate": f"{date}.000",
        "text": text,
        "geocacheLogType": {"id": LOG_TYPE_ID_BY_NAME[type_name], "name": type_name},
        "owner": {"username": author},
    }


def format_received_log(log: ReceivedLog) -> Json:
    return format_log(log.id, log.type, log.date, log.username, log.text)


def format_lite_cache(cache: InventedCache, own_logs: list[ReceivedLog]) -> Json:
    user_data: Json = {"isFavorited": any(log.favourite for log in own_logs), "note": cache.note}
    if cache.corrected_position:
        user_data["correctedCoordinates"] = format_position(cache.corrected_position)
    for log in own_logs:
        if log.type != "Write note":
            user_data["foundDate" if log.type in FIND_TYPE_NAMES else "dnfDate"] = log.date
    return {
        "referenceCode": cache.code,
        "name": cache.name,
        "ownerAlias": cache.owner,
        "url": f"https://gc-live.example/{cache.code}",
        "status": "Disabled" if cache.kind == "disabled" else "Active",
        "postedCoordinates": format_position((cache.lat, cache.lon)),
        "geocacheType": TYPE_BY_KIND.get(cache.kind, {"id": 2, "name": "Traditional"}),
        "geocacheSize": {"id": SIZE_ID_BY_NAME[cache.size], "name": cache.size.title()},
        "difficulty": cache.difficulty,
        "terrain": cache.terrain,
        "favoritePoints": cache.favourite_points,
        "isPremiumOnly": False,
        "placedDate": f"{cache.hidden_date}T00:00:00.000",
        # The Etc/GMT zones have the opposite sign to their offset.
        "ianaTimezoneId": f"Etc/GMT{-round(cache.lon / 15):+d}",
        "userData": user_data,
    }


def format_full_fields(cache: InventedCache, received: list[ReceivedLog], log_count: int) -> Json:
    waypoints: list[Json] = [
        {
            "prefix": "PK",
            "name": "Parking",
            "description": "Free at weekends",
            "typeId": 217,
            "typeName": "Parking Area",
            "coordinates": format_position(cache.offset_position(-0.001)),
        }
    ]
    if cache.kind == "multi":
        waypoints.append({"prefix": "FN", "name": "Final", "typeId": 220})
    logs = [format_received_log(log) for log in received] + [
        format_log(
            f"GL{log.id}",
            "Found It" if log.is_find else "Didn't find it",
            f"{log.day}T12:00:00",
            log.author,
            log.text,
        )
        for log in cache.build_logs()
    ]
    return {
        "shortDescription": "",
        "longDescription": cache.description,
        "containsHtml": True,
        "hints": cache.hint,
        "attributes": [
            {"id": 1, "name": "Dogs", "isOn": True},
            {"id": 14, "name": "Recommended at night", "isOn": False},
        ],
        "additionalWaypoints": waypoints,
        "geocacheLogs": logs[:log_count] if log_count else None,
    }


def select_fields(item: Json, fields: str) -> Json:
    """Applies the top level of a `fields` parameter; a nested list returns its whole object."""
    while re.search(r"\[[^\[\]]*\]", fields):
        fields = re.sub(r"\[[^\[\]]*\]", "", fields)
    names = fields.lower().split(",")
    return {name: value for name, value in item.items() if name.lower() in names}
