"""Pure computations on shorelines. Every geometry is in WGS 84, with x as longitude and y as latitude."""

import math
from bisect import bisect_left
from dataclasses import dataclass

import numpy as np
import shapely
from pyproj import Geod
from shapely import MultiPolygon, Point, Polygon
from shapely.affinity import scale
from shapely.geometry.base import BaseGeometry, BaseMultipartGeometry

WGS84_ELLIPSOID = Geod(ellps="WGS84")
SQUARE_METERS_PER_ACRE = 4046.8564224
MAX_METERS_PER_DEGREE = 111_700

BOUNDARY_VERTEX_BUDGET = 15_000
BOUNDARY_DECIMAL_PLACES = 6
BOUNDARY_ROUNDING_ERROR_METERS = 0.08
BOUNDARY_TOLERANCES_METERS = range(1, 101)


@dataclass(frozen=True)
class SimplifiedShoreline:
    geometry: MultiPolygon
    tolerance_meters: float


def extract_polygons(geometry: BaseGeometry) -> list[Polygon]:
    if isinstance(geometry, BaseMultipartGeometry):
        return [polygon for part in geometry.geoms for polygon in extract_polygons(part)]
    return [geometry] if isinstance(geometry, Polygon) and not geometry.is_empty else []


def calculate_area_acres(shoreline: MultiPolygon) -> float:
    # Geod subtracts an island only if its ring runs opposite to the exterior ring.
    area_square_meters, _ = WGS84_ELLIPSOID.geometry_area_perimeter(shapely.orient_polygons(shoreline))
    return area_square_meters / SQUARE_METERS_PER_ACRE


def find_centroid_on_water(shoreline: MultiPolygon) -> Point:
    """Return the centroid or, if that is on land, an interior point of the largest part."""
    if shoreline.contains(shoreline.centroid):
        return shoreline.centroid
    return max(shoreline.geoms, key=lambda part: part.area).point_on_surface()


def simplify_shoreline(shoreline: MultiPolygon, *, vertex_budget: int = BOUNDARY_VERTEX_BUDGET) -> SimplifiedShoreline:
    """Simplify with the smallest tolerance that fits `vertex_budget`, or the largest if none does.

    Every part and island is kept.
    """
    # Scaling keeps edges straight, unlike a map projection. These factors never understate a distance.
    _, south, _, north = shoreline.bounds
    lat_nearest_equator = min(max(0.0, south), north)
    x_factor = MAX_METERS_PER_DEGREE * math.cos(math.radians(lat_nearest_equator))
    y_factor = MAX_METERS_PER_DEGREE
    scaled = scale(shoreline, x_factor, y_factor, origin=(0, 0))

    tolerance_meters = _find_smallest_tolerance(scaled, vertex_budget)
    simplified = scaled.simplify(tolerance_meters)
    # GEOS can exceed the requested tolerance where it removes the first vertex of a ring.
    deviation_meters = max(tolerance_meters, _measure_deviation(scaled, simplified))

    unscaled = scale(simplified, 1 / x_factor, 1 / y_factor, origin=(0, 0))
    rounded = shapely.transform(unscaled, lambda coordinates: coordinates.round(BOUNDARY_DECIMAL_PLACES))
    return SimplifiedShoreline(
        geometry=MultiPolygon(extract_polygons(shapely.orient_polygons(rounded))),
        tolerance_meters=math.ceil((deviation_meters + BOUNDARY_ROUNDING_ERROR_METERS) * 10) / 10,
    )


def _find_smallest_tolerance(scaled_shoreline: MultiPolygon, vertex_budget: int) -> int:
    def fits_budget(tolerance_meters: int) -> bool:
        return shapely.count_coordinates(scaled_shoreline.simplify(tolerance_meters)) <= vertex_budget

    if shapely.count_coordinates(scaled_shoreline) <= vertex_budget:
        return BOUNDARY_TOLERANCES_METERS[0]
    last_index = len(BOUNDARY_TOLERANCES_METERS) - 1
    return BOUNDARY_TOLERANCES_METERS[bisect_left(BOUNDARY_TOLERANCES_METERS, True, hi=last_index, key=fits_budget)]


def _measure_deviation(original: BaseGeometry, simplified: BaseGeometry) -> float:
    """Return the greatest distance from a vertex of `original` to the nearest edge of `simplified`."""
    rings = [shapely.get_coordinates(ring) for ring in shapely.get_rings(extract_polygons(simplified))]
    edges = shapely.linestrings(np.concatenate([np.stack([ring[:-1], ring[1:]], axis=1) for ring in rings]))
    vertices = shapely.points(shapely.get_coordinates(original))
    _, distances = shapely.STRtree(np.asarray(edges)).query_nearest(vertices, return_distance=True, all_matches=False)
    return float(distances.max())
