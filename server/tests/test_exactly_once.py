import pytest

from dev.fakes.state import Behaviour
from tests.support.user import GC_AUSTRALIA, GC_LIVE, get_error


async def submit_with_failure(user, fakes, source_id, log, failure):
    previous_behaviour = fakes.behaviour
    fakes.behaviour = previous_behaviour.model_copy(update={"failure": failure})
    assert get_error(await user.submit_log(source_id, log)) == (502, "upstreamUnavailable")
    fakes.behaviour = previous_behaviour


async def test_repeated_request_returns_the_same_receipt(user, fakes, source_id):
    log = user.build_log(source_id)

    receipts = [(await user.submit_log(source_id, log)).json() for _ in range(2)]

    assert (receipts[0], len(fakes.logs)) == (receipts[1], 1)


async def test_record_outlasts_a_disconnection(user, fakes, source_id):
    log = user.build_log(source_id)
    await user.submit_log(source_id, log)
    await user.call_source("DELETE", source_id)

    assert (await user.submit_log(source_id, log)).json()["remoteId"] == fakes.logs[0].id


async def test_lost_response_is_resolved_upstream(user, fakes, database, source_id):
    log = user.build_log(source_id, text="<3 this one & its <b>view</b>\nSecond line 🌲")
    await submit_with_failure(user, fakes, source_id, log, "loseLogResponse")
    database.advance_time(minutes=1)

    response = await user.submit_log(source_id, log)

    assert [received.id for received in fakes.logs] == [response.json()["remoteId"]]


async def test_timeout_is_resolved_upstream(user, fakes, start_server, source_id):
    log = user.build_log(source_id)
    normal_client, user.client = user.client, await start_server(upstream_timeout_seconds=1.5)
    fakes.behaviour = Behaviour(log_response_delay_seconds=10)
    timed_out = await user.submit_log(source_id, log)
    user.client = normal_client

    response = await user.submit_log(source_id, log)

    assert get_error(timed_out) == (504, "upstreamTimeout")
    assert [received.id for received in fakes.logs] == [response.json()["remoteId"]]


async def test_edit_after_an_unknown_outcome_is_not_posted_as_a_second_log(
    user, fakes, database, source_id
):
    log = user.build_log(source_id, text="Original")
    await submit_with_failure(user, fakes, source_id, log, "loseLogResponse")
    database.advance_time(minutes=1)

    response = await user.submit_log(source_id, log | {"text": "Edited"})

    assert [received.text for received in fakes.logs] == ["Original"]
    assert response.json()["matchesRequest"] is False


async def test_attempt_that_never_arrived_is_repeated_with_the_current_text(
    user, fakes, database, source_id
):
    log = user.build_log(source_id, text="Original")
    await submit_with_failure(user, fakes, source_id, log, "unavailable")
    database.advance_time(minutes=1)

    await user.submit_log(source_id, log | {"text": "Edited"})

    assert [received.text for received in fakes.logs] == ["Edited"]


async def test_attempt_that_could_still_arrive_is_not_repeated(user, fakes, source_id):
    log = user.build_log(source_id)
    await submit_with_failure(user, fakes, source_id, log, "unavailable")

    response = await user.submit_log(source_id, log)

    assert (get_error(response), fakes.logs) == ((429, "logInProgress"), [])


async def test_failed_upstream_check_does_not_repeat_the_log(user, fakes, database, source_id):
    log = user.build_log(source_id)
    await submit_with_failure(user, fakes, source_id, log, "loseLogResponse")
    database.advance_time(minutes=1)
    fakes.behaviour = Behaviour(failure="refuse")
    await user.submit_log(source_id, log)
    fakes.behaviour = Behaviour()

    await user.submit_log(source_id, log | {"text": "Edited"})

    assert len(fakes.logs) == 1


async def test_identical_earlier_log_is_not_taken_for_this_one(user, fakes, database, source_id):
    await user.submit_log(
        source_id, user.build_log(source_id, loggedAt="2025-05-02T09:00:00+02:00")
    )
    log = user.build_log(source_id)
    await submit_with_failure(user, fakes, source_id, log, "unavailable")
    database.advance_time(minutes=1)

    await user.submit_log(source_id, log)

    assert len(fakes.logs) == 2


async def test_another_cachers_identical_log_is_not_taken_for_this_one(
    user, other_user, fakes, database, source_id
):
    await other_user.connect_source(source_id, "basic-tester")
    await other_user.submit_log(source_id, other_user.build_log(source_id))
    log = user.build_log(source_id)
    await submit_with_failure(user, fakes, source_id, log, "unavailable")
    database.advance_time(minutes=1)

    await user.submit_log(source_id, log)

    assert [received.username for received in fakes.logs] == ["basic-tester", "tester"]


async def test_attempt_of_a_killed_process_is_resolved_after_its_lease(user, fakes, database):
    await user.connect_source(GC_LIVE)
    log = user.build_log(GC_LIVE)
    await user.submit_log(GC_LIVE, log)
    database.connection.execute("UPDATE log_submissions SET remote_id = NULL, is_in_flight = true")
    database.advance_time(minutes=1)

    response = await user.submit_log(GC_LIVE, log)

    assert [received.id for received in fakes.logs] == [response.json()["remoteId"]]


async def test_unknown_outcome_is_not_repeated_under_another_account(user, fakes, database):
    await user.connect_source(GC_LIVE)
    log = user.build_log(GC_LIVE)
    await submit_with_failure(user, fakes, GC_LIVE, log, "loseLogResponse")
    database.advance_time(minutes=1)
    await user.connect_source(GC_LIVE, "basic-tester")

    response = await user.submit_log(GC_LIVE, log | {"accountId": user.account_ids[GC_LIVE]})

    assert get_error(response) == (409, "accountMismatch")


@pytest.mark.parametrize("escapes_comments", [True, False])
async def test_recommendation_is_recognised_however_the_comment_is_stored(
    user, fakes, database, escapes_comments
):
    await user.connect_source(GC_AUSTRALIA)
    fakes.behaviour = Behaviour(australia_escapes_comments=escapes_comments)
    text = "<great> view &amp; walk *Recommended*"
    log = user.build_log(GC_AUSTRALIA, type="found", favourite=True, text=text)
    await submit_with_failure(user, fakes, GC_AUSTRALIA, log, "loseLogResponse")
    database.advance_time(minutes=1)

    response = await user.submit_log(GC_AUSTRALIA, log)

    assert [received.id for received in fakes.logs] == [response.json()["remoteId"]]


async def test_id_cannot_be_reused_for_another_cache(user):
    await user.connect_source(GC_LIVE)
    log = user.build_log(GC_LIVE)
    await user.submit_log(GC_LIVE, log)

    response = await user.submit_log(GC_LIVE, user.build_log(GC_LIVE, "multi", id=log["id"]))

    assert get_error(response) == (422, "invalidRequest")
