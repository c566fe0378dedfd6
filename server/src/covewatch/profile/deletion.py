from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.accounts.models import User
from covewatch.accounts.service import lock_user
from covewatch.catches.models import Catch
from covewatch.fish_ids.models import FishId
from covewatch.hazards.service import anonymize_hazards
from covewatch.photos.storage import PhotoStorage


async def delete_account(session: AsyncSession, *, storage: PhotoStorage, user_id: UUID, now: datetime) -> None:
    """Foreign keys delete private rows and anonymize votes, flags and fuel reports. Synced rows need a step here."""
    await lock_user(session, user_id=user_id)
    await anonymize_hazards(session, author_id=user_id, now=now)
    photo_ids = await _list_private_photo_ids(session, user_id)
    await session.execute(delete(User).filter_by(id=user_id))
    await session.commit()
    await storage.delete_photos(photo_ids)


async def _list_private_photo_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    catch_photo_ids = await session.scalars(select(Catch.photo_id).filter_by(user_id=user_id))
    fish_id_photo_ids = await session.scalars(select(FishId.photo_id).filter_by(user_id=user_id))
    return [photo_id for photo_id in (*catch_photo_ids, *fish_id_photo_ids) if photo_id is not None]
