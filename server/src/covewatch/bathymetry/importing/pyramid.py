"""Cuts a depth model into blocks at every zoom up to its own. Only tiles with water cost time and memory."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass

import numpy as np
from shapely import MultiPolygon
from shapely.affinity import scale
from shapely.geometry.base import BaseGeometry

from covewatch.bathymetry.blocks import BLOCK_MARGIN, DepthBlock
from covewatch.bathymetry.grid import MIN_ZOOM, TILE_SIZE, FloatArray, Tile
from covewatch.bathymetry.importing.surface import Surface
from covewatch.imports.report import ProgressCallback
from covewatch.lakes.geometry import extract_polygons

LAND_DEPTHS_FT = np.zeros((TILE_SIZE, TILE_SIZE), dtype=np.float32)
OVERVIEW_TOLERANCE_PIXELS = 0.1


@dataclass(frozen=True)
class TileWater:
    tile: Tile
    # In pixels at the model's zoom.
    surveyed: BaseGeometry
    unsurveyed: BaseGeometry


def build_blocks(
    surface: Surface, *, surveyed: BaseGeometry, unsurveyed: BaseGeometry, zoom: int, on_progress: ProgressCallback
) -> list[DepthBlock]:
    waters = list(_split_water(TileWater(Tile(0, 0, 0), surveyed, unsurveyed), zoom))
    depths_by_tile: dict[Tile, FloatArray] = {}
    for completed_count, water in enumerate(waters):
        on_progress(completed_count, len(waters))
        tile = water.tile
        is_overview = tile.zoom < zoom
        depths_by_tile[tile] = _merge_children(tile, depths_by_tile) if is_overview else surface.calculate_depths(tile)
    return [
        DepthBlock(
            tile=water.tile,
            depths_ft=_add_margin(water.tile, depths_by_tile),
            surveyed_water=_scale_water(water.surveyed, zoom, water.tile.zoom),
            unsurveyed_water=_scale_water(water.unsurveyed, zoom, water.tile.zoom),
        )
        for water in waters
    ]


def _split_water(parent: TileWater, model_zoom: int) -> Iterator[TileWater]:
    """Yield the descendants of `parent` that have water, each after its own descendants."""
    for tile in parent.tile.list_children():
        box = tile.build_box(model_zoom, margin=BLOCK_MARGIN)
        water = TileWater(tile, _clip_water(parent.surveyed, box), _clip_water(parent.unsurveyed, box))
        if water.surveyed.is_empty and water.unsurveyed.is_empty:
            continue
        if tile.zoom < model_zoom:
            yield from _split_water(water, model_zoom)
        if tile.zoom >= MIN_ZOOM:
            yield water


def _clip_water(water: BaseGeometry, box: BaseGeometry) -> BaseGeometry:
    return water if box.contains(water) else MultiPolygon(extract_polygons(water.intersection(box)))


def _scale_water(water: BaseGeometry, model_zoom: int, zoom: int) -> BaseGeometry:
    if zoom == model_zoom:
        return water
    factor = 2.0 ** (zoom - model_zoom)
    scaled = scale(water, factor, factor, origin=(0, 0))
    # A lake smaller than the tolerance would vanish.
    return scaled.simplify(OVERVIEW_TOLERANCE_PIXELS, preserve_topology=False) or scaled.convex_hull


def _merge_children(tile: Tile, depths_by_tile: Mapping[Tile, FloatArray]) -> FloatArray:
    """Keep the shallowest of each four cells, so that zooming out never hides a hump."""
    children = [depths_by_tile.get(child, LAND_DEPTHS_FT) for child in tile.list_children()]
    cells = np.block([children[:2], children[2:]])
    rows = np.minimum(cells[::2], cells[1::2])
    return np.asarray(np.minimum(rows[:, ::2], rows[:, 1::2]))


def _add_margin(tile: Tile, depths_by_tile: Mapping[Tile, FloatArray]) -> FloatArray:
    slices_by_offset = {-1: slice(-BLOCK_MARGIN, None), 0: slice(None), 1: slice(BLOCK_MARGIN)}

    def get_neighbor_cells(x_offset: int, y_offset: int) -> FloatArray:
        depths_ft = depths_by_tile.get(Tile(tile.zoom, tile.x + x_offset, tile.y + y_offset), LAND_DEPTHS_FT)
        return depths_ft[slices_by_offset[y_offset], slices_by_offset[x_offset]]

    return np.block([[get_neighbor_cells(x, y) for x in slices_by_offset] for y in slices_by_offset])
