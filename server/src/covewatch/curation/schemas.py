from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from covewatch.api.schemas import NORMALIZED_TEXT, UNIQUE_ITEMS, ApiModel, Latitude, Longitude
from covewatch.bathymetry.schemas import DepthChart
from covewatch.fishing.schemas import FishingGuide, FishingGuideUpdate
from covewatch.levels.schemas import Gauge, LevelFt, LevelReading
from covewatch.marinas.schemas import MarinaSummary
from covewatch.zones.schemas import FishingZone

Name = Annotated[str, Field(min_length=1, max_length=100), NORMALIZED_TEXT]
MarinaService = Annotated[str, Field(min_length=1, max_length=60), NORMALIZED_TEXT]


class LakeCurationUpdate(FishingGuideUpdate):
    """An omitted field keeps its value. A list replaces the stored one. `null` clears `normalPoolFt` and `clarity`."""

    name: Name | SkipJsonSchema[None] = None
    region: Name | SkipJsonSchema[None] = None
    supported: bool | SkipJsonSchema[None] = None
    normal_pool_ft: LevelFt | None = None


class MarinaFields(ApiModel):
    name: Name
    lat: Latitude
    lng: Longitude
    services: Annotated[list[MarinaService], Field(max_length=30), UNIQUE_ITEMS]


class MarinaCreate(MarinaFields):
    client_id: UUID = Field(default_factory=uuid4, description="Becomes the `id`, so that a retry adds no duplicate.")


class LakeCuration(FishingGuide):
    """Everything that a moderator can edit, whether or not the lake is supported."""

    lake_id: UUID
    name: str
    region: str
    supported: bool
    normal_pool_ft: float | None
    gauge: Gauge | None
    latest_level: LevelReading | None
    depth_chart: DepthChart | None = Field(description="Also if it is withdrawn.")
    marinas: list[MarinaSummary]
    zones: list[FishingZone]


class GaugeTestOutcome(StrEnum):
    OK = "ok"
    SEVERAL_SERIES = "several_series"
    NO_READINGS = "no_readings"


class GaugeSeries(ApiModel):
    time_series_id: str
    latest: LevelReading


class GaugeTest(ApiModel):
    """Each level includes the request's `datumOffsetFt`."""

    outcome: GaugeTestOutcome
    latest: LevelReading | None = Field(description="`null` unless the outcome is `ok`.")
    series: list[GaugeSeries] = Field(description="The series to choose from. Empty if there is no choice to make.")
    message: str | None = Field(description="What is wrong, fit to show a moderator. `null` if the outcome is `ok`.")
