import pytest
from PIL import Image

from covewatch.radar.tiles import TileIndex, get_source_index, render_tile
from tests.photos.factories import decode_image, encode_image

TRANSPARENT = (0, 0, 0, 0)
TRANSLUCENT_RAIN = (0, 163, 224, 153)


@pytest.fixture(scope="module")
def source_png():
    """Rain in the north-east quarter."""
    image = Image.new("RGBA", (512, 512))
    image.paste("#00A3E0", (256, 0, 512, 256))
    return encode_image(image, "PNG")


@pytest.mark.parametrize(
    ("index", "expected"),
    [
        ((3, 5, 2), (2, 2, 1)),
        ((8, 55, 103), (7, 27, 51)),
        ((12, 892, 1652), (7, 27, 51)),
        ((19, 4096, 4095), (7, 1, 0)),
    ],
)
def test_source_tile_is_an_ancestor_at_zoom_7_or_less(index, expected):
    assert get_source_index(TileIndex(*index)) == TileIndex(*expected)


@pytest.mark.parametrize(
    ("index", "expected_color"),
    [
        ((3, 1, 0), TRANSLUCENT_RAIN),
        ((8, 3, 2), TRANSLUCENT_RAIN),
        ((8, 2, 3), TRANSPARENT),
        ((12, 20, 3), TRANSLUCENT_RAIN),
        ((12, 3, 20), TRANSPARENT),
        ((19, 4095, 0), TRANSLUCENT_RAIN),
        ((19, 4095, 4095), TRANSPARENT),
    ],
)
def test_tile_is_its_part_of_the_source_with_reduced_alpha(source_png, index, expected_color):
    assert decode_image(render_tile(source_png, TileIndex(*index))).getcolors() == [(256 * 256, expected_color)]


def test_enlarged_neighbors_have_no_seam(source_png):
    west_alpha = decode_image(render_tile(source_png, TileIndex(14, 63, 10))).getpixel((255, 0))[3]
    east_alpha = decode_image(render_tile(source_png, TileIndex(14, 64, 10))).getpixel((0, 0))[3]

    assert (west_alpha, east_alpha) == pytest.approx((76, 77), abs=2)
