import pytest

from tests.helpers import send_in_parallel
from tests.marinas.api import post_flag, report_fuel_price


@pytest.fixture
async def report(author_client, marina):
    return await report_fuel_price(author_client, marina)


@pytest.fixture
def add_flags(create_user_client, report):
    async def flag_as_new_user():
        (await post_flag(await create_user_client(), report)).raise_for_status()

    return lambda count: send_in_parallel(flag_as_new_user, count=count)
