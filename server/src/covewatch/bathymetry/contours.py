"""A chart's contour lines, reduced to what a phone can draw as polylines."""

import asyncio
from collections.abc import Iterable, Iterator, Sequence
from typing import NamedTuple

import shapely
from geoalchemy2.shape import to_shape
from shapely.geometry.base import BaseGeometry
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.bathymetry.grid import project_to_degrees, project_to_pixels
from covewatch.bathymetry.models import DepthChart, DepthChartContour
from covewatch.bathymetry.schemas import DepthContour
from covewatch.lakes.geometry import BOUNDARY_DECIMAL_PLACES

CONTOUR_VERTEX_BUDGET = 20_000
TOLERANCES_CELLS = (0.25, 0.5, 0.75, 1, 1.5, 2, 3, 4)


class ContourLine(NamedTuple):
    depth_ft: int
    # In pixels at the model's zoom.
    geometry: BaseGeometry


async def list_contours(
    session: AsyncSession, *, chart: DepthChart, vertex_budget: int = CONTOUR_VERTEX_BUDGET
) -> list[DepthContour]:
    """Return lines with at most `vertex_budget` vertices in all, shallowest first.

    If the largest tolerance does not fit the budget, the deepest lines are omitted, since they matter least to a boat.
    """
    rows = await _load_usable_rows(session, chart, vertex_budget)
    return await asyncio.to_thread(_simplify_contours, rows, chart.model_zoom, vertex_budget)


async def _load_usable_rows(session: AsyncSession, chart: DepthChart, vertex_budget: int) -> list[DepthChartContour]:
    """Stop after the depth that exceeds `vertex_budget` at any tolerance. A large lake's other rows take tens of MB."""
    statement = select(DepthChartContour).filter_by(chart_id=chart.id).order_by(DepthChartContour.depth_ft)
    rows = []
    result = await session.stream_scalars(statement.execution_options(yield_per=1))
    try:
        async for row in result:
            rows.append(row)
            lines, is_complete = await asyncio.to_thread(
                _simplify_lines, _iterate_lines([row], chart.model_zoom), max(TOLERANCES_CELLS), vertex_budget
            )
            if not is_complete:
                break
            vertex_budget -= shapely.count_coordinates([line.geometry for line in lines])
    finally:
        await result.close()
    return rows


def _simplify_contours(rows: Sequence[DepthChartContour], model_zoom: int, vertex_budget: int) -> list[DepthContour]:
    # Largest tolerance first: if it does not fit, as on a large lake, one partial pass is the whole cost.
    lines: list[ContourLine] = []
    for tolerance in sorted(TOLERANCES_CELLS, reverse=True):
        candidate_lines, is_complete = _simplify_lines(_iterate_lines(rows, model_zoom), tolerance, vertex_budget)
        if not is_complete:
            lines = lines or candidate_lines
            break
        lines = candidate_lines
    return [_serialize_line(line, model_zoom) for line in lines]


def _iterate_lines(rows: Sequence[DepthChartContour], model_zoom: int) -> Iterator[ContourLine]:
    for row in rows:
        for geometry in shapely.get_parts(project_to_pixels(to_shape(row.geometry), model_zoom)):
            yield ContourLine(row.depth_ft, geometry)


def _simplify_lines(
    lines: Iterable[ContourLine], tolerance: float, vertex_budget: int
) -> tuple[list[ContourLine], bool]:
    """Return the leading lines that fit `vertex_budget`, and whether they are all of `lines`."""
    simplified_lines: list[ContourLine] = []
    vertex_count = 0
    for depth_ft, geometry in lines:
        # Preserving topology keeps the ring around a small hump from collapsing.
        simplified_geometry = geometry.simplify(tolerance, preserve_topology=True)
        vertex_count += shapely.count_coordinates(simplified_geometry)
        if vertex_count > vertex_budget:
            return simplified_lines, False
        simplified_lines.append(ContourLine(depth_ft, simplified_geometry))
    return simplified_lines, True


def _serialize_line(line: ContourLine, model_zoom: int) -> DepthContour:
    coordinates = shapely.get_coordinates(project_to_degrees(line.geometry, model_zoom))
    return DepthContour(depth_ft=line.depth_ft, coordinates=coordinates.round(BOUNDARY_DECIMAL_PLACES).tolist())
