import asyncio
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import UUID

from covewatch.bathymetry.blocks import decode_block
from covewatch.bathymetry.errors import DepthChartNotFoundError
from covewatch.bathymetry.grid import Tile
from covewatch.bathymetry.models import DepthChart, DepthChartBlock
from covewatch.bathymetry.rendering import EMPTY_TILE_PNG, render_tile
from covewatch.bathymetry.service import build_block_query
from covewatch.bathymetry.tile_cache import TileCache
from covewatch.database import SessionFactory

# A map requests dozens of tiles at once. A small pool bounds their memory and leaves the default pool to other work.
RENDER_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="depth-tiles")


async def get_tile_png(
    session_factory: SessionFactory, *, data_directory: Path, lake_id: UUID, tile_set_id: UUID, tile: Tile
) -> bytes:
    """Return the tile from the disk cache, or render and cache it. No connection is held while it renders."""
    cache = TileCache(data_directory, lake_id=lake_id, tile_set_id=tile_set_id)
    if png := await asyncio.to_thread(cache.read_tile, tile):
        return png
    async with session_factory.begin() as session:
        result = await session.execute(build_block_query(tile).where(DepthChart.lake_id == lake_id))
        chart, block_row = result.one_or_none() or (None, None)
    if chart is None or chart.tile_set_id != tile_set_id:
        raise DepthChartNotFoundError
    if block_row is None:
        return EMPTY_TILE_PNG
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(RENDER_EXECUTOR, _render_and_cache_tile, block_row, tile, cache)


def _render_and_cache_tile(block_row: DepthChartBlock, tile: Tile, cache: TileCache) -> bytes:
    png = render_tile(decode_block(block_row), tile)
    if png is None:
        return EMPTY_TILE_PNG
    cache.write_tile(tile, png)
    return png
