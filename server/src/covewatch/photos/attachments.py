"""Attaches photos to records. A file is saved before the commit that refers to it, and deleted after the commit
that drops the reference, so a crash can leave an unused file but never a broken reference.
"""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from hashlib import sha256
from typing import BinaryIO, Generic, TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.errors import ApiError
from covewatch.photos.models import PhotoMixin
from covewatch.photos.processing import process_photo
from covewatch.photos.storage import PhotoStorage

READ_SIZE_BYTES = 64 * 1024

RowT = TypeVar("RowT", bound=PhotoMixin)


@dataclass(frozen=True, kw_only=True)
class PhotoAttachment(Generic[RowT]):
    """The photo of one row. Both of its writes are safe to replay."""

    session: AsyncSession
    storage: PhotoStorage
    # Loads and locks the row, or raises an `ApiError` if the user cannot change it.
    lock_row: Callable[[], Awaitable[RowT]]
    # Runs in the transaction that changes the photo.
    on_change: Callable[[RowT], Awaitable[None]]

    async def set_photo(self, upload: BinaryIO) -> RowT:
        checksum = await asyncio.to_thread(_compute_checksum, upload)
        row = await self.lock_row()
        if row.photo_checksum == checksum:
            return row

        # Release the lock and the connection during the image work. The row can change meanwhile, so check again.
        await self.session.commit()
        photo_id = await self.storage.save_photo(await process_photo(upload))
        try:
            row = await self.lock_row()
        except ApiError:
            await self.storage.delete_photo(photo_id)
            raise

        if row.photo_checksum == checksum:
            await self.storage.delete_photo(photo_id)
        else:
            await self._replace_photo(row, photo_id=photo_id, checksum=checksum)
        return row

    async def remove_photo(self) -> RowT:
        row = await self.lock_row()
        if row.photo_id is not None:
            await self._replace_photo(row, photo_id=None, checksum=None)
        return row

    async def _replace_photo(self, row: RowT, *, photo_id: UUID | None, checksum: str | None) -> None:
        previous_photo_id = row.photo_id
        row.photo_id = photo_id
        row.photo_checksum = checksum
        await self.on_change(row)
        await self.session.commit()
        if previous_photo_id is not None:
            await self.storage.delete_photo(previous_photo_id)


def _compute_checksum(upload: BinaryIO) -> str:
    digest = sha256()
    while chunk := upload.read(READ_SIZE_BYTES):
        digest.update(chunk)
    return digest.hexdigest()
