import pytest

from tests.bathymetry.factories import build_model, build_raster_cells, build_soundings, write_raster, write_soundings


@pytest.mark.parametrize("marker", [99.9, 255, 888, 999])
def test_frequent_marker_in_a_raster_is_not_a_depth(tmp_path, marker):
    cells = build_raster_cells()
    cells[10:30, 22:32] = marker

    assert build_model(write_raster(tmp_path, cells)).max_depth_ft < 35


def test_marker_does_not_decide_the_sign_of_the_depths(tmp_path):
    cells = -build_raster_cells()
    cells[:, 15:] = 255

    assert build_model(write_raster(tmp_path, cells)).max_depth_ft == pytest.approx(24, abs=1)


def test_single_marker_among_soundings_is_not_a_depth(tmp_path):
    assert build_model(write_soundings(tmp_path, [*build_soundings(), (10, 10, 255)])).max_depth_ft == 35


def test_marker_value_among_similar_depths_is_a_depth(tmp_path):
    soundings = [*build_soundings(lambda depth: depth * 7), (10, 10, 255)]

    assert build_model(write_soundings(tmp_path, soundings)).max_depth_ft == 255
