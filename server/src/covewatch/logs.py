"""Logging that holds no coordinates, query strings, emails or tokens."""

import json
import logging
import traceback
from datetime import UTC, datetime
from types import TracebackType

from covewatch.request_ids import current_request_id
from covewatch.settings import LogFormat

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, in which PostgreSQL, Pydantic and SMTP servers quote the offending values."""

    def formatException(self, exception_info: ExceptionInfo) -> str:
        error = exception_info[1]
        return format_redacted_traceback(error) if error else ""


class JsonFormatter(RedactingFormatter):
    """Writes a record as one line of JSON, with the members of `extra={"fields": ...}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "pid": record.process,
            "request_id": current_request_id.get(),
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exception"] = self.formatException(record.exc_info)
        return json.dumps(entry)


def format_redacted_traceback(error: BaseException) -> str:
    nested_errors = list(error.exceptions) if isinstance(error, BaseExceptionGroup) else []
    if error.__cause__ and error.__cause__ is not error:
        nested_errors.append(error.__cause__)
    frames = "".join(traceback.format_tb(error.__traceback__))
    text = f"Traceback (most recent call last):\n{frames}{type(error).__module__}.{type(error).__qualname__}"
    return "\nCaused by: ".join([text, *map(format_redacted_traceback, nested_errors)])


def build_logging_config(log_format: LogFormat) -> dict[str, object]:
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {
            "json": {"()": JsonFormatter},
            "text": {"()": RedactingFormatter, "fmt": "%(asctime)s %(levelname)s %(name)s %(message)s"},
        },
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": log_format}},
        # Libraries log from WARNING up. At INFO, uvicorn and httpx log whole URLs.
        "root": {"handlers": ["stderr"], "level": "WARNING"},
        "loggers": {"covewatch": {"level": "INFO"}},
    }
