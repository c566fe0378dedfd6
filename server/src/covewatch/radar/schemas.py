from datetime import datetime

from pydantic import Field

from covewatch.api.pagination import Page
from covewatch.api.schemas import ApiModel, Attribution


class RadarFrame(ApiModel):
    id: str
    time: datetime
    tile_url_template: str = Field(description="Server-relative, with `{z}`, `{x}` and `{y}`.")


class RadarLegendStop(ApiModel):
    color: str = Field(description="#RRGGBB")
    precipitation_mm_per_hour: float


class RadarFramePage(Page[RadarFrame]):
    """Oldest frame first."""

    stale_at: datetime = Field(description="From this time the newest frame is too old to show as the current radar.")
    legend: list[RadarLegendStop] = Field(description="Lightest rain first.")
    attribution: Attribution
