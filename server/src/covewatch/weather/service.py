import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.database import SessionFactory
from covewatch.lakes.models import Lake
from covewatch.providers import Providers
from covewatch.upstream.cache import (
    CachedContent,
    CachePolicy,
    get_cached_content,
    list_requested_keys,
    load_fresh_contents,
)
from covewatch.weather.data import WeatherData
from covewatch.weather.open_meteo import FORECAST_DAY_COUNT, ForecastLocation

FORECAST_CACHE_POLICY = CachePolicy(
    # Increment the version when `WeatherData` can no longer parse the stored entries.
    namespace="forecast_v1",
    max_age=timedelta(minutes=30),
    refresh_grace_period=timedelta(minutes=30),
    retention=timedelta(days=FORECAST_DAY_COUNT),
    max_calls_per_minute=400,
)
REFRESH_JOB_INTERVAL = timedelta(minutes=5)
# The job refreshes an entry that would expire before its next run.
REFRESH_JOB_CACHE_POLICY = replace(FORECAST_CACHE_POLICY, max_age=FORECAST_CACHE_POLICY.max_age - REFRESH_JOB_INTERVAL)
RECENT_VIEW_PERIOD = timedelta(hours=3)
# A parsed forecast takes about 0.5 MB.
PARSED_FORECAST_CACHE_SIZE = 16


@dataclass(frozen=True)
class CachedWeather:
    data: WeatherData
    fetched_at: datetime
    is_fallback: bool


async def find_weather(session: AsyncSession, *, providers: Providers, lake: Lake) -> CachedWeather | None:
    """Commits `session`. Return None unless there is a forecast with an hour that has not ended."""
    cached = await _get_cached_forecast(session, providers, lake, is_client_request=True)
    return _build_weather(cached, providers.clock.get_current_time()) if cached else None


async def load_weather_by_lake_id(
    session_factory: SessionFactory, *, providers: Providers, lakes: Sequence[Lake]
) -> dict[UUID, CachedWeather]:
    """Read the fresh forecasts in one query. Fetch the others concurrently, so a slow provider costs one timeout."""
    now, keys = providers.clock.get_current_time(), [str(lake.id) for lake in lakes]
    async with session_factory() as session:
        contents_by_key = await load_fresh_contents(session, policy=FORECAST_CACHE_POLICY, keys=keys, now=now)

    async def find_lake_weather(lake: Lake) -> CachedWeather | None:
        if cached := contents_by_key.get(str(lake.id)):
            return _build_weather(cached, now)
        async with session_factory() as session:
            return await find_weather(session, providers=providers, lake=lake)

    results = await asyncio.gather(*map(find_lake_weather, lakes))
    return {lake.id: weather for lake, weather in zip(lakes, results, strict=True) if weather}


async def refresh_viewed_forecasts(session: AsyncSession, providers: Providers) -> None:
    """Refresh one lake at a time, because the provider limits concurrent requests."""
    since = providers.clock.get_current_time() - RECENT_VIEW_PERIOD
    for key in await list_requested_keys(session, policy=FORECAST_CACHE_POLICY, since=since):
        if lake := await session.get(Lake, UUID(key)):
            await _get_cached_forecast(session, providers, lake, is_client_request=False)


def _build_weather(cached: CachedContent, now: datetime) -> CachedWeather | None:
    data = _parse_weather(cached.content)
    if data.hours[-1].end_time <= now:
        return None
    return CachedWeather(data, cached.fetched_at, is_fallback=cached.is_expired)


@lru_cache(maxsize=PARSED_FORECAST_CACHE_SIZE)
def _parse_weather(content: bytes) -> WeatherData:
    """A lake's forecast, fishing and planner requests share the result, so they must not modify it."""
    return WeatherData.model_validate_json(content)


async def _get_cached_forecast(
    session: AsyncSession, providers: Providers, lake: Lake, *, is_client_request: bool
) -> CachedContent | None:
    async def fetch_content() -> bytes:
        location = ForecastLocation(lake.centroid_lat, lake.centroid_lng, ZoneInfo(lake.time_zone))
        data = await providers.weather.fetch_weather(location, now=providers.clock.get_current_time())
        return data.model_dump_json().encode()

    return await get_cached_content(
        session,
        policy=FORECAST_CACHE_POLICY if is_client_request else REFRESH_JOB_CACHE_POLICY,
        key=str(lake.id),
        fetch_content=fetch_content,
        clock=providers.clock,
        is_client_request=is_client_request,
    )
