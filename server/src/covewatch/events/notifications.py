from collections.abc import Mapping
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

REVISION_CHANNEL = "lake_revisions"


class RevisionNotification(BaseModel):
    lake_id: UUID
    revision: int


async def notify_revisions(session: AsyncSession, *, revisions_by_lake_id: Mapping[UUID, int]) -> None:
    """PostgreSQL delivers the notifications to every worker when the transaction commits."""
    payloads = [
        RevisionNotification(lake_id=lake_id, revision=revision).model_dump_json()
        for lake_id, revision in revisions_by_lake_id.items()
    ]
    await session.execute(select(func.pg_notify(REVISION_CHANNEL, func.unnest(literal(payloads, ARRAY(Text))))))
