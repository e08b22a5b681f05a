"""The fakes refuse what the real services refuse, and can be controlled over HTTP."""

import httpx2
import pytest
from authlib.integrations.httpx_client import OAuth1Auth

from dev.fakes.state import Grant
from dev.logins import GC_LIVE_CLIENT_ID, GC_LIVE_CLIENT_SECRET, get_opencaching_keys
from tests.support.user import GC_AUSTRALIA, GC_LIVE, get_error


@pytest.fixture
def call_gc_live(client, browser, fakes, fakes_url):
    headers = {"Authorization": f"bearer {fakes.issue_grant(Grant(GC_LIVE, 'access', 'tester'))}"}
    return lambda path, **params: browser.get(
        f"{fakes_url}/gc-live/v1{path}", params=params, headers=headers
    )


async def test_wrong_pkce_verifier_is_refused(user, browser, fakes_url):
    callback_url = httpx2.URL(await user.submit_consent(await user.start_oauth(GC_LIVE)))
    form = {
        "client_id": GC_LIVE_CLIENT_ID,
        "client_secret": GC_LIVE_CLIENT_SECRET,
        "grant_type": "authorization_code",
        "redirect_uri": str(callback_url.copy_with(query=None)),
        "code": callback_url.params["code"],
        "code_verifier": "a" * 43,
    }

    response = await browser.post(f"{fakes_url}/gc-live/oauth/token", data=form)

    assert response.json()["errorMessage"] == "invalid_grant"


async def test_wrong_oauth_1_signature_is_refused(browser, fakes_url):
    auth = OAuth1Auth(get_opencaching_keys("de")[0], "wrong", redirect_uri="oob")

    response = await browser.post(
        f"{fakes_url}/opencaching/de/okapi/services/oauth/request_token", auth=auth
    )

    assert "invalid_signature" in response.json()["error"]["reason_stack"]


async def test_box_over_100_km_is_refused(call_gc_live):
    assert (await call_gc_live("/geocaches/search", q="box:[[53,4],[52,5]]")).status_code == 400


async def test_51_codes_are_refused(call_gc_live):
    response = await call_gc_live("/geocaches", referenceCodes=",".join(["GC1"] * 51))

    assert response.status_code == 400


async def test_61st_call_in_a_minute_is_refused(call_gc_live):
    statuses = [(await call_gc_live("/users/me")).status_code for _ in range(61)]

    assert statuses[-2:] == [200, 429]


async def test_received_logs_are_listed(user, browser, fakes_url):
    await user.connect_source(GC_LIVE)
    await user.submit_log(GC_LIVE, user.build_log(GC_LIVE, text="Hello"))

    logs = (await browser.get(f"{fakes_url}/control/logs")).json()

    assert [(log["sourceId"], log["text"]) for log in logs] == [("gcLive", "Hello")]


async def test_failure_can_be_set_for_one_service(user, browser, fakes_url):
    await user.connect_source(GC_LIVE)
    await user.connect_source(GC_AUSTRALIA)

    behaviour = {"sourceId": GC_LIVE, "failure": "unavailable"}
    await browser.put(f"{fakes_url}/control/behaviour", json=behaviour)

    assert (await user.search_caches(GC_LIVE)).status_code == 502
    assert (await user.search_caches(GC_AUSTRALIA)).status_code == 200


async def test_tokens_can_be_revoked(user, browser, fakes_url):
    await user.connect_source(GC_LIVE)

    await browser.post(f"{fakes_url}/control/revoke", params={"sourceId": GC_LIVE})

    assert get_error(await user.search_caches(GC_LIVE)) == (401, "sourceRevoked")
