from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.api.schemas import build_optional_local_time
from covewatch.fishing import schemas
from covewatch.fishing.models import LakeFishing, WaterClarity
from covewatch.fishing.outlook import build_fishing_outlook
from covewatch.lakes.models import Lake
from covewatch.providers import Providers
from covewatch.species.service import check_species_exist, load_species_by_id
from covewatch.weather.service import find_weather


async def get_lake_fishing(
    session: AsyncSession, *, providers: Providers, lake: Lake, is_pro: bool, now: datetime
) -> schemas.LakeFishing:
    if not lake.supported:
        return schemas.LakeFishing(lake_id=lake.id, guide=None, outlook=None)
    guide = await get_guide(session, lake=lake)
    weather = await find_weather(session, providers=providers, lake=lake)
    if weather is None:
        return schemas.LakeFishing(lake_id=lake.id, guide=guide, outlook=None)
    time_zone = ZoneInfo(lake.time_zone)
    outlook = build_fishing_outlook(weather, time_zone=time_zone, clarity=guide.clarity, is_pro=is_pro, now=now)
    return schemas.LakeFishing(lake_id=lake.id, guide=guide, outlook=outlook)


async def get_guide(session: AsyncSession, *, lake: Lake) -> schemas.FishingGuide:
    fishing = await _load_fishing(session, lake.id)
    species_by_id = await load_species_by_id(session, species_ids=fishing.species_ids)
    return schemas.FishingGuide(
        **dict(_serialize_clarity(fishing, lake)),
        species=[species_by_id[species_id] for species_id in fishing.species_ids],
        approaches=fishing.approaches,
        baits=fishing.baits,
    )


async def get_clarity(session: AsyncSession, *, lake: Lake) -> schemas.LakeClarity:
    return _serialize_clarity(await _load_fishing(session, lake.id), lake)


async def load_clarities_by_lake_id(session: AsyncSession, *, lake_ids: list[UUID]) -> dict[UUID, WaterClarity | None]:
    statement = select(LakeFishing.lake_id, LakeFishing.clarity).where(LakeFishing.lake_id.in_(lake_ids))
    return {row.lake_id: row.clarity for row in await session.execute(statement)}


async def update_guide(
    session: AsyncSession, *, lake_id: UUID, changes: schemas.FishingGuideUpdate, now: datetime
) -> None:
    if changes.species_ids:
        await check_species_exist(session, species_ids=changes.species_ids, field_name="speciesIds")
    columns = changes.model_dump(include={"species_ids", "approaches", "baits"}, exclude_none=True, by_alias=False)
    if "clarity" in changes.model_fields_set:
        columns |= {"clarity": changes.clarity, "clarity_updated_at": now if changes.clarity else None}
    if columns:
        statement = insert(LakeFishing).values(lake_id=lake_id, **columns)
        await session.execute(statement.on_conflict_do_update(index_elements=[LakeFishing.lake_id], set_=columns))


async def _load_fishing(session: AsyncSession, lake_id: UUID) -> LakeFishing:
    """A lake has no row until a moderator edits its guide."""
    return await session.get(LakeFishing, lake_id) or LakeFishing(species_ids=[], approaches=[], baits=[])


def _serialize_clarity(fishing: LakeFishing, lake: Lake) -> schemas.LakeClarity:
    updated_at = build_optional_local_time(fishing.clarity_updated_at, ZoneInfo(lake.time_zone))
    return schemas.LakeClarity(clarity=fishing.clarity, clarity_updated_at=updated_at)
