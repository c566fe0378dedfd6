import shutil

import pytest

from covewatch.photos.limits import MAX_PHOTO_SIZE_BYTES
from covewatch.photos.processing import process_photo
from tests.hazards.api import delete_hazard, fetch_delta, get_hazard_path, put_photo
from tests.helpers import FILES_PER_PHOTO, count_photo_files, get_engine, get_status_and_code, send_in_parallel
from tests.photos.factories import build_camera_jpeg, build_jpeg, decode_image


@pytest.fixture
async def hazard_with_photo(author_client, hazard):
    return (await put_photo(author_client, hazard, build_camera_jpeg())).raise_for_status().json()


async def test_photo_comes_back_upright(client, hazard_with_photo):
    image = decode_image((await client.get(hazard_with_photo["photoUrl"])).content)

    assert image.size == (480, 640)
    assert (image.getpixel((470, 10)), image.getpixel((10, 630))) == ((255, 255, 255), (0, 0, 0))


@pytest.mark.parametrize("url_field", ["photoUrl", "thumbnailUrl"])
async def test_photo_comes_back_without_gps_or_other_metadata(client, hazard_with_photo, url_field):
    image = decode_image((await client.get(hazard_with_photo[url_field])).content)

    assert [segment_name for segment_name, _content in image.applist] == ["APP0"]


async def test_thumbnail_url_serves_the_smaller_image(client, hazard_with_photo):
    response = await client.get(hazard_with_photo["thumbnailUrl"])

    assert (response.headers["Content-Type"], decode_image(response.content).size) == ("image/jpeg", (300, 400))


async def test_photo_reaches_other_phones_through_the_delta(client, lake, hazard_with_photo):
    assert (await fetch_delta(client, lake, sinceRevision=1))["items"] == [hazard_with_photo]


async def test_replayed_upload_changes_nothing(author_client, hazard_with_photo):
    response = await put_photo(author_client, hazard_with_photo, build_camera_jpeg())

    assert response.json() == hazard_with_photo


async def test_twenty_parallel_replays_store_one_photo(author_client, settings, hazard):
    responses = await send_in_parallel(lambda: put_photo(author_client, hazard, build_jpeg()), count=20)

    (photo_url,) = {response.json()["photoUrl"] for response in responses}
    assert (await author_client.get(photo_url)).status_code == 200
    assert count_photo_files(settings) == FILES_PER_PHOTO


async def test_new_photo_gets_a_new_url(author_client, hazard_with_photo):
    response = await put_photo(author_client, hazard_with_photo, build_jpeg())

    assert response.json()["photoUrl"] != hazard_with_photo["photoUrl"]


async def test_new_photo_deletes_the_previous_files(author_client, settings, hazard_with_photo):
    (await put_photo(author_client, hazard_with_photo, build_jpeg())).raise_for_status()

    assert count_photo_files(settings) == FILES_PER_PHOTO


async def test_removing_a_photo_twice_takes_one_revision(author_client, hazard_with_photo):
    await author_client.delete(f"{get_hazard_path(hazard_with_photo)}/photo")

    response = await author_client.delete(f"{get_hazard_path(hazard_with_photo)}/photo")

    assert response.json() == hazard_with_photo | {"photoUrl": None, "thumbnailUrl": None, "revision": 3}


@pytest.mark.parametrize("suffix", ["", "/photo"])
async def test_deleting_the_hazard_or_its_photo_deletes_the_files(author_client, settings, hazard_with_photo, suffix):
    await author_client.delete(get_hazard_path(hazard_with_photo) + suffix)

    assert count_photo_files(settings) == 0


async def test_photo_of_exactly_15_megabytes_is_accepted(author_client, hazard):
    response = await put_photo(author_client, hazard, build_jpeg().ljust(MAX_PHOTO_SIZE_BYTES, b"\0"))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("upload", "expected_error"),
    [
        pytest.param(b"not an image", (422, "invalid_photo"), id="not an image"),
        pytest.param(build_jpeg()[:-1000], (422, "invalid_photo"), id="truncated"),
        pytest.param(bytes(MAX_PHOTO_SIZE_BYTES + 1), (413, "photo_too_large"), id="oversized"),
    ],
)
async def test_bad_upload_is_rejected_and_the_report_survives(author_client, lake, hazard, upload, expected_error):
    response = await put_photo(author_client, hazard, upload)

    assert get_status_and_code(response) == expected_error
    assert (await fetch_delta(author_client, lake))["items"] == [hazard]


@pytest.mark.parametrize(
    "body", [b"garbage", b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nunfinished']
)
async def test_malformed_multipart_body_is_a_422(author_client, hazard, body):
    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    response = await author_client.put(f"{get_hazard_path(hazard)}/photo", content=body, headers=headers)

    assert response.status_code == 422


async def test_image_work_holds_no_database_connection(app, author_client, hazard, monkeypatch):
    connection_counts = []

    async def record_connections_and_process(upload):
        connection_counts.append(get_engine(app).pool.checkedout())
        return await process_photo(upload)

    monkeypatch.setattr("covewatch.photos.attachments.process_photo", record_connections_and_process)

    await put_photo(author_client, hazard, build_jpeg())

    assert connection_counts == [0]


async def test_deletion_during_an_upload_leaves_no_files(author_client, settings, hazard, monkeypatch):
    async def delete_hazard_and_process(upload):
        await delete_hazard(author_client, hazard)
        return await process_photo(upload)

    monkeypatch.setattr("covewatch.photos.attachments.process_photo", delete_hazard_and_process)

    response = await put_photo(author_client, hazard, build_jpeg())

    assert (response.status_code, count_photo_files(settings)) == (410, 0)


@pytest.mark.parametrize(
    ("role", "expected_status"), [("guest", 404), ("other_user", 404), ("author", 200), ("moderator", 200)]
)
async def test_hidden_photo_is_for_its_author_and_moderators(
    clients_by_role, hazard_with_photo, auto_hidden_hazard, role, expected_status
):
    assert (await clients_by_role[role].get(hazard_with_photo["photoUrl"])).status_code == expected_status


async def test_hidden_photo_is_not_cacheable(author_client, hazard_with_photo, auto_hidden_hazard):
    response = await author_client.get(hazard_with_photo["photoUrl"])

    assert response.headers["Cache-Control"] == "private, no-store"


async def test_versioned_photo_is_cacheable_only_on_the_device(client, hazard_with_photo):
    response = await client.get(hazard_with_photo["photoUrl"])

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


async def test_outdated_url_serves_the_current_photo_uncached(client, author_client, hazard_with_photo):
    await put_photo(author_client, hazard_with_photo, build_jpeg(size=(20, 10)))

    response = await client.get(hazard_with_photo["photoUrl"])

    assert (decode_image(response.content).size, response.headers["Cache-Control"]) == ((20, 10), "private, no-store")


async def test_hazard_without_a_photo_is_a_404(client, hazard):
    assert get_status_and_code(await client.get(f"{get_hazard_path(hazard)}/photo")) == (404, "photo_not_found")


async def test_missing_file_is_a_404(client, settings, hazard_with_photo):
    shutil.rmtree(settings.data_directory)

    assert get_status_and_code(await client.get(hazard_with_photo["photoUrl"])) == (404, "photo_not_found")
