from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from covewatch.api.pagination import Page
from covewatch.api.schemas import NORMALIZED_TEXT, ApiModel
from covewatch.lakes.schemas import Position
from covewatch.species.schemas import FishSpecies, SpeciesIds

Vertex = Annotated[list[float], Field(min_length=2, max_length=2)]


class Polygon(ApiModel):
    """GeoJSON with one ring of [lng, lat] vertices. A request may omit the closing vertex."""

    type: Literal["Polygon"]
    coordinates: list[list[Vertex]] = Field(min_length=1, max_length=1)


class FishingZoneUpdate(ApiModel):
    name: Annotated[str, Field(min_length=1, max_length=60), NORMALIZED_TEXT]
    polygon: Polygon
    target_species_ids: SpeciesIds = Field(default_factory=list)
    notes: Annotated[str, Field(max_length=500), NORMALIZED_TEXT] = ""


class FishingZoneCreate(FishingZoneUpdate):
    client_id: UUID = Field(default_factory=uuid4, description="Becomes the `id`, so that a retry adds no duplicate.")


class FishingZone(ApiModel):
    id: UUID
    lake_id: UUID
    name: str
    polygon: Polygon
    center: Position = Field(description="A point inside `polygon`, for a label or the camera.")
    target_species: list[FishSpecies]
    notes: str


class FishingZonePage(Page[FishingZone]):
    pass
