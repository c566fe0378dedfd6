"""Stores a lake's shoreline together with everything that is derived from it."""

from collections.abc import Mapping
from uuid import UUID

from geoalchemy2.shape import from_shape
from shapely import MultiPolygon
from sqlalchemy import delete, func, insert, inspect, select
from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.lakes.geometry import calculate_area_acres, find_centroid_on_water, simplify_shoreline
from covewatch.lakes.models import WGS84_SRID, Lake, LakeBoundary, LakeSubdivision

MAX_SUBDIVISION_VERTEX_COUNT = 64


async def store_shorelines(session: AsyncSession, *, shorelines_by_lake: Mapping[Lake, MultiPolygon]) -> None:
    """Insert each new lake, and replace the shoreline of each stored one. A shoreline must be valid and in WGS 84."""
    if not shorelines_by_lake:
        return
    stored_lakes = [lake for lake in shorelines_by_lake if inspect(lake).persistent]
    for lake in stored_lakes:
        lake.boundary_version += 1
    for lake, shoreline in shorelines_by_lake.items():
        _set_derived_columns(lake, shoreline)
    session.add_all(shorelines_by_lake)
    await session.flush()
    if stored_lakes:
        await _delete_geometries(session, [lake.id for lake in stored_lakes])
    await _insert_geometries(session, {lake.id: shoreline for lake, shoreline in shorelines_by_lake.items()})


def _set_derived_columns(lake: Lake, shoreline: MultiPolygon) -> None:
    centroid = find_centroid_on_water(shoreline)
    lake.centroid_lat, lake.centroid_lng = centroid.y, centroid.x
    lake.west, lake.south, lake.east, lake.north = shoreline.bounds
    lake.area_acres = calculate_area_acres(shoreline)


async def _delete_geometries(session: AsyncSession, lake_ids: list[UUID]) -> None:
    await session.execute(delete(LakeBoundary).where(LakeBoundary.lake_id.in_(lake_ids)))
    await session.execute(delete(LakeSubdivision).where(LakeSubdivision.lake_id.in_(lake_ids)))


async def _insert_geometries(session: AsyncSession, shorelines_by_lake_id: Mapping[UUID, MultiPolygon]) -> None:
    rows = [_build_boundary_row(lake_id, shoreline) for lake_id, shoreline in shorelines_by_lake_id.items()]
    await session.execute(insert(LakeBoundary), rows)
    subdivisions = select(
        LakeBoundary.lake_id, func.ST_Subdivide(LakeBoundary.geometry, MAX_SUBDIVISION_VERTEX_COUNT)
    ).where(LakeBoundary.lake_id.in_(shorelines_by_lake_id))
    await session.execute(insert(LakeSubdivision).from_select(["lake_id", "geometry"], subdivisions))


def _build_boundary_row(lake_id: UUID, shoreline: MultiPolygon) -> dict[str, object]:
    simplified = simplify_shoreline(shoreline)
    return {
        "lake_id": lake_id,
        "geometry": from_shape(shoreline, WGS84_SRID, extended=True),
        "simplified_geometry": from_shape(simplified.geometry, WGS84_SRID, extended=True),
        "tolerance_meters": simplified.tolerance_meters,
    }
