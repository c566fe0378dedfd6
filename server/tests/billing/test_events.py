import asyncio
from collections import Counter
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from covewatch.billing.models import BillingEvent, Subscription
from tests.billing.api import build_event_body, fetch_subscription, post_event, post_event_body, send_event, sign_body
from tests.fakes.clock import START_TIME
from tests.helpers import count_rows, get_status_and_code, get_status_and_field_names, send_in_parallel

INVALID_HEADER_BUILDERS = {
    "unsigned": lambda _body: {},
    "wrong secret": partial(sign_body, secret="w" * 32),
    "other body": lambda body: sign_body(body.replace("active", "expired")),
    "stale": partial(sign_body, signed_at=START_TIME - timedelta(seconds=301)),
    "future": partial(sign_body, signed_at=START_TIME + timedelta(seconds=301)),
    "replaced timestamp": lambda body: sign_body(body) | {"Covewatch-Timestamp": f"{START_TIME.timestamp() + 1:.0f}"},
    "non-numeric timestamp": lambda body: sign_body(body) | {"Covewatch-Timestamp": "now"},
    "non-ASCII signature": lambda body: sign_body(body) | {"Covewatch-Signature": b"\xe9"},
}


@pytest.mark.parametrize("build_headers", INVALID_HEADER_BUILDERS.values(), ids=INVALID_HEADER_BUILDERS)
async def test_event_without_a_valid_signature_changes_nothing(author_client, build_headers):
    body = await build_event_body(author_client)

    response = await post_event_body(author_client, body, build_headers(body))

    assert get_status_and_code(response) == (403, "invalid_signature")
    assert (await fetch_subscription(author_client))["status"] == "none"


async def test_signature_is_valid_for_five_minutes_without_a_session(client, author_client, clock):
    body = await build_event_body(author_client)
    clock.advance_time(timedelta(minutes=5))

    assert (await post_event_body(client, body, sign_body(body))).json() == {"outcome": "applied"}


async def test_event_changes_only_its_user(pro_client, other_user_client):
    assert (await fetch_subscription(other_user_client))["isPro"] is False


async def test_replayed_event_changes_nothing(author_client):
    await send_event(author_client, id="purchase")
    await send_event(author_client, id="refund", status="canceled")

    outcome = await send_event(author_client, id="purchase")

    assert (outcome, (await fetch_subscription(author_client))["status"]) == ("duplicate", "canceled")


async def test_out_of_order_event_changes_nothing(author_client):
    await send_event(author_client, status="expired")

    outcome = await send_event(author_client, status="active", occurredAt=START_TIME - timedelta(microseconds=1))

    assert (outcome, (await fetch_subscription(author_client))["status"]) == ("superseded", "expired")


async def test_parallel_deliveries_apply_an_event_once(author_client):
    outcomes = await send_in_parallel(lambda: send_event(author_client, id="purchase"), count=20)

    assert Counter(outcomes) == {"applied": 1, "duplicate": 19}


async def test_newest_of_parallel_events_wins(author_client):
    send_older_event = partial(send_event, author_client, occurredAt=START_TIME - timedelta(hours=1))

    await asyncio.gather(send_event(author_client, status="canceled"), send_in_parallel(send_older_event, count=9))

    assert (await fetch_subscription(author_client))["status"] == "canceled"


async def test_event_for_an_unknown_user_is_acknowledged(author_client):
    assert await send_event(author_client, userId=uuid4()) == "unknown_user"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("id", ""),
        ("id", "a\0"),
        ("plan", "free"),
        ("status", "none"),
        ("currentPeriodEnd", None),
        ("currentPeriodEnd", "9999-12-31T00:00:00Z"),
        ("occurredAt", "2026-06-01T12:00:00"),
        ("occurredAt", "2026-06-01T12:05:01Z"),
    ],
)
async def test_invalid_event_names_its_field(author_client, field_name, value):
    response = await post_event(author_client, **{field_name: value})

    assert get_status_and_field_names(response) == (422, [field_name])


async def test_profile_update_cannot_grant_pro(author_client):
    await author_client.patch("/v1/me", json={"plan": "pro_annual", "status": "active", "isPro": True})

    assert (await fetch_subscription(author_client))["isPro"] is False


@pytest.mark.parametrize("model", [Subscription, BillingEvent])
async def test_account_deletion_removes_billing_rows(pro_client, session, model):
    await pro_client.delete("/v1/me")

    assert await count_rows(session, model) == 0
