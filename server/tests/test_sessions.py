import asyncio
from dataclasses import replace

import jwt
import pytest

from findline.main import create_api
from tests.support.user import GC_LIVE, OPENCACHING, get_error, sign_in
from tests.support.waiting import wait_until

PUBLIC_OPERATIONS = {"getHealth", "requestCode", "verifyCode", "handleCallback"}
PROTECTED_ROUTES = [
    (method, path.format(kind="gcLive"))
    for path, operations in create_api().openapi()["paths"].items()
    for method, operation in operations.items()
    if operation["operationId"] not in PUBLIC_OPERATIONS
]


def replace_token(user, token):
    return replace(user, session=user.session | {"sessionToken": token})


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_route_needs_a_session(client, method, path):
    assert get_error(await client.request(method, path)) == (401, "sessionExpired")


async def test_sign_out_revokes_the_token(user):
    await user.send_request("DELETE", "/auth/session")

    assert get_error(await user.send_request("GET", "/sources")) == (401, "sessionExpired")


async def test_revoked_token_cannot_load_caches(user):
    await user.connect_source(GC_LIVE)

    await user.send_request("DELETE", "/auth/session")

    assert get_error(await user.search_caches(GC_LIVE)) == (401, "sessionExpired")


async def test_sign_out_keeps_the_other_device_signed_in(user, smtp, database):
    database.advance_time(seconds=30)
    other_device = await sign_in(user.client, user.browser, smtp, user.session["email"])

    await user.send_request("DELETE", "/auth/session")

    assert (await other_device.send_request("GET", "/sources")).status_code == 200


async def test_second_sign_in_reaches_the_same_account(user, smtp, database):
    database.advance_time(seconds=30)

    other_device = await sign_in(user.client, user.browser, smtp, user.session["email"])

    assert other_device.session["userId"] == user.session["userId"]


async def test_token_signed_with_another_key_is_refused(user):
    claims = jwt.decode(user.session["sessionToken"], options={"verify_signature": False})
    token = jwt.encode(claims, "another key of at least thirty-two bytes")

    response = await replace_token(user, token).send_request("GET", "/sources")

    assert get_error(response) == (401, "sessionExpired")


async def test_expired_token_is_refused(user):
    claims = jwt.decode(user.session["sessionToken"], options={"verify_signature": False})
    token = jwt.encode(
        claims | {"exp": 1}, user.client.app.state.context.keyring.session_signing_key
    )

    response = await replace_token(user, token).send_request("GET", "/sources")

    assert get_error(response) == (401, "sessionExpired")


async def test_delete_account_removes_all_of_its_rows(user, database):
    await user.connect_source(GC_LIVE)
    await user.submit_log(GC_LIVE, user.build_log(GC_LIVE))
    await user.start_oauth(OPENCACHING)

    await user.send_request("DELETE", "/auth/account")

    assert [name for name, count in database.count_rows().items() if count] == ["rate_limits"]
    assert user.session["email"] not in database.dump_rows()


async def test_delete_account_leaves_other_accounts(user, other_user):
    await other_user.connect_source(GC_LIVE)

    await user.send_request("DELETE", "/auth/account")

    assert (await other_user.search_caches(GC_LIVE)).status_code == 200


async def test_account_deleted_during_a_connection_gets_no_source(user, fakes, database):
    code = await user.obtain_completion_code(GC_LIVE)
    fakes.behaviour.delay_seconds = 0.5
    completion = asyncio.create_task(user.complete_connection(GC_LIVE, code))
    await wait_until(lambda: fakes.call_counts["authorization_code"])

    database.connection.execute("DELETE FROM users")

    assert get_error(await completion) == (401, "sessionExpired")


async def test_token_that_expires_after_its_first_use_is_refused(user, monkeypatch):
    claims = jwt.decode(user.session["sessionToken"], options={"verify_signature": False})
    assert (await user.send_request("GET", "/sources")).status_code == 200

    monkeypatch.setattr("time.time", lambda: claims["exp"])

    assert get_error(await user.send_request("GET", "/sources")) == (401, "sessionExpired")
