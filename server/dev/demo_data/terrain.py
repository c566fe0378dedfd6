"""Generates a lake bed by distorting a branching valley with noise. Flooding it gives the shoreline and depths.

Local coordinates are meters east and north of the lake's origin.
"""

import math
from dataclasses import dataclass
from itertools import pairwise
from typing import TypeVar

import contourpy
import numpy as np
import shapely
from numpy.typing import NDArray
from scipy import fft, ndimage
from shapely import LineString, Point, Polygon
from shapely.affinity import affine_transform
from shapely.geometry.base import BaseGeometry

from covewatch.lakes.geometry import extract_polygons
from dev.demo_data.catalog import DemoLake

CELL_SIZE_METERS = 12
GRID_MARGIN_METERS = 700
METERS_PER_DEGREE = 111_200
OPEN_WATER_RADIUS_FRACTION = 0.25
BED_SLOPE_FT_PER_METER = 0.09
LAKE_LENGTH_PER_ISLAND_METERS = 1100

FloatArray = NDArray[np.float64]
GeometryT = TypeVar("GeometryT", bound=BaseGeometry)


@dataclass(frozen=True)
class Terrain:
    lake: DemoLake
    east_meters: FloatArray
    north_meters: FloatArray
    # Indexed by [north, east]. Negative on land.
    depths_ft: FloatArray
    shoreline: Polygon

    def get_depth_ft(self, point: Point) -> float:
        row_index = np.abs(self.north_meters - point.y).argmin()
        column_index = np.abs(self.east_meters - point.x).argmin()
        return float(self.depths_ft[row_index, column_index])

    def convert_to_wgs84(self, geometry: GeometryT) -> GeometryT:
        lng_factor = 1 / (METERS_PER_DEGREE * math.cos(math.radians(self.lake.lat)))
        return affine_transform(geometry, [lng_factor, 0, 0, 1 / METERS_PER_DEGREE, self.lake.lng, self.lake.lat])


def generate_terrain(lake: DemoLake) -> Terrain:
    generator = np.random.default_rng(lake.seed)
    outline = _generate_outline(lake, generator)
    west, south, east, north = outline.buffer(GRID_MARGIN_METERS).bounds
    east_meters = np.arange(west, east, CELL_SIZE_METERS, dtype=np.float64)
    north_meters = np.arange(south, north, CELL_SIZE_METERS, dtype=np.float64)
    x, y = np.meshgrid(east_meters, north_meters)

    # The noise fades out towards the origin, which keeps the origin on the water for any seed.
    noise_weight = 1 - np.exp(-((np.hypot(x, y) / (lake.width_meters * OPEN_WATER_RADIUS_FRACTION)) ** 2))
    east_noise, north_noise, bed_noise = (noise_weight * _generate_noise(x.shape, generator) for _ in range(3))
    displacement_meters = lake.width_meters * 0.045
    is_inside = shapely.contains_xy(
        outline, x + displacement_meters * east_noise, y + displacement_meters * north_noise
    )
    shore_distance_meters = _calculate_signed_distance(is_inside)
    relief_meters = bed_noise * (lake.width_meters * 0.022 + 0.12 * np.maximum(shore_distance_meters, 0))
    depths_ft = ndimage.gaussian_filter(shore_distance_meters + relief_meters, sigma=2) * BED_SLOPE_FT_PER_METER
    return Terrain(lake, east_meters, north_meters, depths_ft, _trace_shoreline(east_meters, north_meters, depths_ft))


def _generate_outline(lake: DemoLake, generator: np.random.Generator) -> BaseGeometry:
    """Return the water before distortion: a main valley through the origin, with side arms and islands."""
    bearing = math.radians(lake.bearing_degrees)
    radius = lake.width_meters / 2
    axis_length = lake.length_meters - radius
    upstream = _generate_path(Point(0, 0), bearing, axis_length * 0.6, generator)
    downstream = _generate_path(Point(0, 0), bearing + math.pi, axis_length * 0.4, generator)
    axis = LineString([*downstream.reverse().coords, *upstream.coords])
    valleys = [_buffer_path(upstream, radius, radius * 0.25), _buffer_path(downstream, radius, radius * 0.85)]

    for arm_index in range(lake.arm_count):
        side = (-1) ** arm_index
        mouth = axis.interpolate((arm_index + generator.uniform(0.2, 0.8)) / lake.arm_count, normalized=True)
        arm_bearing = bearing + side * generator.uniform(0.9, 1.5)
        arm = _generate_path(mouth, arm_bearing, radius * generator.uniform(1.8, 3.4), generator)
        cove_bearing = arm_bearing + generator.choice([-1.0, 1.0])
        cove = _generate_path(arm.interpolate(0.6, normalized=True), cove_bearing, arm.length * 0.35, generator)
        valleys += [_buffer_path(arm, radius * 0.45, radius * 0.08), _buffer_path(cove, radius * 0.2, radius * 0.06)]

    islands = [Point(island.east_meters, island.north_meters).buffer(island.radius_meters) for island in lake.islands]
    for _ in range(int(lake.length_meters / LAKE_LENGTH_PER_ISLAND_METERS)):
        axis_point = axis.interpolate(generator.uniform(0, 0.7), normalized=True)
        center = Point(generator.normal((axis_point.x, axis_point.y), radius * 0.3))
        if center.distance(Point(0, 0)) > radius * 1.1:
            islands.append(center.buffer(radius * generator.uniform(0.12, 0.2)))
    return shapely.union_all(valleys).difference(shapely.union_all(islands))


def _generate_path(start: Point, bearing: float, length: float, generator: np.random.Generator) -> LineString:
    step_count = 6
    bearings = generator.normal(bearing, 0.3, step_count)
    steps = np.column_stack([np.sin(bearings), np.cos(bearings)]) * length / step_count
    return LineString(np.cumsum([(start.x, start.y), *steps], axis=0))


def _buffer_path(path: LineString, start_radius: float, end_radius: float) -> BaseGeometry:
    radii = np.linspace(start_radius, end_radius, len(path.coords))
    circles = [Point(vertex).buffer(radius) for vertex, radius in zip(path.coords, radii, strict=True)]
    return shapely.union_all([first.union(second).convex_hull for first, second in pairwise(circles)])


def _generate_noise(shape: tuple[int, ...], generator: np.random.Generator) -> FloatArray:
    """Return noise with unit variance and wavelengths from about 100 m to 1 km."""
    frequencies = np.hypot(*np.meshgrid(fft.rfftfreq(shape[1]), fft.fftfreq(shape[0]))) / CELL_SIZE_METERS
    amplitudes = np.exp(-((frequencies * 130) ** 2)) / (1 + (frequencies * 800) ** 2)
    noise = fft.irfft2(fft.rfft2(generator.standard_normal(shape)) * amplitudes, shape)
    return np.asarray(noise / noise.std(), dtype=np.float64)


def _calculate_signed_distance(is_inside: NDArray[np.bool]) -> FloatArray:
    cell_distances = ndimage.distance_transform_edt(is_inside) - ndimage.distance_transform_edt(~is_inside)
    return cell_distances * CELL_SIZE_METERS


def _trace_shoreline(east_meters: FloatArray, north_meters: FloatArray, depths_ft: FloatArray) -> Polygon:
    """Return the body of water that contains the origin."""
    contours = contourpy.contour_generator(east_meters, north_meters, depths_ft).lines(0)
    faces = extract_polygons(shapely.polygonize([LineString(np.asarray(contour)) for contour in contours]))
    return next(face for face in faces if face.contains(Point(0, 0)))
