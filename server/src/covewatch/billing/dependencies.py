from typing import Annotated

from fastapi import Depends, Header, Request

from covewatch.accounts.models import User
from covewatch.api.dependencies import NowDep, SettingsDep
from covewatch.api.sessions import SessionDep
from covewatch.auth.dependencies import OptionalUserDep, UserDep
from covewatch.billing.errors import BillingNotConfiguredError, ProRequiredError
from covewatch.billing.models import Subscription
from covewatch.billing.rules import has_pro_entitlement
from covewatch.billing.signatures import SIGNATURE_HEADER, TIMESTAMP_HEADER, verify_signature
from covewatch.settings import BillingSettings


async def is_caller_pro(user: OptionalUserDep, session: SessionDep, now: NowDep) -> bool:
    return user is not None and has_pro_entitlement(await session.get(Subscription, user.id), now)


IsProDep = Annotated[bool, Depends(is_caller_pro)]


async def require_pro_user(user: UserDep, is_pro: IsProDep) -> User:
    if not is_pro:
        raise ProRequiredError
    return user


ProUserDep = Annotated[User, Depends(require_pro_user)]


async def require_billing_settings(settings: SettingsDep) -> BillingSettings:
    if settings.billing is None:
        raise BillingNotConfiguredError
    return settings.billing


BillingSettingsDep = Annotated[BillingSettings, Depends(require_billing_settings)]


async def require_event_signature(
    request: Request,
    billing: BillingSettingsDep,
    now: NowDep,
    timestamp: Annotated[str, Header(alias=TIMESTAMP_HEADER)] = "",
    signature: Annotated[str, Header(alias=SIGNATURE_HEADER)] = "",
) -> None:
    body = await request.body()
    verify_signature(secret=billing.secret, timestamp=timestamp, signature=signature, body=body, now=now)
