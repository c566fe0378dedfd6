import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from covewatch.alerts.models import DeviceToken
from covewatch.alerts.sender import DevicePlatform, PushToken
from covewatch.auth.sessions import SESSION_LIFETIME
from covewatch.jobs.definitions import ROW_CLEANUP_JOB
from covewatch.jobs.scheduler import run_job_if_due
from tests.accounts.api import fetch_user_id
from tests.accounts.factories import create_session_headers
from tests.alerts.api import TOKEN, fetch_alert_settings, post_token, put_position, subscribe_to_alerts
from tests.app_setup import create_app_client
from tests.hazards.api import report_hazard
from tests.helpers import (
    count_rows,
    count_status_codes,
    get_status_and_code,
    get_status_and_field_names,
    send_in_parallel,
    wait_until,
)

SIGN_OUT_PATH = "/v1/auth/sessions/current"


@pytest.fixture
async def tablet_client(app, settings, session, subscriber_client):
    """A second session of the subscriber, with the token `tablet`."""
    headers = await create_session_headers(session, settings=settings, user_id=await fetch_user_id(subscriber_client))
    client = create_app_client(app, headers=headers)
    (await post_token(client, token="tablet")).raise_for_status()
    return client


async def test_token_is_registered_with_the_sender(author_client, push_sender):
    user_id = UUID(await fetch_user_id(author_client))

    await post_token(author_client, platform="android")

    assert push_sender.registered_tokens == [PushToken(user_id=user_id, token=TOKEN, platform=DevicePlatform.ANDROID)]


async def test_one_alert_goes_to_every_phone_of_a_user(author_client, tablet_client, push_sender):
    await report_hazard(author_client)

    assert (len(push_sender.payloads), push_sender.list_alerted_tokens()) == (1, [TOKEN, "tablet"])


async def test_sign_out_stops_alerts_on_that_phone(author_client, subscriber_client, tablet_client, push_sender):
    await subscriber_client.delete(SIGN_OUT_PATH)

    await report_hazard(author_client)

    assert push_sender.list_alerted_tokens() == ["tablet"]


async def test_expired_session_gets_no_alert(create_user_client, subscriber_client, push_sender, clock):
    clock.advance_time(SESSION_LIFETIME - timedelta(hours=1))
    (await put_position(subscriber_client)).raise_for_status()
    clock.advance_time(timedelta(hours=1))

    await report_hazard(await create_user_client())

    assert push_sender.payloads == []


async def test_new_token_replaces_the_previous_one_of_its_session(author_client, subscriber_client, push_sender):
    await post_token(subscriber_client, token="rotated")

    await report_hazard(author_client)

    assert push_sender.list_alerted_tokens() == ["rotated"]


async def test_token_follows_the_latest_user(author_client, subscriber_client, other_user_client, push_sender):
    await subscribe_to_alerts(other_user_client)

    await report_hazard(author_client)

    assert push_sender.recipient_ids == [UUID(await fetch_user_id(other_user_client))]


async def test_previous_user_loses_the_token_although_registration_fails(subscriber_client, author_client, push_sender):
    push_sender.failing_tokens.add(TOKEN)

    await post_token(author_client)

    assert (await fetch_alert_settings(subscriber_client))["hasDeviceToken"] is False


async def test_failed_registration_is_a_503_and_stores_nothing(author_client, session, push_sender):
    push_sender.failing_tokens.add(TOKEN)

    assert get_status_and_code(await post_token(author_client)) == (503, "push_unavailable")
    assert await count_rows(session, DeviceToken) == 0


async def test_failed_repeat_of_a_registration_keeps_the_token(subscriber_client, push_sender):
    push_sender.failing_tokens.add(TOKEN)

    await post_token(subscriber_client)

    assert (await fetch_alert_settings(subscriber_client))["hasDeviceToken"] is True


async def test_parallel_registrations_store_one_token(author_client, session):
    responses = await send_in_parallel(lambda: post_token(author_client), count=10)

    assert (count_status_codes(responses), await count_rows(session, DeviceToken)) == ({204: 10}, 1)


async def test_sign_out_during_registration_is_a_401(author_client, push_sender):
    push_sender.is_responding.clear()
    registration = asyncio.create_task(post_token(author_client))
    await wait_until(lambda: push_sender.call_count)

    await author_client.delete(SIGN_OUT_PATH)
    push_sender.is_responding.set()

    assert (await registration).status_code == 401


@pytest.mark.parametrize(("age", "expected_count"), [(SESSION_LIFETIME - timedelta(days=1), 1), (SESSION_LIFETIME, 0)])
async def test_job_deletes_the_tokens_of_expired_sessions(
    subscriber_client, session, session_factory, providers, clock, age, expected_count
):
    clock.advance_time(age)

    await run_job_if_due(ROW_CLEANUP_JOB, session_factory, providers)

    assert await count_rows(session, DeviceToken) == expected_count


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("token", " "),
        ("token", "a\0"),
        ("token", "a\nb"),
        pytest.param("token", "a" * 1025, id="long"),
        ("platform", "web"),
    ],
)
async def test_invalid_token_names_its_field(author_client, field_name, value):
    assert get_status_and_field_names(await post_token(author_client, **{field_name: value})) == (422, [field_name])
