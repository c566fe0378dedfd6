"""Per-lake revisions, which order hazard changes for delta sync.

Reserving a revision locks the lake's row until the transaction ends, so revisions commit in ascending order.
To avoid deadlocks, lock rows in this order: user, existing hazards, lakes; and each kind by ascending id.
"""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.events.notifications import notify_revision
from covewatch.hazards.models import Hazard, HazardTombstone
from covewatch.lakes.models import Lake


async def reserve_revisions(session: AsyncSession, *, lake_id: UUID, count: int) -> range:
    """Return `count` new revisions of a lake, one for each changed row, and notify its subscribers on commit."""
    result = await session.execute(
        update(Lake)
        .where(Lake.id == lake_id)
        .values(hazard_revision=Lake.hazard_revision + count)
        .returning(Lake.hazard_revision)
    )
    last_revision = result.scalar_one()
    await notify_revision(session, lake_id=lake_id, revision=last_revision)
    return range(last_revision - count + 1, last_revision + 1)


async def reserve_revision(session: AsyncSession, *, lake_id: UUID) -> int:
    (revision,) = await reserve_revisions(session, lake_id=lake_id, count=1)
    return revision


async def record_hazard_changes(session: AsyncSession, *, hazards: Iterable[Hazard], now: datetime) -> None:
    """Write new or changed `hazards`, each with a new revision of its lake."""
    hazards_by_lake_id = defaultdict(list)
    for hazard in hazards:
        hazards_by_lake_id[hazard.lake_id].append(hazard)
    for lake_id, lake_hazards in sorted(hazards_by_lake_id.items()):
        # Without autoflush, a hazard's changes and its revision are written in one UPDATE.
        with session.no_autoflush:
            revisions = await reserve_revisions(session, lake_id=lake_id, count=len(lake_hazards))
        for hazard, revision in zip(lake_hazards, revisions, strict=True):
            hazard.revision = revision
            hazard.updated_at = now
        session.add_all(lake_hazards)
    await session.flush()


async def record_hazard_change(session: AsyncSession, *, hazard: Hazard, now: datetime) -> None:
    await record_hazard_changes(session, hazards=[hazard], now=now)


async def record_hazard_move(session: AsyncSession, *, hazard: Hazard, new_lake_id: UUID, now: datetime) -> None:
    old_lake_id = hazard.lake_id
    revisions = {
        lake_id: await reserve_revision(session, lake_id=lake_id) for lake_id in sorted([old_lake_id, new_lake_id])
    }
    await session.execute(delete(HazardTombstone).filter_by(hazard_id=hazard.id, lake_id=new_lake_id))
    session.add(HazardTombstone(hazard_id=hazard.id, lake_id=old_lake_id, revision=revisions[old_lake_id]))
    hazard.lake_id = new_lake_id
    hazard.revision = revisions[new_lake_id]
    hazard.updated_at = now
    await session.flush()


async def record_hazard_deletion(session: AsyncSession, *, hazard: Hazard) -> None:
    revision = await reserve_revision(session, lake_id=hazard.lake_id)
    session.add(HazardTombstone(hazard_id=hazard.id, lake_id=hazard.lake_id, revision=revision))
