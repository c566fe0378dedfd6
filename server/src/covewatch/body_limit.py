"""Limits the size of request bodies. FastAPI's `max_body_size` answers in plain text, not with an `ErrorResponse`."""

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


def check_body_size(size_bytes: int, *, is_multipart: bool) -> None:
    if is_multipart:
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

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").lower().startswith("multipart/form-data")
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(declared_bytes, is_multipart=is_multipart)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes, is_multipart=is_multipart)
            return message

        await self._app(scope, receive_within_limit, send)
