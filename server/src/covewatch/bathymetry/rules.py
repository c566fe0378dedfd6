"""The depths at which a chart divides the water, and the colors that it draws them in."""

from bisect import bisect_left
from itertools import zip_longest

from covewatch.bathymetry.schemas import DepthBand

# Lake Baikal, the deepest lake, has 5,387 ft.
MAX_DEPTH_FT = 5_500
RANGE_LIMITS_FT = (0, 3, 5, 10, 15, *range(20, MAX_DEPTH_FT + 1, 10))
CONTOUR_DEPTHS_FT = tuple(depth for depth in RANGE_LIMITS_FT[1:] if depth <= 100 or depth % 50 == 0)

BAND_COLOR = "#3C96D7"
UNSURVEYED_COLOR = "#7F8C99"
OPACITIES_BY_MIN_DEPTH_FT = {0: 0.56, 3: 0.47, 5: 0.37, 10: 0.28, 15: 0.21, 20: 0.14, 30: 0.08, 40: 0.04, 50: 0.0}


def get_depth_range(depth_ft: float) -> tuple[int, int]:
    """A depth that equals a limit belongs to the shallower range."""
    index = bisect_left(RANGE_LIMITS_FT, depth_ft, lo=1, hi=len(RANGE_LIMITS_FT) - 1)
    return RANGE_LIMITS_FT[index - 1], RANGE_LIMITS_FT[index]


def list_depth_bands(max_depth_ft: float) -> list[DepthBand]:
    """Return the bands that occur on a chart whose greatest depth is `max_depth_ft`."""
    limits = list(OPACITIES_BY_MIN_DEPTH_FT)
    return [
        DepthBand(min_depth_ft=limit, max_depth_ft=next_limit, opacity=OPACITIES_BY_MIN_DEPTH_FT[limit])
        for limit, next_limit in zip_longest(limits, limits[1:])
        if limit <= max_depth_ft
    ]
