from datetime import datetime
from uuid import UUID, uuid4, uuid5

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from covewatch.bathymetry.grid import Tile
from covewatch.database import Base
from covewatch.lakes.models import WGS84_SRID

# Part of each tile URL, so that a change to `rendering.py` replaces the tiles in HTTP caches and offline packs.
TILE_STYLE_VERSION = 2


class DepthChart(Base):
    """A lake's current chart. Each import replaces the row, so an `id` identifies one immutable depth model."""

    __tablename__ = "depth_charts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    lake_id: Mapped[UUID] = mapped_column(ForeignKey("lakes.id", ondelete="CASCADE"), unique=True)
    version: Mapped[int]
    is_published: Mapped[bool]
    source: Mapped[str]
    reference_level_ft: Mapped[float | None]
    max_depth_ft: Mapped[float]
    surveyed_fraction: Mapped[float]
    # The zoom at which one cell of the depth model is one pixel of a tile.
    model_zoom: Mapped[int]
    # Estimated at the import.
    pack_tiles_size_bytes: Mapped[int]
    imported_at: Mapped[datetime]

    @property
    def tile_set_id(self) -> UUID:
        return uuid5(self.id, str(TILE_STYLE_VERSION))


class DepthChartBlock(Base):
    """The depth model under one tile, at `model_zoom` or lower. `blocks.py` defines the encoding."""

    __tablename__ = "depth_chart_blocks"

    chart_id: Mapped[UUID] = mapped_column(ForeignKey("depth_charts.id", ondelete="CASCADE"), primary_key=True)
    zoom: Mapped[int] = mapped_column(primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    depths: Mapped[bytes]
    surveyed_water: Mapped[bytes]
    unsurveyed_water: Mapped[bytes]

    @property
    def tile(self) -> Tile:
        return Tile(self.zoom, self.x, self.y)


class DepthChartContour(Base):
    __tablename__ = "depth_chart_contours"

    chart_id: Mapped[UUID] = mapped_column(ForeignKey("depth_charts.id", ondelete="CASCADE"), primary_key=True)
    depth_ft: Mapped[int] = mapped_column(primary_key=True)
    geometry: Mapped[WKBElement] = mapped_column(Geometry("MULTILINESTRING", WGS84_SRID, spatial_index=False))
