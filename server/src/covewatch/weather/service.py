from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.errors import ServiceUnavailableError
from covewatch.lakes.models import Lake
from covewatch.providers import Providers
from covewatch.upstream.cache import CachedContent, CachePolicy, get_cached_content, list_requested_keys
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


class ForecastUnavailableError(ServiceUnavailableError):
    code = "forecast_unavailable"
    message = "Forecast unavailable \N{EN DASH} check official sources"


@dataclass(frozen=True)
class CachedWeather:
    data: WeatherData
    fetched_at: datetime
    is_fallback: bool


async def find_weather(session: AsyncSession, *, providers: Providers, lake: Lake) -> CachedWeather | None:
    """Commits `session`. Return None unless there is a forecast with an hour that has not ended."""
    cached = await _get_cached_forecast(session, providers, lake, is_client_request=True)
    if cached is None:
        return None
    data = WeatherData.model_validate_json(cached.content)
    if data.hours[-1].end_time <= providers.clock.get_current_time():
        return None
    return CachedWeather(data, cached.fetched_at, is_fallback=cached.is_expired)


async def refresh_viewed_forecasts(session: AsyncSession, providers: Providers) -> None:
    """Refresh one lake at a time, because the provider limits concurrent requests."""
    since = providers.clock.get_current_time() - RECENT_VIEW_PERIOD
    for key in await list_requested_keys(session, policy=FORECAST_CACHE_POLICY, since=since):
        if lake := await session.get(Lake, UUID(key)):
            await _get_cached_forecast(session, providers, lake, is_client_request=False)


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
