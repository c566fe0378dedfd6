import pytest

from tests.alerts.api import post_token, put_opt_in
from tests.hazards.api import post_report
from tests.helpers import get_status_and_code


@pytest.fixture
def push_sender():
    return None


async def test_capabilities_report_no_push(client):
    assert (await client.get("/v1/capabilities")).json()["push"] is False


@pytest.mark.parametrize("send_request", [put_opt_in, post_token])
async def test_subscribing_is_a_503(author_client, send_request):
    assert get_status_and_code(await send_request(author_client)) == (503, "push_not_configured")


async def test_opt_out_succeeds(author_client):
    assert (await put_opt_in(author_client, False)).status_code == 200


async def test_report_succeeds(author_client, lake):
    assert (await post_report(author_client)).status_code == 201
