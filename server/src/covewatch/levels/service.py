"""Writes to gauges and readings. Each one also updates the levels that hazards have stored."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.database import acquire_advisory_lock
from covewatch.levels.archive import archive_readings, restore_readings
from covewatch.levels.hazard_levels import update_hazard_levels
from covewatch.levels.models import LakeGauge, LakeLevelReading
from covewatch.levels.observations import ReadingValues
from covewatch.levels.queries import find_gauge
from covewatch.levels.rules import LEVEL_DECIMAL_PLACES, MANUAL_CORRECTION_INTERVAL
from covewatch.levels.schemas import GaugeUpdate, LevelReadingCreate
from covewatch.times import UNIX_EPOCH

REVISABLE_COLUMN_NAMES = ("level_ft", "source", "is_provisional", "qualifiers", "time_series_id")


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
    """Replace the manual readings within `MANUAL_CORRECTION_INTERVAL`, so that no hazard keeps a mistyped level."""
    read_at = min(reading.read_at or now, now)
    interval_start, interval_end = read_at - MANUAL_CORRECTION_INTERVAL, read_at + MANUAL_CORRECTION_INTERVAL
    await lock_lake_levels(session, lake_id=lake_id)
    await session.execute(
        delete(LakeLevelReading)
        .filter_by(lake_id=lake_id, is_manual=True)
        .where(LakeLevelReading.read_at.between(interval_start, interval_end))
    )
    await session.execute(
        insert(LakeLevelReading).values(
            lake_id=lake_id,
            read_at=read_at,
            level_ft=round(reading.level_ft, LEVEL_DECIMAL_PLACES),
            source=reading.source,
            is_manual=True,
            is_provisional=False,
            qualifiers=[],
        )
    )
    await update_hazard_levels(session, lake_id=lake_id, readings_changed_since=interval_start, now=now)


async def set_gauge(session: AsyncSession, *, lake_id: UUID, changes: GaugeUpdate, now: datetime) -> None:
    """A new offset shifts the stored readings. Another series archives them, because its datum can differ."""
    await lock_lake_levels(session, lake_id=lake_id)
    gauge = await find_gauge(session, lake_id=lake_id)
    if gauge is None or _get_series_key(gauge) != _get_series_key(changes):
        await _remove_gauge(session, gauge)
        gauge = LakeGauge(lake_id=lake_id, **dict(changes))
        session.add(gauge)
    elif gauge.datum_offset_ft != changes.datum_offset_ft:
        await archive_readings(session, gauge=gauge)
        gauge.datum_offset_ft = changes.datum_offset_ft
    else:
        return
    await restore_readings(session, gauge=gauge)
    await update_hazard_levels(session, lake_id=lake_id, readings_changed_since=UNIX_EPOCH, now=now)


async def delete_gauge(session: AsyncSession, *, lake_id: UUID, now: datetime) -> None:
    """Archive the gauge's readings. Manual readings stay."""
    await lock_lake_levels(session, lake_id=lake_id)
    await _remove_gauge(session, await find_gauge(session, lake_id=lake_id))
    await update_hazard_levels(session, lake_id=lake_id, readings_changed_since=UNIX_EPOCH, now=now)


async def _remove_gauge(session: AsyncSession, gauge: LakeGauge | None) -> None:
    if gauge is not None:
        await archive_readings(session, gauge=gauge)
        await session.delete(gauge)
        await session.flush()


def _get_series_key(gauge: LakeGauge | GaugeUpdate) -> tuple[str, str, str | None]:
    return gauge.site_id, gauge.parameter_code, gauge.time_series_id
