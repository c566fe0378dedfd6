"""Routes that exist only in the dev entry."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from covewatch.accounts.models import UserRole
from covewatch.accounts.schemas import Email
from covewatch.accounts.service import get_or_create_user
from covewatch.api.dependencies import NowDep, SettingsDep
from covewatch.api.schemas import ApiModel
from covewatch.api.sessions import SessionDep
from covewatch.auth.dependencies import UserDep
from covewatch.auth.sessions import create_session_token
from covewatch.billing.models import SubscriptionPlan, SubscriptionStatus
from covewatch.billing.schemas import Subscription
from covewatch.billing.service import get_subscription
from covewatch.errors import InvalidInputError
from covewatch.mail.sender import MailMessage
from dev.billing.events import SubscriptionUpdate, update_subscription
from dev.mail import ConsoleMailSender
from dev.push import ConsolePushSender

TEST_EMAIL_SUFFIX = "@example.com"
DISPLAY_NAMES_BY_ROLE = {UserRole.USER: "Test boater", UserRole.MODERATOR: "Test moderator"}

router = APIRouter(prefix="/dev", include_in_schema=False)


class DevSessionCreate(ApiModel):
    email: Email
    role: UserRole | None = None
    plan: SubscriptionPlan | None = None


class DevSession(ApiModel):
    token: str


class Mailbox(ApiModel):
    items: list[MailMessage]


class PushLogEntry(ApiModel):
    title: str
    body: str
    data: dict[str, str]
    tokens: list[str]


class PushLog(ApiModel):
    items: list[PushLogEntry]


@router.post("/sessions")
async def create_dev_session(
    body: DevSessionCreate, request: Request, session: SessionDep, settings: SettingsDep, now: NowDep
) -> DevSession:
    """Signs in a test user without a code. An omitted `role` or `plan` keeps the user's current one."""
    if not body.email.endswith(TEST_EMAIL_SUFFIX):
        raise InvalidInputError(f"A test login needs an {TEST_EMAIL_SUFFIX} address.")
    user = await get_or_create_user(session, email=body.email, now=now)
    user.role = body.role or user.role
    user.display_name = user.display_name or DISPLAY_NAMES_BY_ROLE[user.role]
    user.accepted_safety_at = user.accepted_safety_at or now
    if body.plan is not None:
        changes = SubscriptionUpdate(status=SubscriptionStatus.ACTIVE, plan=body.plan)
        await update_subscription(session, app=request.app, user_id=user.id, changes=changes, now=now)
    return DevSession(token=await create_session_token(session, secret=settings.jwt_secret, user_id=user.id, now=now))


@router.put("/subscription")
async def update_dev_subscription(
    body: SubscriptionUpdate, request: Request, user: UserDep, session: SessionDep, now: NowDep
) -> Subscription:
    await update_subscription(session, app=request.app, user_id=user.id, changes=body, now=now)
    return await get_subscription(session, user_id=user.id, now=now)


@router.get("/mail")
async def list_mail(request: Request, to: Annotated[Email, Query()]) -> Mailbox:
    mail_sender: ConsoleMailSender = request.app.state.providers.mail_sender
    return Mailbox(items=mail_sender.list_messages(to=to))


@router.get("/push")
async def list_push_sends(request: Request, user_id: Annotated[UUID, Query(alias="userId")]) -> PushLog:
    push_sender: ConsolePushSender = request.app.state.providers.push_sender
    items = [
        PushLogEntry(
            title=payload.title, body=payload.body, data=payload.data, tokens=[token.token for token in payload.tokens]
        )
        for payload in push_sender.list_payloads(user_id=user_id)
    ]
    return PushLog(items=items)
