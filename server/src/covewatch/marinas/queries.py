from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, false, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.models import User
from covewatch.marinas import schemas
from covewatch.marinas.models import FuelReport, FuelReportFlag, FuelType, Marina

RECENT_REPORT_COUNT = 5


async def list_marina_summaries(session: AsyncSession, *, lake_id: UUID) -> list[schemas.MarinaSummary]:
    marinas = await session.scalars(select(Marina).filter_by(lake_id=lake_id).order_by(Marina.name, Marina.id))
    return [schemas.MarinaSummary.model_validate(marina) for marina in marinas]


async def list_marinas(session: AsyncSession, *, lake_id: UUID, viewer: User | None) -> schemas.MarinaPage:
    reports_by_marina_id = defaultdict(list)
    for report in await _list_recent_reports(session, lake_id, viewer):
        reports_by_marina_id[report.marina_id].append(report)
    marinas = await list_marina_summaries(session, lake_id=lake_id)
    items = [_serialize_marina(marina, reports_by_marina_id[marina.id]) for marina in marinas]
    return schemas.MarinaPage(items=items, next_cursor=None)


async def _list_recent_reports(
    session: AsyncSession, lake_id: UUID, viewer: User | None
) -> list[schemas.MarinaFuelReport]:
    is_own_report = FuelReport.author_id == viewer.id if viewer else false()
    is_own_flag = FuelReportFlag.user_id == viewer.id if viewer else false()
    recency_rank = func.row_number().over(
        partition_by=(FuelReport.marina_id, FuelReport.fuel_type),
        order_by=(FuelReport.reported_at.desc(), FuelReport.id),
    )
    ranked_reports = (
        select(FuelReport.id, recency_rank.label("recency_rank"))
        .join_from(FuelReport, Marina)
        .where(Marina.lake_id == lake_id, or_(FuelReport.hidden_at.is_(None), is_own_report))
        .subquery()
    )
    rows = await session.execute(
        select(FuelReport, exists(FuelReportFlag.id).where(FuelReportFlag.fuel_report_id == FuelReport.id, is_own_flag))
        .join(ranked_reports, ranked_reports.c.id == FuelReport.id)
        .where(ranked_reports.c.recency_rank <= RECENT_REPORT_COUNT)
        .order_by(ranked_reports.c.recency_rank)
    )
    return [
        schemas.MarinaFuelReport(**dict(schemas.FuelReport.model_validate(report)), is_flagged_by_me=is_flagged)
        for report, is_flagged in rows
    ]


def _serialize_marina(marina: schemas.MarinaSummary, reports: Sequence[schemas.MarinaFuelReport]) -> schemas.Marina:
    fuels = [
        schemas.MarinaFuel(fuel_type=fuel_type, reports=[report for report in reports if report.fuel_type is fuel_type])
        for fuel_type in FuelType
    ]
    return schemas.Marina(**dict(marina), fuels=[fuel for fuel in fuels if fuel.reports])
