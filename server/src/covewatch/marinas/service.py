"""Fuel reports and their flags. Each write is safe to replay."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.service import lock_user
from covewatch.contributions.models import ContributionKind
from covewatch.contributions.service import record_contribution
from covewatch.errors import ClientIdConflictError, InvalidFieldError
from covewatch.flags.rules import apply_flag
from covewatch.lakes.models import Lake
from covewatch.marinas.errors import (
    FuelReportNotFoundError,
    FuelReportReplacedError,
    FuelReportTooSoonError,
    MarinaNotFoundError,
    NotFuelReportAuthorError,
    OwnFuelReportFlagError,
)
from covewatch.marinas.models import FuelReport, FuelReportFlag, Marina
from covewatch.marinas.rules import MIN_REPORT_INTERVAL
from covewatch.marinas.schemas import FuelReportCreate


async def create_fuel_report(
    session: AsyncSession, *, marina_id: UUID, author_id: UUID, report: FuelReportCreate, now: datetime
) -> tuple[FuelReport, bool]:
    """Return the report and whether this call created it."""
    if report.replaces_id == report.client_id:
        raise InvalidFieldError("replacesId", "A fuel price can’t correct itself.")
    await lock_user(session, user_id=author_id)
    if existing_report := await session.scalar(_build_report_query(report.client_id)):
        if existing_report.author_id != author_id:
            raise ClientIdConflictError
        if existing_report.id != report.client_id:
            raise FuelReportReplacedError
        return existing_report, False

    # FOR KEY SHARE, so that a moderator cannot delete the marina before the insert.
    if await session.get(Marina, marina_id, with_for_update={"read": True, "key_share": True}) is None:
        raise MarinaNotFoundError
    replaced_report = await _lock_replaced_report(session, report.replaces_id, author_id)
    replaced_ids = _list_replaced_ids(report.replaces_id, replaced_report)
    reported_at = min(report.reported_at or now, now)
    has_conflicting_report = exists().where(
        FuelReport.marina_id == marina_id,
        FuelReport.fuel_type == report.fuel_type,
        FuelReport.author_id == author_id,
        FuelReport.id.not_in(replaced_ids),
        FuelReport.reported_at > reported_at - MIN_REPORT_INTERVAL,
        FuelReport.reported_at < reported_at + MIN_REPORT_INTERVAL,
    )
    if await session.scalar(select(has_conflicting_report)):
        raise FuelReportTooSoonError

    await record_contribution(session, user_id=author_id, kind=ContributionKind.REPORT, now=now)
    # A correction updates the row, so that the report keeps its flags and its moderation state.
    statement = update(FuelReport).filter_by(id=replaced_report.id) if replaced_report else insert(FuelReport)
    statement = statement.values(
        id=report.client_id,
        marina_id=marina_id,
        author_id=author_id,
        fuel_type=report.fuel_type,
        price_per_gal=report.price_per_gal,
        reported_at=reported_at,
        created_at=now,
        replaced_ids=replaced_ids,
    )
    try:
        await session.execute(statement.execution_options(synchronize_session=False))
    except IntegrityError as error:
        # The author and the marina are locked, so only another user's concurrent write of this id can fail.
        raise ClientIdConflictError from error
    return await session.get_one(FuelReport, report.client_id), True


async def lock_fuel_report(session: AsyncSession, *, fuel_report_id: UUID) -> FuelReport:
    report = await session.scalar(_build_report_query(fuel_report_id).with_for_update(key_share=True))
    if report is None:
        raise FuelReportNotFoundError
    return report


async def flag_fuel_report(session: AsyncSession, *, fuel_report_id: UUID, user_id: UUID, now: datetime) -> bool:
    """Count a user's first flag, and return whether it hid the report."""
    await lock_user(session, user_id=user_id)
    report = await lock_fuel_report(session, fuel_report_id=fuel_report_id)
    if report.author_id == user_id:
        raise OwnFuelReportFlagError

    statement = insert(FuelReportFlag).values(fuel_report_id=report.id, user_id=user_id, created_at=now)
    if await session.scalar(statement.on_conflict_do_nothing().returning(FuelReportFlag.id)) is None:
        return False

    await record_contribution(session, user_id=user_id, kind=ContributionKind.FLAG, now=now)
    was_auto_hidden = report.is_auto_hidden
    report.moderation_state = apply_flag(report.moderation_state, now)
    return report.is_auto_hidden and not was_auto_hidden


async def describe_fuel_report(session: AsyncSession, *, fuel_report_id: UUID) -> str:
    statement = select(Marina.name, Lake.name).join_from(FuelReport, Marina).join_from(Marina, Lake)
    marina_name, lake_name = (await session.execute(statement.where(_build_id_condition(fuel_report_id)))).one()
    return f"A fuel price at {marina_name} on {lake_name}"


def _build_id_condition(fuel_report_id: UUID) -> ColumnElement[bool]:
    """Match earlier ids too, because a flag or a decision can arrive after a correction."""
    return or_(FuelReport.id == fuel_report_id, FuelReport.replaced_ids.contains([fuel_report_id]))


def _build_report_query(fuel_report_id: UUID) -> Select[FuelReport]:
    return select(FuelReport).where(_build_id_condition(fuel_report_id))


async def _lock_replaced_report(session: AsyncSession, replaces_id: UUID | None, author_id: UUID) -> FuelReport | None:
    if replaces_id is None:
        return None
    report = await session.scalar(_build_report_query(replaces_id).with_for_update())
    if report is not None and report.author_id != author_id:
        raise NotFuelReportAuthorError
    return report


def _list_replaced_ids(replaces_id: UUID | None, replaced_report: FuelReport | None) -> list[UUID]:
    if replaced_report is not None:
        return [*replaced_report.replaced_ids, replaced_report.id]
    # The request of an absent report can still be in transit, and must not publish its price when it arrives.
    return [replaces_id] if replaces_id else []
