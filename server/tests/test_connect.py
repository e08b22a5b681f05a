import base64

import httpx2
import pytest

from dev.fakes.state import Behaviour
from dev.logins import PASSWORD
from findline.sources.schemas import OpenCachingSite
from tests.support.user import (
    EACH_KIND,
    GC_AUSTRALIA,
    GC_LIVE,
    OAUTH_KINDS,
    OPENCACHING,
    RETURN_URL,
    get_code_prefix,
    get_error,
)

ALL_SOURCE_IDS = [GC_LIVE, GC_AUSTRALIA, *(f"openCaching:{site}" for site in OpenCachingSite)]


async def test_new_account_has_eight_unconnected_sources(user):
    sources = (await user.send_request("GET", "/sources")).json()

    assert [(source["id"], source["status"]) for source in sources] == [
        (source_id, "notConnected") for source_id in ALL_SOURCE_IDS
    ]


async def test_service_without_keys_has_no_capabilities(user, start_server):
    user.client = await start_server(gc_live=None)

    source = await user.get_source(GC_LIVE)

    assert source["available"] is False
    assert source["capabilities"] == {"liveImport": False, "liveLogging": False}


async def test_service_without_keys_cannot_be_connected(user, start_server):
    user.client = await start_server(gc_live=None)

    body = {"method": "oauth", "returnUrl": RETURN_URL}
    response = await user.call_source("POST", GC_LIVE, "/connect", body)

    assert get_error(response) == (409, "sourceUnavailable")


@pytest.mark.parametrize("source_id", ALL_SOURCE_IDS)
async def test_connected_source_returns_its_own_caches(user, source_id):
    await user.connect_source(source_id)

    caches = (await user.search_caches(source_id)).json()["caches"]

    assert {cache["code"][:2] for cache in caches} == {get_code_prefix(source_id)}


@pytest.mark.parametrize(
    ("source_id", "username"),
    [(GC_LIVE, "tester"), (GC_AUSTRALIA, "Tester"), (OPENCACHING, "tester")],
)
async def test_connected_source_is_listed_with_its_account(user, source_id, username):
    await user.connect_source(source_id)

    source = await user.get_source(source_id)

    assert (source["status"], source["account"]["username"]) == ("connected", username)


@pytest.mark.parametrize("source_id", EACH_KIND)
async def test_account_id_is_stable_across_reconnections(user, source_id):
    first = await user.connect_source(source_id)

    second = await user.connect_source(source_id)

    assert second["account"] == first["account"]


async def test_opted_out_accounts_do_not_share_an_id(user, other_user):
    first = await user.connect_source(GC_LIVE, "hidden-tester")
    second = await other_user.connect_source(GC_LIVE, "hidden-tester")

    assert first["account"]["id"] != second["account"]["id"]


async def test_each_opencaching_site_is_its_own_source(user):
    await user.connect_source("openCaching:pl")

    assert get_error(await user.search_caches("openCaching:de")) == (401, "sourceNotConnected")


@pytest.mark.parametrize("source_id", EACH_KIND)
async def test_upstream_secrets_are_neither_stored_in_clear_nor_returned(
    user, fakes, database, source_id
):
    source = await user.connect_source(source_id)

    [ciphertext] = database.select_values("SELECT encrypted_credentials FROM sources")
    exposed_text = f"{database.dump_rows()}{source}{base64.urlsafe_b64decode(ciphertext)}"
    assert [value for value in [PASSWORD, *fakes.grants] if value in exposed_text] == []


async def test_password_is_not_among_the_encrypted_credentials(user, database):
    await user.connect_source(GC_AUSTRALIA)

    [ciphertext] = database.select_values("SELECT encrypted_credentials FROM sources")

    assert PASSWORD not in str(user.client.app.state.context.keyring.decrypt_values(ciphertext))


@pytest.mark.parametrize("refusal_status", [200, 400])
async def test_wrong_password_is_refused(user, fakes, refusal_status):
    fakes.behaviour = Behaviour(australia_refusal_status=refusal_status)

    body = {"method": "password", "username": "tester", "password": "wrong"}
    response = await user.call_source("POST", GC_AUSTRALIA, "/connect", body)

    assert get_error(response) == (403, "credentialsRefused")


async def test_password_attempts_are_rate_limited(user):
    body = {"method": "password", "username": "tester", "password": "wrong"}

    responses = [await user.call_source("POST", GC_AUSTRALIA, "/connect", body) for _ in range(31)]

    assert [response.status_code for response in responses[-2:]] == [403, 429]


@pytest.mark.parametrize("source_id", OAUTH_KINDS)
async def test_authorization_url_shows_a_consent_page(user, source_id):
    page = await user.browser.get(await user.start_oauth(source_id))

    assert "Allow Findline to read caches" in page.text


@pytest.mark.parametrize("source_id", OAUTH_KINDS)
async def test_denial_returns_to_the_app_with_an_error(user, source_id):
    callback_url = await user.submit_consent(await user.start_oauth(source_id), decision="deny")

    assert await user.follow_callback(callback_url) == "findline://connect?error=denied"


async def test_late_callback_returns_to_the_app_with_an_error(user, database):
    callback_url = await user.submit_consent(await user.start_oauth(GC_LIVE))
    database.advance_time(minutes=15)

    assert await user.follow_callback(callback_url) == "findline://connect?error=expired"


async def test_callback_works_once(user):
    callback_url = await user.submit_consent(await user.start_oauth(GC_LIVE))
    await user.follow_callback(callback_url)

    assert await user.follow_callback(callback_url) == "findline://connect?error=expired"


async def test_callback_with_an_unknown_state_redirects_nowhere(client):
    response = await client.get("/sources/gcLive/callback?state=unknown&code=1")

    assert get_error(response) == (400, "authorizationExpired")


async def test_completion_code_works_once(user):
    code = await user.obtain_completion_code(GC_LIVE)
    await user.complete_connection(GC_LIVE, code)

    assert get_error(await user.complete_connection(GC_LIVE, code)) == (400, "authorizationExpired")


async def test_completion_code_does_not_work_for_another_site(user):
    code = await user.obtain_completion_code("openCaching:pl")

    response = await user.complete_connection("openCaching:de", code)

    assert get_error(response) == (400, "authorizationExpired")


@pytest.mark.parametrize("source_id", OAUTH_KINDS)
async def test_grant_that_the_service_refuses_connects_nothing(user, source_id):
    callback_url = httpx2.URL(await user.submit_consent(await user.start_oauth(source_id)))
    parameter = "code" if source_id == GC_LIVE else "oauth_verifier"
    return_url = await user.follow_callback(str(callback_url.copy_set_param(parameter, "wrong")))

    response = await user.complete_connection(source_id, return_url.params["code"])

    assert get_error(response) == (400, "authorizationExpired")


async def test_return_url_must_be_on_the_allow_list(user):
    body = {"method": "oauth", "returnUrl": "findline://connect.other"}

    response = await user.call_source("POST", GC_LIVE, "/connect", body)

    assert get_error(response) == (422, "invalidRequest")


@pytest.mark.parametrize("source_id", EACH_KIND)
async def test_disconnect_deletes_the_token(user, database, source_id):
    await user.connect_source(source_id)

    await user.call_source("DELETE", source_id)

    assert database.count_rows()["sources"] == 0
    assert get_error(await user.search_caches(source_id)) == (401, "sourceNotConnected")
