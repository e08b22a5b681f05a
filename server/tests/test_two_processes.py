"""Two uvicorn processes, configured through the environment, share one database."""

import asyncio
from dataclasses import replace

import httpx2
import pytest

from dev.fakes.state import Behaviour
from dev.servers import serve_in_process
from tests.support.user import EACH_KIND, GC_LIVE, get_error

FACTORY = "findline.main:create_app"


@pytest.fixture(scope="module")
async def process_clients(setting_values):
    with (
        serve_in_process(FACTORY, setting_values) as first_url,
        serve_in_process(FACTORY, setting_values) as second_url,
    ):
        async with (
            httpx2.AsyncClient(base_url=first_url, timeout=30) as first_client,
            httpx2.AsyncClient(base_url=second_url, timeout=30) as second_client,
        ):
            yield [first_client, second_client]


@pytest.fixture
def twenty_callers(user, process_clients):
    return [replace(user, client=client) for client in process_clients * 10]


async def submit_concurrently(callers, source_id, log):
    responses = await asyncio.gather(*(caller.submit_log(source_id, log) for caller in callers))
    return {response.json().get("remoteId") or response.json()["code"] for response in responses}


@pytest.mark.parametrize("source_id", EACH_KIND)
async def test_twenty_copies_of_a_log_create_one(user, twenty_callers, fakes, source_id):
    await user.connect_source(source_id)
    fakes.behaviour = Behaviour(delay_seconds=0.2)

    outcomes = await submit_concurrently(twenty_callers, source_id, user.build_log(source_id))

    [received] = fakes.logs
    assert outcomes - {"logInProgress"} == {received.id}


async def test_twenty_retries_after_an_unknown_outcome_create_one(
    user, twenty_callers, fakes, database
):
    await user.connect_source(GC_LIVE)
    log = user.build_log(GC_LIVE)
    fakes.behaviour = Behaviour(failure="unavailable")
    await user.submit_log(GC_LIVE, log)
    fakes.behaviour = Behaviour(delay_seconds=0.2)
    database.advance_time(minutes=1)

    outcomes = await submit_concurrently(twenty_callers, GC_LIVE, log)

    [received] = fakes.logs
    assert outcomes - {"logInProgress"} == {received.id}


@pytest.fixture
async def expired_token(user, fakes):
    fakes.behaviour = Behaviour(access_token_lifetime_seconds=30)
    await user.connect_source(GC_LIVE)
    fakes.behaviour = Behaviour(delay_seconds=0.2)


@pytest.mark.usefixtures("expired_token")
async def test_twenty_requests_with_an_expired_token_refresh_once(twenty_callers, fakes):
    responses = await asyncio.gather(*(caller.search_caches(GC_LIVE) for caller in twenty_callers))

    assert {response.status_code for response in responses} == {200}
    assert fakes.call_counts["refresh_token"] == 1


@pytest.mark.usefixtures("expired_token")
async def test_twenty_requests_with_a_revoked_token_try_one_refresh(twenty_callers, fakes):
    fakes.grants.clear()

    responses = await asyncio.gather(*(caller.search_caches(GC_LIVE) for caller in twenty_callers))

    assert {get_error(response) for response in responses} == {(401, "sourceRevoked")}
    assert fakes.call_counts["refresh_token"] == 1


async def test_oauth_can_finish_in_another_process(twenty_callers):
    code = await twenty_callers[0].obtain_completion_code(GC_LIVE)

    response = await twenty_callers[1].complete_connection(GC_LIVE, code)

    assert response.json()["status"] == "connected"
