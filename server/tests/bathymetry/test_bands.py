import pytest

from covewatch.imports.report import ImportReport
from tests.bathymetry.factories import build_circle, build_model, get_model_depth_ft, write_contours

OUTER_BANDS = [build_circle(170) - build_circle(150), build_circle(150) - build_circle(125)]
BANDS = [*OUTER_BANDS, build_circle(125) - build_circle(100), build_circle(100) - build_circle(25)]
CENTER = build_circle(25)
SHALLOW_LIMITS = (0, 5, 10, 20)
DEEP_LIMITS = (5, 10, 20, 30)


def write_bands(directory, values, *other_contours):
    return write_contours(directory, *zip(BANDS, values, strict=True), *other_contours)


@pytest.mark.parametrize("land", [CENTER, build_circle(300) - build_circle(170)], ids=["island", "mainland"])
def test_land_with_value_zero_does_not_turn_deep_limits_into_shallow_limits(tmp_path, land):
    model = build_model(write_bands(tmp_path, DEEP_LIMITS, (land, 0)))

    assert 5 < get_model_depth_ft(model, east=137) < 10


@pytest.mark.parametrize(("values", "expected_text"), [(SHALLOW_LIMITS, "shallow limit"), (DEEP_LIMITS, "deep limit")])
def test_report_states_how_band_values_were_read(tmp_path, values, expected_text):
    report = ImportReport([], [])

    build_model(write_bands(tmp_path, values), report=report)

    assert expected_text in str(report.warnings[0])


@pytest.mark.parametrize("values", [SHALLOW_LIMITS, DEEP_LIMITS])
@pytest.mark.parametrize("shoal", [CENTER, CENTER.segmentize(1e-5)], ids=["same vertices", "other vertices"])
def test_shoal_directly_inside_a_deep_band_keeps_its_depth(tmp_path, values, shoal):
    model = build_model(write_bands(tmp_path, values, (shoal, values[0])))

    assert max(get_model_depth_ft(model, east=east) for east in range(-24, 25)) <= 5


def test_deep_band_around_a_shoal_keeps_its_depth(tmp_path):
    model = build_model(write_bands(tmp_path, SHALLOW_LIMITS, (CENTER, 0)))

    assert 19 < get_model_depth_ft(model, east=65) < 30


def test_spot_sounding_inside_a_band_keeps_its_depth(tmp_path):
    model = build_model(write_bands(tmp_path, SHALLOW_LIMITS, (build_circle(1, east=60).centroid, 4)))

    assert get_model_depth_ft(model, east=60) <= 4
