import pytest

from tests.billing.api import expire_subscription
from tests.catches.api import fetch_catches, fetch_summary, get_catch_path, log_catch, post_catch
from tests.helpers import count_status_codes, get_status_and_code, send_in_parallel


async def fetch_count_and_limit(client):
    summary = await fetch_summary(client)
    return summary["count"], summary["limit"]


@pytest.fixture
async def lapsed_client(pro_client, create_catches):
    await create_catches(pro_client, count=40)
    await expire_subscription(pro_client)
    return pro_client


async def test_26th_free_catch_is_refused(author_client, create_catches):
    await create_catches(author_client, count=25)

    assert get_status_and_code(await post_catch(author_client)) == (403, "catch_limit_reached")


async def test_twenty_parallel_catches_from_24_end_at_25(author_client, create_catches):
    await create_catches(author_client, count=24)

    responses = await send_in_parallel(lambda: post_catch(author_client), count=20)

    assert (count_status_codes(responses), await fetch_count_and_limit(author_client)) == ({201: 1, 403: 19}, (25, 25))


async def test_replay_of_the_25th_catch_succeeds(author_client, create_catches):
    await create_catches(author_client, count=24)
    catch = await log_catch(author_client)

    response = await post_catch(author_client, clientId=catch["id"])

    assert (response.status_code, response.json()) == (200, catch)


@pytest.mark.parametrize(("count", "expected_status"), [(25, 201), (26, 403)])
async def test_deletion_allows_a_catch_only_below_25(author_client, create_catches, count, expected_status):
    catch_ids = await create_catches(author_client, count=count)

    await author_client.delete(f"/v1/catches/{catch_ids[0]}")

    assert (await post_catch(author_client)).status_code == expected_status


async def test_pro_user_has_no_limit(pro_client, create_catches):
    await create_catches(pro_client, count=25)

    await log_catch(pro_client)

    assert await fetch_count_and_limit(pro_client) == (26, None)


async def test_lapsed_user_cannot_add_a_catch(lapsed_client):
    assert get_status_and_code(await post_catch(lapsed_client)) == (403, "catch_limit_reached")


async def test_count_of_a_lapsed_user_exceeds_the_limit(lapsed_client):
    assert await fetch_count_and_limit(lapsed_client) == (40, 25)


@pytest.mark.parametrize(("method", "expected_status"), [("GET", 200), ("PATCH", 200), ("DELETE", 204)])
async def test_lapsed_user_keeps_access_to_their_catches(lapsed_client, method, expected_status):
    last_catch = (await fetch_catches(lapsed_client))[39]

    response = await lapsed_client.request(method, get_catch_path(last_catch), json={"note": "Edited"})

    assert response.status_code == expected_status
