from typing import Annotated
from uuid import UUID

from pydantic import Field

from covewatch.api.pagination import Page
from covewatch.api.schemas import NORMALIZED_TEXT, UNIQUE_ITEMS, ApiModel

SpeciesIds = Annotated[list[UUID], Field(max_length=200), UNIQUE_ITEMS]
SpeciesName = Annotated[str, Field(min_length=1, max_length=80), NORMALIZED_TEXT]


class FishSpecies(ApiModel):
    id: UUID
    common_name: str
    scientific_name: str


class FishSpeciesPage(Page[FishSpecies]):
    pass
