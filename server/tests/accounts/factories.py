from uuid import uuid4

from covewatch.accounts.models import User
from covewatch.auth.sessions import create_session_token
from tests.fakes.clock import START_TIME


async def create_user(session, **columns):
    defaults = {"email": f"{uuid4().hex}@example.com", "display_name": "Test boater", "created_at": START_TIME}
    user = User(**defaults | columns)
    session.add(user)
    await session.commit()
    return user


async def create_session_headers(session, *, settings, user_id, now=START_TIME):
    token = await create_session_token(session, secret=settings.jwt_secret, user_id=user_id, now=now)
    await session.commit()
    return {"Authorization": f"Bearer {token}"}
