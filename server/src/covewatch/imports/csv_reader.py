"""Reads points from delimited text, as spreadsheets save it."""

import csv
import io
from collections import Counter
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from shapely import Point

from covewatch.imports.errors import ImportFileError, InvalidValueError
from covewatch.imports.features import Feature, FeatureSet, ReadOptions, build_attributes
from covewatch.imports.fields import find_fields, format_fields, require_field
from covewatch.imports.projection import WGS84_CRS, parse_crs
from covewatch.imports.values import LATITUDE, LONGITUDE, parse_degrees, parse_number

CSV_SUFFIXES = (".csv", ".tsv", ".txt")
DELIMITERS = ",;\t|"
MAX_ROWS_BEFORE_HEADER = 50
LAT_FIELDS = ("latitude", "lat", "y")
LNG_FIELDS = ("longitude", "lng", "lon", "long", "x")


@dataclass(frozen=True)
class Header:
    delimiter: str
    row_index: int
    field_names: list[str]


def read_csv_features(path: Path, options: ReadOptions) -> FeatureSet:
    try:
        return _parse_features(path.read_text(encoding="utf-8-sig"), options)
    except UnicodeDecodeError as error:
        raise ImportFileError(f'{path.name} is not UTF-8 text; save it as "CSV UTF-8"') from error
    except csv.Error as error:
        raise ImportFileError(f"{path.name} is not valid CSV ({error}); check its quotation marks") from error


def _parse_features(text: str, options: ReadOptions) -> FeatureSet:
    header = _find_header(text, options)
    lat_field = _select_coordinate_field(header, options.lat_field, LAT_FIELDS, flag="--lat-field")
    lng_field = _select_coordinate_field(header, options.lng_field, LNG_FIELDS, flag="--lng-field")
    _require_unique_field_names(header)
    is_projected = options.crs is not None and parse_crs(options.crs).is_projected

    features = []
    # In strict mode an unclosed quotation mark is an error. Otherwise it would absorb every later row.
    reader = csv.reader(io.StringIO(text), delimiter=header.delimiter, skipinitialspace=True, strict=True)
    for cells in islice(reader, header.row_index + 1, None):
        attributes = build_attributes(header.field_names, cells)
        if not attributes:
            continue
        label = f"line {reader.line_num}"
        try:
            _require_no_extra_cells(header, cells)
            point = _parse_point(attributes.get(lat_field), attributes.get(lng_field), is_projected=is_projected)
            features.append(Feature(label, point, attributes))
        except InvalidValueError as error:
            features.append(Feature(label, Point(), attributes, error=str(error)))
    return FeatureSet([name for name in header.field_names if name], features, crs=WGS84_CRS)


def _find_header(text: str, options: ReadOptions) -> Header:
    """Return the delimiter and the first row that name the most coordinate axes, else the row with most text."""
    lat_fields = [options.lat_field] if options.lat_field else LAT_FIELDS
    lng_fields = [options.lng_field] if options.lng_field else LNG_FIELDS

    def rank_header(header: Header) -> tuple[int, int]:
        axis_count = sum(bool(find_fields(header.field_names, fields)) for fields in (lat_fields, lng_fields))
        return axis_count, 0 if axis_count else sum(name[:1].isalpha() for name in header.field_names)

    candidates = [
        Header(delimiter, row_index, [cell.strip() for cell in cells])
        for delimiter in DELIMITERS
        for row_index, cells in enumerate(
            islice(csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True), MAX_ROWS_BEFORE_HEADER)
        )
    ]
    if not candidates:
        raise ImportFileError("The file is empty")
    return max(candidates, key=rank_header)


def _select_coordinate_field(
    header: Header, requested_name: str | None, defaults: tuple[str, ...], *, flag: str
) -> str:
    if requested_name is not None:
        return require_field(header.field_names, requested_name, flag=flag)
    if matches := find_fields(header.field_names, defaults):
        return matches[0]
    raise ImportFileError(f"No {defaults[0]} column; pass {flag} with one of: {format_fields(header.field_names)}")


def _require_unique_field_names(header: Header) -> None:
    for field_name, count in Counter(name.casefold() for name in header.field_names if name).items():
        if count > 1:
            raise ImportFileError(f"{count} columns are named {field_name!r}; rename all but one")


def _require_no_extra_cells(header: Header, cells: list[str]) -> None:
    if any(cell.strip() for cell in cells[len(header.field_names) :]):
        raise InvalidValueError(
            f"{len(cells)} values for {len(header.field_names)} columns; quote values that contain {header.delimiter!r}"
        )


def _parse_point(lat_text: str | None, lng_text: str | None, *, is_projected: bool) -> Point:
    if lat_text is None or lng_text is None:
        raise InvalidValueError("latitude or longitude is empty")
    if is_projected:
        return Point(parse_number(lng_text), parse_number(lat_text))
    return Point(parse_degrees(lng_text, LONGITUDE), parse_degrees(lat_text, LATITUDE))
