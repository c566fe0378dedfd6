"""The placement rule: a position belongs to the lake that contains it, else to the nearest one within 200 m."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Double, bindparam, column, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.lakes.models import WGS84_SRID, LakeSubdivision
from covewatch.lakes.schemas import Position

MAX_SHORE_DISTANCE_METERS = 200
MIN_METERS_PER_DEGREE = 110_000


async def find_lake_id_for_position(session: AsyncSession, *, lat: float, lng: float) -> UUID | None:
    (lake_id,) = await find_lake_ids_for_positions(session, positions=[Position(lat=lat, lng=lng)])
    return lake_id


async def find_lake_ids_for_positions(session: AsyncSession, *, positions: Sequence[Position]) -> list[UUID | None]:
    """Return one lake id for each of `positions`, in order; None for a position on land."""
    parameters = {"lats": [position.lat for position in positions], "lngs": [position.lng for position in positions]}
    lats, lngs = bindparam("lats", type_=ARRAY(Double)), bindparam("lngs", type_=ARRAY(Double))
    rows = (
        func.unnest(lats, lngs)
        .table_valued(column("lat", Double), column("lng", Double), with_ordinality="ordinal")
        .render_derived()
    )
    statement = select(_build_lake_id_expression(rows.c.lat, rows.c.lng)).select_from(rows).order_by(rows.c.ordinal)
    return list(await session.scalars(statement, parameters))


def _build_lake_id_expression(lat: ColumnElement[float], lng: ColumnElement[float]) -> ColumnElement[UUID]:
    point = func.ST_SetSRID(func.ST_MakePoint(lng, lat), WGS84_SRID)
    containing_lake_id = (
        select(LakeSubdivision.lake_id)
        .where(func.ST_Intersects(LakeSubdivision.geometry, point))
        .order_by(LakeSubdivision.lake_id)
    )

    # The index is in degrees, so a slightly oversized box selects candidates for the exact distance in meters.
    lat_margin = MAX_SHORE_DISTANCE_METERS / MIN_METERS_PER_DEGREE
    search_box = func.ST_Expand(point, lat_margin / func.cos(func.radians(lat), type_=Double), lat_margin)
    distance_meters = func.ST_Distance(func.geography(LakeSubdivision.geometry), func.geography(point))
    # A subquery, so that the costly distance is computed once for both the order and the limit.
    nearest = (
        select(LakeSubdivision.lake_id, distance_meters.label("distance_meters"))
        .where(LakeSubdivision.geometry.bool_op("&&")(search_box))
        .order_by("distance_meters", LakeSubdivision.lake_id)
        .limit(1)
        .correlate_except(LakeSubdivision)
        .subquery()
    )
    nearest_lake_id = select(nearest.c.lake_id).where(nearest.c.distance_meters <= MAX_SHORE_DISTANCE_METERS)
    return func.coalesce(containing_lake_id.limit(1).scalar_subquery(), nearest_lake_id.scalar_subquery())
