import pytest

from tests.fish_ids.api import post_fish_id
from tests.helpers import get_status_and_code


@pytest.fixture
def fish_identifier():
    return None


async def test_capabilities_report_no_fish_id(client):
    assert (await client.get("/v1/capabilities")).json()["fishId"] is False


async def test_identification_is_a_503(author_client):
    assert get_status_and_code(await post_fish_id(author_client)) == (503, "fish_id_not_configured")
