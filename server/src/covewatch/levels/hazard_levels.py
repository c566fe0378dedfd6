"""`levelFtAtReport`: the reading nearest to a hazard's `observedAt`, if there is one within 24 hours."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.hazards.models import Hazard
from covewatch.hazards.revisions import record_hazard_changes
from covewatch.levels.models import LakeLevelReading
from covewatch.levels.rules import MAX_HAZARD_READING_INTERVAL


async def find_level_ft(session: AsyncSession, *, lake_id: UUID, observed_at: datetime) -> float | None:
    return await session.scalar(select(_build_level_expression(lake_id, literal(observed_at, DateTime(timezone=True)))))


async def update_hazard_levels(
    session: AsyncSession, *, lake_id: UUID, readings_changed_since: datetime, now: datetime
) -> None:
    """Call this after changing readings, because a gauge can publish a reading hours after a report."""
    level_ft = _build_level_expression(lake_id, Hazard.observed_at)
    result = await session.execute(
        select(Hazard, level_ft)
        .where(
            Hazard.lake_id == lake_id,
            # An imported hazard's time can be that of the import, and its depth can refer to a chart datum.
            Hazard.source.is_(None),
            Hazard.observed_at >= readings_changed_since - MAX_HAZARD_READING_INTERVAL,
            Hazard.level_ft_at_report.is_distinct_from(level_ft),
        )
        .order_by(Hazard.id)
        .with_for_update(key_share=True, of=Hazard)
        .execution_options(populate_existing=True)
    )
    hazards = []
    for hazard, new_level_ft in result:
        hazard.level_ft_at_report = new_level_ft
        hazards.append(hazard)
    await record_hazard_changes(session, hazards=hazards, now=now)


def _build_level_expression(lake_id: UUID, observed_at: SQLColumnExpression[datetime]) -> ColumnElement[float]:
    read_at = LakeLevelReading.read_at
    return (
        select(LakeLevelReading.level_ft)
        .where(
            LakeLevelReading.lake_id == lake_id,
            read_at.between(observed_at - MAX_HAZARD_READING_INTERVAL, observed_at + MAX_HAZARD_READING_INTERVAL),
        )
        .order_by(func.abs(func.extract("epoch", read_at - observed_at)), read_at, LakeLevelReading.is_manual.desc())
        .limit(1)
        .scalar_subquery()
    )
