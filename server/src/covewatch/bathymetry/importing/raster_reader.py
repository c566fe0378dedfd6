"""Reads the cells of a raster around a lake as soundings, through GDAL."""

import math
import warnings
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import rasterio
from pyproj import CRS
from rasterio.errors import NotGeoreferencedWarning, RasterioError
from rasterio.io import DatasetReader
from shapely.geometry.base import BaseGeometry

from covewatch.bathymetry.grid import FloatArray
from covewatch.bathymetry.importing.samples import find_minimum_per_bin
from covewatch.bathymetry.importing.survey import PointSurvey
from covewatch.imports.errors import ImportFileError
from covewatch.imports.features import ReadOptions
from covewatch.imports.projection import convert_to_wgs84, create_wgs84_transformer, require_crs

RASTER_SUFFIXES = (".tif", ".tiff", ".asc", ".img", ".adf", ".bag")
MAX_SOUNDING_COUNT = 2_000_000
CELLS_PER_STRIP = 1_000_000


def read_raster_survey(
    path: Path, options: ReadOptions, *, band_name: str | None, shoreline: BaseGeometry
) -> PointSurvey:
    if options.where or options.lat_field or options.lng_field:
        raise ImportFileError(f"{path.name} is a raster; --where, --lat-field and --lng-field do not apply")
    try:
        with warnings.catch_warnings(action="error", category=NotGeoreferencedWarning), rasterio.open(path) as dataset:
            crs = require_crs(path, options.crs or (dataset.crs.to_wkt() if dataset.crs else None))
            band = _select_band(dataset.count, band_name)
            rows, columns = _find_window(dataset, crs, shoreline)
            table = np.concatenate([np.empty((0, 3)), *_read_strips(dataset, band, rows, columns)])
    except NotGeoreferencedWarning as error:
        raise ImportFileError(f"{path.name} is not georeferenced; export it as a GeoTIFF with its position") from error
    except RasterioError as error:
        raise ImportFileError(f"Cannot read {path.name} as a raster: {error}") from error
    if not table.size:
        raise ImportFileError(f"The data misses the lake: {path.name} has no values there; check --lake and --crs")
    return PointSurvey(coordinates=convert_to_wgs84(table[:, :2], crs), values=table[:, 2], value_name=f"band {band}")


def _select_band(band_count: int, band_name: str | None) -> int:
    band_names = [str(number) for number in range(1, band_count + 1)]
    if band_name is None and band_count == 1:
        return 1
    if band_name is None or band_name not in band_names:
        raise ImportFileError(f"Pass --depth-field with the number of the band with depths: {', '.join(band_names)}")
    return int(band_name)


def _find_window(dataset: DatasetReader, crs: CRS, shoreline: BaseGeometry) -> tuple[range, range]:
    """Return the rows and columns that cover the bounds of `shoreline`."""
    west, south, east, north = create_wgs84_transformer(crs).transform_bounds(*shoreline.bounds, direction="INVERSE")
    corners = np.array([[west, east, west, east], [south, south, north, north], [1, 1, 1, 1]])
    columns, rows, _ = np.nan_to_num(np.linalg.solve(_get_transform_matrix(dataset), corners))
    rows, columns = rows.clip(0, dataset.height), columns.clip(0, dataset.width)
    return range(int(rows.min()), math.ceil(rows.max())), range(int(columns.min()), math.ceil(columns.max()))


def _read_strips(dataset: DatasetReader, band: int, rows: range, columns: range) -> Iterator[FloatArray]:
    """Yield rows of [x, y, value]. A large raster is reduced to the extremes of each square bin of cells."""
    if not rows or not columns:
        return
    bin_size = math.ceil(math.sqrt(2 * len(rows) * len(columns) / MAX_SOUNDING_COUNT))
    strip_height = bin_size * math.ceil(CELLS_PER_STRIP / len(columns) / bin_size)
    for top in rows[::strip_height]:
        window = (top, min(top + strip_height, rows.stop)), (columns.start, columns.stop)
        cells = np.ma.masked_invalid(dataset.read(band, window=window, masked=True))
        offsets = np.argwhere(~np.ma.getmaskarray(cells))[:, ::-1].astype(float)
        values = cells.compressed().astype(float) * dataset.scales[band - 1] + dataset.offsets[band - 1]
        # The sign of the depths is not known yet, so either extreme can be the shallowest cell.
        indexes = np.union1d(*(find_minimum_per_bin(offsets, sign * values, bin_size) for sign in (1, -1)))
        centers = np.column_stack([offsets[indexes] + (columns.start + 0.5, top + 0.5), np.ones(len(indexes))])
        x, y, _ = _get_transform_matrix(dataset) @ centers.T
        yield np.column_stack([x, y, values[indexes]])


def _get_transform_matrix(dataset: DatasetReader) -> FloatArray:
    """Return the matrix that maps [column, row, 1] to [x, y, 1]."""
    return np.array(tuple(dataset.transform)).reshape(3, 3)
