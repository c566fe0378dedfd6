"""Turns contour lines into samples.

A triangle with all corners on one contour is flat, which would erase every hump, hole and spur that only that contour
outlines. Each such triangle gets a further sample, between the contour's depth and the next one on that side.
"""

from dataclasses import dataclass

import numpy as np
import shapely
from scipy.spatial import KDTree

from covewatch.bathymetry.grid import BoolArray, FloatArray, IndexArray, project_to_pixels
from covewatch.bathymetry.importing.samples import (
    LINE_SAMPLE_SPACING_CELLS,
    Mesh,
    Samples,
    calculate_cross_products,
    find_minimum_per_bin,
    measure_edges,
)
from covewatch.bathymetry.importing.survey import ContourSurvey

COINCIDENT_DISTANCE_CELLS = 0.05
# Where the votes for a line's deep side are closer than this share of all votes, both sides count as shallow.
MIN_VOTE_MARGIN = 0.2


@dataclass(frozen=True)
class ContourPoints:
    points: FloatArray
    tangents: FloatArray
    line_indexes: IndexArray

    def select_rows(self, selection: BoolArray | IndexArray) -> "ContourPoints":
        return ContourPoints(self.points[selection], self.tangents[selection], self.line_indexes[selection])

    def append_rows(self, other: "ContourPoints") -> "ContourPoints":
        return ContourPoints(
            np.concatenate([self.points, other.points]),
            np.concatenate([self.tangents, other.tangents]),
            np.concatenate([self.line_indexes, other.line_indexes]),
        )


def sample_lines(survey: ContourSurvey, zoom: int) -> ContourPoints:
    lines = [project_to_pixels(line, zoom) for line in survey.lines]
    points_by_line = [
        shapely.get_coordinates(line.segmentize(LINE_SAMPLE_SPACING_CELLS) if line.length else line) for line in lines
    ]
    return ContourPoints(
        points=np.concatenate(points_by_line),
        tangents=np.concatenate([np.gradient(points, axis=0) for points in points_by_line]),
        line_indexes=np.repeat(np.arange(len(lines)), [len(points) for points in points_by_line]),
    )


def build_contour_samples(contours: ContourPoints, depths_ft: FloatArray, shore_points: FloatArray) -> Samples:
    """`depths_ft` has one item for each point. Where lines coincide, the shallower one is kept."""
    indexes = find_minimum_per_bin(contours.points, depths_ft, COINCIDENT_DISTANCE_CELLS)
    samples = Samples(contours.points, depths_ft).select_rows(indexes)
    return samples.append_rows(_sample_flat_triangles(Mesh(samples, shore_points), contours.select_rows(indexes)))


def _sample_flat_triangles(mesh: Mesh, contours: ContourPoints) -> Samples:
    points, depths_ft = mesh.vertices.points, mesh.vertices.depths_ft
    starts, ends = _find_flat_chords(mesh)
    deep_sides, slopes = _measure_lines(mesh, contours)

    def is_on_deep_side(origins: IndexArray, targets: IndexArray) -> BoolArray:
        sides = calculate_cross_products(contours.tangents[origins], points[targets] - points[origins])
        return sides * deep_sides[contours.line_indexes[origins]] > 0

    levels_ft = np.unique(depths_ft)
    levels_ft = np.append(levels_ft, levels_ft[-1] + np.diff(levels_ft, prepend=0)[-1])
    level_steps = np.where(is_on_deep_side(starts, ends) & is_on_deep_side(ends, starts), 1, -1)
    intervals_ft = levels_ft[np.searchsorted(levels_ft, depths_ft[starts]) + level_steps] - depths_ft[starts]

    midpoints = (points[starts] + points[ends]) / 2
    distances = np.asarray(KDTree(points).query(midpoints)[0])
    # The bed leaves the contour at the slope around it, and levels off before the next contour's depth.
    changes_ft = slopes[contours.line_indexes[starts]] * distances
    samples = Samples(midpoints, depths_ft[starts] + intervals_ft * changes_ft / (changes_ft + np.abs(intervals_ft)))
    # A sample closer than this would dent the line.
    return samples.select_rows(distances > LINE_SAMPLE_SPACING_CELLS)


def _find_flat_chords(mesh: Mesh) -> tuple[IndexArray, IndexArray]:
    """Return the start and end vertices of the longest edge of each flat triangle under water."""
    triangles = mesh.list_survey_triangles()
    corner_depths_ft = mesh.vertices.depths_ft[triangles]
    triangles = triangles[(np.ptp(corner_depths_ft, axis=1) == 0) & (corner_depths_ft[:, 0] > 0)]
    corner_indexes = measure_edges(mesh.vertices.points[triangles]).argmax(axis=1)
    chords = np.take_along_axis(triangles, np.column_stack([corner_indexes, corner_indexes - 1]), axis=1)
    starts, ends = np.unique(np.sort(chords, axis=1), axis=0).T
    return starts, ends


def _measure_lines(mesh: Mesh, contours: ContourPoints) -> tuple[FloatArray, FloatArray]:
    """Return each line's deep side, as the sign of a cross product with its tangent, and its mean slope in ft a cell.

    Each edge from the line to a vertex of another depth casts one vote for the deep side.
    """
    points, depths_ft = mesh.vertices.points, mesh.vertices.depths_ft
    triangles = mesh.triangulation.simplices
    starts, ends = triangles.ravel(), np.roll(triangles, 1, axis=1).ravel()
    is_voting = (starts < len(contours.points)) & (depths_ft[starts] != depths_ft[ends])
    starts, ends = starts[is_voting], ends[is_voting]
    offsets, changes_ft = points[ends] - points[starts], depths_ft[ends] - depths_ft[starts]

    def average_by_line(values: FloatArray) -> FloatArray:
        line_indexes, line_count = contours.line_indexes[starts], int(contours.line_indexes.max()) + 1
        edge_counts = np.bincount(line_indexes, minlength=line_count)
        return np.bincount(line_indexes, values, line_count) / np.maximum(edge_counts, 1)

    votes = average_by_line(np.sign(calculate_cross_products(contours.tangents[starts], offsets) * changes_ft))
    edge_slopes = np.abs(changes_ft) / np.maximum(np.linalg.norm(offsets, axis=1), 1)
    slopes = average_by_line(edge_slopes)
    return np.sign(votes) * (np.abs(votes) > MIN_VOTE_MARGIN), np.where(slopes > 0, slopes, np.median(edge_slopes))
