from collections.abc import Sequence
from uuid import UUID

from geoalchemy2.shape import from_shape, to_shape
from shapely.geometry import mapping
from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.database import acquire_advisory_lock
from covewatch.lakes.models import WGS84_SRID, Lake, LakeSubdivision
from covewatch.lakes.schemas import Position
from covewatch.species.schemas import FishSpecies
from covewatch.species.service import check_species_exist, load_species_by_id
from covewatch.zones import schemas
from covewatch.zones.errors import InvalidZonePolygonError, ZoneIdConflictError, ZoneNotFoundError
from covewatch.zones.models import FishingZone
from covewatch.zones.rules import build_zone_polygon


async def list_zones(session: AsyncSession, *, lake_id: UUID) -> list[schemas.FishingZone]:
    statement = select(FishingZone).filter_by(lake_id=lake_id).order_by(FishingZone.name, FishingZone.id)
    return await _serialize_zones(session, (await session.scalars(statement)).all())


async def list_public_zones(session: AsyncSession, *, lake: Lake) -> schemas.FishingZonePage:
    zones = await list_zones(session, lake_id=lake.id) if lake.supported else []
    return schemas.FishingZonePage(items=zones, next_cursor=None)


async def create_zone(
    session: AsyncSession, *, lake_id: UUID, fields: schemas.FishingZoneCreate
) -> tuple[schemas.FishingZone, bool]:
    """Return the zone and whether this call created it. A replay applies its `fields`, which can have been edited."""
    await acquire_advisory_lock(session, name=f"zones.{fields.client_id}")
    existing_zone = await session.get(FishingZone, fields.client_id, with_for_update=True)
    zone = existing_zone or FishingZone(id=fields.client_id, lake_id=lake_id)
    if zone.lake_id != lake_id:
        raise ZoneIdConflictError
    return await _save_zone(session, zone, fields), existing_zone is None


async def replace_zone(
    session: AsyncSession, *, lake_id: UUID, zone_id: UUID, fields: schemas.FishingZoneUpdate
) -> schemas.FishingZone:
    zone = await session.scalar(select(FishingZone).filter_by(id=zone_id, lake_id=lake_id).with_for_update())
    if zone is None:
        raise ZoneNotFoundError
    return await _save_zone(session, zone, fields)


async def delete_zone(session: AsyncSession, *, lake_id: UUID, zone_id: UUID) -> None:
    await session.execute(delete(FishingZone).filter_by(id=zone_id, lake_id=lake_id))


async def _save_zone(
    session: AsyncSession, zone: FishingZone, fields: schemas.FishingZoneUpdate
) -> schemas.FishingZone:
    polygon = from_shape(build_zone_polygon(fields.polygon.coordinates[0]), WGS84_SRID, extended=True)
    intersects_water = exists().where(
        LakeSubdivision.lake_id == zone.lake_id, func.ST_Intersects(LakeSubdivision.geometry, polygon)
    )
    if not await session.scalar(select(intersects_water)):
        raise InvalidZonePolygonError("This outline misses the lake. Draw the zone on the water.")
    await check_species_exist(session, species_ids=fields.target_species_ids, field_name="targetSpeciesIds")

    zone.name = fields.name
    zone.polygon = polygon
    zone.target_species_ids = fields.target_species_ids
    zone.notes = fields.notes
    session.add(zone)
    await session.flush()
    (saved_zone,) = await _serialize_zones(session, [zone])
    return saved_zone


async def _serialize_zones(session: AsyncSession, zones: Sequence[FishingZone]) -> list[schemas.FishingZone]:
    species_ids = {species_id for zone in zones for species_id in zone.target_species_ids}
    species_by_id = await load_species_by_id(session, species_ids=species_ids)
    return [_serialize_zone(zone, species_by_id) for zone in zones]


def _serialize_zone(zone: FishingZone, species_by_id: dict[UUID, FishSpecies]) -> schemas.FishingZone:
    polygon = to_shape(zone.polygon)
    center = polygon.point_on_surface()
    return schemas.FishingZone(
        id=zone.id,
        lake_id=zone.lake_id,
        name=zone.name,
        polygon=schemas.Polygon.model_validate(mapping(polygon)),
        center=Position(lat=center.y, lng=center.x),
        target_species=[species_by_id[species_id] for species_id in zone.target_species_ids],
        notes=zone.notes,
    )
