"""Contour labels. Each lies wholly inside its tile, so no tile depends on the labels of another."""

from dataclasses import dataclass
from functools import cache

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from covewatch.bathymetry.contour_field import ContourField
from covewatch.bathymetry.grid import TILE_SIZE, FloatArray
from covewatch.bathymetry.rules import CONTOUR_DEPTHS_FT

SUPERSAMPLING_FACTOR = 4
FONT = ImageFont.load_default(size=11 * SUPERSAMPLING_FACTOR)
MAX_LABELS_PER_TILE = 3
# No single color has a contrast of 4.5 with the water of both themes, so a label has its own background.
TEXT_COLOR = "#0B2034"
BACKGROUND_COLOR = "#8DBDE2"

# In pixels.
LABEL_RADIUS = 16
LABEL_PADDING = 2.25
CORNER_RADIUS = 4
TEXT_STROKE_WIDTH = 0.25
BASELINE_RADIUS = 15
MAX_BASELINE_DEVIATION = 3
MIN_CONTOUR_SPACING = 6
AMPLE_CONTOUR_SPACING = 20
MIN_LABEL_DISTANCE = 90
CENTER_DISTANCE_SCALE = 60


@dataclass(frozen=True)
class Label:
    text: str
    x: int
    y: int
    # Counterclockwise, from -90 to 90.
    angle_degrees: float


def place_labels(field: ContourField, water_coverage: FloatArray) -> list[Label]:
    """Choose straight, uncrowded stretches of different contours, away from the shore and from each other."""
    is_candidate = (np.abs(field.distances) < 0.5) & (field.spacings > MIN_CONTOUR_SPACING)
    interior = slice(LABEL_RADIUS, -LABEL_RADIUS)
    y, x = (indexes + LABEL_RADIUS for indexes in np.nonzero(is_candidate[interior, interior]))
    contour_indexes = field.contour_indexes[y, x]
    angles = (np.arctan2(field.east_gradients[y, x], field.south_gradients[y, x]) + np.pi / 2) % np.pi - np.pi / 2

    x_offsets, y_offsets = np.rint(BASELINE_RADIUS * np.array([np.cos(angles), -np.sin(angles)])).astype(int)
    ends = np.array([y - y_offsets, y + y_offsets]), np.array([x - x_offsets, x + x_offsets])
    sides = np.array([y - x_offsets // 2, y + x_offsets // 2]), np.array([x + y_offsets // 2, x - y_offsets // 2])
    deviations = np.abs(field.distances[ends]).max(axis=0)
    is_available = (
        (deviations < MAX_BASELINE_DEVIATION)
        & (field.contour_indexes[ends] == contour_indexes).all(axis=0)
        & (water_coverage[ends] * water_coverage[sides] == 1).all(axis=0)
    )
    # Preferring the center keeps a label away from those of the neighboring tiles.
    scores = (
        np.minimum(field.spacings[y, x] / AMPLE_CONTOUR_SPACING, 1) * 3
        - deviations / MAX_BASELINE_DEVIATION
        - np.hypot(x - TILE_SIZE / 2, y - TILE_SIZE / 2) / CENTER_DISTANCE_SCALE
    )

    labels: list[Label] = []
    while is_available.any() and len(labels) < MAX_LABELS_PER_TILE:
        best = np.where(is_available, scores, -np.inf).argmax()
        text = str(CONTOUR_DEPTHS_FT[contour_indexes[best]])
        labels.append(Label(text, int(x[best]), int(y[best]), float(np.degrees(angles[best]))))
        is_available &= contour_indexes != contour_indexes[best]
        is_available &= np.hypot(x - x[best], y - y[best]) > MIN_LABEL_DISTANCE
    return labels


def draw_label(tile_image: Image.Image, label: Label) -> None:
    image = _build_label_image(label.text).rotate(label.angle_degrees).reduce(SUPERSAMPLING_FACTOR)
    tile_image.alpha_composite(image, (label.x - LABEL_RADIUS, label.y - LABEL_RADIUS))


@cache
def _build_label_image(text: str) -> Image.Image:
    center, padding = LABEL_RADIUS * SUPERSAMPLING_FACTOR, LABEL_PADDING * SUPERSAMPLING_FACTOR
    image = Image.new("RGBA", (2 * center, 2 * center))
    draw = ImageDraw.Draw(image)
    left, top, right, bottom = draw.textbbox((center, center), text, FONT, anchor="mm")
    box = (left - padding, top - padding, right + padding, bottom + padding)
    draw.rounded_rectangle(box, CORNER_RADIUS * SUPERSAMPLING_FACTOR, BACKGROUND_COLOR)
    stroke_width = TEXT_STROKE_WIDTH * SUPERSAMPLING_FACTOR
    draw.text((center, center), text, TEXT_COLOR, FONT, anchor="mm", stroke_width=stroke_width)
    return image
