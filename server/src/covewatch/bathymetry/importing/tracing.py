"""Traces the contour lines of a depth model."""

from collections import defaultdict
from collections.abc import Sequence

import numpy as np
import shapely
from contourpy import ContourGenerator, contour_generator
from shapely import LineString, MultiLineString

from covewatch.bathymetry.blocks import BLOCK_MARGIN, DepthBlock
from covewatch.bathymetry.grid import TILE_SIZE
from covewatch.bathymetry.rules import CONTOUR_DEPTHS_FT

TOLERANCE_CELLS = 0.1
# Makes the ends of a line that continues in the next block compare equal.
VERTEX_DECIMAL_PLACES = 4


def trace_lines(generator: ContourGenerator, level: float) -> list[LineString]:
    return [LineString(np.asarray(vertices).round(VERTEX_DECIMAL_PLACES)) for vertices in generator.lines(level)]


def trace_contours(blocks: Sequence[DepthBlock]) -> dict[int, MultiLineString]:
    """Return the lines on surveyed water by their depth in ft, in pixels at the zoom of `blocks`."""
    sections_by_depth: dict[int, list[LineString]] = defaultdict(list)
    # The extra row and column close the gap to the first cell centers of the next blocks.
    cells = slice(BLOCK_MARGIN, BLOCK_MARGIN + TILE_SIZE + 1)
    centers = np.arange(TILE_SIZE + 1) + 0.5
    for block in blocks:
        left, top = block.tile.get_origin()
        generator = contour_generator(left + centers, top + centers, block.depths_ft[cells, cells])
        for depth_ft in CONTOUR_DEPTHS_FT[: np.searchsorted(CONTOUR_DEPTHS_FT, block.depths_ft.max())]:
            lines = MultiLineString(trace_lines(generator, depth_ft)).intersection(block.surveyed_water)
            sections_by_depth[depth_ft] += [part for part in shapely.get_parts(lines) if part.length > 0]
    return {depth_ft: _merge_sections(sections) for depth_ft, sections in sections_by_depth.items() if sections}


def _merge_sections(sections: list[LineString]) -> MultiLineString:
    lines = shapely.get_parts(shapely.line_merge(MultiLineString(sections)))
    return MultiLineString(list(shapely.simplify(lines, TOLERANCE_CELLS)))
