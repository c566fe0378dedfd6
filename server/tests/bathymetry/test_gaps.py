import numpy as np
import pytest

from covewatch.bathymetry.importing import raster_reader
from tests.bathymetry.factories import (
    build_circle,
    build_model,
    build_raster_cells,
    is_surveyed,
    write_contours,
    write_raster,
)

REEF = build_circle(20)


@pytest.mark.parametrize(("marker", "nodata"), [(-1, -1), (np.nan, None), (-9999, None), (255, None)])
def test_hole_in_a_raster_is_unsurveyed(tmp_path, marker, nodata):
    cells = build_raster_cells()
    cells[15:17, 22:24] = marker

    assert not is_surveyed(build_model(write_raster(tmp_path, cells, nodata=nodata)), east=30, north=40)


def test_hole_in_a_reduced_raster_is_unsurveyed(tmp_path, monkeypatch):
    monkeypatch.setattr(raster_reader, "MAX_SOUNDING_COUNT", 2_000)
    monkeypatch.setattr(raster_reader, "CELLS_PER_STRIP", 5_000)
    cells = build_raster_cells(cell_size=2)
    cells[75:85, 110:120] = np.nan

    model = build_model(write_raster(tmp_path, cells))

    assert not is_surveyed(model, east=30, north=40)
    assert model.surveyed_fraction > 0.98


def test_raster_gap_that_extends_from_the_shore_is_unsurveyed(tmp_path):
    cells = build_raster_cells()
    cells[18:22, 24:] = np.nan

    assert not is_surveyed(build_model(write_raster(tmp_path, cells)), east=60)


def test_narrow_raster_gap_along_the_shore_is_surveyed(tmp_path):
    cells = build_raster_cells()
    cells[cells < 1] = np.nan

    assert build_model(write_raster(tmp_path, cells)).surveyed_fraction == 1


@pytest.mark.parametrize(
    "contours",
    [
        pytest.param([(build_circle(170) - build_circle(100), 0), (build_circle(100) - REEF, 20)], id="bands"),
        pytest.param([(build_circle(150) - REEF, 10), (build_circle(100) - REEF, 20)], id="nested rings"),
        pytest.param([(build_circle(150), 10), (build_circle(100), 20), (REEF, -9999)], id="no-data marker"),
        pytest.param([(build_circle(150), 10), (build_circle(100), 20), (REEF, None)], id="no value"),
    ],
)
def test_hole_in_polygons_is_unsurveyed(tmp_path, contours):
    model = build_model(write_contours(tmp_path, *contours))

    assert not is_surveyed(model, east=5)
    assert model.surveyed_fraction > 0.98
