from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic.json_schema import SkipJsonSchema

from covewatch.api.pagination import Page
from covewatch.api.schemas import NORMALIZED_TEXT, ApiModel, Latitude, Longitude, Timestamp
from covewatch.catches.rules import MAX_LENGTH_IN, MAX_NOTE_LENGTH, MAX_WEIGHT_LB
from covewatch.photos.schemas import RecordWithPhoto
from covewatch.species.schemas import SpeciesName

Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), NORMALIZED_TEXT]


class OptionalCatchFields(ApiModel):
    length_in: Annotated[float, Field(ge=0, le=MAX_LENGTH_IN, strict=True)] | None = None
    weight_lb: Annotated[float, Field(ge=0, le=MAX_WEIGHT_LB, strict=True)] | None = None
    lake_id: UUID | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    note: Annotated[Note | None, AfterValidator(lambda note: note or None)] = None


class CatchCreate(OptionalCatchFields):
    client_id: UUID
    species_name: SpeciesName
    caught_at: Timestamp
    fish_id_id: UUID | None = Field(default=None, description="The catch gets a copy of this fish ID's photo.")


class CatchUpdate(OptionalCatchFields):
    """An omitted field keeps its value, and `null` clears it."""

    species_name: SpeciesName | SkipJsonSchema[None] = None
    caught_at: Timestamp | SkipJsonSchema[None] = None


class Catch(RecordWithPhoto):
    """`id` is the `clientId` of the catch. The photo URLs need the owner's token."""

    collection_path = "/catches"

    species_name: str
    length_in: float | None
    weight_lb: float | None
    lake_id: UUID | None
    lake_name: str | None
    lat: float | None
    lng: float | None
    caught_at: datetime
    note: str | None
    created_at: datetime
    updated_at: datetime


class CatchPage(Page[Catch]):
    version: str = Field(description="The summary's `version`. Store that of the first page with the loaded log.")


class CatchSummary(ApiModel):
    count: int = Field(description="Can exceed `limit` after Pro lapses.")
    limit: int | None = Field(description="`null` with Pro.")
    version: str = Field(description="Changes with every change to the user's catches. Compare it only for equality.")
