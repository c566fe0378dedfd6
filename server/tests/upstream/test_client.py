import asyncio
from datetime import timedelta

import httpx
import pytest
from pydantic import HttpUrl, SecretStr

from covewatch.upstream.client import ProviderClient, ProviderError, ProviderRateLimitError


async def fetch_content(handle_request, **options):
    defaults = {"base_url": HttpUrl("https://provider.example.com/api/"), "timeout_seconds": 60}
    client = ProviderClient(**defaults | options, transport=httpx.MockTransport(handle_request))
    return await client.fetch_content(client.build_url("/items", {"limit": 1}))


async def generate_endless_body():
    while True:
        await asyncio.sleep(0.001)
        yield b" "


async def test_url_keeps_the_path_of_the_base_url():
    content = await fetch_content(lambda request: httpx.Response(200, text=str(request.url)))

    assert content == b"https://provider.example.com/api/items?limit=1"


@pytest.mark.parametrize(("api_key", "expected"), [(SecretStr("key"), b"key"), (None, b"absent")])
async def test_api_key_is_sent_as_a_header(api_key, expected):
    def echo_api_key(request):
        return httpx.Response(200, text=request.headers.get("X-Api-Key", "absent"))

    assert await fetch_content(echo_api_key, api_key=api_key) == expected


@pytest.mark.parametrize("status_code", [204, 302, 400, 403, 500])
async def test_status_other_than_200_is_an_error(status_code):
    with pytest.raises(ProviderError, match=f"^HTTP status {status_code}$"):
        await fetch_content(lambda _request: httpx.Response(status_code))


async def test_timeout_covers_a_body_that_never_ends():
    with pytest.raises(ProviderError, match="no response within"):
        await fetch_content(lambda _request: httpx.Response(200, content=generate_endless_body()), timeout_seconds=0.05)


async def test_transport_error_omits_the_url():
    def refuse_connection(request):
        raise httpx.ConnectError(str(request.url))

    with pytest.raises(ProviderError, match=r"^request failed with ConnectError$"):
        await fetch_content(refuse_connection)


@pytest.mark.parametrize(
    ("retry_after", "expected_seconds"), [("90.5", 90.5), ("86400", 3600), ("", 60), ("nan", 60), ("1e99", 60)]
)
async def test_retry_after_is_parsed_and_bounded(retry_after, expected_seconds):
    with pytest.raises(ProviderRateLimitError) as error_info:
        await fetch_content(lambda _request: httpx.Response(429, headers={"Retry-After": retry_after}))

    assert error_info.value.retry_after == timedelta(seconds=expected_seconds)
