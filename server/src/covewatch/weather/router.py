from fastapi import APIRouter

from covewatch.api.dependencies import NowDep, ProvidersDep
from covewatch.api.sessions import SessionDep
from covewatch.billing.dependencies import IsProDep
from covewatch.lakes.dependencies import LakeDep
from covewatch.weather.errors import ForecastUnavailableError
from covewatch.weather.schemas import Forecast
from covewatch.weather.serialization import build_forecast
from covewatch.weather.service import find_weather

router = APIRouter(prefix="/lakes/{lake_id}", tags=["weather"])


@router.get("/forecast")
async def get_forecast(
    lake: LakeDep, is_pro: IsProDep, session: SessionDep, providers: ProvidersDep, now: NowDep
) -> Forecast:
    """The token is optional. A 503 if the provider is unavailable and no cached forecast covers the current hour."""
    weather = await find_weather(session, providers=providers, lake=lake)
    if weather is None:
        raise ForecastUnavailableError
    return build_forecast(weather, lake=lake, is_pro=is_pro, now=now)
