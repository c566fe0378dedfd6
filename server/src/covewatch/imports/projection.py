"""Converts features from any coordinate reference system (CRS) to WGS 84."""

from dataclasses import replace

import numpy as np
import shapely
from pyproj import CRS, Transformer
from pyproj.exceptions import CRSError, ProjError
from shapely.geometry.base import BaseGeometry

from covewatch.imports.errors import ImportFileError
from covewatch.imports.features import Feature

WGS84_CRS = "EPSG:4326"


def parse_crs(crs_text: str) -> CRS:
    try:
        return CRS.from_user_input(crs_text)
    except CRSError as error:
        raise ImportFileError(f"Unknown CRS {crs_text!r}; pass --crs with a code such as EPSG:4326") from error


def project_to_wgs84(features: list[Feature], source_crs: CRS) -> list[Feature]:
    try:
        transformer = Transformer.from_crs(source_crs, WGS84_CRS, always_xy=True)
    except ProjError as error:
        raise ImportFileError(f"CRS {source_crs.name!r} cannot be converted to WGS 84; pass --crs") from error

    geometries = shapely.transform(
        [feature.geometry for feature in features],
        lambda coordinates: np.column_stack(transformer.transform(coordinates[:, 0], coordinates[:, 1])),
    )
    return [
        replace(feature, geometry=geometry, error=feature.error or _find_range_error(geometry))
        for feature, geometry in zip(features, geometries, strict=True)
    ]


def _find_range_error(geometry: BaseGeometry) -> str | None:
    # Compare every vertex, since the bounds of a geometry ignore NaN.
    if (np.abs(shapely.get_coordinates(geometry)) <= (180, 90)).all():
        return None
    return "coordinates are outside the range of longitude and latitude; check their order or pass --crs"
