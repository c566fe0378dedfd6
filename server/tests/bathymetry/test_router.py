from uuid import uuid4

import pytest

from tests.bathymetry.factories import build_soundings, get_position, write_soundings
from tests.curation.api import curate_lake, fetch_curation
from tests.helpers import get_status_and_code

PUBLIC_PATHS = ["/v1/lakes/{}/bathymetry", "/v1/lakes/{}/depth?lat=45&lng=-90"]
MODERATION_PATH = "/v1/moderation/lakes/{}/bathymetry"


@pytest.fixture
def set_published(moderator_client, lake):
    return lambda value: moderator_client.patch(MODERATION_PATH.format(lake.id), json={"isPublished": value})


async def test_chart_describes_its_survey(client, lake, chart):
    body = (await client.get(f"/v1/lakes/{lake.id}/bathymetry")).json()

    expected = {"version": 1, "source": "Test survey", "referenceLevelFt": 850.5, "maxDepthFt": 35}
    assert body.items() >= expected.items()


@pytest.mark.parametrize(("east", "min_depth_ft", "max_depth_ft"), [(0, 30, 40), (-110, 10, 15), (170, 0, 3)])
async def test_depth_is_the_range_between_two_contours(client, lake, chart, east, min_depth_ft, max_depth_ft):
    response = await client.get(f"/v1/lakes/{lake.id}/depth", params=get_position(east))

    assert response.json() == {
        "coverage": "surveyed",
        "minDepthFt": min_depth_ft,
        "maxDepthFt": max_depth_ft,
        "referenceLevelFt": 850.5,
    }


@pytest.mark.parametrize("position", [get_position(177), get_position(9_000), {"lat": -90, "lng": 180}])
async def test_land_has_no_depth(client, lake, chart, position):
    response = await client.get(f"/v1/lakes/{lake.id}/depth", params=position)

    assert response.json() == {"coverage": "land", "minDepthFt": None, "maxDepthFt": None, "referenceLevelFt": None}


async def test_water_far_from_the_survey_has_no_depth(client, lake, import_chart, tmp_path):
    western_soundings = build_soundings()[:100]
    await import_chart(write_soundings(tmp_path, western_soundings))

    response = await client.get(f"/v1/lakes/{lake.id}/depth", params=get_position(100))

    assert response.json() == {
        "coverage": "unsurveyed",
        "minDepthFt": None,
        "maxDepthFt": None,
        "referenceLevelFt": None,
    }


@pytest.mark.parametrize("query", ["lat=45", "lat=91&lng=0", "lat=nan&lng=0"])
async def test_invalid_position_is_rejected(client, lake, query):
    assert get_status_and_code(await client.get(f"/v1/lakes/{lake.id}/depth?{query}")) == (422, "invalid_input")


@pytest.mark.parametrize("path", PUBLIC_PATHS)
async def test_unknown_lake_is_not_found(client, path):
    assert get_status_and_code(await client.get(path.format(uuid4()))) == (404, "lake_not_found")


@pytest.mark.parametrize("path", [*PUBLIC_PATHS, MODERATION_PATH])
async def test_lake_without_an_import_has_no_chart(moderator_client, lake, path):
    assert get_status_and_code(await moderator_client.get(path.format(lake.id))) == (404, "depth_chart_not_found")


@pytest.mark.parametrize("path", PUBLIC_PATHS)
async def test_chart_of_an_unsupported_lake_is_hidden(client, session, lake, chart, path):
    lake.supported = False
    await session.commit()

    assert get_status_and_code(await client.get(path.format(lake.id))) == (404, "depth_chart_not_found")


@pytest.mark.parametrize("path", PUBLIC_PATHS)
async def test_withdrawn_chart_is_hidden(client, lake, chart, set_published, path):
    await set_published(False)

    assert get_status_and_code(await client.get(path.format(lake.id))) == (404, "depth_chart_not_found")


async def test_moderator_can_review_a_withdrawn_chart(moderator_client, lake, chart, set_published):
    await set_published(False)

    assert (await moderator_client.get(MODERATION_PATH.format(lake.id))).json()["isPublished"] is False


async def test_republished_chart_is_public(client, lake, chart, set_published):
    await set_published(False)

    response = await set_published(True)

    assert (await client.get(f"/v1/lakes/{lake.id}/bathymetry")).raise_for_status().json() == response.json()


async def test_new_import_does_not_republish(client, lake, chart, set_published, import_chart, tmp_path):
    await set_published(False)

    result = await import_chart(write_soundings(tmp_path))

    assert "stays withdrawn" in result.stdout
    assert (await client.get(f"/v1/lakes/{lake.id}/bathymetry")).status_code == 404


@pytest.mark.parametrize("method", ["GET", "PATCH"])
@pytest.mark.parametrize(("role", "status_code"), [("guest", 401), ("other_user", 403)])
async def test_review_requires_a_moderator(clients_by_role, lake, method, role, status_code):
    response = await clients_by_role[role].request(method, MODERATION_PATH.format(lake.id), json={"isPublished": False})

    assert response.status_code == status_code


async def test_lake_has_the_tile_url_of_its_chart(client, lake, chart):
    expected_url = (await client.get(f"/v1/lakes/{lake.id}/bathymetry")).json()["tileUrlTemplate"]

    assert (await client.get(f"/v1/lakes/{lake.id}")).json()["bathymetryTileUrl"] == expected_url


async def test_listed_lake_has_the_tile_url_of_its_chart(client, lake, chart):
    expected_url = (await client.get(f"/v1/lakes/{lake.id}/bathymetry")).json()["tileUrlTemplate"]

    assert (await client.get("/v1/lakes")).json()["items"][0]["bathymetryTileUrl"] == expected_url


@pytest.mark.parametrize(("is_supported", "is_published"), [(True, False), (False, True)])
async def test_chart_that_is_not_public_is_only_in_the_curation(
    moderator_client, lake, chart, set_published, is_supported, is_published
):
    await set_published(is_published)
    await curate_lake(moderator_client, lake, supported=is_supported)

    assert (await moderator_client.get(f"/v1/lakes/{lake.id}")).json()["bathymetryTileUrl"] is None
    assert (await fetch_curation(moderator_client, lake))["depthChart"]["isPublished"] is is_published
