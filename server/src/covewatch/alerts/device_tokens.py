import asyncio
import logging
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.alerts.errors import PushUnavailableError
from covewatch.alerts.models import DeviceToken
from covewatch.alerts.rules import PUSH_TIMEOUT_SECONDS
from covewatch.alerts.sender import PushSender, PushToken
from covewatch.auth.models import UserSession
from covewatch.errors import UnauthorizedError

logger = logging.getLogger(__name__)


async def register_device_token(
    session: AsyncSession, *, push_sender: PushSender, session_id: UUID, push_token: PushToken
) -> None:
    """Commits `session`. Bind the token to `session_id`, in place of that session's previous token."""
    # The phone's previous user loses the token even if the push service then fails.
    await session.execute(
        delete(DeviceToken).where(DeviceToken.token == push_token.token, DeviceToken.session_id != session_id)
    )
    await session.commit()
    try:
        async with asyncio.timeout(PUSH_TIMEOUT_SECONDS):
            await push_sender.register(push_token)
    except Exception as error:
        logger.exception("PushSender.register failed")
        raise PushUnavailableError from error

    # The user can sign out during the call. The lock also serializes the registrations of one session.
    if await session.get(UserSession, session_id, with_for_update={"key_share": True}) is None:
        raise UnauthorizedError
    await delete_device_token(session, session_id=session_id)
    columns = {"session_id": session_id, "platform": push_token.platform}
    statement = insert(DeviceToken).values(token=push_token.token, **columns)
    await session.execute(statement.on_conflict_do_update(index_elements=[DeviceToken.token], set_=columns))


async def delete_device_token(session: AsyncSession, *, session_id: UUID) -> None:
    await session.execute(delete(DeviceToken).filter_by(session_id=session_id))


async def has_device_token(session: AsyncSession, *, session_id: UUID) -> bool:
    return bool(await session.scalar(select(exists().where(DeviceToken.session_id == session_id))))


async def load_push_tokens_by_user_id(
    session: AsyncSession, *, user_ids: Sequence[UUID], now: datetime
) -> dict[UUID, list[PushToken]]:
    """A user without a token in an unexpired session has no entry."""
    rows = await session.execute(
        select(UserSession.user_id, DeviceToken.token, DeviceToken.platform)
        .join_from(DeviceToken, UserSession)
        .where(UserSession.user_id.in_(user_ids), UserSession.expires_at > now)
        .order_by(DeviceToken.token)
    )
    tokens_by_user_id = defaultdict(list)
    for user_id, token, platform in rows:
        tokens_by_user_id[user_id].append(PushToken(user_id=user_id, token=token, platform=platform))
    return dict(tokens_by_user_id)
