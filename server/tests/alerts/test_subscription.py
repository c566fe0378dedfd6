from datetime import timedelta

import pytest
from sqlalchemy import select

from covewatch.alerts.models import AlertSubscription, DeviceToken
from covewatch.jobs.definitions import ALERT_CLEANUP_JOB
from covewatch.jobs.scheduler import run_job_if_due
from tests.alerts.api import fetch_alert_settings, put_opt_in, put_position
from tests.fakes.clock import START_TIME
from tests.helpers import count_rows, get_status_and_code, get_status_and_field_names
from tests.lakes.factories import LAKE_LAT, LAKE_LNG

INITIAL_POSITION = (LAKE_LAT, LAKE_LNG, START_TIME)
ERASED_POSITION = (None, None, None)


async def load_position(session):
    statement = select(AlertSubscription.lat, AlertSubscription.lng, AlertSubscription.position_observed_at)
    return (await session.execute(statement)).one()


async def test_capabilities_report_push(client):
    assert (await client.get("/v1/capabilities")).json()["push"] is True


async def test_alerts_are_off_by_default(author_client):
    expected = {"isEnabled": False, "hasDeviceToken": False, "positionObservedAt": None}

    assert await fetch_alert_settings(author_client) == expected


async def test_settings_describe_a_subscription(subscriber_client):
    expected = {"isEnabled": True, "hasDeviceToken": True, "positionObservedAt": "2026-06-01T12:00:00Z"}

    assert await fetch_alert_settings(subscriber_client) == expected


async def test_position_is_refused_before_opt_in(author_client, lake):
    assert get_status_and_code(await put_position(author_client)) == (409, "alerts_not_enabled")


async def test_position_is_refused_after_opt_out(subscriber_client):
    await put_opt_in(subscriber_client, False)

    assert get_status_and_code(await put_position(subscriber_client)) == (409, "alerts_not_enabled")


async def test_only_the_latest_position_is_stored(subscriber_client, session, clock):
    clock.advance_time(timedelta(hours=1))

    await put_position(subscriber_client, lat=45.005)

    assert await load_position(session) == (45.005, LAKE_LNG, clock.get_current_time())


@pytest.mark.parametrize(
    "fields", [{"lat": 46}, {"lat": 45.005, "observedAt": "2026-06-01T11:59:00Z"}], ids=["on land", "out of order"]
)
async def test_unusable_position_keeps_the_stored_one(subscriber_client, session, fields):
    (await put_position(subscriber_client, **fields)).raise_for_status()

    assert await load_position(session) == INITIAL_POSITION


@pytest.mark.parametrize(
    ("observed_at", "expected"), [("2030-01-01T00:00:00Z", "2026-06-01T12:00:00Z"), ("2026-05-25T12:00:00Z", None)]
)
async def test_stored_position_time_is_within_the_last_7_days(author_client, lake, observed_at, expected):
    await put_opt_in(author_client)

    assert (await put_position(author_client, observedAt=observed_at)).json()["positionObservedAt"] == expected


async def test_opt_out_erases_the_position(subscriber_client, session):
    await put_opt_in(subscriber_client, False)

    assert await load_position(session) == ERASED_POSITION


async def test_repeated_opt_in_keeps_the_position(subscriber_client, session):
    await put_opt_in(subscriber_client)

    assert await load_position(session) == INITIAL_POSITION


@pytest.mark.parametrize(("age_days", "expected"), [(6.99, INITIAL_POSITION), (7, ERASED_POSITION)])
async def test_job_erases_a_position_after_7_days(
    subscriber_client, session, session_factory, providers, clock, age_days, expected
):
    clock.advance_time(timedelta(days=age_days))

    await run_job_if_due(ALERT_CLEANUP_JOB, session_factory, providers)

    assert await load_position(session) == expected


@pytest.mark.parametrize("model", [AlertSubscription, DeviceToken])
async def test_account_deletion_removes_alert_data(subscriber_client, session, model):
    await subscriber_client.delete("/v1/me")

    assert await count_rows(session, model) == 0


@pytest.mark.parametrize(("field_name", "value"), [("lat", 91), ("lng", "NaN"), ("observedAt", "2026-06-01T12:00")])
async def test_invalid_position_names_its_field(author_client, field_name, value):
    assert get_status_and_field_names(await put_position(author_client, **{field_name: value})) == (422, [field_name])
