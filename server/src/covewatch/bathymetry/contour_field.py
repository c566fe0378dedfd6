"""Measures each pixel's distance to the nearest contour, from which lines, band edges and labels are drawn."""

from dataclasses import dataclass

import numpy as np

from covewatch.bathymetry.grid import FloatArray, IndexArray
from covewatch.bathymetry.rules import CONTOUR_DEPTHS_FT

DEPTHS_FT = np.array(CONTOUR_DEPTHS_FT, dtype=np.float32)
MIDPOINTS_FT = (DEPTHS_FT[:-1] + DEPTHS_FT[1:]) / 2
INTERVALS_FT = np.gradient(DEPTHS_FT)
MIN_SLOPE_FT_PER_PIXEL = 1e-6


@dataclass(frozen=True)
class ContourField:
    """Each array has one value for each pixel of a tile. Lengths are in pixels."""

    # Into CONTOUR_DEPTHS_FT.
    contour_indexes: IndexArray
    # Positive on the deep side of the contour.
    distances: FloatArray
    # Between neighboring contours, at the pixel's slope.
    spacings: FloatArray
    east_gradients: FloatArray
    south_gradients: FloatArray


def build_contour_field(padded_depths_ft: FloatArray) -> ContourField:
    """`padded_depths_ft` extends 1 pixel beyond the tile, so that gradients agree along the edges of two tiles."""
    north, south = padded_depths_ft[:-2, 1:-1], padded_depths_ft[2:, 1:-1]
    west, east = padded_depths_ft[1:-1, :-2], padded_depths_ft[1:-1, 2:]
    east_gradients, south_gradients = (east - west) / 2, (south - north) / 2
    slopes = np.maximum(np.sqrt(east_gradients**2 + south_gradients**2), MIN_SLOPE_FT_PER_PIXEL)
    depths_ft = padded_depths_ft[1:-1, 1:-1]
    indexes = np.searchsorted(MIDPOINTS_FT, depths_ft)
    return ContourField(
        contour_indexes=indexes,
        distances=(depths_ft - DEPTHS_FT[indexes]) / slopes,
        spacings=INTERVALS_FT[indexes] / slopes,
        east_gradients=east_gradients,
        south_gradients=south_gradients,
    )
