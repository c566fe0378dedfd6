from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from covewatch.api.schemas import NORMALIZED_TEXT, UNIQUE_ITEMS, ApiModel, Attribution, LocalTime, LocalTimeRange
from covewatch.fishing.models import WaterClarity
from covewatch.fishing.rules import FishingRating, PressureTrend, SunEventKind, WindStrength
from covewatch.species.schemas import FishSpecies, SpeciesIds
from covewatch.weather.schemas import WeatherCaution

Approach = Annotated[str, Field(min_length=1, max_length=280), NORMALIZED_TEXT]
Bait = Annotated[str, Field(min_length=1, max_length=80), NORMALIZED_TEXT]


class FishingGuideUpdate(ApiModel):
    species_ids: SpeciesIds | SkipJsonSchema[None] = None
    approaches: Annotated[list[Approach], Field(max_length=30), UNIQUE_ITEMS] | SkipJsonSchema[None] = None
    baits: Annotated[list[Bait], Field(max_length=30), UNIQUE_ITEMS] | SkipJsonSchema[None] = None
    clarity: WaterClarity | None = None


class LakeClarity(ApiModel):
    """Both fields are `null` while the lake has no clarity reading."""

    clarity: WaterClarity | None
    clarity_updated_at: LocalTime | None


class FishingGuide(LakeClarity):
    species: list[FishSpecies] = Field(description="In the moderator's order.")
    approaches: list[str]
    baits: list[str]


class BaseFactor(ApiModel):
    points: int = Field(description="0 if the condition is not met or its value is unknown.")


class PressureFactor(BaseFactor):
    kind: Literal["pressure"]
    trend: PressureTrend | None
    change_hpa: float | None = Field(description="Over the previous 3 hours.")


class WindFactor(BaseFactor):
    kind: Literal["wind"]
    strength: WindStrength | None
    wind_speed_mps: float | None


class SunFactor(BaseFactor):
    kind: Literal["sun"]
    event: SunEventKind | None = Field(description="The event within 60 minutes of the hour's start.")


class CloudFactor(BaseFactor):
    kind: Literal["cloud"]
    cloud_cover_percent: float | None


class ClarityFactor(BaseFactor):
    kind: Literal["clarity"]
    clarity: WaterClarity | None


FishingFactor = Annotated[
    PressureFactor | WindFactor | SunFactor | CloudFactor | ClarityFactor, Field(discriminator="kind")
]


class FishingHour(ApiModel):
    """The 60 minutes from `start`."""

    start: LocalTime
    is_day: bool | None
    score: int = Field(description="The sum of the factors' points, from 0 to 100.")
    rating: FishingRating
    factors: list[FishingFactor] = Field(description="One of each kind, most points first.")


class FishingWindow(LocalTimeRange):
    """A run of hours that are rated good or better."""

    score: int = Field(description="The mean of its hours, rounded down.")
    rating: FishingRating


class FishingOutlook(ApiModel):
    fetched_at: LocalTime
    is_fallback: bool = Field(description="The provider is unavailable, and this is from the last forecast it gave.")
    hours: list[FishingHour] = Field(
        description="From the current hour: 24 hours, or with Pro today and six more days."
    )
    windows: list[FishingWindow] = Field(description="Within `hours`, earliest first.")
    cautions: list[WeatherCaution] = Field(description="Most important first: show the first one that is current.")
    attribution: Attribution


class LakeFishing(ApiModel):
    lake_id: UUID
    guide: FishingGuide | None = Field(description="`null` on an unsupported lake.")
    outlook: FishingOutlook | None = Field(description="`null` on an unsupported lake, and when there is no forecast.")
