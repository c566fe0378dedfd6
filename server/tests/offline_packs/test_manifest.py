from hashlib import md5
from uuid import uuid4

import pytest

from covewatch.bathymetry.pack_tiles import list_pack_tiles
from covewatch.bathymetry.water_tiles import load_chart_water
from tests.hazards.factories import create_hazards
from tests.helpers import count_status_codes, get_status_and_code, send_in_parallel
from tests.offline_packs.api import fetch_manifest, request_pack_data, request_tiles


def calculate_checksums(response):
    return str(len(response.content)), md5(response.content).hexdigest()


def get_checksum_headers(response):
    return response.headers["Covewatch-Content-Size"], response.headers["Covewatch-Content-MD5"]


async def test_small_lake_has_every_zoom_up_to_16(pro_client, lake, chart):
    tile_set = (await fetch_manifest(pro_client, lake))["tileSet"]

    assert (tile_set["minZoom"], tile_set["maxZoom"]) == (3, 16)
    assert {tile["z"] for tile in tile_set["tiles"]} == set(range(3, 17))


@pytest.mark.parametrize(("excess_tile_count", "expected_max_zoom"), [(0, 16), (1, 15)])
async def test_zoom_over_the_tile_limit_is_omitted_whole(session, chart, excess_tile_count, expected_max_zoom):
    water = await load_chart_water(session, chart=chart)
    tile_count = len(list_pack_tiles(water))

    tiles = list_pack_tiles(water, max_tile_count=tile_count - excess_tile_count)

    assert tiles[-1].zoom == expected_max_zoom


async def test_lake_without_a_chart_has_no_tiles(pro_client, lake):
    manifest = await fetch_manifest(pro_client, lake)

    assert (manifest["formatVersion"], manifest["chartVersion"], manifest["tileSet"]) == (1, 0, None)


async def test_estimate_is_near_the_downloaded_size(pro_client, session, lake, chart):
    await create_hazards(session, lake=lake, count=200, note="Just under the surface")
    manifest = await fetch_manifest(pro_client, lake)

    responses = [await request_pack_data(pro_client, lake), *await request_tiles(pro_client, manifest)]

    size_bytes = sum(len(response.content) for response in responses)
    assert manifest["estimatedSizeBytes"] == pytest.approx(size_bytes, rel=0.2)


async def test_lake_has_the_approximate_size_of_its_tiles(pro_client, lake, chart):
    responses = await request_tiles(pro_client, await fetch_manifest(pro_client, lake))

    size_mb = sum(len(response.content) for response in responses) / 1_000_000
    assert (await pro_client.get(f"/v1/lakes/{lake.id}")).json()["tilePackSizeMb"] == pytest.approx(size_mb, rel=0.5)


async def test_manifest_does_not_call_the_weather_provider(pro_client, lake, transports):
    await fetch_manifest(pro_client, lake)

    assert len(transports["weather"].requests) == 0


async def test_each_tile_states_its_size_and_md5(client, pro_client, lake, chart):
    responses = await request_tiles(client, await fetch_manifest(pro_client, lake))

    assert list(map(get_checksum_headers, responses)) == list(map(calculate_checksums, responses))


async def test_data_document_states_its_decoded_size_and_md5(pro_client, session, lake):
    await create_hazards(session, lake=lake, count=1, note="Écueil \N{ROCK}")

    response = await request_pack_data(pro_client, lake)

    assert response.headers["Content-Encoding"] == "gzip"
    assert get_checksum_headers(response) == calculate_checksums(response)


@pytest.mark.parametrize("path", ["offline-pack", "offline-pack/data"])
async def test_more_parallel_requests_than_pool_connections_succeed(pro_client, lake, path):
    responses = await send_in_parallel(lambda: pro_client.get(f"/v1/lakes/{lake.id}/{path}"), count=12)

    assert count_status_codes(responses) == {200: 12}


@pytest.mark.parametrize("path", ["offline-pack", "offline-pack/data"])
async def test_unknown_lake_is_a_404(pro_client, path):
    assert get_status_and_code(await pro_client.get(f"/v1/lakes/{uuid4()}/{path}")) == (404, "lake_not_found")
