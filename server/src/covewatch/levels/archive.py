"""Keeps the readings of a lake's earlier gauges, since a backfill recovers only 30 days.

The caller holds `lock_lake_levels`.
"""

from sqlalchemy import ColumnElement, Numeric, Text, and_, cast, delete, false, func, literal, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.levels.models import ArchivedLevelReading, LakeGauge, LakeLevelReading
from covewatch.levels.rules import LEVEL_DECIMAL_PLACES

COPIED_COLUMN_NAMES = ("lake_id", "read_at", "source", "is_provisional", "qualifiers")


async def archive_readings(session: AsyncSession, *, gauge: LakeGauge) -> None:
    """Move the readings of `gauge`, the lake's current one, to the archive. Manual readings stay."""
    deletion = delete(LakeLevelReading).filter_by(lake_id=gauge.lake_id, is_manual=False)
    readings = deletion.returning(*LakeLevelReading.__table__.columns).cte()
    rows = select(
        *(readings.c[name] for name in COPIED_COLUMN_NAMES),
        literal(gauge.id).label("gauge_id"),
        literal(gauge.site_id).label("site_id"),
        literal(gauge.parameter_code).label("parameter_code"),
        func.coalesce(readings.c.time_series_id, literal(gauge.time_series_id, Text)).label("time_series_id"),
        (readings.c.level_ft - gauge.datum_offset_ft).label("gauge_value_ft"),
    )
    await session.execute(insert(ArchivedLevelReading).from_select(rows.selected_columns.keys(), rows))


async def restore_readings(session: AsyncSession, *, gauge: LakeGauge) -> None:
    """Move the archived readings of the series of `gauge` back, with its offset."""
    deletion = delete(ArchivedLevelReading).where(_build_series_condition(gauge))
    readings = deletion.returning(*ArchivedLevelReading.__table__.columns).cte()
    level_ft = cast(readings.c.gauge_value_ft + gauge.datum_offset_ft, Numeric)
    rows = select(
        *(readings.c[name] for name in COPIED_COLUMN_NAMES),
        readings.c.time_series_id,
        false().label("is_manual"),
        func.round(level_ft, LEVEL_DECIMAL_PLACES).label("level_ft"),
    )
    statement = insert(LakeLevelReading).from_select(rows.selected_columns.keys(), rows)
    await session.execute(statement.on_conflict_do_nothing())


def _build_series_condition(gauge: LakeGauge) -> ColumnElement[bool]:
    is_same_parameter = and_(
        ArchivedLevelReading.lake_id == gauge.lake_id,
        ArchivedLevelReading.site_id == gauge.site_id,
        ArchivedLevelReading.parameter_code == gauge.parameter_code,
    )
    if gauge.time_series_id is not None:
        series_id = ArchivedLevelReading.time_series_id
        return and_(is_same_parameter, or_(series_id == gauge.time_series_id, series_id.is_(None)))

    # Two series of a site can differ in datum, so take only the readings that were last in use together.
    latest_gauge_id = (
        select(ArchivedLevelReading.gauge_id).where(is_same_parameter).order_by(ArchivedLevelReading.id.desc()).limit(1)
    )
    return and_(is_same_parameter, ArchivedLevelReading.gauge_id == latest_gauge_id.correlate(None).scalar_subquery())
