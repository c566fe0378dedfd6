"""A hazard's levels: the readings nearest to the times of its report and of its depth, each within 24 hours."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, and_, case, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.hazards.models import Hazard
from covewatch.hazards.revisions import update_hazards
from covewatch.levels.models import LakeLevelReading
from covewatch.levels.rules import MAX_HAZARD_READING_INTERVAL

# Never before `observed_at`.
DEPTH_TIME = func.coalesce(Hazard.depth_edited_at, Hazard.observed_at)


async def find_level_ft(session: AsyncSession, *, lake_id: UUID, observed_at: datetime) -> float | None:
    return await session.scalar(select(_build_level_expression(lake_id, literal(observed_at, DateTime(timezone=True)))))


async def assign_hazard_levels(session: AsyncSession, *, hazard: Hazard, lake_id: UUID) -> None:
    """Call this after editing `hazard`. `lake_id` is its lake after the edit."""
    await session.flush()
    result = await session.execute(select(*_build_hazard_level_expressions(lake_id)).where(Hazard.id == hazard.id))
    hazard.level_ft_at_report, hazard.level_ft_at_depth = result.one()


async def update_hazard_levels(
    session: AsyncSession, *, lake_id: UUID, readings_changed_since: datetime, now: datetime
) -> None:
    """Call this after changing readings, because a gauge can publish a reading hours after a report."""
    report_level_ft, depth_level_ft = _build_hazard_level_expressions(lake_id)
    condition = and_(
        Hazard.lake_id == lake_id,
        # An imported hazard's time can be that of the import, and its depth can refer to a chart datum.
        Hazard.source.is_(None),
        readings_changed_since - MAX_HAZARD_READING_INTERVAL <= DEPTH_TIME,
        Hazard.level_ft_at_report.is_distinct_from(report_level_ft)
        | Hazard.level_ft_at_depth.is_distinct_from(depth_level_ft),
    )
    values = {"level_ft_at_report": report_level_ft, "level_ft_at_depth": depth_level_ft}
    await update_hazards(session, condition=condition, values=values, now=now)


def _build_hazard_level_expressions(lake_id: UUID) -> tuple[ColumnElement[float], ColumnElement[float]]:
    """Return the values of `level_ft_at_report` and `level_ft_at_depth`."""
    return (
        _build_level_expression(lake_id, Hazard.observed_at),
        case((Hazard.depth_ft.is_not(None), _build_level_expression(lake_id, DEPTH_TIME))),
    )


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
