"""The fake billing service's half of the event contract: it signs events and posts them to the real route."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.api.schemas import API_PREFIX, ApiModel, Timestamp
from covewatch.billing.models import ProPlan, Subscription, SubscriptionPlan, SubscriptionStatus
from covewatch.billing.schemas import BillingEventCreate
from covewatch.billing.signatures import SIGNATURE_HEADER, TIMESTAMP_HEADER, compute_signature

PERIOD_LENGTHS_BY_PLAN = {ProPlan.PRO_MONTHLY: timedelta(days=30), ProPlan.PRO_ANNUAL: timedelta(days=365)}
TIMES_SINCE_PERIOD_END_BY_STATUS = {
    SubscriptionStatus.PAST_DUE: timedelta(days=1),
    SubscriptionStatus.CANCELED: timedelta(days=1),
    SubscriptionStatus.EXPIRED: timedelta(days=4),
}


class SubscriptionUpdate(ApiModel):
    """An omitted `plan` keeps the current one. An omitted `currentPeriodEnd` is typical of `status`."""

    status: SubscriptionStatus
    plan: SubscriptionPlan | None = None
    cancel_at_period_end: bool = False
    current_period_end: Timestamp | None = None


async def update_subscription(
    session: AsyncSession, *, app: FastAPI, user_id: UUID, changes: SubscriptionUpdate, now: datetime
) -> None:
    if changes.status is SubscriptionStatus.NONE or changes.plan is SubscriptionPlan.FREE:
        # No event can express that a user never subscribed.
        await session.execute(delete(Subscription).filter_by(user_id=user_id))
        return

    subscription = await session.get(Subscription, user_id)
    plan = ProPlan(changes.plan or (subscription.plan if subscription else ProPlan.PRO_MONTHLY))
    event = BillingEventCreate(
        id=str(uuid4()),
        occurred_at=now,
        user_id=user_id,
        plan=plan,
        status=changes.status,
        current_period_end=changes.current_period_end or _get_default_period_end(changes.status, plan, now),
        cancel_at_period_end=changes.cancel_at_period_end,
        billing_customer_id=f"test-customer-{user_id}",
    )
    # The event is handled in another transaction, which needs the user's row lock and changes the subscription.
    await session.commit()
    session.expunge_all()
    await _post_event(app, event, now)


def _get_default_period_end(status: SubscriptionStatus, plan: ProPlan, now: datetime) -> datetime:
    if status is SubscriptionStatus.ACTIVE:
        return now + PERIOD_LENGTHS_BY_PLAN[plan]
    return now - TIMES_SINCE_PERIOD_END_BY_STATUS[status]


async def _post_event(app: FastAPI, event: BillingEventCreate, now: datetime) -> None:
    body = event.model_dump_json().encode()
    timestamp = str(int(now.timestamp()))
    headers = {
        "Content-Type": "application/json",
        TIMESTAMP_HEADER: timestamp,
        SIGNATURE_HEADER: compute_signature(secret=app.state.settings.billing.secret, timestamp=timestamp, body=body),
    }
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        (await client.post(f"{API_PREFIX}/billing/events", content=body, headers=headers)).raise_for_status()
