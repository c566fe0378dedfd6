"""Converts features from any coordinate reference system (CRS) to WGS 84."""

from dataclasses import replace
from pathlib import Path

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj import CRS, Transformer
from pyproj.exceptions import CRSError, ProjError

from covewatch.imports.errors import ImportFileError
from covewatch.imports.features import Feature

WGS84_CRS = "EPSG:4326"
COORDINATE_RANGE_ERROR = "coordinates are outside the range of longitude and latitude; check their order or pass --crs"


def parse_crs(crs_text: str) -> CRS:
    try:
        return CRS.from_user_input(crs_text)
    except CRSError as error:
        raise ImportFileError(f"Unknown CRS {crs_text!r}; pass --crs with a code such as EPSG:4326") from error


def require_crs(path: Path, crs_text: str | None) -> CRS:
    if crs_text is None:
        raise ImportFileError(f"{path.name} declares no coordinate reference system; pass --crs, as in --crs EPSG:4326")
    return parse_crs(crs_text)


def create_wgs84_transformer(source_crs: CRS) -> Transformer:
    try:
        return Transformer.from_crs(source_crs, WGS84_CRS, always_xy=True)
    except ProjError as error:
        raise ImportFileError(f"CRS {source_crs.name!r} cannot be converted to WGS 84; pass --crs") from error


def convert_to_wgs84(coordinates: NDArray[np.floating], source_crs: CRS) -> NDArray[np.float64]:
    """Convert rows of [x, y] to rows of [lng, lat]."""
    return np.column_stack(create_wgs84_transformer(source_crs).transform(coordinates[:, 0], coordinates[:, 1]))


def project_to_wgs84(features: list[Feature], source_crs: CRS) -> list[Feature]:
    geometries = shapely.transform(
        [feature.geometry for feature in features], lambda coordinates: convert_to_wgs84(coordinates, source_crs)
    )
    # Check every vertex, since the bounds of a geometry ignore NaN.
    vertices, feature_indexes = shapely.get_coordinates(geometries, return_index=True)
    errors_by_index = dict.fromkeys(feature_indexes[~find_valid_coordinates(vertices)].tolist(), COORDINATE_RANGE_ERROR)
    return [
        replace(feature, geometry=geometry, error=feature.error or errors_by_index.get(index))
        for index, (feature, geometry) in enumerate(zip(features, geometries, strict=True))
    ]


def find_valid_coordinates(coordinates: NDArray[np.floating]) -> NDArray[np.bool]:
    return np.asarray((np.abs(coordinates) <= (180, 90)).all(axis=1))
