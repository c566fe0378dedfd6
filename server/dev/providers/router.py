from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Request
from pydantic import Field
from sqlalchemy import delete, update

from covewatch.api.dependencies import NowDep
from covewatch.api.schemas import ApiModel
from covewatch.api.sessions import SessionDep
from covewatch.errors import ConflictError
from covewatch.providers import ProviderName
from covewatch.radar.models import RadarTile
from covewatch.radar.service import FRAME_LIST_CACHE_POLICY, SOURCE_TILE_CACHE_POLICY
from covewatch.upstream.models import CacheEntry
from covewatch.weather.service import FORECAST_CACHE_POLICY
from dev.providers.transport import FailureMode, FakeTransport
from tests.fakes.fish_identifier import FakeFishIdentifier, IdentifierFailureMode

MAX_CACHE_AGE_MINUTES = 7 * 24 * 60
RADAR_NAMESPACES = (FRAME_LIST_CACHE_POLICY.namespace, SOURCE_TILE_CACHE_POLICY.namespace)

router = APIRouter(prefix="/dev/providers", include_in_schema=False)


class ProviderUpdate(ApiModel):
    failure_mode: FailureMode | None
    # Weather only: makes every cached forecast this old.
    cache_age_minutes: int | None = Field(default=None, ge=0, le=MAX_CACHE_AGE_MINUTES)


class IdentifierUpdate(ApiModel):
    failure_mode: IdentifierFailureMode | None


class IdentifierState(ApiModel):
    failure_mode: IdentifierFailureMode
    call_count: int


@router.get("/fishId")
async def get_fake_identifier(request: Request) -> IdentifierState:
    return IdentifierState.model_validate(request.app.state.providers.fish_identifier)


@router.put("/fishId", status_code=HTTPStatus.NO_CONTENT)
async def update_fake_identifier(body: IdentifierUpdate, request: Request) -> None:
    identifier: FakeFishIdentifier = request.app.state.providers.fish_identifier
    identifier.failure_mode = body.failure_mode or IdentifierFailureMode.NONE


@router.put("/{name}", status_code=HTTPStatus.NO_CONTENT)
async def update_fake_provider(
    name: ProviderName, body: ProviderUpdate, request: Request, session: SessionDep, now: NowDep
) -> None:
    """Also clears the radar cache or the forecast's retry delay, so that the change applies to the next request."""
    transports: dict[ProviderName, FakeTransport] = request.app.state.fake_transports
    if name not in transports:
        raise ConflictError("The providers are real while DEV_LIVE_PROVIDERS is set.")
    transports[name].failure_mode = body.failure_mode or FailureMode.NONE

    if name is ProviderName.RADAR:
        await session.execute(delete(RadarTile))
        update_radar_entries = update(CacheEntry).where(CacheEntry.namespace.in_(RADAR_NAMESPACES))
        await session.execute(update_radar_entries.values(content=None, fetched_at=None, retry_at=None))
    elif name is ProviderName.WEATHER:
        update_forecasts = update(CacheEntry).filter_by(namespace=FORECAST_CACHE_POLICY.namespace)
        await session.execute(update_forecasts.values(retry_at=None))
        if body.cache_age_minutes is not None:
            fetched_at = now - timedelta(minutes=body.cache_age_minutes)
            await session.execute(update_forecasts.where(CacheEntry.content.is_not(None)).values(fetched_at=fetched_at))
