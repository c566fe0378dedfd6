"""Turns adjoining depth bands into samples. All geometries are in pixels at the model's zoom.

A file gives one value for each band, which is either the shallow or the deep limit of its range.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from covewatch.bathymetry.grid import FloatArray, project_to_pixels
from covewatch.bathymetry.importing.contour_samples import (
    COINCIDENT_DISTANCE_CELLS,
    ContourPoints,
    build_contour_samples,
)
from covewatch.bathymetry.importing.samples import LINE_SAMPLE_SPACING_CELLS, Samples
from covewatch.bathymetry.importing.survey import ContourPolygon

DROP_OFF_WIDTH_CELLS = 2 * LINE_SAMPLE_SPACING_CELLS


@dataclass(frozen=True)
class Band:
    # Slightly enlarged, so that it contains the points of its own edge.
    geometry: BaseGeometry
    line_indexes: range
    value_ft: float


def build_bands(
    polygons: Sequence[ContourPolygon], contours: ContourPoints, values_ft: FloatArray, zoom: int
) -> list[Band]:
    """Return the `polygons` that have a point in `contours`. `values_ft` has one item for each point."""
    line_indexes, point_indexes = np.unique(contours.line_indexes, return_index=True)
    values_ft_by_line = dict(zip(line_indexes.tolist(), values_ft[point_indexes].tolist(), strict=True))
    bands = []
    for polygon in polygons:
        if usable_indexes := values_ft_by_line.keys() & polygon.line_indexes:
            geometry = project_to_pixels(polygon.geometry, zoom).buffer(COINCIDENT_DISTANCE_CELLS, quad_segs=1)
            bands.append(Band(geometry, polygon.line_indexes, values_ft_by_line[min(usable_indexes)]))
    return bands


def has_shallow_limit_values(bands: Sequence[Band], water: BaseGeometry) -> bool:
    """Whether bands of value 0 form most of the survey's outer edge. Any other polygon of value 0 can be land."""
    lake_bands = [band for band in bands if band.value_ft > 0 or _is_mostly_on_water(band.geometry, water)]
    outlines = shapely.get_exterior_ring(shapely.get_parts(shapely.union_all([band.geometry for band in lake_bands])))
    zero_area = shapely.union_all([band.geometry for band in lake_bands if band.value_ft == 0])
    return bool(shapely.length(shapely.intersection(outlines, zero_area)).sum() > shapely.length(outlines).sum() / 2)


def _is_mostly_on_water(geometry: BaseGeometry, water: BaseGeometry) -> bool:
    return geometry.intersection(water).area > geometry.area / 2


class BandLimits:
    """The depth range of each band, which extends from its value to the next one in the survey."""

    def __init__(self, bands: Sequence[Band], *, has_shallow_limits: bool) -> None:
        self.bands = bands
        values_ft = np.array([band.value_ft for band in bands])
        levels_ft = np.append(np.union1d(values_ft, 0), np.inf)
        deep_indexes = np.searchsorted(levels_ft, values_ft, side="right" if has_shallow_limits else "left")
        self._shallow_limits_ft = levels_ft[np.maximum(deep_indexes - 1, 0)]
        self._deep_limits_ft = levels_ft[deep_indexes]

    def find_limits(self, points: FloatArray) -> tuple[FloatArray, FloatArray]:
        """Return, among the bands at each point, the greatest shallow limit and the least deep limit."""
        point_tree = shapely.STRtree(np.asarray(shapely.points(points)))
        band_indexes, point_indexes = point_tree.query([band.geometry for band in self.bands], predicate="intersects")
        shallow_limits_ft, deep_limits_ft = np.zeros(len(points)), np.full(len(points), np.inf)
        np.maximum.at(shallow_limits_ft, point_indexes, self._shallow_limits_ft[band_indexes])
        np.minimum.at(deep_limits_ft, point_indexes, self._deep_limits_ft[band_indexes])
        return shallow_limits_ft, deep_limits_ft


def build_band_samples(
    limits: BandLimits, contours: ContourPoints, values_ft: FloatArray, shore_points: FloatArray
) -> Samples:
    """No sample is deeper than the deep limit of a band that it touches."""
    is_edge = np.isin(contours.line_indexes, [index for band in limits.bands for index in band.line_indexes])
    shallow_limits_ft, deep_limits_ft = limits.find_limits(contours.points)
    depths_ft = np.minimum(np.where(is_edge, shallow_limits_ft, values_ft), deep_limits_ft)
    bases, base_depths_ft = _sample_drop_off_bases(limits, contours.select_rows(shallow_limits_ft > deep_limits_ft))

    samples = build_contour_samples(contours.append_rows(bases), np.append(depths_ft, base_depths_ft), shore_points)
    _, deep_limits_ft = limits.find_limits(samples.points)
    return Samples(samples.points, np.minimum(samples.depths_ft, deep_limits_ft))


def _sample_drop_off_bases(limits: BandLimits, edges: ContourPoints) -> tuple[ContourPoints, FloatArray]:
    """`edges` lie between bands that are not consecutive. Return points just inside the deeper band, at its depth."""
    angles = np.arctan2(edges.tangents[:, 1], edges.tangents[:, 0])
    offsets = DROP_OFF_WIDTH_CELLS * np.column_stack([-np.sin(angles), np.cos(angles)])
    sides = replace(edges, points=edges.points + offsets).append_rows(replace(edges, points=edges.points - offsets))
    base_depths_ft, _ = limits.find_limits(edges.points)
    side_depths_ft, _ = limits.find_limits(sides.points)
    is_base = side_depths_ft == np.tile(base_depths_ft, 2)
    return sides.select_rows(is_base), side_depths_ft[is_base]
