from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Response

from covewatch.api.dependencies import NowDep, ProvidersDep
from covewatch.api.sessions import SessionDep
from covewatch.api.tile_responses import PNG_RESPONSE_SPEC, build_tile_response
from covewatch.radar import service
from covewatch.radar.schemas import RadarFramePage
from covewatch.radar.tiles import TileIndex

router = APIRouter(prefix="/radar", tags=["radar"])


@router.get("/frames")
async def list_radar_frames(session: SessionDep, providers: ProvidersDep, now: NowDep) -> RadarFramePage:
    """A 503 if the provider is unavailable or its newest frame is 30 minutes old."""
    return await service.list_frames(session, providers=providers, now=now)


@router.get("/tiles/{frame_id}/{z}/{x}/{y}.png", response_class=Response, responses={HTTPStatus.OK: PNG_RESPONSE_SPEC})
async def get_radar_tile(
    frame_id: Annotated[str, Path(pattern="^[0-9a-f]{16}$")],
    z: int,
    x: int,
    y: int,
    session: SessionDep,
    providers: ProvidersDep,
) -> Response:
    """A translucent 256 px tile at zoom 3 to 19."""
    png = await service.get_tile(session, providers=providers, frame_id=frame_id, index=TileIndex(z, x, y))
    return build_tile_response(png, max_age=service.FRAME_RETENTION)
