"""A round lake that is 35 ft deep at its center, and surveys of it. Positions are meters east and north of there."""

import math

import numpy as np
import rasterio
import shapely
from shapely import MultiPolygon, Point
from shapely.affinity import affine_transform

from covewatch.bathymetry.grid import convert_to_pixels, find_tile, project_to_pixels
from covewatch.bathymetry.importing.depth_model import build_depth_model
from covewatch.bathymetry.importing.options import ChartOptions, DepthUnit
from covewatch.bathymetry.importing.survey_reader import read_survey
from covewatch.imports.options import ReadOptions
from covewatch.imports.report import ImportReport
from tests.imports.files import write_geojson, write_text_file
from tests.lakes.factories import LAKE_LAT, LAKE_LNG

LAT_PER_METER = 1 / 111_132
LNG_PER_METER = 1 / 78_847
LAKE_RADIUS_METERS = 175
SLOPE_FT_PER_METER = 0.2


def convert_to_degrees(geometry):
    return affine_transform(geometry, [LNG_PER_METER, 0, 0, LAT_PER_METER, LAKE_LNG, LAKE_LAT])


def get_position(east=0, north=0):
    return {"lat": LAKE_LAT + north * LAT_PER_METER, "lng": LAKE_LNG + east * LNG_PER_METER}


def build_circle(radius, *, east=0, north=0):
    return convert_to_degrees(Point(east, north).buffer(radius))


# LAKE_LNG is a tile edge at every zoom, so the lake always spans two blocks.
SHORELINE = MultiPolygon([build_circle(LAKE_RADIUS_METERS)])


def get_bed_depth_ft(east, north):
    return (LAKE_RADIUS_METERS - np.hypot(east, north)) * SLOPE_FT_PER_METER


def build_soundings(convert_depth=float, *, spacing=20):
    offsets = range(-160, 161, spacing)
    return [
        (east, north, convert_depth(get_bed_depth_ft(east, north)))
        for east in offsets
        for north in offsets
        if math.hypot(east, north) < LAKE_RADIUS_METERS - 5
    ]


def format_soundings(soundings, *, header="lat,lng,depth"):
    rows = ["{lat:.7f},{lng:.7f},{:.3f}".format(depth, **get_position(east, north)) for east, north, depth in soundings]
    return "\n".join([header, *rows, ""])


def write_soundings(directory, soundings=None, **options):
    return write_text_file(directory / "soundings.csv", format_soundings(soundings or build_soundings(), **options))


def write_contours(directory, *contours):
    return write_geojson(directory, *((geometry, {"depth": depth}) for geometry, depth in contours))


def build_raster_cells(cell_size=10):
    centers = np.arange(-200, 200, cell_size) + cell_size / 2
    return get_bed_depth_ft(*np.meshgrid(centers, -centers))


def write_raster(directory, *bands, crs="EPSG:4326", nodata=None, east=0):
    """Write a GeoTIFF that covers 400 by 400 m."""
    path, size, corner = directory / "depths.tif", len(bands[0]), get_position(east - 200, 200)
    transform = rasterio.Affine(
        400 / size * LNG_PER_METER, 0, corner["lng"], 0, -400 / size * LAT_PER_METER, corner["lat"]
    )
    with rasterio.open(path, "w", "GTiff", size, size, len(bands), crs, transform, "float32", nodata) as dataset:
        dataset.write(np.array(bands, dtype="float32"))
    return path


def build_options(unit="ft", **options):
    return ChartOptions(DepthUnit(unit), source="Test survey", **options)


def build_model(path, *, shoreline=SHORELINE, report=None, crs=None, **options):
    chart_options = build_options(**options)
    survey = read_survey(path, ReadOptions(crs=crs), chart_options, shoreline)
    return build_depth_model(survey, shoreline, options=chart_options, report=report or ImportReport([], []))


def get_block(model, tile):
    return next(block for block in model.blocks if block.tile == tile.get_ancestor(model.zoom))


def get_model_depth_ft(model, east=0, north=0):
    block = get_block(model, find_tile(**get_position(east, north), zoom=model.zoom))
    coordinates = shapely.get_coordinates(convert_to_degrees(Point(east, north)))
    return block.interpolate_depths(convert_to_pixels(coordinates, model.zoom)).item()


def is_surveyed(model, east=0, north=0):
    block = get_block(model, find_tile(**get_position(east, north), zoom=model.zoom))
    return block.surveyed_water.intersects(project_to_pixels(convert_to_degrees(Point(east, north)), model.zoom))
