from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from covewatch.api.pagination import Page
from covewatch.api.schemas import ApiModel, Latitude, Longitude


class Position(ApiModel):
    lat: Latitude
    lng: Longitude


class Bounds(ApiModel):
    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude


class Lake(ApiModel):
    id: UUID
    name: str
    region: str
    time_zone: Annotated[str, Field(description="IANA time zone name.")]
    centroid: Annotated[Position, Field(description="Always on the water.")]
    bounds: Bounds
    area_acres: float
    supported: bool
    normal_pool_ft: float | None
    bathymetry_tile_url: Annotated[
        str | None, Field(description="The chart's `tileUrlTemplate`, if it is published and the lake is supported.")
    ]
    tile_pack_size_mb: Annotated[float, Field(description="Estimated size of an offline pack's tiles. 0 without any.")]
    boundary_version: Annotated[int, Field(description="Changes when an import changes the shoreline.")]
    source: Annotated[str | None, Field(description="Credit for the shoreline.")]


class LakePage(Page[Lake]):
    pass


class MultiPolygon(ApiModel):
    """GeoJSON: each polygon is its exterior ring followed by its islands, and each vertex is [lng, lat]."""

    type: Literal["MultiPolygon"]
    coordinates: list[list[list[list[float]]]]


class LakeBoundary(ApiModel):
    version: int
    tolerance_meters: Annotated[float, Field(description="Upper bound of the deviation from the imported shoreline.")]
    geometry: MultiPolygon
