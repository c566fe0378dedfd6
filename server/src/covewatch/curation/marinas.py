from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.curation.schemas import MarinaCreate, MarinaFields
from covewatch.errors import ClientIdConflictError, InvalidInputError
from covewatch.lakes.placement import MAX_SHORE_DISTANCE_METERS, find_lake_id_for_position
from covewatch.marinas.errors import MarinaNotFoundError
from covewatch.marinas.models import Marina


class MarinaNotOnLakeError(InvalidInputError):
    code = "marina_not_on_lake"
    message = f"Place the marina on this lake, or within {MAX_SHORE_DISTANCE_METERS} m of its shore."


class MarinaIdConflictError(ClientIdConflictError):
    message = "This marina was already saved on another lake."


async def create_marina(session: AsyncSession, *, lake_id: UUID, fields: MarinaCreate) -> tuple[Marina, bool]:
    """Return the marina and whether this call created it. A replay applies its `fields`, which can have been edited."""
    await _check_position(session, lake_id, fields)
    statement = insert(Marina).values(id=fields.client_id, lake_id=lake_id, **_build_columns(fields))
    if marina := await session.scalar(statement.on_conflict_do_nothing().returning(Marina)):
        return marina, True
    if marina := await _update_marina(session, lake_id, fields.client_id, fields):
        return marina, False
    raise MarinaIdConflictError


async def replace_marina(session: AsyncSession, *, lake_id: UUID, marina_id: UUID, fields: MarinaFields) -> Marina:
    await _check_position(session, lake_id, fields)
    marina = await _update_marina(session, lake_id, marina_id, fields)
    if marina is None:
        raise MarinaNotFoundError
    return marina


async def delete_marina(session: AsyncSession, *, lake_id: UUID, marina_id: UUID) -> None:
    await session.execute(delete(Marina).filter_by(id=marina_id, lake_id=lake_id))


async def _update_marina(session: AsyncSession, lake_id: UUID, marina_id: UUID, fields: MarinaFields) -> Marina | None:
    statement = update(Marina).filter_by(id=marina_id, lake_id=lake_id).values(_build_columns(fields))
    return (await session.scalars(statement.returning(Marina))).one_or_none()


def _build_columns(fields: MarinaFields) -> dict[str, object]:
    return fields.model_dump(exclude={"client_id"}, by_alias=False)


async def _check_position(session: AsyncSession, lake_id: UUID, fields: MarinaFields) -> None:
    if await find_lake_id_for_position(session, lat=fields.lat, lng=fields.lng) != lake_id:
        raise MarinaNotOnLakeError
