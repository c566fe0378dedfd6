from uuid import UUID

import pytest
from shapely import Point

from tests.curation.api import curate_lake, fetch_curation
from tests.helpers import get_status_and_code, get_status_and_field_names
from tests.lakes.factories import create_lake
from tests.species.api import fetch_species_ids, get_common_names
from tests.zones.api import OPEN_RING, build_zone, fetch_zones, get_zones_path


@pytest.fixture
def post_zone(moderator_client, lake):
    return lambda **fields: moderator_client.post(get_zones_path(lake), json=build_zone(**fields))


@pytest.fixture
async def zone(post_zone):
    return (await post_zone()).raise_for_status().json()


async def test_pro_user_sees_a_zone_once_its_lake_is_supported(pro_client, moderator_client, lake, zone):
    await curate_lake(moderator_client, lake, supported=True)

    assert await fetch_zones(pro_client, lake) == [zone]


async def test_zone_of_an_unsupported_lake_is_only_for_moderators(pro_client, moderator_client, lake, zone):
    assert await fetch_zones(pro_client, lake) == []
    assert (await fetch_curation(moderator_client, lake))["zones"] == [zone]


async def test_open_ring_is_closed(zone):
    assert zone["polygon"] == {"type": "Polygon", "coordinates": [[*OPEN_RING, OPEN_RING[0]]]}


async def test_center_is_inside_the_zone(zone):
    assert zone["center"] == pytest.approx({"lat": 45.001, "lng": -89.999})


async def test_target_species_keep_their_order(client, post_zone):
    response = await post_zone(targetSpeciesIds=await fetch_species_ids(client, "Walleye", "Bluegill"))

    assert get_common_names(response.json()["targetSpecies"]) == ["Walleye", "Bluegill"]


async def test_zone_may_overlap_the_shore(post_zone):
    assert (await post_zone(ring=[[-90, 45], [-89.98, 45], [-90, 45.02]])).status_code == 201


@pytest.mark.parametrize(
    ("ring", "expected_text"),
    [
        ([OPEN_RING[0], OPEN_RING[2], OPEN_RING[1], OPEN_RING[3]], "crosses itself"),
        ([[-90, 45], [-90, 45.001], [-90, 45.002]], "crosses itself"),
        ([[-91, 46], [-90.9, 46], [-91, 46.1]], "misses the lake"),
        ([[45, -90], [45.1, -90], [45, -89.9]], "misses the lake"),
        ([OPEN_RING[0], OPEN_RING[1], OPEN_RING[0]], "at least 3 corners"),
        ([], "at least 3 corners"),
        (list(Point(-90, 45).buffer(0.005, quad_segs=126).exterior.coords), "500 corners or fewer"),
        ([[-90, 45], [-89, 45], [-90, 1e308]], "on the map"),
    ],
)
async def test_invalid_ring_is_refused_with_its_reason(post_zone, ring, expected_text):
    response = await post_zone(ring=ring)

    assert get_status_and_code(response) == (422, "invalid_zone_polygon")
    assert expected_text in response.json()["message"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("notes", "x" * 501),
        ("targetSpeciesIds", [str(UUID(int=1))]),
        ("polygon", {"type": "Polygon", "coordinates": []}),
        ("polygon", {"type": "Polygon", "coordinates": [[[-90], [-89], [-88]]]}),
        ("polygon", {"type": "Polygon", "coordinates": [[[-90, "NaN"], *OPEN_RING]]}),
    ],
)
async def test_invalid_zone_names_its_field(post_zone, field_name, value):
    assert get_status_and_field_names(await post_zone(**{field_name: value})) == (422, [field_name])


async def test_edit_replaces_the_zone(moderator_client, lake, zone):
    triangle = [*OPEN_RING[:3], OPEN_RING[0]]

    await moderator_client.put(f"{get_zones_path(lake)}/{zone['id']}", json=build_zone(ring=triangle, name="Point"))

    (saved_zone,) = (await fetch_curation(moderator_client, lake))["zones"]
    assert (saved_zone["name"], saved_zone["polygon"]["coordinates"]) == ("Point", [triangle])


async def test_zone_cannot_be_edited_through_another_lake(moderator_client, session, zone):
    other_lake = await create_lake(session, lat=46)

    response = await moderator_client.put(f"{get_zones_path(other_lake)}/{zone['id']}", json=build_zone())

    assert get_status_and_code(response) == (404, "zone_not_found")


async def test_deleted_zone_is_not_listed(moderator_client, lake, zone):
    await moderator_client.delete(f"{get_zones_path(lake)}/{zone['id']}")

    assert (await fetch_curation(moderator_client, lake))["zones"] == []


async def test_replayed_create_updates_the_same_zone(moderator_client, lake, post_zone):
    await post_zone(clientId=str(UUID(int=1)))

    response = await post_zone(clientId=str(UUID(int=1)), name="Gravel Hump")

    assert (response.status_code, response.json()["name"]) == (200, "Gravel Hump")
    assert (await fetch_curation(moderator_client, lake))["zones"] == [response.json()]


async def test_client_id_of_a_zone_on_another_lake_is_a_conflict(moderator_client, session, zone):
    other_lake = await create_lake(session, lat=46)

    response = await moderator_client.post(get_zones_path(other_lake), json=build_zone(clientId=zone["id"]))

    assert get_status_and_code(response) == (409, "client_id_conflict")
