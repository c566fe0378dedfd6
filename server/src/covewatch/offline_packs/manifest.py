"""Lists a pack's tiles and estimates its size. It calls no provider and renders no tile."""

import asyncio
from uuid import UUID

from sqlalchemy import Integer, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.bathymetry.contours import CONTOUR_VERTEX_BUDGET
from covewatch.bathymetry.models import DepthChart, DepthChartContour
from covewatch.bathymetry.pack_tiles import list_pack_tiles
from covewatch.bathymetry.service import build_tile_url_template, find_public_chart
from covewatch.bathymetry.water_tiles import load_chart_water
from covewatch.hazards.models import Hazard
from covewatch.lakes.models import LakeBoundary
from covewatch.offline_packs.concurrency import GEOMETRY_LOCK
from covewatch.offline_packs.schemas import (
    PACK_FORMAT_VERSION,
    OfflinePackManifest,
    OfflinePackTile,
    OfflinePackTileSet,
)

# Typical sizes in JSON. The base size is mostly the forecast and the fishing outlook.
BASE_DATA_SIZE_BYTES = 150_000
HAZARD_SIZE_BYTES = 620
VERTEX_SIZE_BYTES = 23


async def build_manifest(session: AsyncSession, *, lake_id: UUID) -> OfflinePackManifest:
    """Commits `session`."""
    chart = await find_public_chart(session, lake_id=lake_id)
    data_size_bytes = await _estimate_data_size_bytes(session, lake_id, chart)
    return OfflinePackManifest(
        format_version=PACK_FORMAT_VERSION,
        lake_id=lake_id,
        chart_version=get_chart_version(chart),
        estimated_size_bytes=data_size_bytes + (chart.pack_tiles_size_bytes if chart else 0),
        estimated_data_size_bytes=data_size_bytes,
        tile_set=await _load_tile_set(session, chart) if chart else None,
    )


def get_chart_version(chart: DepthChart | None) -> int:
    return chart.version if chart else 0


async def _load_tile_set(session: AsyncSession, chart: DepthChart) -> OfflinePackTileSet | None:
    """Return None if an import has just replaced `chart`. The request for the data document then reports the change."""
    await session.commit()
    async with GEOMETRY_LOCK:
        tiles = await asyncio.to_thread(list_pack_tiles, await load_chart_water(session, chart=chart))
    if not tiles:
        return None
    return OfflinePackTileSet(
        tile_url_template=build_tile_url_template(chart),
        min_zoom=tiles[0].zoom,
        max_zoom=tiles[-1].zoom,
        tiles=[OfflinePackTile(z=tile.zoom, x=tile.x, y=tile.y) for tile in tiles],
    )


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
