from uuid import uuid4

from covewatch.accounts.models import User
from tests.fakes.clock import START_TIME


async def create_user(session, **columns):
    defaults = {"email": f"{uuid4().hex}@example.com", "display_name": "Test boater", "created_at": START_TIME}
    user = User(**defaults | columns)
    session.add(user)
    await session.commit()
    return user
