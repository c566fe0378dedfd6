"""Fuel reports and their flags. Each write is safe to replay."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.service import lock_user
from covewatch.contributions.models import ContributionKind
from covewatch.contributions.service import record_contribution
from covewatch.errors import ClientIdConflictError
from covewatch.lakes.models import Lake
from covewatch.marinas.errors import (
    FuelReportNotFoundError,
    FuelReportTooSoonError,
    MarinaNotFoundError,
    OwnFuelReportFlagError,
)
from covewatch.marinas.models import FuelReport, FuelReportFlag, Marina
from covewatch.marinas.rules import MIN_REPORT_INTERVAL
from covewatch.marinas.schemas import FuelReportCreate
from covewatch.moderation.rules import apply_flag


async def create_fuel_report(
    session: AsyncSession, *, marina_id: UUID, author_id: UUID, report: FuelReportCreate, now: datetime
) -> tuple[FuelReport, bool]:
    """Return the report and whether this call created it."""
    await lock_user(session, user_id=author_id)
    if existing_report := await session.get(FuelReport, report.client_id):
        if existing_report.author_id != author_id:
            raise ClientIdConflictError
        return existing_report, False

    # FOR KEY SHARE, so that a moderator cannot delete the marina before the insert.
    if await session.get(Marina, marina_id, with_for_update={"read": True, "key_share": True}) is None:
        raise MarinaNotFoundError
    reported_at = min(report.reported_at or now, now)
    has_conflicting_report = exists().where(
        FuelReport.marina_id == marina_id,
        FuelReport.fuel_type == report.fuel_type,
        FuelReport.author_id == author_id,
        FuelReport.reported_at > reported_at - MIN_REPORT_INTERVAL,
        FuelReport.reported_at < reported_at + MIN_REPORT_INTERVAL,
    )
    if await session.scalar(select(has_conflicting_report)):
        raise FuelReportTooSoonError

    await record_contribution(session, user_id=author_id, kind=ContributionKind.REPORT, now=now)
    statement = insert(FuelReport).values(
        id=report.client_id,
        marina_id=marina_id,
        author_id=author_id,
        fuel_type=report.fuel_type,
        price_per_gal=report.price_per_gal,
        reported_at=reported_at,
        created_at=now,
    )
    new_report = await session.scalar(statement.on_conflict_do_nothing().returning(FuelReport))
    if new_report is None:
        raise ClientIdConflictError
    return new_report, True


async def lock_fuel_report(session: AsyncSession, *, fuel_report_id: UUID) -> FuelReport:
    report = await session.get(FuelReport, fuel_report_id, with_for_update={"key_share": True})
    if report is None:
        raise FuelReportNotFoundError
    return report


async def flag_fuel_report(session: AsyncSession, *, fuel_report_id: UUID, user_id: UUID, now: datetime) -> bool:
    """Count a user's first flag, and return whether it hid the report."""
    await lock_user(session, user_id=user_id)
    report = await lock_fuel_report(session, fuel_report_id=fuel_report_id)
    if report.author_id == user_id:
        raise OwnFuelReportFlagError

    statement = insert(FuelReportFlag).values(fuel_report_id=fuel_report_id, user_id=user_id, created_at=now)
    if await session.scalar(statement.on_conflict_do_nothing().returning(FuelReportFlag.id)) is None:
        return False

    await record_contribution(session, user_id=user_id, kind=ContributionKind.FLAG, now=now)
    was_auto_hidden = report.is_auto_hidden
    report.moderation_state = apply_flag(report.moderation_state, now)
    return report.is_auto_hidden and not was_auto_hidden


async def describe_fuel_report(session: AsyncSession, *, fuel_report_id: UUID) -> str:
    statement = select(Marina.name, Lake.name).join_from(FuelReport, Marina).join_from(Marina, Lake)
    marina_name, lake_name = (await session.execute(statement.where(FuelReport.id == fuel_report_id))).one()
    return f"A fuel price at {marina_name} on {lake_name}"
