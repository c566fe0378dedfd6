from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.errors import InvalidFieldError
from covewatch.species import schemas
from covewatch.species.models import FishSpecies

SPECIES_QUERY = select(FishSpecies.id, FishSpecies.common_name, FishSpecies.scientific_name)


async def list_species(session: AsyncSession) -> list[schemas.FishSpecies]:
    return schemas.FishSpecies.validate_rows(await session.execute(SPECIES_QUERY.order_by(FishSpecies.common_name)))


async def load_species_by_id(
    session: AsyncSession, *, species_ids: Collection[UUID]
) -> dict[UUID, schemas.FishSpecies]:
    result = await session.execute(SPECIES_QUERY.where(FishSpecies.id.in_(species_ids)))
    return {species.id: species for species in schemas.FishSpecies.validate_rows(result)}


async def check_species_exist(session: AsyncSession, *, species_ids: Collection[UUID], field_name: str) -> None:
    species_by_id = await load_species_by_id(session, species_ids=species_ids)
    if species_by_id.keys() != set(species_ids):
        raise InvalidFieldError(field_name, "Choose fish from the list.")
