from datetime import datetime

import httpx
import pytest

from tests.weather.responses import build_calm_body


@pytest.fixture
def transport(transports):
    return transports["weather"]


@pytest.fixture
def provider_body(transport):
    """The body that the provider returns, which a test may change. `START_TIME` is 07:00 on its second day."""
    body = build_calm_body(datetime.fromisoformat("2026-05-31T00:00-05:00"))
    transport.build_response = lambda _request: httpx.Response(200, json=body)
    return body
