"""Decides which water a survey covers. All geometries are in pixels at the model's zoom."""

import math
from collections.abc import Sequence

import contourpy
import numpy as np
import shapely
from scipy.spatial import KDTree
from shapely import LineString, MultiLineString, MultiPolygon
from shapely.geometry.base import BaseGeometry

from covewatch.bathymetry.grid import FloatArray
from covewatch.bathymetry.importing.samples import Mesh, calculate_cross_products, measure_edges
from covewatch.bathymetry.importing.tracing import trace_lines
from covewatch.lakes.geometry import extract_polygons

MIN_COVERAGE_RADIUS_METERS = 50
MAX_COVERAGE_RADIUS_METERS = 400
COVERAGE_RADIUS_PER_GAP = 1.5
MIN_LATTICE_STEP_CELLS = 3
MAX_LATTICE_POINT_COUNT = 2_000_000


def measure_coverage_radius(mesh: Mesh, cell_size_meters: float) -> float:
    """Return a radius in cells that follows the survey's typical gap, such as the distance between its transects."""
    corners = mesh.vertices.points[mesh.list_survey_triangles()]
    areas = np.abs(calculate_cross_products(corners[:, 1] - corners[:, 0], corners[:, 2] - corners[:, 0]))
    gaps = measure_edges(corners).max(axis=1)
    median_gap = float(np.quantile(gaps, 0.5, weights=areas, method="inverted_cdf")) if areas.any() else 0
    radius_meters = COVERAGE_RADIUS_PER_GAP * median_gap * cell_size_meters
    return min(max(radius_meters, MIN_COVERAGE_RADIUS_METERS), MAX_COVERAGE_RADIUS_METERS) / cell_size_meters


def divide_water(
    water: BaseGeometry, covered_area: BaseGeometry, *, no_data_area: BaseGeometry, min_gap_area: float
) -> tuple[BaseGeometry, BaseGeometry]:
    """Return the surveyed and the unsurveyed water. A sliver just beyond `covered_area` counts as surveyed."""
    shapely.prepare(covered_area)
    gaps = extract_polygons(water.difference(covered_area))
    gaps = [gap for gap in gaps if gap.area > min_gap_area or not covered_area.dwithin(gap, 1)]
    unsurveyed = MultiPolygon(gaps).union(MultiPolygon(extract_polygons(water.intersection(no_data_area))))
    return water.difference(unsurveyed), unsurveyed


def buffer_points(points: FloatArray, radius: float) -> BaseGeometry:
    """Return the area within `radius` of a point. Tracing a distance field is far faster than a union of circles."""
    step = max(MIN_LATTICE_STEP_CELLS, math.sqrt(np.ptp(points, axis=0).prod() / MAX_LATTICE_POINT_COUNT))
    radius = max(radius, step)
    margin = radius + 2 * step
    x, y = (np.arange(axis.min() - margin, axis.max() + margin, step) for axis in points.T)
    distances, _ = KDTree(points).query(np.stack(np.meshgrid(x, y), axis=-1), distance_upper_bound=margin)
    rings = trace_lines(contourpy.contour_generator(x, y, np.minimum(distances, margin)), radius)
    return shapely.build_area(shapely.node(MultiLineString(rings)))


def find_enclosed_area(lines: Sequence[LineString]) -> BaseGeometry:
    """A closed contour vouches for all the water inside it, however far that is from the line."""
    return shapely.union_all(shapely.get_parts(shapely.polygonize([shapely.union_all(lines)])))
