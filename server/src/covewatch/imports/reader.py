"""The entry point for reading a file of features."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace
from pathlib import Path
from typing import TypeVar

from covewatch.imports.csv_reader import CSV_SUFFIXES, CsvRow, is_csv_path, read_csv_features
from covewatch.imports.errors import ImportFileError
from covewatch.imports.features import Feature, FeatureSet
from covewatch.imports.fields import require_field
from covewatch.imports.gdal_reader import GDAL_SUFFIXES, ZIP_SUFFIX, read_gdal_features
from covewatch.imports.options import ReadOptions
from covewatch.imports.projection import WGS84_CRS, project_to_wgs84, require_crs
from covewatch.imports.report import Diagnostic

FEATURE_SUFFIXES = (*GDAL_SUFFIXES, ZIP_SUFFIX, *CSV_SUFFIXES)

RecordT = TypeVar("RecordT", Feature, CsvRow)


class AttributeFilter:
    """Matches the records that have, for each field in `where`, one of its values in any letter case."""

    def __init__(self, field_names: Sequence[str], where: Sequence[tuple[str, str]]) -> None:
        self._where = where
        self._values_by_field: dict[str, set[str]] = defaultdict(set)
        for field_name, value in where:
            self._values_by_field[require_field(field_names, field_name, flag="--where")].add(value.casefold())

    def select_matches(self, records: Iterable[RecordT]) -> Iterator[RecordT]:
        """Raise `ImportFileError` after the last record if the conditions exclude all of them."""
        has_match = False
        for record in records:
            if self._is_match(record.attributes):
                has_match = True
                yield record
        if self._where and not has_match:
            conditions = " ".join(f"--where {field_name}={value}" for field_name, value in self._where)
            raise ImportFileError(f"No feature matches {conditions}")

    def _is_match(self, attributes: dict[str, str]) -> bool:
        return all(attributes.get(name, "").casefold() in values for name, values in self._values_by_field.items())


def read_features(path: Path, options: ReadOptions) -> FeatureSet:
    """Return the features that match `options.where`, in WGS 84. Those without a usable geometry are in `skipped`."""
    feature_set = _read_file(path, options)
    if not feature_set.features:
        raise ImportFileError(f"{path.name} has no features")
    crs = require_crs(path, options.crs or feature_set.crs)

    attribute_filter = AttributeFilter(feature_set.field_names, options.where)
    features = project_to_wgs84(list(attribute_filter.select_matches(feature_set.features)), crs)
    return replace(
        feature_set,
        crs=WGS84_CRS,
        features=[feature for feature in features if feature.error is None],
        skipped=[Diagnostic(feature.label, feature.error) for feature in features if feature.error is not None],
    )


def require_suffix(path: Path, suffixes: tuple[str, ...]) -> None:
    if not path.name.lower().endswith(suffixes):
        raise ImportFileError(f"{path.name} has an unsupported file type; expected one of: {', '.join(suffixes)}")


def _read_file(path: Path, options: ReadOptions) -> FeatureSet:
    require_suffix(path, FEATURE_SUFFIXES)
    if is_csv_path(path):
        return read_csv_features(path, options)
    if options.lat_field or options.lng_field:
        raise ImportFileError(f"{path.name} has its own geometries; --lat-field and --lng-field apply only to CSV")
    return read_gdal_features(path, options)
