from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.fishing.models import LakeFishing, WaterClarity
from covewatch.fishing.schemas import LakeClarity
from covewatch.lakes.models import Lake
from covewatch.schemas import build_local_time


async def get_clarity(session: AsyncSession, *, lake: Lake) -> LakeClarity:
    fishing = await session.get(LakeFishing, lake.id)
    if fishing is None or fishing.clarity_updated_at is None:
        return LakeClarity(clarity=None, clarity_updated_at=None)
    updated_at = build_local_time(fishing.clarity_updated_at, ZoneInfo(lake.time_zone))
    return LakeClarity(clarity=fishing.clarity, clarity_updated_at=updated_at)


async def set_clarity(session: AsyncSession, *, lake_id: UUID, clarity: WaterClarity | None, now: datetime) -> None:
    columns = {"clarity": clarity, "clarity_updated_at": now if clarity else None}
    statement = insert(LakeFishing).values(lake_id=lake_id, **columns)
    await session.execute(statement.on_conflict_do_update(index_elements=[LakeFishing.lake_id], set_=columns))
