"""The addresses here only label in-process requests. No socket is opened."""

import logging

import pytest

from covewatch.settings import Settings
from tests.app_setup import create_app_client

PROXY_ADDRESS = "192.0.2.10"
BOATER_ADDRESS = "203.0.113.7"
OTHER_ADDRESS = "198.51.100.4"


@pytest.fixture
def settings(settings):
    changes = {"forwarded_allow_ips": "192.0.2.0/24, 2001:db8::1", "sign_in_requests_per_minute": 1}
    return Settings(_env_file=None, **dict(settings) | changes)


async def request_code(app, *, peer_address, forwarded_for):
    client = create_app_client(app, client=(peer_address, 1234))
    headers = {"X-Forwarded-For": forwarded_for}
    return await client.post("/v1/auth/codes", json={"email": "boater@example.com"}, headers=headers)


@pytest.mark.parametrize(
    ("peer_address", "forwarded_for"),
    [
        pytest.param(PROXY_ADDRESS, BOATER_ADDRESS, id="one proxy"),
        pytest.param(PROXY_ADDRESS, f"{BOATER_ADDRESS}, 2001:db8::1", id="two proxies"),
        pytest.param(PROXY_ADDRESS, f"{OTHER_ADDRESS}, {BOATER_ADDRESS}", id="client's own header through a proxy"),
        pytest.param(BOATER_ADDRESS, OTHER_ADDRESS, id="client's own header without a proxy"),
    ],
)
async def test_client_is_the_last_address_that_is_not_a_trusted_proxy(
    isolated_app, caplog, peer_address, forwarded_for
):
    with caplog.at_level(logging.INFO, logger="covewatch.access"):
        await request_code(isolated_app, peer_address=peer_address, forwarded_for=forwarded_for)

    assert caplog.records[-1].fields["client_address"] == BOATER_ADDRESS


@pytest.mark.parametrize(("second_address", "expected_status"), [(BOATER_ADDRESS, 429), (OTHER_ADDRESS, 204)])
async def test_clients_of_one_proxy_have_separate_sign_in_limits(isolated_app, second_address, expected_status):
    await request_code(isolated_app, peer_address=PROXY_ADDRESS, forwarded_for=BOATER_ADDRESS)

    response = await request_code(isolated_app, peer_address=PROXY_ADDRESS, forwarded_for=second_address)

    assert response.status_code == expected_status
