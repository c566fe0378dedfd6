"""Deletes the photo files that a crash left without a row."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Text, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.catches.models import Catch
from covewatch.fish_ids.models import FishId
from covewatch.hazards.models import Hazard
from covewatch.photos.storage import PhotoStorage

logger = logging.getLogger(__name__)

PHOTO_ID_COLUMNS = (Catch.photo_id, FishId.photo_id, Hazard.photo_id)
# A file is saved before the commit that refers to it, so a new one can be unreferenced and still in use.
MIN_ORPHAN_AGE = timedelta(hours=24)
# A crash leaves a few. More suggest that DATABASE_URL names another database or an old backup.
MAX_ORPHAN_COUNT = 1000
MAX_ORPHAN_FRACTION = 0.5


async def delete_orphaned_photos(
    session: AsyncSession, *, storage: PhotoStorage, now: datetime, ignores_limits: bool = False
) -> int:
    """Commits `session`. Return the number of photos that were deleted."""
    orphan_ids: list[UUID] = []
    photo_count = 0
    # A sixteenth of the ids is in memory at a time.
    for first_digit in "0123456789abcdef":
        if stored_ids := await storage.list_photo_ids(first_digit=first_digit, saved_before=now - MIN_ORPHAN_AGE):
            photo_count += len(stored_ids)
            orphan_ids += stored_ids - await _load_referenced_ids(session, first_digit)

    if not ignores_limits and len(orphan_ids) > min(MAX_ORPHAN_COUNT, photo_count * MAX_ORPHAN_FRACTION):
        logger.error(
            "Kept %d of %d photos that no row refers to. If DATABASE_URL and DATA_DIRECTORY belong together, "
            "run: covewatch delete-orphaned-photos",
            len(orphan_ids),
            photo_count,
        )
        return 0
    await storage.delete_photos(orphan_ids)
    return len(orphan_ids)


async def _load_referenced_ids(session: AsyncSession, first_digit: str) -> set[UUID | None]:
    selects = [select(column).where(column.cast(Text).startswith(first_digit)) for column in PHOTO_ID_COLUMNS]
    photo_ids = set(await session.scalars(union_all(*selects)))
    # Release the connection during the next scan of the disk.
    await session.commit()
    return photo_ids
