import pytest

from dev.fakes import gc_live
from dev.fakes.state import Behaviour
from dev.logins import LOGINS
from tests.support.user import (
    GC_AUSTRALIA,
    GC_LIVE,
    OPENCACHING,
    find_invented_cache,
    get_code_prefix,
    get_error,
    list_invented_codes,
)


def collect_codes(pages):
    return sorted(cache["code"] for page in pages for cache in page["caches"])


def use_up_quota(fakes, tier):
    user = LOGINS["tester"]
    codes = gc_live.get_counted_codes(fakes, user, tier)
    codes.update(map(str, range(gc_live.get_quota(user, tier))))


async def test_pages_hold_every_cache_in_the_box_once(user, source_id):
    pages = await user.load_all_pages(source_id, "4.8,52.3,4.87,52.36")

    assert len(pages) == 3
    assert collect_codes(pages) == sorted(list_invented_codes(source_id, 4.8, 52.3, 4.87, 52.36))


async def test_progress_rises_to_one(user, source_id):
    pages = await user.load_all_pages(source_id, "4.8,52.3,4.87,52.36")

    assert 0 < pages[0]["progress"] < pages[1]["progress"] < pages[2]["progress"] == 1


async def test_box_across_the_antimeridian_returns_both_sides(user, source_id):
    pages = await user.load_all_pages(source_id, "179.98,-16.81,-179.98,-16.79")

    assert collect_codes(pages) == sorted(
        list_invented_codes(source_id, 179.98, -16.81, 180, -16.79)
        + list_invented_codes(source_id, -180, -16.81, -179.98, -16.79)
    )


async def test_edge_near_zero_is_sent_without_an_exponent(user, source_id):
    assert (await user.search_caches(source_id, "0.00001,0.00001,0.01,0.01")).status_code == 200


async def test_box_over_100_km_is_tiled(user):
    await user.connect_source(GC_LIVE)

    pages = await user.load_all_pages(GC_LIVE, "4.8,52,4.803,53.2")

    assert collect_codes(pages) == sorted(list_invented_codes(GC_LIVE, 4.8, 52, 4.803, 53.2))
    assert pages[-1]["truncated"] is False


async def test_whole_world_is_cropped_and_says_so(user):
    await user.connect_source(GC_LIVE)

    page = (await user.search_caches(GC_LIVE, "-180,-90,180,90")).json()

    assert (len(page["caches"]), page["truncated"]) == (50, True)


@pytest.mark.parametrize(
    ("capped_source_id", "sends_more"), [(OPENCACHING, True), (GC_AUSTRALIA, False)]
)
async def test_box_with_over_500_caches_is_subdivided(user, fakes, capped_source_id, sends_more):
    fakes.behaviour = Behaviour(australia_sends_more=sends_more)
    await user.connect_source(capped_source_id)
    expected_codes = list_invented_codes(capped_source_id, 4.8, 52.3, 4.94, 52.44)

    pages = await user.load_all_pages(capped_source_id, "4.8,52.3,4.94,52.44")

    assert len(expected_codes) > 500
    assert (collect_codes(pages), pages[-1]["truncated"]) == (sorted(expected_codes), False)


async def test_box_that_stays_capped_after_subdivision_says_so(user):
    await user.connect_source(OPENCACHING)

    page = {"caches": [], "nextCursor": ""}
    while not page["caches"]:
        page = (
            await user.search_caches(OPENCACHING, "4,52,6,54", cursor=page["nextCursor"])
        ).json()

    assert page["truncated"] is True


async def test_refused_skip_ends_the_search_as_truncated(user, fakes):
    await user.connect_source(GC_LIVE)
    fakes.behaviour = Behaviour(gc_live_max_skip=50)

    pages = await user.load_all_pages(GC_LIVE, "4.8,52.3,4.87,52.36")

    assert (len(collect_codes(pages)), pages[-1]["truncated"]) == (100, True)


async def test_solved_cache_keeps_listed_and_corrected_coordinates_apart(user, source_id):
    invented = find_invented_cache(source_id, "solved")

    cache = await user.load_cache(source_id, "solved")

    assert (cache["lat"], cache["lon"]) == (invented.lat, invented.lon)
    assert (cache["correctedLat"], cache["correctedLon"]) == invented.corrected_position


async def test_unsolved_cache_has_no_corrected_coordinates(user, source_id):
    assert (await user.load_cache(source_id, "mystery"))["correctedLat"] is None


async def test_note_is_imported(user, source_id):
    assert (await user.load_cache(source_id, "solved"))["note"] == "A=4, B=7"


async def test_children_have_gpx_types_and_hidden_ones_have_no_position(user, source_id):
    children = (await user.load_cache(source_id, "multi"))["children"]

    assert [(child["rawType"], child["lat"] is None) for child in children] == [
        ("Parking Area", False),
        ("Final Location", True),
    ]


async def test_logs_keep_the_day_that_the_service_shows(user, source_id):
    logs = (await user.load_cache(source_id))["logs"]

    assert (len(logs), logs[0]["date"], logs[0]["type"]) == (10, "2025-06-01", "found")


async def test_found_state_follows_the_users_log(user, source_id):
    before = await user.load_cache(source_id)

    await user.submit_log(source_id, user.build_log(source_id, type="found"))

    assert (before["found"], (await user.load_cache(source_id))["found"]) == (False, True)


async def test_unknown_code_is_reported_as_missing(user, source_id):
    known_code, unknown_code = find_invented_cache(source_id).code, f"{get_code_prefix(source_id)}1"

    response = await user.call_source(
        "GET", source_id, "/caches/by-code", codes=f"{known_code},{unknown_code}"
    )

    assert collect_codes([response.json()]) == [known_code]
    assert response.json()["missingCodes"] == [unknown_code]


async def test_fifty_codes_load_in_one_request(user, source_id):
    codes = list_invented_codes(source_id, 4.8, 52.3, 4.9, 52.4)[:50]

    response = await user.call_source("GET", source_id, "/caches/by-code", codes=",".join(codes))

    assert collect_codes([response.json()]) == sorted(codes)


async def test_basic_member_gets_lite_caches_and_keeps_the_full_quota(user, fakes):
    await user.connect_source(GC_LIVE, "basic-tester")

    cache = await user.load_cache(GC_LIVE)

    assert (cache["description"], cache["children"], cache["logs"]) == (None, None, None)
    assert gc_live.get_counted_codes(fakes, LOGINS["basic-tester"], "full") == set()


async def test_used_up_full_quota_falls_back_to_lite(user, fakes):
    await user.connect_source(GC_LIVE)
    use_up_quota(fakes, "full")

    assert (await user.load_cache(GC_LIVE))["description"] is None


async def test_used_up_quota_is_not_a_revocation(user, fakes):
    await user.connect_source(GC_LIVE)
    use_up_quota(fakes, "full")
    use_up_quota(fakes, "lite")

    assert get_error(await user.search_caches(GC_LIVE)) == (403, "quotaExceeded")
    assert (await user.get_source(GC_LIVE))["status"] == "connected"


async def test_used_up_quota_does_not_block_a_log(user, fakes):
    await user.connect_source(GC_LIVE)
    use_up_quota(fakes, "lite")

    response = await user.submit_log(GC_LIVE, user.build_log(GC_LIVE, type="found"))

    assert response.status_code == 200
