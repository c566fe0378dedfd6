"""Recorded RainViewer responses."""

import httpx
import numpy as np
import pytest

from covewatch.radar.rainviewer import LEGEND
from covewatch.radar.tiles import TileIndex, render_tile
from tests.photos.factories import decode_image, encode_image

pytestmark = pytest.mark.sample_data


@pytest.fixture
def recordings_directory(sample_data_directory):
    return sample_data_directory / "providers/rainviewer"


@pytest.fixture
def recorded_tile(recordings_directory):
    return decode_image((recordings_directory / "radar-z7-64-46.png").read_bytes()).convert("RGBA")


@pytest.mark.parametrize(
    ("name", "expected_newest_frame"),
    [
        ("weather-maps-2026-10-01.json", (1790818800, "/v2/radar/bcf5f246d1f9")),
        ("weather-maps-2026-11-16.json", (1794842400, "/v2/radar/df09895a0674")),
    ],
)
async def test_frame_list_is_parsed(recordings_directory, providers, transports, name, expected_newest_frame):
    content = (recordings_directory / name).read_bytes()
    transports["radar"].build_response = lambda _request: httpx.Response(200, content=content)

    frames = (await providers.radar.fetch_frame_list()).radar.past

    assert (len(frames), (frames[-1].time.timestamp(), frames[-1].path)) == (13, expected_newest_frame)


def test_legend_colors_up_to_30_dbz_occur_in_a_recorded_tile(recorded_tile):
    colors = {f"#{bytes(color[:3]).hex().upper()}" for _count, color in recorded_tile.getcolors()}

    assert {stop.color for stop in LEGEND[:4]} <= colors


def test_rendering_keeps_every_pixel_with_rain(recorded_tile):
    # The recording has a side of 256 px, so it becomes the north-west quarter of a source tile.
    source_png = encode_image(recorded_tile.crop((0, 0, 512, 512)), "PNG")

    tile = decode_image(render_tile(source_png, TileIndex(8, 0, 0)))

    assert np.array_equal(np.array(tile.getchannel("A")) > 0, np.array(recorded_tile.getchannel("A")) > 0)
