"""Runs an app under uvicorn. `covewatch serve` and the dev entry differ only in the factory that they name."""

import gc
import logging
import logging.config

import uvicorn
from fastapi import FastAPI

from covewatch.alerts.sender import create_push_sender
from covewatch.allocator import configure_allocator
from covewatch.app import create_app
from covewatch.clock import SystemClock
from covewatch.fish_ids.chat_completions import create_chat_completions_identifier
from covewatch.logs import build_logging_config
from covewatch.mail.smtp import SmtpMailSender
from covewatch.providers import create_providers
from covewatch.settings import Settings, SmtpSettings, load_settings

logger = logging.getLogger(__name__)

# The default of 700 starts several collections during each page of hazards, whose rows hold no reference cycles.
GC_ALLOCATION_THRESHOLD = 20_000
# Clients send nothing on the events socket.
MAX_WEBSOCKET_MESSAGE_BYTES = 1024
SHUTDOWN_TIMEOUT_SECONDS = 15
# With the default of 5 s, uvicorn on a busy host kills and restarts workers that are still importing modules.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 60


def create_production_app() -> FastAPI:
    configure_allocator()
    logging.captureWarnings(True)
    settings = load_settings(Settings)
    providers = create_providers(
        settings,
        clock=SystemClock(),
        mail_sender=SmtpMailSender(load_settings(SmtpSettings)),
        fish_identifier=create_chat_completions_identifier(settings.fish_id) if settings.fish_id else None,
        push_sender=create_push_sender(settings.push_sender_factory) if settings.push_sender_factory else None,
        transports={},
    )
    app = create_app(settings, providers)
    # Otherwise each full collection traverses all imported modules.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def run_server(app_factory_path: str, settings: Settings) -> None:
    """Serve until interrupted. Each worker imports and calls `app_factory_path`, given as `module:function`."""
    logging_config = build_logging_config(settings.log_format)
    logging.config.dictConfig(logging_config)
    logger.info("Starting the API on http://%s:%d", settings.host, settings.port)
    uvicorn.run(
        app_factory_path,
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.worker_count,
        log_config=logging_config,
        # The app's middleware does both.
        access_log=False,
        proxy_headers=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )
