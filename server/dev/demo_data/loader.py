from datetime import UTC, datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.database import SessionFactory
from covewatch.hazards.revisions import record_hazard_changes
from covewatch.imports.features import Feature, FeatureSet
from covewatch.imports.lakes import LakeImportOptions, import_lakes
from covewatch.imports.projection import WGS84_CRS
from covewatch.lakes.models import Lake
from dev.demo_data.bathymetry import load_demo_bathymetry
from dev.demo_data.catalog import DEMO_LAKES, HERON_RESERVOIR, DemoLake
from dev.demo_data.conditions import load_demo_conditions
from dev.demo_data.fishing import load_demo_fishing
from dev.demo_data.hazards import generate_hazards
from dev.demo_data.marinas import load_demo_marinas
from dev.demo_data.terrain import generate_terrain


async def load_demo_data(session_factory: SessionFactory) -> None:
    """Load the demo lakes and their content in one transaction, unless they are present."""
    now = datetime.now(UTC)
    async with session_factory.begin() as session:
        if await session.scalar(select(exists().where(Lake.region == HERON_RESERVOIR.region))):
            return
        for demo_lake in DEMO_LAKES:
            await _load_lake(session, demo_lake, now)


async def _load_lake(session: AsyncSession, demo_lake: DemoLake, now: datetime) -> None:
    terrain = generate_terrain(demo_lake)
    feature = Feature(label=demo_lake.name, geometry=terrain.convert_to_wgs84(terrain.shoreline), attributes={})
    await import_lakes(
        session,
        feature_set=FeatureSet(field_names=[], features=[feature], crs=WGS84_CRS),
        options=LakeImportOptions(name=demo_lake.name, region=demo_lake.region, time_zone=demo_lake.time_zone),
    )
    lake = (await session.scalars(select(Lake).filter_by(name=demo_lake.name, region=demo_lake.region))).one()
    lake.supported = demo_lake.supported
    await record_hazard_changes(session, hazards=generate_hazards(terrain, lake_id=lake.id, now=now), now=now)
    await load_demo_conditions(session, lake=lake, now=now)
    await load_demo_marinas(session, terrain=terrain, lake_id=lake.id, now=now)
    await load_demo_fishing(session, terrain=terrain, lake_id=lake.id, now=now)
    await load_demo_bathymetry(session, lake=lake, terrain=terrain, now=now, normal_pool_ft=lake.normal_pool_ft)
