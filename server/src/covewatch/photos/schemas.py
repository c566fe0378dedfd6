from typing import ClassVar
from uuid import UUID

from pydantic import Field, computed_field

from covewatch.api.schemas import API_PREFIX, ApiModel
from covewatch.photos.storage import PhotoSize


def build_photo_url(record_path: str, *, photo_id: UUID, size: PhotoSize) -> str:
    return f"{API_PREFIX}{record_path}/photo?size={size}&version={photo_id}"


class RecordWithPhoto(ApiModel):
    """A response whose optional photo is served at `{collection_path}/{id}/photo`."""

    collection_path: ClassVar[str]

    id: UUID
    photo_id: UUID | None = Field(exclude=True)

    @computed_field
    def photo_url(self) -> str | None:
        return self._build_url(self.photo_id, PhotoSize.FULL) if self.photo_id else None

    @computed_field
    def thumbnail_url(self) -> str | None:
        return self._build_url(self.photo_id, PhotoSize.THUMBNAIL) if self.photo_id else None

    def _build_url(self, photo_id: UUID, size: PhotoSize) -> str:
        return build_photo_url(f"{self.collection_path}/{self.id}", photo_id=photo_id, size=size)
