from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.lakes.errors import LakeNotFoundError
from covewatch.lakes.models import Lake


async def load_lake(session: AsyncSession, *, lake_id: UUID) -> Lake:
    lake = await session.get(Lake, lake_id)
    if lake is None:
        raise LakeNotFoundError
    return lake
