from datetime import timedelta
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from tests.curation.api import curate_lake
from tests.fakes.fish_identifier import CANDIDATES
from tests.fish_ids.api import identify_fish, post_fish_id
from tests.helpers import count_photo_files, get_engine, get_status_and_code, get_status_and_field_names
from tests.photos.factories import decode_image
from tests.species.api import fetch_species_ids


@pytest.fixture
def identifier_spy(fish_identifier):
    fish_identifier.identify_fish = AsyncMock(wraps=fish_identifier.identify_fish)
    return fish_identifier.identify_fish


async def test_result_has_a_species_and_three_alternatives(author_client):
    fish_id = await identify_fish(author_client)

    assert (fish_id["species"], fish_id["confidence"], fish_id["month"]) == ("Largemouth bass", 0.87, "2026-06")
    assert [alternative["confidence"] for alternative in fish_id["alternatives"]] == [0.08, 0.03, 0.02]


async def test_model_receives_the_known_species_of_the_lake(author_client, moderator_client, lake, identifier_spy):
    await curate_lake(moderator_client, lake, speciesIds=await fetch_species_ids(author_client, "Walleye"))

    await identify_fish(author_client, lakeId=str(lake.id))

    assert [species.common_name for species in identifier_spy.call_args.kwargs["known_species"]] == ["Walleye"]


async def test_model_receives_an_upright_photo_without_metadata(author_client, identifier_spy):
    await identify_fish(author_client)

    image = decode_image(identifier_spy.call_args.kwargs["jpeg"])
    assert (image.size, dict(image.getexif())) == ((480, 640), {})


async def test_no_connection_is_held_during_the_model_call(app, author_client, identifier_spy):
    connection_counts = []

    def record_connection_count(**_arguments):
        connection_counts.append(get_engine(app).pool.checkedout())
        return list(CANDIDATES)

    identifier_spy.side_effect = record_connection_count

    await identify_fish(author_client)

    assert connection_counts == [0]


async def test_account_deleted_during_the_model_call_leaves_no_file(author_client, settings, identifier_spy):
    async def delete_account(**_arguments):
        await author_client.delete("/v1/me")
        return list(CANDIDATES)

    identifier_spy.side_effect = delete_account

    response = await post_fish_id(author_client)

    assert (response.status_code, count_photo_files(settings)) == (401, 0)


async def test_recent_ids_are_newest_first(author_client, clock):
    first_id = await identify_fish(author_client)
    clock.advance_time(timedelta(minutes=1))
    second_id = await identify_fish(author_client)

    assert (await author_client.get("/v1/fish-ids")).json()["items"] == [second_id, first_id]


async def test_owner_gets_the_thumbnail(author_client):
    fish_id = await identify_fish(author_client)

    assert decode_image((await author_client.get(fish_id["thumbnailUrl"])).content).size == (300, 400)


@pytest.mark.parametrize("path", ["/v1/fish-ids/{id}", "{photoUrl}"])
@pytest.mark.parametrize(("role", "expected_status"), [("guest", 401), ("other_user", 404), ("moderator", 404)])
async def test_nobody_else_can_read_an_id(author_client, clients_by_role, path, role, expected_status):
    fish_id = await identify_fish(author_client)

    assert (await clients_by_role[role].get(path.format_map(fish_id))).status_code == expected_status


async def test_list_omits_the_ids_of_other_users(author_client, moderator_client):
    await identify_fish(author_client)

    assert (await moderator_client.get("/v1/fish-ids")).json()["items"] == []


async def test_client_id_of_another_user_is_a_conflict(author_client, other_user_client):
    fish_id = await identify_fish(author_client)

    response = await post_fish_id(other_user_client, clientId=fish_id["id"])

    assert get_status_and_code(response) == (409, "client_id_conflict")


@pytest.mark.parametrize("field_name", ["clientId", "lakeId"])
async def test_invalid_id_names_its_field(author_client, field_name):
    assert get_status_and_field_names(await post_fish_id(author_client, **{field_name: "x"})) == (422, [field_name])


@pytest.mark.parametrize("fields", [{}, {"file": "text"}])
async def test_request_without_a_file_is_refused(author_client, fields):
    response = await author_client.post("/v1/fish-ids", data={"clientId": str(uuid4()), **fields})

    assert get_status_and_field_names(response) == (422, ["file"])


async def test_unknown_lake_is_a_404(author_client):
    assert get_status_and_code(await post_fish_id(author_client, lakeId=str(uuid4()))) == (404, "lake_not_found")


async def test_capabilities_report_fish_id(client):
    assert (await client.get("/v1/capabilities")).json()["fishId"] is True
