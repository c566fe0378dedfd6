from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from covewatch.accounts.models import User, UserRole
from covewatch.api.dependencies import NowDep, SettingsDep
from covewatch.api.sessions import SessionDep
from covewatch.auth.sessions import Authentication, authenticate_token
from covewatch.errors import ForbiddenError, UnauthorizedError

CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_optional_authentication(
    credentials: CredentialsDep, session: SessionDep, settings: SettingsDep, now: NowDep
) -> Authentication | None:
    """Return None for a guest. An invalid token is a 401 here too, so that the app learns that its session ended."""
    if credentials is None:
        return None
    return await authenticate_token(session, secret=settings.jwt_secret, token=credentials.credentials, now=now)


OptionalAuthenticationDep = Annotated[Authentication | None, Depends(get_optional_authentication)]


async def get_optional_user(authentication: OptionalAuthenticationDep) -> User | None:
    return authentication.user if authentication else None


OptionalUserDep = Annotated[User | None, Depends(get_optional_user)]


async def require_authentication(authentication: OptionalAuthenticationDep) -> Authentication:
    if authentication is None:
        raise UnauthorizedError
    return authentication


AuthenticationDep = Annotated[Authentication, Depends(require_authentication)]


async def require_user(authentication: AuthenticationDep) -> User:
    return authentication.user


UserDep = Annotated[User, Depends(require_user)]


async def require_moderator(user: UserDep) -> User:
    if user.role is not UserRole.MODERATOR:
        raise ForbiddenError("Only moderators can do that.")
    return user


ModeratorDep = Annotated[User, Depends(require_moderator)]
