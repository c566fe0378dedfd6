"""Stores a lake's shoreline together with everything that is derived from it."""

from geoalchemy2.shape import from_shape
from shapely import MultiPolygon
from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.lakes.geometry import calculate_area_acres, find_centroid_on_water, simplify_shoreline
from covewatch.lakes.models import WGS84_SRID, Lake, LakeBoundary, LakeSubdivision

MAX_SUBDIVISION_VERTEX_COUNT = 64


async def add_lake(session: AsyncSession, *, lake: Lake, shoreline: MultiPolygon) -> None:
    """Insert `lake`. `shoreline` must be a valid geometry in WGS 84."""
    _set_derived_columns(lake, shoreline)
    session.add(lake)
    await session.flush()
    await _insert_geometries(session, lake, shoreline)


async def replace_shoreline(session: AsyncSession, *, lake: Lake, shoreline: MultiPolygon) -> None:
    _set_derived_columns(lake, shoreline)
    lake.boundary_version += 1
    await session.execute(delete(LakeBoundary).where(LakeBoundary.lake_id == lake.id))
    await session.execute(delete(LakeSubdivision).where(LakeSubdivision.lake_id == lake.id))
    await _insert_geometries(session, lake, shoreline)


def _set_derived_columns(lake: Lake, shoreline: MultiPolygon) -> None:
    centroid = find_centroid_on_water(shoreline)
    lake.centroid_lat, lake.centroid_lng = centroid.y, centroid.x
    lake.west, lake.south, lake.east, lake.north = shoreline.bounds
    lake.area_acres = calculate_area_acres(shoreline)


async def _insert_geometries(session: AsyncSession, lake: Lake, shoreline: MultiPolygon) -> None:
    simplified = simplify_shoreline(shoreline)
    await session.execute(
        insert(LakeBoundary).values(
            lake_id=lake.id,
            geometry=from_shape(shoreline, WGS84_SRID, extended=True),
            simplified_geometry=from_shape(simplified.geometry, WGS84_SRID, extended=True),
            tolerance_meters=simplified.tolerance_meters,
        )
    )
    subdivisions = select(
        LakeBoundary.lake_id, func.ST_Subdivide(LakeBoundary.geometry, MAX_SUBDIVISION_VERTEX_COUNT)
    ).where(LakeBoundary.lake_id == lake.id)
    await session.execute(insert(LakeSubdivision).from_select(["lake_id", "geometry"], subdivisions))
