from io import BytesIO

import numpy as np
import pytest
from PIL import Image, ImageColor
from shapely import Point

from covewatch.bathymetry.contour_field import build_contour_field
from covewatch.bathymetry.grid import TILE_SIZE, find_tile, project_to_pixels
from covewatch.bathymetry.labels import Label, draw_label, place_labels
from covewatch.bathymetry.rendering import render_tile
from covewatch.bathymetry.rules import BAND_COLOR, OPACITIES_BY_MIN_DEPTH_FT, UNSURVEYED_COLOR
from tests.bathymetry.factories import build_model, convert_to_degrees, get_block, get_position, write_soundings

OPEN_WATER = np.ones((TILE_SIZE, TILE_SIZE))


@pytest.fixture(scope="module")
def model(tmp_path_factory):
    return build_model(write_soundings(tmp_path_factory.mktemp("survey")))


def render_pixels(model, *, east, zoom):
    tile = find_tile(**get_position(east), zoom=zoom)
    return np.asarray(Image.open(BytesIO(render_tile(get_block(model, tile), tile))), dtype=int)


def render_pixel(model, *, east, zoom=19):
    point = project_to_pixels(convert_to_degrees(Point(east, 0)), zoom)
    return tuple(render_pixels(model, east=east, zoom=zoom)[int(point.y) % TILE_SIZE, int(point.x) % TILE_SIZE])


def build_slope_field(*, east_slope, south_slope, center_depth_ft=30):
    y, x = np.mgrid[-129:129, -129:129]
    return build_contour_field(center_depth_ft + x * east_slope + y * south_slope)


def calculate_luminances(image):
    """WCAG's relative luminance of each pixel."""
    return (((np.asarray(image.convert("RGB")) / 255 + 0.055) / 1.055) ** 2.4) @ [0.2126, 0.7152, 0.0722]


@pytest.mark.parametrize(("east", "min_depth_ft"), [(170, 0), (112, 10), (50, 20)])
def test_band_has_the_color_and_opacity_of_the_legend(model, east, min_depth_ft):
    expected_alpha = round(OPACITIES_BY_MIN_DEPTH_FT[min_depth_ft] * 255)

    assert render_pixel(model, east=east) == (*ImageColor.getrgb(BAND_COLOR), expected_alpha)


def test_land_is_transparent(model):
    assert render_pixel(model, east=176)[3] == 0


def test_unsurveyed_water_is_gray(tmp_path):
    *color, alpha = render_pixel(build_model(write_soundings(tmp_path, [(0, 0, 12)])), east=120)

    assert (tuple(color), alpha > 0) == (ImageColor.getrgb(UNSURVEYED_COLOR), True)


@pytest.mark.parametrize("zoom", [14, 15, 17, 19])
def test_tiles_of_neighboring_blocks_have_no_seam(model, zoom):
    western_alphas = render_pixels(model, east=-1, zoom=zoom)[:, -1, 3]
    eastern_alphas = render_pixels(model, east=1, zoom=zoom)[:, 0, 3]

    assert np.abs(western_alphas - eastern_alphas).sum() < 0.05 * western_alphas.sum()


@pytest.mark.parametrize(("east_slope", "south_slope", "angle"), [(0, -0.02, 0), (0.02, 0.02, 45), (0.02, -0.02, -45)])
def test_label_is_upright_along_its_contour(east_slope, south_slope, angle):
    (label,) = place_labels(build_slope_field(east_slope=east_slope, south_slope=south_slope), OPEN_WATER)

    assert (label.text, label.angle_degrees) == ("30", pytest.approx(angle, abs=0.1))


def test_contour_along_the_edge_of_a_tile_has_no_label():
    assert place_labels(build_slope_field(east_slope=0.01, south_slope=0, center_depth_ft=31.2), OPEN_WATER) == []


def test_contour_outside_surveyed_water_has_no_label():
    assert place_labels(build_slope_field(east_slope=0.02, south_slope=0), OPEN_WATER * 0) == []


@pytest.mark.parametrize("water_color", ["#E3F1FB", "#0B2034"], ids=["light", "dark"])
def test_label_has_text_contrast_on_the_water_of_each_theme(water_color):
    image = Image.new("RGBA", (TILE_SIZE, TILE_SIZE), water_color)

    draw_label(image, Label("30", x=100, y=100, angle_degrees=0))

    luminances = calculate_luminances(image.crop((94, 96, 106, 104)))
    assert (luminances.max() + 0.05) / (luminances.min() + 0.05) >= 4.5
