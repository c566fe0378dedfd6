from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.api.schemas import build_local_time
from covewatch.lakes.models import Lake
from covewatch.levels import schemas
from covewatch.levels.models import LakeGauge, LakeLevelReading
from covewatch.levels.observations import ReadingValues
from covewatch.levels.rules import (
    HISTORY_PERIOD,
    MAX_CURRENT_READING_AGE,
    calculate_difference_ft,
    list_qualifier_labels,
)
from covewatch.times import UNIX_EPOCH

SERIES_INTERVAL = timedelta(hours=6)
NEWEST_FIRST = (LakeLevelReading.read_at.desc(), LakeLevelReading.is_manual.desc())


async def find_gauge(session: AsyncSession, *, lake_id: UUID) -> LakeGauge | None:
    statement = select(LakeGauge).filter_by(lake_id=lake_id).execution_options(populate_existing=True)
    return (await session.scalars(statement)).one_or_none()


async def find_latest_reading(session: AsyncSession, *, lake: Lake) -> schemas.LevelReading | None:
    latest = await session.scalar(select(LakeLevelReading).filter_by(lake_id=lake.id).order_by(*NEWEST_FIRST).limit(1))
    return serialize_reading(latest, lake) if latest else None


async def get_lake_levels(session: AsyncSession, *, lake: Lake, now: datetime) -> schemas.LakeLevels:
    return schemas.LakeLevels(
        lake_id=lake.id,
        has_gauge=await find_gauge(session, lake_id=lake.id) is not None,
        normal_pool_ft=lake.normal_pool_ft,
        latest=await find_latest_reading(session, lake=lake),
        series=await _list_series_points(session, lake, now),
    )


async def _list_series_points(session: AsyncSession, lake: Lake, now: datetime) -> list[schemas.LevelPoint]:
    interval_start = func.date_bin(SERIES_INTERVAL, LakeLevelReading.read_at, UNIX_EPOCH)
    rows = await session.execute(
        select(LakeLevelReading.read_at, LakeLevelReading.level_ft)
        .ext(distinct_on(interval_start))
        .where(LakeLevelReading.lake_id == lake.id, LakeLevelReading.read_at >= now - HISTORY_PERIOD)
        .order_by(interval_start, *NEWEST_FIRST)
    )
    time_zone = ZoneInfo(lake.time_zone)
    return [
        schemas.LevelPoint(read_at=build_local_time(read_at, time_zone), level_ft=level_ft)
        for read_at, level_ft in rows
    ]


def serialize_reading(reading: LakeLevelReading | ReadingValues, lake: Lake) -> schemas.LevelReading:
    return schemas.LevelReading(
        read_at=build_local_time(reading.read_at, ZoneInfo(lake.time_zone)),
        level_ft=reading.level_ft,
        stale_at=reading.read_at + MAX_CURRENT_READING_AGE,
        difference_from_normal_pool_ft=calculate_difference_ft(reading.level_ft, lake.normal_pool_ft),
        source=reading.source,
        is_manual=reading.is_manual,
        is_provisional=reading.is_provisional,
        qualifier_labels=list_qualifier_labels(reading.qualifiers),
    )
