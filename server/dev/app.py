from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from covewatch.api.checksums import MD5_HEADER, SIZE_HEADER
from covewatch.app import create_app
from covewatch.clock import SystemClock
from covewatch.providers import create_providers
from covewatch.settings import load_settings
from dev.billing.pages import router as billing_pages_router
from dev.mail import ConsoleMailSender
from dev.providers.fakes import create_fake_transports
from dev.providers.router import router as providers_router
from dev.push import ConsolePushSender
from dev.router import router
from dev.settings import DevSettings
from tests.fakes.fish_identifier import FakeFishIdentifier

LOOPBACK_HOSTS = ("127.0.0.1", "::1", "localhost")
LOOPBACK_HOST_PATTERN = r"localhost|127\.0\.0\.1|\[::1\]"
LAN_HOST_PATTERN = r"(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+|[\w-]+\.local"


def build_preview_origin_pattern(host: str) -> str:
    """Allow a preview on the local network only when the API itself listens there."""
    host_pattern = LOOPBACK_HOST_PATTERN if host in LOOPBACK_HOSTS else f"{LOOPBACK_HOST_PATTERN}|{LAN_HOST_PATTERN}"
    return rf"https?://({host_pattern})(:\d+)?"


def create_dev_app(settings: DevSettings | None = None) -> FastAPI:
    settings = settings or load_settings(DevSettings)
    clock = SystemClock()
    transports = {} if settings.dev_live_providers else create_fake_transports(clock)
    providers = create_providers(
        settings,
        clock=clock,
        mail_sender=ConsoleMailSender(),
        fish_identifier=FakeFishIdentifier(),
        push_sender=ConsolePushSender(),
        transports=transports,
    )
    app = create_app(settings, providers)
    app.state.fake_transports = transports
    app.include_router(router)
    app.include_router(billing_pages_router)
    app.include_router(providers_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=build_preview_origin_pattern(settings.host),
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Disposition", MD5_HEADER, SIZE_HEADER],
    )
    return app
