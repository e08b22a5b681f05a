"""Maps responses written from the services' documentation, independently of the fakes."""

import json
from datetime import date, datetime
from zoneinfo import ZoneInfo

import msgspec
import pytest
from yarl import URL

from findline.providers.gc_live import mapping as gc_live
from findline.providers.gc_live.responses import decode_cache_list
from findline.providers.http_client import UpstreamResponse
from findline.providers.okapi import mapping as okapi
from findline.providers.okapi.responses import CACHES_BY_CODE
from findline.providers.opencaching import format_log_time
from findline.providers.transport import parse_body

GC_LIVE_CACHE = {
    "referenceCode": "GC3A5N1",
    "name": "Canal Lock",
    "status": "Locked",
    "difficulty": 2.5,
    "terrain": 1.5,
    "favoritePoints": 12,
    "placedDate": "2019-03-01T00:00:00.000",
    "postedCoordinates": {"latitude": 52.37, "longitude": 4.89},
    "ianaTimezoneId": "Europe/Amsterdam",
    "geocacheType": {"id": 8, "name": "Mystery"},
    "geocacheSize": {"id": 8, "name": "Small"},
    "userData": {"foundDate": "2026-05-02T12:00:00.000", "note": "A=4"},
    "longDescription": "Count the gates.",
    "containsHtml": False,
    "attributes": [{"id": 1, "name": "Dogs", "isOn": False}],
    "additionalWaypoints": [{"prefix": "PK", "name": "Car park", "typeId": 217}],
    "geocacheLogs": [
        {
            "referenceCode": "GL1",
            "loggedDate": "2026-05-02T23:30:00.000",
            "text": "New logbook",
            "geocacheLogType": {"id": 46, "name": "Owner Maintenance"},
        }
    ],
}
WARSAW = ZoneInfo("Europe/Warsaw")
OKAPI_CACHE = {"code": "OP1", "name": "Old Mill", "location": "52.23|21.01", "type": "Quiz"}


def build_response(body):
    return UpstreamResponse(200, URL(), {}, json.dumps(body).encode())


def map_gc_live(*items):
    return gc_live.map_caches(parse_body(build_response(items), decode_cache_list))


def map_okapi(**items):
    parsed = parse_body(build_response(items), CACHES_BY_CODE.validate_json)
    return okapi.map_caches(parsed, short_description_is_html=False)


def map_okapi_cache(**changes):
    return map_okapi(OP1=OKAPI_CACHE | changes).caches[0]


def omit_nulls(values):
    return {key: value for key, value in values.items() if value is not None}


def test_full_gc_live_cache_is_mapped():
    [cache] = map_gc_live(GC_LIVE_CACHE).caches

    assert json.loads(msgspec.json.encode(cache), object_hook=omit_nulls) == {
        "code": "GC3A5N1",
        "name": "Canal Lock",
        "lat": 52.37,
        "lon": 4.89,
        "type": "mystery",
        "rawType": "Unknown Cache",
        "size": "small",
        "status": "archived",
        "difficulty": 2.5,
        "terrain": 1.5,
        "hiddenDate": "2019-03-01",
        "timeZone": "Europe/Amsterdam",
        "favouritePoints": 12,
        "found": True,
        "didNotFind": False,
        "note": "A=4",
        "requiresPassword": False,
        "shortDescriptionIsHtml": False,
        "description": "Count the gates.",
        "descriptionIsHtml": False,
        "attributes": [{"id": "1", "name": "Dogs", "isOn": False}],
        "children": [{"code": "PK3A5N1", "name": "Car park", "rawType": "Parking Area"}],
        "logs": [
            {
                "id": "GL1",
                "type": "note",
                "rawType": "Owner Maintenance",
                "date": "2026-05-02",
                "text": "New logbook",
                "textIsHtml": False,
            }
        ],
    }


def test_unknown_gc_live_type_keeps_its_name():
    [cache] = map_gc_live(GC_LIVE_CACHE | {"geocacheType": {"id": 9, "name": "Project APE"}}).caches

    assert (cache["type"], cache["rawType"]) == ("other", "Project APE")


def test_unreadable_gc_live_cache_does_not_fail_the_others():
    results = map_gc_live({"referenceCode": "GC1", "name": None}, GC_LIVE_CACHE)

    assert (results.failed_codes, len(results.caches)) == (["GC1"], 1)


@pytest.mark.parametrize(
    ("logged_at", "time_zone", "expected"),
    [
        ("2026-05-02T10:00:00+00:00", "Europe/Amsterdam", "2026-05-02T12:00:00"),
        ("2026-05-02T23:30:00+00:00", "Europe/Amsterdam", "2026-05-02T23:30:00"),
        ("2026-05-02T10:00:00+10:00", "Europe", "2026-05-02T10:00:00"),
        ("2026-05-02T10:00:00+10:00", None, "2026-05-02T10:00:00"),
        ("2026-05-02T10:00:00+10:00", "Nowhere/Unknown", "2026-05-02T10:00:00"),
    ],
)
def test_logged_date_is_cache_time_on_the_chosen_day(logged_at, time_zone, expected):
    assert gc_live.format_logged_date(datetime.fromisoformat(logged_at), time_zone) == expected


@pytest.mark.parametrize(
    ("logged_at", "expected"),
    [
        ("2026-05-02T14:30:00+01:00", "2026-05-02T14:30:00+01:00"),
        ("2026-05-02T23:30:00+01:00", "2026-05-02T23:59:59+02:00"),
        ("2026-05-02T07:00:00+10:00", "2026-05-02T00:00:00+02:00"),
    ],
)
def test_opencaching_time_is_on_the_chosen_day_at_the_site(logged_at, expected):
    now = datetime.fromisoformat("2026-06-01T00:00:00Z")

    assert format_log_time(datetime.fromisoformat(logged_at), WARSAW, now) == expected


def test_opencaching_time_is_not_moved_into_the_future():
    logged_at = datetime.fromisoformat("2026-05-02T07:00:00+10:00")

    assert format_log_time(logged_at, WARSAW, now=logged_at) == "2026-05-02T07:00:00+10:00"


def test_lone_surrogate_does_not_fail_a_gc_live_page():
    assert map_gc_live(GC_LIVE_CACHE | {"name": "Oak \ud83c"}).caches[0]["name"] == "Oak ?"


def test_lone_surrogate_does_not_fail_an_okapi_page():
    assert map_okapi_cache(name="Oak \ud83c")["name"] == "Oak ?"


def test_user_coordinates_are_a_correction_and_not_a_child():
    waypoint = {"name": "OP1-USER-COORDS", "location": "52.231|21.012", "type": "user-coords"}

    cache = map_okapi_cache(alt_wpts=[waypoint])

    assert (cache["correctedLat"], cache["correctedLon"], cache["children"]) == (52.231, 21.012, [])


def test_loosely_typed_australian_values_are_read():
    log = {"uuid": 9900001, "date": "2026-05-02T00:30:00+1000", "type": "Solved"}

    cache = map_okapi_cache(difficulty="1.5", is_found=1, size2="Micro", latest_logs=[log])

    assert (cache["difficulty"], cache["found"], cache["size"]) == (1.5, True, "micro")
    assert [(log["id"], log["date"], log["type"]) for log in cache["logs"]] == [
        ("9900001", date(2026, 5, 2), "found")
    ]


@pytest.mark.parametrize(
    ("size2", "expected"), [("xlarge", "large"), ("none", "virtual"), ("Huge", "unknown")]
)
def test_okapi_size_is_mapped(size2, expected):
    assert map_okapi_cache(size2=size2)["size"] == expected


def test_attribution_becomes_plain_text():
    cache = map_okapi_cache(attribution_note="&copy; <a href='https://a.example'>Owner</a>")

    assert cache["attribution"] == "© Owner"


def test_unconfirmed_field_of_another_shape_is_dropped():
    assert map_okapi_cache(alt_wpts=["52.2|21.0"])["children"] is None


def test_unreadable_okapi_cache_does_not_fail_the_others():
    results = map_okapi(OP1=OKAPI_CACHE, OP2=OKAPI_CACHE | {"location": "99|0"}, OP3=None)

    assert (results.failed_codes, len(results.caches)) == (["OP2"], 1)
