from http import HTTPStatus

from fastapi import APIRouter, Depends

from covewatch.accounts.schemas import User, UserUpdate
from covewatch.accounts.service import get_or_create_user, update_user
from covewatch.api.dependencies import NowDep, ProvidersDep, SettingsDep
from covewatch.api.sessions import SessionDep
from covewatch.auth.address_limit import enforce_address_limit
from covewatch.auth.codes import redeem_sign_in_code, send_sign_in_code
from covewatch.auth.dependencies import AuthenticationDep
from covewatch.auth.schemas import Session, SessionCreate, SignInCodeCreate
from covewatch.auth.sessions import create_session_token, revoke_session

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/codes", status_code=HTTPStatus.NO_CONTENT, dependencies=[Depends(enforce_address_limit)])
async def create_sign_in_code(
    body: SignInCodeCreate, session: SessionDep, settings: SettingsDep, providers: ProvidersDep, now: NowDep
) -> None:
    """Emails a code. The answer is the same whether or not the address has an account."""
    await send_sign_in_code(
        session, mail_sender=providers.mail_sender, secret=settings.jwt_secret, email=body.email, now=now
    )


@router.post("/sessions", status_code=HTTPStatus.CREATED, dependencies=[Depends(enforce_address_limit)])
async def create_session(body: SessionCreate, session: SessionDep, settings: SettingsDep, now: NowDep) -> Session:
    """Exchanges a code for a token. The first sign-in of an address creates its account."""
    await redeem_sign_in_code(session, secret=settings.jwt_secret, email=body.email, code=body.code, now=now)
    user = await get_or_create_user(session, email=body.email, now=now)
    await update_user(session, user=user, changes=UserUpdate(accepted_safety_at=body.accepted_safety_at), now=now)
    token = await create_session_token(session, secret=settings.jwt_secret, user_id=user.id, now=now)
    return Session(token=token, user=User.model_validate(user))


@router.delete("/sessions/current", status_code=HTTPStatus.NO_CONTENT)
async def delete_current_session(authentication: AuthenticationDep, session: SessionDep) -> None:
    await revoke_session(session, session_id=authentication.session_id)
