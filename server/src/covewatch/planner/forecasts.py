"""Loads what the planner needs to know about a lake."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.database import SessionFactory
from covewatch.fishing.models import WaterClarity
from covewatch.fishing.service import get_clarity
from covewatch.lakes.models import Lake
from covewatch.providers import Providers
from covewatch.weather.service import CachedWeather, find_weather


@dataclass(frozen=True)
class LakeForecast:
    lake: Lake
    weather: CachedWeather
    clarity: WaterClarity | None

    @property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(self.lake.time_zone)


async def find_lake_forecast(session: AsyncSession, *, providers: Providers, lake: Lake) -> LakeForecast | None:
    """Commits `session`."""
    clarity = (await get_clarity(session, lake=lake)).clarity
    weather = await find_weather(session, providers=providers, lake=lake)
    return LakeForecast(lake, weather, clarity) if weather else None


async def load_forecasts_by_lake_id(
    session_factory: SessionFactory, *, providers: Providers, lakes: Sequence[Lake]
) -> dict[UUID, LakeForecast]:
    """Load concurrently, so that a slow provider costs one timeout for all `lakes`."""

    async def find_in_new_session(lake: Lake) -> LakeForecast | None:
        async with session_factory() as session:
            return await find_lake_forecast(session, providers=providers, lake=lake)

    forecasts = await asyncio.gather(*map(find_in_new_session, lakes))
    return {forecast.lake.id: forecast for forecast in forecasts if forecast}
