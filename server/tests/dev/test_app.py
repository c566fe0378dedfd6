import re

import pytest

from dev.app import build_preview_origin_pattern
from tests.accounts.api import fetch_user_id
from tests.alerts.api import TOKEN, subscribe_to_alerts
from tests.dev.api import sign_in
from tests.hazards.api import report_hazard


async def fetch_test_user(client, **fields):
    await sign_in(client, **fields)
    return (await client.get("/v1/me")).json()


async def test_dev_session_has_completed_onboarding(client):
    user = await fetch_test_user(client)

    assert (user["role"], user["displayName"], user["acceptedSafetyAt"]) == ("user", "Test boater", user["createdAt"])


async def test_dev_session_sets_the_role(client):
    assert (await fetch_test_user(client, role="moderator"))["role"] == "moderator"


@pytest.mark.parametrize("email", ["boater@example.org", "boater@notexample.com"])
async def test_dev_session_refuses_other_domains(client, email):
    assert (await client.post("/dev/sessions", json={"email": email})).status_code == 422


async def test_sign_in_code_is_printed(client, capsys):
    await client.post("/v1/auth/codes", json={"email": "a@example.com"})

    assert re.match(r"Mail to a@example\.com: \d{6} ", capsys.readouterr().out)


async def test_mailbox_starts_with_the_newest_code_of_that_recipient(client):
    await client.post("/v1/auth/codes", json={"email": "a@example.com"})
    await client.post("/v1/auth/codes", json={"email": "a@example.com"})
    await client.post("/v1/auth/codes", json={"email": "b@example.com"})

    message = (await client.get("/dev/mail", params={"to": "A@example.com"})).json()["items"][0]

    response = await client.post("/v1/auth/sessions", json={"email": "a@example.com", "code": message["subject"][:6]})
    assert response.status_code == 201


async def test_preview_origin_can_read_an_error(client):
    response = await client.get("/v1/me", headers={"Origin": "http://localhost:8082"})

    assert response.headers["Access-Control-Allow-Origin"] == "http://localhost:8082"


async def test_preview_origin_can_read_the_headers_that_the_app_uses(client):
    response = await client.get("/v1/me", headers={"Origin": "http://localhost:8082"})

    assert response.headers["Access-Control-Expose-Headers"] == (
        "Retry-After, Content-Disposition, Covewatch-Content-MD5, Covewatch-Content-Size"
    )


@pytest.mark.parametrize(
    ("host", "origin", "is_allowed"),
    [
        ("127.0.0.1", "http://127.0.0.1:8082", True),
        ("127.0.0.1", "http://192.168.1.20:8082", False),
        ("127.0.0.1", "http://localhost.example.com", False),
        ("0.0.0.0", "http://192.168.1.20:8082", True),
        ("0.0.0.0", "http://172.32.0.1:8082", False),
        ("0.0.0.0", "https://example.com", False),
    ],
)
def test_lan_origins_are_allowed_only_on_a_lan_host(host, origin, is_allowed):
    assert bool(re.fullmatch(build_preview_origin_pattern(host), origin)) is is_allowed


async def test_push_log_lists_the_sends_to_one_user(client, lake):
    await sign_in(client, email="other@example.com")
    await subscribe_to_alerts(client, token="other-phone")
    await sign_in(client, email="subscriber@example.com")
    await subscribe_to_alerts(client)
    user_id = await fetch_user_id(client)
    await sign_in(client, email="author@example.com")
    hazard = await report_hazard(client)

    (entry,) = (await client.get("/dev/push", params={"userId": user_id})).json()["items"]

    assert (entry["data"]["hazardId"], entry["tokens"]) == (hazard["id"], [TOKEN])
