"""Fake checkout and manage pages. They follow the contract in `docs/providers.md`."""

from collections.abc import Mapping
from http import HTTPStatus
from pathlib import Path
from string import Template
from typing import Annotated, Literal

import jwt
from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse, RedirectResponse

from covewatch.api.dependencies import NowDep
from covewatch.api.sessions import SessionDep
from covewatch.auth.sessions import JWT_ALGORITHM, load_signing_key
from covewatch.billing.dependencies import BillingSettingsDep
from covewatch.billing.hosted_pages import HostedPage, PageClaims
from covewatch.billing.models import ProPlan, SubscriptionPlan, SubscriptionStatus
from covewatch.billing.service import get_subscription, list_offers
from covewatch.errors import ForbiddenError
from covewatch.settings import BillingSettings
from dev.billing.events import SubscriptionUpdate, update_subscription

RETURN_URL = "covewatch://billing-return"
PAGE_TEMPLATE = Template(Path(__file__).with_name("page.html").read_text())
PLAN_NAMES = {ProPlan.PRO_MONTHLY: "Covewatch Pro, monthly", ProPlan.PRO_ANNUAL: "Covewatch Pro, annual"}

router = APIRouter(prefix="/dev/billing", include_in_schema=False)


@router.get("/checkout")
async def show_checkout_page(token: str, billing: BillingSettingsDep) -> HTMLResponse:
    claims = _verify_token(token, HostedPage.CHECKOUT, billing)
    offer = next(offer for offer in list_offers(billing) if offer.plan is claims.plan)
    return _render_page(
        title="Test checkout",
        summary=f"{PLAN_NAMES[offer.plan]}: {offer.price_cents / 100:.2f} {offer.currency}",
        labels_by_action={"pay": "Pay", "delay": "Leave the payment pending", "cancel": "Cancel"},
    )


@router.post("/checkout")
async def submit_checkout_page(
    token: str,
    action: Annotated[Literal["pay", "delay", "cancel"], Form()],
    request: Request,
    session: SessionDep,
    billing: BillingSettingsDep,
    now: NowDep,
) -> RedirectResponse:
    claims = _verify_token(token, HostedPage.CHECKOUT, billing)
    if action == "pay":
        changes = SubscriptionUpdate(status=SubscriptionStatus.ACTIVE, plan=SubscriptionPlan(claims.plan))
        await update_subscription(session, app=request.app, user_id=claims.sub, changes=changes, now=now)
    return _redirect_to_app("canceled" if action == "cancel" else "success")


@router.get("/manage")
async def show_manage_page(token: str, session: SessionDep, billing: BillingSettingsDep, now: NowDep) -> HTMLResponse:
    claims = _verify_token(token, HostedPage.PORTAL, billing)
    subscription = await get_subscription(session, user_id=claims.sub, now=now)
    if not subscription.is_pro:
        state, labels_by_action = "Ended", {}
    elif subscription.cancel_at_period_end:
        state, labels_by_action = "Ends with the current period", {"resume": "Resume subscription"}
    else:
        state, labels_by_action = "Renews automatically", {"cancel": "Cancel subscription"}
    return _render_page(
        title="Manage test subscription",
        summary=f"{PLAN_NAMES[claims.plan]}. {state}.",
        labels_by_action={"done": "Done", **labels_by_action},
    )


@router.post("/manage")
async def submit_manage_page(
    token: str,
    action: Annotated[Literal["cancel", "resume", "done"], Form()],
    request: Request,
    session: SessionDep,
    billing: BillingSettingsDep,
    now: NowDep,
) -> RedirectResponse:
    claims = _verify_token(token, HostedPage.PORTAL, billing)
    if action != "done":
        changes = SubscriptionUpdate.model_validate(await get_subscription(session, user_id=claims.sub, now=now))
        changes.cancel_at_period_end = action == "cancel"
        await update_subscription(session, app=request.app, user_id=claims.sub, changes=changes, now=now)
    return _redirect_to_app("success")


def _verify_token(token: str, page: HostedPage, billing: BillingSettings) -> PageClaims:
    try:
        claims = jwt.decode(token, load_signing_key(billing.secret), algorithms=[JWT_ALGORITHM], audience=page.value)
    except jwt.InvalidTokenError as error:
        raise ForbiddenError("This link is no longer valid. Start again from the app.") from error
    return PageClaims.model_validate(claims)


def _render_page(*, title: str, summary: str, labels_by_action: Mapping[str, str]) -> HTMLResponse:
    buttons = [f'<button name="action" value="{action}">{label}</button>' for action, label in labels_by_action.items()]
    return HTMLResponse(PAGE_TEMPLATE.substitute(title=title, summary=summary, buttons="".join(buttons)))


def _redirect_to_app(result: Literal["success", "canceled"]) -> RedirectResponse:
    return RedirectResponse(f"{RETURN_URL}?result={result}", HTTPStatus.SEE_OTHER)
