"""Writes to gauges and readings. Each one also updates the levels that hazards have stored."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Numeric, cast, delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.database import acquire_advisory_lock
from covewatch.levels.hazard_levels import update_hazard_levels
from covewatch.levels.models import LakeGauge, LakeLevelReading
from covewatch.levels.observations import ReadingValues
from covewatch.levels.queries import find_gauge
from covewatch.levels.rules import LEVEL_DECIMAL_PLACES
from covewatch.levels.schemas import GaugeUpdate, LevelReadingCreate
from covewatch.times import UNIX_EPOCH

REVISABLE_COLUMN_NAMES = ("level_ft", "source", "is_provisional", "qualifiers")


async def lock_lake_levels(session: AsyncSession, *, lake_id: UUID) -> None:
    """Serialize the writes to one lake's gauge and readings. Take this lock before those of hazards and lakes."""
    await acquire_advisory_lock(session, name=f"levels.{lake_id}")


async def save_readings(
    session: AsyncSession, *, lake_id: UUID, readings: Sequence[ReadingValues], now: datetime
) -> None:
    """Insert `readings`, or revise those with the same time. The caller holds `lock_lake_levels`."""
    if not readings:
        return
    statement = insert(LakeLevelReading)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[LakeLevelReading.lake_id, LakeLevelReading.read_at, LakeLevelReading.is_manual],
            set_={name: statement.excluded[name] for name in REVISABLE_COLUMN_NAMES},
        ),
        [{"lake_id": lake_id, **vars(reading)} for reading in readings],
    )
    earliest_time = min(reading.read_at for reading in readings)
    await update_hazard_levels(session, lake_id=lake_id, readings_changed_since=earliest_time, now=now)


async def add_manual_reading(
    session: AsyncSession, *, lake_id: UUID, reading: LevelReadingCreate, now: datetime
) -> None:
    values = ReadingValues(
        read_at=min(reading.read_at or now, now),
        level_ft=round(reading.level_ft, LEVEL_DECIMAL_PLACES),
        source=reading.source,
        is_manual=True,
        is_provisional=False,
        qualifiers=[],
    )
    await lock_lake_levels(session, lake_id=lake_id)
    await save_readings(session, lake_id=lake_id, readings=[values], now=now)


async def set_gauge(session: AsyncSession, *, lake_id: UUID, changes: GaugeUpdate, now: datetime) -> None:
    """A new offset shifts the stored readings. Another series deletes them, because its datum can differ."""
    await lock_lake_levels(session, lake_id=lake_id)
    gauge = await find_gauge(session, lake_id=lake_id)
    if gauge is None or _get_series_key(gauge) != _get_series_key(changes):
        await delete_gauge(session, lake_id=lake_id, now=now)
        session.add(LakeGauge(lake_id=lake_id, **dict(changes)))
    elif gauge.datum_offset_ft != changes.datum_offset_ft:
        shifted_level_ft = LakeLevelReading.level_ft + (changes.datum_offset_ft - gauge.datum_offset_ft)
        gauge.datum_offset_ft = changes.datum_offset_ft
        await session.execute(
            update(LakeLevelReading)
            .filter_by(lake_id=lake_id, is_manual=False)
            .values(level_ft=func.round(cast(shifted_level_ft, Numeric), LEVEL_DECIMAL_PLACES))
        )
        await update_hazard_levels(session, lake_id=lake_id, readings_changed_since=UNIX_EPOCH, now=now)


async def delete_gauge(session: AsyncSession, *, lake_id: UUID, now: datetime) -> None:
    """Manual readings stay."""
    await lock_lake_levels(session, lake_id=lake_id)
    await session.execute(delete(LakeGauge).filter_by(lake_id=lake_id))
    await session.execute(delete(LakeLevelReading).filter_by(lake_id=lake_id, is_manual=False))
    await update_hazard_levels(session, lake_id=lake_id, readings_changed_since=UNIX_EPOCH, now=now)


def _get_series_key(gauge: LakeGauge | GaugeUpdate) -> tuple[str, str, str | None]:
    return gauge.site_id, gauge.parameter_code, gauge.time_series_id
