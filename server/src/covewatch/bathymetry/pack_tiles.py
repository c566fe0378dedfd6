"""The tiles that an offline pack holds."""

from statistics import mean

from covewatch.bathymetry.blocks import decode_block
from covewatch.bathymetry.grid import MIN_ZOOM, Tile
from covewatch.bathymetry.rendering import EMPTY_TILE_PNG, render_tile
from covewatch.bathymetry.water_tiles import ChartWater

MAX_PACK_ZOOM = 16
MAX_PACK_TILE_COUNT = 2000
MIN_SAMPLE_TILE_COUNT = 6
TILES_PER_SAMPLE = 20


def list_pack_tiles(water: ChartWater, *, max_tile_count: int = MAX_PACK_TILE_COUNT) -> list[Tile]:
    """Return whole zoom levels, from the lowest up to the last one that fits `max_tile_count`."""
    tiles: list[Tile] = []
    for zoom in range(MIN_ZOOM, MAX_PACK_ZOOM + 1):
        zoom_tiles = water.list_tiles(zoom)
        if len(tiles) + len(zoom_tiles) > max_tile_count:
            break
        tiles += zoom_tiles
    return tiles


def estimate_pack_tiles_size_bytes(water: ChartWater) -> int:
    """Render a sample of the tiles. The blocks of `water` must have their depths."""
    tiles = list_pack_tiles(water)
    rows_by_block_tile = {row.tile: row for row in water.block_rows}

    def measure_size_bytes(tile: Tile) -> int:
        block = decode_block(rows_by_block_tile[tile.get_ancestor(water.model_zoom)])
        return len(render_tile(block, tile) or EMPTY_TILE_PNG)

    # Evenly spaced indexes weight each zoom by its tile count.
    sample_count = max(MIN_SAMPLE_TILE_COUNT, len(tiles) // TILES_PER_SAMPLE)
    sample_tiles = [tiles[int((index + 0.5) * len(tiles) / sample_count)] for index in range(sample_count)]
    return round(mean(map(measure_size_bytes, sample_tiles)) * len(tiles))
