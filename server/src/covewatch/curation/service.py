from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.curation.schemas import LakeCuration, LakeCurationUpdate
from covewatch.fishing.service import get_clarity, set_clarity
from covewatch.lakes.models import Lake
from covewatch.levels.queries import find_gauge
from covewatch.levels.schemas import Gauge


async def get_lake_curation(session: AsyncSession, *, lake: Lake) -> LakeCuration:
    gauge = await find_gauge(session, lake_id=lake.id)
    return LakeCuration(
        **dict(await get_clarity(session, lake=lake)),
        lake_id=lake.id,
        supported=lake.supported,
        normal_pool_ft=lake.normal_pool_ft,
        gauge=Gauge.model_validate(gauge) if gauge else None,
    )


async def update_lake(session: AsyncSession, *, lake: Lake, changes: LakeCurationUpdate, now: datetime) -> None:
    if changes.supported is not None:
        lake.supported = changes.supported
    if "normal_pool_ft" in changes.model_fields_set:
        lake.normal_pool_ft = changes.normal_pool_ft
    if "clarity" in changes.model_fields_set:
        await set_clarity(session, lake_id=lake.id, clarity=changes.clarity, now=now)
