from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

REVISION_CHANNEL = "lake_revisions"


class RevisionNotification(BaseModel):
    lake_id: UUID
    revision: int


async def notify_revision(session: AsyncSession, *, lake_id: UUID, revision: int) -> None:
    """PostgreSQL delivers the notification to every worker when the transaction commits."""
    payload = RevisionNotification(lake_id=lake_id, revision=revision).model_dump_json()
    await session.execute(select(func.pg_notify(REVISION_CHANNEL, payload)))
