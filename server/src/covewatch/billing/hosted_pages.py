"""URLs of the operator's checkout and manage pages. A signed token identifies the user, so nobody can name another."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

import jwt
from httpx import URL
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.api.schemas import ApiModel
from covewatch.auth.sessions import load_signing_key
from covewatch.billing.errors import AlreadySubscribedError, NoSubscriptionError
from covewatch.billing.models import ProPlan, Subscription
from covewatch.billing.rules import has_pro_entitlement
from covewatch.settings import BillingSettings

PAGE_TOKEN_LIFETIME = timedelta(minutes=30)


class HostedPage(StrEnum):
    CHECKOUT = "checkout"
    PORTAL = "portal"


class PageClaims(ApiModel):
    aud: HostedPage
    sub: UUID
    plan: ProPlan
    billing_customer_id: str | None


async def create_checkout_url(
    session: AsyncSession, *, billing: BillingSettings, user_id: UUID, plan: ProPlan, now: datetime
) -> str:
    subscription = await session.get(Subscription, user_id)
    if has_pro_entitlement(subscription, now):
        raise AlreadySubscribedError
    customer_id = subscription.billing_customer_id if subscription else None
    claims = PageClaims(aud=HostedPage.CHECKOUT, sub=user_id, plan=plan, billing_customer_id=customer_id)
    return _add_token(billing.checkout_url, claims, billing, now)


async def create_portal_url(session: AsyncSession, *, billing: BillingSettings, user_id: UUID, now: datetime) -> str:
    subscription = await session.get(Subscription, user_id)
    if subscription is None:
        raise NoSubscriptionError
    claims = PageClaims(
        aud=HostedPage.PORTAL, sub=user_id, plan=subscription.plan, billing_customer_id=subscription.billing_customer_id
    )
    return _add_token(billing.portal_url, claims, billing, now)


def _add_token(page_url: str, claims: PageClaims, billing: BillingSettings, now: datetime) -> str:
    payload = claims.model_dump(mode="json") | {"exp": now + PAGE_TOKEN_LIFETIME}
    return str(URL(page_url).copy_set_param("token", jwt.encode(payload, load_signing_key(billing.secret))))
