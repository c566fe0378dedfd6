"""Contour labels. Each lies wholly inside its tile, so no tile depends on the labels of another."""

from dataclasses import dataclass

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from covewatch.bathymetry.contour_field import ContourField
from covewatch.bathymetry.grid import TILE_SIZE, FloatArray
from covewatch.bathymetry.rules import CONTOUR_DEPTHS_FT

# No single color has a contrast of 4.5 on both themes' water, so dark text gets a light halo.
TEXT_COLOR = "#1B4F78"
HALO_COLOR = "#D2E8F8D9"
SUPERSAMPLING_FACTOR = 4
FONT = ImageFont.load_default(size=11 * SUPERSAMPLING_FACTOR)
MAX_LABELS_PER_TILE = 3

# In pixels.
LABEL_RADIUS = 16
HALO_WIDTH = 1.5
TEXT_STROKE_WIDTH = 0.15
BASELINE_RADIUS = 10
MAX_BASELINE_DEVIATION = 2.5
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
    sides = np.array([y - x_offsets, y + x_offsets]), np.array([x + y_offsets, x - y_offsets])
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


def build_gap_mask(field: ContourField, labels: list[Label]) -> FloatArray:
    """Return 0 where a label interrupts its contour, and 1 elsewhere."""
    mask = np.ones((TILE_SIZE, TILE_SIZE), dtype=np.float32)
    y, x = np.ogrid[:TILE_SIZE, :TILE_SIZE]
    for label in labels:
        gap_radius = FONT.getlength(label.text) / SUPERSAMPLING_FACTOR / 2 + 3 * HALO_WIDTH
        is_near = (x - label.x) ** 2 + (y - label.y) ** 2 < gap_radius**2
        mask[is_near & (field.contour_indexes == field.contour_indexes[label.y, label.x])] = 0
    return mask


def draw_label(tile_image: Image.Image, label: Label) -> None:
    center = LABEL_RADIUS * SUPERSAMPLING_FACTOR
    image = Image.new("RGBA", (2 * center, 2 * center))
    for color, width in ((HALO_COLOR, HALO_WIDTH), (TEXT_COLOR, TEXT_STROKE_WIDTH)):
        ImageDraw.Draw(image).text(
            (center, center), label.text, color, FONT, anchor="mm", stroke_width=width * SUPERSAMPLING_FACTOR
        )
    image = image.rotate(label.angle_degrees, Image.Resampling.BILINEAR).reduce(SUPERSAMPLING_FACTOR)
    tile_image.alpha_composite(image, (label.x - LABEL_RADIUS, label.y - LABEL_RADIUS))
