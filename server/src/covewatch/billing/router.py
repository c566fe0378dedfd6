from http import HTTPStatus
from urllib.parse import urljoin

from fastapi import APIRouter, Depends, Request

from covewatch.api.dependencies import NowDep, SettingsDep
from covewatch.api.sessions import SessionDep
from covewatch.auth.dependencies import UserDep
from covewatch.billing import hosted_pages, service
from covewatch.billing.dependencies import BillingSettingsDep, require_event_signature
from covewatch.billing.schemas import (
    BillingEventCreate,
    BillingEventResult,
    BillingSession,
    CheckoutSessionCreate,
    OfferPage,
    Subscription,
)

router = APIRouter(tags=["billing"])


@router.get("/me/subscription")
async def get_subscription(user: UserDep, session: SessionDep, now: NowDep) -> Subscription:
    return await service.get_subscription(session, user_id=user.id, now=now)


@router.get("/billing/offers")
async def list_offers(settings: SettingsDep) -> OfferPage:
    """Empty while billing is not configured."""
    return OfferPage(items=service.list_offers(settings.billing) if settings.billing else [], next_cursor=None)


@router.post("/billing/checkout-sessions", status_code=HTTPStatus.CREATED)
async def create_checkout_session(
    body: CheckoutSessionCreate,
    request: Request,
    user: UserDep,
    session: SessionDep,
    billing: BillingSettingsDep,
    now: NowDep,
) -> BillingSession:
    """A 409 while the user has Pro. Completing the checkout grants nothing until its billing event arrives."""
    url = await hosted_pages.create_checkout_url(session, billing=billing, user_id=user.id, plan=body.plan, now=now)
    return BillingSession(url=urljoin(str(request.base_url), url))


@router.post("/billing/portal-sessions", status_code=HTTPStatus.CREATED)
async def create_portal_session(
    request: Request, user: UserDep, session: SessionDep, billing: BillingSettingsDep, now: NowDep
) -> BillingSession:
    """A 409 for a user who never subscribed."""
    url = await hosted_pages.create_portal_url(session, billing=billing, user_id=user.id, now=now)
    return BillingSession(url=urljoin(str(request.base_url), url))


@router.post("/billing/events", dependencies=[Depends(require_event_signature)])
async def create_billing_event(body: BillingEventCreate, session: SessionDep, now: NowDep) -> BillingEventResult:
    """For the operator's billing service. Every outcome is final, so the sender must not retry after a 200."""
    return BillingEventResult(outcome=await service.apply_billing_event(session, event=body, now=now))
