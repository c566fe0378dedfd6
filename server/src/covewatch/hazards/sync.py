"""Delta sync: the changes to one lake's hazards after a revision, oldest first."""

from uuid import UUID

from pydantic import BaseModel, NonNegativeInt
from sqlalchemy import Text, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.hazards import schemas
from covewatch.hazards.models import Hazard, HazardStatus, HazardTombstone
from covewatch.hazards.queries import HAZARD_COLUMNS
from covewatch.lakes.errors import LakeNotFoundError
from covewatch.lakes.models import Lake
from covewatch.pagination import decode_cursor, split_page

DELTA_PAGE_SIZE = 1000

# A restore reissues revisions that phones have already seen. A physical restore or a failover changes the server's
# start time, and a logical restore changes the table's file, so the epoch needs no step from the operator.
SYNC_EPOCH = func.md5(
    func.concat(func.pg_postmaster_start_time(), func.pg_relation_filepath(func.to_regclass(Hazard.__tablename__))),
    type_=Text,
)


class DeltaCursor(BaseModel):
    revision: NonNegativeInt


async def get_hazard_delta(
    session: AsyncSession, *, lake_id: UUID, since_revision: int, cursor: str | None
) -> schemas.HazardDelta:
    """`session` must not have begun a transaction. `cursor` takes precedence over `since_revision`."""
    if cursor is not None:
        since_revision = decode_cursor(cursor, DeltaCursor).revision
    await _begin_snapshot(session)
    return await _read_page(session, lake_id, since_revision)


async def get_complete_hazard_delta(session: AsyncSession, *, lake_id: UUID) -> schemas.HazardDelta:
    """Return every page since revision 0 as one. `session` must not have begun a transaction."""
    await _begin_snapshot(session)
    # Converting all rows at once would block the event loop for most of a second on a large lake.
    pages = [await _read_page(session, lake_id, since_revision=0)]
    while pages[-1].next_cursor is not None:
        pages.append(await _read_page(session, lake_id, pages[-1].revision))
    return schemas.HazardDelta(
        items=[hazard for page in pages for hazard in page.items],
        removed_ids=[hazard_id for page in pages for hazard_id in page.removed_ids],
        revision=pages[-1].revision,
        sync_epoch=pages[-1].sync_epoch,
        next_cursor=None,
    )


async def _begin_snapshot(session: AsyncSession) -> None:
    """Use one snapshot for all queries, so that the lake's revision describes exactly the rows that are read."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


async def _read_page(session: AsyncSession, lake_id: UUID, since_revision: int) -> schemas.HazardDelta:
    lake_row = (await session.execute(select(Lake.hazard_revision, SYNC_EPOCH).where(Lake.id == lake_id))).first()
    if lake_row is None:
        raise LakeNotFoundError
    lake_revision, sync_epoch = lake_row

    has_changes = since_revision < lake_revision
    changes, next_cursor = split_page(
        await _list_changes(session, lake_id=lake_id, since_revision=since_revision) if has_changes else [],
        page_size=DELTA_PAGE_SIZE,
        get_sort_key=lambda change: DeltaCursor(revision=change.revision),
    )

    items: list[schemas.Hazard] = []
    removed_ids: list[UUID] = []
    for change in changes:
        if isinstance(change, HazardTombstone):
            removed_ids.append(change.hazard_id)
        elif change.status is HazardStatus.HIDDEN:
            removed_ids.append(change.id)
        else:
            items.append(change)

    return schemas.HazardDelta(
        items=items,
        removed_ids=removed_ids,
        revision=lake_revision if next_cursor is None else changes[-1].revision,
        sync_epoch=sync_epoch,
        next_cursor=next_cursor,
    )


async def _list_changes(
    session: AsyncSession, *, lake_id: UUID, since_revision: int
) -> list[schemas.Hazard | HazardTombstone]:
    result = await session.execute(
        select(*HAZARD_COLUMNS)
        .where(Hazard.lake_id == lake_id, Hazard.revision > since_revision)
        .order_by(Hazard.revision)
        .limit(DELTA_PAGE_SIZE + 1)
    )
    hazards = schemas.Hazard.validate_rows(result)
    tombstones = await session.scalars(
        select(HazardTombstone)
        .where(HazardTombstone.lake_id == lake_id, HazardTombstone.revision > since_revision)
        .order_by(HazardTombstone.revision)
        .limit(DELTA_PAGE_SIZE + 1)
    )
    changes: list[schemas.Hazard | HazardTombstone] = [*hazards, *tombstones]
    return sorted(changes, key=lambda change: change.revision)
