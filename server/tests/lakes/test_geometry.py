import numpy as np
import pytest
import shapely
from pyproj import Proj
from shapely import MultiPolygon, Point, box

from covewatch.lakes.geometry import calculate_area_acres, find_centroid_on_water, simplify_shoreline
from tests.lakes.factories import LAKE_LAT, LAKE_LNG, build_irregular_shoreline, build_square


def measure_deviation_meters(original, simplified):
    """Return the Hausdorff distance in a projection that is independent of the code under test."""
    projection = Proj(proj="aeqd", lat_0=original.centroid.y, lon_0=original.centroid.x, ellps="WGS84")
    boundaries = shapely.transform(
        [original.boundary, simplified.boundary], lambda coordinates: np.column_stack(projection(*coordinates.T))
    )
    return shapely.hausdorff_distance(*boundaries, densify=0.5)


def test_area_is_measured_on_the_ellipsoid():
    # 2,222.6 m by 1,576.9 m.
    assert calculate_area_acres(MultiPolygon([build_square()])) == pytest.approx(866.1, abs=0.1)


def test_area_excludes_an_island_whose_ring_runs_the_same_way_as_the_shore():
    shoreline = MultiPolygon([(build_square().exterior.coords, [build_square(radius_degrees=0.005).exterior.coords])])

    assert calculate_area_acres(shoreline) == pytest.approx(866.1 * 0.75, abs=0.1)


def test_centroid_is_the_true_centroid_when_that_is_on_the_water():
    triangle = MultiPolygon([([(0, 0), (3, 0), (0, 3)], [])])

    assert find_centroid_on_water(triangle) == Point(1, 1)


@pytest.mark.parametrize(
    "parts",
    [
        pytest.param([build_square() - build_square(radius_degrees=0.005)], id="central island"),
        pytest.param([build_square() - box(-90.007, 44.993, -89.993, 45.02)], id="horseshoe"),
        pytest.param([build_square(), build_square(lat=45.1)], id="two parts"),
    ],
)
def test_centroid_moves_to_the_water_when_the_true_centroid_is_on_land(parts):
    shoreline = MultiPolygon(parts)

    assert not shoreline.contains(shoreline.centroid)
    assert shoreline.contains(find_centroid_on_water(shoreline))


def test_ordinary_lake_is_simplified_to_within_2_meters():
    assert simplify_shoreline(build_irregular_shoreline()).tolerance_meters <= 2


def test_simplification_uses_most_of_the_vertex_budget_without_exceeding_it():
    simplified = simplify_shoreline(build_irregular_shoreline(), vertex_budget=300)

    assert 240 <= shapely.count_coordinates(simplified.geometry) <= 300


def test_simplification_keeps_an_island_smaller_than_the_tolerance():
    island = Point(LAKE_LNG, LAKE_LAT).buffer(0.00002)

    simplified = simplify_shoreline(MultiPolygon([build_irregular_shoreline() - island]), vertex_budget=100)

    assert len(simplified.geometry.geoms[0].interiors) == 1


@pytest.mark.parametrize("lat", [-35.0, 0.0, 45.0, 70.0])
@pytest.mark.parametrize("vertex_budget", [10, 200, 15_000])
def test_tolerance_is_an_upper_bound_of_the_deviation(lat, vertex_budget):
    shoreline = build_irregular_shoreline(lat=lat)

    simplified = simplify_shoreline(shoreline, vertex_budget=vertex_budget)

    assert measure_deviation_meters(shoreline, simplified.geometry) <= simplified.tolerance_meters
