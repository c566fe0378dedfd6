import numpy as np
import pytest
from shapely import LineString, MultiPolygon, Point

from covewatch.bathymetry.blocks import BLOCK_MARGIN
from covewatch.bathymetry.grid import find_tile, project_to_pixels
from covewatch.bathymetry.importing import raster_reader
from covewatch.imports.report import ImportReport
from tests.bathymetry.factories import (
    SHORELINE,
    build_circle,
    build_model,
    build_raster_cells,
    build_soundings,
    convert_to_degrees,
    get_block,
    get_model_depth_ft,
    get_position,
    write_contours,
    write_raster,
    write_soundings,
)

RINGS = [(build_circle(125), 10), (build_circle(75), 20), (build_circle(25), 30)]
LINES = [(LineString(polygon.exterior), depth) for polygon, depth in RINGS]


@pytest.mark.parametrize(("unit", "factor"), [("ft", 1), ("ft", -1), ("m", 0.3048), ("m", -0.3048)])
def test_soundings_give_feet_below_the_surface(tmp_path, unit, factor):
    model = build_model(write_soundings(tmp_path, build_soundings(lambda depth: depth * factor)), unit=unit)

    assert get_model_depth_ft(model, east=50) == pytest.approx(25, abs=0.5)


def test_vector_soundings_give_the_same_depth(tmp_path):
    points = [(convert_to_degrees(Point(east, north)), depth) for east, north, depth in build_soundings()]

    assert get_model_depth_ft(build_model(write_contours(tmp_path, *points)), east=50) == pytest.approx(25, abs=0.5)


def test_elevations_are_subtracted_from_the_reference_level(tmp_path):
    path = write_soundings(tmp_path, build_soundings(lambda depth: 850 - depth))

    model = build_model(path, has_elevations=True, reference_level_ft=850)

    assert get_model_depth_ft(model, east=50) == pytest.approx(25, abs=0.5)


@pytest.mark.parametrize(("spacing", "east"), [(2, 11), (40, 11), (20, 0.2)], ids=["dense", "sparse", "block edge"])
def test_single_shallow_sounding_is_not_smoothed_away(tmp_path, spacing, east):
    model = build_model(write_soundings(tmp_path, [*build_soundings(spacing=spacing), (east, 7, 2)]))

    assert get_model_depth_ft(model, east=east, north=7) <= 2


def test_overview_keeps_a_hump(tmp_path):
    model = build_model(write_soundings(tmp_path, [*build_soundings(), (11, 7, 2)]))

    block = get_block(model, find_tile(**get_position(11, 7), zoom=12))
    pixel = project_to_pixels(convert_to_degrees(Point(11, 7)), 12).coords[0]
    column, row = (pixel - block.tile.get_origin() + BLOCK_MARGIN).astype(int)
    assert block.depths_ft[row, column] < 3


def test_flat_bed_is_nowhere_deeper_than_its_soundings(tmp_path):
    model = build_model(write_soundings(tmp_path, build_soundings(lambda _depth: 20, spacing=80)))

    assert max(block.depths_ft.max() for block in model.blocks) < 20


def test_single_sounding_covers_only_its_surroundings(tmp_path):
    assert build_model(write_soundings(tmp_path, [(0, 0, 12)])).surveyed_fraction == pytest.approx(0.08, abs=0.01)


def test_bed_rises_to_an_island(tmp_path):
    model = build_model(write_soundings(tmp_path), shoreline=MultiPolygon([SHORELINE - build_circle(30)]))

    assert get_model_depth_ft(model, east=30.5) < 3


@pytest.mark.parametrize("contours", [RINGS, LINES], ids=["polygons", "lines"])
@pytest.mark.parametrize(("east", "min_depth_ft", "max_depth_ft"), [(150, 4, 6), (50, 24, 26), (0, 30.5, 35)])
def test_contours_are_interpolated(tmp_path, contours, east, min_depth_ft, max_depth_ft):
    model = build_model(write_contours(tmp_path, *contours))

    assert min_depth_ft < get_model_depth_ft(model, east=east) < max_depth_ft


def test_shallow_ring_inside_a_deeper_ring_is_a_hump(tmp_path):
    model = build_model(write_contours(tmp_path, *RINGS, (build_circle(12, east=50), 10)))

    assert get_model_depth_ft(model, east=50) < 9


def test_spot_sounding_among_contours_is_charted(tmp_path):
    model = build_model(write_contours(tmp_path, *LINES, (convert_to_degrees(Point(50, 0)), 4)))

    assert get_model_depth_ft(model, east=50) <= 4


@pytest.mark.parametrize("values", [(0, 10, 20), (10, 20, 30)], ids=["shallow limits", "deep limits"])
@pytest.mark.parametrize(("east", "expected_depth_ft"), [(165, 1), (100, 15)])
def test_adjoining_bands_give_the_depth_of_their_edges(tmp_path, values, east, expected_depth_ft):
    bands = [build_circle(170) - build_circle(125), build_circle(125) - build_circle(75), build_circle(75)]

    model = build_model(write_contours(tmp_path, *zip(bands, values, strict=True)))

    assert get_model_depth_ft(model, east=east) == pytest.approx(expected_depth_ft, abs=1)


def test_traced_contour_is_one_ring_across_blocks(tmp_path):
    (line,) = build_model(write_soundings(tmp_path)).contours_by_depth_ft[20].geoms

    assert line.is_closed
    assert (build_circle(78) - build_circle(72)).contains(line)


def test_raster_cells_are_placed_at_their_centers(tmp_path):
    model = build_model(write_raster(tmp_path, -build_raster_cells()))

    assert get_model_depth_ft(model, east=30, north=-40) == pytest.approx(25, abs=0.3)


@pytest.mark.parametrize(("marker", "nodata"), [(0, 0), (np.nan, None), (-9999, None)])
def test_raster_without_data_is_unsurveyed(tmp_path, marker, nodata):
    cells = build_raster_cells()
    cells[:, 15:] = marker

    assert build_model(write_raster(tmp_path, cells, nodata=nodata)).surveyed_fraction == pytest.approx(0.32, abs=0.01)


def test_reduced_raster_keeps_a_one_cell_hump(tmp_path, monkeypatch):
    monkeypatch.setattr(raster_reader, "MAX_SOUNDING_COUNT", 2_000)
    monkeypatch.setattr(raster_reader, "CELLS_PER_STRIP", 5_000)
    cells = build_raster_cells(cell_size=2)
    cells[90, 105] = 2

    assert get_model_depth_ft(build_model(write_raster(tmp_path, -cells)), east=11, north=19) <= 2


@pytest.mark.parametrize(
    ("sounding", "reason"),
    [
        ((900, 0, 5), "not on the lake's water"),
        ((10, 10, 999), "999 is not a plausible depth in this survey"),
        ((10, 10, -9999), "-9999 is not a plausible depth in this survey"),
    ],
)
def test_unusable_sounding_is_skipped_with_its_reason(tmp_path, sounding, reason):
    report = ImportReport([], [])

    build_model(write_soundings(tmp_path, [sounding, *build_soundings()]), report=report)

    assert list(map(str, report.skipped)) == [f"line 2: {reason}"]


def test_sounding_above_the_surface_is_charted_as_zero(tmp_path):
    model = build_model(write_soundings(tmp_path, [*build_soundings(), (10, 10, -4)]))

    assert get_model_depth_ft(model, east=10, north=10) < 1
