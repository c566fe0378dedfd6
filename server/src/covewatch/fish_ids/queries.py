from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.api.pagination import DEFAULT_PAGE_SIZE, TimestampCursor, build_cursor_condition, split_page
from covewatch.fish_ids import schemas
from covewatch.fish_ids.errors import FishIdNotFoundError
from covewatch.fish_ids.models import FishId


async def get_own_fish_id(session: AsyncSession, *, fish_id_id: UUID, user_id: UUID) -> FishId:
    fish_id = await session.scalar(select(FishId).filter_by(id=fish_id_id, user_id=user_id))
    if fish_id is None:
        raise FishIdNotFoundError
    return fish_id


async def list_fish_ids(session: AsyncSession, *, user_id: UUID, cursor: str | None) -> schemas.FishIdPage:
    fish_ids = await session.scalars(
        select(FishId)
        .where(FishId.user_id == user_id, build_cursor_condition(cursor, FishId.created_at, FishId.id))
        .order_by(FishId.created_at.desc(), FishId.id.desc())
        .limit(DEFAULT_PAGE_SIZE + 1)
    )
    items, next_cursor = split_page(
        [schemas.FishId.model_validate(fish_id) for fish_id in fish_ids],
        page_size=DEFAULT_PAGE_SIZE,
        get_sort_key=lambda item: TimestampCursor(timestamp=item.created_at, id=item.id),
    )
    return schemas.FishIdPage(items=items, next_cursor=next_cursor)
