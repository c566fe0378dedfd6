"""A chart's contour lines, reduced to what a phone can draw as polylines."""

import asyncio
from collections.abc import Sequence

import numpy as np
import shapely
from geoalchemy2.shape import to_shape
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.bathymetry.grid import project_to_degrees, project_to_pixels
from covewatch.bathymetry.models import DepthChart, DepthChartContour
from covewatch.bathymetry.schemas import DepthContour
from covewatch.lakes.geometry import BOUNDARY_DECIMAL_PLACES

CONTOUR_VERTEX_BUDGET = 20_000
TOLERANCES_CELLS = (0.25, 0.5, 0.75, 1, 1.5, 2, 3, 4)


async def list_contours(
    session: AsyncSession, *, chart: DepthChart, vertex_budget: int = CONTOUR_VERTEX_BUDGET
) -> list[DepthContour]:
    """Return lines with at most `vertex_budget` vertices in all, shallowest first.

    If the largest tolerance does not fit the budget, the deepest lines are omitted, since they matter least to a boat.
    """
    statement = select(DepthChartContour).filter_by(chart_id=chart.id).order_by(DepthChartContour.depth_ft)
    rows = (await session.scalars(statement)).all()
    return await asyncio.to_thread(_simplify_contours, rows, chart.model_zoom, vertex_budget) if rows else []


def _simplify_contours(rows: Sequence[DepthChartContour], model_zoom: int, vertex_budget: int) -> list[DepthContour]:
    geometries = [project_to_pixels(to_shape(row.geometry), model_zoom) for row in rows]
    lines, row_indexes = shapely.get_parts(geometries, return_index=True)
    for tolerance in TOLERANCES_CELLS:
        # Preserving topology keeps the ring around a small hump from collapsing.
        simplified_lines = shapely.simplify(lines, tolerance, preserve_topology=True)
        is_within_budget = np.cumsum(shapely.get_num_coordinates(simplified_lines)) <= vertex_budget
        if is_within_budget.all():
            break

    contours = []
    for line, row_index in zip(simplified_lines[is_within_budget], row_indexes[is_within_budget], strict=True):
        coordinates = shapely.get_coordinates(project_to_degrees(line, model_zoom)).round(BOUNDARY_DECIMAL_PLACES)
        contours.append(DepthContour(depth_ft=rows[row_index].depth_ft, coordinates=coordinates.tolist()))
    return contours
