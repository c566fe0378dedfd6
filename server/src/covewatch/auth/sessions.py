"""Session tokens. A token holds only a signed session id; expiry, revocation and role come from the database."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.models import User
from covewatch.auth.models import UserSession
from covewatch.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=60)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Authentication:
    session_id: UUID
    user: User


async def create_session_token(session: AsyncSession, *, secret: SecretStr, user_id: UUID, now: datetime) -> str:
    user_session = UserSession(user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    return jwt.encode({"jti": str(user_session.id)}, load_signing_key(secret))


async def authenticate_token(session: AsyncSession, *, secret: SecretStr, token: str, now: datetime) -> Authentication:
    try:
        claims = jwt.decode(token, load_signing_key(secret), algorithms=[JWT_ALGORITHM], options={"require": ["jti"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error

    session_id = UUID(claims["jti"])
    user = await session.scalar(
        select(User).join(UserSession).where(UserSession.id == session_id, UserSession.expires_at > now)
    )
    if user is None:
        raise UnauthorizedError
    return Authentication(session_id=session_id, user=user)


async def revoke_session(session: AsyncSession, *, session_id: UUID) -> None:
    await session.execute(delete(UserSession).filter_by(id=session_id))


def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), JWT_ALGORITHM)
