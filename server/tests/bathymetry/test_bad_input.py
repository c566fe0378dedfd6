import pytest

from covewatch.imports.errors import ImportFileError
from tests.bathymetry.factories import (
    build_circle,
    build_model,
    build_raster_cells,
    build_soundings,
    write_contours,
    write_raster,
    write_soundings,
)
from tests.imports.files import write_dataset, write_text_file


@pytest.mark.parametrize(
    ("surface_elevation_ft", "evidence"),
    [
        (850, "none is near the surface"),
        (6220, "none is near the surface"),
        (44, "deepest along its shore"),
        (12, "both signs are common"),
    ],
)
def test_elevations_are_not_accepted_as_depths(tmp_path, surface_elevation_ft, evidence):
    path = write_soundings(tmp_path, build_soundings(lambda depth: surface_elevation_ft - depth))

    with pytest.raises(ImportFileError, match=f"look like elevations.*{evidence}"):
        build_model(path)


def test_elevations_with_zero_for_missing_values_are_rejected(tmp_path):
    soundings = [*build_soundings(lambda depth: 850 - depth), (165, 0, 0), (0, 165, 0), (-165, 0, 0)]

    with pytest.raises(ImportFileError, match="look like elevations"):
        build_model(write_soundings(tmp_path, soundings))


def test_elevation_contours_are_not_accepted_as_depths(tmp_path):
    path = write_contours(tmp_path, (build_circle(150), 40), (build_circle(100), 30), (build_circle(50), 20))

    with pytest.raises(ImportFileError, match="look like elevations"):
        build_model(path)


def test_survey_of_an_offshore_shoal_is_not_taken_for_elevations(tmp_path):
    soundings = [(east / 4, north / 4, 40 - depth) for east, north, depth in build_soundings()]

    assert build_model(write_soundings(tmp_path, soundings)).max_depth_ft == pytest.approx(39, abs=1)


@pytest.mark.parametrize(
    ("header", "options", "cause"),
    [
        ("lat,lng,depth", {"depth_field": "z"}, "Unknown field 'z'; pass --depth-field with one of: lat, lng, depth"),
        ("lat,lng,Depth_m", {"depth_field": "depth_m"}, "'Depth_m' contradicts --unit ft"),
        ("lat,lng,bed_elev", {"depth_field": "bed_elev"}, "look like elevations"),
        ("lat,lng,depth", {"depth_field": "lat"}, "'lat' holds a coordinate"),
        ("lng,lat,depth", {}, "misses the lake"),
        ("lat,lng,depth", {"has_elevations": True}, "requires --reference-level-ft"),
        ("lat,lng,depth", {"has_elevations": True, "reference_level_ft": 850}, "are not bed elevations"),
        ("lat,lng,depth", {"reference_level_ft": float("nan")}, "--reference-level-ft must be from"),
    ],
)
def test_options_that_do_not_fit_the_file_are_rejected(tmp_path, header, options, cause):
    with pytest.raises(ImportFileError, match=cause):
        build_model(write_soundings(tmp_path, header=header), **options)


def test_survey_of_another_lake_is_rejected_with_both_positions(tmp_path):
    with pytest.raises(ImportFileError, match=r"around 45\.090, -90\.000 and the lake around 45\.000, -90\.000"):
        build_model(write_soundings(tmp_path, [(0, 10_000, 12)]))


def test_field_of_zeros_is_rejected(tmp_path):
    with pytest.raises(ImportFileError, match="Every value of field 'depth' on the lake is 0"):
        build_model(write_soundings(tmp_path, build_soundings(lambda _depth: 0)))


def test_shapefile_without_a_crs_is_rejected(tmp_path):
    path = write_dataset(tmp_path / "contours.shp", build_circle(100))
    path.with_suffix(".prj").unlink()

    with pytest.raises(ImportFileError, match="declares no coordinate reference system"):
        build_model(path)


@pytest.mark.parametrize(
    ("band_count", "options", "cause"),
    [
        (1, {"crs": None}, "declares no coordinate reference system"),
        (1, {"east": 5_000}, "misses the lake"),
        (2, {}, "number of the band with depths: 1, 2"),
    ],
)
def test_bad_raster_is_rejected_with_its_cause(tmp_path, band_count, options, cause):
    with pytest.raises(ImportFileError, match=cause):
        build_model(write_raster(tmp_path, *[build_raster_cells()] * band_count, **options))


@pytest.mark.parametrize(("name", "cause"), [("a.tif", "Cannot read a.tif"), ("a.pdf", "unsupported file type.*tif")])
def test_file_of_another_format_is_rejected(tmp_path, name, cause):
    with pytest.raises(ImportFileError, match=cause):
        build_model(write_text_file(tmp_path / name, "%PDF"))
