"""The moderation lists. Each pages through the keys of every kind of item, then loads the items of one page."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, literal, select, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.models import User
from covewatch.api.pagination import DEFAULT_PAGE_SIZE, TimestampCursor, decode_cursor, split_page
from covewatch.flags.models import ModerationItemKind
from covewatch.hazards import schemas as hazard_schemas
from covewatch.hazards.models import Hazard
from covewatch.lakes.models import Lake
from covewatch.marinas import schemas as marina_schemas
from covewatch.marinas.models import FuelReport, Marina
from covewatch.moderation.schemas import (
    FuelReportModerationItem,
    HazardModerationItem,
    ModerationItem,
    ModerationItemPage,
)

ITEM_STATEMENTS = [
    select(literal(model.item_kind.value).label("kind"), model.id, model.flagged_at, model.hidden_at)
    for model in (Hazard, FuelReport)
]
ITEM_COLUMNS = union_all(*ITEM_STATEMENTS).subquery().columns
IS_VISIBLE = ITEM_COLUMNS.hidden_at.is_(None).label("is_visible")


class ItemCursor(TimestampCursor):
    """`kind` is part of the key because clients choose the ids, so items of two kinds can share one."""

    kind: ModerationItemKind
    is_visible: bool


async def list_queue_items(session: AsyncSession, *, cursor: str | None) -> ModerationItemPage:
    sort_columns = [IS_VISIBLE, ITEM_COLUMNS.flagged_at.label("timestamp"), ITEM_COLUMNS.id, ITEM_COLUMNS.kind]
    statement = select(*sort_columns).where(ITEM_COLUMNS.flagged_at.is_not(None)).order_by(*sort_columns)
    if cursor is not None:
        key = decode_cursor(cursor, ItemCursor)
        statement = statement.where(tuple_(*sort_columns) > (key.is_visible, key.timestamp, key.id, key.kind.value))
    return await _fetch_page(session, statement)


async def list_hidden_items(session: AsyncSession, *, cursor: str | None) -> ModerationItemPage:
    sort_columns = [ITEM_COLUMNS.hidden_at.label("timestamp"), ITEM_COLUMNS.id, ITEM_COLUMNS.kind]
    statement = (
        select(IS_VISIBLE, *sort_columns)
        .where(ITEM_COLUMNS.hidden_at.is_not(None))
        .order_by(*(column.desc() for column in sort_columns))
    )
    if cursor is not None:
        key = decode_cursor(cursor, ItemCursor)
        statement = statement.where(tuple_(*sort_columns) < (key.timestamp, key.id, key.kind.value))
    return await _fetch_page(session, statement)


async def _fetch_page(session: AsyncSession, statement: Select[*tuple[object, ...]]) -> ModerationItemPage:
    rows = (await session.execute(statement.limit(DEFAULT_PAGE_SIZE + 1))).mappings()
    keys, next_cursor = split_page(
        [ItemCursor.model_validate(row) for row in rows], page_size=DEFAULT_PAGE_SIZE, get_sort_key=lambda key: key
    )
    item_ids = [key.id for key in keys]
    items_by_kind = {
        ModerationItemKind.HAZARD: await _load_hazard_items(session, item_ids),
        ModerationItemKind.FUEL_REPORT: await _load_fuel_report_items(session, item_ids),
    }
    # An author can delete a hazard between the two queries.
    items = [items_by_kind[key.kind][key.id] for key in keys if key.id in items_by_kind[key.kind]]
    return ModerationItemPage(items=items, next_cursor=next_cursor)


async def _load_hazard_items(session: AsyncSession, item_ids: Sequence[UUID]) -> dict[UUID, ModerationItem]:
    rows = await session.execute(
        select(Hazard, Lake.name, User.display_name)
        .join_from(Hazard, Lake)
        .outerjoin_from(Hazard, User)
        .where(Hazard.id.in_(item_ids))
    )
    return {
        hazard.id: HazardModerationItem(
            kind="hazard",
            hazard=hazard_schemas.Hazard.model_validate(hazard),
            lake_name=lake_name,
            author_name=author_name,
            is_auto_hidden=hazard.is_auto_hidden,
            flagged_at=hazard.flagged_at,
        )
        for hazard, lake_name, author_name in rows
    }


async def _load_fuel_report_items(session: AsyncSession, item_ids: Sequence[UUID]) -> dict[UUID, ModerationItem]:
    rows = await session.execute(
        select(FuelReport, Marina.name, Lake.name, User.display_name)
        .join_from(FuelReport, Marina)
        .join_from(Marina, Lake)
        .outerjoin_from(FuelReport, User)
        .where(FuelReport.id.in_(item_ids))
    )
    return {
        report.id: FuelReportModerationItem(
            kind="fuel_report",
            fuel_report=marina_schemas.FuelReport.model_validate(report),
            marina_name=marina_name,
            lake_name=lake_name,
            author_name=author_name,
            is_auto_hidden=report.is_auto_hidden,
            flagged_at=report.flagged_at,
        )
        for report, marina_name, lake_name, author_name in rows
    }
