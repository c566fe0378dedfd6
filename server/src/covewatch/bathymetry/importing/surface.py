"""Interpolates the lake bed: linear on the mesh, smoothed between samples, and never deeper than a sample."""

import numpy as np
from scipy import ndimage
from scipy.interpolate import LinearNDInterpolator
from scipy.spatial import KDTree

from covewatch.bathymetry.blocks import interpolate_cells
from covewatch.bathymetry.grid import TILE_SIZE, FloatArray, Tile
from covewatch.bathymetry.importing.samples import Mesh, Samples

# In cells. Each pass has its full effect only at its radius from the nearest sample.
SMOOTHING_RADII = (24, 12, 6, 3)
FINAL_SMOOTHING_RADIUS = 2
CORRECTION_RADIUS = 6
# Covers everything that a cell depends on, so that separately computed tiles agree.
WINDOW_MARGIN = sum(SMOOTHING_RADII) + FINAL_SMOOTHING_RADIUS + CORRECTION_RADIUS
WINDOW_SIZE = TILE_SIZE + 2 * WINDOW_MARGIN
# Puts a plateau at exactly a contour's depth into the shallower band.
SHALLOW_BIAS_FT = 0.02


class Surface:
    def __init__(self, mesh: Mesh) -> None:
        self._mesh = mesh
        self._interpolator = LinearNDInterpolator(mesh.triangulation, mesh.vertices.depths_ft, fill_value=0)
        self._vertex_tree = KDTree(mesh.vertices.points)

    def calculate_depths(self, tile: Tile) -> FloatArray:
        """Return the depth in ft of each cell of `tile`, which must be at the model's zoom."""
        origin = tile.get_origin() - WINDOW_MARGIN
        indexes = self._vertex_tree.query_ball_point(origin + WINDOW_SIZE / 2, WINDOW_SIZE / 2 - 1, p=np.inf)
        vertices = self._mesh.vertices.select_rows(np.array(indexes, dtype=int))
        samples = Samples(vertices.points - origin, vertices.depths_ft)

        left, top = origin - self._mesh.origin
        centers = np.arange(WINDOW_SIZE) + 0.5
        linear_depths_ft = self._interpolator(*np.meshgrid(left + centers, top + centers)).astype(np.float32)
        depths_ft = _smooth_between_samples(linear_depths_ft, samples)
        depths_ft -= _calculate_excess_depths(depths_ft, samples) + SHALLOW_BIAS_FT
        return depths_ft[WINDOW_MARGIN:-WINDOW_MARGIN, WINDOW_MARGIN:-WINDOW_MARGIN].clip(min=0)


def _smooth_between_samples(depths_ft: FloatArray, samples: Samples) -> FloatArray:
    """Round off the facets of the mesh. Averaging, unlike a spline, creates no depth beyond those of the samples."""
    is_unsampled = np.ones(depths_ft.shape, dtype=bool)
    columns, rows = samples.points.astype(int).T
    is_unsampled[rows, columns] = False
    # The distance transform needs one sampled cell. The corner is too far from the tile to affect it.
    is_unsampled[0, 0] = False
    sample_distances = ndimage.distance_transform_edt(is_unsampled).astype(np.float32)
    for radius in SMOOTHING_RADII:
        weights = np.minimum(sample_distances / radius, 1)
        depths_ft = depths_ft + weights * (_blur_cells(depths_ft, radius) - depths_ft)
    return _blur_cells(depths_ft, FINAL_SMOOTHING_RADIUS)


def _calculate_excess_depths(depths_ft: FloatArray, samples: Samples) -> FloatArray:
    """Return how far each cell must rise for the bed to be no deeper than any sample."""
    sample_excesses_ft = interpolate_cells(depths_ft, samples.points) - samples.depths_ft
    columns, rows = (samples.points - 0.5).astype(int).T
    excesses_ft = np.zeros_like(depths_ft)
    for row_offset, column_offset in np.ndindex(2, 2):
        np.maximum.at(excesses_ft, (rows + row_offset, columns + column_offset), sample_excesses_ft)
    tapered_excesses_ft = _blur_cells(ndimage.maximum_filter(excesses_ft, size=3), FINAL_SMOOTHING_RADIUS)
    return np.asarray(np.maximum(excesses_ft, tapered_excesses_ft))


def _blur_cells(cells: FloatArray, radius: int) -> FloatArray:
    return np.asarray(ndimage.gaussian_filter(cells, sigma=radius / 2, radius=radius))
