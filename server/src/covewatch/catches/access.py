"""Loads one catch for its owner. To anyone else, moderators included, it does not exist."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.service import lock_user
from covewatch.catches.errors import CatchDeletedError, CatchNotFoundError
from covewatch.catches.models import Catch, CatchTombstone


async def find_own_catch(session: AsyncSession, *, catch_id: UUID, user_id: UUID) -> Catch | None:
    """Return None if the user never had `catch_id`. Raise `CatchDeletedError` if they deleted it."""
    statement = select(Catch).filter_by(id=catch_id, user_id=user_id).execution_options(populate_existing=True)
    catch = await session.scalar(statement)
    if catch is None and await session.get(CatchTombstone, (user_id, catch_id)) is not None:
        raise CatchDeletedError
    return catch


async def get_own_catch(session: AsyncSession, *, catch_id: UUID, user_id: UUID) -> Catch:
    catch = await find_own_catch(session, catch_id=catch_id, user_id=user_id)
    if catch is None:
        raise CatchNotFoundError
    return catch


async def lock_own_catch(session: AsyncSession, *, catch_id: UUID, user_id: UUID) -> Catch:
    """The user's lock covers all of their catches, because nobody else writes them."""
    await lock_user(session, user_id=user_id)
    return await get_own_catch(session, catch_id=catch_id, user_id=user_id)
