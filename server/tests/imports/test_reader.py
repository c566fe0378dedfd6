import pytest
import shapely
from shapely import Point

from covewatch.imports.errors import ImportFileError
from covewatch.imports.options import ReadOptions
from covewatch.imports.reader import read_features
from covewatch.imports.report import Diagnostic
from tests.imports.files import read_shapefile_members, write_dataset, write_geojson, write_text_file, write_zip
from tests.lakes.factories import build_square

SHORELINE = build_square() - build_square(radius_degrees=0.002)
ALBERS_WITHOUT_CODE = "+proj=aea +lat_0=40 +lon_0=-96 +lat_1=21 +lat_2=59 +ellps=GRS80"
KML_WITH_TWO_FOLDERS = """<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
<Folder><name>North</name><Placemark><Point><coordinates>-90,46,0</coordinates></Point></Placemark></Folder>
<Folder><name>South</name><Placemark><Point><coordinates>-90,44,0</coordinates></Point></Placemark></Folder>
</Document></kml>"""


def read_geometries(path, **options):
    return [feature.geometry for feature in read_features(path, ReadOptions(**options)).features]


def assert_reads_shoreline(path, **options):
    (geometry,) = read_geometries(path, **options)
    assert shapely.equals_exact(geometry, SHORELINE, tolerance=1e-6, normalize=True)


@pytest.mark.parametrize("file_name", ["lake.shp", "lake.geojson", "lake.gpkg", "Lac été #1.GeoJSON"])
def test_reads_format(tmp_path, file_name):
    assert_reads_shoreline(write_dataset(tmp_path / file_name, SHORELINE))


def test_reads_kml(tmp_path):
    assert_reads_shoreline(write_dataset(tmp_path / "lake.kml", SHORELINE, driver="KML"))


def test_converts_html_in_a_kml_description_to_text(tmp_path):
    description = "<description><![CDATA[<b>Rocks</b><br>&amp; stumps]]></description>"
    path = write_text_file(tmp_path / "places.kml", KML_WITH_TWO_FOLDERS.replace("<Point>", f"{description}<Point>"))

    assert read_features(path, ReadOptions()).features[0].attributes["description"] == "Rocks & stumps"


@pytest.mark.parametrize("prefix", ["", "download/Shape/"])
def test_reads_zipped_shapefile(tmp_path, prefix):
    members = read_shapefile_members(write_dataset(tmp_path / "lake.shp", SHORELINE), prefix=prefix)

    assert_reads_shoreline(write_zip(tmp_path / "download.zip", {**members, "__MACOSX/._lake.shp": b"\0"}))


@pytest.mark.parametrize("crs", ["EPSG:3857", "EPSG:4269", "EPSG:32616", "EPSG:2288", ALBERS_WITHOUT_CODE])
def test_converts_crs_to_wgs84(tmp_path, crs):
    assert_reads_shoreline(write_dataset(tmp_path / "lake.shp", SHORELINE, crs=crs))


def test_drops_z_values(tmp_path):
    (geometry,) = read_geometries(write_dataset(tmp_path / "lake.shp", shapely.force_3d(SHORELINE, 250)))

    assert not geometry.has_z


@pytest.fixture
def shapefile_without_crs(tmp_path):
    path = write_dataset(tmp_path / "lake.shp", SHORELINE, crs="EPSG:3071")
    path.with_suffix(".prj").unlink()
    return path


def test_missing_crs_names_the_option(shapefile_without_crs):
    with pytest.raises(ImportFileError, match="no coordinate reference system; pass --crs"):
        read_geometries(shapefile_without_crs)


def test_crs_option_supplies_a_missing_crs(shapefile_without_crs):
    assert_reads_shoreline(shapefile_without_crs, crs="EPSG:3071")


def test_unknown_crs_is_rejected(shapefile_without_crs):
    with pytest.raises(ImportFileError, match="Unknown CRS 'EPSG:0'"):
        read_geometries(shapefile_without_crs, crs="EPSG:0")


def test_projected_coordinates_in_geojson_are_skipped_with_the_option(tmp_path):
    path = write_geojson(tmp_path, (Point(500_000, 4_982_950), {}))

    (diagnostic,) = read_features(path, ReadOptions()).skipped

    assert "pass --crs" in diagnostic.reason


def test_reads_every_folder_of_a_kmz_file(tmp_path):
    path = write_zip(tmp_path / "places.kmz", {"doc.kml": KML_WITH_TWO_FOLDERS})

    assert read_geometries(path) == [Point(-90, 46), Point(-90, 44)]


@pytest.fixture
def geopackage_with_two_layers(tmp_path):
    write_dataset(tmp_path / "water.gpkg", build_square(radius_degrees=1), layer="watersheds")
    return write_dataset(tmp_path / "water.gpkg", SHORELINE, layer="lakes", crs="EPSG:3857")


def test_several_layers_require_a_selection(geopackage_with_two_layers):
    with pytest.raises(ImportFileError, match="pass --where layer=NAME with one of: watersheds, lakes"):
        read_geometries(geopackage_with_two_layers)


def test_where_selects_a_layer(geopackage_with_two_layers):
    assert_reads_shoreline(geopackage_with_two_layers, where=[("layer", "Lakes")])


@pytest.fixture
def catalog(tmp_path):
    return write_geojson(
        tmp_path,
        (Point(1, 0), {"FTYPE": 390, "state": "WI"}),
        (Point(2, 0), {"FTYPE": 436, "state": "WI"}),
        (Point(3, 0), {"FTYPE": 390, "state": "MI"}),
        (Point(4, 0), {"FTYPE": None, "state": "MI"}),
    )


@pytest.mark.parametrize(
    ("where", "expected_lngs"),
    [
        pytest.param([("FTYPE", "390")], [1, 3], id="integer field with nulls"),
        pytest.param([("ftype", "390"), ("STATE", "wi")], [1], id="two fields"),
        pytest.param([("FTYPE", "390"), ("FTYPE", "436")], [1, 2, 3], id="two values"),
        pytest.param([("FTYPE", "")], [4], id="empty value"),
    ],
)
def test_where_selects_features(catalog, where, expected_lngs):
    assert [point.x for point in read_geometries(catalog, where=where)] == expected_lngs


def test_where_with_an_unknown_field_lists_the_fields(catalog):
    with pytest.raises(ImportFileError, match="Unknown field 'county'; pass --where with one of: FTYPE, state"):
        read_geometries(catalog, where=[("county", "Vilas")])


def test_where_without_a_match_is_rejected(catalog):
    with pytest.raises(ImportFileError, match="No feature matches --where state=TX"):
        read_geometries(catalog, where=[("state", "TX")])


def test_feature_without_geometry_is_skipped(tmp_path):
    path = write_geojson(tmp_path, (SHORELINE, {}), (None, {}))

    assert read_features(path, ReadOptions()).skipped == [
        Diagnostic("feature 2", "the geometry is missing or malformed")
    ]


def test_feature_with_a_nan_vertex_is_skipped(tmp_path):
    ring = [[0, 0], [1, 0], [float("nan"), 1], [0, 1], [0, 0]]
    path = write_geojson(tmp_path, ({"type": "Polygon", "coordinates": [ring]}, {}))

    assert [diagnostic.label for diagnostic in read_features(path, ReadOptions()).skipped] == ["feature 1"]


def test_misspelled_geojson_feature_type_is_rejected(catalog):
    write_text_file(catalog, catalog.read_text().replace('"Feature"', '"feature"', 1))

    with pytest.raises(ImportFileError, match=r'Feature 1 of features\.geojson must have "type": "Feature"'):
        read_geometries(catalog)


@pytest.mark.parametrize("file_name", ["lake.shp", "lake.geojson", "lake.gpkg", "lake.kml", "lake.zip"])
def test_corrupt_file_is_rejected(tmp_path, file_name):
    with pytest.raises(ImportFileError, match=f"Cannot read {file_name}"):
        read_geometries(write_text_file(tmp_path / file_name, '{"type": "FeatureCollection", "features": [{'))


def test_unsupported_file_type_lists_the_supported_ones(tmp_path):
    with pytest.raises(ImportFileError, match=r"expected one of: \.shp"):
        read_geometries(write_text_file(tmp_path / "hazards.xlsx", ""))
