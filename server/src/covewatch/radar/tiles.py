"""Crops and enlarges provider tiles, because Google Maps on iOS can neither enlarge a tile nor set its opacity."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image

MIN_ZOOM = 3
MAX_ZOOM = 19
TILE_SIZE_PIXELS = 256
MAX_SOURCE_ZOOM = 7
SOURCE_TILE_SIZE_PIXELS = 512
OPACITY = 0.6
ALPHA_LOOKUP_TABLE = [round(alpha * OPACITY) for alpha in range(256)]


@dataclass(frozen=True)
class TileIndex:
    z: int
    x: int
    y: int

    @property
    def is_valid(self) -> bool:
        return MIN_ZOOM <= self.z <= MAX_ZOOM and 0 <= self.x < 1 << self.z and 0 <= self.y < 1 << self.z


def get_source_index(index: TileIndex) -> TileIndex:
    """A source tile has twice the side of a served tile, so it holds the detail of the next zoom."""
    zoom_difference = max(1, index.z - MAX_SOURCE_ZOOM)
    return TileIndex(index.z - zoom_difference, index.x >> zoom_difference, index.y >> zoom_difference)


def decode_source_tile(png: bytes) -> Image.Image:
    """Raise `ValueError` unless `png` is a complete source tile."""
    try:
        with Image.open(BytesIO(png), formats=["PNG"]) as image:
            if image.size != (SOURCE_TILE_SIZE_PIXELS, SOURCE_TILE_SIZE_PIXELS):
                raise ValueError(f"tile must have a side of {SOURCE_TILE_SIZE_PIXELS} px, got {image.size}")
            return image.convert("RGBA")
    except (Image.DecompressionBombError, OSError, SyntaxError) as error:
        raise ValueError("tile is not a complete PNG") from error


def render_tile(source_png: bytes, index: TileIndex) -> bytes:
    tiles_per_side = 1 << (index.z - get_source_index(index).z)
    side = SOURCE_TILE_SIZE_PIXELS / tiles_per_side
    left, top = index.x % tiles_per_side * side, index.y % tiles_per_side * side
    # Unlike a crop, `box` may be a fraction of a pixel and samples the pixels around it, so neighbors have no seam.
    tile = decode_source_tile(source_png).resize(
        (TILE_SIZE_PIXELS, TILE_SIZE_PIXELS), Image.Resampling.BILINEAR, box=(left, top, left + side, top + side)
    )
    tile.putalpha(tile.getchannel("A").point(ALPHA_LOOKUP_TABLE))
    output = BytesIO()
    tile.save(output, "PNG", compress_level=3)
    return output.getvalue()
