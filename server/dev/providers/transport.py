import asyncio
from collections import deque
from collections.abc import Callable
from enum import StrEnum
from http import HTTPStatus

import httpx

MAX_STORED_REQUEST_COUNT = 1000


class FailureMode(StrEnum):
    NONE = "none"
    UNAVAILABLE = "unavailable"
    RATE_LIMITED = "rate_limited"
    TIMEOUT = "timeout"
    TRUNCATED = "truncated"


class FakeTransport(httpx.AsyncBaseTransport):
    """Answers a real adapter's requests in process, or fails as a provider does."""

    def __init__(self, build_response: Callable[[httpx.Request], httpx.Response]) -> None:
        self.build_response = build_response
        self.failure_mode = FailureMode.NONE
        self.requests: deque[httpx.Request] = deque(maxlen=MAX_STORED_REQUEST_COUNT)

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        self.requests.append(request)
        match self.failure_mode:
            case FailureMode.NONE:
                return await asyncio.to_thread(self.build_response, request)
            case FailureMode.UNAVAILABLE:
                return httpx.Response(HTTPStatus.SERVICE_UNAVAILABLE)
            case FailureMode.RATE_LIMITED:
                return httpx.Response(HTTPStatus.TOO_MANY_REQUESTS, headers={"Retry-After": "120"})
            case FailureMode.TIMEOUT:
                return await asyncio.Future[httpx.Response]()
            case FailureMode.TRUNCATED:
                content = self.build_response(request).content
                return httpx.Response(HTTPStatus.OK, content=content[: len(content) // 2])
