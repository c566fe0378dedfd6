"""Logging that holds no coordinates, query strings, emails or tokens."""

import logging
import traceback
from http import HTTPStatus
from time import perf_counter
from types import TracebackType

from starlette.types import ASGIApp, Message, Receive, Scope, Send

access_logger = logging.getLogger("covewatch.access")

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, in which PostgreSQL, Pydantic and SMTP servers quote the offending values."""

    def formatException(self, exception_info: ExceptionInfo) -> str:
        error = exception_info[1]
        return format_redacted_traceback(error) if error else ""


def format_redacted_traceback(error: BaseException) -> str:
    nested_errors = list(error.exceptions) if isinstance(error, BaseExceptionGroup) else []
    if error.__cause__ and error.__cause__ is not error:
        nested_errors.append(error.__cause__)
    frames = "".join(traceback.format_tb(error.__traceback__))
    text = f"Traceback (most recent call last):\n{frames}{type(error).__module__}.{type(error).__qualname__}"
    return "\nCaused by: ".join([text, *map(format_redacted_traceback, nested_errors)])


LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": RedactingFormatter, "fmt": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # Libraries log from WARNING up. At INFO, uvicorn and httpx log whole URLs.
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"covewatch": {"level": "INFO"}},
}


class AccessLogMiddleware:
    """Logs each request by its route template, never by its path or query string."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = perf_counter()
        status_code = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            route_template = scope["route"].path if "route" in scope else "(no route)"
            duration_ms = (perf_counter() - start_time) * 1000
            access_logger.info("%s %s %d %.0f ms", scope["method"], route_template, status_code, duration_ms)
