"""Photo files under `DATA_DIRECTORY`. A file is written once, before any row refers to it, and never changes."""

import asyncio
import os
import re
from collections.abc import Mapping, Sequence
from contextlib import suppress
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from covewatch.photos.errors import PhotoNotFoundError

FILE_NAME_PATTERN = re.compile(r"(?P<photo_id>[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})-\w+\.jpg")


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoStorage:
    def __init__(self, data_directory: Path) -> None:
        self._root_directory = data_directory / "photos"

    async def save_photo(self, jpegs_by_size: Mapping[PhotoSize, bytes]) -> UUID:
        photo_id = uuid4()
        for size, jpeg in jpegs_by_size.items():
            path = self._get_path(photo_id, size)
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            async with aiofiles.open(path, "xb") as file:
                await file.write(jpeg)
                await file.flush()
                # The phone deletes its copy after the response, so the data must survive a power failure.
                await asyncio.to_thread(os.fsync, file.fileno())
        return photo_id

    async def copy_photo(self, photo_id: UUID) -> UUID:
        return await self.save_photo({size: await self.read_photo(photo_id, size) for size in PhotoSize})

    async def read_photo(self, photo_id: UUID, size: PhotoSize) -> bytes:
        try:
            async with aiofiles.open(self._get_path(photo_id, size), "rb") as file:
                return await file.read()
        except FileNotFoundError as error:
            raise PhotoNotFoundError from error

    async def delete_photo(self, photo_id: UUID) -> None:
        await self.delete_photos([photo_id])

    async def delete_photos(self, photo_ids: Sequence[UUID]) -> None:
        """Call this only after the transaction that removed the references has committed."""
        await asyncio.to_thread(self._delete_files, photo_ids)

    async def list_photo_ids(self, *, first_digit: str, saved_before: datetime) -> set[UUID]:
        """Return the stored ids that start with the hex digit `first_digit`."""
        return await asyncio.to_thread(self._scan_files, first_digit, saved_before)

    def _scan_files(self, first_digit: str, saved_before: datetime) -> set[UUID]:
        photo_ids = set()
        for path in self._root_directory.glob(f"{first_digit}?/*.jpg"):
            # A request can delete the file during the scan.
            with suppress(FileNotFoundError):
                name_match = FILE_NAME_PATTERN.fullmatch(path.name)
                if name_match and path.stat().st_mtime < saved_before.timestamp():
                    photo_ids.add(UUID(name_match["photo_id"]))
        return photo_ids

    def _delete_files(self, photo_ids: Sequence[UUID]) -> None:
        for photo_id in photo_ids:
            for size in PhotoSize:
                self._get_path(photo_id, size).unlink(missing_ok=True)

    def _get_path(self, photo_id: UUID, size: PhotoSize) -> Path:
        return self._root_directory / photo_id.hex[:2] / f"{photo_id}-{size}.jpg"
