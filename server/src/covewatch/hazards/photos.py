"""Attaches photos to hazards. A file is saved before the commit that refers to it, and deleted after the commit
that drops the reference, so a crash can leave an unused file but never a broken reference.
"""

import asyncio
from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.errors import ApiError
from covewatch.hazards.access import lock_own_hazard
from covewatch.hazards.models import Hazard
from covewatch.hazards.revisions import record_hazard_change
from covewatch.photos.processing import process_photo
from covewatch.photos.storage import PhotoStorage


async def attach_photo(
    session: AsyncSession, *, storage: PhotoStorage, hazard_id: UUID, author_id: UUID, upload: bytes, now: datetime
) -> Hazard:
    checksum = (await asyncio.to_thread(sha256, upload)).hexdigest()
    hazard = await lock_own_hazard(session, hazard_id=hazard_id, author_id=author_id)
    if hazard.photo_checksum == checksum:
        return hazard

    # Release the lock and the connection during the image work. The hazard can change meanwhile, so check again.
    await session.commit()
    photo_id = await storage.save_photo(await process_photo(upload))
    try:
        hazard = await lock_own_hazard(session, hazard_id=hazard_id, author_id=author_id)
    except ApiError:
        await storage.delete_photo(photo_id)
        raise

    if hazard.photo_checksum == checksum:
        await storage.delete_photo(photo_id)
    else:
        await _replace_photo(session, storage=storage, hazard=hazard, photo_id=photo_id, checksum=checksum, now=now)
    return hazard


async def remove_photo(
    session: AsyncSession, *, storage: PhotoStorage, hazard_id: UUID, author_id: UUID, now: datetime
) -> Hazard:
    hazard = await lock_own_hazard(session, hazard_id=hazard_id, author_id=author_id)
    if hazard.photo_id is not None:
        await _replace_photo(session, storage=storage, hazard=hazard, photo_id=None, checksum=None, now=now)
    return hazard


async def _replace_photo(
    session: AsyncSession,
    *,
    storage: PhotoStorage,
    hazard: Hazard,
    photo_id: UUID | None,
    checksum: str | None,
    now: datetime,
) -> None:
    previous_photo_id = hazard.photo_id
    hazard.photo_id = photo_id
    hazard.photo_checksum = checksum
    await record_hazard_change(session, hazard=hazard, now=now)
    await session.commit()
    if previous_photo_id is not None:
        await storage.delete_photo(previous_photo_id)
