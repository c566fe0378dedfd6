import pytest

from tests.alerts.api import subscribe_to_alerts


@pytest.fixture
async def subscriber_client(create_user_client, lake):
    """A user with alerts enabled, the token `TOKEN` and a position at the center of `lake`."""
    client = await create_user_client()
    await subscribe_to_alerts(client)
    return client
