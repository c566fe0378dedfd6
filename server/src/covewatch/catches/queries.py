from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.api.pagination import TimestampCursor, build_cursor_condition, split_page
from covewatch.catches import schemas
from covewatch.catches.models import Catch
from covewatch.catches.rules import FREE_CATCH_LIMIT
from covewatch.catches.versions import get_log_version
from covewatch.lakes.models import Lake


async def serialize_catch(session: AsyncSession, *, catch: Catch) -> schemas.Catch:
    lake_name = await session.scalar(select(Lake.name).filter_by(id=catch.lake_id)) if catch.lake_id else None
    return schemas.Catch.model_validate({**vars(catch), "lake_name": lake_name})


async def list_catches(
    session: AsyncSession, *, user_id: UUID, page_size: int, cursor: str | None
) -> schemas.CatchPage:
    # Read before the rows. A concurrent write then makes the version too old, which only causes another load.
    version = await get_log_version(session, user_id=user_id)
    result = await session.execute(
        select(*Catch.__table__.columns, Lake.name.label("lake_name"))
        .outerjoin_from(Catch, Lake)
        .where(Catch.user_id == user_id, build_cursor_condition(cursor, Catch.caught_at, Catch.id))
        .order_by(Catch.caught_at.desc(), Catch.id.desc())
        .limit(page_size + 1)
    )
    items, next_cursor = split_page(
        schemas.Catch.validate_rows(result),
        page_size=page_size,
        get_sort_key=lambda item: TimestampCursor(timestamp=item.caught_at, id=item.id),
    )
    return schemas.CatchPage(items=items, next_cursor=next_cursor, version=version)


async def count_catches(session: AsyncSession, *, user_id: UUID) -> int:
    return (await session.scalars(select(func.count()).where(Catch.user_id == user_id))).one()


async def get_summary(session: AsyncSession, *, user_id: UUID, is_pro: bool) -> schemas.CatchSummary:
    return schemas.CatchSummary(
        version=await get_log_version(session, user_id=user_id),
        count=await count_catches(session, user_id=user_id),
        limit=None if is_pro else FREE_CATCH_LIMIT,
    )
