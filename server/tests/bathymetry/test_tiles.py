import shutil
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from covewatch.bathymetry import models
from covewatch.bathymetry.grid import Tile, find_tile, project_to_pixels
from covewatch.bathymetry.rendering import EMPTY_TILE_PNG
from covewatch.bathymetry.service import build_tile_url_template, get_public_chart
from covewatch.bathymetry.water_tiles import load_chart_water
from tests.bathymetry.factories import SHORELINE, get_position, write_soundings


def build_tile_url(chart, *, zoom=15, east=10):
    tile = find_tile(**get_position(east), zoom=zoom)
    return build_tile_url_template(chart).format(z=zoom, x=tile.x, y=tile.y)


def list_cached_tiles(settings):
    return list(settings.data_directory.rglob("*.png"))


@pytest.mark.parametrize("zoom", [3, 12, 19])
async def test_tile_is_a_png_with_alpha(client, chart, zoom):
    image = Image.open(BytesIO((await client.get(build_tile_url(chart, zoom=zoom))).content))

    assert (image.format, image.mode, image.size) == ("PNG", "RGBA", (256, 256))


async def test_tile_is_immutable(client, chart):
    assert (await client.get(build_tile_url(chart))).headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("zoom", [2, 20])
async def test_zoom_outside_the_range_is_rejected(client, chart, zoom):
    assert (await client.get(build_tile_url(chart, zoom=zoom))).status_code == 422


async def test_second_request_is_served_from_disk(client, chart, settings):
    await client.get(build_tile_url(chart))
    (path,) = list_cached_tiles(settings)
    path.write_bytes(b"cached")

    assert (await client.get(build_tile_url(chart))).content == b"cached"


@pytest.mark.parametrize("east", [300, 9_000], ids=["inside a block", "outside every block"])
async def test_tile_on_land_is_empty_and_not_cached(client, chart, settings, east):
    response = await client.get(build_tile_url(chart, zoom=19, east=east))

    assert (response.content, list_cached_tiles(settings)) == (EMPTY_TILE_PNG, [])


async def test_tile_is_rendered_again_after_the_cache_is_lost(client, chart, settings):
    expected = (await client.get(build_tile_url(chart))).content
    shutil.rmtree(settings.data_directory)

    assert (await client.get(build_tile_url(chart))).content == expected


async def test_tile_is_served_if_the_cache_cannot_be_written(client, chart, settings):
    settings.data_directory.write_text("A file in place of the directory")

    assert (await client.get(build_tile_url(chart))).status_code == 200


async def test_withdrawn_chart_keeps_its_tiles_for_review(client, session, chart):
    chart.is_published = False
    await session.commit()

    assert (await client.get(build_tile_url(chart))).status_code == 200


async def test_replaced_chart_loses_its_cached_tiles(client, session, lake, chart, import_chart, tmp_path):
    await client.get(build_tile_url(chart))
    await import_chart(write_soundings(tmp_path))

    await client.get(build_tile_url(await get_public_chart(session, lake_id=lake.id)))

    assert (await client.get(build_tile_url(chart))).status_code == 404


async def test_new_style_is_not_served_from_the_cache_of_the_old_one(client, chart, settings, monkeypatch):
    await client.get(build_tile_url(chart))
    (path,) = list_cached_tiles(settings)
    path.write_bytes(b"old style")
    monkeypatch.setattr(models, "TILE_STYLE_VERSION", models.TILE_STYLE_VERSION + 1)

    assert (await client.get(build_tile_url(chart))).content.startswith(b"\x89PNG")


def test_new_style_changes_the_tile_url(monkeypatch):
    chart = models.DepthChart(id=uuid4(), lake_id=uuid4())
    old_url = build_tile_url(chart)

    monkeypatch.setattr(models, "TILE_STYLE_VERSION", models.TILE_STYLE_VERSION + 1)

    assert build_tile_url(chart) != old_url


@pytest.mark.parametrize("zoom", [3, 15, 19])
async def test_lists_exactly_the_tiles_that_touch_the_water(session, chart, zoom):
    center = find_tile(**get_position(), zoom=zoom)
    candidates = [Tile(zoom, center.x + x, center.y + y) for x in range(-5, 6) for y in range(-5, 6)]
    water = project_to_pixels(SHORELINE, zoom)

    tiles = (await load_chart_water(session, chart=chart)).list_tiles(zoom)

    assert tiles == list(filter(lambda tile: water.intersects(tile.build_box(zoom)), candidates))
