"""Per-lake revisions, which order hazard changes for delta sync.

Reserving a revision locks the lake's row until the transaction ends, so revisions commit in ascending order.
To avoid deadlocks, lock rows in this order: user, existing hazards, lakes; and each kind by ascending id.
"""

import itertools
from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ColumnElement, TableValuedAlias, Uuid, delete, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.events.notifications import notify_revisions
from covewatch.hazards.models import Hazard, HazardTombstone
from covewatch.lakes.models import Lake


async def reserve_revision(session: AsyncSession, *, lake_id: UUID) -> int:
    (revision,) = await reserve_revisions(session, lake_ids=[lake_id])
    return revision


async def update_hazards(
    session: AsyncSession, *, condition: ColumnElement[bool], values: Mapping[str, object], now: datetime
) -> None:
    """Set `values` and a new revision on each hazard that matches `condition`, in a fixed number of statements."""
    statement = select(Hazard.id, Hazard.lake_id).where(condition).order_by(Hazard.id)
    rows = (await session.execute(statement.with_for_update(key_share=True, of=Hazard))).all()
    if not rows:
        return
    revisions = await reserve_revisions(session, lake_ids=[row.lake_id for row in rows])
    changes = _build_table([row.id for row in rows], revisions, column_name="revision")
    await session.execute(
        update(Hazard)
        .where(Hazard.id == changes.c.id)
        .values(revision=changes.c.revision, updated_at=now, **values)
        .execution_options(synchronize_session=False)
    )


async def record_hazard_changes(session: AsyncSession, *, hazards: Sequence[Hazard], now: datetime) -> None:
    """Write new or changed `hazards`, each with a new revision of its lake."""
    # Without autoflush, a hazard's changes and its revision are written in one UPDATE.
    with session.no_autoflush:
        revisions = await reserve_revisions(session, lake_ids=[hazard.lake_id for hazard in hazards])
    for hazard, revision in zip(hazards, revisions, strict=True):
        hazard.revision = revision
        hazard.updated_at = now
    session.add_all(hazards)
    await session.flush()


async def record_hazard_change(session: AsyncSession, *, hazard: Hazard, now: datetime) -> None:
    await record_hazard_changes(session, hazards=[hazard], now=now)


async def record_hazard_move(session: AsyncSession, *, hazard: Hazard, new_lake_id: UUID, now: datetime) -> None:
    old_lake_id = hazard.lake_id
    old_lake_revision, new_lake_revision = await reserve_revisions(session, lake_ids=[old_lake_id, new_lake_id])
    await session.execute(delete(HazardTombstone).filter_by(hazard_id=hazard.id, lake_id=new_lake_id))
    session.add(HazardTombstone(hazard_id=hazard.id, lake_id=old_lake_id, revision=old_lake_revision))
    hazard.lake_id = new_lake_id
    hazard.revision = new_lake_revision
    hazard.updated_at = now
    await session.flush()


async def record_hazard_deletion(session: AsyncSession, *, hazard: Hazard) -> None:
    revision = await reserve_revision(session, lake_id=hazard.lake_id)
    session.add(HazardTombstone(hazard_id=hazard.id, lake_id=hazard.lake_id, revision=revision))


async def reserve_revisions(session: AsyncSession, *, lake_ids: Sequence[UUID]) -> list[int]:
    """Return a new revision for each item of `lake_ids`, and notify the lakes' subscribers on commit."""
    counts_by_lake_id = Counter(lake_ids)
    counts = _build_table(list(counts_by_lake_id), list(counts_by_lake_id.values()), column_name="row_count")
    if len(counts_by_lake_id) > 1:
        # An UPDATE locks its rows in no defined order.
        statement = select(Lake.id).where(Lake.id == counts.c.id).order_by(Lake.id)
        await session.execute(statement.with_for_update(key_share=True, of=Lake))
    result = await session.execute(
        update(Lake)
        .where(Lake.id == counts.c.id)
        .values(hazard_revision=Lake.hazard_revision + counts.c.row_count)
        .returning(Lake.id, Lake.hazard_revision)
        .execution_options(synchronize_session=False)
    )
    last_revisions_by_lake_id = {row.id: row.hazard_revision for row in result}
    await notify_revisions(session, revisions_by_lake_id=last_revisions_by_lake_id)
    counters_by_lake_id = {
        lake_id: itertools.count(last_revision - counts_by_lake_id[lake_id] + 1)
        for lake_id, last_revision in last_revisions_by_lake_id.items()
    }
    return [next(counters_by_lake_id[lake_id]) for lake_id in lake_ids]


def _build_table(ids: list[UUID], integers: list[int], *, column_name: str) -> TableValuedAlias:
    """Return a table with the columns `id` and `column_name`. It takes two parameters for any number of rows."""
    rows = func.unnest(literal(ids, ARRAY(Uuid)), literal(integers, ARRAY(BigInteger)))
    return rows.table_valued("id", column_name).render_derived()
