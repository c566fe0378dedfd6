"""Lists a pack's tiles and estimates its size. It calls no provider and renders only a sample of the tiles."""

import asyncio
from collections.abc import Sequence
from pathlib import Path
from statistics import mean
from uuid import UUID

from sqlalchemy import Integer, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.bathymetry.contours import CONTOUR_VERTEX_BUDGET
from covewatch.bathymetry.grid import MIN_ZOOM, Tile
from covewatch.bathymetry.models import DepthChart, DepthChartContour
from covewatch.bathymetry.service import build_tile_url_template, find_public_chart
from covewatch.bathymetry.tiles import get_tile_pngs
from covewatch.bathymetry.water_tiles import load_chart_water
from covewatch.database import SessionFactory
from covewatch.hazards.models import Hazard
from covewatch.lakes.models import LakeBoundary
from covewatch.offline_packs.schemas import (
    PACK_FORMAT_VERSION,
    OfflinePackManifest,
    OfflinePackTile,
    OfflinePackTileSet,
)

MAX_PACK_ZOOM = 16
MAX_PACK_TILE_COUNT = 2000
SAMPLE_TILE_COUNT = 24

# Typical sizes in JSON. The base size is mostly the forecast and the fishing outlook.
BASE_DATA_SIZE_BYTES = 150_000
HAZARD_SIZE_BYTES = 620
VERTEX_SIZE_BYTES = 23


async def build_manifest(
    session_factory: SessionFactory, *, data_directory: Path, lake_id: UUID
) -> OfflinePackManifest:
    async with session_factory() as session:
        chart = await find_public_chart(session, lake_id=lake_id)
        data_size_bytes = await _estimate_data_size_bytes(session, lake_id, chart)
        tiles = await list_pack_tiles(session, chart=chart) if chart else []

    tile_set, tiles_size_bytes = None, 0
    if chart and tiles:
        tile_set = _build_tile_set(chart, tiles)
        tiles_size_bytes = await _estimate_tiles_size_bytes(session_factory, data_directory, chart, tiles)
    return OfflinePackManifest(
        format_version=PACK_FORMAT_VERSION,
        lake_id=lake_id,
        chart_version=get_chart_version(chart),
        estimated_size_bytes=data_size_bytes + tiles_size_bytes,
        estimated_data_size_bytes=data_size_bytes,
        tile_set=tile_set,
    )


def get_chart_version(chart: DepthChart | None) -> int:
    return chart.version if chart else 0


async def list_pack_tiles(
    session: AsyncSession, *, chart: DepthChart, max_tile_count: int = MAX_PACK_TILE_COUNT
) -> list[Tile]:
    """Return whole zoom levels, from the lowest up to the last one that fits `max_tile_count`."""
    water = await load_chart_water(session, chart=chart)
    tiles: list[Tile] = []
    for zoom in range(MIN_ZOOM, MAX_PACK_ZOOM + 1):
        zoom_tiles = await asyncio.to_thread(water.list_tiles, zoom)
        if len(tiles) + len(zoom_tiles) > max_tile_count:
            break
        tiles += zoom_tiles
    return tiles


def _build_tile_set(chart: DepthChart, tiles: Sequence[Tile]) -> OfflinePackTileSet:
    return OfflinePackTileSet(
        tile_url_template=build_tile_url_template(chart),
        min_zoom=tiles[0].zoom,
        max_zoom=tiles[-1].zoom,
        tiles=[OfflinePackTile(z=tile.zoom, x=tile.x, y=tile.y) for tile in tiles],
    )


async def _estimate_tiles_size_bytes(
    session_factory: SessionFactory, data_directory: Path, chart: DepthChart, tiles: Sequence[Tile]
) -> int:
    # Evenly spaced indexes weight each zoom by its tile count, and hit the tile cache on the next request.
    sample_count = min(SAMPLE_TILE_COUNT, len(tiles))
    sample_tiles = [tiles[int((index + 0.5) * len(tiles) / sample_count)] for index in range(sample_count)]
    pngs_by_tile = await get_tile_pngs(session_factory, data_directory=data_directory, chart=chart, tiles=sample_tiles)
    return round(mean(map(len, pngs_by_tile.values())) * len(tiles))


async def _estimate_data_size_bytes(session: AsyncSession, lake_id: UUID, chart: DepthChart | None) -> int:
    # Includes the few hidden hazards, so that the index alone answers it.
    hazard_count = await session.scalar(select(func.count()).where(Hazard.lake_id == lake_id))
    boundary_vertex_count = await session.scalar(
        select(func.ST_NPoints(LakeBoundary.simplified_geometry)).where(LakeBoundary.lake_id == lake_id)
    )
    vertex_count = (boundary_vertex_count or 0) + (await _count_contour_vertices(session, chart) if chart else 0)
    return BASE_DATA_SIZE_BYTES + (hazard_count or 0) * HAZARD_SIZE_BYTES + vertex_count * VERTEX_SIZE_BYTES


async def _count_contour_vertices(session: AsyncSession, chart: DepthChart) -> int:
    statement = select(func.sum(func.ST_NPoints(DepthChartContour.geometry), type_=Integer))
    vertex_count = await session.scalar(statement.where(DepthChartContour.chart_id == chart.id))
    return min(vertex_count or 0, CONTOUR_VERTEX_BUDGET)
