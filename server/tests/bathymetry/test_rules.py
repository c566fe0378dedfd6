import pytest

from covewatch.bathymetry.rules import get_depth_range, list_depth_bands


@pytest.mark.parametrize(
    ("depth_ft", "expected"),
    [(0, (0, 3)), (3, (0, 3)), (3.1, (3, 5)), (12, (10, 15)), (20, (15, 20)), (21, (20, 30)), (1645, (1640, 1650))],
)
def test_depth_range(depth_ft, expected):
    assert get_depth_range(depth_ft) == expected


@pytest.mark.parametrize(("max_depth_ft", "expected"), [(12, (10, 15)), (400, (50, None))])
def test_legend_ends_at_the_deepest_band_of_the_chart(max_depth_ft, expected):
    *_, band = list_depth_bands(max_depth_ft)

    assert (band.min_depth_ft, band.max_depth_ft) == expected
