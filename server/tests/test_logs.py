import pytest

from dev.fakes.state import Behaviour
from dev.logins import LOG_PASSWORD
from tests.support.user import GC_AUSTRALIA, GC_LIVE, OPENCACHING, get_error


async def test_receipt_names_the_upstream_log(user, fakes, source_id):
    log = user.build_log(source_id)

    response = await user.submit_log(source_id, log)

    assert response.json() == {
        "id": log["id"],
        "remoteId": fakes.logs[0].id,
        "matchesRequest": True,
    }


async def test_text_arrives_unchanged(user, fakes, source_id):
    text = "100% dry + <b>full</b> & 'signed' \"here\" a=b|c %20 ~*\nZażółć 🌲"

    await user.submit_log(source_id, user.build_log(source_id, text=text))

    assert fakes.logs[0].text == text


@pytest.mark.parametrize(
    ("logged_source_id", "kind", "log_type", "expected_type"),
    [
        (GC_LIVE, "traditional", "found", "Found It"),
        (GC_LIVE, "event", "found", "Attended"),
        (GC_LIVE, "webcam", "found", "Webcam Photo Taken"),
        (GC_LIVE, "traditional", "didNotFind", "Didn't find it"),
        (GC_LIVE, "traditional", "note", "Write note"),
        (GC_AUSTRALIA, "traditional", "found", "Found it"),
        (GC_AUSTRALIA, "event", "found", "Attended"),
        (GC_AUSTRALIA, "webcam", "found", "Webcam Photo Taken"),
        (GC_AUSTRALIA, "traditional", "didNotFind", "Didn't find it"),
        (GC_AUSTRALIA, "traditional", "note", "Write note"),
        (OPENCACHING, "event", "found", "Attended"),
        (OPENCACHING, "webcam", "found", "Found it"),
        (OPENCACHING, "traditional", "didNotFind", "Didn't find it"),
        (OPENCACHING, "traditional", "note", "Comment"),
    ],
)
async def test_log_type_suits_the_cache(
    user, fakes, logged_source_id, kind, log_type, expected_type
):
    await user.connect_source(logged_source_id)

    await user.submit_log(logged_source_id, user.build_log(logged_source_id, kind, type=log_type))

    assert fakes.logs[0].type == expected_type


@pytest.mark.parametrize("logged_at", ["2025-05-02T00:10:00+13:00", "2025-05-02T23:50:00-08:00"])
async def test_service_shows_the_day_that_the_user_chose(user, fakes, source_id, logged_at):
    await user.submit_log(source_id, user.build_log(source_id, loggedAt=logged_at))

    cache = await user.load_cache(source_id)
    [own_log] = [log for log in cache["logs"] if log["id"] == fakes.logs[0].id]
    assert own_log["date"] == "2025-05-02"


@pytest.mark.parametrize(("log_type", "expected"), [("found", True), ("note", False)])
async def test_favourite_is_sent_only_with_a_find(user, fakes, source_id, log_type, expected):
    await user.submit_log(source_id, user.build_log(source_id, type=log_type, favourite=True))

    assert fakes.logs[0].favourite is expected


@pytest.mark.parametrize("password_source_id", [GC_AUSTRALIA, OPENCACHING])
async def test_log_refused_for_its_password_can_be_corrected(user, password_source_id):
    await user.connect_source(password_source_id)
    log = user.build_log(password_source_id, "password", type="found", password="wrong")

    refused = await user.submit_log(password_source_id, log)
    accepted = await user.submit_log(password_source_id, log | {"password": LOG_PASSWORD})

    assert (get_error(refused), accepted.status_code) == ((422, "logRefused"), 200)


async def test_log_password_is_not_stored(user, database):
    await user.connect_source(OPENCACHING)
    log = user.build_log(OPENCACHING, "password", type="found", password=LOG_PASSWORD)

    response = await user.submit_log(OPENCACHING, log)

    assert response.status_code == 200
    assert LOG_PASSWORD not in database.dump_rows()


@pytest.mark.parametrize("australia_status", [200, 400])
async def test_refusal_carries_the_services_message(user, fakes, source_id, australia_status):
    fakes.behaviour = Behaviour(failure="refuse", australia_refusal_status=australia_status)

    response = await user.submit_log(source_id, user.build_log(source_id))

    assert response.json() == {
        "code": "logRefused",
        "message": "The fake service is set to refuse.",
    }


async def test_second_find_is_refused(user):
    await user.connect_source(GC_LIVE)
    await user.submit_log(GC_LIVE, user.build_log(GC_LIVE, type="found"))

    response = await user.submit_log(GC_LIVE, user.build_log(GC_LIVE, type="found"))

    assert get_error(response) == (422, "logRefused")


async def test_success_with_status_200_is_accepted(user, fakes):
    await user.connect_source(GC_LIVE)
    fakes.behaviour = Behaviour(gc_live_log_status=200)

    assert (await user.submit_log(GC_LIVE, user.build_log(GC_LIVE))).status_code == 200


@pytest.mark.parametrize(
    ("logged_source_id", "expected_status"),
    [(GC_LIVE, 422), (GC_AUSTRALIA, 200), (OPENCACHING, 200)],
)
async def test_empty_find_is_refused_only_where_text_is_required(
    user, logged_source_id, expected_status
):
    await user.connect_source(logged_source_id)

    log = user.build_log(logged_source_id, type="found", text="")

    assert (await user.submit_log(logged_source_id, log)).status_code == expected_status


async def test_log_for_another_upstream_account_is_not_posted(user, fakes, source_id):
    log = user.build_log(source_id)
    await user.connect_source(source_id, "basic-tester")

    assert get_error(await user.submit_log(source_id, log)) == (409, "accountMismatch")
    assert fakes.logs == []


async def test_log_refused_by_a_revocation_is_sent_after_reconnecting(user, fakes, source_id):
    log = user.build_log(source_id)
    fakes.grants.clear()
    refused = await user.submit_log(source_id, log)
    await user.connect_source(source_id)

    await user.submit_log(source_id, log)

    assert (get_error(refused), len(fakes.logs)) == ((401, "sourceRevoked"), 1)
