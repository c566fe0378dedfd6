"""Limits the size of request bodies. FastAPI's `max_body_size` answers in plain text, not with an `ErrorResponse`."""

from fastapi import params
from fastapi.routing import APIRoute
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from covewatch.errors import PayloadTooLargeError
from covewatch.photos.errors import PhotoTooLargeError
from covewatch.photos.limits import MAX_PHOTO_SIZE_BYTES

MAX_JSON_SIZE_KB = 256
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimitError(HTTPException):
    """Wraps an `ApiError`, because FastAPI's body parser replaces every exception that is not an `HTTPException`."""

    def __init__(self, api_error: PayloadTooLargeError) -> None:
        super().__init__(api_error.status_code)
        self.api_error = api_error


def is_upload_request(scope: Scope) -> bool:
    """The header alone does not decide, because a JSON route reads a body of any content type into memory."""
    route = scope.get("route")
    if not isinstance(route, APIRoute) or route.body_field is None:
        return False
    is_multipart = Headers(scope=scope).get("content-type", "").lower().startswith("multipart/form-data")
    return is_multipart and isinstance(route.body_field.field_info, params.Form)


def check_body_size(size_bytes: int, *, is_upload: bool) -> None:
    if is_upload:
        if size_bytes > MAX_PHOTO_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise BodyLimitError(PhotoTooLargeError())
    elif size_bytes > MAX_JSON_SIZE_KB * 1024:
        raise BodyLimitError(PayloadTooLargeError(f"That is too large to send. The limit is {MAX_JSON_SIZE_KB} KB."))


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            # The route is in `scope` only after routing, which precedes the first read.
            is_upload = is_upload_request(scope)
            check_body_size(int(Headers(scope=scope).get("content-length", 0)), is_upload=is_upload)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, is_upload=is_upload)
            return message

        await self._app(scope, receive_within_limit, send)
