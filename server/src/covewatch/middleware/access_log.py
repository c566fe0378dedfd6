import logging
from http import HTTPStatus
from time import perf_counter

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from covewatch.request_ids import REQUEST_ID_HEADER, assign_request_id

logger = logging.getLogger("covewatch.access")


class AccessLogMiddleware:
    """Gives each request an id, and logs it by its route template, never by its path or query string."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = perf_counter()
        request_id = assign_request_id(Headers(scope=scope).get(REQUEST_ID_HEADER, ""))
        status_code = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            _log_request(scope, status_code=status_code, duration_ms=(perf_counter() - start_time) * 1000)


def _log_request(scope: Scope, *, status_code: int, duration_ms: float) -> None:
    fields = {
        "method": scope["method"],
        "route": scope["route"].path if "route" in scope else "(no route)",
        "status": status_code,
        "duration_ms": round(duration_ms, 1),
        "client_address": scope["client"][0] if scope.get("client") else None,
    }
    logger.info("%(method)s %(route)s %(status)d %(duration_ms).0f ms", fields, extra={"fields": fields})
