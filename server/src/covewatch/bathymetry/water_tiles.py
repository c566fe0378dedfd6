"""Lists the tiles that touch a chart's water."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import shapely
from shapely.geometry.base import BaseGeometry
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from covewatch.bathymetry.grid import Tile
from covewatch.bathymetry.models import DepthChart, DepthChartBlock

# The driver holds a batch as hex text, at twice its size.
BATCH_ROW_COUNT = 20


@dataclass(frozen=True)
class ChartWater:
    model_zoom: int
    # Of every zoom.
    block_rows: Sequence[DepthChartBlock]

    def list_tiles(self, zoom: int) -> list[Tile]:
        """Return the tiles at `zoom`, ordered by x and y."""
        block_zoom = min(zoom, self.model_zoom)
        tiles: list[Tile] = []
        for row in self.block_rows:
            if row.zoom == block_zoom:
                waters = [shapely.from_wkb(row.surveyed_water), shapely.from_wkb(row.unsurveyed_water)]
                tiles += _find_water_descendants(row.tile, zoom, waters, block_zoom)
        return sorted(tiles)


async def load_chart_water(session: AsyncSession, *, chart: DepthChart) -> ChartWater:
    """Load the blocks without their depths."""
    statement = select(DepthChartBlock).filter_by(chart_id=chart.id).options(defer(DepthChartBlock.depths))
    result = await session.stream_scalars(statement.execution_options(yield_per=BATCH_ROW_COUNT))
    return ChartWater(chart.model_zoom, [row async for row in result])


def _find_water_descendants(tile: Tile, zoom: int, waters: Sequence[BaseGeometry], water_zoom: int) -> Iterator[Tile]:
    if not shapely.intersects(waters, tile.build_box(water_zoom)).any():
        return
    if tile.zoom == zoom:
        yield tile
        return
    for child in tile.list_children():
        yield from _find_water_descendants(child, zoom, waters, water_zoom)
