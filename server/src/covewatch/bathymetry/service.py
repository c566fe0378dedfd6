from uuid import UUID

import numpy as np
import shapely
from sqlalchemy import and_, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.bathymetry import schemas
from covewatch.bathymetry.blocks import decode_block
from covewatch.bathymetry.errors import DepthChartNotFoundError
from covewatch.bathymetry.grid import MAX_ZOOM, MIN_ZOOM, TILE_SIZE, Tile, convert_to_pixels
from covewatch.bathymetry.models import DepthChart, DepthChartBlock
from covewatch.bathymetry.rules import BAND_COLOR, UNSURVEYED_COLOR, get_depth_range, list_depth_bands
from covewatch.bathymetry.schemas import ChartedDepth, DepthCoverage
from covewatch.lakes.errors import LakeNotFoundError
from covewatch.lakes.models import Lake
from covewatch.schemas import API_PREFIX


async def find_public_chart(session: AsyncSession, *, lake_id: UUID) -> DepthChart | None:
    """Return the chart if it is published and its lake is supported."""
    statement = select(DepthChart).join(Lake).where(Lake.id == lake_id, Lake.supported, DepthChart.is_published)
    return (await session.scalars(statement)).one_or_none()


async def get_public_chart(session: AsyncSession, *, lake_id: UUID) -> DepthChart:
    return await _require_chart(session, await find_public_chart(session, lake_id=lake_id), lake_id)


async def get_chart_for_review(session: AsyncSession, *, lake_id: UUID) -> DepthChart:
    return await _require_chart(session, await session.scalar(select(DepthChart).filter_by(lake_id=lake_id)), lake_id)


async def set_chart_published(session: AsyncSession, *, lake_id: UUID, is_published: bool) -> DepthChart:
    statement = update(DepthChart).filter_by(lake_id=lake_id).values(is_published=is_published).returning(DepthChart)
    return await _require_chart(session, await session.scalar(statement), lake_id)


async def get_charted_depth(session: AsyncSession, *, chart: DepthChart, lat: float, lng: float) -> ChartedDepth:
    pixels = convert_to_pixels(np.array([[lng, lat]]), chart.model_zoom)
    point = shapely.Point(pixels[0])
    tile = Tile(chart.model_zoom, int(point.x // TILE_SIZE), int(point.y // TILE_SIZE))
    row = await find_block(session, chart=chart, tile=tile)
    block = decode_block(row) if row else None
    if block and block.surveyed_water.intersects(point):
        min_depth_ft, max_depth_ft = get_depth_range(block.interpolate_depths(pixels).item())
        return ChartedDepth(coverage=DepthCoverage.SURVEYED, min_depth_ft=min_depth_ft, max_depth_ft=max_depth_ft)
    coverage = DepthCoverage.UNSURVEYED if block and block.unsurveyed_water.intersects(point) else DepthCoverage.LAND
    return ChartedDepth(coverage=coverage, min_depth_ft=None, max_depth_ft=None)


async def find_block(session: AsyncSession, *, chart: DepthChart, tile: Tile) -> DepthChartBlock | None:
    """Return the block that contains `tile`, or None away from the water."""
    key = tuple_(DepthChartBlock.zoom, DepthChartBlock.x, DepthChartBlock.y)
    is_block = and_(DepthChartBlock.chart_id == DepthChart.id, key == tile.get_ancestor(chart.model_zoom))
    # The outer join distinguishes land from a chart that an import has replaced since it was loaded.
    statement = select(DepthChart.id, DepthChartBlock).outerjoin(DepthChartBlock, is_block)
    row = (await session.execute(statement.where(DepthChart.id == chart.id))).one_or_none()
    if row is None:
        raise DepthChartNotFoundError
    _, block = row
    return block


def serialize_chart(chart: DepthChart) -> schemas.DepthChart:
    return schemas.DepthChart(
        version=chart.version,
        tile_url_template=f"{API_PREFIX}/lakes/{chart.lake_id}/bathymetry/{chart.id}/{{z}}/{{x}}/{{y}}.png",
        min_zoom=MIN_ZOOM,
        max_zoom=MAX_ZOOM,
        source=chart.source,
        reference_level_ft=chart.reference_level_ft,
        max_depth_ft=chart.max_depth_ft,
        surveyed_fraction=chart.surveyed_fraction,
        imported_at=chart.imported_at,
        is_published=chart.is_published,
        color=BAND_COLOR,
        unsurveyed_color=UNSURVEYED_COLOR,
        bands=list_depth_bands(chart.max_depth_ft),
    )


async def _require_chart(session: AsyncSession, chart: DepthChart | None, lake_id: UUID) -> DepthChart:
    if chart is None:
        raise DepthChartNotFoundError if await session.get(Lake, lake_id) else LakeNotFoundError
    return chart
