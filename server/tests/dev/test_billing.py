import pytest

from tests.billing.api import fetch_subscription
from tests.dev.api import sign_in


@pytest.fixture
async def checkout_url(client):
    await sign_in(client)
    return (await client.post("/v1/billing/checkout-sessions", json={"plan": "pro_annual"})).json()["url"]


@pytest.fixture
async def manage_url(client):
    await sign_in(client, plan="pro_annual")
    return (await client.post("/v1/billing/portal-sessions")).json()["url"]


@pytest.mark.parametrize(("plan", "is_pro"), [("free", False), ("pro_monthly", True), ("pro_annual", True)])
async def test_dev_session_replaces_the_plan(client, plan, is_pro):
    await sign_in(client, plan="pro_monthly")

    await sign_in(client, plan=plan)

    subscription = await fetch_subscription(client)
    assert (subscription["plan"], subscription["isPro"]) == (plan, is_pro)


@pytest.mark.parametrize(
    ("status", "is_pro"),
    [("active", True), ("past_due", True), ("canceled", False), ("expired", False), ("none", False)],
)
async def test_subscription_route_sets_the_status(client, status, is_pro):
    await sign_in(client, plan="pro_monthly")

    subscription = (await client.put("/dev/subscription", json={"status": status})).json()

    assert (subscription["status"], subscription["isPro"]) == (status, is_pro)


async def test_checkout_page_names_the_plan_and_price(client, checkout_url):
    assert "Covewatch Pro, annual: 39.99 USD" in (await client.get(checkout_url)).text


@pytest.mark.parametrize(("action", "result"), [("pay", "success"), ("delay", "success"), ("cancel", "canceled")])
async def test_checkout_action_returns_to_the_app(client, checkout_url, action, result):
    response = await client.post(checkout_url, data={"action": action})

    assert (response.status_code, response.headers["Location"]) == (303, f"covewatch://billing-return?result={result}")


@pytest.mark.parametrize(("action", "expected_plan"), [("pay", "pro_annual"), ("delay", "free"), ("cancel", "free")])
async def test_only_a_payment_changes_the_plan(client, checkout_url, action, expected_plan):
    await client.post(checkout_url, data={"action": action})

    assert (await fetch_subscription(client))["plan"] == expected_plan


async def test_checkout_page_refuses_the_token_of_the_manage_page(client, manage_url):
    response = await client.post(manage_url.replace("/manage", "/checkout"), data={"action": "pay"})

    assert response.status_code == 403


async def test_cancellation_changes_only_the_renewal(client, manage_url):
    subscription = await fetch_subscription(client)

    await client.post(manage_url, data={"action": "cancel"})

    assert await fetch_subscription(client) == subscription | {"cancelAtPeriodEnd": True}


async def test_manage_page_offers_to_resume_after_a_cancellation(client, manage_url):
    await client.post(manage_url, data={"action": "cancel"})

    assert 'value="resume"' in (await client.get(manage_url)).text


async def test_resume_undoes_a_cancellation(client, manage_url):
    await client.post(manage_url, data={"action": "cancel"})

    await client.post(manage_url, data={"action": "resume"})

    assert (await fetch_subscription(client))["cancelAtPeriodEnd"] is False
