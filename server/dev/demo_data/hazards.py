"""Invents the community's reports. They have no author, like those of a deleted account."""

from datetime import datetime, timedelta
from itertools import cycle
from random import Random
from uuid import UUID

from covewatch.hazards.models import Hazard
from covewatch.hazards.rules import has_gone_majority
from covewatch.hazards.types import HazardType
from dev.demo_data.hazard_sites import generate_hazard_sites
from dev.demo_data.terrain import Terrain

MIN_AGE = timedelta(hours=2)
MAX_AGE = timedelta(days=270)
MAX_DEBRIS_AGE = timedelta(days=6)
GONE_HAZARD_INTERVAL = 21
DEPTHS_FT = (0.5, 1.0, 1.5, 2.0, 2.0, 2.5, 3.0, 4.0)
SUBMERGED_TYPES = (HazardType.STUMP, HazardType.ROCK, HazardType.SHALLOW)

NOTES_BY_TYPE: dict[HazardType, tuple[str | None, ...]] = {
    HazardType.STUMP: (
        "Big one just left of the boat lane. Hard to see in any chop.",
        "Two stumps side by side. Idle through here.",
        None,
        "Old cedar, cut off flat. Took a chunk out of my prop.",
        "Standing timber starts about here.",
        "Someone tied a white jug to it.",
        None,
        "Only shows in the trough of a wake.",
        "Leaning trunk, points toward open water.",
        "Bumped it at trolling speed. No damage.",
    ),
    HazardType.ROCK: (
        "Ledge runs out farther than it looks.",
        "Boulder the size of a pickup.",
        "Rock pile, not marked. Swing wide.",
        None,
        "Flat slab with plenty of prop scars on it.",
        "Easy to spot when it’s calm, invisible at dusk.",
        "Lost a skeg here.",
        "Line of rocks between here and the bank. Don’t cut inside.",
    ),
    HazardType.SHALLOW: (
        "Comes up fast. Give it plenty of room.",
        "Sandbar has grown since spring.",
        "Soft mud. Trim up and you’ll get through.",
        None,
        "Gravel bar. Saw a pontoon stuck on it.",
        "Long flat with thick weeds.",
        "Old roadbed, deep on both sides.",
    ),
    HazardType.DEBRIS: (
        "Floating log, about 15 ft long.",
        "Section of dock that broke loose in the storm.",
        "Whole tree with the roots still on.",
        "Mat of branches and fence wire.",
        None,
        "Half-sunk barrel, drifting slowly.",
    ),
    HazardType.OTHER: (
        "Unlit mooring buoy. Hard to see after dark.",
        "Trotline strung just under the surface.",
        "Irrigation intake pipe runs out from the bank.",
        "Channel marker is off station.",
        "Swim platform with no reflectors.",
    ),
}


def generate_hazards(terrain: Terrain, *, lake_id: UUID, now: datetime) -> list[Hazard]:
    random = Random(terrain.lake.seed)
    note_iterators = {hazard_type: cycle(notes) for hazard_type, notes in NOTES_BY_TYPE.items()}
    hazards = []
    for number, site in enumerate(generate_hazard_sites(terrain), start=1):
        position = terrain.convert_to_wgs84(site.point)
        max_age = MAX_DEBRIS_AGE if site.type is HazardType.DEBRIS else MAX_AGE
        age = MIN_AGE + (max_age - MIN_AGE) * random.random() ** 5
        is_disputed = number % GONE_HAZARD_INTERVAL == 0
        confirm_count = random.randint(0, 2 if is_disputed else min(2 + age.days, 14))
        gone_count = random.randint(3, 5) if is_disputed else random.choice((0, 0, 0, 0, 1))
        has_depth = site.type in SUBMERGED_TYPES and random.random() < 0.8
        water_depth_ft = max(1, round(terrain.get_depth_ft(site.point)))
        hazards.append(
            Hazard(
                id=UUID(int=random.getrandbits(128), version=4),
                lake_id=lake_id,
                type=site.type,
                lat=position.y,
                lng=position.x,
                note=next(note_iterators[site.type]),
                depth_ft=min(random.choice(DEPTHS_FT), water_depth_ft) if has_depth else None,
                confirm_count=confirm_count,
                gone_count=gone_count,
                is_gone=has_gone_majority(gone_count=gone_count, confirm_count=confirm_count),
                last_confirmed_at=now - age * random.uniform(0.05, 0.6) if confirm_count else None,
                observed_at=now - age,
                created_at=now - age,
            )
        )
    return hazards
