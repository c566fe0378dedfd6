from uuid import uuid4

import pytest

from covewatch.catches.models import Catch
from tests.accounts.api import fetch_user_id
from tests.catches.api import log_catch, put_catch_photo
from tests.fakes.clock import START_TIME
from tests.photos.factories import build_camera_jpeg


@pytest.fixture
async def catch(author_client):
    return await log_catch(author_client, lengthIn=21.5, note="On a jig")


@pytest.fixture
async def catch_with_photo(author_client, catch):
    return (await put_catch_photo(author_client, catch, build_camera_jpeg())).raise_for_status().json()


@pytest.fixture
def create_catches(session):
    """Returns a function that commits catches with one time for the user of a client, and returns their ids."""

    async def create_user_catches(client, *, count):
        timestamps = dict.fromkeys(["caught_at", "created_at", "updated_at"], START_TIME)
        user_id = await fetch_user_id(client)
        catches = [Catch(id=uuid4(), user_id=user_id, species_name="Bluegill", **timestamps) for _ in range(count)]
        session.add_all(catches)
        await session.commit()
        return [str(catch.id) for catch in catches]

    return create_user_catches
