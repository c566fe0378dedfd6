from datetime import timedelta
from uuid import UUID

import pytest

from tests.curation.api import curate_lake, fetch_curation, patch_lake
from tests.fishing.api import fetch_fishing
from tests.helpers import get_status_and_field_names
from tests.species.api import fetch_species_ids, get_common_names


async def test_guest_sees_the_guide_of_a_newly_supported_lake(client, moderator_client, lake):
    species_ids = await fetch_species_ids(client, "Walleye", "Bluegill")

    await curate_lake(
        moderator_client, lake, supported=True, speciesIds=species_ids, approaches=["Troll"], baits=["Jig"]
    )

    guide = (await fetch_fishing(client, lake))["guide"]
    assert get_common_names(guide["species"]) == ["Walleye", "Bluegill"]
    assert (guide["approaches"], guide["baits"]) == (["Troll"], ["Jig"])


async def test_list_is_trimmed_and_deduplicated(moderator_client, lake):
    assert (await curate_lake(moderator_client, lake, baits=["Jig", " Leech", "Jig "]))["baits"] == ["Jig", "Leech"]


async def test_emptying_one_list_keeps_the_rest_of_the_guide(moderator_client, lake, clock):
    curation = await curate_lake(moderator_client, lake, approaches=["Troll"], baits=["Jig"], clarity="muddy")
    clock.advance_time(timedelta(days=1))

    assert await curate_lake(moderator_client, lake, baits=[]) == curation | {"baits": []}


async def test_renamed_lake_is_found_by_its_new_name(client, moderator_client, lake):
    await curate_lake(moderator_client, lake, name="Lake Grebe", region="Minnesota")

    (found_lake,) = (await client.get("/v1/lakes?query=grebe")).json()["items"]
    assert (found_lake["name"], found_lake["region"]) == ("Lake Grebe", "Minnesota")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("region", "x" * 101),
        ("speciesIds", [str(UUID(int=1))]),
        ("speciesIds", ["walleye"]),
        ("approaches", [""]),
        ("baits", ["a\0"]),
        ("baits", list(map(str, range(31)))),
    ],
)
async def test_invalid_edit_names_its_field_and_saves_nothing(moderator_client, lake, field_name, value):
    response = await patch_lake(moderator_client, lake, supported=True, **{field_name: value})

    assert get_status_and_field_names(response) == (422, [field_name])
    assert (await fetch_curation(moderator_client, lake))["supported"] is False
