from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.models import User
from covewatch.accounts.service import lock_user
from covewatch.hazards.service import anonymize_hazards


async def delete_account(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Foreign keys delete private rows and anonymize votes, flags and fuel reports. Synced rows need a step here."""
    await lock_user(session, user_id=user_id)
    await anonymize_hazards(session, author_id=user_id, now=now)
    await session.execute(delete(User).filter_by(id=user_id))
