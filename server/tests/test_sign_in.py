import asyncio
from collections import Counter

import httpx2
import pytest

from tests.support.user import get_error

EMAIL = "first@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code, offset=1):
    return f"{(int(code) + offset) % 1_000_000:06d}"


@pytest.fixture
async def code(client, smtp):
    await request_code(client)
    return smtp.read_latest_code()


async def test_code_is_mailed_to_the_address(code, smtp):
    [message] = smtp.messages

    assert (message["To"], message["Subject"]) == (EMAIL, f"{code} is your Findline code")


async def test_mailed_code_gives_a_working_session(client, code):
    token = (await verify_code(client, code)).json()["sessionToken"]

    response = await client.get("/sources", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_address_is_case_insensitive(client, code):
    assert (await verify_code(client, code, "First@Example.com")).json()["email"] == EMAIL


async def test_code_is_stored_only_as_a_hash(code, database):
    [code_hash] = database.select_values("SELECT code_hash FROM sign_in_codes")

    assert len(code_hash) == 64
    assert f"'{code}'" not in database.dump_rows()


async def test_code_works_once(client, code):
    await verify_code(client, code)

    assert get_error(await verify_code(client, code)) == (400, "codeExpired")


async def test_concurrent_uses_of_a_code_give_one_session(client, code):
    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
async def test_code_lasts_ten_minutes(client, code, database, minutes, expected_status):
    database.advance_time(minutes=minutes)

    assert (await verify_code(client, code)).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_is_dead_after_five_wrong_tries(client, code, wrong_count, expected_status):
    for _ in range(wrong_count):
        await verify_code(client, build_wrong_code(code))

    assert (await verify_code(client, code)).status_code == expected_status


async def test_twenty_concurrent_guesses_count_as_twenty(client, code, database):
    responses = await asyncio.gather(
        *(verify_code(client, build_wrong_code(code, offset)) for offset in range(1, 21))
    )

    assert database.select_values("SELECT attempt_count FROM sign_in_codes") == [20]
    assert Counter(response.json()["code"] for response in responses) == {
        "codeInvalid": 5,
        "codeExpired": 15,
    }


async def test_code_does_not_work_for_another_address(client, code):
    response = await verify_code(client, code, "second@example.com")

    assert get_error(response) == (400, "codeExpired")


async def test_new_code_replaces_the_previous_one(client, code, database):
    [first_hash] = database.select_values("SELECT code_hash FROM sign_in_codes")
    database.advance_time(seconds=30)

    await request_code(client)

    [second_hash] = database.select_values("SELECT code_hash FROM sign_in_codes")
    assert second_hash != first_hash


async def test_immediate_resend_is_refused_with_retry_after(client, code):
    response = await request_code(client)

    assert get_error(response) == (429, "rateLimited")
    assert 0 < int(response.headers["Retry-After"]) <= 30


@pytest.mark.parametrize(("interval_minutes", "expected_count"), [(1, 5), (61, 10)])
async def test_address_gets_five_codes_an_hour_and_ten_a_day(
    client, database, smtp, interval_minutes, expected_count
):
    for _ in range(12):
        await request_code(client)
        database.advance_time(minutes=interval_minutes)

    assert len(smtp.messages) == expected_count


async def test_refused_requests_do_not_use_up_the_address_limit(client, code, database):
    for _ in range(10):
        await request_code(client)
    database.advance_time(seconds=30)

    assert (await request_code(client)).status_code == 202


async def test_client_is_limited_across_addresses(start_server):
    client = await start_server(client_codes_per_hour=2)

    responses = [await request_code(client, f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [202, 202, 429]


async def test_client_guesses_are_limited_across_addresses(start_server):
    client = await start_server(client_guesses_per_hour=2)

    responses = [await verify_code(client, "000000", f"u{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [400, 400, 429]


async def test_ipv6_client_is_limited_by_its_network(start_server):
    app = (await start_server(client_codes_per_hour=1)).app
    statuses = []
    for index, host in enumerate(["2001:db8::1", "2001:db8::2", "2001:db8:0:1::1"]):
        transport = httpx2.ASGITransport(app, client=(host, 1234))
        async with httpx2.AsyncClient(transport=transport, base_url="http://localhost") as client:
            statuses.append((await request_code(client, f"user{index}@example.com")).status_code)

    assert statuses == [202, 429, 202]


async def test_answer_does_not_reveal_whether_an_account_exists(client, user, database):
    database.advance_time(seconds=30)

    known = await request_code(client, user.session["email"])
    unknown = await request_code(client, "unknown@example.com")

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())
