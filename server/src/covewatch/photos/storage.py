"""Photo files under `DATA_DIRECTORY`. A file is written once, before any row refers to it, and never changes."""

import asyncio
import os
from collections.abc import Mapping
from contextlib import suppress
from enum import StrEnum
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from covewatch.photos.errors import PhotoNotFoundError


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

    async def read_photo(self, photo_id: UUID, size: PhotoSize) -> bytes:
        try:
            async with aiofiles.open(self._get_path(photo_id, size), "rb") as file:
                return await file.read()
        except FileNotFoundError as error:
            raise PhotoNotFoundError from error

    async def delete_photo(self, photo_id: UUID) -> None:
        """Call this only after the transaction that removed the reference has committed."""
        for size in PhotoSize:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(self._get_path(photo_id, size))

    def _get_path(self, photo_id: UUID, size: PhotoSize) -> Path:
        return self._root_directory / photo_id.hex[:2] / f"{photo_id}-{size}.jpg"
