import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from covewatch.alerts.router import router as alerts_router
from covewatch.api.schemas import API_PREFIX, ErrorResponse
from covewatch.auth.address_limit import create_address_limiter
from covewatch.auth.router import router as auth_router
from covewatch.bathymetry.router import router as bathymetry_router
from covewatch.billing.router import router as billing_router
from covewatch.capabilities.router import router as capabilities_router
from covewatch.catches.router import router as catches_router
from covewatch.curation.router import router as curation_router
from covewatch.database import open_session_factory
from covewatch.events.listener import run_revision_listener
from covewatch.events.router import router as events_router
from covewatch.fish_ids.router import router as fish_ids_router
from covewatch.fishing.router import router as fishing_router
from covewatch.hazards.router import router as hazards_router
from covewatch.health.router import router as health_router
from covewatch.jobs.definitions import list_jobs
from covewatch.jobs.scheduler import run_scheduler
from covewatch.lakes.router import router as lakes_router
from covewatch.levels.router import router as levels_router
from covewatch.marinas.router import router as marinas_router
from covewatch.middleware.access_log import AccessLogMiddleware
from covewatch.middleware.body_limit import BodyLimitMiddleware
from covewatch.middleware.cache_control import NoStoreMiddleware
from covewatch.middleware.error_handlers import register_error_handlers
from covewatch.moderation.router import router as moderation_router
from covewatch.offline_packs.router import router as offline_packs_router
from covewatch.planner.router import outlook_router, plans_router
from covewatch.profile.router import router as profile_router
from covewatch.providers import Providers
from covewatch.radar.router import router as radar_router
from covewatch.settings import Settings
from covewatch.species.router import router as species_router
from covewatch.weather.router import router as weather_router
from covewatch.zones.router import router as zones_router

logger = logging.getLogger(__name__)

# On a page of hazards, level 9 takes six times the CPU to save a sixth of the size.
GZIP_LEVEL = 2

API_ROUTERS = (
    capabilities_router,
    auth_router,
    profile_router,
    alerts_router,
    billing_router,
    lakes_router,
    bathymetry_router,
    hazards_router,
    events_router,
    levels_router,
    weather_router,
    radar_router,
    species_router,
    fishing_router,
    zones_router,
    outlook_router,
    plans_router,
    fish_ids_router,
    catches_router,
    marinas_router,
    offline_packs_router,
    curation_router,
    moderation_router,
)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with (
        open_session_factory(settings.database_url) as session_factory,
        run_revision_listener(settings.database_url) as broadcaster,
        run_scheduler(list_jobs(settings), session_factory, app.state.providers),
    ):
        app.state.broadcaster = broadcaster
        app.state.session_factory = session_factory
        logger.info("Worker started")
        yield
    logger.info("Worker stopped")


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_unconfigured_app() -> FastAPI:
    """Build the routes and middleware. That is enough to generate the OpenAPI document, but not to serve."""
    app = FastAPI(
        title="Covewatch",
        version=version("covewatch"),
        lifespan=manage_resources,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # Each part is held in memory up to 1 MB, so the default of 1,000 parts lets a whole upload stay there.
        form_limits={"max_files": 1, "max_fields": 8, "max_part_size": 1024},
        # The documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(AccessLogMiddleware)
    app.include_router(health_router)
    for router in API_ROUTERS:
        app.include_router(router, prefix=API_PREFIX)
    return app


def set_app_state(app: FastAPI, settings: Settings, providers: Providers) -> None:
    app.state.settings = settings
    app.state.providers = providers
    app.state.address_limiter = create_address_limiter(requests_per_minute=settings.sign_in_requests_per_minute)


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    app = create_unconfigured_app()
    set_app_state(app, settings, providers)
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=list(map(str, settings.forwarded_allow_ips)))
    return app
