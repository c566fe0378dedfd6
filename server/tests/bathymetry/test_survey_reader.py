import gzip

import pytest

from covewatch.bathymetry.importing.survey_reader import read_survey
from covewatch.imports.errors import ImportFileError
from covewatch.imports.options import ReadOptions
from tests.bathymetry.factories import SHORELINE, build_options
from tests.imports.files import write_text_file

CLEAN_TEXT = "lat,lng,depth\n45.5,-90.25,5.125\n"


@pytest.fixture
def read_csv(tmp_path):
    return lambda text, **options: read_survey(
        write_text_file(tmp_path / "rows.csv", text), ReadOptions(**options), build_options(), SHORELINE
    )


@pytest.fixture
def read_gzip(tmp_path):
    def read_content(content):
        (tmp_path / "rows.csv.gz").write_bytes(content)
        return read_survey(tmp_path / "rows.csv.gz", ReadOptions(), build_options(), SHORELINE)

    return read_content


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_TEXT, id="clean"),
        pytest.param("\ufeffLAT,LNG,Depth (ft)\r\n45.5,-90.25,5.125\r\n", id="BOM and header case"),
        pytest.param("lat;lng;depth\n45,5;-90,25;5,125\n", id="semicolons and decimal commas"),
        pytest.param("Survey of 2025\n\nlat,lng,depth\n,,\n45.5,-90.25,5.125\n\n", id="title and empty rows"),
        pytest.param("lat,lng,depth\n45.5,-90.25,5.125 ft\n", id="unit in the value"),
        pytest.param("lat,lng,depth_m,depth_ft\n45.5,-90.25,1.562,5.125\n", id="both units"),
    ],
)
def test_spreadsheet_variant_gives_the_same_sounding(read_csv, text):
    survey = read_csv(text)

    assert (survey.coordinates.tolist(), survey.values.tolist(), survey.skipped) == ([[-90.25, 45.5]], [5.125], [])


@pytest.mark.parametrize(
    ("depth", "cause"), [("", "depth is empty"), ("n/a", "not a number"), ("2 m", "in ft"), ('"1,250"', "ambiguous")]
)
def test_unreadable_depth_is_skipped_with_its_line_and_cause(read_csv, depth, cause):
    (diagnostic,) = read_csv(f"{CLEAN_TEXT}45.5,-90.25,{depth}\n").skipped

    assert diagnostic.label == "line 3"
    assert cause in diagnostic.reason


def test_where_selects_rows(read_csv):
    survey = read_csv("lat,lng,depth,year\n45,-90,5,1954\n45,-90,6,2010\n", where=[("Year", "2010")])

    assert survey.values.tolist() == [6]


def test_projected_coordinates_are_converted(read_csv):
    assert read_csv("x,y,z\n500000,4982950.4,5\n", crs="EPSG:32616").coordinates[0] == pytest.approx((-87, 45))


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("lat,lng,depth\n", "has no rows"),
        ("lat,lng,bottom\n45,-90,5\n", "pass --depth-field with one of: lat, lng, bottom"),
        ("lat,lng,depth\n45,-90,deep\n", "line 2: depth in ft: 'deep' is not a number"),
        ("x,y,z\n500000,4982950.4,5\n", "pass --crs"),
    ],
)
def test_bad_csv_is_rejected_with_its_cause(read_csv, text, cause):
    with pytest.raises(ImportFileError, match=cause):
        read_csv(text)


def test_reads_gzipped_text(read_gzip):
    assert read_gzip(gzip.compress(CLEAN_TEXT.encode())).values.tolist() == [5.125]


def test_truncated_gzip_file_is_rejected(read_gzip):
    with pytest.raises(ImportFileError, match="not a complete gzip file"):
        read_gzip(gzip.compress(CLEAN_TEXT.encode())[:-10])
