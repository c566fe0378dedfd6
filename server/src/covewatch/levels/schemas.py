from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from covewatch.api.schemas import NORMALIZED_TEXT, ApiModel, LocalTime, Timestamp
from covewatch.levels.rules import MAX_LEVEL_FT, MIN_LEVEL_FT

LevelFt = Annotated[float, Field(ge=MIN_LEVEL_FT, le=MAX_LEVEL_FT)]


class GaugeUpdate(ApiModel):
    site_id: Annotated[
        str, Field(pattern="^[A-Z0-9]{2,10}-[A-Za-z0-9]{1,30}$", description="As in USGS-10337000."), NORMALIZED_TEXT
    ]
    parameter_code: Annotated[str, Field(pattern="^[0-9]{5}$", description="As in 62614."), NORMALIZED_TEXT]
    time_series_id: Annotated[str, Field(pattern="^[A-Za-z0-9-]{1,64}$"), NORMALIZED_TEXT] | None = None
    datum_offset_ft: float = Field(
        default=0, ge=-MAX_LEVEL_FT, le=MAX_LEVEL_FT, description="Added to a value to reach the normal pool's datum."
    )


class LevelReadingCreate(ApiModel):
    level_ft: LevelFt
    source: Annotated[str, Field(min_length=2, max_length=60, description="Who measured it."), NORMALIZED_TEXT]
    read_at: Timestamp | None = None


class Gauge(ApiModel):
    site_id: str
    parameter_code: str
    time_series_id: str | None
    datum_offset_ft: float
    ingested_at: datetime | None
    ingestion_error: str | None = Field(description="Why the last ingestion failed, fit to show a moderator.")


class LevelPoint(ApiModel):
    read_at: LocalTime
    level_ft: float


class LevelReading(LevelPoint):
    stale_at: datetime = Field(description="After this time the reading may be out of date.")
    difference_from_normal_pool_ft: float | None = Field(description="Negative below normal pool.")
    source: str
    is_manual: bool
    is_provisional: bool
    qualifier_labels: list[str]


class LakeLevels(ApiModel):
    lake_id: UUID
    has_gauge: bool
    normal_pool_ft: float | None
    latest: LevelReading | None
    series: list[LevelPoint] = Field(description="The last reading of every 6 hours for 30 days, oldest first.")
