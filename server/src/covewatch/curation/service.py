from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.bathymetry.service import find_chart, serialize_chart
from covewatch.curation.schemas import LakeCuration, LakeCurationUpdate
from covewatch.fishing.service import get_guide, update_guide
from covewatch.lakes.models import Lake
from covewatch.levels.queries import find_gauge, find_latest_reading
from covewatch.levels.schemas import Gauge
from covewatch.marinas.queries import list_marina_summaries
from covewatch.zones.service import list_zones


async def get_lake_curation(session: AsyncSession, *, lake: Lake) -> LakeCuration:
    gauge = await find_gauge(session, lake_id=lake.id)
    chart = await find_chart(session, lake_id=lake.id)
    return LakeCuration(
        **dict(await get_guide(session, lake=lake)),
        lake_id=lake.id,
        name=lake.name,
        region=lake.region,
        supported=lake.supported,
        normal_pool_ft=lake.normal_pool_ft,
        gauge=Gauge.model_validate(gauge) if gauge else None,
        latest_level=await find_latest_reading(session, lake=lake),
        depth_chart=serialize_chart(chart) if chart else None,
        marinas=await list_marina_summaries(session, lake_id=lake.id),
        zones=await list_zones(session, lake_id=lake.id),
    )


async def update_lake(session: AsyncSession, *, lake: Lake, changes: LakeCurationUpdate, now: datetime) -> None:
    lake.name = changes.name or lake.name
    lake.region = changes.region or lake.region
    if changes.supported is not None:
        lake.supported = changes.supported
    if "normal_pool_ft" in changes.model_fields_set:
        lake.normal_pool_ft = changes.normal_pool_ft
    await update_guide(session, lake_id=lake.id, changes=changes, now=now)
