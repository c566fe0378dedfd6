"""The fictional fishing guides and zones."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from shapely import MultiPolygon, Point, Polygon, affinity
from shapely.geometry import mapping
from shapely.ops import nearest_points
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.fishing.schemas import FishingGuideUpdate
from covewatch.fishing.service import update_guide
from covewatch.lakes.geometry import extract_polygons
from covewatch.species.service import list_species
from covewatch.zones import schemas
from covewatch.zones.service import create_zone
from dev.demo_data.terrain import Terrain

SHORE_CLEARANCE_METERS = 15
OUTLINE_TOLERANCE_METERS = 6


@dataclass(frozen=True, kw_only=True)
class DemoZone:
    """An ellipse in the lake's local coordinates, which is moved onto the water and clipped to it."""

    name: str
    center: Point
    radii_meters: tuple[float, float]
    rotation_degrees: float
    species_names: list[str]
    notes: str


@dataclass(frozen=True, kw_only=True)
class DemoGuide:
    species_names: list[str]
    approaches: list[str]
    baits: list[str]
    zones: list[DemoZone]


HERON_RESERVOIR_ZONES = [
    DemoZone(
        name="West Stump Flat",
        center=Point(-270, 20),
        radii_meters=(190, 105),
        rotation_degrees=25,
        species_names=["Largemouth bass", "White crappie"],
        notes="Old timber beside the creek channel. Pitch to the shaded side of each stump, and idle in and out.",
    ),
    DemoZone(
        name="Island Drop-off",
        center=Point(220, 20),
        radii_meters=(150, 85),
        rotation_degrees=-15,
        species_names=["White bass", "Spotted bass", "Largemouth bass"],
        notes="Shad gather where the shoal falls away. Watch for schooling fish in the first hour of light.",
    ),
    DemoZone(
        name="Cedar Point Brush Piles",
        center=Point(-450, -1000),
        radii_meters=(230, 130),
        rotation_degrees=80,
        species_names=["White crappie", "Bluegill"],
        notes="Sunken cedars outside the marina. Hold a jig just above the brush.",
    ),
    DemoZone(
        name="North Fork Channel",
        center=Point(700, 3900),
        radii_meters=(420, 130),
        rotation_degrees=80,
        species_names=["Channel catfish", "Blue catfish", "White bass"],
        notes="Best after rain, when the inflow carries food down the old river bed.",
    ),
    DemoZone(
        name="South Basin Ledge",
        center=Point(-100, -2500),
        radii_meters=(320, 150),
        rotation_degrees=60,
        species_names=["Blue catfish", "Spotted bass"],
        notes="Fish hold deep here in midsummer and winter. Drift along the break.",
    ),
]

GUIDES_BY_LAKE_NAME = {
    "Heron Reservoir": DemoGuide(
        species_names=[
            "Largemouth bass",
            "White crappie",
            "Bluegill",
            "Channel catfish",
            "White bass",
            "Spotted bass",
            "Blue catfish",
        ],
        approaches=[
            "Work windblown points with moving baits at first and last light.",
            "When the lake is low, fish the first drop outside the stump flats.",
            "Jig straight down over brush in 12 to 18 ft for crappie.",
            "Anchor above a channel bend after dark for catfish.",
        ],
        baits=["Chartreuse spinnerbait", "Squarebill crankbait", "Texas-rigged worm", "Marabou jig", "Cut shad"],
        zones=HERON_RESERVOIR_ZONES,
    ),
    "Loon Pond": DemoGuide(
        species_names=["Largemouth bass", "Bluegill", "Redear sunfish", "Black crappie"],
        approaches=[
            "Cast along the outside edge of the weeds, and let the bait fall on a slack line.",
            "Look for sunfish beds on sandy banks from late spring.",
        ],
        baits=["Wacky-rigged stick worm", "Small popper", "Red worms"],
        zones=[
            DemoZone(
                name="East Weed Edge",
                center=Point(200, 90),
                radii_meters=(170, 90),
                rotation_degrees=30,
                species_names=["Largemouth bass", "Bluegill"],
                notes="Bass patrol the edge of the pondweed in the evening.",
            )
        ],
    ),
}


async def load_demo_fishing(session: AsyncSession, *, terrain: Terrain, lake_id: UUID, now: datetime) -> None:
    guide = GUIDES_BY_LAKE_NAME.get(terrain.lake.name)
    if guide is None:
        return
    ids_by_name = {species.common_name: species.id for species in await list_species(session)}
    species_ids = [ids_by_name[name] for name in guide.species_names]
    changes = FishingGuideUpdate(species_ids=species_ids, approaches=guide.approaches, baits=guide.baits)
    await update_guide(session, lake_id=lake_id, changes=changes, now=now)

    water = terrain.shoreline.buffer(-SHORE_CLEARANCE_METERS)
    for zone in guide.zones:
        fields = schemas.FishingZoneCreate(
            name=zone.name,
            polygon=schemas.Polygon.model_validate(mapping(terrain.convert_to_wgs84(_build_outline(zone, water)))),
            target_species_ids=[ids_by_name[name] for name in zone.species_names],
            notes=zone.notes,
        )
        await create_zone(session, lake_id=lake_id, fields=fields)


def _build_outline(zone: DemoZone, water: Polygon | MultiPolygon) -> Polygon:
    center, _ = nearest_points(water, zone.center)
    ellipse = affinity.rotate(affinity.scale(center.buffer(1), *zone.radii_meters), zone.rotation_degrees)
    largest_part = max(extract_polygons(ellipse.intersection(water)), key=lambda part: part.area)
    (outline,) = extract_polygons(Polygon(largest_part.exterior).simplify(OUTLINE_TOLERANCE_METERS))
    return outline
