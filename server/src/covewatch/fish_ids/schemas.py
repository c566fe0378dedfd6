from datetime import datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, computed_field

from covewatch.api.pagination import Page
from covewatch.api.schemas import ApiModel
from covewatch.photos.schemas import build_photo_url
from covewatch.photos.storage import PhotoSize


class FishIdCreate(ApiModel):
    file: UploadFile = Field(description="A JPEG or PNG.")
    client_id: UUID = Field(description="One for each photo. A retry sends the same one.")
    lake_id: UUID | None = Field(default=None, description="The model receives this lake's known fish as context.")


class SpeciesCandidate(ApiModel):
    species: str = Field(description="The common name, spelled as in the catalogue if the species is in it.")
    scientific_name: str
    confidence: float = Field(description="The model's own estimate, from 0 to 1.")


class FishId(SpeciesCandidate):
    id: UUID = Field(description="The `clientId` of the request.")
    lake_id: UUID | None
    alternatives: list[SpeciesCandidate] = Field(description="Up to 3, most likely first.")
    created_at: datetime
    photo_id: UUID = Field(exclude=True)

    @computed_field(description="The UTC month whose quota it used, as YYYY-MM.")
    def month(self) -> str:
        return f"{self.created_at:%Y-%m}"

    @computed_field
    def photo_url(self) -> str:
        return build_photo_url(f"/fish-ids/{self.id}", photo_id=self.photo_id, size=PhotoSize.FULL)

    @computed_field
    def thumbnail_url(self) -> str:
        return build_photo_url(f"/fish-ids/{self.id}", photo_id=self.photo_id, size=PhotoSize.THUMBNAIL)


class FishIdPage(Page[FishId]):
    pass


class FishIdQuota(ApiModel):
    is_pro: bool
    limit: int
    used: int = Field(description="Can exceed `limit` after Pro lapses.")
    remaining: int
    resets_at: datetime = Field(description="The start of the next UTC month.")
