"""Reads Shapefile, GeoJSON, GeoPackage, KML and GPX, zipped or not, through GDAL."""

import html
import json
import math
import re
import warnings
import zipfile
from dataclasses import dataclass
from pathlib import Path, PurePosixPath

import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError

from covewatch.imports.errors import ImportFileError
from covewatch.imports.features import Feature, FeatureSet, build_attributes
from covewatch.imports.options import ReadOptions
from covewatch.imports.report import Diagnostic

GEOJSON_SUFFIXES = (".geojson", ".json")
KML_SUFFIXES = (".kml", ".kmz")
# The layers of these formats are folders of one document, always in WGS 84, so they are read together.
DOCUMENT_SUFFIXES = (*KML_SUFFIXES, ".gpx")
GDAL_SUFFIXES = (".shp", ".gpkg", *GEOJSON_SUFFIXES, *DOCUMENT_SUFFIXES)
ZIP_SUFFIX = ".zip"

# Exposes {"tags": {"name": ...}} as the field `tags.name`.
GEOJSON_OPEN_OPTIONS = {"FLATTEN_NESTED_ATTRIBUTES": "YES", "NESTED_ATTRIBUTE_SEPARATOR": ".", "DATE_AS_STRING": "YES"}
# These repeat each vertex of a GPX route or track as a point.
GPX_VERTEX_LAYER_NAMES = ("route_points", "track_points")
# `--where layer=NAME` selects one layer of a file that has several.
LAYER_FIELD = "layer"
HTML_TAG_PATTERN = re.compile(r"</?[a-zA-Z][^<>]*>")


@dataclass(frozen=True)
class Layer:
    dataset_path: str
    name: str

    def has_suffix(self, suffixes: tuple[str, ...]) -> bool:
        return self.dataset_path.lower().endswith(suffixes)


def read_gdal_features(path: Path, options: ReadOptions) -> FeatureSet:
    try:
        if path.suffix.lower() in GEOJSON_SUFFIXES:
            _check_geojson_feature_types(path)
        # pyogrio raises GDAL's warnings about the data as RuntimeWarning.
        with warnings.catch_warnings(record=True, action="default", category=RuntimeWarning) as gdal_warnings:
            layers = _list_layers(path)
            selected_layers = _select_layers(path, layers, options)
            layer_sets = [_read_layer(layer, is_only_layer=len(layers) == 1) for layer in selected_layers]
    except (DataSourceError, DataLayerError, UnicodeDecodeError, json.JSONDecodeError, zipfile.BadZipFile) as error:
        # pyogrio appends advice about its own API after a semicolon.
        cause = " ".join(str(error).partition("; ")[0].split())
        raise ImportFileError(f"Cannot read {path.name}: {cause}") from error
    return FeatureSet(
        field_names=list(dict.fromkeys(name for layer_set in layer_sets for name in layer_set.field_names)),
        features=[feature for layer_set in layer_sets for feature in layer_set.features],
        crs=layer_sets[0].crs,
        warnings=[Diagnostic(path.name, str(warning.message)) for warning in gdal_warnings],
    )


def _check_geojson_feature_types(path: Path) -> None:
    """GDAL drops a feature whose "type" is not exactly "Feature", without a warning."""
    match json.loads(path.read_bytes()):
        case {"type": "FeatureCollection", "features": list(features)}:
            for number, feature in enumerate(features, start=1):
                if not isinstance(feature, dict) or feature.get("type") != "Feature":
                    raise ImportFileError(f'Feature {number} of {path.name} must have "type": "Feature"')


def _list_layers(path: Path) -> list[Layer]:
    dataset_paths = _list_zipped_datasets(path) if path.suffix.lower() == ZIP_SUFFIX else [str(path.absolute())]
    return [
        Layer(dataset_path, name)
        for dataset_path in dataset_paths
        for name, geometry_type in pyogrio.list_layers(dataset_path)
        if geometry_type is not None and name not in GPX_VERTEX_LAYER_NAMES
    ]


def _list_zipped_datasets(path: Path) -> list[str]:
    with zipfile.ZipFile(path) as archive:
        members = [PurePosixPath(name) for name in archive.namelist()]
    return [
        f"/vsizip/{path.absolute()}/{member}"
        for member in members
        # macOS adds a metadata file named "._NAME" for each member.
        if member.suffix.lower() in GDAL_SUFFIXES and not member.name.startswith("._")
    ]


def _select_layers(path: Path, layers: list[Layer], options: ReadOptions) -> list[Layer]:
    if not layers:
        raise ImportFileError(f"{path.name} has no layer with geometries")
    is_one_dataset = len({layer.dataset_path for layer in layers}) == 1
    if len(layers) == 1 or (is_one_dataset and layers[0].has_suffix(DOCUMENT_SUFFIXES)):
        return layers

    requested_names = [value.casefold() for field_name, value in options.where if field_name.casefold() == LAYER_FIELD]
    selected_layers = [layer for layer in layers if layer.name.casefold() in requested_names]
    if len(selected_layers) != 1:
        layer_names = ", ".join(layer.name for layer in layers)
        raise ImportFileError(
            f"{path.name} has {len(layers)} layers; pass --where {LAYER_FIELD}=NAME with one of: {layer_names}"
        )
    return selected_layers


def _read_layer(layer: Layer, *, is_only_layer: bool) -> FeatureSet:
    open_options = GEOJSON_OPEN_OPTIONS if layer.has_suffix(GEOJSON_SUFFIXES) else {}
    metadata, _, wkb_geometries, columns = pyogrio.raw.read(
        layer.dataset_path, layer=layer.name, force_2d=True, datetime_as_string=True, **open_options
    )
    layer_attributes = {} if is_only_layer else {LAYER_FIELD: layer.name}
    label_suffix = "" if is_only_layer else f" of {layer.name}"

    features = []
    # on_invalid="fix" closes unclosed rings, and returns None for a geometry that cannot be built.
    rows = zip(shapely.from_wkb(list(wkb_geometries), on_invalid="fix"), *columns, strict=True)
    for number, (geometry, *values) in enumerate(rows, start=1):
        label = f"feature {number}{label_suffix}"
        texts = [_format_value(value) for value in values]
        if layer.has_suffix(KML_SUFFIXES):
            texts = [html.unescape(HTML_TAG_PATTERN.sub(" ", text)) for text in texts]
        attributes = build_attributes(metadata["fields"], texts) | layer_attributes
        if geometry is None or geometry.is_empty:
            features.append(Feature(label, shapely.Point(), attributes, error="the geometry is missing or malformed"))
        else:
            features.append(Feature(label, geometry, attributes))
    return FeatureSet([*metadata["fields"], *layer_attributes], features, crs=metadata["crs"])


def _format_value(value: object) -> str:
    # pyogrio returns an integer column that has nulls as floats, with NaN for null.
    if isinstance(value, float):
        return "" if math.isnan(value) else str(value).removesuffix(".0")
    return "" if value is None else str(value)
