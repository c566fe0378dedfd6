"""Converts a survey's values to feet below the surface, and rejects values that are not depths."""

import numpy as np
from scipy.spatial import KDTree

from covewatch.bathymetry.grid import BoolArray, FloatArray
from covewatch.bathymetry.importing.options import ChartOptions
from covewatch.bathymetry.rules import MAX_DEPTH_FT
from covewatch.imports.errors import ImportFileError
from covewatch.imports.values import FEET_BY_UNIT

MAX_DRY_FRACTION = 0.25
MAX_DRY_HEIGHT_FT = 50
# A survey whose shallowest value exceeds this, and half of its deepest, never approaches the surface.
MAX_SHALLOWEST_DEPTH_FT = 100
MIN_OUTLIER_DEPTH_FT = 300
OUTLIER_FACTOR = 5

# In the file's own unit, with either sign. Larger markers are beyond MAX_DEPTH_FT.
NO_DATA_MARKERS = (99, 99.9, 99.99, 127, 128, 255, 999, 999.9, 999.99)
SIMILAR_VALUE_TOLERANCE = 0.1
MAX_MARKER_COUNT_PER_SIMILAR_VALUE = 3

MIN_TREND_POINT_COUNT = 20
MAX_TREND_POINT_COUNT = 2_000
MIN_SHORE_DISTANCE_RATIO = 3
INVERTED_TREND_CORRELATION = -0.3


def find_no_data_markers(values: FloatArray) -> BoolArray:
    """Select each of `NO_DATA_MARKERS` that lies beyond the other depths in `values`, and that few of them approach."""
    magnitudes = np.abs(values).round(3)
    other_magnitudes = magnitudes[~np.isin(magnitudes, NO_DATA_MARKERS) & (magnitudes <= MAX_DEPTH_FT)]
    if not other_magnitudes.any():
        return np.zeros(len(values), dtype=bool)
    max_magnitude = np.percentile(other_magnitudes, 99, method="higher")

    def is_isolated(marker: float) -> bool:
        similar_count = np.count_nonzero(np.isclose(other_magnitudes, marker, rtol=SIMILAR_VALUE_TOLERANCE))
        return bool(np.count_nonzero(magnitudes == marker) > MAX_MARKER_COUNT_PER_SIMILAR_VALUE * similar_count)

    return np.isin(magnitudes, [marker for marker in NO_DATA_MARKERS if marker > max_magnitude and is_isolated(marker)])


def convert_to_depths(
    values: FloatArray, points: FloatArray, shore_points: FloatArray, *, value_name: str, options: ChartOptions
) -> FloatArray:
    """`values` and `points` are the part of a survey that lies on the water. The usual sign among them means down."""
    values_ft = values * FEET_BY_UNIT[options.unit]
    description = f"The values of {value_name} ({values.min():g} to {values.max():g} {options.unit})"
    if options.has_elevations and options.reference_level_ft is not None:
        depths_ft = options.reference_level_ft - values_ft
        if np.mean(depths_ft <= 0) > MAX_DRY_FRACTION or _is_far_from_surface(depths_ft):
            raise ImportFileError(
                f"{description} are not bed elevations under --reference-level-ft {options.reference_level_ft:g}; "
                "check the level and --unit"
            )
        return depths_ft

    if not values.any():
        raise ImportFileError(f"Every value of {value_name} on the lake is 0; check --depth-field")
    # A no-data marker such as -9999 must not decide the sign.
    is_in_range = np.abs(values_ft) <= MAX_DEPTH_FT
    is_negative_down = np.sign(values_ft[is_in_range]).sum() < 0
    depths_ft = -values_ft if is_negative_down else values_ft
    if "elev" in value_name.casefold() and not is_negative_down:
        evidence = "the field is named so"
    elif not depths_ft[is_in_range].any() or _is_far_from_surface(depths_ft[is_in_range]):
        evidence = "none is near the surface"
    elif np.mean(depths_ft[is_in_range] < 0) > MAX_DRY_FRACTION:
        evidence = "both signs are common"
    elif _is_deepest_near_shore(depths_ft[is_in_range], points[is_in_range], shore_points):
        evidence = "they would make the lake deepest along its shore"
    else:
        return depths_ft
    raise ImportFileError(
        f"{description} look like elevations, not depths: {evidence}; "
        "pass another --depth-field, or --elevations with --reference-level-ft"
    )


def find_plausible_depths(depths_ft: FloatArray) -> BoolArray:
    """Exclude the depths that are far outside the range of the others."""
    is_in_range = (depths_ft >= -MAX_DRY_HEIGHT_FT) & (depths_ft <= MAX_DEPTH_FT)
    # Each distinct depth counts once, so that a frequent no-data marker cannot become the typical depth.
    typical_depth_ft = float(np.percentile(np.unique(depths_ft[is_in_range]), 90, method="lower"))
    return is_in_range & (depths_ft <= max(MIN_OUTLIER_DEPTH_FT, OUTLIER_FACTOR * typical_depth_ft))


def _is_far_from_surface(depths_ft: FloatArray) -> bool:
    # Some files have 0 for a missing value.
    shallowest_ft, deepest_ft = np.percentile(depths_ft[depths_ft != 0], [1, 99])
    return bool(shallowest_ft > min(max(MAX_SHALLOWEST_DEPTH_FT, deepest_ft / 2), MAX_DEPTH_FT))


def _is_deepest_near_shore(depths_ft: FloatArray, points: FloatArray, shore_points: FloatArray) -> bool:
    indexes = np.random.default_rng(0).permutation(len(points))[:MAX_TREND_POINT_COUNT]
    if len(indexes) < MIN_TREND_POINT_COUNT or np.ptp(depths_ft[indexes]) == 0:
        return False
    shore_distances, _ = KDTree(shore_points).query(points[indexes])
    near_distance, far_distance = np.percentile(shore_distances, [5, 95])
    # A survey of one offshore shoal also gets shallower away from the shore, but does not reach the shore.
    if far_distance <= MIN_SHORE_DISTANCE_RATIO * near_distance:
        return False
    return bool(np.corrcoef(shore_distances, depths_ft[indexes])[0, 1] < INVERTED_TREND_CORRELATION)
