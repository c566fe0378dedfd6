"""Chooses plausible positions for hazards on a generated lake, in its local coordinates."""

from dataclasses import dataclass
from random import Random

import shapely
from shapely import Point

from covewatch.hazards.types import HazardType
from dev.demo_data.catalog import HERON_RESERVOIR
from dev.demo_data.terrain import Terrain

# Above the app's 25 m duplicate radius.
MIN_SPACING_METERS = 35
STUMP_FIELD_FRACTION = 0.2
STUMP_FIELD_SPREAD_METERS = 110
HEADLAND_RADIUS_METERS = 120
HEADLAND_CANDIDATE_COUNT = 5

TYPE_WEIGHTS = {
    HazardType.ROCK: 8,
    HazardType.SHALLOW: 6,
    HazardType.STUMP: 4,
    HazardType.DEBRIS: 4,
    HazardType.OTHER: 2,
}


@dataclass(frozen=True)
class HazardSite:
    type: HazardType
    point: Point


# The first screen of the dev app shows these. No random site is within FIXED_SITE_RADIUS_METERS of its position.
FIXED_SITE_RADIUS_METERS = 620
FIXED_SITES = (
    HazardSite(HazardType.STUMP, Point(-140, 115)),
    HazardSite(HazardType.SHALLOW, Point(215, 165)),
    HazardSite(HazardType.ROCK, Point(110, 345)),
    HazardSite(HazardType.OTHER, Point(330, -290)),
    HazardSite(HazardType.STUMP, Point(-530, -60)),
    HazardSite(HazardType.DEBRIS, Point(-220, 490)),
)


def generate_hazard_sites(terrain: Terrain) -> list[HazardSite]:
    random = Random(terrain.lake.seed)
    has_fixed_sites = terrain.lake is HERON_RESERVOIR
    sites = list(FIXED_SITES) if has_fixed_sites else []
    water = terrain.shoreline.buffer(-10)
    nearshore_points = list(shapely.extract_unique_points(terrain.shoreline.buffer(-35)).geoms)
    stump_field_center = random.choice(nearshore_points)

    while len(sites) < terrain.lake.hazard_count:
        if random.random() < STUMP_FIELD_FRACTION:
            site = HazardSite(HazardType.STUMP, _add_jitter(stump_field_center, STUMP_FIELD_SPREAD_METERS, random))
        else:
            site = _choose_nearshore_site(terrain, nearshore_points, random)
        is_in_fixed_area = has_fixed_sites and site.point.distance(Point(0, 0)) < FIXED_SITE_RADIUS_METERS
        has_neighbor = any(site.point.distance(other.point) < MIN_SPACING_METERS for other in sites)
        if water.contains(site.point) and not is_in_fixed_area and not has_neighbor:
            sites.append(site)
    return sites


def _choose_nearshore_site(terrain: Terrain, nearshore_points: list[Point], random: Random) -> HazardSite:
    (hazard_type,) = random.choices(list(TYPE_WEIGHTS), list(TYPE_WEIGHTS.values()))
    if hazard_type not in (HazardType.ROCK, HazardType.SHALLOW):
        return HazardSite(hazard_type, _add_jitter(random.choice(nearshore_points), 70, random))

    # A nearshore point with much water around it lies off a headland or an island.
    point = max(
        random.sample(nearshore_points, HEADLAND_CANDIDATE_COUNT),
        key=lambda candidate: terrain.shoreline.intersection(candidate.buffer(HEADLAND_RADIUS_METERS)).area,
    )
    return HazardSite(hazard_type, _add_jitter(point, 12, random))


def _add_jitter(point: Point, standard_deviation_meters: float, random: Random) -> Point:
    return Point(random.gauss(point.x, standard_deviation_meters), random.gauss(point.y, standard_deviation_meters))
