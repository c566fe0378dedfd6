from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from covewatch.api.pagination import DEFAULT_PAGE_SIZE
from covewatch.api.schemas import NORMALIZED_TEXT, Latitude, Longitude
from covewatch.api.sessions import SessionDep
from covewatch.errors import InvalidInputError
from covewatch.lakes import service
from covewatch.lakes.coordinates import check_coordinate_pair
from covewatch.lakes.schemas import Bounds, Lake, LakeBoundary, LakePage, Position

MAX_PAGE_SIZE = 200
MAX_QUERY_LENGTH = 100

router = APIRouter(prefix="/lakes", tags=["lakes"])


async def parse_bbox(bbox: Annotated[str | None, Query(description="west,south,east,north")] = None) -> Bounds | None:
    if bbox is None:
        return None
    try:
        west, south, east, north = (float(value) for value in bbox.split(","))
        bounds = Bounds(west=west, south=south, east=east, north=north)
    except ValueError as error:
        raise InvalidInputError(field_errors={"bbox": "Enter west,south,east,north in degrees."}) from error
    if bounds.south > bounds.north:
        raise InvalidInputError(field_errors={"bbox": "South can’t be greater than north."})
    return bounds


async def parse_origin(lat: Latitude | None = None, lng: Longitude | None = None) -> Position | None:
    check_coordinate_pair(lat=lat, lng=lng)
    return None if lat is None or lng is None else Position(lat=lat, lng=lng)


@router.get("")
async def list_lakes(
    session: SessionDep,
    bounds: Annotated[Bounds | None, Depends(parse_bbox)],
    origin: Annotated[Position | None, Depends(parse_origin)],
    query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH), NORMALIZED_TEXT] = "",
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    cursor: str | None = None,
) -> LakePage:
    """Search lakes by name or by area.

    With `query`: best match first, and `lat` and `lng` order equally good matches by distance.
    With `bbox`: lakes whose water intersects the box, largest first.
    With neither: supported lakes first, then the largest.
    """
    return await service.list_lakes(session, query=query, bounds=bounds, origin=origin, page_size=limit, cursor=cursor)


@router.get("/{lake_id}")
async def get_lake(session: SessionDep, lake_id: UUID) -> Lake:
    return await service.get_lake(session, lake_id=lake_id)


@router.get("/{lake_id}/boundary")
async def get_lake_boundary(session: SessionDep, lake_id: UUID) -> LakeBoundary:
    return await service.get_lake_boundary(session, lake_id=lake_id)
