from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field
from pydantic.json_schema import SkipJsonSchema

from covewatch.api.pagination import Page
from covewatch.api.schemas import NORMALIZED_TEXT, ApiModel, Latitude, Longitude, Timestamp
from covewatch.hazards.models import HazardStatus, VoteKind
from covewatch.hazards.rules import MAX_DEPTH_FT, MAX_NOTE_LENGTH, MIN_DEPTH_FT
from covewatch.hazards.types import HazardType
from covewatch.photos.schemas import RecordWithPhoto

Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), NORMALIZED_TEXT]
DepthFt = Annotated[float, Field(ge=MIN_DEPTH_FT, le=MAX_DEPTH_FT, description="Negative above the surface.")]


class HazardCreate(ApiModel):
    client_id: UUID
    type: HazardType
    lat: Latitude
    lng: Longitude
    note: Note | None = None
    depth_ft: DepthFt | None = None
    observed_at: Timestamp | None = None


class HazardUpdate(ApiModel):
    """An omitted field keeps its value. `null` clears `note` and `depthFt`."""

    type: HazardType | SkipJsonSchema[None] = None
    lat: Latitude | SkipJsonSchema[None] = None
    lng: Longitude | SkipJsonSchema[None] = None
    note: Note | None = None
    depth_ft: DepthFt | None = None
    edited_at: Timestamp | None = Field(
        default=None,
        description="When the user made the edit, which dates a changed depth. Capped at the server's time.",
    )


class VoteCreate(ApiModel):
    kind: VoteKind
    observed_at: Timestamp | None = Field(default=None, description="When the user voted. Capped at the server's time.")


class Hazard(RecordWithPhoto):
    collection_path = "/hazards"

    lake_id: UUID
    author_id: UUID | None
    type: HazardType
    lat: float
    lng: float
    note: str | None
    depth_ft: float | None
    level_ft_at_report: float | None = Field(description="The lake level nearest to `observedAt`, within 24 hours.")
    level_ft_at_depth: float | None = Field(
        description="The lake level when `depthFt` was reported or last changed. Estimate today's depth from this one."
    )
    status: HazardStatus
    confirm_count: int
    gone_count: int
    flag_count: int
    source: str | None
    observed_at: datetime
    last_confirmed_at: datetime | None
    created_at: datetime
    updated_at: datetime
    revision: int

    @computed_field
    def client_id(self) -> UUID:
        return self.id


class OwnHazard(Hazard):
    lake_name: str


class OwnHazardPage(Page[OwnHazard]):
    pass


class HazardDetail(Hazard):
    lake_name: str
    author_name: str | None
    my_votes: list[VoteKind]


class VoteResult(ApiModel):
    hazard: HazardDetail | None = Field(description="`null` while the hazard is hidden.")


class HazardDelta(Page[Hazard]):
    removed_ids: list[UUID] = Field(description="Hazards that were hidden, deleted or moved to another lake.")
    revision: int = Field(description="The revision up to which this page is complete.")
    sync_epoch: str = Field(description="Revisions are comparable only within one epoch.")
