"""Reads a survey from delimited text, a vector file or a raster."""

import re
from array import array
from collections.abc import Mapping, Sequence
from itertools import compress
from pathlib import Path

import numpy as np
import shapely
from shapely import LineString, Point, Polygon
from shapely.geometry.base import BaseGeometry, BaseMultipartGeometry

from covewatch.bathymetry.importing.options import ChartOptions, DepthUnit
from covewatch.bathymetry.importing.raster_reader import RASTER_SUFFIXES, read_raster_survey
from covewatch.bathymetry.importing.survey import BaseSurvey, ContourPolygon, ContourSurvey, PointSurvey, Survey
from covewatch.imports.csv_reader import CsvFile, is_csv_path
from covewatch.imports.errors import ImportFileError, InvalidValueError
from covewatch.imports.features import FeatureSet
from covewatch.imports.fields import find_fields, format_fields, require_field
from covewatch.imports.options import ReadOptions
from covewatch.imports.projection import (
    COORDINATE_RANGE_ERROR,
    WGS84_CRS,
    convert_to_wgs84,
    find_valid_coordinates,
    parse_crs,
)
from covewatch.imports.reader import FEATURE_SUFFIXES, AttributeFilter, read_features, require_suffix
from covewatch.imports.report import Diagnostic
from covewatch.imports.values import FEET_BY_UNIT, parse_number
from covewatch.lakes.geometry import extract_polygons

DEPTH_FIELDS = ("depth", "contour", "sounding", "z")
RELATIVE_TOLERANCE = 0.001


def read_survey(path: Path, read_options: ReadOptions, options: ChartOptions, shoreline: BaseGeometry) -> Survey:
    if path.is_dir() or path.suffix.lower() in RASTER_SUFFIXES:
        return read_raster_survey(path, read_options, band_name=options.depth_field, shoreline=shoreline)
    require_suffix(path, (*FEATURE_SUFFIXES, *RASTER_SUFFIXES))
    survey = (
        _read_csv_survey(path, read_options, options)
        if is_csv_path(path)
        else _convert_features(read_features(path, read_options), options)
    )
    if len(survey.skipped) > survey.values.size:
        raise ImportFileError(f"Most of {path.name} is unreadable ({survey.skipped[0]})")
    if not survey.values.size:
        raise ImportFileError(f"{path.name} has no rows")
    return survey


def _read_csv_survey(path: Path, read_options: ReadOptions, options: ChartOptions) -> PointSurvey:
    """Keep three numbers of each row. A sonar survey has too many rows to hold as features."""
    csv_file = CsvFile(path, read_options)
    depth_field = _select_depth_field(csv_file.field_names, options)
    if depth_field in (csv_file.lat_field, csv_file.lng_field):
        raise ImportFileError(f"Field {depth_field!r} holds a coordinate; pass another --depth-field")
    attribute_filter = AttributeFilter(csv_file.field_names, read_options.where)
    numbers, labels, skipped = array("d"), [], []
    for row in attribute_filter.select_matches(csv_file.read_rows()):
        if row.error is not None:
            skipped.append(Diagnostic(row.label, row.error))
            continue
        try:
            has_decimal_comma = "," in row.attributes[csv_file.lat_field]
            value = _parse_depth(row.attributes, depth_field, options.unit, has_decimal_comma=has_decimal_comma)
            numbers.extend((row.x, row.y, value))
            labels.append(row.label)
        except InvalidValueError as error:
            skipped.append(Diagnostic(row.label, str(error)))

    table = np.array(numbers).reshape(-1, 3)
    coordinates = convert_to_wgs84(table[:, :2], parse_crs(read_options.crs or WGS84_CRS))
    is_valid = find_valid_coordinates(coordinates)
    skipped += [Diagnostic(label, COORDINATE_RANGE_ERROR) for label in compress(labels, ~is_valid)]
    return PointSurvey(
        coordinates=coordinates[is_valid],
        values=table[is_valid, 2],
        value_name=f"field {depth_field!r}",
        labels=list(compress(labels, is_valid)),
        skipped=skipped,
    )


def _convert_features(feature_set: FeatureSet, options: ChartOptions) -> Survey:
    depth_field = _select_depth_field(feature_set.field_names, options)
    parts: list[BaseGeometry] = []
    polygons, values, labels, skipped = [], [], [], list(feature_set.skipped)
    for feature in feature_set.features:
        try:
            value = _parse_depth(feature.attributes, depth_field, options.unit)
        except InvalidValueError as error:
            skipped.append(Diagnostic(feature.label, str(error)))
            polygons += [ContourPolygon(_repair_polygon(part), range(0)) for part in extract_polygons(feature.geometry)]
            continue
        for geometry in _split_geometry(feature.geometry):
            start_index = len(parts)
            for part in shapely.get_rings(geometry) if isinstance(geometry, Polygon) else [geometry]:
                parts.append(part)
                values.append(value)
                labels.append(feature.label)
            if isinstance(geometry, Polygon):
                polygons.append(ContourPolygon(_repair_polygon(geometry), range(start_index, len(parts))))

    survey = BaseSurvey(
        values=np.array(values),
        value_name=f"field {depth_field!r}",
        labels=labels,
        skipped=skipped,
        warnings=feature_set.warnings,
    )
    if all(isinstance(part, Point) for part in parts):
        return PointSurvey(**vars(survey), coordinates=shapely.get_coordinates(parts))
    return ContourSurvey(
        **vars(survey),
        lines=[LineString([part, part] if isinstance(part, Point) else part.coords) for part in parts],
        polygons=polygons,
        has_adjoining_bands=_has_adjoining_bands([polygon.geometry for polygon in polygons if polygon.line_indexes]),
    )


def _split_geometry(geometry: BaseGeometry) -> list[BaseGeometry]:
    if isinstance(geometry, BaseMultipartGeometry):
        return [item for part in geometry.geoms for item in _split_geometry(part)]
    return [] if geometry.is_empty else [geometry]


def _repair_polygon(polygon: Polygon) -> BaseGeometry:
    return shapely.make_valid(polygon, method="structure", keep_collapsed=False)


def _has_adjoining_bands(polygons: Sequence[BaseGeometry]) -> bool:
    union = shapely.union_all(polygons)
    has_overlap = sum(polygon.area for polygon in polygons) > union.area * (1 + RELATIVE_TOLERANCE)
    has_shared_edges = sum(polygon.length for polygon in polygons) > union.length * (1 + RELATIVE_TOLERANCE)
    return has_shared_edges and not has_overlap


def _select_depth_field(field_names: Sequence[str], options: ChartOptions) -> str:
    unit_names = [name for name, feet in FEET_BY_UNIT.items() if feet == FEET_BY_UNIT[options.unit]]
    if options.depth_field is not None:
        field_name = require_field(field_names, options.depth_field, flag="--depth-field")
    elif matches := find_fields(field_names, [*(f"depth_{name}" for name in unit_names), *DEPTH_FIELDS]):
        field_name = matches[0]
    else:
        raise ImportFileError(
            f"No depth field for --unit {options.unit}; pass --depth-field with one of: {format_fields(field_names)}"
        )

    for word in re.findall(r"[a-z]+", field_name.casefold()):
        if word in FEET_BY_UNIT and word not in unit_names:
            raise ImportFileError(f"The name of field {field_name!r} contradicts --unit {options.unit}")
    return field_name


def _parse_depth(
    attributes: Mapping[str, str], field_name: str, unit: DepthUnit, *, has_decimal_comma: bool = False
) -> float:
    if field_name not in attributes:
        raise InvalidValueError(f"{field_name} is empty")
    text = attributes[field_name].removesuffix(unit)
    try:
        return parse_number(text.replace(",", ".") if has_decimal_comma else text)
    except InvalidValueError as error:
        raise InvalidValueError(f"{field_name} in {unit}: {error}") from error
