from datetime import timedelta

import pytest

from covewatch.billing.dependencies import ProUserDep
from tests.billing.api import PERIOD_END, send_event
from tests.helpers import get_status_and_code


@pytest.fixture
def app(isolated_app):
    return isolated_app


@pytest.fixture
def pro_path(app):
    @app.get("/pro-only")
    async def get_pro_content(_user: ProUserDep) -> None:
        """A route that only has the dependency."""

    return "/pro-only"


async def test_pro_route_accepts_a_subscriber(pro_client, pro_path):
    assert (await pro_client.get(pro_path)).status_code == 200


async def test_pro_route_asks_a_guest_to_sign_in(client, pro_path):
    assert (await client.get(pro_path)).status_code == 401


async def test_pro_route_refuses_a_free_user(author_client, pro_path):
    assert get_status_and_code(await author_client.get(pro_path)) == (403, "pro_required")


async def test_pro_route_refuses_an_existing_token_after_the_grace_period(pro_client, pro_path, clock):
    await send_event(pro_client, status="past_due")

    clock.current_time = PERIOD_END + timedelta(hours=72, seconds=1)

    assert get_status_and_code(await pro_client.get(pro_path)) == (403, "pro_required")
