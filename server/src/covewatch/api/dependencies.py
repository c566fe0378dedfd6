"""FastAPI dependencies for the values that `create_app` receives."""

from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from covewatch.providers import Providers
from covewatch.settings import Settings


# Dependencies are coroutines even when they await nothing: FastAPI runs a plain function in a thread pool.
async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_providers(connection: HTTPConnection) -> Providers:
    providers: Providers = connection.app.state.providers
    return providers


SettingsDep = Annotated[Settings, Depends(get_settings)]
ProvidersDep = Annotated[Providers, Depends(get_providers)]


async def get_current_time(providers: ProvidersDep) -> datetime:
    return providers.clock.get_current_time()


NowDep = Annotated[datetime, Depends(get_current_time)]
