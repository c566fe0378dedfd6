"""The version of a user's log, which tells a phone whether its copy is current."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.catches.models import Catch, CatchLog

INITIAL_VERSION = UUID(int=0)


async def get_log_version(session: AsyncSession, *, user_id: UUID) -> str:
    return str(await session.scalar(select(CatchLog.version).filter_by(user_id=user_id)) or INITIAL_VERSION)


async def renew_log_version(session: AsyncSession, *, user_id: UUID) -> None:
    columns = {"version": uuid4()}
    statement = insert(CatchLog).values(user_id=user_id, **columns)
    await session.execute(statement.on_conflict_do_update(index_elements=[CatchLog.user_id], set_=columns))


async def record_catch_change(session: AsyncSession, *, catch: Catch, now: datetime) -> None:
    catch.updated_at = now
    await renew_log_version(session, user_id=catch.user_id)
