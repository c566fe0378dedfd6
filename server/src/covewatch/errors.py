"""The error hierarchy. Services raise these; `error_handlers.py` and `cli.py` present them."""

from collections.abc import Mapping
from datetime import timedelta
from http import HTTPStatus
from math import ceil


class CovewatchError(Exception):
    """An expected failure. Commands print its message as one line, without a traceback."""


class ConfigurationError(CovewatchError):
    """The environment or the database server is not set up correctly."""


class ApiError(CovewatchError):
    """A refused request. A subclass sets `code`, which clients match on, and `message`, which users read."""

    status_code = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"
    message = "Something went wrong on our side. Try again in a moment."

    def __init__(self, message: str | None = None, *, field_errors: Mapping[str, str] | None = None) -> None:
        self.message = message or self.message
        self.field_errors = field_errors
        self.headers: dict[str, str] = {}
        super().__init__(self.message)


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"
    message = "Sign in to continue."

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"
    message = "You don’t have permission to do that."


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"
    message = "We couldn’t find that."


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "conflict"
    message = "That has changed since you loaded it. Refresh and try again."


class ClientIdConflictError(ConflictError):
    code = "client_id_conflict"
    message = "This was already sent from another account."


class GoneError(ApiError):
    status_code = HTTPStatus.GONE
    code = "gone"
    message = "That has been deleted."


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"
    message = "That is too large to send."


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"
    message = "Check what you entered and try again."


class InvalidFieldError(InvalidInputError):
    """One field fails a check that its schema cannot make. `field_name` is its name in JSON."""

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message, field_errors={field_name: message})


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
    message = "Too many requests. Try again later."

    def __init__(self, message: str | None = None, *, retry_after: timedelta) -> None:
        super().__init__(message)
        self.headers["Retry-After"] = str(max(1, ceil(retry_after.total_seconds())))


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "Covewatch is unavailable right now. Try again in a moment."
