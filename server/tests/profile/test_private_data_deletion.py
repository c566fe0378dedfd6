import pytest

from covewatch.catches.models import Catch, CatchLog, CatchTombstone
from covewatch.fish_ids.models import FishId, FishIdAttempt
from covewatch.planner.models import DayPlan
from tests.catches.api import get_catch_path, log_catch
from tests.fish_ids.api import identify_fish
from tests.helpers import count_photo_files, count_rows
from tests.planner.api import save_plan

PRIVATE_MODELS = [Catch, CatchLog, CatchTombstone, DayPlan, FishId, FishIdAttempt]


@pytest.fixture
async def angler_client(pro_client, lake, forecast_body):
    """A user with one row of each of `PRIVATE_MODELS`, and two photos."""
    fish_id = await identify_fish(pro_client)
    await log_catch(pro_client, fishIdId=fish_id["id"])
    await pro_client.delete(get_catch_path(await log_catch(pro_client)))
    await save_plan(pro_client, lake)
    return pro_client


@pytest.fixture
def count_private_data(session, settings):
    async def count_rows_and_files():
        return {await count_rows(session, model) for model in PRIVATE_MODELS}, count_photo_files(settings)

    return count_rows_and_files


async def test_deletion_removes_catches_ids_plans_and_their_files(angler_client, count_private_data):
    await angler_client.delete("/v1/me")

    assert await count_private_data() == ({0}, 0)


async def test_deletion_keeps_the_data_of_other_users(angler_client, other_user_client, count_private_data):
    (await other_user_client.delete("/v1/me")).raise_for_status()

    assert await count_private_data() == ({1}, 4)
