from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from covewatch.fish_ids.models import AttemptStatus, FishIdAttempt
from covewatch.fish_ids.quota import RESERVATION_DURATION
from tests.accounts.api import fetch_user_id
from tests.billing.api import expire_subscription
from tests.fakes.clock import START_TIME
from tests.fish_ids.api import fetch_quota, identify_fish, post_fish_id
from tests.helpers import count_photo_files, count_status_codes, get_status_and_code, send_in_parallel


@pytest.fixture
def create_attempts(session):
    """Returns a function that commits attempts for the user of a client, and returns their ids as strings."""

    async def create_user_attempts(client, *, count, status=AttemptStatus.IDENTIFIED):
        columns = {"user_id": await fetch_user_id(client), "status": status, "created_at": START_TIME}
        attempts = [FishIdAttempt(id=uuid4(), **columns) for _ in range(count)]
        session.add_all(attempts)
        await session.commit()
        return [str(attempt.id) for attempt in attempts]

    return create_user_attempts


async def test_id_uses_one_unit(author_client):
    await identify_fish(author_client)

    expected = {"isPro": False, "limit": 3, "used": 1, "remaining": 2, "resetsAt": "2026-07-01T00:00:00Z"}
    assert await fetch_quota(author_client) == expected


async def test_fourth_free_id_makes_no_model_call(author_client, create_attempts, fish_identifier):
    await create_attempts(author_client, count=3)

    response = await post_fish_id(author_client)

    assert (get_status_and_code(response), fish_identifier.call_count) == ((403, "fish_id_quota_reached"), 0)


async def test_twenty_parallel_free_ids_make_three_model_calls(author_client, fish_identifier):
    responses = await send_in_parallel(lambda: post_fish_id(author_client), count=20)

    assert (count_status_codes(responses), fish_identifier.call_count) == ({201: 3, 403: 17}, 3)


async def test_pro_user_is_told_of_the_reset_after_fifty_ids(pro_client, create_attempts):
    await create_attempts(pro_client, count=49)
    await identify_fish(pro_client)

    response = await post_fish_id(pro_client)

    assert response.json()["message"] == "You’ve used all 50 fish IDs this month. Your quota resets on the 1st."


async def test_remaining_quota_is_zero_after_a_lapse(pro_client, create_attempts):
    await create_attempts(pro_client, count=10)

    await expire_subscription(pro_client)

    assert (await fetch_quota(pro_client))["remaining"] == 0


@pytest.mark.parametrize(("time", "expected_status"), [("2026-06-30T23:59:59Z", 403), ("2026-07-01T00:00:00Z", 201)])
async def test_quota_resets_with_the_utc_month(author_client, create_attempts, clock, time, expected_status):
    await create_attempts(author_client, count=3)
    clock.current_time = datetime.fromisoformat(time)

    assert (await post_fish_id(author_client)).status_code == expected_status


async def test_replay_of_the_last_unit_succeeds(author_client, create_attempts):
    await create_attempts(author_client, count=2)
    fish_id = await identify_fish(author_client)

    response = await post_fish_id(author_client, clientId=fish_id["id"])

    assert (response.status_code, response.json()) == (200, fish_id)


async def test_parallel_replays_use_one_unit(author_client, fish_identifier):
    client_id = str(uuid4())

    responses = await send_in_parallel(lambda: post_fish_id(author_client, clientId=client_id), count=20)

    assert count_status_codes(responses) == {201: 1, 200: 19}
    assert (fish_identifier.call_count, (await fetch_quota(author_client))["used"]) == (1, 1)


@pytest.mark.parametrize(
    ("failure_mode", "expected_error"), [("unavailable", (503, "fish_id_failed")), ("no_fish", (422, "no_fish_found"))]
)
async def test_call_without_a_result_uses_nothing(
    author_client, settings, fish_identifier, failure_mode, expected_error
):
    fish_identifier.failure_mode = failure_mode

    assert get_status_and_code(await post_fish_id(author_client)) == expected_error
    assert ((await fetch_quota(author_client))["used"], count_photo_files(settings)) == (0, 0)


async def test_timeout_uses_no_quota(author_client, fish_identifier, monkeypatch):
    monkeypatch.setattr("covewatch.fish_ids.service.ATTEMPT_TIMEOUT_SECONDS", 0.2)
    fish_identifier.failure_mode = "timeout"

    assert get_status_and_code(await post_fish_id(author_client)) == (503, "fish_id_failed")
    assert (await fetch_quota(author_client))["used"] == 0


async def test_unreadable_photo_uses_no_quota(author_client):
    assert get_status_and_code(await post_fish_id(author_client, content=b"text")) == (422, "invalid_photo")
    assert (await fetch_quota(author_client))["used"] == 0


async def test_failed_id_can_be_retried_with_its_client_id(author_client, fish_identifier):
    client_id = str(uuid4())
    fish_identifier.failure_mode = "unavailable"
    await post_fish_id(author_client, clientId=client_id)
    fish_identifier.failure_mode = "none"

    assert (await post_fish_id(author_client, clientId=client_id)).status_code == 201


async def test_replay_of_a_photo_without_a_fish_makes_no_model_call(author_client, create_attempts, fish_identifier):
    (client_id,) = await create_attempts(author_client, count=1, status=AttemptStatus.NO_FISH)

    response = await post_fish_id(author_client, clientId=client_id)

    assert (get_status_and_code(response), fish_identifier.call_count) == ((422, "no_fish_found"), 0)


@pytest.mark.parametrize(("count", "elapsed_hours", "expected_status"), [(19, 0, 201), (20, 23, 429), (20, 24, 201)])
async def test_photos_without_a_fish_are_limited_to_twenty_a_day(
    author_client, create_attempts, clock, count, elapsed_hours, expected_status
):
    await create_attempts(author_client, count=count, status=AttemptStatus.NO_FISH)
    clock.advance_time(timedelta(hours=elapsed_hours))

    assert (await post_fish_id(author_client)).status_code == expected_status


async def test_reservations_of_a_stopped_worker_expire(author_client, create_attempts, clock):
    client_ids = await create_attempts(author_client, count=3, status=AttemptStatus.PENDING)
    clock.advance_time(RESERVATION_DURATION)

    assert (await post_fish_id(author_client, clientId=client_ids[0])).status_code == 201
