import base64
import json

import pytest

from tests.support.user import EACH_KIND, GC_AUSTRALIA, GC_LIVE, RETURN_URL, get_error

INVALID = (422, "invalidRequest")
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
async def connected_user(user):
    await user.connect_source(GC_AUSTRALIA)
    return user


async def post_escaped_json(user, path, body):
    """The client's own encoder refuses lone surrogates and NaN."""
    headers = JSON_HEADERS | {"Authorization": f"Bearer {user.session['sessionToken']}"}
    return await user.client.post(path, content=json.dumps(body), headers=headers)


def encode_cursor(values):
    return base64.urlsafe_b64encode(json.dumps(values).encode()).decode()


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"[]",
        b"\xff\xfe\xfa",
        b"[" * 50_000,
        b'{"email": 1}',
        b'{"email": ' + b"9" * 5000 + b"}",
        b'{"email": "no-at-sign"}',
        b'{"email": "a@example.com\\r\\nBcc: b@example.com"}',
        b'{"email": "a\\u0000@example.com"}',
        b'{"email": "a\\ud800@example.com"}',
    ],
    ids=lambda body: repr(body[:30]),
)
async def test_malformed_code_request_is_refused(client, body):
    assert get_error(await client.post("/auth/code", content=body, headers=JSON_HEADERS)) == INVALID


@pytest.mark.parametrize(
    "bbox",
    [
        "",
        "1,2,3",
        "a,b,c,d",
        "nan,0,1,1",
        "0,0,inf,1",
        "0,2,1,1",
        "1,0,1,1",
        "0,0,181,1",
        "180,0,-180,1",
    ],
)
async def test_malformed_bbox_is_refused(connected_user, bbox):
    assert get_error(await connected_user.search_caches(GC_AUSTRALIA, bbox)) == INVALID


@pytest.mark.parametrize(
    "cursor",
    [
        "é",
        "abc",
        encode_cursor({"tile_index": 9}),
        encode_cursor({"quadrants": [4]}),
        encode_cursor({"offset": 10**30}),
        encode_cursor({"offset": float("nan")}),
        "\x00",
    ],
)
async def test_malformed_cursor_is_refused(connected_user, cursor):
    assert get_error(await connected_user.search_caches(GC_AUSTRALIA, cursor=cursor)) == INVALID


@pytest.mark.parametrize("codes", ["", "GA1|GA2", "../GA1", "GA1\n", ",".join(["GA1"] * 51)])
async def test_malformed_codes_are_refused(connected_user, codes):
    response = await connected_user.call_source("GET", GC_AUSTRALIA, "/caches/by-code", codes=codes)

    assert get_error(response) == INVALID


@pytest.mark.parametrize(
    "changes",
    [
        {"id": "1"},
        {"type": "archive"},
        {"cacheCode": "GA1&x=1"},
        {"loggedAt": "2025-05-02T14:30:00"},
        {"loggedAt": "0001-01-01T00:00:00+14:00"},
        {"loggedAt": 1746189000},
        {"loggedAt": "1746189000"},
        {"loggedAt": float("nan")},
        {"loggedAt": "2025-05-02T14:30:00+99:00"},
        {"loggedAt": "9999-12-31T23:59:59-14:00"},
        {"accountId": "\ud800"},
        {"favourite": 10**400},
        {"text": "x" * 20_001},
        {"text": "\ud800"},
        {"password": "\ud800"},
    ],
    ids=lambda changes: ascii(changes)[:40],
)
async def test_malformed_log_is_refused(connected_user, changes):
    log = connected_user.build_log(GC_AUSTRALIA, **changes)

    response = await post_escaped_json(connected_user, "/sources/gcAustralia/logs", log)

    assert get_error(response) == INVALID


async def test_null_character_in_a_log_does_not_break_its_record(connected_user):
    log = connected_user.build_log(GC_AUSTRALIA, text="a\x00b")
    await connected_user.submit_log(GC_AUSTRALIA, log)

    assert (await connected_user.submit_log(GC_AUSTRALIA, log)).json()["matchesRequest"] is True


@pytest.mark.parametrize("source_id", ["unknown", "openCaching", "openCaching:cz", "gcLive:de"])
async def test_unknown_source_is_refused(user, source_id):
    assert get_error(await user.call_source("DELETE", source_id)) == INVALID


@pytest.mark.parametrize(
    ("source_id", "body"),
    [
        (GC_LIVE, {"method": "password", "username": "a", "password": "b"}),
        (GC_AUSTRALIA, {"method": "oauth", "returnUrl": RETURN_URL}),
        (GC_AUSTRALIA, {"method": "other"}),
    ],
)
async def test_wrong_connect_method_is_refused(user, source_id, body):
    assert get_error(await user.call_source("POST", source_id, "/connect", body)) == INVALID


@pytest.mark.parametrize("text", ["a\x00", "\ud800"], ids=ascii)
@pytest.mark.parametrize(
    ("path", "body", "field"),
    [
        ("/sources/gcLive/connect", {}, "method"),
        ("/sources/gcLive/connect", {"method": "oauth"}, "returnUrl"),
        ("/sources/gcLive/connect/complete", {}, "code"),
        ("/sources/gcAustralia/connect", {"method": "password", "password": "a"}, "username"),
        ("/sources/gcAustralia/connect", {"method": "password", "username": "a"}, "password"),
        ("/auth/verify", {"email": "a@example.com"}, "code"),
    ],
)
async def test_unstorable_character_is_a_client_error(user, path, body, field, text):
    status, _ = get_error(await post_escaped_json(user, path, body | {field: text}))

    assert 400 <= status < 500


async def test_unstorable_characters_in_a_callback_are_refused(client):
    response = await client.get("/sources/gcLive/callback?state=%00%ED%A0%80&code=%00")

    assert get_error(response) == (400, "authorizationExpired")


@pytest.mark.parametrize("source_id", EACH_KIND)
async def test_forged_offset_beyond_the_results_ends_the_search(user, source_id):
    await user.connect_source(source_id)

    page = (await user.search_caches(source_id, cursor=encode_cursor({"offset": 10**6}))).json()

    assert (page["caches"], page["nextCursor"]) == ([], None)


async def test_malformed_bearer_token_is_refused(client):
    response = await client.get("/sources", headers={b"Authorization": b"Bearer \xe9.\xff.a"})

    assert get_error(response) == (401, "sessionExpired")


async def test_oversized_body_is_refused(client):
    response = await client.post("/auth/code", json={"email": "a" * 300_000})

    assert get_error(response) == (413, "requestTooLarge")


async def test_oversized_body_without_a_length_is_refused(client):
    async def generate_chunks():
        for _ in range(300):
            yield b" " * 1000

    response = await client.post("/auth/code", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "requestTooLarge")


async def test_unknown_path_has_the_error_shape(client):
    assert get_error(await client.get("/unknown")) == (404, "notFound")


async def test_wrong_method_has_the_error_shape(client):
    assert get_error(await client.put("/health")) == (405, "methodNotAllowed")


@pytest.mark.parametrize(
    "email",
    [
        "o'neil+tag@example.com",
        "a@bücher.de",
        "=?utf-8?q?a=0D=0ABcc=3A_b?=@example.com",
        "é@example.com",
    ],
)
async def test_unusual_address_is_mailed_as_given_or_refused(client, smtp, email):
    response = await client.post("/auth/code", json={"email": email})

    expected_recipients = {"o'neil+tag@example.com": [email], "a@bücher.de": ["a@xn--bcher-kva.de"]}
    assert [message["To"] for message in smtp.messages] == expected_recipients.get(email, [])
    assert response.status_code == (202 if email in expected_recipients else 422)
