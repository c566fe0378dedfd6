import pytest

from tests.routes.populated_api import open_populated_api


@pytest.fixture(scope="module")
async def shared_api(database_url, tmp_path_factory):
    async with open_populated_api(database_url, tmp_path_factory.mktemp("data")) as api:
        yield api


@pytest.fixture
def api(shared_api):
    if shared_api.list_changed_tables():
        shared_api.restore_snapshot()
    return shared_api
