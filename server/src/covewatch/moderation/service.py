from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.models import User
from covewatch.accounts.service import lock_user
from covewatch.hazards import schemas as hazard_schemas
from covewatch.hazards.access import get_hazard
from covewatch.hazards.models import Hazard
from covewatch.hazards.revisions import record_hazard_change
from covewatch.lakes.models import Lake
from covewatch.moderation.models import ModerationItemKind, ModerationLogEntry
from covewatch.moderation.rules import ModerationDecision, apply_decision
from covewatch.moderation.schemas import HazardModerationItem, ModerationItemPage
from covewatch.pagination import DEFAULT_PAGE_SIZE, TimestampCursor, decode_cursor, split_page


class QueueCursor(TimestampCursor):
    is_visible: bool


async def list_queue_items(session: AsyncSession, *, cursor: str | None) -> ModerationItemPage:
    sort_columns = (Hazard.hidden_at.is_(None), Hazard.flagged_at, Hazard.id)
    statement = _select_items().where(Hazard.flagged_at.is_not(None)).order_by(*sort_columns)
    if cursor is not None:
        last_key = decode_cursor(cursor, QueueCursor)
        statement = statement.where(tuple_(*sort_columns) > (last_key.is_visible, last_key.timestamp, last_key.id))
    return await _fetch_page(
        session,
        statement,
        get_sort_key=lambda hazard: QueueCursor(
            is_visible=hazard.hidden_at is None, timestamp=hazard.flagged_at, id=hazard.id
        ),
    )


async def list_hidden_items(session: AsyncSession, *, cursor: str | None) -> ModerationItemPage:
    statement = _select_items().where(Hazard.hidden_at.is_not(None)).order_by(Hazard.hidden_at.desc(), Hazard.id.desc())
    if cursor is not None:
        last_key = decode_cursor(cursor, TimestampCursor)
        statement = statement.where(tuple_(Hazard.hidden_at, Hazard.id) < (last_key.timestamp, last_key.id))
    return await _fetch_page(
        session, statement, get_sort_key=lambda hazard: TimestampCursor(timestamp=hazard.hidden_at, id=hazard.id)
    )


async def moderate_hazard(
    session: AsyncSession, *, hazard_id: UUID, moderator_id: UUID, decision: ModerationDecision, now: datetime
) -> None:
    await lock_user(session, user_id=moderator_id)
    hazard = await get_hazard(session, hazard_id=hazard_id, for_update=True)
    session.add(
        ModerationLogEntry(
            item_kind=ModerationItemKind.HAZARD,
            item_id=hazard_id,
            moderator_id=moderator_id,
            decision=decision,
            resolved_flag_count=hazard.flag_count,
            created_at=now,
        )
    )
    # The flag votes keep their rows, so the same users cannot flag this hazard again.
    new_state = apply_decision(hazard.moderation_state, decision, now)
    if new_state != hazard.moderation_state:
        hazard.moderation_state = new_state
        await record_hazard_change(session, hazard=hazard, now=now)


def _select_items() -> Select[Hazard, str, str | None]:
    return select(Hazard, Lake.name, User.display_name).join_from(Hazard, Lake).outerjoin_from(Hazard, User)


async def _fetch_page(
    session: AsyncSession,
    statement: Select[Hazard, str, str | None],
    *,
    get_sort_key: Callable[[Hazard], TimestampCursor],
) -> ModerationItemPage:
    rows, next_cursor = split_page(
        (await session.execute(statement.limit(DEFAULT_PAGE_SIZE + 1))).all(),
        page_size=DEFAULT_PAGE_SIZE,
        get_sort_key=lambda row: get_sort_key(row.Hazard),
    )
    items = [
        HazardModerationItem(
            kind="hazard",
            hazard=hazard_schemas.Hazard.model_validate(hazard),
            lake_name=lake_name,
            author_name=author_name,
            is_auto_hidden=hazard.is_auto_hidden,
            flagged_at=hazard.flagged_at,
        )
        for hazard, lake_name, author_name in rows
    ]
    return ModerationItemPage(items=items, next_cursor=next_cursor)
