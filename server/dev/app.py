from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from covewatch.app import create_app
from covewatch.providers import Providers, SystemClock
from covewatch.settings import Settings, load_settings
from dev.billing.pages import router as billing_pages_router
from dev.mail import ConsoleMailSender
from dev.router import router
from dev.settings import DevSettings

LOOPBACK_HOSTS = ("127.0.0.1", "::1", "localhost")
LOOPBACK_HOST_PATTERN = r"localhost|127\.0\.0\.1|\[::1\]"
LAN_HOST_PATTERN = r"(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+|[\w-]+\.local"


def build_preview_origin_pattern(host: str) -> str:
    """Allow a preview on the local network only when the API itself listens there."""
    host_pattern = LOOPBACK_HOST_PATTERN if host in LOOPBACK_HOSTS else f"{LOOPBACK_HOST_PATTERN}|{LAN_HOST_PATTERN}"
    return rf"https?://({host_pattern})(:\d+)?"


def create_dev_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or load_settings(DevSettings)
    app = create_app(settings, Providers(clock=SystemClock(), mail_sender=ConsoleMailSender()))
    app.include_router(router)
    app.include_router(billing_pages_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=build_preview_origin_pattern(settings.host),
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
