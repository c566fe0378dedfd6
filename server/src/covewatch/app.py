from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from covewatch.database import open_session_factory
from covewatch.error_handlers import register_error_handlers
from covewatch.health.router import router as health_router
from covewatch.providers import Providers
from covewatch.schemas import ErrorResponse
from covewatch.settings import Settings

API_PREFIX = "/v1"
# On a page of hazards, higher levels cost several times the CPU for a few percent of the size.
GZIP_LEVEL = 2


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with open_session_factory(settings.database_url) as session_factory:
        app.state.session_factory = session_factory
        yield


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
        # The documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.include_router(health_router)
    return app


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    app = create_unconfigured_app()
    app.state.settings = settings
    app.state.providers = providers
    return app
