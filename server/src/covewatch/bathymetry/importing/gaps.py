"""Finds the water that a raster or polygons leave out. It is often a reef that the survey boat could not cross.

All results are in pixels at the model's zoom.
"""

import math
from collections.abc import Sequence

import numpy as np
import rasterio.features
import shapely
from numpy.typing import NDArray
from scipy.spatial import KDTree
from shapely import MultiPolygon, Polygon
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from covewatch.bathymetry.grid import FloatArray, IndexArray, convert_to_pixels, project_to_pixels
from covewatch.bathymetry.importing.samples import LINE_SAMPLE_SPACING_CELLS
from covewatch.bathymetry.importing.survey import ContourPolygon, RasterSurvey
from covewatch.imports.projection import convert_to_wgs84
from covewatch.lakes.geometry import extract_polygons

# A narrower hole is a digitizing error between two polygons.
MIN_HOLE_WIDTH_CELLS = 0.5
MIN_SHORE_MARGIN_CELLS = 4
# A longer edge would not follow the curve that projection gives it.
MAX_EDGE_LENGTH_BINS = 16


def find_polygon_gaps(polygons: Sequence[ContourPolygon], no_data_indexes: IndexArray, zoom: int) -> BaseGeometry:
    """Return the holes that no polygon fills, and the polygons without a depth that lie inside one with a depth."""
    no_data_line_indexes = set(no_data_indexes.tolist())
    depth_areas, no_data_areas = [], []
    for polygon in polygons:
        area = shapely.make_valid(project_to_pixels(polygon.geometry, zoom), method="structure", keep_collapsed=False)
        if polygon.line_indexes and no_data_line_indexes.isdisjoint(polygon.line_indexes):
            depth_areas.append(area)
        else:
            no_data_areas.append(area)

    footprint = shapely.union_all(depth_areas)
    outline = shapely.union_all([Polygon(part.exterior) for part in extract_polygons(footprint)])
    gaps: list[BaseGeometry] = [*extract_polygons(outline.difference(footprint))]
    depth_tree = shapely.STRtree(depth_areas)
    gaps += [area for area in no_data_areas if depth_tree.query(area, predicate="covered_by").size]
    return shapely.union_all([gap for gap in gaps if not gap.buffer(-MIN_HOLE_WIDTH_CELLS / 2).is_empty])


def find_raster_gaps(
    survey: RasterSurvey, no_data_indexes: IndexArray, *, water: BaseGeometry, shore_points: FloatArray, zoom: int
) -> BaseGeometry:
    """Return the water without data, except the narrow margins where the raster stops just short of the shoreline."""

    def convert_bins_to_pixels(bins: FloatArray) -> NDArray[np.float64]:
        positions = np.column_stack([bins, np.ones(len(bins))]) @ survey.bin_transform.T
        return convert_to_pixels(convert_to_wgs84(positions[:, :2], survey.crs), zoom)

    has_data = survey.has_data.copy()
    has_data.flat[survey.bin_indexes[no_data_indexes]] = False
    regions = [shape(region) for region, _ in rasterio.features.shapes(has_data.astype(np.uint8), mask=has_data)]
    footprint = shapely.transform(shapely.union_all(regions).segmentize(MAX_EDGE_LENGTH_BINS), convert_bins_to_pixels)
    bin_size = math.sqrt(shapely.transform(shapely.box(0, 0, 1, 1), convert_bins_to_pixels).area)

    shore_tree, margin = KDTree(shore_points), max(bin_size, MIN_SHORE_MARGIN_CELLS)

    def is_shore_margin(gap: Polygon) -> bool:
        distances = np.asarray(shore_tree.query(shapely.get_coordinates(gap.segmentize(margin)))[0])
        return bool(distances.min() <= LINE_SAMPLE_SPACING_CELLS and distances.max() <= margin)

    return MultiPolygon([gap for gap in extract_polygons(water.difference(footprint)) if not is_shore_margin(gap)])
