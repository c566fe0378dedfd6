"""HTTP calls to a data provider. Every kind of failure becomes a `ProviderError`."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from http import HTTPStatus
from ssl import SSLContext
from typing import TypeVar

import httpx
from pydantic import BaseModel, HttpUrl, SecretStr, ValidationError

from covewatch.errors import CovewatchError

DEFAULT_RETRY_AFTER = timedelta(minutes=1)
MAX_RETRY_AFTER = timedelta(hours=1)
QUERY_ERROR_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.REQUEST_URI_TOO_LONG)

ModelT = TypeVar("ModelT", bound=BaseModel)


class ProviderError(CovewatchError):
    """The provider gave no usable response. The message is safe to log: it holds no URL and no response data."""

    retry_after = timedelta()


class ProviderQueryError(ProviderError):
    """The provider is up, but it refused this query or its result is invalid. Another query can succeed."""


class ProviderRateLimitError(ProviderError):
    def __init__(self, retry_after: timedelta) -> None:
        super().__init__("HTTP status 429")
        self.retry_after = retry_after


@dataclass(frozen=True, kw_only=True)
class ProviderClient:
    base_url: HttpUrl
    timeout_seconds: float
    api_key: SecretStr | None = None
    # None selects the network.
    transport: httpx.AsyncBaseTransport | None

    def build_url(self, path: str, parameters: Mapping[str, str | float] | None = None) -> httpx.URL:
        return httpx.URL(f"{str(self.base_url).rstrip('/')}{path}", params=parameters)

    async def fetch_content(self, url: httpx.URL | str) -> bytes:
        headers = {"X-Api-Key": self.api_key.get_secret_value()} if self.api_key else {}
        return await self._send_request("GET", url, headers=headers)

    async def post_json(self, url: httpx.URL, *, body: Mapping[str, object], headers: Mapping[str, str]) -> bytes:
        return await self._send_request("POST", url, headers=headers, body=body)

    async def _send_request(
        self, method: str, url: httpx.URL | str, *, headers: Mapping[str, str], body: Mapping[str, object] | None = None
    ) -> bytes:
        try:
            # The timeouts of httpx apply to each read, so they do not limit a body that arrives slowly.
            async with (
                asyncio.timeout(self.timeout_seconds),
                httpx.AsyncClient(transport=self.transport, verify=_load_ssl_context(), timeout=None) as client,
            ):
                response = await client.request(method, url, headers=headers, json=body)
        except TimeoutError as error:
            raise ProviderError(f"no response within {self.timeout_seconds:g} s") from error
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            raise ProviderError(f"request failed with {type(error).__name__}") from error

        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise ProviderRateLimitError(_parse_retry_after(response))
        if response.status_code != HTTPStatus.OK:
            error_class = ProviderQueryError if response.status_code in QUERY_ERROR_STATUSES else ProviderError
            raise error_class(f"HTTP status {response.status_code}")
        return response.content


def parse_response(content: bytes | str, model_class: type[ModelT]) -> ModelT:
    try:
        return model_class.model_validate_json(content)
    except ValidationError as error:
        detail = error.errors()[0]
        error_class = ProviderError if detail["type"] == "json_invalid" else ProviderQueryError
        raise error_class(f"invalid {'.'.join(map(str, ('body', *detail['loc'])))}: {detail['msg']}") from error


@cache
def _load_ssl_context() -> SSLContext:
    return httpx.create_ssl_context()


def _parse_retry_after(response: httpx.Response) -> timedelta:
    try:
        return min(timedelta(seconds=float(response.headers["Retry-After"])), MAX_RETRY_AFTER)
    except (KeyError, OverflowError, ValueError):
        return DEFAULT_RETRY_AFTER
