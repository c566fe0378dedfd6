"""Reads points from delimited text, as spreadsheets save it, gzipped or not."""

import csv
import gzip
import io
import math
import zlib
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import TextIO

from shapely import Point

from covewatch.imports.errors import ImportFileError, InvalidValueError
from covewatch.imports.features import Feature, FeatureSet, build_attributes
from covewatch.imports.fields import find_fields, format_fields, require_field
from covewatch.imports.options import ReadOptions
from covewatch.imports.projection import WGS84_CRS, parse_crs
from covewatch.imports.values import LATITUDE, LONGITUDE, parse_degrees, parse_number

CSV_SUFFIXES = (".csv", ".tsv", ".txt", ".csv.gz", ".tsv.gz", ".txt.gz")
ENCODING = "utf-8-sig"
DELIMITERS = ",;\t|"
MAX_ROWS_BEFORE_HEADER = 50
LAT_FIELDS = ("latitude", "lat", "y")
LNG_FIELDS = ("longitude", "lng", "lon", "long", "x")


@dataclass(frozen=True)
class Header:
    delimiter: str
    row_index: int
    field_names: list[str]


@dataclass(frozen=True, slots=True)
class CsvRow:
    label: str
    attributes: dict[str, str]
    x: float = math.nan
    y: float = math.nan
    # Why `x` and `y` are unusable.
    error: str | None = None


class CsvFile:
    """Reads one row at a time, so that memory does not depend on the size of the file."""

    def __init__(self, path: Path, options: ReadOptions) -> None:
        self._path = path
        with _open_text(path) as file:
            self._header = _find_header("".join(islice(file, MAX_ROWS_BEFORE_HEADER)), options)
        self.lat_field = _select_coordinate_field(self._header, options.lat_field, LAT_FIELDS, flag="--lat-field")
        self.lng_field = _select_coordinate_field(self._header, options.lng_field, LNG_FIELDS, flag="--lng-field")
        _require_unique_field_names(self._header)
        self.field_names = [name for name in self._header.field_names if name]
        self._is_projected = options.crs is not None and parse_crs(options.crs).is_projected

    def read_rows(self) -> Iterator[CsvRow]:
        with _open_text(self._path) as file:
            # In strict mode an unclosed quotation mark is an error. Otherwise it would absorb every later row.
            reader = csv.reader(file, delimiter=self._header.delimiter, skipinitialspace=True, strict=True)
            for cells in islice(reader, self._header.row_index + 1, None):
                if attributes := build_attributes(self._header.field_names, cells):
                    yield self._parse_row(f"line {reader.line_num}", cells, attributes)

    def _parse_row(self, label: str, cells: list[str], attributes: dict[str, str]) -> CsvRow:
        lat_text, lng_text = attributes.get(self.lat_field), attributes.get(self.lng_field)
        try:
            _require_no_extra_cells(self._header, cells)
            return CsvRow(label, attributes, *_parse_point(lat_text, lng_text, is_projected=self._is_projected))
        except InvalidValueError as error:
            return CsvRow(label, attributes, error=str(error))


def is_csv_path(path: Path) -> bool:
    return path.name.lower().endswith(CSV_SUFFIXES)


def read_csv_features(path: Path, options: ReadOptions) -> FeatureSet:
    csv_file = CsvFile(path, options)
    features = [
        Feature(row.label, Point() if row.error else Point(row.x, row.y), row.attributes, row.error)
        for row in csv_file.read_rows()
    ]
    return FeatureSet(csv_file.field_names, features, crs=WGS84_CRS)


@contextmanager
def _open_text(path: Path) -> Iterator[TextIO]:
    is_gzipped = path.suffix.lower() == ".gz"
    try:
        with gzip.open(path, "rt", encoding=ENCODING) if is_gzipped else path.open(encoding=ENCODING) as file:
            yield file
    except UnicodeDecodeError as error:
        raise ImportFileError(f'{path.name} is not UTF-8 text; save it as "CSV UTF-8"') from error
    except csv.Error as error:
        raise ImportFileError(f"{path.name} is not valid CSV ({error}); check its quotation marks") from error
    except (gzip.BadGzipFile, zlib.error, EOFError) as error:
        raise ImportFileError(f"{path.name} is not a complete gzip file ({error}); download it again") from error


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


def _parse_point(lat_text: str | None, lng_text: str | None, *, is_projected: bool) -> tuple[float, float]:
    if lat_text is None or lng_text is None:
        raise InvalidValueError("latitude or longitude is empty")
    if is_projected:
        return parse_number(lng_text), parse_number(lat_text)
    return parse_degrees(lng_text, LONGITUDE), parse_degrees(lat_text, LATITUDE)
