from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.curation.schemas import MarinaCreate
from covewatch.errors import InvalidInputError
from covewatch.lakes.placement import MAX_SHORE_DISTANCE_METERS, find_lake_id_for_position
from covewatch.marinas.errors import MarinaNotFoundError
from covewatch.marinas.models import Marina


class MarinaNotOnLakeError(InvalidInputError):
    code = "marina_not_on_lake"
    message = f"Place the marina on this lake, or within {MAX_SHORE_DISTANCE_METERS} m of its shore."


async def create_marina(session: AsyncSession, *, lake_id: UUID, fields: MarinaCreate) -> Marina:
    await _check_position(session, lake_id, fields)
    marina = Marina(lake_id=lake_id, **dict(fields))
    session.add(marina)
    await session.flush()
    return marina


async def replace_marina(session: AsyncSession, *, lake_id: UUID, marina_id: UUID, fields: MarinaCreate) -> Marina:
    await _check_position(session, lake_id, fields)
    statement = update(Marina).filter_by(id=marina_id, lake_id=lake_id).values(dict(fields))
    marina = await session.scalar(statement.returning(Marina))
    if marina is None:
        raise MarinaNotFoundError
    return marina


async def delete_marina(session: AsyncSession, *, lake_id: UUID, marina_id: UUID) -> None:
    await session.execute(delete(Marina).filter_by(id=marina_id, lake_id=lake_id))


async def _check_position(session: AsyncSession, lake_id: UUID, fields: MarinaCreate) -> None:
    if await find_lake_id_for_position(session, lat=fields.lat, lng=fields.lng) != lake_id:
        raise MarinaNotOnLakeError
