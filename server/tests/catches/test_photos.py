import pytest

from tests.catches.api import fetch_catches, get_catch_path, log_catch, post_catch, put_catch_photo
from tests.fish_ids.api import identify_fish
from tests.helpers import FILES_PER_PHOTO, count_photo_files, get_status_and_code
from tests.photos.factories import build_jpeg, decode_image


async def test_list_links_to_a_thumbnail(author_client, catch_with_photo):
    (catch,) = await fetch_catches(author_client)

    response = await author_client.get(catch["thumbnailUrl"])

    assert decode_image(response.content).size == (300, 400)


async def test_thumbnail_is_not_for_shared_caches(author_client, catch_with_photo):
    response = await author_client.get(catch_with_photo["thumbnailUrl"])

    assert response.headers["Cache-Control"].startswith("private")


async def test_new_photo_replaces_the_files(author_client, settings, catch_with_photo):
    catch = (await put_catch_photo(author_client, catch_with_photo, build_jpeg())).json()

    assert catch["photoUrl"] != catch_with_photo["photoUrl"]
    assert count_photo_files(settings) == FILES_PER_PHOTO


@pytest.mark.parametrize("suffix", ["", "/photo"])
async def test_deletion_removes_the_files(author_client, settings, catch_with_photo, suffix):
    await author_client.delete(get_catch_path(catch_with_photo) + suffix)

    assert count_photo_files(settings) == 0


async def test_catch_without_a_photo_has_none_to_serve(author_client, catch):
    assert get_status_and_code(await author_client.get(f"{get_catch_path(catch)}/photo")) == (404, "photo_not_found")


async def test_catch_reuses_the_photo_of_a_fish_id(author_client):
    fish_id = await identify_fish(author_client)
    expected_content = (await author_client.get(fish_id["photoUrl"])).raise_for_status().content

    catch = await log_catch(author_client, fishIdId=fish_id["id"])

    assert (await author_client.get(catch["photoUrl"])).content == expected_content


async def test_deleting_the_catch_keeps_the_photo_of_its_fish_id(author_client):
    fish_id = await identify_fish(author_client)
    catch = await log_catch(author_client, fishIdId=fish_id["id"])

    await author_client.delete(get_catch_path(catch))

    assert (await author_client.get(fish_id["photoUrl"])).status_code == 200


async def test_fish_id_of_another_user_cannot_be_reused(author_client, other_user_client):
    fish_id = await identify_fish(author_client)

    assert get_status_and_code(await post_catch(other_user_client, fishIdId=fish_id["id"])) == (
        404,
        "fish_id_not_found",
    )
    assert await fetch_catches(other_user_client) == []
