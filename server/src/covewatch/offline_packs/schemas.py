from datetime import datetime
from uuid import UUID

from pydantic import Field

from covewatch.api.schemas import ApiModel
from covewatch.bathymetry.schemas import DepthChart, DepthContour
from covewatch.fishing.schemas import LakeClarity, LakeFishing
from covewatch.hazards.schemas import HazardDelta
from covewatch.lakes.schemas import Lake, LakeBoundary
from covewatch.levels.schemas import LakeLevels
from covewatch.marinas.schemas import MarinaPage
from covewatch.weather.schemas import Forecast
from covewatch.zones.schemas import FishingZonePage

# Increment when a released app can no longer read the manifest or the data document.
PACK_FORMAT_VERSION = 1


class OfflinePackTile(ApiModel):
    z: int
    x: int
    y: int


class OfflinePackTileSet(ApiModel):
    tile_url_template: str = Field(description="The chart's. Saved tiles stay valid while it is unchanged.")
    min_zoom: int
    max_zoom: int = Field(description="Draw the contour lines above this zoom.")
    tiles: list[OfflinePackTile] = Field(description="Every tile with water, lowest zoom first. At most 2,000.")


class OfflinePackManifest(ApiModel):
    format_version: int = Field(description="1. A client must refuse a version that it does not know.")
    lake_id: UUID
    chart_version: int = Field(description="0 without a depth chart. Pass it when requesting the data document.")
    estimated_size_bytes: int = Field(description="Of the data document and all tiles, as saved.")
    estimated_data_size_bytes: int = Field(description="Of the data document alone.")
    tile_set: OfflinePackTileSet | None = Field(description="`null` without a depth chart.")


class OfflinePackBase(ApiModel):
    """The parts of the data document that are built in memory."""

    format_version: int
    assembled_at: datetime
    lake: Lake
    boundary: LakeBoundary
    marinas: MarinaPage
    levels: LakeLevels
    clarity: LakeClarity
    forecast: Forecast | None = Field(description="`null` during an outage without a cached forecast.")
    fishing: LakeFishing
    zones: FishingZonePage
    depth_chart: DepthChart | None
    contours: list[DepthContour] = Field(description="Shallowest first, with at most 20,000 vertices in all.")


class OfflinePackData(OfflinePackBase):
    """The responses of a lake's routes for a Pro user. It holds nothing that is specific to one user."""

    hazards: HazardDelta = Field(description="Every change since revision 0, as one page.")
