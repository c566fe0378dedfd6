"""The facts about the demo data that the app's dev entries and acceptance tests rely on."""

from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from covewatch.database import open_session_factory
from covewatch.fishing.service import get_guide
from covewatch.hazards.models import Hazard, HazardStatus
from covewatch.hazards.types import HazardType
from covewatch.lakes.models import WGS84_SRID, Lake, LakeBoundary
from covewatch.levels.queries import get_lake_levels
from covewatch.marinas.models import FuelReport
from covewatch.weather.service import find_weather
from covewatch.zones.models import FishingZone
from covewatch.zones.service import list_zones
from dev.demo_data.loader import load_demo_data
from tests.app_setup import create_test_database

DEV_POSITION = func.ST_Point(-101.5867, 32.8085, WGS84_SRID)
LAND_POSITION = func.ST_Point(-101.8, 32.95, WGS84_SRID)
LOON_POND_POSITION = func.ST_Point(-101.3, 33.05, WGS84_SRID)
HAZARD_POSITION = func.ST_Point(Hazard.lng, Hazard.lat, WGS84_SRID)


@pytest.fixture(scope="module")
async def session_factory():
    """Replaces the per-test database with one that is loaded once."""
    with create_test_database() as database_url:
        async with open_session_factory(database_url) as factory:
            await load_demo_data(factory)
            yield factory


def build_distance_meters(first_geometry, second_geometry):
    return func.ST_Distance(func.geography(first_geometry), func.geography(second_geometry))


async def load_hazards(session, lake_name, *conditions):
    return (await session.scalars(select(Hazard).join(Lake).where(Lake.name == lake_name, *conditions))).all()


async def load_lake_names(session, *conditions):
    return (await session.scalars(select(Lake.name).join(LakeBoundary).where(*conditions))).all()


async def test_two_of_twelve_lakes_share_a_name(session):
    names = await load_lake_names(session)

    assert (len(names), len(set(names))) == (12, 11)


async def test_every_lake_is_labelled_as_a_demo(session):
    assert await load_lake_names(session, Lake.region.not_like("Demo lake · %")) == []


async def test_second_load_changes_nothing(session, session_factory):
    statement = select(func.count(), func.sum(Lake.hazard_revision))
    expected_totals = (await session.execute(statement)).one()

    await load_demo_data(session_factory)

    assert (await session.execute(statement)).one() == expected_totals


@pytest.mark.parametrize(
    ("lake_name", "expected"),
    [("Heron Reservoir", True), ("Osprey Lake", True), ("Loon Pond", True), ("Kingfisher Lake", False)],
)
async def test_kingfisher_is_the_only_unsupported_lake_with_a_chart(session, lake_name, expected):
    assert await session.scalar(select(Lake.supported).filter_by(name=lake_name)) is expected


@pytest.mark.parametrize(
    ("position", "lake_name", "clearance_meters"),
    [(DEV_POSITION, "Heron Reservoir", 150), (LOON_POND_POSITION, "Loon Pond", 300)],
)
async def test_position_is_on_open_water(session, position, lake_name, clearance_meters):
    is_on_water = func.ST_Contains(LakeBoundary.geometry, position)
    shore_distance_meters = build_distance_meters(func.ST_Boundary(LakeBoundary.geometry), position)

    assert await load_lake_names(session, is_on_water, shore_distance_meters >= clearance_meters) == [lake_name]


async def test_land_position_is_over_1_km_from_every_lake(session):
    assert await load_lake_names(session, build_distance_meters(LakeBoundary.geometry, LAND_POSITION) <= 1000) == []


async def test_loon_pond_has_no_neighbor_within_7_km(session):
    is_nearby = build_distance_meters(LakeBoundary.geometry, LOON_POND_POSITION) <= 7000

    assert await load_lake_names(session, is_nearby) == ["Loon Pond"]


async def test_loon_pond_has_no_hazards(session):
    assert await load_hazards(session, "Loon Pond") == []


async def test_heron_reservoir_has_150_hazards_of_which_a_few_are_gone(session):
    statuses = [hazard.status for hazard in await load_hazards(session, "Heron Reservoir")]

    assert (statuses.count(HazardStatus.ACTIVE), statuses.count(HazardStatus.GONE)) == (143, 7)


async def test_six_hazards_of_every_type_are_within_600_meters_of_the_dev_position(session):
    hazards = await load_hazards(
        session, "Heron Reservoir", build_distance_meters(HAZARD_POSITION, DEV_POSITION) <= 600
    )

    assert (len(hazards), {hazard.type for hazard in hazards}) == (6, set(HazardType))


async def test_no_hazard_is_within_100_meters_of_the_dev_position(session):
    assert await session.scalar(select(func.min(build_distance_meters(HAZARD_POSITION, DEV_POSITION)))) > 100


async def test_osprey_lake_has_hazards_within_5_km_of_the_dev_position(session):
    hazards = await load_hazards(session, "Osprey Lake", build_distance_meters(HAZARD_POSITION, DEV_POSITION) <= 5000)

    assert len(hazards) >= 5


async def test_every_hazard_is_on_the_water_of_its_lake(session):
    is_on_water = func.ST_Contains(LakeBoundary.geometry, HAZARD_POSITION)

    assert await session.scalar(select(func.bool_and(is_on_water)).where(LakeBoundary.lake_id == Hazard.lake_id))


async def test_hazards_have_no_author_and_no_source(session):
    assert (await session.execute(select(Hazard.author_id, Hazard.source).distinct())).all() == [(None, None)]


async def load_lake(session, lake_name):
    return (await session.scalars(select(Lake).filter_by(name=lake_name))).one()


async def load_levels(session, lake_name):
    return await get_lake_levels(session, lake=await load_lake(session, lake_name), now=datetime.now(UTC))


async def test_heron_reservoir_has_fallen_from_normal_pool_to_3_2_ft_below(session):
    levels = await load_levels(session, "Heron Reservoir")

    assert (round(levels.series[0].level_ft), levels.latest.difference_from_normal_pool_ft) == (403, -3.2)


@pytest.mark.parametrize(("lake_name", "is_stale"), [("Osprey Lake", True), ("Loon Pond", False)])
async def test_gauge_is_stale_on_osprey_lake_but_not_on_loon_pond(session, lake_name, is_stale):
    assert ((await load_levels(session, lake_name)).latest.stale_at < datetime.now(UTC)) is is_stale


async def test_kingfisher_lake_has_no_gauge(session):
    assert not (await load_levels(session, "Kingfisher Lake")).has_gauge


async def test_every_heron_hazard_has_a_level(session):
    assert await load_hazards(session, "Heron Reservoir", Hazard.level_ft_at_report.is_(None)) == []


async def test_some_heron_hazards_were_reported_over_a_foot_below_the_current_level(session):
    assert len(await load_hazards(session, "Heron Reservoir", Hazard.level_ft_at_report < 398.8)) >= 5


async def test_fuel_reports_have_no_author_and_include_stale_ones(session):
    is_stale = FuelReport.reported_at < datetime.now(UTC) - timedelta(days=14)

    assert set(await session.execute(select(FuelReport.author_id, is_stale))) == {(None, False), (None, True)}


@pytest.mark.parametrize(
    ("lake_name", "has_thunder"), [("Heron Reservoir", True), ("Osprey Lake", False), ("Loon Pond", False)]
)
async def test_fake_thunder_is_only_on_heron_reservoir(session, providers, clock, lake_name, has_thunder):
    weather = await find_weather(session, providers=providers, lake=await load_lake(session, lake_name))

    hours = weather.data.list_remaining_hours(clock.get_current_time())[:12]
    assert ("thunderstorm" in [hour.condition for hour in hours]) is has_thunder


@pytest.mark.parametrize(
    ("lake_name", "expected_counts"), [("Heron Reservoir", (7, 5)), ("Loon Pond", (4, 1)), ("Kingfisher Lake", (0, 0))]
)
async def test_lake_has_its_fish_and_zones(session, lake_name, expected_counts):
    lake = await load_lake(session, lake_name)

    guide, zones = await get_guide(session, lake=lake), await list_zones(session, lake_id=lake.id)

    assert (len(guide.species), len(zones)) == expected_counts


async def test_two_zones_are_near_the_dev_position(session):
    is_nearby = build_distance_meters(FishingZone.polygon, DEV_POSITION) < 600

    assert await session.scalar(select(func.count(FishingZone.id)).where(is_nearby)) == 2
