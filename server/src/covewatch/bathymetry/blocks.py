"""A block is the part of a depth model under one tile, with a margin so that it renders without its neighbors."""

import zlib
from dataclasses import dataclass
from uuid import UUID

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from covewatch.bathymetry.grid import TILE_SIZE, FloatArray, Tile
from covewatch.bathymetry.models import DepthChartBlock

# Bicubic resampling reads 2 cells beyond a pixel, and the gradient 1 pixel beyond the tile.
BLOCK_MARGIN = 4
BLOCK_SIZE = TILE_SIZE + 2 * BLOCK_MARGIN
DEPTH_DTYPE = "<f4"
# A power of two, so that rounding down to it clears the low bits and the depths compress.
DEPTH_STEP_FT = 1 / 256


@dataclass(frozen=True)
class DepthBlock:
    tile: Tile
    # BLOCK_SIZE rows from north to south. Each value applies at the center of its cell.
    depths_ft: FloatArray
    # In pixels at the zoom of `tile`.
    surveyed_water: BaseGeometry
    unsurveyed_water: BaseGeometry

    def interpolate_depths(self, pixels: FloatArray) -> FloatArray:
        return interpolate_cells(self.depths_ft, pixels - self.tile.get_origin() + BLOCK_MARGIN)


def interpolate_cells(cells: FloatArray, points: FloatArray) -> FloatArray:
    """Interpolate bilinearly at rows of [x, y], measured from the outer corner of the first cell."""
    indexes, fractions = np.divmod(points - 0.5, 1)
    columns, rows = indexes.astype(int).T
    east_weights, south_weights = fractions.T
    north, south = (
        cells[row_indexes, columns] * (1 - east_weights) + cells[row_indexes, columns + 1] * east_weights
        for row_indexes in (rows, rows + 1)
    )
    return np.asarray(north * (1 - south_weights) + south * south_weights)


def encode_block(block: DepthBlock, *, chart_id: UUID) -> DepthChartBlock:
    depths_ft = np.floor(block.depths_ft / DEPTH_STEP_FT) * DEPTH_STEP_FT
    return DepthChartBlock(
        chart_id=chart_id,
        **block.tile._asdict(),
        depths=zlib.compress(depths_ft.astype(DEPTH_DTYPE).tobytes(), level=1),
        surveyed_water=block.surveyed_water.wkb,
        unsurveyed_water=block.unsurveyed_water.wkb,
    )


def decode_block(row: DepthChartBlock) -> DepthBlock:
    return DepthBlock(
        tile=row.tile,
        depths_ft=np.frombuffer(zlib.decompress(row.depths), DEPTH_DTYPE).reshape(BLOCK_SIZE, BLOCK_SIZE),
        surveyed_water=shapely.from_wkb(row.surveyed_water),
        unsurveyed_water=shapely.from_wkb(row.unsurveyed_water),
    )
