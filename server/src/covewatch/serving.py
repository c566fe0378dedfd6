"""Runs an app under uvicorn. `covewatch serve` and the dev entry differ only in the factory that they name."""

import logging
import logging.config

import uvicorn

from covewatch.logs import build_logging_config
from covewatch.settings import Settings

logger = logging.getLogger(__name__)

# Clients send nothing on the events socket.
MAX_WEBSOCKET_MESSAGE_BYTES = 1024
SHUTDOWN_TIMEOUT_SECONDS = 15
# With the default of 5 s, uvicorn on a busy host kills and restarts workers that are still importing modules.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 60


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
