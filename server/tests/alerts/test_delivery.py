from datetime import timedelta
from uuid import UUID

import pytest
from httpx import AsyncClient
from shapely import Point
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from covewatch.alerts import delivery
from covewatch.alerts.sender import DevicePlatform, PushPayload, PushToken
from covewatch.hazards.models import Hazard
from covewatch.imports.hazards import HazardImportOptions, import_hazards
from covewatch.imports.options import ReadOptions
from covewatch.imports.reader import read_features
from tests.accounts.api import fetch_user_id
from tests.alerts.api import TOKEN, post_token, put_opt_in, put_position, subscribe_to_alerts
from tests.fakes.clock import START_TIME
from tests.hazards.api import edit_hazard, post_report, report_hazard
from tests.helpers import count_rows, count_status_codes, get_engine, send_in_parallel, serve_app, wait_until
from tests.imports.files import write_geojson
from tests.lakes.factories import LAKE_LAT, LAKE_LNG, create_lake, offset_position

pytestmark = pytest.mark.usefixtures("subscriber_client")


@pytest.fixture
def post_reports(author_client):
    return lambda count: send_in_parallel(lambda: post_report(author_client), count=count)


async def test_report_alerts_a_nearby_subscriber(author_client, subscriber_client, push_sender):
    user_id = UUID(await fetch_user_id(subscriber_client))

    hazard = await report_hazard(author_client)

    assert push_sender.recipient_ids == [user_id]
    assert push_sender.payloads == [
        PushPayload(
            title="Rock reported on Test Lake",
            body="Seen just now, near your last position on the water.",
            data={"hazardId": hazard["id"], "lakeId": hazard["lakeId"]},
            tokens=[PushToken(user_id=user_id, token=TOKEN, platform=DevicePlatform.IOS)],
        )
    ]


@pytest.mark.parametrize(
    ("age", "expected_start"),
    [
        (timedelta(minutes=59), "Seen 59 minutes ago,"),
        (timedelta(hours=1), "Seen 1 hour ago,"),
        (timedelta(days=3, hours=5), "Seen 3 days ago,"),
    ],
)
async def test_alert_states_the_age_of_a_queued_report(author_client, push_sender, age, expected_start):
    await report_hazard(author_client, observedAt=(START_TIME - age).isoformat())

    assert push_sender.payloads[0].body.startswith(expected_start)


@pytest.mark.parametrize(("distance_meters", "expected_count"), [(4990, 1), (5010, 0)])
async def test_alert_radius_is_5_km(author_client, session, push_sender, distance_meters, expected_count):
    position = offset_position(bearing_degrees=0, distance_meters=distance_meters)
    await create_lake(session, **position)

    await report_hazard(author_client, **position)

    assert len(push_sender.payloads) == expected_count


async def test_author_gets_no_alert(subscriber_client, push_sender):
    await report_hazard(subscriber_client)

    assert push_sender.payloads == []


async def test_replay_sends_no_second_alert(author_client, hazard, push_sender):
    await report_hazard(author_client, clientId=hazard["id"])

    assert len(push_sender.payloads) == 1


async def test_edit_sends_no_second_alert(author_client, hazard, push_sender):
    await edit_hazard(author_client, hazard, type="stump")

    assert len(push_sender.payloads) == 1


async def test_import_sends_no_alert(session, push_sender, tmp_path):
    feature_set = read_features(write_geojson(tmp_path, (Point(LAKE_LNG, LAKE_LAT), {"type": "rock"})), ReadOptions())

    await import_hazards(session, feature_set=feature_set, options=HazardImportOptions(source="Survey"), now=START_TIME)
    await session.commit()

    assert (await count_rows(session, Hazard), push_sender.payloads) == (1, [])


async def test_opt_out_stops_alerts(author_client, subscriber_client, push_sender):
    await put_opt_in(subscriber_client, False)

    await report_hazard(author_client)

    assert push_sender.payloads == []


@pytest.mark.parametrize(("age", "expected_count"), [(timedelta(days=7, seconds=-1), 1), (timedelta(days=7), 0)])
async def test_position_is_used_for_7_days(author_client, push_sender, clock, age, expected_count):
    clock.advance_time(age)

    await report_hazard(author_client)

    assert len(push_sender.payloads) == expected_count


async def test_20_parallel_reports_send_each_subscriber_exactly_5_alerts(
    create_user_client, other_user_client, push_sender
):
    await subscribe_to_alerts(other_user_client, token="other-phone")
    author_clients = await send_in_parallel(create_user_client, count=20)

    responses = await send_in_parallel(lambda: post_report(author_clients.pop()), count=20)

    assert count_status_codes(responses) == {201: 20}
    assert push_sender.list_alerted_tokens() == ["other-phone"] * 5 + [TOKEN] * 5


@pytest.mark.parametrize(("delay", "expected_count"), [(timedelta(hours=4, seconds=-1), 5), (timedelta(hours=4), 7)])
async def test_cap_is_a_rolling_24_hours(post_reports, push_sender, clock, delay, expected_count):
    await post_reports(2)
    clock.advance_time(timedelta(hours=20))
    await post_reports(3)
    clock.advance_time(delay)

    await post_reports(3)

    assert len(push_sender.payloads) == expected_count


async def test_opting_in_again_does_not_reset_the_cap(subscriber_client, post_reports, push_sender):
    await post_reports(4)
    await put_opt_in(subscriber_client, False)
    await put_opt_in(subscriber_client)
    await put_position(subscriber_client)

    await post_reports(2)

    assert len(push_sender.payloads) == 5


async def test_user_without_a_token_uses_none_of_the_cap(subscriber_client, post_reports, push_sender):
    await subscriber_client.delete("/v1/me/device-tokens/current")
    await post_reports(5)
    await post_token(subscriber_client)

    await post_reports(1)

    assert len(push_sender.payloads) == 1


async def test_failed_send_does_not_fail_the_report(author_client, push_sender):
    push_sender.failing_tokens.add(TOKEN)

    assert ((await post_report(author_client)).status_code, push_sender.payloads) == (201, [])


async def test_failed_send_does_not_stop_the_others(author_client, other_user_client, push_sender):
    await subscribe_to_alerts(other_user_client, token="working-phone")
    push_sender.failing_tokens.add(TOKEN)

    await report_hazard(author_client)

    assert push_sender.list_alerted_tokens() == ["working-phone"]


async def test_database_error_during_delivery_does_not_fail_the_report(author_client, push_sender, monkeypatch):
    async def raise_pool_timeout(*_arguments, **_options):
        raise PoolTimeoutError

    monkeypatch.setattr(delivery, "load_push_tokens_by_user_id", raise_pool_timeout)

    assert ((await post_report(author_client)).status_code, push_sender.payloads) == (201, [])


async def test_send_is_cancelled_at_its_timeout(author_client, push_sender, monkeypatch):
    monkeypatch.setattr(delivery, "PUSH_TIMEOUT_SECONDS", 0)
    push_sender.is_responding.clear()

    assert ((await post_report(author_client)).status_code, push_sender.payloads) == (201, [])


async def test_pending_send_holds_neither_the_response_nor_a_connection(app, author_client, push_sender):
    push_sender.is_responding.clear()
    push_sender.call_count = 0

    # ASGITransport waits for background tasks, so this needs a real server.
    async with (
        serve_app(app) as address,
        AsyncClient(base_url=f"http://{address}", headers=author_client.headers, trust_env=False) as client,
    ):
        response = await post_report(client)
        await wait_until(lambda: push_sender.call_count)
        connection_count = get_engine(app).pool.checkedout()
        push_sender.is_responding.set()

    assert (response.status_code, connection_count, push_sender.list_alerted_tokens()) == (201, 0, [TOKEN])
