from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.models import User
from covewatch.api.pagination import DEFAULT_PAGE_SIZE, TimestampCursor, build_cursor_condition, split_page
from covewatch.hazards import schemas
from covewatch.hazards.models import Hazard, HazardVote, VoteKind
from covewatch.lakes.models import Lake

# Lists select these columns, because loading ORM entities takes several times as long.
HAZARD_COLUMNS = [Hazard.__table__.columns[field_name] for field_name in schemas.Hazard.model_fields]


async def build_hazard_detail(session: AsyncSession, *, hazard: Hazard, viewer: User | None) -> schemas.HazardDetail:
    result = await session.execute(
        select(Lake.name, User.display_name)
        .outerjoin_from(Lake, User, User.id == hazard.author_id)
        .where(Lake.id == hazard.lake_id)
    )
    lake_name, author_name = result.one()
    return schemas.HazardDetail(
        **dict(schemas.Hazard.model_validate(hazard)),
        lake_name=lake_name,
        author_name=author_name,
        my_votes=await _list_vote_kinds(session, hazard_id=hazard.id, user_id=viewer.id) if viewer else [],
    )


async def list_own_hazards(session: AsyncSession, *, author_id: UUID, cursor: str | None) -> schemas.OwnHazardPage:
    statement = (
        select(*HAZARD_COLUMNS, Lake.name.label("lake_name"))
        .join_from(Hazard, Lake)
        .where(Hazard.author_id == author_id, build_cursor_condition(cursor, Hazard.created_at, Hazard.id))
        .order_by(Hazard.created_at.desc(), Hazard.id.desc())
        .limit(DEFAULT_PAGE_SIZE + 1)
    )
    items, next_cursor = split_page(
        schemas.OwnHazard.validate_rows(await session.execute(statement)),
        page_size=DEFAULT_PAGE_SIZE,
        get_sort_key=lambda item: TimestampCursor(timestamp=item.created_at, id=item.id),
    )
    return schemas.OwnHazardPage(items=items, next_cursor=next_cursor)


async def _list_vote_kinds(session: AsyncSession, *, hazard_id: UUID, user_id: UUID) -> list[VoteKind]:
    statement = select(HazardVote.kind).filter_by(hazard_id=hazard_id, user_id=user_id).order_by(HazardVote.id)
    return list(await session.scalars(statement))
