"""Signs events as `docs/providers.md` specifies, without the server's own signing code."""

import hmac
import json
from datetime import timedelta
from uuid import uuid4

from dev.settings import DEV_BILLING_SETTINGS
from tests.accounts.api import fetch_user_id
from tests.fakes.clock import START_TIME

BILLING_SECRET = DEV_BILLING_SETTINGS.secret.get_secret_value()
PERIOD_END = START_TIME + timedelta(days=30)


async def fetch_subscription(client):
    return (await client.get("/v1/me/subscription")).raise_for_status().json()


async def build_event_body(client, **fields):
    """By default the event makes the user of `client` a subscriber."""
    defaults = {
        "id": str(uuid4()),
        "occurredAt": START_TIME,
        "userId": await fetch_user_id(client),
        "plan": "pro_monthly",
        "status": "active",
        "currentPeriodEnd": PERIOD_END,
    }
    return json.dumps(defaults | fields, default=str)


def sign_body(body, *, secret=BILLING_SECRET, signed_at=START_TIME):
    timestamp = str(int(signed_at.timestamp()))
    signature = hmac.new(secret.encode(), f"{timestamp}.{body}".encode(), "sha256").hexdigest()
    return {"Covewatch-Timestamp": timestamp, "Covewatch-Signature": signature}


async def post_event_body(client, body, headers):
    return await client.post("/v1/billing/events", content=body, headers={"Content-Type": "application/json"} | headers)


async def post_event(client, *, signed_at=START_TIME, **fields):
    body = await build_event_body(client, **fields)
    return await post_event_body(client, body, sign_body(body, signed_at=signed_at))


async def send_event(client, **fields):
    return (await post_event(client, **fields)).raise_for_status().json()["outcome"]


async def expire_subscription(client):
    await send_event(client, status="expired", occurredAt=START_TIME + timedelta(seconds=1))
