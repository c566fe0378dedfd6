"""The entry point for reading a file. Every importer starts with `read_features`."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from pathlib import Path

from covewatch.imports.csv_reader import CSV_SUFFIXES, read_csv_features
from covewatch.imports.errors import ImportFileError
from covewatch.imports.features import Feature, FeatureSet, ReadOptions
from covewatch.imports.fields import require_field
from covewatch.imports.gdal_reader import GDAL_SUFFIXES, ZIP_SUFFIX, read_gdal_features
from covewatch.imports.projection import WGS84_CRS, parse_crs, project_to_wgs84
from covewatch.imports.report import Diagnostic


def read_features(path: Path, options: ReadOptions) -> FeatureSet:
    """Return the features that match `options.where`, in WGS 84. Those without a usable geometry are in `skipped`."""
    feature_set = _read_file(path, options)
    if not feature_set.features:
        raise ImportFileError(f"{path.name} has no features")
    crs_text = options.crs or feature_set.crs
    if crs_text is None:
        raise ImportFileError(f"{path.name} declares no coordinate reference system; pass --crs, as in --crs EPSG:4326")

    features = project_to_wgs84(_filter_features(feature_set, options.where), parse_crs(crs_text))
    return replace(
        feature_set,
        crs=WGS84_CRS,
        features=[feature for feature in features if feature.error is None],
        skipped=[Diagnostic(feature.label, feature.error) for feature in features if feature.error is not None],
    )


def _read_file(path: Path, options: ReadOptions) -> FeatureSet:
    suffix = path.suffix.lower()
    if suffix in CSV_SUFFIXES:
        return read_csv_features(path, options)
    if suffix not in (*GDAL_SUFFIXES, ZIP_SUFFIX):
        supported_suffixes = ", ".join((*GDAL_SUFFIXES, ZIP_SUFFIX, *CSV_SUFFIXES))
        raise ImportFileError(f"{path.name} has an unsupported file type; expected one of: {supported_suffixes}")
    if options.lat_field or options.lng_field:
        raise ImportFileError(f"{path.name} has its own geometries; --lat-field and --lng-field apply only to CSV")
    return read_gdal_features(path, options)


def _filter_features(feature_set: FeatureSet, where: Sequence[tuple[str, str]]) -> list[Feature]:
    """Keep the features that have, for each field in `where`, one of its values in any letter case."""
    values_by_field = defaultdict(set)
    for field_name, value in where:
        values_by_field[require_field(feature_set.field_names, field_name, flag="--where")].add(value.casefold())
    features = [
        feature
        for feature in feature_set.features
        if all(feature.attributes.get(name, "").casefold() in values for name, values in values_by_field.items())
    ]
    if not features:
        conditions = " ".join(f"--where {field_name}={value}" for field_name, value in where)
        raise ImportFileError(f"No feature matches {conditions}")
    return features
