from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response

from covewatch.api.checksums import CHECKSUM_HEADERS_SPEC, build_checksum_headers
from covewatch.api.dependencies import SettingsDep
from covewatch.api.schemas import Latitude, Longitude
from covewatch.api.sessions import SessionDep, SessionFactoryDep
from covewatch.api.tile_responses import PNG_RESPONSE_SPEC, build_tile_response
from covewatch.auth.dependencies import require_moderator
from covewatch.bathymetry import service
from covewatch.bathymetry.grid import MAX_ZOOM, MIN_ZOOM, Tile
from covewatch.bathymetry.schemas import ChartedDepth, DepthChart, DepthChartUpdate
from covewatch.bathymetry.tiles import get_tile_png

TILE_MAX_AGE = timedelta(days=365)

TileIndex = Annotated[int, Path(ge=0, lt=1 << MAX_ZOOM)]

router = APIRouter(tags=["bathymetry"])


@router.get("/lakes/{lake_id}/bathymetry")
async def get_depth_chart(session: SessionDep, lake_id: UUID) -> DepthChart:
    """The published chart of a supported lake. Otherwise 404 `depth_chart_not_found`."""
    return service.serialize_chart(await service.get_public_chart(session, lake_id=lake_id))


@router.get("/lakes/{lake_id}/depth")
async def get_charted_depth(session: SessionDep, lake_id: UUID, lat: Latitude, lng: Longitude) -> ChartedDepth:
    return await service.get_charted_depth(session, lake_id=lake_id, lat=lat, lng=lng)


@router.get(
    "/lakes/{lake_id}/bathymetry/{tile_set_id}/{z}/{x}/{y}.png",
    response_class=Response,
    responses={HTTPStatus.OK.value: {**PNG_RESPONSE_SPEC, "headers": CHECKSUM_HEADERS_SPEC}},
)
async def get_depth_tile(
    session_factory: SessionFactoryDep,
    settings: SettingsDep,
    lake_id: UUID,
    tile_set_id: UUID,
    z: Annotated[int, Path(ge=MIN_ZOOM, le=MAX_ZOOM)],
    x: TileIndex,
    y: TileIndex,
) -> Response:
    """A tile of `tileUrlTemplate`. A map sends no token, so a withdrawn chart's tiles stay available for review."""
    png = await get_tile_png(
        session_factory,
        data_directory=settings.data_directory,
        lake_id=lake_id,
        tile_set_id=tile_set_id,
        tile=Tile(z, x, y),
    )
    response = build_tile_response(png, max_age=TILE_MAX_AGE)
    response.headers.update(build_checksum_headers([png]))
    return response


@router.get("/moderation/lakes/{lake_id}/bathymetry", dependencies=[Depends(require_moderator)])
async def get_depth_chart_for_review(session: SessionDep, lake_id: UUID) -> DepthChart:
    """The chart, even if it is withdrawn or its lake is unsupported."""
    return service.serialize_chart(await service.get_chart_for_review(session, lake_id=lake_id))


@router.patch("/moderation/lakes/{lake_id}/bathymetry", dependencies=[Depends(require_moderator)])
async def update_depth_chart(session: SessionDep, lake_id: UUID, body: DepthChartUpdate) -> DepthChart:
    """Withdraw or republish the chart."""
    chart = await service.set_chart_published(session, lake_id=lake_id, is_published=body.is_published)
    return service.serialize_chart(chart)
