"""The id that links a response to its log lines."""

import re
import secrets
from contextvars import ContextVar

REQUEST_ID_HEADER = "X-Request-Id"
# The forms that proxies generate. Free text could carry private data into the log.
REQUEST_ID_PATTERN = re.compile(r"[0-9a-fA-F-]{32,36}")

# Never reset: each request runs in its own task, and uvicorn logs an exception after the middleware has returned.
current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def assign_request_id(received_id: str) -> str:
    """Adopt `received_id` for the current request if it is well formed, and generate an id otherwise."""
    request_id = received_id if REQUEST_ID_PATTERN.fullmatch(received_id) else secrets.token_hex(16)
    current_request_id.set(request_id)
    return request_id
