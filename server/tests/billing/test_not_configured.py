import pytest

from tests.helpers import get_status_and_code


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"billing": None})


async def test_capabilities_report_no_billing(client):
    assert (await client.get("/v1/capabilities")).json()["billing"] is False


async def test_offers_are_empty(client):
    assert (await client.get("/v1/billing/offers")).json() == {"items": [], "nextCursor": None}


@pytest.mark.parametrize("resource", ["checkout-sessions", "portal-sessions", "events"])
async def test_write_is_refused(author_client, resource):
    response = await author_client.post(f"/v1/billing/{resource}", json={"plan": "pro_monthly"})

    assert get_status_and_code(response) == (503, "billing_not_configured")
