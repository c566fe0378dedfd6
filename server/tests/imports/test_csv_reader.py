import pytest
from shapely import Point

from covewatch.imports.errors import ImportFileError
from covewatch.imports.options import ReadOptions
from covewatch.imports.reader import read_features
from tests.imports.files import write_text_file


@pytest.fixture
def read_csv(tmp_path):
    return lambda text, **options: read_features(write_text_file(tmp_path / "rows.csv", text), ReadOptions(**options))


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("lat,lng,note\n45.5,-90.25,Ledge\n", id="clean"),
        pytest.param("\ufefflat,lng,note\r\n45.5,-90.25,Ledge\r\n", id="BOM and CRLF"),
        pytest.param("lat,lng,note\r45.5,-90.25,Ledge", id="CR"),
        pytest.param("lat;lng;note\n45,5;-90,25;Ledge\n", id="semicolons and decimal commas"),
        pytest.param('lat,lng,note\n"45,5","-90,25",Ledge\n', id="quoted decimal commas"),
        pytest.param("lat\tlng\tnote\n45.5\t-90.25\tLedge\n", id="tabs"),
        pytest.param("sep=;\nlat;lng;note\n45.5;-90.25;Ledge\n", id="separator hint"),
        pytest.param("note,LONGITUDE,Latitude\nLedge,-90.25,45.5\n", id="header case and order"),
        pytest.param(" lat , lng , note ,\n 45.5 , -90.25 , Ledge \n", id="padding and trailing separator"),
        pytest.param("\nlat,lng,note\n,,\n45.5,-90.25,Ledge\n\n", id="empty rows"),
        pytest.param("Hazards, by lat and lng\n\nlat;lng;note\n45.5;-90.25;Ledge\n", id="title row"),
        pytest.param("lat,lng,note\n45° 30.0' N,90°15'00\"W,Ledge\n", id="degrees and minutes"),
        pytest.param("lat,lng,note\n45.5,-90.25,Led\0ge\n", id="NUL"),
    ],
)
def test_spreadsheet_variant_reads_like_the_clean_file(read_csv, text):
    feature_set = read_csv(text)

    assert [(row.geometry, row.attributes["note"]) for row in feature_set.features] == [(Point(-90.25, 45.5), "Ledge")]
    assert feature_set.skipped == []


def test_reads_projected_coordinates_from_named_columns(read_csv):
    feature_set = read_csv("E,N\n500000,4982950.4\n", lat_field="n", lng_field="e", crs="EPSG:32616")

    assert feature_set.features[0].geometry.coords[0] == pytest.approx((-87, 45))


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        (",-90.25", "is empty"),
        ("north,-90.25", "not a coordinate"),
        ("-120.25,45.5", "check their order"),
        ("45,5,-90,25", "4 values for 2 columns"),
    ],
)
def test_bad_row_is_skipped_with_its_line_and_cause(read_csv, row, cause):
    (diagnostic,) = read_csv(f"Title\nlat,lng\n45.5,-90.25\n{row}\n").skipped

    assert diagnostic.label == "line 4"
    assert cause in diagnostic.reason


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("", "is empty"),
        ("lat,lng\n", "has no features"),
        ("north;east\n45;-90\n", "pass --lat-field with one of: north, east"),
        ("lat,east\n45,-90\n", "pass --lng-field with one of: lat, east"),
        ("lat,lng,Lat\n45,-90,46\n", "2 columns are named 'lat'"),
        ('lat,lng,note\n45,-90,"Ledge\n46,-90,Stump\n', "quotation marks"),
    ],
)
def test_bad_file_is_rejected_with_its_cause(read_csv, text, cause):
    with pytest.raises(ImportFileError, match=cause):
        read_csv(text)


def test_other_encoding_is_rejected_with_the_fix(tmp_path):
    path = tmp_path / "rows.csv"
    path.write_text("lat,lng\n45° 30',-90\n", encoding="cp1252")

    with pytest.raises(ImportFileError, match="CSV UTF-8"):
        read_features(path, ReadOptions())
