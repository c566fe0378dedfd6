"""Interpolates the lake bed: linear on the mesh, smoothed between samples, and never deeper than a sample."""

import math
from functools import cache

import numpy as np
from scipy import fft, ndimage
from scipy.interpolate import LinearNDInterpolator
from scipy.spatial import KDTree

from covewatch.bathymetry.blocks import interpolate_cells
from covewatch.bathymetry.grid import TILE_SIZE, FloatArray, Tile
from covewatch.bathymetry.importing.samples import Mesh, Samples

# In cells.
SMOOTHING_SIGMAS = (12.0, 6.0, 3.0, 1.2)
DEPTH_LIMIT_RADIUS = 5
CORRECTION_RADIUS = 2
# Over five times the largest sigma, so that separately computed tiles agree along their edges.
WINDOW_MARGIN = 64
WINDOW_SIZE = TILE_SIZE + 2 * WINDOW_MARGIN
HALF_BLUR_SAMPLE_COUNT = 4
# Puts a plateau at exactly a contour's depth into the shallower band.
SHALLOW_BIAS_FT = 0.02


class Surface:
    def __init__(self, mesh: Mesh) -> None:
        self._mesh = mesh
        self._interpolator = LinearNDInterpolator(mesh.triangulation, mesh.vertices.depths_ft, fill_value=0)
        self._vertex_tree = KDTree(mesh.vertices.points)

    def calculate_depths(self, tile: Tile) -> FloatArray:
        """Return the depth in ft of each cell of `tile`, at the model's zoom. Beside a shoal it can be negative."""
        origin = tile.get_origin() - WINDOW_MARGIN
        indexes = self._vertex_tree.query_ball_point(origin + WINDOW_SIZE / 2, WINDOW_SIZE / 2 - 1, p=np.inf)
        vertices = self._mesh.vertices.select_rows(np.array(indexes, dtype=int))
        samples = Samples(vertices.points - origin, vertices.depths_ft)

        left, top = origin - self._mesh.origin
        centers = np.arange(WINDOW_SIZE) + 0.5
        linear_depths_ft = self._interpolator(*np.meshgrid(left + centers, top + centers)).astype(np.float32)
        depths_ft = _smooth_between_samples(linear_depths_ft, samples)
        depths_ft -= _calculate_excess_depths(depths_ft, samples) + SHALLOW_BIAS_FT
        return depths_ft[WINDOW_MARGIN:-WINDOW_MARGIN, WINDOW_MARGIN:-WINDOW_MARGIN].copy()


def _smooth_between_samples(linear_depths_ft: FloatArray, samples: Samples) -> FloatArray:
    """Round off the facets of the mesh by successive correction (Barnes analysis), from coarse to fine.

    Each pass blurs where samples are sparse at its scale, then adds back what the blur changed at the samples.
    """
    # A correction can overshoot. This limit keeps it from creating deep water where the mesh has none nearby.
    nearby_depths_ft = ndimage.maximum_filter(linear_depths_ft, size=2 * DEPTH_LIMIT_RADIUS + 1)
    max_depths_ft = _blur_cells(nearby_depths_ft, DEPTH_LIMIT_RADIUS / 2)
    depths_ft = linear_depths_ft
    for sigma in SMOOTHING_SIGMAS:
        sample_counts = _spread_values(samples.points, np.ones(len(samples.points)), sigma)
        blur_weights = 1 / (1 + (sample_counts / HALF_BLUR_SAMPLE_COUNT) ** 2)
        depths_ft = depths_ft + blur_weights * (_blur_cells(depths_ft, sigma) - depths_ft)
        residuals_ft = samples.depths_ft - interpolate_cells(depths_ft, samples.points)
        corrections_ft = _spread_values(samples.points, residuals_ft, sigma) / np.maximum(sample_counts, 1)
        depths_ft = np.minimum(depths_ft + corrections_ft, max_depths_ft)
    return depths_ft


def _calculate_excess_depths(depths_ft: FloatArray, samples: Samples) -> FloatArray:
    """Return how far each cell must rise for the bed to be no deeper than any sample."""
    sample_excesses_ft = interpolate_cells(depths_ft, samples.points) - samples.depths_ft
    columns, rows = (samples.points - 0.5).astype(int).T
    excesses_ft = np.zeros_like(depths_ft)
    for row_offset, column_offset in np.ndindex(2, 2):
        np.maximum.at(excesses_ft, (rows + row_offset, columns + column_offset), sample_excesses_ft)
    # Widening by the blur's radius first keeps the full excess at each sample.
    widened_excesses_ft = ndimage.maximum_filter(excesses_ft, size=2 * CORRECTION_RADIUS + 1)
    return np.asarray(ndimage.gaussian_filter(widened_excesses_ft, CORRECTION_RADIUS / 2, radius=CORRECTION_RADIUS))


def _spread_values(points: FloatArray, values: FloatArray, sigma: float) -> FloatArray:
    """Return the sum of one Gaussian for each point, whose peak is the point's value."""
    cells = np.zeros((WINDOW_SIZE, WINDOW_SIZE), dtype=np.float32)
    columns, rows = points.astype(int).T
    np.add.at(cells, (rows, columns), (values * math.tau * sigma**2).astype(np.float32))
    return _blur_cells(cells, sigma)


def _blur_cells(cells: FloatArray, sigma: float) -> FloatArray:
    # In the frequency domain the cost does not depend on `sigma`. The window's margin absorbs the wraparound.
    return np.asarray(fft.irfft2(fft.rfft2(cells) * _build_transfer_function(sigma)))


@cache
def _build_transfer_function(sigma: float) -> FloatArray:
    spectrum = np.ones((WINDOW_SIZE, WINDOW_SIZE // 2 + 1), dtype=np.float32)
    # Rounding removes subnormal numbers, on which arithmetic is slow.
    return np.asarray(ndimage.fourier_gaussian(spectrum, sigma, n=WINDOW_SIZE)).round(7)
