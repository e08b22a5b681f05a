import asyncio

import pytest

from dev.fakes.state import Behaviour
from dev.servers import get_listener_url, open_listener
from tests.support.user import GC_AUSTRALIA, GC_LIVE, OPENCACHING, get_error
from tests.support.waiting import wait_until


async def test_refusal_carries_the_services_message(user, fakes, source_id):
    fakes.behaviour = Behaviour(failure="refuse")

    response = await user.search_caches(source_id)

    assert response.json() == {
        "code": "upstreamRefused",
        "message": "The fake service is set to refuse.",
    }


async def test_outage_is_a_502(user, fakes, source_id):
    fakes.behaviour = Behaviour(failure="unavailable")

    assert get_error(await user.search_caches(source_id)) == (502, "upstreamUnavailable")


async def test_closed_port_is_a_502(user, start_server, setting_values):
    await user.connect_source(GC_LIVE)
    with open_listener() as listener:
        closed_url = get_listener_url(listener)
    user.client = await start_server(gc_live=setting_values["gc_live"] | {"api_url": closed_url})

    assert get_error(await user.search_caches(GC_LIVE)) == (502, "upstreamUnavailable")


async def test_rate_limit_passes_on_the_wait(user, fakes, source_id):
    fakes.behaviour = Behaviour(failure="rateLimit")

    response = await user.search_caches(source_id)

    assert (*get_error(response), response.headers["Retry-After"]) == (429, "rateLimited", "7")


async def test_slow_service_times_out(user, fakes, start_server, source_id):
    user.client = await start_server(upstream_timeout_seconds=0.2)
    fakes.behaviour = Behaviour(delay_seconds=2)

    assert get_error(await user.search_caches(source_id)) == (504, "upstreamTimeout")


async def test_revocation_sets_the_source_to_error(user, fakes, source_id):
    fakes.grants.clear()

    assert get_error(await user.search_caches(source_id)) == (401, "sourceRevoked")
    assert (await user.get_source(source_id))["status"] == "error"


async def test_reconnecting_clears_the_error(user, fakes, source_id):
    fakes.grants.clear()
    await user.search_caches(source_id)

    await user.connect_source(source_id)

    assert (await user.search_caches(source_id)).status_code == 200


@pytest.mark.parametrize("misconfigured_id", [GC_LIVE, GC_AUSTRALIA, OPENCACHING])
async def test_wrong_operator_key_is_not_a_revocation(
    user, fakes, start_server, setting_values, misconfigured_id
):
    fakes.behaviour = Behaviour(access_token_lifetime_seconds=30)
    await user.connect_source(misconfigured_id)
    user.client = await start_server(
        gc_live=setting_values["gc_live"] | {"client_secret": "wrong"},
        gc_australia=setting_values["gc_australia"] | {"consumer_key": "wrong"},
        opencaching={"pl": setting_values["opencaching"]["pl"] | {"consumer_secret": "wrong"}},
    )

    assert get_error(await user.search_caches(misconfigured_id)) == (502, "upstreamUnavailable")
    assert (await user.get_source(misconfigured_id))["status"] == "connected"


async def test_rotated_refresh_token_is_stored(user, fakes):
    fakes.behaviour = Behaviour(access_token_lifetime_seconds=30)
    await user.connect_source(GC_LIVE)

    statuses = [(await user.search_caches(GC_LIVE)).status_code for _ in range(2)]

    assert (statuses, fakes.call_counts["refresh_token"]) == ([200, 200], 2)


async def test_rejected_access_token_is_refreshed_once(user, fakes):
    await user.connect_source(GC_LIVE)
    for grant in fakes.grants.values():
        if grant.purpose == "access":
            grant.expires_at = 0

    response = await user.search_caches(GC_LIVE)

    assert (response.status_code, fakes.call_counts["refresh_token"]) == (200, 1)


async def test_refresh_that_outlasts_the_request_is_still_stored(user, fakes, start_server):
    fakes.behaviour = Behaviour(access_token_lifetime_seconds=30)
    await user.connect_source(GC_LIVE)
    normal_client, user.client = user.client, await start_server(upstream_timeout_seconds=0.5)
    fakes.behaviour = Behaviour(delay_seconds=1)
    timed_out = await user.search_caches(GC_LIVE)
    fakes.behaviour = Behaviour()
    user.client = normal_client

    response = await user.search_caches(GC_LIVE)

    assert (timed_out.status_code, response.status_code) == (504, 200)


async def test_slow_refreshes_leave_database_connections_for_other_requests(
    user, fakes, start_server
):
    fakes.behaviour = Behaviour(access_token_lifetime_seconds=30)
    await user.connect_source(GC_LIVE)
    user.client = await start_server(database_pool_size=4)
    fakes.behaviour = Behaviour(delay_seconds=1.5)
    fakes.call_counts.clear()
    searches = asyncio.gather(*(user.search_caches(GC_LIVE) for _ in range(8)))
    await wait_until(lambda: fakes.call_counts["refresh_token"])
    grants_during_refresh = set(fakes.grants)

    health = await user.client.get("/health")

    is_still_refreshing = set(fakes.grants) == grants_during_refresh
    fakes.behaviour = Behaviour()
    await searches
    assert (health.status_code, is_still_refreshing) == (200, True)


@pytest.mark.parametrize("operation", ["search", "log"])
async def test_no_database_connection_is_held_while_waiting_upstream(
    user, fakes, source_id, operation
):
    fakes.behaviour = Behaviour(delay_seconds=0.5)
    fakes.call_counts.clear()
    task = asyncio.create_task(
        user.search_caches(source_id)
        if operation == "search"
        else user.submit_log(source_id, user.build_log(source_id))
    )
    await wait_until(lambda: fakes.call_counts["api"])

    checked_out_count = user.client.app.state.context.pool.engine.pool.checkedout()

    assert (checked_out_count, task.done(), (await task).status_code) == (0, False, 200)
