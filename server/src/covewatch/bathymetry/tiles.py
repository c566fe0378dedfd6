"""A chart's tiles, for the tile route and for offline packs."""

import asyncio
from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import UUID

import shapely
from shapely.geometry.base import BaseGeometry
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from covewatch.bathymetry.blocks import decode_block
from covewatch.bathymetry.errors import DepthChartNotFoundError
from covewatch.bathymetry.grid import MAX_ZOOM, MIN_ZOOM, Tile
from covewatch.bathymetry.models import DepthChart, DepthChartBlock
from covewatch.bathymetry.rendering import EMPTY_TILE_PNG, render_tile
from covewatch.bathymetry.service import build_block_query
from covewatch.bathymetry.tile_cache import TileCache
from covewatch.database import SessionFactory

# A map requests dozens of tiles at once. A small pool bounds their memory and leaves the default pool to other work.
RENDER_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="depth-tiles")


async def get_tile_png(
    session_factory: SessionFactory, *, data_directory: Path, lake_id: UUID, chart_id: UUID, tile: Tile
) -> bytes:
    """Return the tile from the disk cache, or render and cache it. No connection is held while it renders."""
    cache = TileCache(data_directory, lake_id=lake_id, chart_id=chart_id)
    if png := await asyncio.to_thread(cache.read_tile, tile):
        return png
    statement = build_block_query(tile).where(DepthChart.id == chart_id, DepthChart.lake_id == lake_id)
    async with session_factory() as session:
        result = (await session.execute(statement)).one_or_none()
    if result is None:
        raise DepthChartNotFoundError
    _, row = result
    if row is None:
        return EMPTY_TILE_PNG
    return await asyncio.get_running_loop().run_in_executor(RENDER_EXECUTOR, _render_and_cache_tile, row, tile, cache)


async def list_water_tiles(session: AsyncSession, *, chart: DepthChart, zoom: int) -> list[Tile]:
    """Return the tiles at `zoom` that touch the lake's water, ordered by x and y."""
    if not MIN_ZOOM <= zoom <= MAX_ZOOM:
        raise ValueError(f"zoom must be from {MIN_ZOOM} to {MAX_ZOOM}, got {zoom}")
    statement = select(DepthChartBlock).filter_by(chart_id=chart.id, zoom=min(zoom, chart.model_zoom))
    rows = (await session.scalars(statement.options(defer(DepthChartBlock.depths)))).all()
    return await asyncio.to_thread(_list_tiles_of_blocks, rows, zoom)


def _render_and_cache_tile(row: DepthChartBlock, tile: Tile, cache: TileCache) -> bytes:
    png = render_tile(decode_block(row), tile)
    if png is None:
        return EMPTY_TILE_PNG
    cache.write_tile(tile, png)
    return png


def _list_tiles_of_blocks(rows: Sequence[DepthChartBlock], zoom: int) -> list[Tile]:
    tiles: list[Tile] = []
    for row in rows:
        waters = [shapely.from_wkb(row.surveyed_water), shapely.from_wkb(row.unsurveyed_water)]
        tiles += _find_water_descendants(Tile(row.zoom, row.x, row.y), zoom, waters, row.zoom)
    return sorted(tiles)


def _find_water_descendants(tile: Tile, zoom: int, waters: Sequence[BaseGeometry], water_zoom: int) -> Iterator[Tile]:
    if not shapely.intersects(waters, tile.build_box(water_zoom)).any():
        return
    if tile.zoom == zoom:
        yield tile
        return
    for child in tile.list_children():
        yield from _find_water_descendants(child, zoom, waters, water_zoom)
