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

from covewatch.bathymetry.grid import BoolArray, FloatArray
from covewatch.bathymetry.importing.samples import find_minimum_per_bin
from covewatch.bathymetry.importing.survey import RasterSurvey
from covewatch.imports.errors import ImportFileError
from covewatch.imports.options import ReadOptions
from covewatch.imports.projection import convert_to_wgs84, create_wgs84_transformer, require_crs

RASTER_SUFFIXES = (".tif", ".tiff", ".asc", ".img", ".adf", ".bag")
MAX_SOUNDING_COUNT = 2_000_000
CELLS_PER_STRIP = 1_000_000
# A hole as large as a bin covers at least this share of some bin.
MIN_NO_DATA_FRACTION = 0.25


def read_raster_survey(
    path: Path, options: ReadOptions, *, band_name: str | None, shoreline: BaseGeometry
) -> RasterSurvey:
    if options.where or options.lat_field or options.lng_field:
        raise ImportFileError(f"{path.name} is a raster; --where, --lat-field and --lng-field do not apply")
    try:
        with warnings.catch_warnings(action="error", category=NotGeoreferencedWarning), rasterio.open(path) as dataset:
            crs = require_crs(path, options.crs or (dataset.crs.to_wkt() if dataset.crs else None))
            band = _select_band(dataset.count, band_name)
            rows, columns = _find_window(dataset, crs, shoreline)
            bin_size = math.ceil(math.sqrt(2 * len(rows) * len(columns) / MAX_SOUNDING_COUNT))
            strips = list(_read_strips(dataset, band, rows, columns, bin_size))
            window_transform = _get_transform_matrix(dataset) @ [[1, 0, columns.start], [0, 1, rows.start], [0, 0, 1]]
    except NotGeoreferencedWarning as error:
        raise ImportFileError(f"{path.name} is not georeferenced; export it as a GeoTIFF with its position") from error
    except RasterioError as error:
        raise ImportFileError(f"Cannot read {path.name} as a raster: {error}") from error
    if not any(table.size for table, _ in strips):
        raise ImportFileError(f"The data misses the lake: {path.name} has no values there; check --lake and --crs")

    table = np.concatenate([table for table, _ in strips])
    has_data = np.concatenate([has_data for _, has_data in strips])
    centers = np.column_stack([table[:, :2] + 0.5, np.ones(len(table))]) @ window_transform.T
    bin_columns, bin_rows = (table[:, :2] // bin_size).astype(int).T
    return RasterSurvey(
        coordinates=convert_to_wgs84(centers[:, :2], crs),
        values=table[:, 2],
        value_name=f"band {band}",
        has_data=has_data,
        bin_indexes=bin_rows * has_data.shape[1] + bin_columns,
        bin_transform=window_transform @ np.diag([bin_size, bin_size, 1]),
        crs=crs,
    )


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


def _read_strips(
    dataset: DatasetReader, band: int, rows: range, columns: range, bin_size: int
) -> Iterator[tuple[FloatArray, BoolArray]]:
    """Yield the extremes of each bin, as rows of [column, row, value] in the window, and which bins have data."""
    if not rows or not columns:
        return
    strip_height = bin_size * math.ceil(CELLS_PER_STRIP / len(columns) / bin_size)
    for top in rows[::strip_height]:
        window = (top, min(top + strip_height, rows.stop)), (columns.start, columns.stop)
        cells = np.ma.masked_invalid(dataset.read(band, window=window, masked=True))
        is_missing = np.ma.getmaskarray(cells)
        offsets = np.argwhere(~is_missing)[:, ::-1] + np.array([0.0, top - rows.start])
        values = cells.compressed().astype(float) * dataset.scales[band - 1] + dataset.offsets[band - 1]
        # The sign of the depths is not known yet, so either extreme can be the shallowest cell.
        indexes = np.union1d(*(find_minimum_per_bin(offsets, sign * values, bin_size) for sign in (1, -1)))
        yield np.column_stack([offsets[indexes], values[indexes]]), _find_bins_with_data(is_missing, bin_size)


def _find_bins_with_data(is_missing: BoolArray, bin_size: int) -> BoolArray:
    cells = np.pad(is_missing, [(0, -size % bin_size) for size in is_missing.shape], mode="edge")
    missing_fractions = cells.reshape(len(cells) // bin_size, bin_size, -1, bin_size).mean(axis=(1, 3))
    return np.asarray(missing_fractions < MIN_NO_DATA_FRACTION)


def _get_transform_matrix(dataset: DatasetReader) -> FloatArray:
    """Return the matrix that maps [column, row, 1] to [x, y, 1]."""
    return np.array(tuple(dataset.transform)).reshape(3, 3)
