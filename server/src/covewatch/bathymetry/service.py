from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

import shapely
from sqlalchemy import ColumnElement, Integer, Select, and_, exists, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.api.schemas import API_PREFIX
from covewatch.bathymetry import schemas
from covewatch.bathymetry.blocks import decode_block
from covewatch.bathymetry.errors import DepthChartNotFoundError
from covewatch.bathymetry.grid import MAX_ZOOM, MIN_ZOOM, Tile, find_tile, project_to_pixels
from covewatch.bathymetry.models import DepthChart, DepthChartBlock
from covewatch.bathymetry.rules import BAND_COLOR, UNSURVEYED_COLOR, get_depth_range, list_depth_bands
from covewatch.bathymetry.schemas import ChartedDepth, DepthCoverage
from covewatch.lakes.errors import LakeNotFoundError
from covewatch.lakes.models import Lake

LAND_DEPTH = ChartedDepth(coverage=DepthCoverage.LAND, min_depth_ft=None, max_depth_ft=None, reference_level_ft=None)
UNSURVEYED_DEPTH = ChartedDepth(
    coverage=DepthCoverage.UNSURVEYED, min_depth_ft=None, max_depth_ft=None, reference_level_ft=None
)

RowT = TypeVar("RowT")


def build_public_chart_condition(lake_id: UUID) -> ColumnElement[bool]:
    is_lake_supported = exists().where(Lake.id == lake_id, Lake.supported)
    return and_(DepthChart.lake_id == lake_id, DepthChart.is_published, is_lake_supported)


async def find_public_chart(session: AsyncSession, *, lake_id: UUID) -> DepthChart | None:
    return (await session.scalars(select(DepthChart).where(build_public_chart_condition(lake_id)))).one_or_none()


async def get_public_chart(session: AsyncSession, *, lake_id: UUID) -> DepthChart:
    return await _require_chart(session, await find_public_chart(session, lake_id=lake_id), lake_id)


async def load_public_charts_by_lake_id(session: AsyncSession, *, lakes: Sequence[Lake]) -> dict[UUID, DepthChart]:
    lake_ids = [lake.id for lake in lakes if lake.supported]
    if not lake_ids:
        return {}
    charts = await session.scalars(select(DepthChart).where(DepthChart.lake_id.in_(lake_ids), DepthChart.is_published))
    return {chart.lake_id: chart for chart in charts}


async def find_chart(session: AsyncSession, *, lake_id: UUID) -> DepthChart | None:
    return (await session.scalars(select(DepthChart).filter_by(lake_id=lake_id))).one_or_none()


async def get_chart_for_review(session: AsyncSession, *, lake_id: UUID) -> DepthChart:
    return await _require_chart(session, await find_chart(session, lake_id=lake_id), lake_id)


async def set_chart_published(session: AsyncSession, *, lake_id: UUID, is_published: bool) -> DepthChart:
    statement = update(DepthChart).filter_by(lake_id=lake_id).values(is_published=is_published).returning(DepthChart)
    return await _require_chart(session, await session.scalar(statement), lake_id)


async def get_charted_depth(session: AsyncSession, *, lake_id: UUID, lat: float, lng: float) -> ChartedDepth:
    statement = build_block_query(find_tile(lat=lat, lng=lng, zoom=MAX_ZOOM))
    result = await session.execute(statement.where(build_public_chart_condition(lake_id)))
    chart, block_row = await _require_chart(session, result.one_or_none(), lake_id)
    if block_row is None:
        return LAND_DEPTH

    block = decode_block(block_row)
    point = project_to_pixels(shapely.Point(lng, lat), block.tile.zoom)
    if not block.surveyed_water.intersects(point):
        return UNSURVEYED_DEPTH if block.unsurveyed_water.intersects(point) else LAND_DEPTH
    min_depth_ft, max_depth_ft = get_depth_range(block.interpolate_depths(shapely.get_coordinates(point)).item())
    return ChartedDepth(
        coverage=DepthCoverage.SURVEYED,
        min_depth_ft=min_depth_ft,
        max_depth_ft=max_depth_ft,
        reference_level_ft=chart.reference_level_ft,
    )


def build_block_query(tile: Tile) -> Select[DepthChart, DepthChartBlock]:
    """Select each chart and its block that contains `tile`, which is None away from the water.

    It is one statement, so that a concurrent import cannot replace the chart between reading it and its block.
    """
    shift = tile.zoom - func.least(tile.zoom, DepthChart.model_zoom, type_=Integer)
    contains_tile = and_(
        DepthChartBlock.chart_id == DepthChart.id,
        DepthChartBlock.zoom == tile.zoom - shift,
        DepthChartBlock.x == literal(tile.x).bitwise_rshift(shift),
        DepthChartBlock.y == literal(tile.y).bitwise_rshift(shift),
    )
    return select(DepthChart, DepthChartBlock).outerjoin(DepthChartBlock, contains_tile)


def serialize_chart(chart: DepthChart) -> schemas.DepthChart:
    return schemas.DepthChart(
        version=chart.version,
        tile_url_template=build_tile_url_template(chart),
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


def build_tile_url_template(chart: DepthChart) -> str:
    return f"{API_PREFIX}/lakes/{chart.lake_id}/bathymetry/{chart.tile_set_id}/{{z}}/{{x}}/{{y}}.png"


async def _require_chart(session: AsyncSession, row: RowT | None, lake_id: UUID) -> RowT:
    if row is None:
        raise DepthChartNotFoundError if await session.get(Lake, lake_id) else LakeNotFoundError
    return row
