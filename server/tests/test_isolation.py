"""No route lets one user read or use another's source."""

import pytest

from tests.support.user import EACH_KIND, OAUTH_KINDS, find_invented_cache, get_error

NOT_CONNECTED = (401, "sourceNotConnected")


@pytest.fixture(params=EACH_KIND)
async def source_id(request, user):
    """A source that only `user` has connected."""
    await user.connect_source(request.param)
    return request.param


async def test_other_user_does_not_see_the_source(other_user, source_id):
    source = await other_user.get_source(source_id)

    assert (source["status"], source["account"], source["tokenRef"]) == ("notConnected", None, None)


async def test_other_user_cannot_search(other_user, source_id):
    assert get_error(await other_user.search_caches(source_id)) == NOT_CONNECTED


async def test_other_user_cannot_load_by_code(other_user, source_id):
    code = find_invented_cache(source_id).code

    response = await other_user.call_source("GET", source_id, "/caches/by-code", codes=code)

    assert get_error(response) == NOT_CONNECTED


async def test_other_user_cannot_replay_a_log(user, other_user, source_id):
    log = user.build_log(source_id)
    await user.submit_log(source_id, log)

    assert get_error(await other_user.submit_log(source_id, log)) == NOT_CONNECTED


async def test_other_user_cannot_disconnect(user, other_user, source_id):
    await other_user.call_source("DELETE", source_id)

    assert (await user.get_source(source_id))["status"] == "connected"


async def test_each_user_logs_under_their_own_account(user, other_user, fakes, source_id):
    await other_user.connect_source(source_id, "basic-tester")
    log = user.build_log(source_id)

    await user.submit_log(source_id, log)
    await other_user.submit_log(source_id, other_user.build_log(source_id, id=log["id"]))

    assert [log.username for log in fakes.logs] == ["tester", "basic-tester"]


@pytest.mark.parametrize("oauth_source_id", OAUTH_KINDS)
async def test_forwarded_authorization_link_connects_nobody(
    user, other_user, database, oauth_source_id
):
    forwarded_url = await user.start_oauth(oauth_source_id)
    return_url = await other_user.follow_callback(await other_user.submit_consent(forwarded_url))

    response = await other_user.complete_connection(oauth_source_id, return_url.params["code"])

    assert get_error(response) == (400, "authorizationExpired")
    assert database.count_rows()["sources"] == 0
