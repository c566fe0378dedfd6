"""Loads what the planner needs to know about a lake."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from covewatch.database import SessionFactory
from covewatch.fishing.models import WaterClarity
from covewatch.fishing.service import get_clarity, load_clarities_by_lake_id
from covewatch.lakes.models import Lake
from covewatch.providers import Providers
from covewatch.weather.service import CachedWeather, find_weather, load_weather_by_lake_id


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
    if not lakes:
        return {}
    async with session_factory.begin() as session:
        clarities_by_lake_id = await load_clarities_by_lake_id(session, lake_ids=[lake.id for lake in lakes])
    weather_by_lake_id = await load_weather_by_lake_id(session_factory, providers=providers, lakes=lakes)
    return {
        lake.id: LakeForecast(lake, weather_by_lake_id[lake.id], clarities_by_lake_id.get(lake.id))
        for lake in lakes
        if lake.id in weather_by_lake_id
    }
