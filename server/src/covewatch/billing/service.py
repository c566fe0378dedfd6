from datetime import datetime
from uuid import UUID

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.service import try_lock_user
from covewatch.billing import schemas
from covewatch.billing.models import BillingEvent, ProPlan, Subscription, SubscriptionPlan, SubscriptionStatus
from covewatch.billing.rules import PAST_DUE_GRACE_PERIOD, get_grace_period_end, has_pro_entitlement
from covewatch.billing.schemas import BillingEventCreate, BillingEventOutcome
from covewatch.billing.signatures import MAX_CLOCK_SKEW_SECONDS
from covewatch.errors import InvalidInputError
from covewatch.settings import BillingSettings

FREE_SUBSCRIPTION = schemas.Subscription(
    plan=SubscriptionPlan.FREE,
    status=SubscriptionStatus.NONE,
    current_period_end=None,
    cancel_at_period_end=False,
    is_pro=False,
    pro_until=None,
)


def list_offers(billing: BillingSettings) -> list[schemas.Offer]:
    return [
        schemas.Offer(plan=ProPlan.PRO_MONTHLY, price_cents=billing.monthly_price_cents, currency=billing.currency),
        schemas.Offer(plan=ProPlan.PRO_ANNUAL, price_cents=billing.annual_price_cents, currency=billing.currency),
    ]


async def get_subscription(session: AsyncSession, *, user_id: UUID, now: datetime) -> schemas.Subscription:
    subscription = await session.get(Subscription, user_id)
    if subscription is None:
        return FREE_SUBSCRIPTION
    is_pro = has_pro_entitlement(subscription, now)
    return schemas.Subscription(
        plan=SubscriptionPlan(subscription.plan),
        status=subscription.status,
        current_period_end=subscription.current_period_end,
        cancel_at_period_end=subscription.cancel_at_period_end,
        is_pro=is_pro,
        pro_until=get_grace_period_end(subscription) if is_pro else None,
    )


async def apply_billing_event(
    session: AsyncSession, *, event: BillingEventCreate, now: datetime
) -> BillingEventOutcome:
    """The caller must have verified the signature of `event`."""
    if (event.occurred_at - now).total_seconds() > MAX_CLOCK_SKEW_SECONDS:
        # Such an event would supersede every real event until its time.
        raise InvalidInputError(field_errors={"occurredAt": "This can’t be in the future."})
    if not await try_lock_user(session, user_id=event.user_id):
        return BillingEventOutcome.UNKNOWN_USER

    insert_event = insert(BillingEvent).values(user_id=event.user_id, id=event.id, received_at=now)
    if await session.scalar(insert_event.on_conflict_do_nothing().returning(BillingEvent.id)) is None:
        return BillingEventOutcome.DUPLICATE

    columns = event.model_dump(by_alias=False, exclude={"id", "occurred_at"}, exclude_none=True)
    columns["last_event_at"] = event.occurred_at
    updated_user_id = await session.scalar(
        insert(Subscription)
        .values(columns)
        .on_conflict_do_update(
            index_elements=[Subscription.user_id], set_=columns, where=Subscription.last_event_at <= event.occurred_at
        )
        .returning(Subscription.user_id)
    )
    return BillingEventOutcome.SUPERSEDED if updated_user_id is None else BillingEventOutcome.APPLIED


async def close_ended_periods(session: AsyncSession, *, now: datetime) -> None:
    """Advance the subscriptions whose period ended without an event."""
    await session.execute(
        update(Subscription)
        .where(Subscription.status == SubscriptionStatus.ACTIVE, Subscription.current_period_end <= now)
        .values(
            status=case(
                (Subscription.cancel_at_period_end, SubscriptionStatus.CANCELED.value),
                else_=SubscriptionStatus.PAST_DUE.value,
            )
        )
    )
    await session.execute(
        update(Subscription)
        .where(
            Subscription.status == SubscriptionStatus.PAST_DUE,
            Subscription.current_period_end < now - PAST_DUE_GRACE_PERIOD,
        )
        .values(status=SubscriptionStatus.EXPIRED)
    )
