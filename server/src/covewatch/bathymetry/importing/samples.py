"""Points of known depth, in pixels at the model's zoom. One such pixel is a cell of the depth model."""

from dataclasses import dataclass

import numpy as np
import shapely
from scipy.spatial import Delaunay
from shapely.geometry.base import BaseGeometry

from covewatch.bathymetry.grid import TILE_SIZE, BoolArray, FloatArray, IndexArray

# Samples this close make the triangulation follow a shoreline or contour instead of crossing it.
LINE_SAMPLE_SPACING_CELLS = 2
FRAME_MARGIN_CELLS = 3 * TILE_SIZE
JITTER_CELLS = 1e-3


@dataclass(frozen=True)
class Samples:
    points: FloatArray
    depths_ft: FloatArray

    def select_rows(self, selection: BoolArray | IndexArray) -> "Samples":
        return Samples(self.points[selection], self.depths_ft[selection])

    def append_rows(self, other: "Samples") -> "Samples":
        return Samples(np.concatenate([self.points, other.points]), np.concatenate([self.depths_ft, other.depths_ft]))


class Mesh:
    """A Delaunay triangulation. Its vertices are the survey's samples, then the shore and a distant frame at 0 ft."""

    def __init__(self, samples: Samples, shore_points: FloatArray) -> None:
        left, top = shore_points.min(axis=0) - FRAME_MARGIN_CELLS
        right, bottom = shore_points.max(axis=0) + FRAME_MARGIN_CELLS
        land_points = np.concatenate([shore_points, [(left, top), (right, top), (left, bottom), (right, bottom)]])
        self.vertices = samples.append_rows(Samples(land_points, np.zeros(len(land_points))))
        self._sample_count = len(samples.points)
        # Qhull loses precision far from the origin, and is slow on the collinear points of lines and rasters.
        self.origin = shore_points.mean(axis=0)
        jitter = np.random.default_rng(0).uniform(-JITTER_CELLS, JITTER_CELLS, self.vertices.points.shape)
        self.triangulation = Delaunay(self.vertices.points - self.origin + jitter)

    def list_survey_triangles(self) -> IndexArray:
        """Return the vertex indexes of the triangles that do not touch the shore."""
        triangles = self.triangulation.simplices
        return np.asarray(triangles[(triangles < self._sample_count).all(axis=1)])


def sample_shoreline(water: BaseGeometry) -> FloatArray:
    points = shapely.get_coordinates(water.boundary.segmentize(LINE_SAMPLE_SPACING_CELLS))
    return points[find_minimum_per_bin(points, np.zeros(len(points)), bin_size=1)]


def find_minimum_per_bin(points: FloatArray, values: FloatArray, bin_size: float) -> IndexArray:
    """Return the index of the least value in each square of side `bin_size` that holds a point."""
    bins = np.floor(points / bin_size)
    order = np.lexsort((values, bins[:, 0], bins[:, 1]))
    is_first_in_bin = np.diff(bins[order], axis=0, prepend=np.inf).any(axis=1)
    return np.asarray(order[is_first_in_bin])


def calculate_cross_products(first: FloatArray, second: FloatArray) -> FloatArray:
    return first[:, 0] * second[:, 1] - first[:, 1] * second[:, 0]


def measure_edges(corners: FloatArray) -> FloatArray:
    """Return, for each triangle and corner, the length of the edge to the previous corner."""
    return np.asarray(np.linalg.norm(corners - np.roll(corners, 1, axis=1), axis=2))
