import jwt
import pytest
from httpx import URL

from tests.accounts.api import fetch_user_id
from tests.billing.api import BILLING_SECRET, fetch_subscription, send_event
from tests.fakes.clock import START_TIME
from tests.helpers import get_status_and_code

PORTAL_PATH = "/v1/billing/portal-sessions"


@pytest.fixture
def settings(settings):
    billing = settings.billing.model_copy(update={"checkout_url": "https://pay.example.com/start?shop=covewatch"})
    return settings.model_copy(update={"billing": billing})


async def post_checkout(client, **fields):
    return await client.post("/v1/billing/checkout-sessions", json={"plan": "pro_annual", **fields})


def get_page_token(response):
    return URL(response.json()["url"]).params["token"]


def decode_page_token(response, *, audience):
    key = jwt.Key.from_secret(BILLING_SECRET, "HS256")
    options = {"verify_exp": False}
    return jwt.decode(get_page_token(response), key, algorithms=["HS256"], audience=audience, options=options)


async def test_capabilities_report_billing(client):
    assert (await client.get("/v1/capabilities")).json()["billing"] is True


async def test_guest_can_list_the_offers(client):
    assert (await client.get("/v1/billing/offers")).json()["items"] == [
        {"plan": "pro_monthly", "priceCents": 499, "currency": "USD"},
        {"plan": "pro_annual", "priceCents": 3999, "currency": "USD"},
    ]


async def test_checkout_url_keeps_the_configured_query(author_client):
    url = (await post_checkout(author_client)).json()["url"]

    assert url.startswith("https://pay.example.com/start?shop=covewatch&token=")


async def test_page_path_resolves_to_the_origin_of_the_request(pro_client):
    assert (await pro_client.post(PORTAL_PATH)).json()["url"].startswith("http://testserver/dev/billing/manage?token=")


async def test_checkout_token_names_the_caller_whatever_the_body_says(author_client, other_user_client):
    response = await post_checkout(author_client, userId=await fetch_user_id(other_user_client))

    assert decode_page_token(response, audience="checkout") == {
        "aud": "checkout",
        "sub": await fetch_user_id(author_client),
        "plan": "pro_annual",
        "billingCustomerId": None,
        "exp": START_TIME.timestamp() + 1800,
    }


async def test_portal_token_has_the_customer_id_of_an_earlier_event(author_client):
    await send_event(author_client, billingCustomerId="customer-1")
    await send_event(author_client, status="past_due")

    claims = decode_page_token(await author_client.post(PORTAL_PATH), audience="portal")

    assert claims["billingCustomerId"] == "customer-1"


async def test_page_token_is_not_a_session_token(client, author_client):
    token = get_page_token(await post_checkout(author_client))

    assert (await client.get("/v1/me", headers={"Authorization": f"Bearer {token}"})).status_code == 401


async def test_starting_a_checkout_grants_nothing(author_client):
    await post_checkout(author_client)

    assert (await fetch_subscription(author_client))["isPro"] is False


@pytest.mark.parametrize(
    ("status", "expected_status_code"), [("active", 409), ("past_due", 409), ("canceled", 201), ("expired", 201)]
)
async def test_only_a_user_without_pro_can_start_a_checkout(author_client, status, expected_status_code):
    await send_event(author_client, status=status)

    assert (await post_checkout(author_client)).status_code == expected_status_code


async def test_checkout_refuses_the_free_plan(author_client):
    assert (await post_checkout(author_client, plan="free")).status_code == 422


async def test_portal_needs_a_subscription(author_client):
    assert get_status_and_code(await author_client.post(PORTAL_PATH)) == (409, "no_subscription")
