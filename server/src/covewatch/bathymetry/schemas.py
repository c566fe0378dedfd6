from enum import StrEnum
from typing import Annotated

from pydantic import Field, StrictBool

from covewatch.api.schemas import ApiModel, Timestamp


class DepthBand(ApiModel):
    min_depth_ft: int
    max_depth_ft: Annotated[int | None, Field(description="Null for the band of all deeper water.")]
    opacity: Annotated[float, Field(description="Of the chart's `color`, over the map's water.")]


class DepthChart(ApiModel):
    version: Annotated[int, Field(description="Increases with each import.")]
    tile_url_template: Annotated[str, Field(description="Relative to the server, with {z}, {x} and {y}.")]
    min_zoom: int
    max_zoom: int
    source: str
    reference_level_ft: Annotated[float | None, Field(description="The lake level at which the depths apply.")]
    max_depth_ft: Annotated[float, Field(description="The greatest depth in the survey.")]
    surveyed_fraction: Annotated[float, Field(description="Share of the lake's area that is charted, from 0 to 1.")]
    imported_at: Timestamp
    is_published: bool
    color: Annotated[str, Field(description="Of the bands, as #RRGGBB.")]
    unsurveyed_color: Annotated[str, Field(description="Of the hatching on unsurveyed water, as #RRGGBB.")]
    bands: Annotated[list[DepthBand], Field(description="Shallowest first.")]


class DepthChartUpdate(ApiModel):
    is_published: StrictBool


class DepthCoverage(StrEnum):
    SURVEYED = "surveyed"
    UNSURVEYED = "unsurveyed"
    LAND = "land"


class ChartedDepth(ApiModel):
    """The depth range at `referenceLevelFt`. The other fields are null unless `coverage` is `surveyed`."""

    coverage: DepthCoverage
    min_depth_ft: int | None
    max_depth_ft: int | None
    reference_level_ft: Annotated[float | None, Field(description="Also null if the chart has none.")]


class DepthContour(ApiModel):
    depth_ft: int
    coordinates: Annotated[list[list[float]], Field(description="One line. Each vertex is [lng, lat].")]
