"""Builds one depth model, clipped to the shoreline, from any form of survey."""

import math
from dataclasses import dataclass

import numpy as np
import shapely
from shapely import MultiLineString, MultiPolygon
from shapely.geometry.base import BaseGeometry

from covewatch.bathymetry.blocks import DepthBlock
from covewatch.bathymetry.grid import (
    FloatArray,
    IndexArray,
    convert_to_pixels,
    get_pixel_size_meters,
    project_to_degrees,
    project_to_pixels,
)
from covewatch.bathymetry.importing.bands import BandLimits, build_band_samples, build_bands, has_shallow_limit_values
from covewatch.bathymetry.importing.contour_samples import build_contour_samples, sample_lines
from covewatch.bathymetry.importing.coverage import (
    buffer_points,
    divide_water,
    find_enclosed_area,
    measure_coverage_radius,
)
from covewatch.bathymetry.importing.depths import convert_to_depths, find_no_data_markers, find_plausible_depths
from covewatch.bathymetry.importing.gaps import find_polygon_gaps, find_raster_gaps
from covewatch.bathymetry.importing.options import ChartOptions
from covewatch.bathymetry.importing.pyramid import build_blocks
from covewatch.bathymetry.importing.samples import Mesh, Samples, find_minimum_per_bin, sample_shoreline
from covewatch.bathymetry.importing.surface import Surface
from covewatch.bathymetry.importing.survey import ContourSurvey, PointSurvey, RasterSurvey, Survey
from covewatch.bathymetry.importing.tracing import trace_contours
from covewatch.imports.errors import ImportFileError
from covewatch.imports.report import Diagnostic, ImportReport, ProgressCallback, ignore_progress
from covewatch.lakes.geometry import SQUARE_METERS_PER_ACRE, calculate_area_acres

MIN_CELL_SIZE_METERS = 2
MAX_CELL_SIZE_METERS = 8
CONTOUR_CELL_SIZE_METERS = 3
CELLS_PER_SOUNDING = 9
MAX_WATER_CELL_COUNT = 8_000_000
SOUNDING_BIN_SIZE_CELLS = 2

SHALLOW_LIMITS_REASON = "the band along the shore has 0, so each value is its band's shallow limit"
DEEP_LIMITS_REASON = "the band along the shore does not have 0, so each value is its band's deep limit"


@dataclass(frozen=True)
class DepthModel:
    zoom: int
    blocks: list[DepthBlock]
    # In WGS 84.
    contours_by_depth_ft: dict[int, MultiLineString]
    max_depth_ft: float
    surveyed_fraction: float


@dataclass(frozen=True)
class LakeGrid:
    """A lake in pixels at `zoom`."""

    zoom: int
    water: BaseGeometry
    shore_points: FloatArray


@dataclass(frozen=True)
class SampledSurvey:
    samples: Samples
    max_depth_ft: float
    enclosed_area: BaseGeometry
    no_data_area: BaseGeometry


def build_depth_model(
    survey: Survey,
    shoreline: MultiPolygon,
    *,
    options: ChartOptions,
    report: ImportReport,
    on_progress: ProgressCallback = ignore_progress,
) -> DepthModel:
    zoom = _select_zoom(survey, shoreline)
    # Projection can make rings cross that only touched before.
    water = shapely.make_valid(project_to_pixels(shoreline, zoom), method="structure", keep_collapsed=False)
    shapely.prepare(water)
    grid = LakeGrid(zoom, water, sample_shoreline(water))
    sampled = (
        _sample_soundings(survey, grid, options, report)
        if isinstance(survey, PointSurvey)
        else _sample_contours(survey, grid, options, report)
    )

    mesh = Mesh(sampled.samples, grid.shore_points)
    radius = measure_coverage_radius(mesh, get_pixel_size_meters(shoreline.centroid.y, zoom))
    covered_area = buffer_points(sampled.samples.points, radius).union(sampled.enclosed_area)
    surveyed, unsurveyed = divide_water(
        water, covered_area, no_data_area=sampled.no_data_area, min_gap_area=radius**2 / 4
    )

    blocks = build_blocks(Surface(mesh), surveyed=surveyed, unsurveyed=unsurveyed, zoom=zoom, on_progress=on_progress)
    contours = trace_contours([block for block in blocks if block.tile.zoom == zoom])
    return DepthModel(
        zoom=zoom,
        blocks=blocks,
        contours_by_depth_ft={depth_ft: project_to_degrees(lines, zoom) for depth_ft, lines in contours.items()},
        max_depth_ft=round(sampled.max_depth_ft, 1),
        surveyed_fraction=round(surveyed.area / water.area, 3),
    )


def _select_zoom(survey: Survey, shoreline: MultiPolygon) -> int:
    """Match the cell size to the density of the survey, within the limit on the number of cells."""
    area_square_meters = calculate_area_acres(shoreline) * SQUARE_METERS_PER_ACRE
    cell_size_meters: float = CONTOUR_CELL_SIZE_METERS
    if isinstance(survey, PointSurvey):
        cell_size_meters = math.sqrt(area_square_meters / len(survey.values) / CELLS_PER_SOUNDING)
        cell_size_meters = min(max(cell_size_meters, MIN_CELL_SIZE_METERS), MAX_CELL_SIZE_METERS)
    zoom_0_size_meters = get_pixel_size_meters(shoreline.centroid.y, 0)
    max_zoom = math.floor(math.log2(zoom_0_size_meters / math.sqrt(area_square_meters / MAX_WATER_CELL_COUNT)))
    return min(round(math.log2(zoom_0_size_meters / cell_size_meters)), max_zoom)


def _sample_soundings(
    survey: PointSurvey, grid: LakeGrid, options: ChartOptions, report: ImportReport
) -> SampledSurvey:
    points = convert_to_pixels(survey.coordinates, grid.zoom)
    indexes, depths_ft, no_data_indexes = _select_usable_points(
        survey, points, np.arange(len(points)), grid, options, report
    )
    shallowest_indexes = find_minimum_per_bin(points[indexes], depths_ft, SOUNDING_BIN_SIZE_CELLS)
    samples = Samples(points[indexes], depths_ft).select_rows(shallowest_indexes)
    no_data_area = (
        find_raster_gaps(survey, no_data_indexes, water=grid.water, shore_points=grid.shore_points, zoom=grid.zoom)
        if isinstance(survey, RasterSurvey)
        else MultiPolygon()
    )
    return SampledSurvey(samples, float(depths_ft.max()), enclosed_area=MultiPolygon(), no_data_area=no_data_area)


def _sample_contours(
    survey: ContourSurvey, grid: LakeGrid, options: ChartOptions, report: ImportReport
) -> SampledSurvey:
    contours = sample_lines(survey, grid.zoom)
    indexes, depths_ft, no_data_indexes = _select_usable_points(
        survey, contours.points, contours.line_indexes, grid, options, report
    )
    contours = contours.select_rows(indexes)
    if survey.has_adjoining_bands and (bands := build_bands(survey.polygons, contours, depths_ft, grid.zoom)):
        has_shallow_limits = has_shallow_limit_values(bands, grid.water)
        reason = SHALLOW_LIMITS_REASON if has_shallow_limits else DEEP_LIMITS_REASON
        report.warnings.append(Diagnostic(survey.value_name, reason))
        limits = BandLimits(bands, has_shallow_limits=has_shallow_limits)
        samples = build_band_samples(limits, contours, depths_ft, grid.shore_points)
    else:
        samples = build_contour_samples(contours, depths_ft, grid.shore_points)
    submerged_indexes = np.unique(contours.line_indexes[depths_ft > 0])
    submerged_lines = [project_to_pixels(survey.lines[index], grid.zoom) for index in submerged_indexes]
    no_data_area = find_polygon_gaps(survey.polygons, no_data_indexes, grid.zoom)
    return SampledSurvey(samples, float(depths_ft.max()), find_enclosed_area(submerged_lines), no_data_area)


def _select_usable_points(
    survey: Survey,
    points: FloatArray,
    value_indexes: IndexArray,
    grid: LakeGrid,
    options: ChartOptions,
    report: ImportReport,
) -> tuple[IndexArray, FloatArray, IndexArray]:
    """Return the indexes and depths of the usable `points` on the water, and the `value_indexes` of the others."""
    water_indexes = np.flatnonzero(shapely.contains_xy(grid.water, points[:, 0], points[:, 1]))
    if not water_indexes.size:
        data_center = project_to_degrees(shapely.Point(np.median(points, axis=0)), grid.zoom)
        lake_center = project_to_degrees(grid.water.centroid, grid.zoom)
        raise ImportFileError(
            f"The data misses the lake: it lies around {data_center.y:.3f}, {data_center.x:.3f} and the lake around "
            f"{lake_center.y:.3f}, {lake_center.x:.3f}; check --lake, --crs and the order of the coordinates"
        )
    values = survey.values[value_indexes]
    indexes = water_indexes if options.has_elevations else water_indexes[~find_no_data_markers(values[water_indexes])]
    depths_ft = convert_to_depths(
        values[indexes], points[indexes], grid.shore_points, value_name=survey.value_name, options=options
    )
    is_plausible = find_plausible_depths(depths_ft)
    indexes, depths_ft = indexes[is_plausible], depths_ft[is_plausible]
    implausible_value_indexes = value_indexes[np.setdiff1d(water_indexes, indexes, assume_unique=True)]

    _report_unusable_values(survey, value_indexes[water_indexes], implausible_value_indexes, report)
    if dry_count := len(np.unique(value_indexes[indexes[depths_ft < 0]])):
        reason = f"values above the surface are charted as 0 ft ({dry_count} of {len(survey.values)})"
        report.warnings.append(Diagnostic(survey.value_name, reason))
    return indexes, depths_ft.clip(min=0), implausible_value_indexes


def _report_unusable_values(
    survey: Survey, water_indexes: IndexArray, implausible_indexes: IndexArray, report: ImportReport
) -> None:
    if survey.labels:
        is_on_water = np.bincount(water_indexes, minlength=len(survey.values)) > 0
        for index in np.flatnonzero(~is_on_water).tolist():
            report.skipped.append(Diagnostic(survey.labels[index], "not on the lake's water"))
        for index in np.unique(implausible_indexes).tolist():
            reason = f"{survey.values[index]:g} is not a plausible depth in this survey"
            report.skipped.append(Diagnostic(survey.labels[index], reason))
    elif implausible_indexes.size:
        example = survey.values[implausible_indexes[0]]
        reason = f"implausible depths such as {example:g} count as no data ({implausible_indexes.size} of the cells)"
        report.warnings.append(Diagnostic(survey.value_name, reason))
