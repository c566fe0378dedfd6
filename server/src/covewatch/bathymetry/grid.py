"""The Web Mercator tile grid. Pixel coordinates run east and south from the north-west corner of the world."""

import math
from typing import NamedTuple, TypeVar

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely import Polygon
from shapely.geometry.base import BaseGeometry

TILE_SIZE = 256
MIN_ZOOM = 3
MAX_ZOOM = 19
MAX_MERCATOR_LAT = 85.0511
EQUATOR_LENGTH_METERS = 40_075_016.686

FloatArray = NDArray[np.floating]
BoolArray = NDArray[np.bool]
IndexArray = NDArray[np.integer]
GeometryT = TypeVar("GeometryT", bound=BaseGeometry)


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int

    def get_ancestor(self, zoom: int) -> "Tile":
        """Return the tile at `zoom` that contains this one, or this one if `zoom` is not lower."""
        shift = max(self.zoom - zoom, 0)
        return Tile(self.zoom - shift, self.x >> shift, self.y >> shift)

    def list_children(self) -> list["Tile"]:
        """Return the four tiles of the next zoom, in row-major order."""
        return [Tile(self.zoom + 1, 2 * self.x + column, 2 * self.y + row) for row in (0, 1) for column in (0, 1)]

    def get_origin(self) -> FloatArray:
        """Return the north-west corner, in pixels at the tile's own zoom."""
        return np.array([self.x * TILE_SIZE, self.y * TILE_SIZE], dtype=float)

    def build_box(self, zoom: int, *, margin: float = 0) -> Polygon:
        """Return the tile's extent in pixels at `zoom`. `margin` is in the tile's own pixels."""
        scale = 2.0 ** (zoom - self.zoom)
        left, top = ((index * TILE_SIZE - margin) * scale for index in (self.x, self.y))
        size = (TILE_SIZE + 2 * margin) * scale
        return shapely.box(left, top, left + size, top + size)


def get_pixel_size_meters(lat: float, zoom: int) -> float:
    return EQUATOR_LENGTH_METERS * math.cos(math.radians(lat)) / (TILE_SIZE << zoom)


def convert_to_pixels(coordinates: FloatArray, zoom: int) -> NDArray[np.float64]:
    """Convert rows of [lng, lat] to rows of [x, y]."""
    lats = np.radians(coordinates[:, 1].clip(-MAX_MERCATOR_LAT, MAX_MERCATOR_LAT))
    fractions = np.column_stack([coordinates[:, 0] / 360, -np.arcsinh(np.tan(lats)) / math.tau])
    return np.asarray((fractions + 0.5) * (TILE_SIZE << zoom))


def find_tile(*, lat: float, lng: float, zoom: int) -> Tile:
    x, y = convert_to_pixels(np.array([[lng, lat]]), zoom)[0] // TILE_SIZE
    return Tile(zoom, int(x), int(y))


def project_to_pixels(geometry: GeometryT, zoom: int) -> GeometryT:
    return shapely.transform(geometry, lambda coordinates: convert_to_pixels(coordinates, zoom))


def project_to_degrees(geometry: GeometryT, zoom: int) -> GeometryT:
    def convert_to_degrees(pixels: FloatArray) -> NDArray[np.float64]:
        x, y = (pixels / (TILE_SIZE << zoom) - 0.5).T
        return np.column_stack([x * 360, np.degrees(np.arctan(np.sinh(-y * math.tau)))])

    return shapely.transform(geometry, convert_to_degrees)
