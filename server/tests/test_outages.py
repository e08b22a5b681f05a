"""PostgreSQL or a listing service stops during a request, and starts again."""

import asyncio

import httpx2
import pytest
from sqlalchemy import make_url

from dev.environment import build_setting_values
from dev.fakes.state import Behaviour
from tests.support.proxy import TcpProxy
from tests.support.user import GC_LIVE, get_error
from tests.support.waiting import wait_until

DATABASE_UNAVAILABLE = (503, "databaseUnavailable")
UPSTREAM_UNAVAILABLE = (502, "upstreamUnavailable")


@pytest.fixture
async def database_proxy(user, start_server, database, database_url):
    server = database.connection.info
    proxy = TcpProxy(server.hostaddr or "localhost", server.port)
    await proxy.start_listening()
    url = make_url(database_url).set(host="127.0.0.1", port=proxy.port, query={})
    user.client = await start_server(database_url=url.render_as_string(hide_password=False))
    yield proxy
    proxy.stop_and_disconnect()


@pytest.fixture
async def service_proxy(user, start_server, setting_values, fakes_url, source_id):
    proxy = TcpProxy("127.0.0.1", httpx2.URL(fakes_url).port)
    await proxy.start_listening()
    values = build_setting_values(
        setting_values["database_url"],
        setting_values["public_url"],
        f"http://127.0.0.1:{proxy.port}",
        setting_values["smtp"]["port"],
    )
    user.client = await start_server(**values)
    yield proxy
    proxy.stop_and_disconnect()


async def stop_during_request(proxy, request, condition):
    """Stops the proxy once condition holds, and starts it again after the response."""
    task = asyncio.create_task(request)
    await wait_until(condition)
    proxy.stop_and_disconnect()
    response = await task
    await proxy.start_listening()
    return response


async def interrupt_log(proxy, user, fakes, source_id, log):
    """Stops the proxy after the service has stored log, and before it answers."""
    fakes.behaviour = Behaviour(log_response_delay_seconds=0.5)
    return await stop_during_request(proxy, user.submit_log(source_id, log), lambda: fakes.logs)


async def interrupt_search(proxy, user, fakes, source_id):
    fakes.behaviour = Behaviour(delay_seconds=0.5)
    fakes.call_counts.clear()
    request = user.search_caches(source_id)
    response = await stop_during_request(proxy, request, lambda: fakes.call_counts["api"])
    fakes.behaviour = Behaviour()
    return response


async def test_service_that_stops_during_a_search_is_a_502(user, fakes, service_proxy, source_id):
    response = await interrupt_search(service_proxy, user, fakes, source_id)

    assert get_error(response) == UPSTREAM_UNAVAILABLE


async def test_search_works_after_the_service_restarts(user, fakes, service_proxy, source_id):
    await interrupt_search(service_proxy, user, fakes, source_id)

    assert (await user.search_caches(source_id)).status_code == 200


async def test_log_is_posted_once_across_a_service_outage(user, fakes, service_proxy, source_id):
    log = user.build_log(source_id)
    interrupted = await interrupt_log(service_proxy, user, fakes, source_id, log)

    receipt = (await user.submit_log(source_id, log)).json()

    assert get_error(interrupted) == UPSTREAM_UNAVAILABLE
    assert [received.id for received in fakes.logs] == [receipt["remoteId"]]


async def test_log_is_posted_once_across_a_database_outage(
    user, fakes, database, database_proxy, source_id
):
    log = user.build_log(source_id)
    interrupted = await interrupt_log(database_proxy, user, fakes, source_id, log)
    database.advance_time(minutes=1)

    receipt = (await user.submit_log(source_id, log)).json()

    assert get_error(interrupted) == DATABASE_UNAVAILABLE
    assert [received.id for received in fakes.logs] == [receipt["remoteId"]]


async def test_first_request_after_a_database_restart_works(user, database_proxy):
    await user.client.get("/health")
    database_proxy.stop_and_disconnect()
    await database_proxy.start_listening()

    assert (await user.client.get("/health")).status_code == 200


async def test_code_survives_a_database_outage_during_its_check(
    user, smtp, database, database_proxy
):
    await user.client.post("/auth/code", json={"email": "second@example.com"})
    body = {"email": "second@example.com", "code": smtp.read_latest_code()}
    with database.connection.transaction():
        database.connection.execute("LOCK TABLE users")
        interrupted = await stop_during_request(
            database_proxy,
            user.client.post("/auth/verify", json=body),
            lambda: database.select_values(
                "SELECT pid FROM pg_locks WHERE relation = 'users'::regclass AND NOT granted"
            ),
        )

    response = await user.client.post("/auth/verify", json=body)

    assert (get_error(interrupted), response.status_code) == (DATABASE_UNAVAILABLE, 200)


async def test_rotated_refresh_token_survives_a_database_outage(user, fakes, database_proxy):
    fakes.behaviour = Behaviour(access_token_lifetime_seconds=30)
    await user.connect_source(GC_LIVE)
    fakes.behaviour = Behaviour(delay_seconds=0.5)
    fakes.call_counts.clear()
    search = asyncio.create_task(user.search_caches(GC_LIVE))
    await wait_until(lambda: fakes.call_counts["refresh_token"])
    database_proxy.stop_and_disconnect()
    fakes.behaviour = Behaviour()
    await wait_until(lambda: any(grant.purpose == "refresh" for grant in fakes.grants.values()))
    await database_proxy.start_listening()
    await search

    assert (await user.search_caches(GC_LIVE)).status_code == 200
