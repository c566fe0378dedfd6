"""Draws a tile from the block that contains it. Transparency is part of the image, so one tile serves both themes.

Increment `TILE_STYLE_VERSION` with any visible change.
"""

from io import BytesIO

import numpy as np
import shapely
from PIL import Image, ImageDraw
from shapely.geometry.base import BaseGeometry

from covewatch.bathymetry.blocks import BLOCK_MARGIN, DepthBlock
from covewatch.bathymetry.contour_field import ContourField, build_contour_field
from covewatch.bathymetry.grid import TILE_SIZE, FloatArray, Tile
from covewatch.bathymetry.labels import SUPERSAMPLING_FACTOR, draw_label, place_labels
from covewatch.bathymetry.rules import BAND_COLOR, CONTOUR_DEPTHS_FT, OPACITIES_BY_MIN_DEPTH_FT, UNSURVEYED_COLOR
from covewatch.lakes.geometry import extract_polygons

# Item i is the opacity on the shallow side of contour i, and item i + 1 on its deep side.
BAND_OPACITIES = np.array([OPACITIES_BY_MIN_DEPTH_FT.get(depth, 0) for depth in (0, *CONTOUR_DEPTHS_FT)], np.float32)
LINE_COLOR = "#4C88B5"
LINE_OPACITY = 0.7
UNSURVEYED_OPACITY = 0.2
HATCH_OPACITY = 0.3
# Fewer distinct edge colors make a smaller PNG.
ANTIALIASING_STEP_COUNT = 6
PNG_COMPRESSION_LEVEL = 3

# In pixels. A line fades out between these spacings, so that a steep bank does not turn into a solid stripe.
HIDDEN_LINE_SPACING = 1.5
OPAQUE_LINE_SPACING = 6
# Divides TILE_SIZE, so the hatching continues across tiles.
HATCH_PERIOD = 8
HATCH_PATTERN = np.indices((TILE_SIZE, TILE_SIZE)).sum(axis=0) % HATCH_PERIOD == 0
HATCH_OPACITIES = UNSURVEYED_OPACITY + HATCH_OPACITY * HATCH_PATTERN


def encode_png(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "PNG", compress_level=PNG_COMPRESSION_LEVEL)
    return buffer.getvalue()


EMPTY_TILE_PNG = encode_png(Image.new("RGBA", (TILE_SIZE, TILE_SIZE)))


def render_tile(block: DepthBlock, tile: Tile) -> bytes | None:
    """Return the PNG, or None if `tile` has no water."""
    surveyed_coverage = _rasterize_water(block.surveyed_water, block.tile.zoom, tile)
    unsurveyed_coverage = _rasterize_water(block.unsurveyed_water, block.tile.zoom, tile)
    if not surveyed_coverage.any() and not unsurveyed_coverage.any():
        return None

    field = build_contour_field(_resample_depths(block, tile))
    image = _build_layer(BAND_COLOR, _calculate_band_opacities(field) * surveyed_coverage)
    image.alpha_composite(_build_layer(LINE_COLOR, _calculate_line_opacities(field) * surveyed_coverage))
    if unsurveyed_coverage.any():
        image.alpha_composite(_build_layer(UNSURVEYED_COLOR, HATCH_OPACITIES * unsurveyed_coverage))
    for label in place_labels(field, surveyed_coverage):
        draw_label(image, label)
    return encode_png(image)


def _resample_depths(block: DepthBlock, tile: Tile) -> FloatArray:
    """Return the depth at each pixel of `tile`, and at 1 pixel around it."""
    scale = 1 << (tile.zoom - block.tile.zoom)
    size = TILE_SIZE + 2
    left, top = (tile.get_origin() - 1) / scale - block.tile.get_origin() + BLOCK_MARGIN
    box = (left, top, left + size / scale, top + size / scale)
    return np.asarray(Image.fromarray(block.depths_ft).resize((size, size), Image.Resampling.BICUBIC, box))


def _rasterize_water(water: BaseGeometry, water_zoom: int, tile: Tile) -> FloatArray:
    """Return the share of each pixel that `water`, in pixels at `water_zoom`, covers."""
    box = tile.build_box(water_zoom)
    if not water.intersects(box):
        return np.zeros((TILE_SIZE, TILE_SIZE), dtype=np.float32)
    if water.covers(box):
        return np.ones((TILE_SIZE, TILE_SIZE), dtype=np.float32)
    scale = 1 << (tile.zoom - water_zoom)
    mask = Image.new("L", (TILE_SIZE * SUPERSAMPLING_FACTOR, TILE_SIZE * SUPERSAMPLING_FACTOR))
    draw = ImageDraw.Draw(mask)
    # Largest first, so that an island does not erase a pond on it.
    for polygon in sorted(extract_polygons(water), key=lambda polygon: -polygon.envelope.area):
        for ring_index, ring in enumerate(shapely.get_rings(polygon)):
            vertices = (shapely.get_coordinates(ring) * scale - tile.get_origin()) * SUPERSAMPLING_FACTOR
            draw.polygon(np.floor(vertices).ravel().tolist(), fill=255 if ring_index == 0 else 0)
    return _quantize_coverage(np.asarray(mask.reduce(SUPERSAMPLING_FACTOR), dtype=np.float32) / 255)


def _calculate_band_opacities(field: ContourField) -> FloatArray:
    deep_side_coverage = _quantize_coverage(field.distances + 0.5)
    shallow_side, deep_side = BAND_OPACITIES[field.contour_indexes], BAND_OPACITIES[field.contour_indexes + 1]
    return np.asarray(shallow_side + (deep_side - shallow_side) * deep_side_coverage)


def _calculate_line_opacities(field: ContourField) -> FloatArray:
    visibility = ((field.spacings - HIDDEN_LINE_SPACING) / (OPAQUE_LINE_SPACING - HIDDEN_LINE_SPACING)).clip(0, 1)
    return np.asarray(LINE_OPACITY * _quantize_coverage((1 - np.abs(field.distances)) * visibility))


def _quantize_coverage(coverage: FloatArray) -> FloatArray:
    return np.asarray((coverage.clip(0, 1) * ANTIALIASING_STEP_COUNT).round() / ANTIALIASING_STEP_COUNT)


def _build_layer(color: str, opacities: FloatArray) -> Image.Image:
    layer = Image.new("RGBA", (TILE_SIZE, TILE_SIZE), color)
    layer.putalpha(Image.fromarray((opacities * 255).round().astype(np.uint8)))
    return layer
